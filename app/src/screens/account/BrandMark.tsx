import type { ReactElement } from 'react'
import { Image, type ImageRequireSource } from 'react-native'
import { useTheme } from '../../theme'

// The same pictures as the native splash, so one hands over to the other unnoticed.
const MARKS = {
  dark: require('../../../assets/splash-dark.png') as ImageRequireSource,
  light: require('../../../assets/splash-light.png') as ImageRequireSource,
}

export function BrandMark({ size }: { size: number }): ReactElement {
  return <Image aria-hidden source={MARKS[useTheme().name]} style={{ width: size, height: size }} />
}
