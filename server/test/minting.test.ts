import type { TemplateFields } from '@stamp/core/contract/minting'
import { DAY_MS } from '@stamp/core/rules/dates'
import { ITEM_TYPES, RARITIES } from '@stamp/core/rules/items'
import { describe, expect, test } from 'vitest'
import { lapse } from './support/shops'
import { useWorld, type Shop } from './support/world'

const world = useWorld()

const tryMint = (shop: Shop, fields: object) =>
  shop.owner.send('POST /merchants/:id/templates', {
    id: shop.merchantId,
    type: 'coupon',
    name: 'Sample',
    rarity: 'common',
    ...fields,
  })
const edit = (shop: Shop, templateId: string, fields: TemplateFields) =>
  shop.owner.send('PATCH /merchants/:id/templates/:templateId', {
    id: shop.merchantId,
    templateId,
    ...fields,
  })
const retire = (shop: Shop, templateId: string) =>
  shop.owner.send('POST /merchants/:id/templates/:templateId/retire', { id: shop.merchantId, templateId })
const startCard = (shop: Shop, fields: object) =>
  shop.owner.send('POST /merchants/:id/stamp-cards', { id: shop.merchantId, stampsRequired: 10, ...fields })
const quotaLeft = async (shop: Shop) =>
  (await shop.owner.call('GET /merchants/:id/mint-allowance', { id: shop.merchantId })).quotaLeft
const listed = async (shop: Shop, query: object = {}) =>
  shop.owner.call('GET /merchants/:id/templates', { id: shop.merchantId, ...query })
const poolOf = (...ids: string[]) => ids.map((templateId) => ({ templateId, weight: 1 }))

