import type { StampEvent } from '@stamp/core/contract/inventory'
import type { ReactElement } from 'react'
import { Button, Loaded, Row, Section, Text, Tray } from '../../components'
import { formatDate, t, joinFacts } from '../../i18n'
import { usePagedRead } from '../../state'
import { eventText } from './captions'

function HistoryRow({ event: { change, reason, branchName, at } }: { event: StampEvent }): ReactElement {
  const amount = t(change > 0 ? 'inventory.card.gained' : 'inventory.card.lost', { count: Math.abs(change) })
  return (
    <Row
      icon={change > 0 ? 'plus' : 'minus'}
      title={eventText(reason, change > 0)}
      subtitle={joinFacts(branchName, formatDate(at, 'dayAndTime'))}
      value={change === 0 ? undefined : amount}
    />
  )
}

export function StampHistory({ merchantId }: { merchantId: string }): ReactElement {
  const history = usePagedRead('GET /merchants/:id/stamp-book/history', { id: merchantId, limit: 10 })
  return (
    <Section title={t('inventory.card.history')}>
      <Loaded inline read={history}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">{t('inventory.card.noHistory')}</Text>
          ) : (
            <Tray>
              {items.map((event) => (
                <HistoryRow key={event.id} event={event} />
              ))}
              {history.hasMore && (
                <Button variant="quiet" label={t('inventory.card.earlier')} onPress={history.loadMore} />
              )}
            </Tray>
          )
        }
      </Loaded>
    </Section>
  )
}
