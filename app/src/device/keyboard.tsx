import type { ReactElement } from 'react'
import { View, type ScrollViewProps, type ViewProps } from 'react-native'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller'

/** Keeps the focused field `bottomOffset` points above the keyboard. */
export function FieldScrollView(props: ScrollViewProps & { bottomOffset: number }): ReactElement {
  return <KeyboardAwareScrollView {...props} />
}

/** Rides on top of the keyboard, which covers the home bar's inset. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View {...props} />
    </KeyboardStickyView>
  )
}

/** Shrinks to the space that the keyboard leaves. */
export function BesideKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />
}
