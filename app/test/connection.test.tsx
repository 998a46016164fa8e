import { expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { Text } from '../src/components'
import { useOnline, useRead } from '../src/state'
import { watchConnection } from '../src/state/connection'
import { ME, renderScreen } from './support'

function TwoReads() {
  useRead('GET /streak')
  useRead('GET /me')
  return <Text>{useOnline() ? 'online' : 'offline'}</Text>
}

async function pass(seconds: number) {
  for (let step = 0; step < seconds * 10; step += 1) await act(() => jest.advanceTimersByTimeAsync(100))
}

test('one route that keeps dropping is tried ever more slowly, and the app recovers with it', async () => {
  let isDropping = true
  watchConnection()
  const { sent } = renderScreen(<TwoReads />, {
    'GET /config': {},
    'GET /streak': () => (isDropping ? Promise.reject(new Error('dropped')) : {}),
    'GET /me': () => new Promise((answer) => setTimeout(() => answer(ME), 50)),
  })
  await pass(20)
  // At once, and after 1, 2, 4 and 8 seconds.
  expect(sent.filter(({ route }) => route === 'GET /streak')).toHaveLength(5)

  isDropping = false
  await pass(15)
  screen.getByText('online')
})
