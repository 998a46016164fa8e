import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../theme'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'
import type { PressHandler } from './usePress'

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: PressHandler
  /** Marks something new behind the button. Say so in the label too. */
  dot?: boolean
  /** Leaves out the disc. */
  plain?: boolean
  disabled?: boolean
}

export function IconButton({ icon, label, onPress, dot, plain, disabled }: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, !plain && styles.disc, disabled && styles.disabled]}
    >
      <Icon name={icon} tone={plain || disabled ? 'text' : 'accent'} />
      {dot && <View style={styles.dot} />}
    </Touchable>
  )
}

const useStyles = makeStyles(({ color, radius, size }) => ({
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.cardOutline,
    backgroundColor: color.card,
  },
  disabled: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: color.page,
    backgroundColor: color.accent,
  },
}))