describe('minting', () => {
  test('all seven types mint, with their own defaults and quota cost', async () => {
    const shop = await world.shop()
    const gachaPool = poolOf(await shop.mint('coupon'))
    const own = {
      collectible: { supply: 50 },
      'mystery-box': { gachaPool },
      gacha: { gachaPool, stampCost: 3 },
      consumable: { effect: 'double-xp' },
    } as Record<string, object>
    for (const type of ITEM_TYPES) {
      const { body } = await tryMint(shop, { type, name: '  Two   words ', ...own[type] })
      const switches = { transferable: type !== 'badge', onOffer: type === 'gacha' }
      expect(body).toMatchObject({ type, name: 'Two words', ...switches, ...own[type] })
    }
    expect(await quotaLeft(shop)).toBe(20_000 - 1 - 6 - 50)
  })

  test('each broken rule is refused on its field, and costs nothing', async () => {
    const [shop, other] = [await world.shop(), await world.shop()]
    const coupon = await shop.mint('coupon')
    const limited = await shop.mint('collectible', { supply: 5 })
    const retired = await shop.mint('coupon')
    await retire(shop, retired)
    const box = (gachaPool: object[]) => ({ type: 'mystery-box', gachaPool })
    const gacha = { type: 'gacha', stampCost: 1, gachaPool: poolOf(coupon) }
    const cases: [object, string, string][] = [
      [{ name: ' ' }, 'invalid-input', 'name'],
      [{ name: 'x'.repeat(81) }, 'invalid-input', 'name'],
      [{ type: 'collectible' }, 'supply-needed', 'supply'],
      [{ supply: 0 }, 'whole-number-needed', 'supply'],
      [{ supply: 1.5 }, 'whole-number-needed', 'supply'],
      [{ supply: 2 ** 40 }, 'whole-number-needed', 'supply'],
      [{ type: 'consumable' }, 'effect-needed', 'effect'],
      [{ effect: 'double-xp' }, 'not-for-this-type', 'effect'],
      [{ type: 'stamp', onOffer: true }, 'stamps-only-at-till', 'onOffer'],
      [{ expiresAt: '2027-03-09' }, 'expiry-in-past', 'expiresAt'],
      [{ expiresAt: '0000-01-01' }, 'expiry-in-past', 'expiresAt'],
      [{ expiresAt: '9999-12-31' }, 'invalid-input', 'expiresAt'],
      [{ expiresAt: '2027-02-30' }, 'invalid-input', 'expiresAt'],
      [{ expiresAt: '2027-06-01T10:00:00' }, 'invalid-input', 'expiresAt'],
      [{ expiresAt: '2027-06-01', validDays: 3 }, 'two-expiries', 'validDays'],
      [{ imageUrl: 'https://example.com/a.jpg' }, 'picture-unknown', 'imageUrl'],
      [{ ...gacha, stampCost: null }, 'stamp-cost-needed', 'stampCost'],
      [{ ...gacha, guarantee: { rarity: 'epic', withinPlays: 5 } }, 'guarantee-without-prize', 'guarantee'],
      [box([]), 'pool-empty', 'gachaPool'],
      [box(poolOf(limited)), 'pool-needs-unlimited', 'gachaPool'],
      [box(poolOf(coupon, coupon)), 'pool-repeats-prize', 'gachaPool'],
      [box(poolOf(...Array<string>(101).fill(coupon))), 'pool-too-large', 'gachaPool'],
      [box(poolOf(coupon, await shop.mint('stamp'))), 'pool-wrong-type', 'gachaPool'],
      [box(poolOf(await shop.mint('gacha', gacha))), 'pool-wrong-type', 'gachaPool'],
      [box(poolOf(await other.mint('coupon'))), 'not-your-item', 'gachaPool'],
      [box(poolOf(retired)), 'no-longer-given', 'gachaPool'],
      [box([{ templateId: coupon, weight: 0 }]), 'whole-number-needed', 'gachaPool'],
    ]
    const before = await quotaLeft(shop)
    for (const [fields, code, field] of cases) {
      expect((await tryMint(shop, fields)).body, JSON.stringify(fields)).toMatchObject({ code, field })
    }
    expect(await quotaLeft(shop)).toBe(before)
  })

  test('a date ends with that day at the first branch, and an instant is taken as it is', async () => {
    const shop = await world.shop({ place: { lat: 35.68, lng: 139.76 } })
    const london = { name: 'Far', address: '1 Far Road', city: 'London', lat: 51.5, lng: -0.12 }
    await shop.owner.call('POST /merchants/:id/branches', { id: shop.merchantId, ...london })
    expect((await tryMint(shop, { expiresAt: '2027-03-10' })).body).toMatchObject({
      expiresAt: '2027-03-10T15:00:00.000Z',
      expiresOn: '2027-03-10',
    })
    const exact = await tryMint(shop, { expiresAt: '2027-06-01T10:30:00+02:00' })
    expect(exact.body.expiresAt).toBe('2027-06-01T08:30:00.000Z')
  })

  test('the list pages newest first, and keeps retired and expired items apart', async () => {
    const shop = await world.shop()
    const expiring = await shop.mint('coupon', { expiresAt: '2027-03-10' })
    const [retired, badge, coupon] = [
      await shop.mint('coupon'),
      await shop.mint('badge'),
      await shop.mint('coupon'),
    ]
    await retire(shop, retired)
    await world.advance(DAY_MS)
    const ids = async (query: object) => (await listed(shop, query)).items.map((item) => item.id)
    expect(await ids({ status: 'current' })).toEqual([coupon, badge])
    expect(await ids({ status: 'past' })).toEqual([retired, expiring])
    expect(await ids({ type: 'badge' })).toEqual([badge])
    expect(await ids({ limit: 3, cursor: (await listed(shop, { limit: 3 })).next })).toEqual([expiring])
  })

  test('another owner can neither read, edit nor retire an item', async () => {
    const [shop, other] = [await world.shop(), await world.shop()]
    const id = await shop.mint('coupon')
    expect((await tryMint({ ...shop, owner: other.owner }, {})).status).toBe(403)
    expect((await edit(other, id, { name: 'Mine' })).status).toBe(404)
    expect((await retire(other, id)).status).toBe(404)
    expect((await listed(shop)).items).toMatchObject([{ name: 'Sample coupon', retiredAt: null }])
  })
})

