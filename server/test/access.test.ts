import { routes } from '@stamp/core/contract/index'
import { beforeAll, expect, test } from 'vitest'
import { arrange, SERVER_ROUTES } from '../../bench/routes/scenarios'
import type { Shop } from '../../bench/shop'
import { sql } from '../src/db/sql'
import { hashOf } from '../src/ids'
import { Api } from '../src/stand-in/client'
import { useStage } from './support/stage'

const { world, stage, fingerprint } = useStage()
let rival: Shop
let callers: Record<string, Api>

beforeAll(async () => {
  rival = await stage.newShop()
  const [staff, revoked, foreign] = [
    await stage.pair(stage.shop),
    await stage.pair(stage.shop),
    await stage.pair(rival),
  ]
  await stage.shop.owner.call('DELETE /merchants/:id/devices/:deviceId', {
    id: stage.shop.id,
    deviceId: revoked.deviceId,
  })
  const suspended = await stage.newPerson()
  await stage.moderator.call('POST /users/:id/suspend', { id: suspended.id })
  callers = {
    nobody: stage.nobody,
    'a made-up token': new Api(world.url, 'u_made-up'),
    'a player': await stage.newPerson(),
    'another merchant': rival.owner,
    'a staff device': staff.device,
    "another shop's device": foreign.device,
    'a revoked device': revoked.device,
    'a suspended user': suspended,
  }
})

const ADMITTED = {
  user: ['a player', 'another merchant'],
  owner: [],
  moderator: [],
  till: ['a staff device'],
  device: ['a staff device', "another shop's device"],
}

/** Routes that name something of one user's, which any other user must be refused. */
const PRIVATE =
  /\/items\/:id|\/draws\/:id|\/listings\/:id\/cancel|^POST \/listings$|\/me\/badges|\/party\/(hand|reac)/

/** The answer may hold the caller's own address and codes, and at a till the code that was typed. */
async function expectNoLeak(caller: Api, input: object, body: unknown) {
  const candidates = JSON.stringify(body).match(/[\w.-]+@[\w.-]+|RG[A-Z0-9]{8}|[\w-]{43}/g) ?? []
  const unasked = candidates.filter((text) => !JSON.stringify(input).includes(text))
  if (unasked.length === 0) return
  const me = sql`(SELECT user_id FROM sessions WHERE token_hash = ${hashOf(caller.token ?? '')})`
  const leaks = await world.db.rows(sql`
    SELECT secret FROM (
      SELECT email, id FROM users UNION ALL SELECT code, owner_id FROM items
      UNION ALL SELECT code, user_id FROM profile_codes UNION ALL SELECT qr_secret, NULL FROM branches) s (secret, holder)
    WHERE secret = ANY(${unasked}::text[]) AND (holder = ${me}) IS NOT TRUE`)
  expect(leaks).toEqual([])
}

test('only these routes are open to anyone, and paths keep to their access', () => {
  const keysWhere = (matches) => SERVER_ROUTES.filter((key) => matches(key, routes[key].access)).sort()
  expect(keysWhere((_, access) => access === 'anyone')).toEqual([
    'GET /config',
    'GET /health',
    'POST /auth/code',
    'POST /auth/verify',
    'POST /devices/pair',
  ])
  expect(keysWhere((key, access) => /^(?!GET)\w+ \/merchants\/:id/.test(key) && access !== 'owner')).toEqual(
    [],
  )
  expect(keysWhere((key, access) => key.includes(' /till') !== (access === 'till'))).toEqual([])
})

test.each(SERVER_ROUTES)('%s answers only its intended callers, and leaks nothing', async (key) => {
  const { access } = routes[key]
  const [intended, input, options] = await arrange(stage, key)
  const before = await fingerprint()

  for (const [who, caller] of access === 'anyone' ? [] : Object.entries(callers)) {
    const admitted = ADMITTED[access].includes(who)
    const mustFail = !admitted || PRIVATE.test(key)
    if (!mustFail && !key.startsWith('GET')) continue
    const { status, body } = await caller.send(key, input, options)
    if (!admitted) expect([401, 403], who).toContain(status)
    else expect(status, who).toBeOneOf(mustFail ? [400, 403, 404, 409] : [200])
    await expectNoLeak(caller, input, body)
  }

  // Another merchant names their own shop or branch, and everything else of this one's.
  const borrows = Object.keys(input).some(
    (field) => /Id$|[cC]ode$/.test(field) && (access === 'owner' || field !== 'branchId'),
  )
  if ((access === 'owner' && borrows) || (access === 'till' && /grants|redemptions|undo/.test(key))) {
    const own = access === 'owner' ? { id: rival.id } : { branchId: rival.branchId }
    expect((await rival.owner.send(key, { ...input, ...own })).status).toBeOneOf([400, 403, 404, 409])
  }
  expect(await fingerprint()).toEqual(before)

  const caller = access === 'till' ? callers['a staff device'] : intended
  const answer = await caller.call(key, input, options)
  if (key !== 'POST /auth/verify') await expectNoLeak(caller, input, answer)
})
