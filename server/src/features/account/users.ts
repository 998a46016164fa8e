import type { User } from '@stamp/core/contract/account'
import {
  cleanHandle,
  handleKey,
  handleProblem,
  type Language,
  type ThemeName,
} from '@stamp/core/rules/account'
import { randomCharacters } from '@stamp/core/rules/codes'
import { NO_POWER_UPS, NO_STREAK, type PlayerState } from '@stamp/core/rules/player'
import { perksForRank, rankForXp } from '@stamp/core/rules/ranks'
import { streakAt } from '@stamp/core/rules/streak'
import type { Command } from '../../command/command'
import { PLAYER_COLUMNS } from '../../command/player'
import type { Reader } from '../../db/database'
import { insertRow, json, sql, updateRow } from '../../db/sql'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { refuse } from '../../refusal'

const GENERATED_HANDLE_CHARACTERS = 8

export async function readUser(db: Reader, userId: string, now: Date): Promise<User> {
  const row = await db.row<User & PlayerState>(
    sql`SELECT ${PLAYER_COLUMNS}, email, theme, language, onboarded, created_at FROM users WHERE id = ${userId}`,
  )
  if (!row?.email) refuse('signed-out')
  const rankIndex = rankForXp(row.xp)
  return {
    ...row,
    ...perksForRank(rankIndex),
    rankIndex,
    streakDays: streakAt(row, now),
    lastCheckInDate: row.streak.last?.day ?? null,
  }
}

export interface Preferences {
  timeZone?: string
  language?: Language
  theme?: ThemeName
}

async function unusedHandle(tx: Command): Promise<string> {
  const handle = `player_${randomCharacters(GENERATED_HANDLE_CHARACTERS, tx.ports.randomInt).toLowerCase()}`
  return (await tx.row(sql`SELECT FROM users WHERE handle_key = ${handle}`)) ? unusedHandle(tx) : handle
}

export async function createUser(tx: Command, email: string, preferences: Preferences): Promise<string> {
  const id = newId()
  const handle = await unusedHandle(tx)
  const { timeZone = 'UTC', language = 'en', theme = 'dark' } = preferences
  tx.write(
    insertRow('users', {
      id,
      email,
      handle,
      handleKey: handleKey(handle),
      timeZone,
      language,
      theme,
      createdAt: tx.now,
      streak: json(NO_STREAK),
      powerUps: json(NO_POWER_UPS),
    }),
  )
  return id
}

export const updateMe: Handler<'PATCH /me'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const { merchantMode, theme, language, onboarded } = input
    const handle = input.handle === undefined ? undefined : cleanHandle(input.handle)
    const problem = handle === undefined ? null : handleProblem(handle)
    if (problem) refuse(problem, { field: 'handle' })
    const player = await tx.lockPlayer(caller.userId)
    const otherRoles = player.roles.filter((role) => role !== 'merchant')
    const roles =
      merchantMode === undefined ? undefined : merchantMode ? [...otherRoles, 'merchant'] : otherRoles
    const changes = { handle, handleKey: handle && handleKey(handle), theme, language, onboarded, roles }
    tx.write(updateRow('users', player.id, changes))
    return readUser(tx, player.id, tx.now)
  })
