import { afterEach, beforeEach, expect, jest, test } from '@jest/globals'
import { EventEmitter } from 'node:events'
import { act } from '../src/state'
import { serverReached, statusChanged } from '../src/state/status'
import { keepConnected } from '../src/state/socket'
import { store } from '../src/state/store'
import { answerWith, ME } from './support'

const socket = Object.assign(new EventEmitter(), {
  id: 'this-socket',
  connect: jest.fn(),
  disconnect: jest.fn(),
})
let stop: () => void

beforeEach(() => {
  answerWith({ 'GET /me': ME })
  store.dispatch(statusChanged({ online: true, inForeground: true }))
  stop = keepConnected(socket as never)
  jest.clearAllMocks()
})
afterEach(() => stop())

test('the socket outlasts one dropped request, but not an outage', async () => {
  store.dispatch(serverReached(false))
  await jest.advanceTimersByTimeAsync(1000)
  store.dispatch(serverReached(true))
  await jest.advanceTimersByTimeAsync(60_000)
  expect(socket.disconnect).not.toHaveBeenCalled()
  store.dispatch(serverReached(false))
  await jest.advanceTimersByTimeAsync(60_000)
  expect(socket.disconnect).toHaveBeenCalledTimes(1)
})

test('a socket that the server closed is opened again, unless the app has gone to the background', async () => {
  socket.emit('disconnect', 'io server disconnect')
  await jest.advanceTimersByTimeAsync(60_000)
  expect(socket.connect).toHaveBeenCalledTimes(1)
  socket.emit('disconnect', 'io server disconnect')
  store.dispatch(statusChanged({ inForeground: false }))
  await jest.advanceTimersByTimeAsync(60_000)
  expect(socket.connect).toHaveBeenCalledTimes(1)
})

test('a write names the socket, and whatever the socket then announces is read again', async () => {
  const sent = answerWith({ 'PATCH /me': ME })
  socket.emit('connect')
  await jest.advanceTimersByTimeAsync(1000)
  const { epoch } = store.getState().status
  await act('PATCH /me', { handle: 'oak' })
  expect(sent[0]?.headers['Socket-Id']).toBe('this-socket')
  expect(store.getState().status.epoch).toBe(epoch + 1)
  socket.emit('changed')
  await jest.advanceTimersByTimeAsync(1000)
  expect(store.getState().status.epoch).toBe(epoch + 2)
})

test('the first of a burst of changes is read at once, and the rest together', async () => {
  const { epoch } = store.getState().status
  for (let change = 0; change < 5; change += 1) socket.emit('changed')
  expect(store.getState().status.epoch).toBe(epoch + 1)
  await jest.advanceTimersByTimeAsync(60_000)
  expect(store.getState().status.epoch).toBe(epoch + 2)
})
