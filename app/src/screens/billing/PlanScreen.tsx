import type { OutputOf } from '@stamp/core/contract/index'
import { PLAN_TIERS } from '@stamp/core/rules/plans'
import { productsOfKind } from '@stamp/core/rules/products'
import type { ReactElement } from 'react'
import { Banner, Card, EmptyState, Loaded, ProgressBar, Screen, Section, Text, Tray } from '../../components'
import { formatDate, refusalText, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe, useRead } from '../../state'
import { PlanTable } from './PlanTable'
import { ProductRow } from './ProductRow'
import { StoreFront, type Store } from './StoreFront'

type Plan = OutputOf<'GET /merchants/:id/subscription'>

function PlanStatus({ plan }: { plan: Plan }): ReactElement {
  const { planTier, planExpiresAt, mintedCount, mintQuotaTotal, quotaLeft } = plan
  const date = planExpiresAt && formatDate(planExpiresAt)
  const used = t('billing.quotaUsed', { used: mintedCount, total: mintQuotaTotal })
  const tone = quotaLeft > 0 ? 'accent' : 'error'
  return (
    <>
      <Card highlighted>
        <Text variant="name">{t('billing.onPlan', { tier: t(`billing.tier.${planTier}`) })}</Text>
        {date && planTier !== 'free' && <Text variant="caption">{t('billing.paidUntil', { date })}</Text>}
        <ProgressBar value={mintedCount} goal={mintQuotaTotal} label={used} tone={tone} />
        <Text tone="muted">{used}</Text>
        <Text variant="strong" tone={tone}>
          {quotaLeft >= 0
            ? t('billing.quotaLeft', { count: quotaLeft })
            : t('billing.overdrawn', { units: -quotaLeft })}
        </Text>
      </Card>
      {date && planTier === 'free' && <Banner message={t('billing.lapsed', { date })} />}
    </>
  )
}

function Offers({ plan, store }: { plan: Plan; store: Store }): ReactElement {
  const upgrades = productsOfKind('plan').filter(
    ({ tier }) => PLAN_TIERS.indexOf(tier) > PLAN_TIERS.indexOf(plan.planTier),
  )
  return (
    <>
      {upgrades.length > 0 && (
        <Section title={t('billing.subscribe')}>
          <Tray>
            {upgrades.map(({ id }) => (
              <ProductRow
                key={id}
                store={store}
                productId={id}
                icon="trending-up"
                subtitle={t('billing.monthly')}
              />
            ))}
          </Tray>
        </Section>
      )}
      <Text variant="caption">{t('billing.renewalTerms')}</Text>
      <Section title={t('billing.quotaPacks')}>
        <Tray>
          {productsOfKind('quota').map(({ id }) => (
            <ProductRow
              key={id}
              store={store}
              productId={id}
              icon="layers"
              subtitle={t('billing.neverExpires')}
            />
          ))}
        </Tray>
      </Section>
    </>
  )
}

export function PlanScreen(): ReactElement {
  const { merchantId } = useMe()
  const read = useRead('GET /merchants/:id/subscription', merchantId ? { id: merchantId } : null)
  return (
    <Screen title={t('billing.plan')} onRefresh={read.refetch}>
      {merchantId ? (
        <Loaded read={read}>
          {(plan) => (
            <>
              <PlanStatus plan={plan} />
              <PlanTable current={plan.planTier} />
              <StoreFront otherwise={t('billing.planOtherwise')}>
                {(store) => <Offers plan={plan} store={store} />}
              </StoreFront>
            </>
          )}
        </Loaded>
      ) : (
        <EmptyState
          icon="shopping-bag"
          title={t('billing.noShop')}
          message={refusalText('purchase-needs-shop')}
          action={{ label: t('billing.setUpShop'), onPress: () => go.replace('ShopSetup') }}
        />
      )}
    </Screen>
  )
}
