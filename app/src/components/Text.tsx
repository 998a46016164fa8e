import { memo, type ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { atChosenSize } from '../device/text-size'
import { makeStyles, useTheme, type TextVariant, type Tone } from '../theme'

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  variant?: TextVariant
  /** Captions are muted unless told otherwise. */
  tone?: Tone
  center?: boolean
}

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { hero: 1, title: 1, section: 2 }

export const MAX_FONT_SCALE = 2
export const TITLE_SCALE_LIMIT = 1.3

/** Large type and capitals are easy to read long before they have doubled, so they stop growing sooner. */
const SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  title: TITLE_SCALE_LIMIT,
  code: 1.3,
  figure: 1.5,
  name: 1.6,
  section: 1.7,
  button: 1.8,
  chip: 1.7,
  tag: 1.7,
}

/** A heading longer than this, such as a name that a shop wrote, is set smaller. */
const LONGEST_HEADING = 32

export const Text = memo(function Text({
  variant = 'body',
  tone,
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  const theme = useTheme()
  const level = HEADING_LEVELS[variant]
  const color = useTones()[tone ?? (variant === 'caption' ? 'muted' : 'text')]
  const isWordy = level === 1 && typeof rest.children === 'string' && rest.children.length > LONGEST_HEADING
  const type = theme.type[isWordy ? 'name' : variant]
  const limit = rest.maxFontSizeMultiplier ?? SCALE_LIMITS[variant] ?? MAX_FONT_SCALE
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      maxFontSizeMultiplier={limit}
      style={atChosenSize([type, color, center && { textAlign: 'center' }, style], limit)}
    />
  )
})

const useTones = makeStyles(({ color }) =>
  Object.fromEntries(Object.entries(color).map(([name, value]) => [name, { color: value }])),
)