describe('the plan table', () => {
  const allowedRarities = async (shop: Shop) => {
    const replies = await Promise.all(RARITIES.map((rarity) => tryMint(shop, { rarity })))
    for (const { status, body } of replies) if (status >= 400) expect(body.message).toBe('Upgrade plan')
    return RARITIES.filter((_, index) => replies[index]?.status === 200)
  }

  test.each([
    ['free', 'uncommon', 200],
    ['basic', 'rare', 2000],
    ['pro', 'legendary', 20_000],
  ] as const)('%s mints up to %s, and exactly %d units', async (planTier, maxRarity, quota) => {
    const shop = await world.shop({ planTier })
    const allowed = await allowedRarities(shop)
    expect(allowed).toEqual(RARITIES.slice(0, RARITIES.indexOf(maxRarity) + 1))
    const left = quota - allowed.length
    expect((await tryMint(shop, { supply: left + 1 })).body).toMatchObject({ code: 'quota-spent', left })
    expect((await tryMint(shop, { supply: left })).status).toBe(200)
    expect((await tryMint(shop, {})).body.message).toMatch(/^Upgrade plan/)
  })

  test.each(['basic', 'pro'])(
    'after %s lapses, items stay and new mints follow the free limits',
    async (tier) => {
      const shop = await world.shop({ planTier: 'free' })
      const productId = `plan-${tier}`
      const { receipt } = await world.api.call('POST /stand-in/receipts', { productId })
      await shop.owner.call('POST /purchases/verify', { productId, receipt })
      const rare = await shop.mint('collectible', { rarity: 'rare', supply: 197 })
      await world.advance(45 * DAY_MS)
      expect(await allowedRarities(shop)).toEqual(['common', 'uncommon'])
      expect((await tryMint(shop, { supply: 2 })).body).toMatchObject({ code: 'quota-spent', left: 1 })
      expect((await edit(shop, rare, { name: 'Still rare', rarity: 'rare' })).status).toBe(200)
      expect(await world.give(await world.player(), rare)).toHaveLength(1)
    },
  )
})

describe('editing', () => {
  test('before the first unit, the terms can change and the quota follows the supply', async () => {
    const shop = await world.shop({ planTier: 'free' })
    const id = await shop.mint('collectible', { supply: 100 })
    expect((await edit(shop, id, { supply: 201 })).body.code).toBe('quota-spent')
    expect((await edit(shop, id, { rarity: 'rare' })).body.code).toBe('rarity-not-on-plan')
    await edit(shop, id, { supply: 200, rarity: 'uncommon', validDays: 7 })
    expect(await quotaLeft(shop)).toBe(0)
    expect((await edit(shop, id, { supply: 20 })).body).toMatchObject({
      supply: 20,
      rarity: 'uncommon',
      validDays: 7,
    })
    expect(await quotaLeft(shop)).toBe(180)
    expect((await edit(shop, await shop.mint('coupon'), { supply: 5 })).body.code).toBe('supply-kind-fixed')
    await world.expectCleanAudit()
  })

  test('after it, only the name, picture, description and offer switches can', async () => {
    const shop = await world.shop()
    const id = await shop.mint('coupon', { supply: 10, terms: 'Mondays' })
    await world.give(await world.player(), id)
    const terms = {
      terms: 'Never',
      supply: 11,
      rarity: 'rare',
      validDays: 1,
      expiresAt: '2027-04-01',
      transferable: false,
    }
    for (const [field, value] of Object.entries(terms)) {
      expect((await edit(shop, id, { [field]: value })).body).toMatchObject({ code: 'terms-fixed', field })
    }
    const open = {
      name: 'Renamed',
      description: 'New story',
      onOffer: true,
      staffCanGrant: true,
      terms: 'Mondays',
    }
    expect((await edit(shop, id, open)).body).toMatchObject({ ...open, termsFixed: true, unitsLeft: 9 })
    await retire(shop, id)
    expect((await edit(shop, id, { name: 'Again' })).body.code).toBe('item-retired')
  })

  test("a gacha's pool stays open, and a box's never is", async () => {
    const shop = await world.shop()
    const [old, fresh] = [await shop.mint('coupon'), await shop.mint('coupon')]
    const gacha = await shop.mint('gacha', { stampCost: 1, gachaPool: poolOf(old) })
    const box = await shop.mint('mystery-box', { gachaPool: poolOf(old) })
    await world.give(await world.player(), gacha)
    await retire(shop, old)
    const gachaPool = poolOf(old, fresh)
    expect((await edit(shop, gacha, { gachaPool })).body.gachaPool).toEqual(gachaPool)
    expect((await edit(shop, gacha, { gachaPool: null })).body.code).toBe('pool-empty')
    expect((await edit(shop, gacha, { stampCost: 9 })).body.code).toBe('terms-fixed')
    expect((await edit(shop, box, { gachaPool })).body.code).toBe('box-pool-sealed')
  })
})

