// Every type of item, in every state, against every action: it works, or it is refused and nothing changes.
import { DAY_MS } from '@stamp/core/rules/dates'
import { ITEM_TYPES, type ItemType } from '@stamp/core/rules/items'
import { beforeAll, expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import { readItem, setItemState } from '../src/economy/items'
import type { Person } from '../src/stand-in/client'
import { shopWithCard } from './support/holdings'
import { holdingOf, partyOf } from './support/players'
import { useWorld } from './support/world'

const STATES = ['owned', 'listed', 'used', 'redeemed', 'expired', 'someone else’s'] as const
const ACTIONS = ['use', 'open', 'play', 'redeem at the till', 'redeem card', 'gift', 'list'] as const
type State = (typeof STATES)[number]
type Action = (typeof ACTIONS)[number]

const TYPE_FOR = { use: 'consumable', open: 'mystery-box', play: 'gacha' }
const REFUSAL_IN = {
  listed: 'item-listed',
  used: 'already-used',
  redeemed: 'already-used',
  expired: 'expired',
}

function expected(type: ItemType, state: State, action: Action) {
  if (action === 'redeem card') return type === 'stamp' && state === 'owned' ? 'ok' : 'not-enough-stamps'
  if (action === 'redeem at the till') {
    // The player shows the code that they had when it was theirs. Other types have none.
    if (type !== 'coupon') return 'no code'
    if (state === 'listed' || state === 'someone else’s') return 'no-longer-valid'
  }
  if (state === 'someone else’s') return 'item-not-found'
  if (action in TYPE_FOR && TYPE_FOR[action] !== type) return 'wrong-item-type'
  return REFUSAL_IN[state] ?? 'ok'
}

const world = useWorld()
let shop: Awaited<ReturnType<typeof shopWithCard>>
const templates = {}

beforeAll(async () => {
  shop = await shopWithCard(world, 1)
  const gachaPool = [{ templateId: shop.reward, weight: 1 }]
  const fields = {
    collectible: { supply: 100 },
    'mystery-box': { gachaPool },
    gacha: { gachaPool, stampCost: 1 },
    consumable: { effect: 'double-xp' },
  }
  for (const type of ITEM_TYPES)
    templates[type] = await shop.mint(type, { transferable: true, validDays: 1, ...fields[type] })
})

async function arrange(type: ItemType, state: State) {
  const [player, mate] = await Promise.all([world.player(), world.player()])
  await partyOf(player, mate)
  const [id] = await world.give(player, templates[type])
  const { code } = await player.call('GET /items/:id', { id })
  if (state === 'listed')
    await player.call('POST /listings', { itemInstanceId: id, currency: 'gold', price: 5 })
  if (state === 'someone else’s') await player.call('POST /items/:id/gift', { id, toUserId: mate.id })
  if (state === 'expired') await world.advance(DAY_MS)
  // No route spends a badge, so the economy puts every type into these states directly.
  if (state === 'used' || state === 'redeemed') {
    await world.command(async (tx) => {
      await tx.lockPlayer(player.id)
      setItemState(tx, [await readItem(tx, player.id, id, tx.now)], state, { reason: 'use' })
    })
  }
  return { player, mate, id, code }
}

async function attempt(action: Action, { player, mate, id, code }: Awaited<ReturnType<typeof arrange>>) {
  if (action === 'redeem at the till' && !code) return 'no code'
  const { status, body } = await {
    use: () => player.send('POST /items/:id/use', { id }),
    open: () => player.send('POST /items/:id/open', { id }),
    play: () => player.send('POST /items/:id/play', { id }),
    'redeem at the till': () =>
      shop.owner.send('POST /till/redemptions', { branchId: shop.branchId, code, method: 'type' }),
    'redeem card': () => player.send('POST /stamp-cards/:id/redeem', { id: shop.cardId }),
    gift: () => player.send('POST /items/:id/gift', { id, toUserId: mate.id }),
    list: () => player.send('POST /listings', { itemInstanceId: id, currency: 'gold', price: 5 }),
  }[action]()
  return status < 400 ? 'ok' : body.code
}

function everythingOf(...people: Person[]) {
  return world.db.rows(sql`
    SELECT to_jsonb(u) AS account, (SELECT jsonb_agg(i ORDER BY i.id) FROM items i WHERE i.owner_id = u.id) AS items,
      (SELECT max(id) FROM ledger) AS last_entry
    FROM users u WHERE u.id = ANY(${people.map((person) => person.id)}::uuid[]) ORDER BY u.id`)
}

const STATE_AFTER = {
  use: 'used',
  open: 'used',
  play: 'owned',
  'redeem at the till': 'redeemed',
  'redeem card': 'used',
  gift: 'owned',
  list: 'listed',
}

test.each(ITEM_TYPES.flatMap((type) => STATES.map((state) => [type, state] as const)))(
  '%s, %s',
  async (type, state) => {
    let scene = await arrange(type, state)
    for (const action of ACTIONS) {
      // A pass needs a stamp to play, which the card must not find.
      if (action === 'play' && type === 'gacha' && state === 'owned')
        await world.give(scene.player, shop.stamp)
      const before = await everythingOf(scene.player, scene.mate)
      const outcome = await attempt(action, scene)
      expect({ action, outcome }).toEqual({ action, outcome: expected(type, state, action) })
      if (outcome !== 'ok') {
        expect(await everythingOf(scene.player, scene.mate)).toEqual(before)
        continue
      }
      const holder = action === 'gift' ? scene.mate : scene.player
      expect(await holdingOf(world, scene.id)).toMatchObject({
        ownerId: holder.id,
        state: STATE_AFTER[action],
      })
      scene = await arrange(type, state)
    }
  },
)
