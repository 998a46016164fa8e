import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'

/** A lit shape over its own dark edge, which gives it thickness and keeps it clear on a white page. */
export function Solid({ d, paint }: DrawingProps & { d: string }): ReactElement {
  return (
    <>
      <Path d={d} fill={paint.dark} transform="translate(0 3.5)" />
      <Path d={d} fill={paint.body} />
    </>
  )
}
