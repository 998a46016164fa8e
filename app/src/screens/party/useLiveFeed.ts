import type { OutputOf } from '@stamp/core/contract/index'
import type { FeedEvent } from '@stamp/core/contract/party'
import type { ServerEvents } from '@stamp/core/contract/realtime'
import { withReaction, type Emoji } from '@stamp/core/rules/party'
import { useEffect, useEffectEvent } from 'react'
import { failure, refreshReads, toast, usePagedRead, type PagedRead } from '../../state'
import { api } from '../../state/api'
import { useSocket } from '../../state/socket'
import { store } from '../../state/store'

const ROUTE = 'GET /party/feed'
const CALL = { route: ROUTE, input: {} } as const
const ANSWER_WITHIN_MS = 15_000

interface LiveFeed {
  feed: PagedRead<OutputOf<typeof ROUTE>>
  react: (eventId: string, emoji: Emoji | null) => Promise<void>
}

/** Edits the pages already read, newest first. The next read over REST replaces them. */
function editPages(edit: (pages: FeedEvent[][]) => void): void {
  store.dispatch(
    api.util.updateQueryData('pages', CALL, ({ pages }) =>
      edit(pages.map((page) => page.items as FeedEvent[])),
    ),
  )
  // A read under way may have started before this news, and would overwrite it.
  if (api.endpoints.pages.select(CALL)(store.getState()).isLoading) refreshReads()
}

/** The party's feed, kept up to date by the socket. After a dropped connection it is read again like every read. */
export function useLiveFeed(): LiveFeed {
  const socket = useSocket()
  const feed = usePagedRead(ROUTE)

  const catchUp = useEffectEvent(() => void feed.refetch())

  useEffect(() => {
    const onNew: ServerEvents['feed:new'] = (event) =>
      editPages((pages) => {
        if (pages.flat().some(({ id }) => id === event.id)) return
        pages[0]?.push(event)
        // Events from another server can arrive out of order.
        pages[0]?.sort((a, b) => (a.id < b.id ? 1 : -1))
      })
    const onReaction: ServerEvents['feed:reaction'] = ({ eventId, userId, emoji }) =>
      editPages((pages) => {
        const event = pages.flat().find(({ id }) => id === eventId)
        if (event) event.reactions = withReaction(event.reactions, userId, emoji)
      })
    socket.on('feed:new', onNew).on('feed:reaction', onReaction)
    catchUp()
    return () => void socket.off('feed:new', onNew).off('feed:reaction', onReaction)
  }, [socket])

  async function react(eventId: string, emoji: Emoji | null): Promise<void> {
    if (!socket.connected) return toast(failure('offline').message, 'error')
    try {
      const refusal = await socket.timeout(ANSWER_WITHIN_MS).emitWithAck('reaction', { eventId, emoji })
      if (refusal) toast(failure(refusal.code, refusal).message, 'error')
    } catch {
      toast(failure('timeout').message, 'error')
    }
  }

  return { feed, react }
}
