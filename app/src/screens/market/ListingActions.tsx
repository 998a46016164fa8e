import type { Listing, ListingDetail } from '@stamp/core/contract/market'
import { buyingObstacle } from '@stamp/core/rules/market'
import type { ReactElement } from 'react'
import { Banner, Button, confirm } from '../../components'
import { haptic } from '../../device/haptics'
import { itemName, rankName, refusalText, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast, useMe } from '../../state'
import { priceText } from './Price'

export function CancelListingButton({ listing }: { listing: Listing }): ReactElement {
  async function cancel(): Promise<void> {
    const result = await act('POST /listings/:id/cancel', { id: listing.id })
    if (!result.ok) return
    toast(t('market.cancelled', { name: itemName(listing.item) }))
    go.back()
  }
  return <Button variant="outline" label={t('market.cancelListing')} onPress={cancel} />
}

interface ListingActionsProps {
  listing: ListingDetail
  onBought: () => void
}

/** Buy, or what stands in the way and where to mend it. */
export function ListingActions({ listing, onBought }: ListingActionsProps): ReactElement {
  const me = useMe()
  const { id, state, item, currency, price, minRank } = listing
  const obstacle = buyingObstacle(me, listing)

  async function buy(): Promise<void> {
    const agreed = await confirm({
      title: t('market.buyTitle', { name: itemName(item) }),
      message: t('market.buyMessage', {
        price: priceText(listing),
        left: priceText({ currency, price: me[currency] - price }),
      }),
      confirmLabel: t('market.buy'),
    })
    if (!agreed) return
    const result = await act('POST /listings/:id/buy', { id })
    if (!result.ok) return
    haptic('success')
    onBought()
  }

  if (state !== 'open') {
    return <Banner tone="muted" message={refusalText(state === 'sold' ? 'listing-sold' : 'listing-closed')} />
  }
  if (obstacle === 'own-listing') return <CancelListingButton listing={listing} />
  if (obstacle === 'rank-too-low') {
    return (
      <Banner tone="muted" icon="lock" message={t('market.locked', { minRank, rank: rankName(minRank) })} />
    )
  }
  if (listing.alreadyHeld) return <Banner tone="muted" message={t('market.alreadyYours')} />
  if (!obstacle) return <Button label={t('market.buyFor', { price: priceText(listing) })} onPress={buy} />
  return (
    <>
      <Banner message={refusalText(obstacle, { missing: price - me[currency] })} />
      <Button
        variant={obstacle === 'not-enough-silver' ? 'outline' : 'primary'}
        label={t('market.toGoldStore')}
        onPress={() => go.to('GoldStore')}
      />
    </>
  )
}