describe('stamp cards', () => {
  const starter = { stampName: 'Loyalty stamp', newReward: { name: 'Free coffee' } }

  test('one command makes the stamp, the coupon and the card, or none of them', async () => {
    const shop = await world.shop({ planTier: 'free' })
    const filler = await shop.mint('collectible', { supply: 199 })
    expect((await startCard(shop, starter)).body.code).toBe('quota-spent')
    expect((await listed(shop)).items).toHaveLength(1)
    await edit(shop, filler, { supply: 100 })
    expect((await startCard(shop, starter)).body).toMatchObject({
      stampsRequired: 10,
      reward: { name: 'Free coffee' },
    })
    await startCard(shop, starter)
    expect((await listed(shop)).items.map((item) => item.type)).toEqual([
      'coupon',
      'coupon',
      'stamp',
      'collectible',
    ])
  })

  test('a reward must be able to pay every full card', async () => {
    const [shop, other] = [await world.shop(), await world.shop()]
    const codeFor = async (rewardTemplateId?: string) =>
      (await startCard(shop, { rewardTemplateId })).body.code
    expect(await codeFor(undefined)).toBe('card-reward-needed')
    expect(await codeFor(await other.mint('coupon'))).toBe('not-your-item')
    expect(await codeFor(await shop.mint('stamp'))).toBe('card-reward-unfit')
    expect(await codeFor(await shop.mint('badge'))).toBe('card-reward-unfit')
    const gachaPool = [{ templateId: await shop.mint('coupon'), weight: 1 }]
    expect(await codeFor(await shop.mint('gacha', { gachaPool, stampCost: 3 }))).toBe('card-reward-unfit')
    expect(await codeFor(await shop.mint('coupon', { supply: 9 }))).toBe('card-reward-unfit')
    expect(await codeFor(await shop.mint('coupon', { expiresAt: '2028-01-01' }))).toBe('card-reward-unfit')
    const reward = await shop.mint('coupon', { validDays: 7 })
    expect((await startCard(shop, { rewardTemplateId: reward, stampsRequired: 0 })).body.code).toBe(
      'whole-number-needed',
    )
    expect(await codeFor(reward)).toBeUndefined()
    expect((await edit(shop, reward, { validDays: null, expiresAt: '2028-01-01' })).body.code).toBe(
      'card-reward-unfit',
    )
  })

  test('a retired card pays for 30 days, and retiring it again does not extend them', async () => {
    const shop = await world.shop()
    const { id: cardId } = (await startCard(shop, { newReward: { name: 'Tart' }, stampsRequired: 1 })).body
    const player = await world.player()
    await world.give(player, await shop.mint('stamp'), 2)
    const retireCard = () =>
      shop.owner.call('POST /merchants/:id/stamp-cards/:cardId/retire', { id: shop.merchantId, cardId })
    await retireCard()
    await world.advance(30 * DAY_MS - 1)
    expect((await retireCard()).redeemableUntil).toBe('2027-04-09T12:00:00.000Z')
    expect((await player.send('POST /stamp-cards/:id/redeem', { id: cardId })).status).toBe(200)
    await world.advance(1)
    expect((await player.send('POST /stamp-cards/:id/redeem', { id: cardId })).status).toBeGreaterThanOrEqual(
      400,
    )
    expect((await shop.owner.call('GET /merchants/:id/stamp-cards', { id: shop.merchantId })).items).toEqual(
      [],
    )
  })
})

test('after a lapse, raising the supply of a rare item is minting it, and needs the plan', async () => {
  const shop = await world.shop()
  const templateId = await shop.mint('collectible', { rarity: 'legendary', supply: 2 })
  await lapse(world, shop)
  expect((await edit(shop, templateId, { supply: 100 })).body.message).toBe('Upgrade plan')
  expect((await edit(shop, templateId, { supply: 1, name: 'The only one' })).status).toBe(200)
})
