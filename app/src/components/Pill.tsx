import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, type Tone } from '../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { PressHandler } from './usePress'

interface PillProps {
  label: string
  icon?: IconName
  /** Art in place of an icon. */
  leading?: ReactNode
  tone?: Tone
  /** What a screen reader says when the label alone is not enough. */
  spokenLabel?: string
  onPress?: PressHandler
}

export function Pill({
  label,
  icon,
  leading,
  tone = 'accent',
  spokenLabel,
  onPress,
}: PillProps): ReactElement {
  const styles = useStyles()
  const pill = (
    <View
      style={[styles.pill, tone === 'muted' && styles.muted]}
      {...(spokenLabel && !onPress && { accessible: true, role: 'img', 'aria-label': spokenLabel })}
    >
      {leading ?? (icon && <Icon name={icon} size={14} tone={tone} />)}
      <Text variant="strong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </View>
  )
  if (!onPress) return pill
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  )
}

const useStyles = makeStyles(({ color, radius, size, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.cardOutline,
    backgroundColor: color.card,
  },
  muted: { borderColor: color.outline, backgroundColor: color.tray },
  label: { flexShrink: 1 },
  target: { flexShrink: 1, minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
}))
