import path from 'node:path'
import { pathToFileURL } from 'node:url'

export interface VerifiedReceipt {
  storeTransactionId: string
  productId: string
}

export interface ReceiptVerifier {
  /** Null when the store does not know the receipt. */
  verify(receipt: string): Promise<VerifiedReceipt | null>
}

export async function loadReceiptVerifier(file: string): Promise<ReceiptVerifier> {
  const loaded = (await import(pathToFileURL(path.resolve(file)).href)) as { default: ReceiptVerifier }
  return loaded.default
}
