import { z } from 'zod'
import { LIMITS } from '../rules/limits'
import { CATEGORIES } from '../rules/merchants'
import { PLATFORM_ITEMS, type PlatformKey } from '../rules/platform-items'
import { DAY_MARKS } from '../rules/player'
import {
  byId,
  id,
  instant,
  latitude,
  listOf,
  localDate,
  longitude,
  paging,
  queryNumber,
  text,
  timeZone,
} from './fields'
import type { RouteTable } from './route'
import { paidReward, progressNote } from './shapes'

/** A branch as the map shows it. */
const pin = z.object({
  id: z.string(),
  merchantId: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  merchantName: z.string(),
  category: z.enum(CATEGORIES),
  logoUrl: z.string().nullable(),
})
export type Pin = z.infer<typeof pin>

const payout = z.object({
  streakDays: z.int(),
  baseXp: z.int(),
  streakXp: z.int(),
  doubledXp: z.int(),
  xp: z.int(),
  bonus: z.object({ silver: z.int(), items: z.array(z.enum(Object.keys(PLATFORM_ITEMS) as PlatformKey[])) }),
})
export type Payout = z.infer<typeof payout>

const lostRun = z.object({ days: z.int(), firstMissedDay: localDate, missedDays: z.int() })
export type LostRun = z.infer<typeof lostRun>

const markedDay = z.object({ day: localDate, mark: z.enum(DAY_MARKS) })

const stripDay = z.object({
  day: localDate,
  state: z.enum([...DAY_MARKS, 'missed', 'open', 'ahead']),
  gift: z.boolean().describe('Checking in on every day up to this one earns a bonus reward on it.'),
})
export type StripDay = z.infer<typeof stripDay>

const standing = z.object({
  now: instant,
  today: localDate,
  timeZone: z.string(),
  endsAt: instant,
  streakDays: z.int(),
  best: z.int(),
  totalDays: z.int(),
  checkedInToday: z.boolean(),
  visitedBranchIds: z.array(z.string()),
  allowance: z.int(),
  checkInsLeft: z.int(),
  freezesReady: z.int().describe('Armed freezes that no missed day has claimed yet.'),
  canArmFreeze: z.boolean().describe('A claimed freeze keeps its slot until the next check-in.'),
  doubleXpArmed: z.boolean(),
  extraCheckIn: z.boolean(),
  lost: lostRun.nullable(),
  week: z.array(stripDay),
  next: payout.describe('What a check-in would pay now.'),
  tomorrow: payout.describe('What tomorrow’s first check-in pays, provided that today has one.'),
})
export type Standing = z.infer<typeof standing>

const checkInResult = z.object({
  id: z.string(),
  userId: z.string(),
  branchId: z.string(),
  at: instant,
  day: localDate,
  xpAwarded: z.int(),
  streakDays: z.int(),
  firstOfDay: z.boolean(),
  payout,
  reward: paidReward.describe('What was paid. A freeze that armed itself is not among its items.'),
  freezeArmed: z.boolean(),
  usedExtraCheckIn: z.boolean(),
  covered: z.array(markedDay).describe('Missed days covered by a freeze or a journey.'),
  lost: lostRun.nullable(),
  xp: z.int().describe('The player’s total afterwards.'),
  week: z.array(stripDay),
  checkInsLeft: z.int(),
  tomorrow: payout,
  progress: z.array(progressNote),
})
export type CheckInResult = z.infer<typeof checkInResult>

const pastCheckIn = z.object({
  id: z.string(),
  branchId: z.string(),
  merchantId: z.string(),
  branchName: z.string(),
  merchantName: z.string(),
  at: instant,
  day: localDate.describe('The day on which it counted.'),
  localTime: z.string().describe('The branch’s wall clock, as YYYY-MM-DDTHH:mm:ss.'),
  timeZone: z.string(),
  xpAwarded: z.int(),
  streakDays: z.int(),
})
export type PastCheckIn = z.infer<typeof pastCheckIn>

const calendarDay = markedDay.extend({ checkIns: z.array(pastCheckIn) })
export type CalendarDay = z.infer<typeof calendarDay>

export const checkInRoutes = {
  'GET /branches/nearby': {
    summary: 'Branches within 5 km, nearest first.',
    access: 'user',
    input: z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude), ...paging }),
    output: listOf(pin.extend({ distanceM: z.number() })),
  },
  'GET /branches': {
    summary:
      'All branches by city, for a player who shares no position. `city` matches the start of its name.',
    access: 'user',
    input: z.object({ city: text(LIMITS.name).optional(), ...paging }),
    output: listOf(pin),
  },
  'GET /branches/:id/pin': {
    summary: 'One branch as the map shows it.',
    access: 'user',
    input: byId,
    output: pin,
  },
  'POST /check-ins': {
    summary: 'Check in at a branch within 100 m. The position is checked and never stored.',
    access: 'user',
    input: z.object({
      branchId: id,
      lat: latitude,
      lng: longitude,
      accuracyM: z.number().min(0).optional(),
      mocked: z.boolean().optional(),
    }),
    output: checkInResult,
  },
  'GET /check-ins': {
    summary: 'The player’s check-ins, newest first.',
    access: 'user',
    input: z.object(paging),
    output: listOf(pastCheckIn),
  },
  'GET /streak': {
    summary: 'The streak, today’s allowance and what comes next, as a branch in `timeZone` would find them.',
    access: 'user',
    input: z.object({ timeZone: timeZone.optional() }),
    output: standing,
  },
  'GET /streak/calendar': {
    summary: 'The days of a month that kept a streak going, with where and why.',
    access: 'user',
    input: z.object({ month: z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'use the form 2027-03') }),
    output: listOf(calendarDay),
  },
} satisfies RouteTable
