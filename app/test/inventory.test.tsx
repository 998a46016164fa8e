import { expect, jest, test } from '@jest/globals'
import type { Stack } from '@stamp/core/contract/inventory'
import { screen, waitFor } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { act } from 'react'
import { CouponScreen } from '../src/screens/inventory/CouponScreen'
import { packWallet, unexpired, WALLET_CHARACTERS } from '../src/screens/inventory/wallet'
import { refreshReads } from '../src/state'
import { renderScreen } from './support'

const mockRestore = jest.fn()
const mockBrighten = jest.fn(async () => mockRestore)
jest.mock('../src/device/brightness', () => ({ brighten: () => mockBrighten() }))
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }))
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Success: 'success' },
}))

const COUPON: Stack = {
  id: 'item-1',
  templateId: 'template-1',
  type: 'coupon',
  name: 'Free flat white',
  rarity: 'common',
  imageUrl: null,
  effect: null,
  supply: null,
  merchantId: 'shop-1',
  merchantName: 'Harbour Roasters',
  platformKey: null,
  code: 'RG70K1M4TX',
  serial: null,
  source: 'till',
  note: null,
  acquiredAt: '2027-03-01T12:00:00.000Z',
  expiresAt: null,
  state: 'owned',
  description: '',
  terms: '',
  transferable: true,
  stampCost: null,
  count: 1,
  isNew: false,
  spares: [],
}

test('a coupon keeps the screen bright and awake until it is redeemed, which the player feels', async () => {
  let state = 'owned'
  renderScreen(<CouponScreen itemId="item-1" />, {
    'GET /items/:id': () => ({ ...COUPON, state, others: [], story: [] }),
  })
  await screen.findByText('RG 70K1 M4TX')
  await waitFor(() => expect(mockBrighten).toHaveBeenCalledTimes(1))
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1)
  expect(mockRestore).not.toHaveBeenCalled()

  state = 'redeemed'
  act(refreshReads)
  await screen.findByText('Redeemed')
  await waitFor(() => expect(mockRestore).toHaveBeenCalledTimes(1))
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
  expect(notificationAsync).toHaveBeenCalledWith('success')
})

test('the wallet stays within its budget, and gives up everything else before a coupon or a card', () => {
  const many = (type: Stack['type'], count: number, terms: string) =>
    Array.from({ length: count }, (_, index) => ({ ...COUPON, type, terms, templateId: `${type}-${index}` }))
  const long = '珈'.repeat(4000)
  const wallet = packWallet([
    ...many('badge', 100, long),
    ...many('stamp', 100, ''),
    ...many('coupon', 60, long),
  ])
  const kept = (type: string) => wallet.filter((stack) => stack.type === type).length
  expect(JSON.stringify(wallet).length).toBeLessThanOrEqual(WALLET_CHARACTERS)
  expect([kept('coupon'), kept('stamp')]).toEqual([60, 100])
  expect(kept('badge')).toBeGreaterThan(0)
})

test('offline, a stack whose first coupon has expired offers the next', () => {
  const lapsed = { ...COUPON, expiresAt: '2027-03-02T00:00:00.000Z' }
  const { source, acquiredAt } = COUPON
  const spare = {
    id: 'item-2',
    code: 'RG22222222',
    serial: null,
    source,
    note: null,
    acquiredAt,
    expiresAt: null,
  }
  const stack = { ...lapsed, count: 2, spares: [spare] }
  expect(unexpired([stack, lapsed], new Date(lapsed.expiresAt))).toMatchObject([
    { id: 'item-2', code: 'RG22222222', count: 1 },
  ])
})
