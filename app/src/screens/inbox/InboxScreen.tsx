import type { Notice } from '@stamp/core/contract/inbox'
import { useEffect, useState, type ReactElement } from 'react'
import { EmptyState, List, Row, Screen } from '../../components'
import { ItemArt } from '../../components/art'
import { formatRelative, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, useIsVisible, useNow, usePagedRead } from '../../state'
import { OpenAirdrops } from '../airdrops/OpenAirdrops'
import { describe } from './wording'

/** Marks the notices read on the server, but keeps them marked as new for the rest of this visit. */
function useNewNotices(notices: Notice[]): string[] {
  const visible = useIsVisible()
  const [newIds, setNewIds] = useState<string[]>([])
  const arrived = notices.filter(({ id, unread }) => unread && !newIds.includes(id))
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)])

  const upToId = notices.find(({ unread }) => unread)?.id
  useEffect(() => {
    if (visible && upToId) void act('POST /inbox/read', { upToId }, { quiet: true })
  }, [visible, upToId])
  return newIds
}

export function InboxScreen(): ReactElement {
  const inbox = usePagedRead('GET /inbox')
  const newIds = useNewNotices(inbox.items)
  const now = useNow()
  return (
    <Screen title={t('inbox.title')} scroll={false}>
      <List
        read={inbox}
        items={inbox.items}
        keyOf={(notice) => notice.id}
        header={inbox.data && <OpenAirdrops />}
        empty={<EmptyState icon="bell" title={t('inbox.empty')} message={t('inbox.emptyHint')} />}
        renderItem={(notice) => (
          <Row
            leading={<ItemArt item={notice.item} size={40} />}
            title={describe(notice)}
            subtitle={formatRelative(notice.at, now)}
            value={newIds.includes(notice.id) ? t('inbox.new') : undefined}
            onPress={() =>
              notice.kind === 'gift' ? go.to('Inventory') : go.to('History', { balance: notice.currency })
            }
          />
        )}
      />
    </Screen>
  )
}
