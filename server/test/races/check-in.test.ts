import { once } from 'node:events'
import { connect, createServer, type AddressInfo } from 'node:net'
import { DAY_MS } from '@stamp/core/rules/dates'
import { expect, onTestFinished, test } from 'vitest'
import { openPostgres } from '../../src/db/postgres'
import { upgraded } from '../../src/open-database'
import { checkInAt } from '../support/check-ins'
import { newPostgresUrl } from '../support/databases'
import { metresNorthOf, outcomes, START, useWorld, World } from '../support/world'

const world = useWorld()
const times = <Result>(count: number, act: (index: number) => Result) =>
  Array.from({ length: count }, (_, index) => act(index))

test('32 check-ins at once pay once', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const replies = await outcomes(times(32, (index) => checkInAt(player, shop, `tap-${index}`)))
  expect(replies).toEqual([...times(31, () => 'already-checked-in'), 'ok'])
  expect((await player.call('GET /me')).xp).toBe(10)
})

test('32 retries at once all get the first answer', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const [first, ...others] = await Promise.all(times(32, () => checkInAt(player, shop, 'tap')))
  expect(first?.status).toBe(200)
  expect(others).toEqual(times(31, () => first))
  expect((await player.call('GET /me')).xp).toBe(10)
})

test('check-ins at eight shops at once keep to the allowance, and pay the day’s bonus once', async () => {
  const shops = await Promise.all(times(8, () => world.shop()))
  const player = await world.player({ xp: 300 })
  for (let day = 1; day < 3; day++) {
    await checkInAt(player, shops[0]!)
    await world.advance(DAY_MS)
  }
  const replies = await outcomes(shops.map((shop) => checkInAt(player, shop)))
  expect(replies).toEqual([...times(6, () => 'allowance-spent'), 'ok', 'ok'])
  expect(await player.call('GET /me')).toMatchObject({
    xp: 300 + 10 + 15 + 20 + 10,
    silver: 20,
    streakDays: 3,
  })
})

test('in a rush at three shops, each player gets their own answer, and each shop its own count', async () => {
  const shops = await Promise.all(times(3, () => world.shop()))
  const players = await Promise.all(times(48, (index) => world.player({ xp: index })))
  const isFar = (index: number) => index % 4 === 0
  for (let day = 1; day <= 2; day++) {
    const replies = await Promise.all(
      players.map((player, index) => {
        const shop = shops[index % 3]!
        return checkInAt(player, isFar(index) ? { ...shop, place: metresNorthOf(shop.place, 500) } : shop)
      }),
    )
    expect(replies.map(({ body }) => body.code ?? [body.userId, body.xp])).toEqual(
      players.map(({ id }, index) => (isFar(index) ? 'too-far' : [id, index + (day === 1 ? 10 : 25)])),
    )
    for (const { owner, merchantId } of shops) {
      const { days } = await owner.call('GET /merchants/:id/analytics', { id: merchantId, days: 7 })
      expect(days.at(-1)).toMatchObject({ checkIns: 12 })
    }
    await world.advance(DAY_MS)
  }
})

/** Stands before PostgreSQL and counts the batches sent to it. */
async function countingProxy(databaseUrl: string) {
  const target = new URL(databaseUrl)
  const meter = { url: '', roundTrips: 0 }
  const proxy = createServer((client) => {
    const upstream = connect(Number(target.port), target.hostname)
    client.on('data', (bytes) => {
      // The socket relay runs after the commit on its own connections, and no answer waits for it.
      if (!/socket[._]io/.test(bytes.toString())) meter.roundTrips += 1
    })
    client.pipe(upstream).pipe(client)
    client.on('close', () => upstream.destroy()).on('error', () => undefined)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void proxy.close())
  meter.url = Object.assign(new URL(target), { port: (proxy.address() as AddressInfo).port }).href
  return meter
}

test('a check-in with a bonus, a rank-up and every listener takes at most four round trips', async () => {
  const meter = await countingProxy(await newPostgresUrl())
  const metered = await new World().start({ db: await upgraded(openPostgres(meter.url, () => undefined)) })
  onTestFinished(() => metered.server.close())
  await metered.setClock(START)
  const [shop, player] = [await metered.shop(), await metered.player({ xp: 140 })]
  const quest = await shop.owner.call('POST /merchants/:id/quests', {
    id: shop.merchantId,
    title: 'Morning regular',
    steps: [{ kind: 'checkin', count: 7 }],
    rewardTemplateId: await shop.mint('coupon'),
    xp: 40,
  })
  await player.call('POST /quests/:id/accept', { id: quest.id })
  await player.call('POST /parties', { name: 'Early birds' })
  for (let day = 1; day < 7; day++) {
    await checkInAt(player, shop)
    await metered.advance(DAY_MS)
  }

  meter.roundTrips = 0
  const { body } = await checkInAt(player, shop, 'day-7')
  expect(body).toMatchObject({ xp: 315, reward: { items: [{}, {}] } })
  expect(body.progress).toContainEqual(expect.objectContaining({ kind: 'quest', value: 7 }))
  expect(meter.roundTrips).toBeGreaterThanOrEqual(3)
  expect(meter.roundTrips).toBeLessThanOrEqual(4)
})
