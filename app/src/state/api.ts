import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react'
import type { Failure } from './outcome'
import { request, statusIn, type Call } from './request'

export interface Page<Item = unknown> {
  items: Item[]
  next?: string
}

/** The reads asked for in the latest epoch. Kept apart from the answers, so that an unchanged one draws nothing. */
let asked = { epoch: 0, cacheKeys: new Set<string | undefined>() }

export function askedIn(epoch: number): Set<string | undefined> {
  if (asked.epoch !== epoch) asked = { epoch, cacheKeys: new Set() }
  return asked.cacheKeys
}

const baseQuery: BaseQueryFn<Call & { cursor?: string }, unknown, Failure> = async (
  { route, input, cursor },
  store,
) => {
  // A further page makes the earlier ones no fresher.
  if (!cursor) askedIn(statusIn(store).epoch).add(store.queryCacheKey)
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
