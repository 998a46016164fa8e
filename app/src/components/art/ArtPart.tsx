import { rarityLevel, type Rarity } from '@stamp/core/rules/items'
import type { ReactElement } from 'react'
import { Canvas } from './Canvas'
import { BoxBase, BoxLid } from './drawings/Box'
import {
  CapsuleBottom,
  CapsuleTop,
  MachineBody,
  MachineCapsules,
  MachineCrank,
  MachineGlobe,
} from './drawings/Machine'

const PARTS = {
  'box-base': BoxBase,
  'box-lid': BoxLid,
  'machine-globe': MachineGlobe,
  'machine-capsules': MachineCapsules,
  'machine-body': MachineBody,
  'machine-crank': MachineCrank,
  'capsule-top': CapsuleTop,
  'capsule-bottom': CapsuleBottom,
}

interface ArtPartProps {
  part: keyof typeof PARTS
  rarity: Rarity
  size: number
}

/** One layer of the box, the machine or a capsule. Layers of one size stack into the whole, to be animated apart. */
export function ArtPart({ part, rarity, size }: ArtPartProps): ReactElement {
  const Part = PARTS[part]
  return (
    <Canvas size={size} hue={rarity} level={rarityLevel(rarity)}>
      {(paint) => <Part paint={paint} />}
    </Canvas>
  )
}
