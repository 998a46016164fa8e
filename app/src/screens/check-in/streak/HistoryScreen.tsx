import type { ReactElement } from 'react'
import { EmptyState, List, Screen } from '../../../components'
import { t } from '../../../i18n'
import { go } from '../../../navigation/go'
import { usePagedRead } from '../../../state'
import { VisitRow } from './VisitRow'

export function HistoryScreen(): ReactElement {
  const history = usePagedRead('GET /check-ins')
  return (
    <Screen title={t('checkIn.streak.history')} scroll={false}>
      <List
        read={history}
        items={history.items}
        keyOf={(visit) => visit.id}
        renderItem={(visit) => <VisitRow visit={visit} dated />}
        empty={
          <EmptyState
            icon="map-pin"
            title={t('checkIn.streak.noHistory')}
            message={t('checkIn.streak.noHistoryHint')}
            action={{ label: t('checkIn.streak.findShop'), onPress: () => go.to('Map') }}
          />
        }
      />
    </Screen>
  )
}
