import type { ProgressNote } from '@stamp/core/contract/shapes'
import type { Activity } from '@stamp/core/rules/activity'
import type { BulkRead, BulkWrite, Question } from '../db/bulk'
import type { Transaction, Writer } from '../db/database'
import type { Sql } from '../db/sql'
import { newId } from '../ids'
import type { Ports } from '../ports/index'
import { userRoom, type Origin, type Realtime } from '../realtime/rooms'
import { refuse } from '../refusal'
import { LOCKED_PLAYERS, lockedPlayer, savePlayer, type Player } from './player'

type Maybe<Result> = Result | Promise<Result>

/** What a feature can hear of other features' commands, inside their transaction. */
export interface Listeners {
  /** Listeners start together, so their first reads share one round trip. They only move counters. */
  onActivity?: (tx: Command, player: Player, activities: Activity[]) => Maybe<ProgressNote[] | void>
  onAccountDeleted?: (tx: Command, player: Player) => Maybe<void>
}

export interface Scope {
  callerId?: string
  /**
   * Lets the command share a transaction with others of the same moment. It may then lock only its caller, must
   * await that lock before reading what it guards, and should return its refusals, because throwing makes them all run again.
   */
  shares?: boolean
}

const ROW_LOCK = /\bFOR (NO KEY )?UPDATE\b/

export type Effect = (realtime: Realtime, origin?: Origin) => unknown

/**
 * One write, as one transaction. Lock in this order: players, listing or item, templates with a supply,
 * merchant. Whoever changes a player's items holds that player's lock.
 */
export class Command implements Writer {
  readonly id = newId()
  readonly now: Date
  /** What to tell sockets and phones once the commit is safe. */
  readonly effects: Effect[] = []
  private readonly players = new Map<string, Player>()
  private readonly unheard = new Map<Player, Activity[]>()

  constructor(
    private readonly transaction: Transaction,
    readonly ports: Ports,
    private readonly listeners: readonly Listeners[],
    private readonly scope: Scope,
  ) {
    this.now = ports.clock()
  }

  rows<Row>(query: Sql): Promise<Row[]> {
    // A lock holds nothing against the other commands of the same transaction.
    if (this.scope.shares && query.strings.some((text) => ROW_LOCK.test(text))) {
      throw new Error('A command that shares its transaction may lock only its caller')
    }
    return this.transaction.rows(query)
  }

  async row<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.rows<Row>(query))[0]
  }

  readRow<Row>(read: BulkRead, question: Question): Promise<Row | undefined> {
    return this.transaction.readRow(read, question)
  }

  /** For `afterCommit` alone: the array is empty until the commit. */
  rowsAtCommit<Row>(query: Sql): readonly Row[] {
    return this.transaction.rowsAtCommit(query)
  }

  write(query: Sql): void {
    this.transaction.write(query)
  }

  writeRow(write: BulkWrite, row: object): void {
    this.transaction.writeRow(write, row)
  }

  async lockPlayer(id: string): Promise<Player> {
    const known = this.players.get(id)
    if (known) return known
    const row = await (this.scope.shares && id === this.scope.callerId
      ? this.readRow<Player>(LOCKED_PLAYERS, { user_id: id })
      : this.row<Player>(lockedPlayer(id)))
    const player = this.players.get(id) ?? row ?? refuse('not-found')
    this.players.set(id, player)
    return player
  }

  /** Locks in id order, so that two players who act on each other cannot deadlock. */
  async lockPair(oneId: string, otherId: string): Promise<[Player, Player]> {
    await Promise.all([oneId, otherId].sort().map((id) => this.lockPlayer(id)))
    return Promise.all([this.lockPlayer(oneId), this.lockPlayer(otherId)])
  }

  /** Says that a locked player has not changed, so that nothing is saved. */
  leaveAlone(player: Player): void {
    this.players.delete(player.id)
  }

  report(player: Player, activity: Activity): void {
    this.unheard.set(player, [...(this.unheard.get(player) ?? []), activity])
  }

  /** Tells the listeners now rather than at the end, and returns the progress that they made. */
  async settle(): Promise<ProgressNote[]> {
    const reports = [...this.unheard]
    this.unheard.clear()
    const hearing = this.listeners.filter((listener) => listener.onActivity)
    const notes = await Promise.all(
      reports.flatMap(([player, activities]) =>
        hearing.map(async (listener) => listener.onActivity?.(this, player, activities)),
      ),
    )
    return notes.flatMap((made) => made ?? [])
  }

  /** Lets each feature let go of what it holds for this account: last first, as each builds on earlier ones. */
  async announceDeletion(player: Player): Promise<void> {
    for (const listener of this.listeners.toReversed()) await listener.onAccountDeleted?.(this, player)
  }

  afterCommit(effect: Effect): void {
    this.effects.push(effect)
  }

  /** Makes the apps in this room read again. Locked players other than the caller are told anyway. */
  changed(room: string): void {
    this.afterCommit((realtime, origin) => realtime.changed(room, origin))
  }

  async finish(): Promise<void> {
    while (this.unheard.size > 0) await this.settle()
    for (const player of this.players.values()) {
      savePlayer(this.transaction, player)
      if (player.id !== this.scope.callerId) this.changed(userRoom(player.id))
    }
  }
}
