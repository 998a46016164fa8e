import type { ReactElement } from 'react'
import { EmptyState, List, Screen } from '../../components'
import { ItemRow } from '../../components/art'
import { formatDate, t } from '../../i18n'
import { usePagedRead } from '../../state'
import { openItem } from './open-item'

export function PastItemsScreen(): ReactElement {
  const past = usePagedRead('GET /inventory/past')
  return (
    <Screen title={t('inventory.past.title')} scroll={false}>
      <List
        read={past}
        items={past.items}
        keyOf={(item) => item.id}
        renderItem={(item) => (
          <ItemRow
            item={item}
            subtitle={`${t(`inventory.state.${item.state}`)} · ${formatDate(item.endedAt)}`}
            onPress={() => openItem(item)}
          />
        )}
        empty={
          <EmptyState
            icon="archive"
            title={t('inventory.past.empty')}
            message={t('inventory.past.emptyHint')}
          />
        }
      />
    </Screen>
  )
}
