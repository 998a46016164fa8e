import type { DeviceCaller, UserCaller } from '../http/callers'
import type { AppSocket, Services } from '../http/feature'
import { toRefusal } from '../http/failures'
import { deviceRoom, merchantRoom, sessionRoom, userRoom, type Origin } from './rooms'

function roomsOf(caller: UserCaller | DeviceCaller): string[] {
  const own =
    caller.kind === 'user'
      ? [userRoom(caller.userId), sessionRoom(caller.tokenHash)]
      : [deviceRoom(caller.deviceId)]
  return caller.merchantId ? [...own, merchantRoom(caller.merchantId)] : own
}

/** Excludes the names of rooms, which all have a colon. */
const SOCKET_ID = /^[\w-]{1,64}$/

export function originOf(caller: UserCaller | DeviceCaller, socketId = ''): Origin | undefined {
  return SOCKET_ID.test(socketId) ? { socketId, rooms: roomsOf(caller) } : undefined
}

/** Lets in only sockets with a live token, and puts each in its own rooms. */
export function acceptSockets(services: Services): void {
  const { authenticate, realtime, features, log } = services
  const callers = new WeakMap<AppSocket, UserCaller | DeviceCaller>()

  realtime.io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token
    authenticate(typeof token === 'string' ? token : undefined).then(
      (caller) => {
        callers.set(socket, caller)
        next()
      },
      (error: unknown) => {
        const refusal = toRefusal(error, log)
        next(Object.assign(new Error(refusal.message), { data: refusal.body }))
      },
    )
  })

  realtime.io.on('connection', (socket) => {
    const caller = callers.get(socket)
    if (!caller) return
    void socket.join(roomsOf(caller))
    // The socket's own server ends it: a second message from another server could overtake the first.
    socket.onAnyOutgoing((event) => {
      if (event === 'signed-out') process.nextTick(() => socket.disconnect())
    })
    if (caller.kind !== 'user') return
    for (const feature of features) feature.onSocket?.(socket, caller, services)
  })
}
