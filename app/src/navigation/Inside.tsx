// The root of the one lazy chunk. On the web, a module that two lazy chunks share is loaded up front.
import { createElement, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { deviceScreens } from '../screens/till/routes'
import type { Session } from '../state/status'
import { UserApp } from './UserApp'

export interface InsideProps {
  /** Null while a till device is being paired. */
  session: Session | null
  onLeavePairing: () => void
}

export function Inside({ session, onLeavePairing }: InsideProps): ReactElement {
  return (
    <GestureHandlerRootView>
      {session === null && createElement(deviceScreens.PairDevice(), { onBack: onLeavePairing })}
      {session?.kind === 'device' && createElement(deviceScreens.DeviceTill())}
      {session?.kind === 'user' && (
        <UserApp key={session.token} token={session.token} userId={session.userId} />
      )}
    </GestureHandlerRootView>
  )
}
