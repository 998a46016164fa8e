import type { Party } from '@stamp/core/contract/party'
import { useState, type ReactElement } from 'react'
import { EmptyState, List, Screen, Segmented } from '../../components'
import { StaleNote, Unloaded } from '../../components/Loaded'
import { t } from '../../i18n'
import { useNow, useRead } from '../../state'
import { FeedRow } from './FeedRow'
import { FindParty } from './FindParty'
import { InviteCard, Members } from './Members'
import { useLiveFeed } from './useLiveFeed'

const VIEWS = ['feed', 'members'] as const

function Feed({ party }: { party: Party }): ReactElement {
  const { feed, react } = useLiveFeed()
  const now = useNow()
  const [choosingFor, setChoosingFor] = useState<string>()
  return (
    <List
      read={feed}
      // For a moment after a move, the pages in hand are the last party's.
      items={feed.items.filter((event) => event.partyId === party.id)}
      keyOf={(event) => event.id}
      header={party.placesTaken === 1 && <InviteCard party={party} />}
      empty={<EmptyState icon="activity" title={t('party.quiet')} message={t('party.quietHint')} />}
      renderItem={(event) => (
        <FeedRow
          event={event}
          now={now}
          isChoosing={event.id === choosingFor}
          onToggleChoosing={() => setChoosingFor(event.id === choosingFor ? undefined : event.id)}
          onReact={(emoji) => {
            setChoosingFor(undefined)
            return react(event.id, emoji)
          }}
        />
      )}
    />
  )
}

export function PartyScreen(): ReactElement {
  const read = useRead('GET /party')
  const [view, setView] = useState<(typeof VIEWS)[number]>('feed')
  if (!read.data) {
    return (
      <Screen title={t('party.title')}>
        <Unloaded read={read} />
      </Screen>
    )
  }
  const { party } = read.data
  if (!party) return <FindParty />
  return (
    <Screen title={party.name} scroll={view === 'members'} onRefresh={read.refetch}>
      <Segmented
        label={t('party.title')}
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(`party.view.${value}`) }))}
      />
      {view === 'feed' ? (
        <Feed party={party} />
      ) : (
        <>
          <StaleNote read={read} />
          <Members party={party} />
        </>
      )}
    </Screen>
  )
}
