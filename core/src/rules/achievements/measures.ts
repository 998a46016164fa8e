import type { Activity } from '../activity'
import { weekdayOf } from '../dates'
import { rarityLevel, type ItemSource, type ItemType, type Rarity } from '../items'

type Reading = (activity: Activity) => number

function when<Kind extends Activity['kind']>(
  kind: Kind,
  read: (activity: Extract<Activity, { kind: Kind }>) => number | boolean = () => true,
): Reading {
  return (activity) =>
    activity.kind === kind ? Number(read(activity as Extract<Activity, { kind: Kind }>)) : 0
}

const between = (fromHour: number, toHour: number): Reading =>
  when('checked-in', ({ branchHour }) => branchHour >= fromHour && branchHour < toHour)

const ofType = (type: ItemType): Reading =>
  when('collected', ({ item, count }) => (item.type === type ? count : 0))

const atLeast = (rarity: Rarity): Reading =>
  when('collected', ({ item, count }) =>
    item.type !== 'stamp' && rarityLevel(item.rarity) >= rarityLevel(rarity) ? count : 0,
  )

const through = (way: ItemSource): Reading =>
  when('collected', ({ source, count }) => (source === way ? count : 0))

const SATURDAY = 5

/** What one activity adds to each measure. */
const READINGS = {
  'check-ins': when('checked-in'),
  days: when('checked-in', ({ firstOfDay }) => firstOfDay),
  streak: when('checked-in', ({ streakDays }) => streakDays),
  mornings: between(5, 11),
  lunches: between(12, 15),
  evenings: between(18, 24),
  weekends: when('checked-in', ({ branchDay }) => weekdayOf(branchDay) >= SATURDAY),
  detours: when('checked-in', ({ firstOfDay }) => !firstOfDay),
  stamps: ofType('stamp'),
  badges: ofType('badge'),
  coupons: ofType('coupon'),
  collectibles: ofType('collectible'),
  rares: atLeast('rare'),
  legendaries: atLeast('legendary'),
  offers: through('offer'),
  airdrops: through('airdrop'),
  redemptions: when('coupon-redeemed'),
  cards: when('card-redeemed'),
  boxes: when('drew', ({ from }) => from === 'mystery-box'),
  plays: when('drew', ({ from }) => from === 'gacha'),
  'power-ups': when('used'),
  freezes: when('used', ({ effect }) => effect === 'streak-freeze'),
  quests: when('quest-claimed'),
  achievements: when('achievement-claimed'),
  rank: when('ranked-up', ({ rankIndex }) => rankIndex),
  // Two friends can repeat the rest for free, so each pays only for the first time ever.
  listings: when('listed'),
  purchases: when('traded', ({ role }) => role === 'buyer'),
  sales: when('traded', ({ role }) => role === 'seller'),
  gifts: when('gifted'),
  parties: when('joined-party'),
  reactions: when('reacted'),
} satisfies Record<string, Reading>

export type Measure = keyof typeof READINGS
export const MEASURES = Object.keys(READINGS) as Measure[]

/** These keep the highest reading rather than the sum. */
const LEVELS: readonly Measure[] = ['streak', 'rank']

/** An owner controls what their own shop hands out, so none of that counts. Standing there still does. */
function isSelfServed(activity: Activity, ownMerchantId: string | null): boolean {
  if (ownMerchantId === null) return false
  switch (activity.kind) {
    case 'collected':
      return activity.item.merchantId === ownMerchantId
    case 'drew':
      return activity.prize.merchantId === ownMerchantId
    case 'coupon-redeemed':
    case 'card-redeemed':
    case 'quest-claimed':
    case 'used':
      return activity.merchantId === ownMerchantId
    default:
      return false
  }
}

/** The measures that an activity moves, and by how much. */
export function readingsOf(activity: Activity, ownMerchantId: string | null): [Measure, number][] {
  if (isSelfServed(activity, ownMerchantId)) return []
  return MEASURES.map((measure): [Measure, number] => [measure, READINGS[measure](activity)]).filter(
    ([, amount]) => amount > 0,
  )
}

export function addReading(measure: Measure, value: number, amount: number): number {
  return LEVELS.includes(measure) ? Math.max(value, amount) : Math.max(0, value + amount)
}
