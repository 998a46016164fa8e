import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { SignIn } from '../screens/account/SignIn'
import { Splash } from '../screens/account/Splash'
import { useStatus } from '../state/store'
import type { InsideProps } from './Inside'

function loadInside(): ComponentType<InsideProps> {
  return lazy(async () => ({ default: (await import('./Inside')).Inside }))
}

export function Root(): ReactElement {
  const session = useStatus((status) => status.session)
  const [pairing, setPairing] = useState(false)
  // React remembers a failed download, so a retry needs a new lazy component.
  const [{ Inside }, setLoader] = useState(() => ({ Inside: loadInside() }))
  if (session && pairing) setPairing(false)

  return (
    <ErrorBoundary onRetry={() => setLoader({ Inside: loadInside() })}>
      {session || pairing ? (
        <Suspense fallback={<Splash />}>
          <Inside session={session} onLeavePairing={() => setPairing(false)} />
        </Suspense>
      ) : (
        <SignIn onPairDevice={() => setPairing(true)} />
      )}
    </ErrorBoundary>
  )
}
