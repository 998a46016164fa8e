import type { Draw } from '@stamp/core/contract/draws'
import { rarityLevel } from '@stamp/core/rules/items'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, IconButton, Layer, Text, Touchable } from '../../components'
import { ItemArt } from '../../components/art'
import { Confetti, PopIn, Rays } from '../../components/motion'
import { itemName, t } from '../../i18n'
import { go } from '../../navigation/go'
import { makeStyles, useTheme } from '../../theme'
import { BoxStage } from './BoxStage'
import { GachaStage } from './GachaStage'
import { PrizeDetails } from './PrizeDetails'
import { Flash, Shockwave, STAGE_SIZE } from './stage-motion'
import { useBuildUp, type Beat } from './useBuildUp'

const CONFETTI_PER_RARITY = 11
/** About what the prize, its words and the buttons need. Half of any more goes above them. */
const FILLED_HEIGHT = 540

interface RevealProps {
  draw: Draw
  /** Says where the prize came from, when it was not drawn just now. */
  caption?: string
  /** Goes under the prize, such as the progress that it made. */
  children?: ReactNode
  /** A second button. */
  next?: ReactNode
  onClose: () => void
}

function Stage({ draw, phase, tier }: Beat & { draw: Draw }): ReactElement {
  const styles = useStyles()
  const level = rarityLevel(tier)
  const Vessel = draw.kind === 'gacha' ? GachaStage : BoxStage
  return (
    <View aria-hidden style={styles.stage}>
      {phase !== 'intro' && <Rays hue={tier} size={(phase === 'prize' ? 460 : 320) + level * 70} />}
      {phase === 'pulse' && <Shockwave key={tier} tier={tier} />}
      {phase === 'prize' ? (
        <PopIn from={0.3}>
          <ItemArt item={draw.prize} size={STAGE_SIZE} />
        </PopIn>
      ) : (
        <Vessel phase={phase} tier={tier} rarity={draw.from.rarity} />
      )}
      {phase === 'burst' && <Flash tier={tier} />}
      {phase === 'prize' && level > 0 && (
        <Confetti pieces={level * CONFETTI_PER_RARITY} reach={140 + level * 30} />
      )}
    </View>
  )
}

function Performance({ draw, caption, children, next, onClose }: RevealProps): ReactElement {
  const styles = useStyles()
  const { space } = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const { skip, ...beat } = useBuildUp(draw.kind, draw.prize.rarity)
  const shown = beat.phase === 'prize'

  function seeIt(): void {
    onClose()
    go.to('Item', { itemId: draw.prize.id })
  }

  return (
    <View style={[styles.column, { paddingBottom: Math.max(bottom, space.lg) }]}>
      <ScrollView
        scrollEnabled={shown}
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + Math.max(space.xxl, (height - top - FILLED_HEIGHT) / 2) },
        ]}
      >
        <Stage draw={draw} {...beat} />
        {shown && <PrizeDetails draw={draw} />}
        {shown && children}
      </ScrollView>
      <View style={[styles.header, { top: top + space.lg }]}>
        <Text variant="strong" numberOfLines={2} style={styles.caption}>
          {caption}
        </Text>
        {shown && <IconButton icon="x" label={t('common.close')} onPress={onClose} />}
      </View>
      {shown ? (
        <View style={styles.buttons}>
          <Button label={t('draws.seeIt')} onPress={seeIt} />
          {next}
        </View>
      ) : (
        <Touchable
          onPress={skip}
          style={[StyleSheet.absoluteFill, styles.skip, { paddingBottom: bottom + space.xxl }]}
        >
          <Text tone="muted">{t('draws.skip')}</Text>
        </Touchable>
      )}
    </View>
  )
}

/** Shows a prize that is already the player's. Another draw plays in the same window. */
export function Reveal(props: RevealProps): ReactElement {
  const styles = useStyles()
  return (
    <Layer label={itemName(props.draw.from)} onClose={props.onClose}>
      <View style={styles.page}>
        <Performance key={props.draw.id} {...props} />
      </View>
    </Layer>
  )
}

const useStyles = makeStyles(({ color, size, space }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: color.page },
  column: { flex: 1, width: '100%', maxWidth: size.column },
  // A browser focuses it first, and would frame the whole stage.
  scroller: { outlineStyle: 'solid', outlineWidth: 0 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, overflow: 'hidden' },
  stage: { width: STAGE_SIZE, height: STAGE_SIZE, alignSelf: 'center', marginBottom: space.lg },
  header: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  caption: { flex: 1 },
  buttons: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  skip: { alignItems: 'center', justifyContent: 'flex-end' },
}))
