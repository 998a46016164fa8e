import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Receipt } from '../../device/billing'
import { parseSaved } from '../../state/shape'

interface ReceiptShelf {
  list: () => Promise<Receipt[]>
  add: (receipt: Receipt) => Promise<void>
  remove: (receipt: Receipt) => Promise<void>
}

/** Changes run in turn, so that two at once cannot overwrite each other. */
let lastChange: Promise<void> = Promise.resolve()

/** One account's receipts on this phone. They stand for money, so unlike its other files they outlast a sign-out. */
export function receiptShelf(name: string, userId: string, keep = Infinity): ReceiptShelf {
  const key = `receipts/${name}/${userId}`
  const read = async (): Promise<Receipt[]> =>
    parseSaved<Receipt[]>(await AsyncStorage.getItem(key), [{ productId: 'string', receipt: 'string' }]) ?? []

  function replace(old: Receipt, fresh: Receipt[]): Promise<void> {
    lastChange = lastChange
      .then(async () => {
        const kept = [...(await read()).filter(({ receipt }) => receipt !== old.receipt), ...fresh].slice(
          -keep,
        )
        await (kept.length > 0
          ? AsyncStorage.setItem(key, JSON.stringify(kept))
          : AsyncStorage.removeItem(key))
      })
      // A full disk must not stop a paid receipt from being sent.
      .catch(() => undefined)
    return lastChange
  }

  return {
    list: () => lastChange.then(read).catch(() => []),
    add: (receipt) => replace(receipt, [receipt]),
    remove: (receipt) => replace(receipt, []),
  }
}
