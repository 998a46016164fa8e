import { PLANS } from '@stamp/core/rules/plans'
import type { ReactElement } from 'react'
import { Button, EmptyState, Screen, Tray } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { UpgradeBanner } from '../billing/UpgradeBanner'
import { BranchRow } from './BranchRow'
import { OwnShop, type Shop } from './OwnShop'

function Branches({ shop: { branches, planTier } }: { shop: Shop }): ReactElement {
  const limit = PLANS[planTier].branches
  const footer =
    branches.length < limit ? (
      <Button icon="plus" label={t('merchants.branches.add')} onPress={() => go.to('BranchEditor')} />
    ) : (
      <UpgradeBanner reason={t('merchants.branches.full')} canUpgrade={limit < PLANS.pro.branches} />
    )
  return (
    <Screen
      title={t('merchants.branches.title')}
      intro={t('merchants.branches.used', { open: branches.length, limit })}
      footer={footer}
    >
      {branches.length === 0 ? (
        <EmptyState
          icon="map-pin"
          title={t('merchants.branches.empty')}
          message={t('merchants.branches.emptyHint')}
        />
      ) : (
        <Tray>
          {branches.map((branch) => (
            <BranchRow
              key={branch.id}
              branch={branch}
              onPress={() => go.to('Branch', { branchId: branch.id })}
            />
          ))}
        </Tray>
      )}
    </Screen>
  )
}

export function BranchesScreen(): ReactElement {
  return <OwnShop title={t('merchants.branches.title')}>{(shop) => <Branches shop={shop} />}</OwnShop>
}
