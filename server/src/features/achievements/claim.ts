import { ACHIEVEMENTS } from '@stamp/core/rules/achievements/catalogue'
import { sql } from '../../db/sql'
import { payReward } from '../../economy/issue'
import { platformTemplate } from '../../economy/platform'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'

export const claimAchievement: Handler<'POST /achievements/:id/claim'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const { id, xp, silver, item } = ACHIEVEMENTS.find(({ id }) => id === input.id) ?? refuse('not-found')
    const mine = sql`user_id = ${caller.userId} AND achievement_id = ${id}`
    const [player, progress] = await Promise.all([
      tx.lockPlayer(caller.userId),
      tx.row<{ times: number }>(
        sql`SELECT completions - claims AS times FROM achievement_progress WHERE ${mine}`,
      ),
    ])
    const times = progress?.times || refuse('achievement-not-ready')
    tx.write(sql`UPDATE achievement_progress SET claims = completions WHERE ${mine}`)
    tx.report(player, { kind: 'achievement-claimed', achievementId: id })
    const items = item ? Array.from({ length: times }, () => platformTemplate(item)) : []
    return payReward(tx, player, { xp: xp * times, silver: silver * times, items }, 'achievement')
  })
