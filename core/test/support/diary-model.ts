// The streak rules a second time, sharing no code with the real ones: a diary of every day, read back
// from the start whenever a question is asked. Days are whole numbers, straight from Intl.
import type { Place } from '../../src/rules/check-in'

const RANK_XP = [100, 300, 700, 1500, 3000, 5500, 9000, 14_000, 21_000, 30_000]
const formats = new Map<string, Intl.DateTimeFormat>()

function readClock(time: number, timeZone: string): number {
  if (!formats.has(timeZone)) {
    const fields = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric' } as const
    const options = { ...fields, minute: 'numeric', hourCycle: 'h23', timeZone } as const
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', options))
  }
  const [month, day, year, hour, minute] = formats.get(timeZone)!.format(time).match(/\d+/g)!.map(Number)
  return Date.UTC(year!, month! - 1, day, hour, minute) / 60_000
}

const WEEK_MS = 7 * 86_400_000
const weeklyOffsets: Record<string, number[]> = {}

/** Minutes since 1970 on the zone's wall clock. Only weeks in which it changes are read every time. */
export function wallMinutes(time: number, zone: string): number {
  const known = (weeklyOffsets[zone] ??= [])
  const offsetAt = (week: number) => (known[week] ??= readClock(week * WEEK_MS, zone) - week * 10_080)
  const week = Math.floor(time / WEEK_MS)
  if (offsetAt(week) !== offsetAt(week + 1)) return readClock(time, zone)
  return Math.floor(time / 60_000) + offsetAt(week)
}

const dayNumber = (time: number, timeZone: string) => Math.floor(wallMinutes(time, timeZone) / 1440)
const hoursAhead = (time: number, zone: string) => (wallMinutes(time, zone) - Math.floor(time / 60_000)) / 60

export interface Expected {
  refusal?: string
  day?: number
  streakDays?: number
  xp?: number
  prizes?: string[]
}

export class DiaryModel {
  private entries: { day: number; time: number; branch: Place }[] = []
  private bridged = new Set<number>()
  private badges = new Set<number>()
  private doubledDays = new Set<number>()
  private extraDay = NaN
  private doubleArmed = false
  freezes: number[] = []

  constructor(
    private zone: string,
    private xp: number,
  ) {}

  private today(time: number, zone: string) {
    return Math.max(dayNumber(time, zone), this.entries.at(-1)?.day ?? 0)
  }

  private runLength() {
    let length = 1
    for (let index = this.entries.length - 1; index > 0; index--) {
      const { day } = this.entries[index]!
      const before = this.entries[index - 1]!.day
      if (day === before) continue
      if (day !== before + 1 && !this.bridged.has(day)) break
      length++
    }
    return length
  }

  private bridge(day: number, time: number, zone: string) {
    const last = this.entries.at(-1)
    if (!last || day <= last.day + 1) return
    const apart = (from: string) => Math.abs(hoursAhead(time, zone) - hoursAhead(last.time, from))
    const flew = apart(last.branch.timeZone) >= 3 || apart(this.zone) >= 3
    const forgiven = Math.max(Number(flew), day - this.today(time, this.zone))
    const unused = [...this.freezes]
    for (let missed = last.day + 1 + forgiven; missed < day; missed++) {
      const armed = unused.shift()
      if (!armed || Math.min(dayNumber(armed, zone), dayNumber(armed, this.zone)) > missed) return
    }
    this.freezes = unused
    this.bridged.add(day)
  }

  private prizes(streakDays: number, time: number) {
    const prizes = []
    if (streakDays === 3) prizes.push('20 silver')
    if (streakDays % 7 === 0) prizes.push('streak-box')
    if (streakDays === 10 || streakDays % 30 === 0) {
      if (this.freezes.length < 2) this.freezes.push(time)
      else prizes.push('streak-freeze')
    }
    if ([7, 30, 100, 365].includes(streakDays) && !this.badges.has(streakDays)) {
      this.badges.add(streakDays)
      prizes.push(`streak-badge-${streakDays}`)
    }
    return prizes
  }

  checkIn(branch: Place, time: number): Expected {
    const day = this.today(time, branch.timeZone)
    const todays = this.entries.slice(-8).filter((entry) => entry.day === day)
    const rank = RANK_XP.filter((needed) => this.xp >= needed).length
    const wasHere = todays.some((entry) => entry.branch.id === branch.id)
    const refused = wasHere || todays.length >= 1 + (rank >> 1) + Number(this.extraDay === day)
    if (!refused) this.bridge(day, time, branch.timeZone)
    this.zone = branch.timeZone
    if (refused) return { refusal: wasHere ? 'already-checked-in' : 'allowance-spent' }

    this.entries.push({ day, time, branch })
    const streakDays = this.runLength()
    let xp = todays.length > 0 ? 10 : Math.min(60, 5 + 5 * streakDays)
    if (this.doubleArmed && !this.doubledDays.has(day)) {
      xp *= 2
      this.doubleArmed = false
      this.doubledDays.add(day)
    }
    this.xp += xp
    return { day, streakDays, xp, prizes: todays.length > 0 ? [] : this.prizes(streakDays, time) }
  }

  /** Returns whether the item was spent. */
  use(effect: 'streak-freeze' | 'double-xp' | 'extra-check-in', time: number): boolean {
    const today = this.today(time, this.zone)
    if (effect === 'streak-freeze') return this.freezes.length < 2 && this.freezes.push(time) > 0
    if (effect === 'double-xp') {
      if (this.doubleArmed || this.doubledDays.has(today)) return false
      return (this.doubleArmed = true)
    }
    if (this.extraDay === today) return false
    this.extraDay = today
    return true
  }
}
