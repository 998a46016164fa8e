import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { useTheme, type TextVariant, type Tone } from '../theme'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  /** Captions are muted unless told otherwise. */
  tone?: Tone
  center?: boolean
}

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { hero: 1, title: 1, section: 2 }

export function Text({ variant = 'body', tone, center, style, ...rest }: TextProps): ReactElement {
  const theme = useTheme()
  const level = HEADING_LEVELS[variant]
  const color = theme.color[tone ?? (variant === 'caption' ? 'muted' : 'text')]
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      // Headings start large, so they reach a readable size long before body text does.
      maxFontSizeMultiplier={level === 1 ? 1.4 : 2}
      style={[theme.type[variant], { color }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  )
}
