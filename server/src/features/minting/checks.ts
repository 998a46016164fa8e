import { hasExpired, isWithdrawn, type Rarity } from '@stamp/core/rules/items'
import { poolProblems, type Problem, type TemplateRules } from '@stamp/core/rules/minting'
import { allowsRarity } from '@stamp/core/rules/plans'
import type { Command } from '../../command/command'
import type { MerchantPlan } from '../../economy/quota'
import { readTemplates, type Template } from '../../economy/templates'
import { refuse } from '../../refusal'

export function requireNoProblems([problem]: Problem[]): void {
  if (problem) refuse(problem.code, { ...problem.details, field: problem.field })
}

export function requireRarity({ planTier, limits }: MerchantPlan, rarity: Rarity): void {
  if (!allowsRarity(planTier, rarity)) refuse('rarity-not-on-plan', { planTier, maxRarity: limits.maxRarity })
}

export function requireFutureExpiry(template: { expiresAt: string | null }, now: Date): void {
  if (hasExpired(template, now)) refuse('expiry-in-past', { field: 'expiresAt' })
}

export function requireStillGiven(
  template: Pick<Template, 'name' | 'retiredAt' | 'expiresAt'>,
  field: string,
  now: Date,
): void {
  if (isWithdrawn(template, now)) refuse('no-longer-given', { field, name: template.name })
}

/** A prize that was in the pool `before` may stay, even if it has since been retired or has expired. */
export async function requireSoundPool(
  tx: Command,
  merchantId: string,
  { gachaPool, guarantee }: TemplateRules,
  before?: TemplateRules,
): Promise<void> {
  if (!gachaPool) return
  const field = 'gachaPool'
  const ids = gachaPool.map((entry) => entry.templateId)
  const templates = await readTemplates(tx, ids, tx.now)
  const prizes = gachaPool.map((entry) => {
    const prize = templates.get(entry.templateId)
    if (prize?.merchantId !== merchantId) refuse('not-your-item', { field })
    const isNew = !before?.gachaPool?.some((old) => old.templateId === prize.id)
    if (isNew) requireStillGiven(prize, field, tx.now)
    return { ...prize, ...entry }
  })
  requireNoProblems(poolProblems(prizes, guarantee))
}
