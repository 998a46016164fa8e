import type { IncomingHttpHeaders } from 'node:http'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { productId } from '@stamp/core/contract/billing'
import { text } from '@stamp/core/contract/fields'
import { PRODUCTS } from '@stamp/core/rules/products'
import { z } from 'zod'
import { SetupError } from '../setup-error'

const storeId = text(500, 1)

/** One payment, as the store sees it now. docs/billing.md describes each field. */
export const storeTransaction = z
  .object({
    storeTransactionId: storeId,
    productId,
    state: z.enum(['pending', 'paid', 'refunded']),
    subscriptionId: storeId.optional(),
    expiresAt: z.iso.datetime({ offset: true }).optional(),
  })
  .refine(
    ({ productId, state, expiresAt }) => PRODUCTS[productId].kind !== 'plan' || state !== 'paid' || expiresAt,
    'a paid plan needs expiresAt',
  )
export type StoreTransaction = z.infer<typeof storeTransaction>

/** Either method throws when the store cannot be reached, and whoever called the server then tries again. */
export interface ReceiptVerifier {
  /** Null when the store does not know the receipt. */
  verify(receipt: string, signal: AbortSignal): Promise<StoreTransaction | null>
  /** Reads a store's server notification. Null when it did not come from the store. */
  readNotice(
    notice: { headers: IncomingHttpHeaders; body: Buffer },
    signal: AbortSignal,
  ): Promise<StoreTransaction[] | null>
}

export async function loadReceiptVerifier(file: string): Promise<ReceiptVerifier> {
  const { default: verifier } = (await import(pathToFileURL(path.resolve(file)).href).catch(
    (error: unknown) => {
      throw new SetupError(`RECEIPT_VERIFIER: the module could not be loaded. (${String(error)})`)
    },
  )) as { default?: Partial<ReceiptVerifier> | null }
  if (typeof verifier?.verify !== 'function' || typeof verifier.readNotice !== 'function') {
    throw new SetupError(
      "RECEIPT_VERIFIER: the module's default export needs the functions verify and readNotice.",
    )
  }
  return verifier as ReceiptVerifier
}
