import { describe, expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act as inReact, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Button, Loaded, Text } from '../src/components'
import { accountFile, act, refreshReads, useNow, useRead, useWhileVisible } from '../src/state'
import { readAccountTexts, wipeAccountStorage } from '../src/state/account-storage'
import { closeOfflineCache, openOfflineCache, saveAnswer, savedAnswer } from '../src/state/offline-cache'
import { Focus } from '../src/state/visibility'
import { ME, refusal, renderScreen } from './support'

function Handle() {
  return <Loaded read={useRead('GET /me')}>{(me) => <Text>{me.handle}</Text>}</Loaded>
}

function Both() {
  useRead('GET /inventory')
  return <Handle />
}

describe('a write', () => {
  const button = <Button label="Rename" onPress={() => act('PATCH /me', { handle: 'oak' })} />

  test('keeps its key after a lost reply, and takes a new one after a verdict', async () => {
    const replies = [() => Promise.reject(new Error('lost')), () => refusal('handle-taken'), () => ME]
    const { sent } = renderScreen(button, { 'PATCH /me': () => replies.shift()?.() })
    for (const shown of ['Connect to continue', 'That handle is taken.']) {
      await inReact(async () => fireEvent.press(screen.getByText('Rename')))
      await screen.findByText(shown)
    }
    await inReact(async () => fireEvent.press(screen.getByText('Rename')))
    const [lost, retried, next] = sent.map(({ headers }) => headers['Idempotency-Key'])
    expect(lost).toMatch(/^[0-9a-f]{32}$/)
    expect(retried).toBe(lost)
    expect(next).toMatch(/^[0-9a-f]{32}$/)
    expect(next).not.toBe(lost)
  })

  test('refreshes each read once, or only the one that it is known to change', async () => {
    const { sent } = renderScreen(<Both />, {
      'GET /me': ME,
      'GET /inventory': { items: [] },
      'PATCH /me': ME,
      'POST /inventory/seen': {},
    })
    await screen.findByText('marlow')
    async function readsAfter(write: () => Promise<unknown>) {
      const before = sent.length
      await inReact(write)
      await inReact(() => jest.advanceTimersByTimeAsync(1000))
      return sent
        .slice(before + 1)
        .map(({ route }) => route)
        .sort()
    }
    expect(await readsAfter(() => act('PATCH /me', { theme: 'light' }))).toEqual([
      'GET /inventory',
      'GET /me',
    ])
    expect(await readsAfter(() => act('POST /inventory/seen', { templateIds: [] }))).toEqual([
      'GET /inventory',
    ])
  })

  test('is sent once when it is asked for twice at the same time', async () => {
    const { sent } = renderScreen(button, { 'PATCH /me': ME })
    await inReact(() =>
      Promise.all([act('PATCH /me', { theme: 'light' }), act('PATCH /me', { theme: 'light' })]),
    )
    expect(sent).toHaveLength(1)
  })
})

describe('a read', () => {
  test('waits while its screen is covered, then refreshes once over what it had', async () => {
    let handle = 'before'
    const under = (focused: boolean) => (
      <Focus value={focused}>
        <Handle />
      </Focus>
    )
    const { sent, rerender } = renderScreen(under(true), { 'GET /me': () => ({ ...ME, handle }) })
    await screen.findByText('before')
    rerender(under(false))
    handle = 'after'
    await inReact(async () => [refreshReads(), refreshReads()])
    expect(sent).toHaveLength(1)
    rerender(under(true))
    screen.getByText('before')
    await screen.findByText('after')
    expect(sent).toHaveLength(2)
  })

  test('is made again when the data changed while it was in flight', async () => {
    const replies: ((me: object) => void)[] = []
    renderScreen(<Handle />, { 'GET /me': () => new Promise((resolve) => replies.push(resolve)) })
    await waitFor(() => expect(replies).toHaveLength(1))
    await inReact(async () => refreshReads())
    await inReact(async () => replies[0]?.({ ...ME, handle: 'before' }))
    await waitFor(() => expect(replies).toHaveLength(2))
    await inReact(async () => replies[1]?.({ ...ME, handle: 'after' }))
    await screen.findByText('after')
  })

  test('shows a failure with a retry, and does not retry by itself', async () => {
    const replies = [refusal('server-error'), ME]
    const { sent } = renderScreen(<Handle />, { 'GET /me': () => replies.shift() })
    await screen.findByText('Something went wrong on our side. Try again.')
    await inReact(() => jest.advanceTimersByTimeAsync(60_000))
    expect(sent).toHaveLength(1)
    await inReact(async () => fireEvent.press(screen.getByText('Try again')))
    await screen.findByText('marlow')
  })
})

test('a screen is not drawn again for being covered, and its clock and effects stop until it returns', async () => {
  const [drawn, stop] = [jest.fn(), jest.fn()]
  const start = jest.fn(() => stop)
  function Clock() {
    drawn(useNow().getTime())
    useWhileVisible(start)
    return null
  }
  const clock = <Clock />
  const { rerender } = renderScreen(<Focus value>{clock}</Focus>)
  async function show(focused: boolean, forMs: number) {
    rerender(<Focus value={focused}>{clock}</Focus>)
    await inReact(() => jest.advanceTimersByTimeAsync(forMs))
    return [drawn, start, stop].map(({ mock }) => mock.calls.length)
  }
  expect(await show(false, 1000)).toEqual([1, 1, 1])
  expect(await show(true, 1000)).toEqual([1, 2, 1])
  expect(await show(false, 600_000)).toEqual([1, 2, 2])
  expect(await show(true, 0)).toEqual([2, 3, 2])
  expect(drawn).toHaveBeenLastCalledWith(Date.now())
  expect(await show(true, 60_000)).toEqual([3, 3, 2])
})

describe('what is saved on the phone', () => {
  const route = 'GET /merchants/:id'
  const rules = { [route]: { shape: { name: 'string' } } } as const

  async function signedIn() {
    renderScreen(<Text />)
    await wipeAccountStorage()
    await openOfflineCache(ME.id, rules)
  }

  test('stays within Android’s limits, dropping the oldest answers, and comes back whole', async () => {
    await signedIn()
    const large = { name: 'a🙂'.repeat(200_000) }
    for (const id of ['1', '2', '3']) saveAnswer(route, { id }, { ...large })
    saveAnswer('GET /me', {}, ME)
    closeOfflineCache()
    await openOfflineCache(ME.id, rules)

    expect(['1', '2', '3'].map((id) => savedAnswer(route, { id }))).toEqual([undefined, large, large])
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
    expect(stored).toHaveLength(4)
    for (const [, chunk] of stored) {
      expect(Buffer.byteLength(chunk ?? '')).toBeLessThan(1_500_000)
      expect(Buffer.from(chunk ?? '').toString()).toBe(chunk)
    }
  })

  test('is dropped when it has another shape', async () => {
    await signedIn()
    saveAnswer(route, { id: '1' }, { name: 7 })
    await openOfflineCache(ME.id, rules)
    expect(savedAnswer(route, { id: '1' })).toBeUndefined()
    expect((await readAccountTexts(ME.id, '')).size).toBe(0)
  })

  test('takes no write for an account that is no longer signed in', async () => {
    await signedIn()
    const codes = accountFile<string[]>('codes', ['string'])
    await codes.write(ME.id, ['mine'])
    await codes.write('someone-else', ['theirs'])
    expect([await codes.read(ME.id), await codes.read('someone-else')]).toEqual([['mine'], null])
  })
})
