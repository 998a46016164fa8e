import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useFontScale } from '../device/text-size'
import { makeStyles, type Tone } from '../theme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import type { PressHandler } from './usePress'

export interface Offer {
  label: string
  onPress: PressHandler
}

interface BannerProps {
  message: string
  icon?: IconName
  /** An `error` is announced as soon as it appears. */
  tone?: Extract<Tone, 'accent' | 'error' | 'muted'>
  action?: Offer
}

/** An action that does not fit beside this much of the message goes below it. */
const MESSAGE_WIDTH = 210

export function Banner({ message, icon, tone = 'accent', action }: BannerProps): ReactElement {
  const styles = useStyles()
  const flexBasis = MESSAGE_WIDTH * useFontScale()
  const isError = tone === 'error'
  return (
    <View style={[styles.banner, styles[tone]]}>
      <View
        style={[styles.message, { flexBasis }]}
        {...(isError && { role: 'alert', 'aria-live': 'assertive' })}
      >
        <Icon name={icon ?? (isError ? 'alert-circle' : 'info')} size={18} tone={tone} />
        <Text style={styles.text}>{message}</Text>
      </View>
      {action && <Button small variant="quiet" {...action} />}
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: color.card,
  },
  accent: { borderColor: color.cardOutline },
  error: { borderColor: color.error },
  muted: { borderColor: color.outline, backgroundColor: color.tray },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
}))
