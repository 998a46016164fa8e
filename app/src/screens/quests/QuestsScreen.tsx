import type { Quest } from '@stamp/core/contract/quests'
import type { ReactElement } from 'react'
import { EmptyState, List, Loaded, Pill, Row, Screen, Section, Text } from '../../components'
import { ItemArt } from '../../components/art'
import { t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { usePagedRead, useRead } from '../../state'
import { usePosition } from '../../state/position'
import { AchievementsRow } from '../achievements/AchievementsRow'
import { ActiveQuest } from './ActiveQuest'
import { useClaim } from './useClaim'
import { endText, standingText } from './wording'

const PAGE_ROWS = 20

/** To about a kilometre, so that a few steps do not load the list again. */
function roughly(degrees: number): number {
  return Math.round(degrees * 100) / 100
}

function AvailableQuest({ quest }: { quest: Quest }): ReactElement {
  return (
    <Row
      leading={<ItemArt item={quest.reward} size={40} />}
      title={quest.title}
      subtitle={
        <>
          <Text variant="caption">{joinFacts(quest.shop.name, endText(quest))}</Text>
          <Text variant="caption" tone="accent">
            {standingText(quest)}
          </Text>
        </>
      }
      onPress={() => go.to('Quest', { questId: quest.id })}
    />
  )
}

export function QuestsScreen(): ReactElement {
  const { fix } = usePosition(false)
  const place = fix && { lat: roughly(fix.lat), lng: roughly(fix.lng) }
  const active = useRead('GET /quests/active')
  const available = usePagedRead(
    'GET /quests/available',
    { ...place, limit: PAGE_ROWS },
    { keepPrevious: true },
  )
  const { claim, paidDialog } = useClaim()
  const hasAny = Boolean(active.data?.items.length) || available.items.length > 0
  const slots = active.data && { used: active.data.slotsUsed, slots: active.data.slots }

  const header = (
    <>
      <AchievementsRow />
      {hasAny && (
        <>
          <Section title={t('quests.active')}>
            <Loaded inline read={active}>
              {({ items }) =>
                items.length === 0 ? (
                  <Text tone="muted">{t('quests.noneActive')}</Text>
                ) : (
                  items.map((quest) => <ActiveQuest key={quest.id} quest={quest} onClaim={claim} />)
                )
              }
            </Loaded>
          </Section>
          <Section title={t('quests.available')} />
        </>
      )}
    </>
  )
  const empty = hasAny ? (
    <Text tone="muted">{t('quests.noneAvailable')}</Text>
  ) : (
    <Loaded read={active}>
      {() => (
        <EmptyState
          icon="flag"
          title={t('quests.empty')}
          message={t('quests.noneAvailable')}
          action={{ label: t('quests.openMap'), onPress: () => go.to('Map') }}
        />
      )}
    </Loaded>
  )
  return (
    <Screen
      title={t('quests.title')}
      scroll={false}
      action={slots && <Pill label={t('quests.slots', slots)} spokenLabel={t('quests.slotsSpoken', slots)} />}
    >
      <List
        read={{ ...available, refetch: () => Promise.all([available.refetch(), active.refetch()]) }}
        items={available.items}
        keyOf={(quest) => quest.id}
        renderItem={(quest) => <AvailableQuest quest={quest} />}
        header={header}
        empty={empty}
      />
      {paidDialog}
    </Screen>
  )
}
