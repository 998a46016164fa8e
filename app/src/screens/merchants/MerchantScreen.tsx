import type { Merchant } from '@stamp/core/contract/merchants'
import type { ReactElement } from 'react'
import { EmptyState, Loaded, Row, Screen, Section, Text, Tray } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { refreshReads, useMe, useRead } from '../../state'
import { CheckInOffer } from '../check-in/CheckInOffer'
import { MerchantCards } from '../inventory/MerchantCards'
import { MerchantOffers } from '../inventory/MerchantOffers'
import { MerchantQuests } from '../quests/MerchantQuests'
import { confirmBlock } from '../safety/block'
import { BranchRow } from './BranchRow'
import { ShopHero } from './ShopHero'

function SafetyRows({ shop: { id, name } }: { shop: Merchant }): ReactElement {
  async function block(): Promise<void> {
    if (await confirmBlock({ merchantId: id }, name)) go.home()
  }
  return (
    <Tray>
      <Row
        icon="alert-triangle"
        title={t('merchants.page.report')}
        onPress={() => go.to('Report', { targetKind: 'merchant', targetId: id, name })}
      />
      <Row icon="slash" tone="error" title={t('merchants.page.block')} onPress={block} />
    </Tray>
  )
}

function ShopPage({ shop }: { shop: Merchant }): ReactElement {
  const merchantId = shop.id
  const isOwn = useMe().merchantId === merchantId
  return (
    <>
      <ShopHero shop={shop} />
      <CheckInOffer merchantId={merchantId} />
      <MerchantCards merchantId={merchantId} />
      <MerchantOffers merchantId={merchantId} />
      <MerchantQuests merchantId={merchantId} />
      <Section title={t('merchants.branches.title')}>
        {shop.branches.length === 0 ? (
          <Text tone="muted">{t('merchants.page.noBranches')}</Text>
        ) : (
          <Tray>
            {shop.branches.map((branch) => (
              <BranchRow
                key={branch.id}
                branch={branch}
                onPress={() => go.to('Map', { branchId: branch.id })}
              />
            ))}
          </Tray>
        )}
      </Section>
      {isOwn ? (
        <Row icon="settings" title={t('merchants.page.manage')} onPress={() => go.backTo('Dashboard')} />
      ) : (
        <SafetyRows shop={shop} />
      )}
    </>
  )
}

export function MerchantScreen({ merchantId }: { merchantId: string }): ReactElement {
  const merchant = useRead('GET /merchants/:id', { id: merchantId })
  return (
    <Screen title={t('merchants.page.title')} onRefresh={refreshReads}>
      {merchant.error?.code === 'not-found' ? (
        <EmptyState
          icon="shopping-bag"
          title={t('merchants.page.gone')}
          message={t('merchants.page.goneHint')}
          action={{ label: t('merchants.page.toMap'), onPress: () => go.to('Map') }}
        />
      ) : (
        <Loaded read={merchant}>{(shop) => <ShopPage shop={shop} />}</Loaded>
      )}
    </Screen>
  )
}
