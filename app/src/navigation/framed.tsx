import { useIsFocused } from '@react-navigation/native'
import { createElement, useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { useMe, usePreferences } from '../state'
import { MeContext } from '../state/session'
import { Focus } from '../state/visibility'
import type { ScreenEntry } from './area'
import { isTab } from './go'

type RouteProps = { route: { params?: object } }

/** Gives a screen its params as props, its focus and its own error boundary. */
export function framed(entry: ScreenEntry<object> & { name: string }): (props: RouteProps) => ReactElement {
  return function FramedScreen({ route }: RouteProps): ReactElement {
    const focused = useIsFocused()
    const { language } = usePreferences()
    // Covered, it keeps the user that it last showed, so that a new balance draws one screen rather than all.
    const me = useMe()
    const [shownMe, setShownMe] = useState(focused ? me : null)
    if (focused && shownMe !== me) setShownMe(me)
    // The tab bar answers a tap before the tab is first built.
    const hasAnswered = useDeferredValue(true, !isTab(entry.name))
    // A link opens its screen over the map, which can wait until it is uncovered.
    const isBuilt = hasAnswered && shownMe !== null
    const screen = useMemo(
      () => isBuilt && createElement(entry.screen(), route.params),
      [isBuilt, route.params],
    )
    return (
      <Focus value={focused}>
        <MeContext value={shownMe}>
          <ErrorBoundary key={language}>{screen}</ErrorBoundary>
        </MeContext>
      </Focus>
    )
  }
}
