import type { ReactElement } from 'react'
import { Button, EmptyState, List, Row, Screen } from '../../components'
import { formatDate, t } from '../../i18n'
import { act, toast, usePagedRead } from '../../state'

async function unblock(id: string, name: string): Promise<void> {
  if ((await act('DELETE /blocks/:id', { id })).ok) toast(t('safety.unblocked', { name }))
}

export function BlockedScreen(): ReactElement {
  const blocks = usePagedRead('GET /blocks')
  return (
    <Screen title={t('safety.blockedTitle')} scroll={false}>
      <List
        read={blocks}
        items={blocks.items}
        keyOf={(block) => block.targetId}
        empty={<EmptyState icon="slash" title={t('safety.noBlocks')} message={t('safety.noBlocksHint')} />}
        renderItem={({ targetId, kind, name, at }) => {
          const title = kind === 'user' ? `@${name}` : name
          return (
            <Row
              icon={kind === 'user' ? 'user' : 'home'}
              title={title}
              subtitle={t('safety.blockedOn', { date: formatDate(at) })}
              action={
                <Button
                  small
                  variant="quiet"
                  label={t('safety.unblock')}
                  spokenLabel={`${t('safety.unblock')} ${title}`}
                  onPress={() => unblock(targetId, title)}
                />
              }
            />
          )
        }}
      />
    </Screen>
  )
}
