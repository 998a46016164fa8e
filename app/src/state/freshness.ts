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
  const route = call?.route

  useEffect(() => {
    if (cacheKey === null || !route) return
    const isDue = (hasReturned: boolean): boolean => {
      const entry = store.getState().api.queries[cacheKey]
      if (!isVisible() || !entry?.startedTimeStamp || entry.status === QueryStatus.pending) return false
      // No write changes the server's settings.
      if (route === 'GET /config' && !entry.error) return false
      const isOld = entry.error !== undefined || Date.now() - entry.startedTimeStamp > FRESH_FOR_MS
      const { epoch, routeEpochs } = currentStatus()
      return (hasReturned && isOld) || askedIn(epoch).get(cacheKey) !== (routeEpochs[route] ?? 0)
    }
    let wasVisible = false
    let timer: ReturnType<typeof setTimeout> | undefined
    const check = (): void => {
      const hasReturned = !wasVisible
      wasVisible = isVisible()
      if (!isDue(hasReturned)) return
      // A moment later, so that a write's own outcome is drawn first, and a screen that it closes reads nothing.
      timer ??= setTimeout(() => {
        timer = undefined
        if (isDue(hasReturned)) refetch()
      })
    }
    check()
    const unsubscribe = subscribe(check)
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [cacheKey, route, isVisible, subscribe, refetch])
}
