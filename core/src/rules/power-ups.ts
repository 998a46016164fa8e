import { MAX_ARMED_FREEZES } from './bonuses'
import type { Effect } from './items'
import type { PowerUps, Walker } from './player'
import { playerDay } from './streak'

export type PowerUpRefusal =
  | 'freezes-full'
  | 'double-xp-armed'
  | 'double-xp-spent'
  | 'extra-check-in-spent'
  | 'double-stamps-armed'
  | 'double-stamps-shopless'

export type Activation = { powerUps: PowerUps; refusal?: undefined } | { refusal: PowerUpRefusal }

/** The power-ups after using a consumable, or why it would do nothing and should be kept. */
export function activate(
  player: Walker,
  consumable: { effect: Effect; merchantId: string | null },
  now: Date,
): Activation {
  const { powerUps } = player
  const today = playerDay(player, now)
  const changed = (changes: Partial<PowerUps>): Activation => ({ powerUps: { ...powerUps, ...changes } })

  switch (consumable.effect) {
    case 'streak-freeze':
      if (powerUps.freezesArmedAt.length >= MAX_ARMED_FREEZES) return { refusal: 'freezes-full' }
      return changed({ freezesArmedAt: [...powerUps.freezesArmedAt, now.toISOString()] })
    case 'double-xp':
      if (powerUps.doubleXpArmed) return { refusal: 'double-xp-armed' }
      if (powerUps.doubleXpDay === today) return { refusal: 'double-xp-spent' }
      return changed({ doubleXpArmed: true })
    case 'extra-check-in':
      if (powerUps.extraCheckInDay === today) return { refusal: 'extra-check-in-spent' }
      return changed({ extraCheckInDay: today })
    case 'double-stamps': {
      const { merchantId } = consumable
      if (merchantId === null) return { refusal: 'double-stamps-shopless' }
      if (powerUps.doubleStampsAt.includes(merchantId)) return { refusal: 'double-stamps-armed' }
      return changed({ doubleStampsAt: [...powerUps.doubleStampsAt, merchantId] })
    }
  }
}
