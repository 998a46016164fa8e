import { useIsFocused } from '@react-navigation/native'
import { createElement, useMemo, type ReactElement } from 'react'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { usePreferences } from '../state'
import { Focus } from '../state/visibility'
import type { ScreenEntry } from './area'

type RouteProps = { route: { params?: object } }

/** Gives a screen its params as props, its focus and its own error boundary. */
export function framed(entry: ScreenEntry<object>): (props: RouteProps) => ReactElement {
  return function FramedScreen({ route }: RouteProps): ReactElement {
    const focused = useIsFocused()
    const { language } = usePreferences()
    const screen = useMemo(() => createElement(entry.screen(), route.params), [route.params])
    return (
      <Focus value={focused}>
        <ErrorBoundary key={language}>{screen}</ErrorBoundary>
      </Focus>
    )
  }
}
