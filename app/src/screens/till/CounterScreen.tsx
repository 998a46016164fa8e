import type { Place } from '@stamp/core/contract/till'
import type { ReactElement } from 'react'
import { EmptyState, Loaded, Row, Screen, Section, Text, Tray, ShowMore } from '../../components'
import { ItemRow, ShopLogo } from '../../components/art'
import { formatNumber, t } from '../../i18n'
import { go } from '../../navigation/go'
import { usePagedRead, useRead } from '../../state'
import { MerchantCards } from '../inventory/MerchantCards'
import { ProfileCodeCard } from './ProfileCodeCard'

function UsableCoupons({ merchantId }: { merchantId: string }): ReactElement {
  const coupons = usePagedRead('GET /inventory', { type: 'coupon', merchantId })
  const usable = coupons.items.filter((coupon) => coupon.state === 'owned')
  return (
    <Section title={t('till.counter.coupons')}>
      <Loaded inline read={coupons}>
        {() =>
          usable.length === 0 ? (
            <Text tone="muted">{t('till.counter.noCoupons')}</Text>
          ) : (
            <Tray>
              {usable.map((coupon) => (
                <ItemRow
                  key={coupon.id}
                  item={coupon}
                  value={coupon.count > 1 ? `×${formatNumber(coupon.count)}` : undefined}
                  onPress={() => go.to('Coupon', { itemId: coupon.id })}
                />
              ))}
            </Tray>
          )
        }
      </Loaded>
      <ShowMore read={coupons} />
    </Section>
  )
}

function AtCounter({ place }: { place: Place }): ReactElement {
  const { merchantId } = place
  return (
    <>
      <Row
        leading={<ShopLogo logoUrl={place.logoUrl} category={place.category} />}
        title={place.merchantName}
        subtitle={place.branchName}
        onPress={() => go.to('Merchant', { merchantId })}
      />
      <ProfileCodeCard />
      <UsableCoupons merchantId={merchantId} />
      <MerchantCards merchantId={merchantId} />
    </>
  )
}

/** Where a branch's printed QR code leads. */
export function CounterScreen({
  branchId,
  signature,
}: {
  branchId: string
  signature: string
}): ReactElement {
  const place = useRead('GET /branches/:branchId/counter', { branchId, signature })
  const isDead = place.error?.code === 'print-retired' || place.error?.code === 'not-found'
  return (
    <Screen title={t('till.counter.title')}>
      {isDead ? (
        <EmptyState
          icon="slash"
          title={t('till.counter.retired')}
          message={place.error?.message}
          action={{ label: t('till.counter.showCode'), onPress: () => go.replace('ProfileCode') }}
        />
      ) : !place.data && place.error?.code === 'offline' ? (
        // The code is kept on the phone for a shop with no signal.
        <ProfileCodeCard />
      ) : (
        <Loaded read={place}>{(found) => <AtCounter place={found} />}</Loaded>
      )}
    </Screen>
  )
}
