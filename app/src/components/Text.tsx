import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { atChosenSize } from '../device/text-size'
import { useTheme, type TextVariant, type Tone } from '../theme'

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  variant?: TextVariant
  /** Captions are muted unless told otherwise. */
  tone?: Tone
  center?: boolean
}

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { hero: 1, title: 1, section: 2 }

export const MAX_FONT_SCALE = 2

/** Type that starts large is easy to read long before it has doubled, so it stops growing sooner. */
const SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  title: 1.3,
  code: 1.3,
  figure: 1.5,
  name: 1.6,
  section: 1.7,
  button: 1.8,
}

export function Text({ variant = 'body', tone, center, style, ...rest }: TextProps): ReactElement {
  const theme = useTheme()
  const level = HEADING_LEVELS[variant]
  const color = theme.color[tone ?? (variant === 'caption' ? 'muted' : 'text')]
  const limit = rest.maxFontSizeMultiplier ?? SCALE_LIMITS[variant] ?? MAX_FONT_SCALE
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      maxFontSizeMultiplier={limit}
      style={atChosenSize([theme.type[variant], { color }, center && { textAlign: 'center' }, style], limit)}
    />
  )
}
