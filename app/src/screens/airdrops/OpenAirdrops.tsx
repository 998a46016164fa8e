import type { Airdrop } from '@stamp/core/contract/airdrops'
import type { ReactElement } from 'react'
import { Button, Loaded, Section, Text, Tray, ShowMore } from '../../components'
import { ItemRow } from '../../components/art'
import { haptic } from '../../device/haptics'
import { formatRelative, t } from '../../i18n'
import { act, toast, useNow, usePagedRead } from '../../state'

async function claim({ id, item }: Airdrop): Promise<void> {
  if (!(await act('POST /airdrops/:id/claim', { id })).ok) return
  haptic('success')
  toast(t('airdrops.claimed', { name: item.name }))
}

function OpenAirdrop({ airdrop, now }: { airdrop: Airdrop; now: Date }): ReactElement {
  const { item, quantity, claimed, endsAt, partnerName } = airdrop
  const spokenLabel = t('airdrops.claimNamed', { name: item.name })
  return (
    <ItemRow
      item={item}
      subtitle={item.merchantName ?? undefined}
      action={
        <Button small label={t('airdrops.claim')} spokenLabel={spokenLabel} onPress={() => claim(airdrop)} />
      }
    >
      {partnerName !== null && (
        <Text variant="caption">{t('airdrops.forVisitors', { partner: partnerName })}</Text>
      )}
      <Text variant="caption">
        {t('airdrops.left', { count: quantity - claimed, when: formatRelative(endsAt, now) })}
      </Text>
    </ItemRow>
  )
}

/** The airdrops that the player can claim, or nothing when there are none. */
export function OpenAirdrops(): ReactElement {
  const open = usePagedRead('GET /airdrops', { limit: 5 })
  const now = useNow()
  return (
    <Loaded inline read={open}>
      {({ items }) =>
        items.length > 0 && (
          <Section title={t('airdrops.title')}>
            <Tray>
              {items.map((airdrop) => (
                <OpenAirdrop key={airdrop.id} airdrop={airdrop} now={now} />
              ))}
            </Tray>
            <ShowMore read={open} />
          </Section>
        )
      }
    </Loaded>
  )
}
