import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { makeStyles, useTheme, type Tone } from '../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { usePress, type PressHandler } from './usePress'

type Variant = 'primary' | 'outline' | 'quiet' | 'danger'

interface ButtonProps {
  label: string
  /** While a returned promise is pending, the button spins and ignores taps. */
  onPress: PressHandler
  variant?: Variant
  icon?: IconName
  /** 44 high and only as wide as its label, for use inside a row or a card. */
  small?: boolean
  loading?: boolean
  disabled?: boolean
  /** For a screen reader, when several buttons share one label. */
  spokenLabel?: string
  style?: StyleProp<ViewStyle>
}

const LABEL_TONES: Record<Variant, Tone> = {
  primary: 'onAccent',
  outline: 'accent',
  quiet: 'accent',
  danger: 'error',
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon, small, disabled = false, spokenLabel, style } = props
  const styles = useStyles()
  const theme = useTheme()
  const { press, pending } = usePress(props.onPress)
  const busy = pending || props.loading === true
  const tone = disabled ? 'muted' : LABEL_TONES[variant]
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : press}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        small && styles.small,
        disabled && variant !== 'quiet' && styles.disabled,
        pressed && theme.pressed,
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant={small ? 'strong' : 'button'} tone={tone} center style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={theme.color[tone]} style={StyleSheet.absoluteFill} />}
    </Pressable>
  )
}

const useStyles = makeStyles(({ color, radius, size, space }) => ({
  button: {
    minHeight: size.button,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: color.accentFill },
  outline: { borderColor: color.accent },
  quiet: {},
  danger: { borderColor: color.error },
  small: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: space.md },
  disabled: { backgroundColor: color.tray, borderColor: color.outline },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}))
