import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useFontScale } from '../device/text-size'
import { makeStyles } from '../theme'
import { useColumnWidth, useIsCramped } from './room'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Option<Value> {
  value: Value
  label: string
}

interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => unknown
}

const WIDEST_CHIP = 250
/** What a dialog's margins and padding take of the column. */
const DIALOG_EDGES = 70

function Chip({
  label,
  chosen,
  onPress,
}: {
  label: string
  chosen: boolean
  onPress: () => unknown
}): ReactElement {
  const styles = useStyles()
  const maxWidth = Math.min(WIDEST_CHIP * useFontScale(), useColumnWidth() - DIALOG_EDGES)
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, { maxWidth }, chosen && styles.chosenChip]}
    >
      <Text variant="chip" tone="accent" numberOfLines={2} center>
        {label}
      </Text>
    </Touchable>
  )
}

/** One choice among many. It scrolls sideways to the screen's edges, or wraps inside a form. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  const styles = useStyles()
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap ? styles.wrapped : styles.inset]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
  if (wrap) return chips
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  )
}

/** Two to four views of one screen. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles()
  const isCramped = useIsCramped()
  return (
    <View role="tablist" aria-label={label} style={[styles.segments, isCramped && styles.wrapped]}>
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCramped ? styles.ownWidth : styles.equalWidth,
              chosen && styles.chosenSegment,
            ]}
          >
            <Text
              variant={options.length > 3 ? 'label' : 'strong'}
              tone={chosen ? 'onAccent' : 'accent'}
              center
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, size, space }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { flexDirection: 'row', gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  wrapped: { flexWrap: 'wrap' },
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  chosenChip: { paddingHorizontal: 13, borderWidth: 2, borderColor: color.accent },
  segments: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.cardOutline,
    backgroundColor: color.card,
  },
  equalWidth: { flex: 1, paddingHorizontal: 2 },
  ownWidth: { flexGrow: 1, paddingHorizontal: space.sm },
  segment: {
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.inner,
  },
  chosenSegment: { backgroundColor: color.accentFill },
}))
