import { rarityLevel } from '@stamp/core/rules/items'
import type { Category } from '@stamp/core/rules/merchants'
import { memo, type ReactElement } from 'react'
import { G } from 'react-native-svg'
import { shallowEqual } from 'react-redux'
import { useTheme, withAlpha } from '../../theme'
import { Canvas } from './Canvas'
import { Finery } from './drawings/Finery'
import { DRAWN_FIELDS, ItemDrawing, type Drawable } from './drawings/ItemDrawing'
import { placed } from './geometry'
import { Picture } from './Picture'

/** Below this, sparkles are specks and the drawing needs the room. */
const FINERY_FROM = 56
const GLOW_INSET = 0.84

interface ItemArtProps {
  item: Drawable
  size: number
  /** A soft light in the rarity's colour, within `size`. */
  glow?: boolean
  /** Only the edges, for what is missing from an album. */
  outline?: boolean
  /** Gives a stamp its shop's glyph. */
  category?: Category
}

/** Each answer from the server brings new objects for the same items. */
function looksTheSame({ item: a, ...restOfA }: ItemArtProps, { item: b, ...restOfB }: ItemArtProps): boolean {
  return DRAWN_FIELDS.every((field) => a[field] === b[field]) && shallowEqual(restOfA, restOfB)
}

/** An item's uploaded picture, or else our drawing of it. The text beside it names it. */
export const ItemArt = memo(function ItemArt({
  item,
  size,
  glow,
  outline,
  category,
}: ItemArtProps): ReactElement {
  const { color, rarity } = useTheme()
  const drawn = (
    <Canvas
      size={size}
      hue={item.type === 'stamp' && item.rarity === 'common' ? 'lime' : item.rarity}
      level={rarityLevel(item.rarity)}
      glow={glow}
      outline={outline ? { line: withAlpha(color.muted, 0.7), fill: color.well } : undefined}
    >
      {(paint) => {
        const drawing = <ItemDrawing item={item} paint={paint} category={category} />
        if (size < FINERY_FROM) return drawing
        return (
          <G transform={placed(glow ? GLOW_INSET : 1)}>
            {outline ? <G transform={placed(0.9)}>{drawing}</G> : <Finery paint={paint}>{drawing}</Finery>}
          </G>
        )
      }}
    </Canvas>
  )
  if (outline) return drawn
  return <Picture url={item.imageUrl} size={size} frame={rarity[item.rarity]} fallback={drawn} />
}, looksTheSame)
