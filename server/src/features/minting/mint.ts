import type { NewTemplate } from '@stamp/core/contract/minting'
import { defaultSwitches, templateProblems } from '@stamp/core/rules/minting'
import { quotaToMint } from '@stamp/core/rules/plans'
import type { Command } from '../../command/command'
import { insertRow, json } from '../../db/sql'
import { chargeQuota, lockPlan, requireQuota } from '../../economy/quota'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { merchantRoom } from '../../realtime/rooms'
import { readOwnTemplate } from './catalogue'
import { requireFutureExpiry, requireNoProblems, requireRarity, requireSoundPool } from './checks'
import { requirePicture } from './pictures'
import { deadlineOf, shopZone } from './shop-time'

const UNSET = {
  supply: null,
  expiresAt: null,
  validDays: null,
  effect: null,
  stampCost: null,
  gachaPool: null,
  guarantee: null,
}

/** Checks a new template against its type's rules and the plan, charges the quota and gives its id. */
export async function mint(tx: Command, merchantId: string, fields: NewTemplate): Promise<string> {
  const plan = await lockPlan(tx, merchantId)
  requireRarity(plan, fields.rarity)
  const template = { ...UNSET, ...defaultSwitches(fields.type), ...fields }
  template.expiresAt &&= deadlineOf(template.expiresAt, await shopZone(tx, merchantId), 'expiresAt')
  requireNoProblems(templateProblems(template))
  requireFutureExpiry(template, tx.now)
  await requireSoundPool(tx, merchantId, template)
  requireQuota(plan, quotaToMint(template))

  const id = newId()
  const gachaPool = template.gachaPool && json(template.gachaPool)
  const guarantee = template.guarantee && json(template.guarantee)
  tx.write(insertRow('templates', { ...template, id, merchantId, gachaPool, guarantee, createdAt: tx.now }))
  chargeQuota(tx, merchantId, quotaToMint(template))
  tx.changed(merchantRoom(merchantId))
  return id
}

export const mintTemplate: Handler<'POST /merchants/:id/templates'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const { id: merchantId, ...fields } = input
    await requirePicture(tx, caller.userId, fields.imageUrl, 'imageUrl')
    return readOwnTemplate(tx, merchantId, await mint(tx, merchantId, fields), tx.now)
  })
