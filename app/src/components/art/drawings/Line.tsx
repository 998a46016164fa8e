import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'

interface LineProps {
  d: string
  color: string
  width: number
  dash?: string
  opacity?: number
}

/** A pen stroke with round ends. */
export function Line({ d, color, width, dash, opacity }: LineProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  )
}
