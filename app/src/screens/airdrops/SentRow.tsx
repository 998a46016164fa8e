import type { Airdrop } from '@stamp/core/contract/airdrops'
import type { ReactElement } from 'react'
import { Button, ProgressBar, Text } from '../../components'
import { ItemRow } from '../../components/art'
import { formatDate, formatNumber, formatRelative, t } from '../../i18n'
import { act } from '../../state'

/** One of the shop's own airdrops or shared items, and how far it has come. */
export function SentRow({ airdrop, now }: { airdrop: Airdrop; now: Date }): ReactElement {
  const { id, merchantId, item, quantity, claimed, status, sentAt, endsAt, partnerName: partner } = airdrop
  const progress = t('airdrops.claimedOf', { claimed, quantity })
  const standing = t(`airdrops.status.${status}`, { when: formatRelative(endsAt, now) })
  const withdraw = status === 'proposed' && partner !== null && (
    <Button
      small
      variant="quiet"
      label={t('airdrops.sharing.withdraw')}
      spokenLabel={t('airdrops.sharing.withdrawNamed', { partner })}
      onPress={() => act('POST /merchants/:id/shares/:airdropId/withdraw', { id: merchantId, airdropId: id })}
    />
  )
  return (
    <ItemRow
      item={item}
      subtitle={sentAt ? formatDate(sentAt, 'day') : `×${formatNumber(quantity)}`}
      action={withdraw}
    >
      {partner !== null && <Text variant="caption">{t('airdrops.forVisitors', { partner })}</Text>}
      <Text variant="caption" tone={status === 'open' || status === 'proposed' ? 'accent' : 'muted'}>
        {sentAt ? `${progress} · ${standing}` : standing}
      </Text>
      {sentAt !== null && <ProgressBar value={claimed} goal={quantity} label={progress} />}
    </ItemRow>
  )
}
