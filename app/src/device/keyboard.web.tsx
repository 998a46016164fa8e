// A browser moves the page for the keyboard by itself.
import type { ReactElement } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

export { Fragment as KeyboardRoot } from 'react'
export { View as AboveKeyboard, View as BesideKeyboard } from 'react-native'

export function FieldScrollView(props: ScrollViewProps): ReactElement {
  // The web's scroll view takes any scroll as a reason to blur the focused field.
  return <ScrollView {...props} keyboardDismissMode="none" tabIndex={0} />
}
