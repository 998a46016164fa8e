import Feather from '@expo/vector-icons/Feather'
import { memo, type ReactElement } from 'react'
import { useTheme, type Tone } from '../theme'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
  /** For icons on drawn art; takes the place of `tone`. */
  color?: string
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'accent', color }: IconProps): ReactElement {
  const theme = useTheme()
  return <Feather aria-hidden name={name} size={size} color={color ?? theme.color[tone]} />
})
