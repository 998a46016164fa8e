import type { DrawKind } from '@stamp/core/rules/draws'
import { RARITIES, rarityLevel, type Rarity } from '@stamp/core/rules/items'
import { useEffect, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { haptic } from '../../device/haptics'
import { useIsVisible } from '../../state'

export const INTRO_MS: Record<DrawKind, number> = { 'mystery-box': 450, gacha: 1500 }
export const PULSE_MS = 560
export const BURST_MS = 340

/** One step of a reveal. Each pulse climbs one rarity, so the wait itself says how good the prize is. */
export interface Beat {
  phase: 'intro' | 'pulse' | 'burst' | 'prize'
  tier: Rarity
}

function beatAt(step: number, won: Rarity): Beat {
  const pulses = rarityLevel(won) + 1
  if (step === 0) return { phase: 'intro', tier: 'common' }
  if (step <= pulses) return { phase: 'pulse', tier: RARITIES[step - 1] ?? won }
  return { phase: step === pulses + 1 ? 'burst' : 'prize', tier: won }
}

function feelOf({ phase, tier }: Beat): Parameters<typeof haptic>[0] {
  if (phase === 'prize') return 'success'
  if (phase === 'burst' || rarityLevel(tier) >= rarityLevel('epic')) return 'slam'
  return tier === 'common' ? 'tick' : 'thump'
}

/** Steps through a reveal with haptics. Reduced motion and a skip both go straight to the prize. */
export function useBuildUp(kind: DrawKind, won: Rarity): Beat & { skip: () => void } {
  const reduced = useReducedMotion()
  const visible = useIsVisible()
  const [step, setStep] = useState(reduced ? Infinity : 0)
  const { phase, tier } = beatAt(step, won)

  useEffect(() => {
    if (!visible || phase === 'prize') return
    const duration = { intro: INTRO_MS[kind], pulse: PULSE_MS, burst: BURST_MS }[phase]
    const timer = setTimeout(() => setStep((last) => last + 1), duration)
    return () => clearTimeout(timer)
  }, [kind, phase, tier, visible])
  useEffect(() => haptic(feelOf({ phase, tier })), [phase, tier])

  return { phase, tier, skip: () => setStep(Infinity) }
}
