import { expect, jest, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { haptic } from '../src/device/haptics'
import { pictureBytes } from '../src/device/pictures'
import { UnseenPrizes } from '../src/screens/draws/UnseenPrizes'
import { renderScreen } from './support'

const mockEdit = {
  resize: jest.fn(),
  release: jest.fn(),
  renderAsync: async () => ({ width: 3024, height: 4032, release: jest.fn(), saveAsync: mockSave }),
}
const mockSave = jest.fn(async (_options: object) => ({ uri: 'file:///small.jpg', base64: '/9j/' }))

jest.mock('../src/device/haptics', () => ({ haptic: jest.fn() }))
jest.mock('../src/device/files', () => ({ discardFile: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: () => mockEdit },
}))

test('a HEIC photo leaves the phone as the bytes of a small JPEG', async () => {
  const bytes = await pictureBytes({ uri: 'file:///photo.heic', mimeType: 'image/heic' })
  expect([...bytes]).toEqual([0xff, 0xd8, 0xff])
  expect(mockEdit.resize).toHaveBeenCalledWith({ height: 1024 })
  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }))
})

test.each(['mystery-box', 'gacha'])(
  'a %s reveal can be skipped, and only then counts as seen',
  async (kind) => {
    jest.mocked(haptic).mockClear()
    const item = { rarity: 'legendary', imageUrl: null, effect: null, supply: null, platformKey: null }
    const prize = { ...item, id: 'item-1', type: 'coupon', name: 'A year of coffee', serial: null }
    const draw = { id: 'draw-1', kind, from: { ...item, type: kind, name: 'Lucky dip' }, prize, chance: 0.01 }
    const seen = jest.fn(() => ({}))
    renderScreen(<UnseenPrizes />, { 'GET /draws/unseen': { items: [draw] }, 'POST /draws/:id/seen': seen })

    const skip = await screen.findByText('Tap to skip')
    expect(seen).not.toHaveBeenCalled()
    fireEvent.press(skip)
    await screen.findByText('A year of coffee')
    await waitFor(() => expect(seen).toHaveBeenCalledTimes(1))
    expect(haptic).toHaveBeenLastCalledWith('success')
  },
)
