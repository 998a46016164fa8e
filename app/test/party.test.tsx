import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { PartyScreen } from '../src/screens/party/PartyScreen'
import { SocketContext } from '../src/state/socket'
import { ME, renderScreen } from './support'
import { localFeed } from './support/local-feed'

const pass = () => act(() => jest.advanceTimersByTimeAsync(50))
const party = {
  id: 'crew',
  name: 'Crew',
  inviteCode: '7K2M9QXA',
  ownerId: ME.id,
  members: [],
  placesTaken: 1,
}
const joined = {
  id: 'e1',
  partyId: 'crew',
  handle: 'oak',
  kind: 'joined-party',
  at: ME.createdAt,
  reactions: [],
}

async function openParty() {
  const { emitter, socket } = localFeed(ME.id)
  const answers = { 'GET /party': { party }, 'GET /party/feed': { items: [] } }
  const { sent } = renderScreen(
    <SocketContext value={socket}>
      <PartyScreen />
    </SocketContext>,
    answers,
  )
  await pass()
  await pass()
  return { emitter, sent }
}

test('the feed takes each event once and its reactions from the emitter, with no request', async () => {
  const { emitter, sent } = await openParty()
  const requests = sent.length
  act(() => void [emitter.emit('feed:new', joined), emitter.emit('feed:new', joined)])
  act(() => void emitter.emit('feed:reaction', { eventId: 'e1', userId: 'oak', emoji: '🎉' }))
  await pass()
  expect(screen.getAllByText('oak joined the party')).toHaveLength(1)
  fireEvent.press(screen.getByLabelText('🎉 1'))
  await pass()
  fireEvent.press(screen.getByLabelText('🎉 2'))
  await pass()
  expect(screen.getByLabelText('🎉 1')).toBeTruthy()
  expect(sent).toHaveLength(requests)
})

test("the invite goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await openParty()
  fireEvent.press(screen.getByLabelText('Share the invite code'))
  await pass()
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('7K2M9QXA') })
})
