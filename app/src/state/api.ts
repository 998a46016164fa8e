import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react'
import type { Failure } from './outcome'
import { request, statusIn, type Call } from './request'

export interface Page<Item = unknown> {
  items: Item[]
  next?: string
}

/** An answer or a failure, with the epoch in which it was asked for. */
export interface Dated<Body> {
  body: Body
  epoch: number
}

const baseQuery: BaseQueryFn<Call, Dated<unknown>, Dated<Failure>> = async (call, store) => {
  const { epoch } = statusIn(store)
  const outcome = await request(store, call)
  return outcome.ok ? { data: { body: outcome.data, epoch } } : { error: { body: outcome, epoch } }
}

/** Two endpoints serve every read; the contract's types are applied by the hooks in `reads.ts`. */
export const api = createApi({
  baseQuery,
  keepUnusedDataFor: 600,
  endpoints: (build) => ({
    read: build.query<Dated<unknown>, Call>({ query: (call) => call }),
    pages: build.infiniteQuery<Dated<Page>, Call, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (last) => last.body.next },
      query: ({ queryArg: { route, input }, pageParam }) => ({
        route,
        input: { ...input, cursor: pageParam || undefined },
      }),
    }),
  }),
})
