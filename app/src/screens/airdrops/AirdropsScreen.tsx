import type { ReactElement } from 'react'
import { Banner, Button, EmptyState, List, Screen } from '../../components'
import { formatRelative, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useNow, usePagedRead } from '../../state'
import { OwnShop } from '../merchants/OwnShop'
import { SentRow } from './SentRow'

function Airdrops({ merchantId }: { merchantId: string }): ReactElement {
  const sent = usePagedRead('GET /merchants/:id/airdrops', { id: merchantId })
  const now = useNow()
  const nextSendAt = sent.data?.nextSendAt
  const footer =
    nextSendAt && new Date(nextSendAt) > now ? (
      <Banner icon="clock" message={t('airdrops.nextSend', { when: formatRelative(nextSendAt, now) })} />
    ) : (
      <Button icon="send" label={t('airdrops.compose')} onPress={() => go.to('AirdropComposer')} />
    )
  return (
    <Screen title={t('airdrops.title')} scroll={false} footer={footer}>
      <List
        read={sent}
        items={sent.items}
        keyOf={({ id }) => id}
        renderItem={(airdrop) => <SentRow airdrop={airdrop} now={now} />}
        empty={<EmptyState icon="send" title={t('airdrops.empty')} message={t('airdrops.emptyHint')} />}
      />
    </Screen>
  )
}

export function AirdropsScreen(): ReactElement {
  return <OwnShop title={t('airdrops.title')}>{(shop) => <Airdrops merchantId={shop.id} />}</OwnShop>
}
