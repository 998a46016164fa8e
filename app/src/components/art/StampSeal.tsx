import type { Category } from '@stamp/core/rules/merchants'
import { memo, type ReactElement } from 'react'
import { Canvas } from './Canvas'
import { Seal } from './drawings/Seal'

/** A loyalty stamp, with the glyph of the shop's category or else a star. */
export const StampSeal = memo(function StampSeal({
  size,
  category,
}: {
  size: number
  category?: Category
}): ReactElement {
  return (
    <Canvas size={size} hue="lime">
      {(paint) => <Seal paint={paint} category={category} />}
    </Canvas>
  )
})
