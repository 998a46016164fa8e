// The root of the one lazy chunk. On the web, a module that two lazy chunks share is loaded up front.
import { createElement, useEffect, useState, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { deviceScreens } from '../screens/till/routes'
import { createSocket, keepConnected, SocketContext } from '../state/socket'
import type { Session } from '../state/status'
import { UserApp } from './UserApp'

export interface InsideProps {
  /** Null while a till device is being paired. */
  session: Session | null
  onLeavePairing: () => void
}

function SignedIn({ session }: { session: Session }): ReactElement {
  const [socket] = useState(() => createSocket(session.token))
  useEffect(() => keepConnected(socket), [socket])
  return (
    <SocketContext value={socket}>
      {session.kind === 'user' ? (
        <UserApp userId={session.userId} />
      ) : (
        createElement(deviceScreens.DeviceTill())
      )}
    </SocketContext>
  )
}

export function Inside({ session, onLeavePairing }: InsideProps): ReactElement {
  return (
    <GestureHandlerRootView>
      {session ? (
        <SignedIn key={session.token} session={session} />
      ) : (
        createElement(deviceScreens.PairDevice(), { onBack: onLeavePairing })
      )}
    </GestureHandlerRootView>
  )
}
