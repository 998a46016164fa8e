import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react'
import type { Failure } from './outcome'
import { request, statusIn, type Call } from './request'

export interface Page<Item = unknown> {
  items: Item[]
  next?: string
}

/** The reads asked for in the latest epoch. Kept apart from the answers, so that an unchanged one draws nothing. */
let asked = { epoch: 0, routeEpochs: new Map<string | undefined, number>() }

/** By cache key, the epoch that its route had at the time. */
export function askedIn(epoch: number): Map<string | undefined, number> {
  if (asked.epoch !== epoch) asked = { epoch, routeEpochs: new Map() }
  return asked.routeEpochs
}

const baseQuery: BaseQueryFn<Call & { cursor?: string }, unknown, Failure> = async (
  { route, input, cursor },
  store,
) => {
  const { epoch, routeEpochs } = statusIn(store)
  // A further page makes the earlier ones no fresher.
  if (!cursor) askedIn(epoch).set(store.queryCacheKey, routeEpochs[route] ?? 0)
  const outcome = await request(store, { route, input: cursor ? { ...input, cursor } : input })
  return outcome.ok ? { data: outcome.data } : { error: outcome }
}

/** Two endpoints serve every read; the contract's types are applied by the hooks in `reads.ts`. */
export const api = createApi({
  baseQuery,
  keepUnusedDataFor: 600,
  endpoints: (build) => ({
    read: build.query<unknown, Call>({ query: (call) => call }),
    pages: build.infiniteQuery<Page, Call, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (last) => last.next },
      query: ({ queryArg, pageParam }) => ({ ...queryArg, cursor: pageParam }),
    }),
  }),
})
