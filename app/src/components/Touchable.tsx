import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from '../theme'
import { usePress, type PressHandler } from './usePress'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler
  style?: StyleProp<ViewStyle>
}

/** Makes anything a button that shows when it is pressed. Never nest one in another. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactElement {
  const theme = useTheme()
  const { press, pending } = usePress(onPress)
  return (
    <Pressable
      role="button"
      aria-busy={pending}
      onPress={press}
      style={({ pressed }) => [style, (pressed || pending) && theme.pressed]}
      {...rest}
    />
  )
}
