import { cleanEmail } from '@stamp/core/rules/account'
import { DAY_MS, laterBy } from '@stamp/core/rules/dates'
import { PLAN_TIERS, type PlanTier } from '@stamp/core/rules/plans'
import { productsOfKind, type ProductId } from '@stamp/core/rules/products'
import { Argument, InvalidArgumentError, type Command as Program } from 'commander'
import type { Command } from '../command/command'
import { runCommand } from '../command/run'
import { sql } from '../db/sql'
import { lockPlan, readPlan } from '../economy/quota'
import { amountOf, savePurchase, settlePlan } from '../features/billing/grants'
import { newId } from '../ids'
import { SetupError } from '../setup-error'
import { withServices } from './services'

const MAX_DAYS = 3660
const OWNER_HELP = "the e-mail address that the shop's owner signs in with"

interface Shop {
  userId: string
  merchantId: string
  name: string
}

function parseDays(typed: string): number {
  const days = Number(typed)
  if (Number.isInteger(days) && days >= 1 && days <= MAX_DAYS) return days
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_DAYS}.`)
}

function changeShop(email: string, change: (tx: Command, shop: Shop) => Promise<void>): Promise<void> {
  return withServices(async (services) => {
    const summary = await runCommand(services, async (tx) => {
      const shop = await tx.row<Shop>(sql`SELECT u.id AS user_id, m.id AS merchant_id, m.name
        FROM users u JOIN merchants m ON m.owner_user_id = u.id WHERE u.email = ${cleanEmail(email)}`)
      if (!shop)
        throw new SetupError(`No shop is owned by ${email}. Its owner must sign in and set it up first.`)
      await lockPlan(tx, shop.merchantId)
      await change(tx, shop)
      const { planTier, planExpiresAt, quotaLeft, mintQuotaTotal } = await readPlan(
        tx,
        shop.merchantId,
        tx.now,
      )
      const until = planTier !== 'free' && planExpiresAt ? ` until ${planExpiresAt}` : ''
      return `${shop.name} is on the ${planTier} plan${until}, with ${quotaLeft} of ${mintQuotaTotal} mint quota left.`
    })
    console.log(summary)
  })
}

function grant(
  tx: Command,
  { userId, merchantId }: Shop,
  productId: ProductId,
  days?: number,
): Promise<void> {
  return savePurchase(tx, null, {
    id: newId(),
    storeTransactionId: null,
    subscriptionId: null,
    userId,
    merchantId,
    productId,
    state: 'granted',
    amount: amountOf(productId),
    expiresAt: days ? laterBy(tx.now, days * DAY_MS).toISOString() : null,
    createdAt: tx.now.toISOString(),
  })
}

export function addGrantCommands(program: Program): void {
  program
    .command('plan')
    .summary('put a shop on a plan, without a store purchase')
    .description(
      'Put a shop on a plan, without a store purchase. This replaces any plan given here before, so "free" ' +
        'takes one back. A plan that the owner bought in a store still counts: the higher tier applies.',
    )
    .argument('<email>', OWNER_HELP)
    .addArgument(new Argument('<tier>', 'the plan').choices(PLAN_TIERS))
    .option('--days <number>', 'end the plan after this many days (default: it does not end)', parseDays)
    .addHelpText('after', '\nExample:\n  loyalty-stamp plan owner@example.com pro --days 30')
    .action((email: string, tier: PlanTier, { days }: { days?: number }) =>
      changeShop(email, async (tx, shop) => {
        const planIds = productsOfKind('plan').map((plan) => plan.id)
        tx.write(sql`UPDATE purchases SET state = 'refunded' WHERE merchant_id = ${shop.merchantId}
          AND product_id = ANY(${planIds}::text[]) AND state = 'granted' AND store_transaction_id IS NULL`)
        if (tier === 'free') settlePlan(tx, shop.merchantId)
        else await grant(tx, shop, `plan-${tier}`, days)
      }),
    )

  const packSizes = productsOfKind('quota').map((pack) => String(pack.units))
  program
    .command('pack')
    .summary('give a shop a mint quota pack, without a store purchase')
    .description('Give a shop a mint quota pack, without a store purchase. Packs add up and never expire.')
    .argument('<email>', OWNER_HELP)
    .addArgument(new Argument('<units>', "the pack's size").choices(packSizes))
    .addHelpText('after', '\nExample:\n  loyalty-stamp pack owner@example.com 2500')
    .action((email: string, units: string) =>
      changeShop(email, (tx, shop) => grant(tx, shop, `quota-${units}` as ProductId)),
    )
}
