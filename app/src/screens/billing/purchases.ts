import type { Purchase } from '@stamp/core/contract/billing'
import { PRODUCTS, type ProductId } from '@stamp/core/rules/products'
import { localBilling, type Billing, type Receipt } from '../../device/billing'
import { t } from '../../i18n'
import { act, failure, refreshReads, toast, type FailureCode, type Outcome } from '../../state'
import { currentStatus } from '../../state/store'
import { receiptShelf } from './receipt-shelf'

const FAKE_STORE_REMEMBERS = 20
/** After any other failure the receipt may still be good, so it is kept. */
const FINAL_REFUSALS: readonly FailureCode[] = ['receipt-invalid', 'receipt-used', 'invalid-input']

/** The one place that chooses the store. A build for the app stores returns its own `Billing` here. */
export function billingFor(userId: string, serverIsStandIn: boolean): Billing {
  return localBilling({
    isOpen: serverIsStandIn,
    history: receiptShelf('fake-store', userId, FAKE_STORE_REMEMBERS),
    async pay(productId) {
      const paid = await act('POST /stand-in/receipts', { productId })
      return paid.ok ? paid.data.receipt : null
    },
  })
}

export function unconfirmedReceipts(userId: string): Promise<Receipt[]> {
  return receiptShelf('unconfirmed', userId).list()
}

export function productName(productId: ProductId): string {
  const product = PRODUCTS[productId]
  if (product.kind === 'gold') return t('common.gold', { amount: product.gold })
  if (product.kind === 'quota') return t('billing.quotaPack', { units: product.units })
  return t('billing.planName', { tier: t(`billing.tier.${product.tier}`) })
}

/** The receipt is on disk before it is sent, and stays there until the server has given its verdict. */
async function verify(userId: string, receipt: Receipt): Promise<Outcome<Purchase>> {
  const shelf = receiptShelf('unconfirmed', userId)
  await shelf.add(receipt)
  const { session } = currentStatus()
  if (session?.kind !== 'user' || session.userId !== userId) return failure('signed-out')
  const outcome = await act('POST /purchases/verify', receipt, { quiet: true })
  const isSettled = outcome.ok ? outcome.data.state !== 'pending' : FINAL_REFUSALS.includes(outcome.code)
  if (isSettled) {
    await shelf.remove(receipt)
    // The store screen counts the shelf again.
    refreshReads()
  }
  return outcome
}

function announce({ state, productId }: Purchase): void {
  toast(
    t(`billing.verdict.${state}`, { name: productName(productId) }),
    state === 'granted' ? 'success' : 'info',
  )
}

export async function buy(billing: Billing, userId: string, productId: ProductId): Promise<void> {
  const receipt = await billing.purchase(productId)
  if (!receipt) return
  const outcome = await verify(userId, receipt)
  if (outcome.ok) announce(outcome.data)
  else toast(outcome.message, 'error')
}

export async function restore(billing: Billing, userId: string): Promise<void> {
  let count = 0
  for (const receipt of [...(await unconfirmedReceipts(userId)), ...(await billing.restore())]) {
    const outcome = await verify(userId, receipt)
    if (!outcome.ok && !FINAL_REFUSALS.includes(outcome.code)) return toast(outcome.message, 'error')
    if (outcome.ok && outcome.data.isNew && outcome.data.state === 'granted') count += 1
  }
  toast(count > 0 ? t('billing.restored', { count }) : t('billing.nothingToRestore'))
}

/** Speaks up only for what has now been granted. */
export async function resendUnconfirmed(userId: string): Promise<void> {
  for (const receipt of await unconfirmedReceipts(userId)) {
    const outcome = await verify(userId, receipt)
    if (outcome.ok && outcome.data.state === 'granted') announce(outcome.data)
  }
}
