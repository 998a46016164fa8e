import { defaultSerializeQueryArgs, QueryStatus } from '@reduxjs/toolkit/query/react'
import { useEffect } from 'react'
import { askedIn, type api } from './api'
import type { Call } from './request'
import { currentStatus, store } from './store'
import { useVisibility } from './visibility'

/** Other people's changes send no signal, so an answer this old is read again when its screen returns. */
const FRESH_FOR_MS = 20_000

type Endpoint = keyof typeof api.endpoints

function cacheKeyOf(endpointName: Endpoint, queryArgs: Call): string {
  return defaultSerializeQueryArgs({ endpointName, queryArgs, endpointDefinition: {} as never })
}

/** Makes a read again whenever it is stale and its screen is seen. Watching for that draws nothing. */
export function useKeptFresh(endpoint: Endpoint, call: Call | null, refetch: () => unknown): void {
  const { isVisible, subscribe } = useVisibility()
  const cacheKey = call && cacheKeyOf(endpoint, call)
  // No write changes the server's settings.
  const isFixed = call?.route === 'GET /config'

  useEffect(() => {
    if (cacheKey === null) return
    let wasVisible = false
    const check = (): void => {
      const hasReturned = !wasVisible
      wasVisible = isVisible()
      const entry = store.getState().api.queries[cacheKey]
      if (!wasVisible || !entry?.startedTimeStamp || entry.status === QueryStatus.pending) return
      if (isFixed && !entry.error) return
      const isOld = entry.error !== undefined || Date.now() - entry.startedTimeStamp > FRESH_FOR_MS
      if ((hasReturned && isOld) || !askedIn(currentStatus().epoch).has(cacheKey)) refetch()
    }
    check()
    return subscribe(check)
  }, [cacheKey, isFixed, isVisible, subscribe, refetch])
}
