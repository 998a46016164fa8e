import type { ReactElement } from 'react'
import { IconButton } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useRead } from '../../state'

export function InboxButton(): ReactElement {
  const summary = useRead('GET /inbox/summary')
  const airdrops = useRead('GET /airdrops', { limit: 1 })
  const hasNews = Boolean(summary.data?.hasUnread || airdrops.data?.items.length)
  return (
    <IconButton
      icon="bell"
      label={t(hasNews ? 'inbox.withNews' : 'inbox.title')}
      dot={hasNews}
      onPress={() => go.to('Inbox')}
    />
  )
}
