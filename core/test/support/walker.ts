import { decideCheckIn, type Place } from '../../src/rules/check-in'
import type { Effect } from '../../src/rules/items'
import { NO_POWER_UPS, NO_STREAK, type Walker } from '../../src/rules/player'
import type { Fix } from '../../src/rules/position'
import { activate } from '../../src/rules/power-ups'

const place = (timeZone: string, lat: number, lng: number): Place => ({ id: timeZone, timeZone, lat, lng })

export const PLACES = {
  lisbon: place('Europe/Lisbon', 38.72, -9.14),
  elvas: place('Europe/Lisbon', 38.88, -7.16),
  badajoz: place('Europe/Madrid', 38.88, -6.97),
  newYork: place('America/New_York', 40.71, -74.01),
  losAngeles: place('America/Los_Angeles', 34.05, -118.24),
  tokyo: place('Asia/Tokyo', 35.68, 139.69),
  // Clocks change at midnight in these four.
  santiago: place('America/Santiago', -33.45, -70.67),
  havana: place('America/Havana', 23.11, -82.37),
  beirut: place('Asia/Beirut', 33.89, 35.5),
  nuuk: place('America/Nuuk', 64.18, -51.72),
  // Clocks change by half an hour.
  lordHowe: place('Australia/Lord_Howe', -31.55, 159.08),
  // Offsets of 45 minutes.
  kathmandu: place('Asia/Kathmandu', 27.72, 85.32),
  chatham: place('Pacific/Chatham', -43.95, -176.56),
  // Both sides of the date line.
  auckland: place('Pacific/Auckland', -36.85, 174.76),
  honolulu: place('Pacific/Honolulu', 21.31, -157.86),
  kiritimati: place('Pacific/Kiritimati', 1.87, -157.43),
  pagoPago: place('Pacific/Pago_Pago', -14.28, -170.7),
  apia: place('Pacific/Apia', -13.83, -171.77),
}

/** A player who applies each decision as the server does. */
export class TestWalker {
  state: Walker

  constructor(timeZone = 'UTC', xp = 0) {
    this.state = { xp, timeZone, streak: NO_STREAK, powerUps: NO_POWER_UPS }
  }

  attempt(branch: Place, at: string | number, fix: Fix = branch) {
    const decision = decideCheckIn(this.state, branch, fix, new Date(at))
    this.state = decision.refusal
      ? { ...this.state, timeZone: decision.timeZone ?? this.state.timeZone }
      : { ...decision.changes, xp: this.state.xp + decision.payout.xp }
    return decision
  }

  checkIn(branch: Place, at: string | number) {
    const decision = this.attempt(branch, at)
    if (decision.refusal) throw new Error(`Refused: ${decision.refusal.code}`)
    return decision
  }

  /** Returns the refusal, if any. */
  use(effect: Effect, at: string | number, merchantId: string | null = null) {
    const activation = activate(this.state, { effect, merchantId }, new Date(at))
    if (!activation.refusal) this.state = { ...this.state, powerUps: activation.powerUps }
    return activation.refusal
  }
}
