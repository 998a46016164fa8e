import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold'
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold'
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold'
import { StyleSheet, type TextStyle } from 'react-native'

export const FONT_FILES = {
  Geist_400Regular,
  Geist_600SemiBold,
  Geist_700Bold,
  Montserrat_700Bold,
  Montserrat_800ExtraBold,
}

function face(fontFamily: keyof typeof FONT_FILES, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight }
}

export const TYPE = StyleSheet.create({
  hero: { ...face('Montserrat_800ExtraBold', 36, 44), letterSpacing: -0.8 },
  title: { ...face('Montserrat_800ExtraBold', 28, 34), letterSpacing: -0.6 },
  name: face('Montserrat_700Bold', 20, 26),
  section: { ...face('Montserrat_800ExtraBold', 18, 24), letterSpacing: -0.3 },
  chip: { ...face('Montserrat_800ExtraBold', 12, 16), textTransform: 'uppercase' },
  code: { ...face('Geist_700Bold', 26, 32), letterSpacing: 2 },
  figure: face('Geist_600SemiBold', 24, 30),
  button: face('Geist_700Bold', 16, 22),
  input: face('Geist_400Regular', 16, 22),
  strong: face('Geist_600SemiBold', 14, 20),
  body: face('Geist_400Regular', 14, 20),
  caption: face('Geist_400Regular', 12, 16),
  label: face('Geist_600SemiBold', 12, 16),
  tag: { ...face('Geist_700Bold', 11, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
})

export type TextVariant = keyof typeof TYPE
