import type { ReactNode } from 'react'
import { Button, Loaded, Section, Tray } from '../../components'
import { ItemRow } from '../../components/art'
import { formatDate, t } from '../../i18n'
import { usePagedRead } from '../../state'
import { formatChance } from './percent'

const DRAWS_PER_PAGE = 10

export function DrawHistory({ templateId }: { templateId: string }): ReactNode {
  const history = usePagedRead('GET /draws', { templateId, limit: DRAWS_PER_PAGE })
  if (history.items.length === 0 && !history.error) return null
  return (
    <Section title={t('draws.history')}>
      <Loaded read={history} inline>
        {({ items }) => (
          <Tray>
            {items.map(({ id, prize, chance, at }) => (
              <ItemRow
                key={id}
                item={prize}
                subtitle={t('draws.historyChance', {
                  percent: formatChance(chance),
                  when: formatDate(at, 'dayAndTime'),
                })}
              />
            ))}
          </Tray>
        )}
      </Loaded>
      {history.hasMore && (
        <Button
          variant="quiet"
          label={t('draws.olderDraws')}
          loading={history.fetching}
          onPress={history.loadMore}
        />
      )}
    </Section>
  )
}
