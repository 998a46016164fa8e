import { skipToken } from '@reduxjs/toolkit/query/react'
import type { InputOf, OutputOf, ReadKey, RouteKey } from '@stamp/core/contract/index'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { api, type Page } from './api'
import { useKeptFresh } from './freshness'
import { saveAnswer, savedAnswer } from './offline-cache'
import { isUnanswered, type Failure, type Outcome } from './outcome'
import { request, type Call } from './request'
import { store } from './store'

export interface Read<Data> {
  /** The newest answer for this input, or the one saved for offline use. */
  data: Data | undefined
  /** Why the last try failed. `data` may still hold an earlier answer. */
  error: Failure | undefined
  /** A first answer, a retry or a further page is on its way. A refresh behind an answer does not count. */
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

interface Shown<Data> {
  current: Data | undefined
  /** `current`, or else the answer for an earlier input. */
  latest: Data | undefined
  error: Failure | undefined
  fetching: boolean
}

/** All that a screen draws of a cached read, so that nothing else about it draws the screen again. */
function shownOf<Data>(query: {
  currentData?: Data
  data?: Data
  error?: unknown
  isFetching: boolean
  isFetchingNextPage?: boolean
}): Shown<Data> {
  const { currentData: current, data: latest, error, isFetching, isFetchingNextPage = false } = query
  const isWaitedFor = current === undefined || error !== undefined || isFetchingNextPage
  return { current, latest, error: error as Failure | undefined, fetching: isFetching && isWaitedFor }
}

/** What plain and paged reads share: what a refusal hides, and the copy for offline use. */
function useSavedRead<Data>(
  call: Call<ReadKey> | null,
  { current, latest, error, fetching, refetch }: Shown<Data> & { refetch: () => PromiseLike<unknown> },
  options: ReadOptions | undefined,
): Read<Data> {
  // Once the server has refused a read, an earlier answer is no longer true.
  const isRefused = error !== undefined && !isUnanswered(error) && error.code !== 'too-many-requests'
  const body = isRefused ? undefined : current
  const save = useEffectEvent(() => call && saveAnswer(call.route, call.input, body))
  useEffect(() => {
    if (body !== undefined || isRefused) save()
  }, [body, isRefused])

  function standIn(): Data | undefined {
    if (!call || isRefused) return undefined
    const previous = options?.keepPrevious && !error ? latest : undefined
    return (savedAnswer(call.route, call.input) as Data | undefined) ?? previous
  }
  return { data: body ?? standIn(), error, fetching, refetch: async () => call && refetch() }
}

/** Reads a route and keeps it fresh while its screen is seen. A null input waits. */
export function useRead<Key extends ReadKey>(
  route: Key,
  ...[input, options]: InputArgs<Key, null, ReadOptions>
): Read<OutputOf<Key>> {
  const call = input === null ? null : { route, input: input ?? {} }
  const query = api.useReadQuery(call ?? skipToken, { selectFromResult: shownOf })
  useKeptFresh('read', call, query.refetch)
  return useSavedRead(call, query, options) as Read<OutputOf<Key>>
}

function joinPages(pages: Page[] | undefined): Page | undefined {
  return pages && { ...pages[0], items: pages.flatMap((page) => page.items), next: pages.at(-1)?.next }
}

const NO_ITEMS: never[] = []

/** `useRead` for an `{ items, next }` list that takes a `cursor`. */
export function usePagedRead<Key extends PagedKey>(
  route: Key,
  ...[input, options]: InputArgs<Key, null, ReadOptions>
): PagedRead<Extract<OutputOf<Key>, Page>> {
  const call = input === null ? null : { route, input: input ?? {} }
  const query = api.usePagesInfiniteQuery(call ?? skipToken, { selectFromResult: shownOf<{ pages: Page[] }> })
  useKeptFresh('pages', call, query.refetch)
  const pages = query.latest?.pages
  const latest = useMemo(() => joinPages(pages), [pages])
  const current = query.current && latest
  const read = useSavedRead(call, { ...query, current, latest }, options)
  const hasMore = Boolean(current?.next)
  return {
    ...read,
    items: read.data?.items ?? NO_ITEMS,
    hasMore,
    loadMore: () => {
      if (hasMore) void query.fetchNextPage()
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
