import { afterAll, beforeAll, beforeEach, expect } from 'vitest'
import { runCommand, type Work } from '../../src/command/run'
import { audit } from '../../src/economy/audit'
import { issueItems } from '../../src/economy/issue'
import { platformTemplate } from '../../src/economy/platform'
import { lockTemplate } from '../../src/economy/templates'
import type { RunningServer } from '../../src/serve'
import { Api, signIn, type Person } from '../../src/stand-in/client'
import { startStandIn, type StandInOptions } from '../../src/stand-in/start'
import { newDatabase } from './databases'

/** Noon on a Wednesday, in Lisbon as in UTC. */
export const START = '2027-03-10T12:00:00.000Z'
export const LISBON = { lat: 38.7077, lng: -9.1365 }

export function metresNorthOf(place: { lat: number; lng: number }, metres: number) {
  return { lat: place.lat + metres / 111_195.08, lng: place.lng }
}

export type Shop = Awaited<ReturnType<World['shop']>>

/** A stand-in with its own database, and short ways to arrange things in it. */
export class World {
  server!: RunningServer
  private made = 0

  async start(options: StandInOptions = {}) {
    this.server = await startStandIn({ ...options, db: options.db ?? (await newDatabase()) })
    return this
  }

  get url() {
    return this.server.url
  }

  get db() {
    return this.server.services.db
  }

  /** Calls as nobody. */
  get api() {
    return new Api(this.url)
  }

  get now() {
    return this.server.services.ports.clock()
  }

  async setClock(now: string | Date) {
    await this.api.call('POST /stand-in/clock', { now: new Date(now).toISOString() })
  }

  advance(milliseconds: number) {
    return this.setClock(new Date(this.now.getTime() + milliseconds))
  }

  command<Result>(work: Work<Result>) {
    return runCommand(this.server.services, work)
  }

  async player(
    { handle = `player${++this.made}`, timeZone = 'Europe/Lisbon', ...balances } = {} as PlayerOptions,
  ) {
    const person = await signIn(this.url, `person${++this.made}@example.com`, handle, timeZone)
    if (Object.keys(balances).length > 0)
      await this.api.call('POST /stand-in/users/:id', { id: person.id, ...balances })
    return person
  }

  /** An owner with a merchant and one branch, on the Pro plan unless told otherwise. */
  async shop({ name = 'Harbour Roasters', place = LISBON, city = 'Lisbon', planTier = 'pro' } = {}) {
    const owner = await this.player()
    const { id: merchantId } = await owner.call('POST /merchants', { name })
    if (planTier !== 'free') await this.api.call('POST /stand-in/merchants/:id', { id: merchantId, planTier })
    const branch = { id: merchantId, name: 'Quay Street', address: '1 Quay Street', city, ...place }
    const { id: branchId } = await owner.call('POST /merchants/:id/branches', branch)
    /** Mints a template and gives its id. */
    const mint = async (type: string, fields: object = {}): Promise<string> => {
      const template = { id: merchantId, type, name: `Sample ${type}`, rarity: 'common', ...fields }
      return (await owner.call('POST /merchants/:id/templates', template)).id
    }
    return { owner, merchantId, branchId, place, mint }
  }

  /** Puts units straight into a player's hands, through the economy. Takes a template's id or a platform key. */
  async give(person: Person, template: string, count = 1) {
    const items = await this.command(async (tx) => {
      const player = await tx.lockPlayer(person.id)
      const source = platformTemplate(template) ?? (await lockTemplate(tx, template))
      return issueItems(tx, player, source, { source: 'till', count })
    })
    return items.map((item) => item.id)
  }

  async expectCleanAudit() {
    expect(await audit(this.db, this.server.services.features)).toEqual([])
  }
}

interface PlayerOptions {
  handle?: string
  timeZone?: string
  xp?: number
  gold?: number
  silver?: number
}

/** One world for the file. Each test starts at `START`, and the audit must be clean at the end. */
export function useWorld(options?: StandInOptions) {
  const world = new World()
  beforeAll(async () => void (await world.start({ heldAt: new Date(START), ...options })))
  beforeEach(() => world.setClock(START))
  afterAll(async () => {
    await world.expectCleanAudit().finally(() => world.server.close())
  })
  return world
}

/** The reason codes of simultaneous replies, sorted, with `ok` for each success. */
export async function outcomes(replies: Promise<{ status: number; body: { code?: string } }>[]) {
  return (await Promise.all(replies)).map(({ status, body }) => (status < 400 ? 'ok' : body.code)).sort()
}
