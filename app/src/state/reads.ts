import { skipToken } from '@reduxjs/toolkit/query/react'
import type { InputOf, OutputOf, ReadKey, RouteKey } from '@stamp/core/contract/index'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { api, type Dated, type Page } from './api'
import { saveAnswer, savedAnswer } from './offline-cache'
import { isUnanswered, type Failure, type Outcome } from './outcome'
import { request } from './request'
import { store, useStatus } from './store'
import { useIsVisible } from './visibility'

/** Other people's changes send no signal, so an answer this old is read again when its screen returns. */
const FRESH_FOR_MS = 20_000

export interface Read<Data> {
  /** The newest answer for this input, or the one saved for offline use. */
  data: Data | undefined
  /** Why the last try failed. `data` may still hold an earlier answer. */
  error: Failure | undefined
  fetching: boolean
  refetch: () => Promise<unknown>
}

export interface PagedRead<Body extends Page> extends Read<Body> {
  /** The rows of every page so far. `data` is the first page with these as its `items`. */
  items: Body['items']
  hasMore: boolean
  loadMore: () => void
}

interface ReadOptions {
  /** Shows the answer for the previous input until this one's arrives, as a search does. */
  keepPrevious?: boolean
}

/** The input may be left out when the route needs none. */
export type InputArgs<Key extends RouteKey, Extra, Options> =
  Record<string, never> extends InputOf<Key>
    ? [input?: InputOf<Key> | Extra, options?: Options]
    : [input: InputOf<Key> | Extra, options?: Options]

type PagedKey = { [Key in ReadKey]: OutputOf<Key> extends Page ? Key : never }[ReadKey]

interface Query {
  isFetching: boolean
  isUninitialized: boolean
  startedTimeStamp?: number
  error?: unknown
  refetch: () => PromiseLike<unknown>
}

/** What plain and paged reads share: staying fresh while seen, and the copy for offline use. */
function useFreshRead<Data>(
  route: ReadKey,
  input: object | null,
  query: Query,
  answer: Dated<Data> | undefined,
  previous: Data | undefined,
): Read<Data> {
  const { isFetching, isUninitialized, refetch } = query
  const failed = query.error as Dated<Failure> | undefined
  const visible = useIsVisible()
  const askedIn = (failed ?? answer)?.epoch
  const isStale = useStatus((status) => visible && askedIn !== undefined && askedIn < status.epoch)
  const isIdle = !isFetching && !isUninitialized

  useEffect(() => {
    if (isStale && isIdle) void refetch()
  }, [isStale, isIdle, askedIn, refetch])

  const refreshIfOld = useEffectEvent(() => {
    if (isIdle && (failed || Date.now() - (query.startedTimeStamp ?? 0) > FRESH_FOR_MS)) void refetch()
  })
  const inputText = JSON.stringify(input)
  useEffect(() => {
    if (visible) refreshIfOld()
  }, [visible, inputText])

  // Once the server has refused a read, an earlier answer is no longer true.
  const isRefused =
    failed !== undefined && !isUnanswered(failed.body) && failed.body.code !== 'too-many-requests'
  const body = isRefused ? undefined : answer?.body
  const save = useEffectEvent(() => input && saveAnswer(route, input, body))
  useEffect(() => {
    if (body !== undefined || isRefused) save()
  }, [body, isRefused])

  const standIn =
    input && !isRefused
      ? ((savedAnswer(route, input) as Data | undefined) ?? (failed ? undefined : previous))
      : undefined
  return {
    data: body ?? standIn,
    error: failed?.body,
    fetching: isFetching,
    refetch: async () => (isUninitialized ? undefined : refetch()),
  }
}

/** Reads a route and keeps it fresh while its screen is seen. A null input waits. */
export function useRead<Key extends ReadKey>(
  route: Key,
  ...[given, options]: InputArgs<Key, null, ReadOptions>
): Read<OutputOf<Key>> {
  const input = given === null ? null : (given ?? {})
  const query = api.useReadQuery(input ? { route, input } : skipToken)
  const previous = options?.keepPrevious ? query.data?.body : undefined
  return useFreshRead(route, input, query, query.currentData, previous) as Read<OutputOf<Key>>
}

function joinPages(pages: Dated<Page>[] | undefined): Dated<Page> | undefined {
  const [first] = pages ?? []
  if (!pages || !first) return undefined
  const items = pages.flatMap((page) => page.body.items)
  return { epoch: first.epoch, body: { ...first.body, items, next: pages.at(-1)?.body.next } }
}

const NO_ITEMS: never[] = []

/** `useRead` for an `{ items, next }` list that takes a `cursor`. */
export function usePagedRead<Key extends PagedKey>(
  route: Key,
  ...[given, options]: InputArgs<Key, null, ReadOptions>
): PagedRead<Extract<OutputOf<Key>, Page>> {
  const input = given === null ? null : (given ?? {})
  const query = api.usePagesInfiniteQuery(input ? { route, input } : skipToken)
  const pages = query.data?.pages
  const joined = useMemo(() => joinPages(pages), [pages])
  const previous = options?.keepPrevious ? joined?.body : undefined
  const read = useFreshRead(route, input, query, query.currentData && joined, previous)
  const hasMore = query.currentData !== undefined && query.hasNextPage
  return {
    ...read,
    items: read.data?.items ?? NO_ITEMS,
    hasMore,
    loadMore: () => {
      if (hasMore && !query.isFetching) void query.fetchNextPage()
    },
  } as PagedRead<Extract<OutputOf<Key>, Page>>
}

/** One read outside a component, past every cache. */
export function readOnce<Key extends ReadKey>(
  route: Key,
  ...[input]: InputArgs<Key, never, never>
): Promise<Outcome<OutputOf<Key>>> {
  return request(store, { route, input: input ?? {} }) as Promise<Outcome<OutputOf<Key>>>
}
