import { beforeEach, expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { GoldStoreScreen } from '../src/screens/billing/GoldStoreScreen'
import { resendUnconfirmed, unconfirmedReceipts } from '../src/screens/billing/purchases'
import { ReceiptResender } from '../src/screens/billing/ReceiptResender'
import { wipeAccountStorage } from '../src/state/account-storage'
import { ME, refusal, renderScreen } from './support'

const pass = () => act(() => jest.advanceTimersByTimeAsync(50))
const paid = { productId: 'gold-350', receipt: 'paid' }
const granted = { 'POST /purchases/verify': { ...paid, state: 'granted', isNew: true } }

beforeEach(() => AsyncStorage.clear())

async function openStore(verdict: object, mode = 'stand-in', setUp = true) {
  const view = renderScreen(<GoldStoreScreen />, {
    'GET /config': { mode },
    'GET /purchases/status': { setUp },
    'POST /stand-in/receipts': paid,
    'POST /purchases/verify': verdict,
  })
  await pass()
  await pass()
  return view
}

async function buyWith(verdict: object) {
  const view = await openStore(verdict)
  fireEvent.press(screen.getByLabelText('Buy 350 gold for $2.99'))
  await pass()
  return view
}

test.each([
  ['granted', { ...paid, state: 'granted' }, []],
  ['invalid', refusal('receipt-invalid'), []],
  ['pending', { ...paid, state: 'pending' }, [paid]],
  ['not checked', refusal('store-unreachable'), [paid]],
])('a receipt that is %s is kept only without a verdict', async (_, verdict, kept) => {
  const { sent } = await buyWith(verdict)
  expect(sent).toContainEqual(expect.objectContaining({ route: 'POST /purchases/verify', input: paid }))
  expect(await unconfirmedReceipts(ME.id)).toEqual(kept)
})

test('a kept receipt outlasts a sign-out, and is sent only as its own account', async () => {
  const store = await buyWith(refusal('store-unreachable'))
  expect(screen.getByText(/^1 purchase is waiting/)).toBeTruthy()
  store.unmount()
  await wipeAccountStorage()

  const other = renderScreen(<ReceiptResender />, granted, { id: 'user-2' })
  await resendUnconfirmed(ME.id)
  await pass()
  expect(other.sent).toEqual([])
  other.unmount()

  const { sent } = renderScreen(<ReceiptResender />, granted)
  await pass()
  expect(sent).toMatchObject([{ input: paid }])
  expect(await unconfirmedReceipts(ME.id)).toEqual([])
})

test.each([false, true])('nothing is sold against a real server (verifier: %s)', async (setUp) => {
  await openStore({}, 'real', setUp)
  expect(screen.getByText(/^Purchases are not set up on this server/)).toBeTruthy()
  expect(screen.queryByLabelText(/^Buy /)).toBeNull()
})
