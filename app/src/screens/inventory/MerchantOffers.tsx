import type { ItemReward, Offer } from '@stamp/core/contract/inventory'
import { useState, type ReactElement } from 'react'
import { Button, Icon, Loaded, Section, Text, Tray } from '../../components'
import { ItemRow } from '../../components/art'
import { t } from '../../i18n'
import { act, usePagedRead } from '../../state'
import { RewardDialog } from './RewardDialog'

function OfferRow({ offer, onClaim }: { offer: Offer; onClaim: () => Promise<void> }): ReactElement {
  const { status, left, name, description } = offer
  const facts = [t(`itemType.${offer.type}`), ...(left ? [t('inventory.offer.left', { count: left })] : [])]
  const isMine = status === 'claimed' || status === 'held'
  return (
    <ItemRow
      item={offer}
      subtitle={facts.join(' · ')}
      trailing={
        status !== 'open' && <Icon name={isMine ? 'check' : 'lock'} tone={isMine ? 'accent' : 'muted'} />
      }
      action={
        status === 'open' && (
          <Button
            small
            label={t('inventory.offer.claim')}
            spokenLabel={t('inventory.offer.claimItem', { name })}
            onPress={onClaim}
          />
        )
      }
    >
      {description ? (
        <Text variant="caption" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
      {status !== 'open' && <Text variant="label">{t(`inventory.offer.status.${status}`)}</Text>}
    </ItemRow>
  )
}

/** What a shop gives to those who have checked in, for the shop's page. */
export function MerchantOffers({ merchantId }: { merchantId: string }): ReactElement {
  const offers = usePagedRead('GET /merchants/:id/offers', { id: merchantId, limit: 10 })
  const [reward, setReward] = useState<ItemReward>()

  async function claim(templateId: string): Promise<void> {
    const result = await act('POST /offers/:id/claim', { id: templateId })
    if (result.ok) setReward(result.data)
  }

  return (
    <>
      <Loaded inline read={offers}>
        {({ items }) =>
          items.length > 0 && (
            <Section title={t('inventory.offer.section')}>
              <Tray>
                {items.map((offer) => (
                  <OfferRow key={offer.templateId} offer={offer} onClaim={() => claim(offer.templateId)} />
                ))}
                {offers.hasMore && (
                  <Button variant="quiet" label={t('inventory.offer.more')} onPress={offers.loadMore} />
                )}
              </Tray>
            </Section>
          )
        }
      </Loaded>
      {reward && (
        <RewardDialog
          title={t('inventory.offer.claimed')}
          reward={reward}
          onClose={() => setReward(undefined)}
        />
      )}
    </>
  )
}
