import { useState, type ReactElement } from 'react'
import { Dialog, Row, Section, Tray } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useRead } from '../../state'
import { BranchRow } from './BranchRow'
import type { Shop } from './OwnShop'

type BranchTool = 'Devices' | 'BranchQr'

/** A shop with several branches is asked which one a tool is for. */
function CounterTools({ shop: { branches } }: { shop: Shop }): ReactElement {
  const [asking, setAsking] = useState<BranchTool | null>(null)

  function openAt(tool: BranchTool, branchId: string): void {
    setAsking(null)
    go.to(tool, { branchId })
  }

  function open(tool: BranchTool): void {
    const [first, second] = branches
    if (first && !second) openAt(tool, first.id)
    else setAsking(tool)
  }

  return (
    <Section title={t('merchants.dashboard.counter')}>
      <Tray>
        <Row icon="list" title={t('merchants.dashboard.tillLog')} onPress={() => go.to('TillLog')} />
        <Row icon="tablet" title={t('merchants.dashboard.devices')} onPress={() => open('Devices')} />
        <Row icon="printer" title={t('merchants.dashboard.printedQr')} onPress={() => open('BranchQr')} />
      </Tray>
      {asking && (
        <Dialog title={t('merchants.branches.choose')} onClose={() => setAsking(null)}>
          {branches.map((branch) => (
            <BranchRow key={branch.id} branch={branch} onPress={() => openAt(asking, branch.id)} />
          ))}
        </Dialog>
      )}
    </Section>
  )
}

export function ShopTools({ shop }: { shop: Shop }): ReactElement {
  const offers = useRead('GET /merchants/:id/share-requests', { id: shop.id }).data?.items.length ?? 0
  return (
    <>
      <Section title={t('merchants.dashboard.rewards')}>
        <Tray>
          <Row icon="credit-card" title={t('minting.items.cards')} onPress={() => go.to('CardBuilder')} />
          <Row
            icon="package"
            title={t('merchants.dashboard.items')}
            subtitle={t('merchants.dashboard.itemsHint')}
            onPress={() => go.to('Templates')}
          />
          <Row icon="flag" title={t('merchants.dashboard.quests')} onPress={() => go.to('QuestBuilder')} />
        </Tray>
      </Section>
      <Section title={t('merchants.dashboard.reach')}>
        <Tray>
          <Row icon="bar-chart-2" title={t('analytics.title')} onPress={() => go.to('Analytics')} />
          <Row
            icon="send"
            title={t('airdrops.title')}
            subtitle={t('airdrops.hint')}
            onPress={() => go.to('Airdrops')}
          />
          <Row
            icon="share-2"
            title={t('airdrops.sharing.title')}
            subtitle={
              offers > 0 ? t('airdrops.sharing.waiting', { count: offers }) : t('airdrops.sharing.hint')
            }
            highlighted={offers > 0}
            onPress={() => go.to('Sharing')}
          />
        </Tray>
      </Section>
      {shop.branches.length > 0 && <CounterTools shop={shop} />}
      <Section title={t('merchants.dashboard.shop')}>
        <Tray>
          <Row
            icon="edit-3"
            title={t('merchants.profile.title')}
            subtitle={t('merchants.profile.hint')}
            onPress={() => go.to('ShopProfile')}
          />
          <Row
            icon="map-pin"
            title={t('merchants.branches.title')}
            subtitle={t('merchants.branchCount', { count: shop.branches.length })}
            onPress={() => go.to('Branches')}
          />
          <Row
            icon="layers"
            title={t('merchants.dashboard.plan')}
            subtitle={t('merchants.dashboard.quota', { used: shop.mintedCount, total: shop.mintQuotaTotal })}
            onPress={() => go.to('Plan')}
          />
        </Tray>
      </Section>
    </>
  )
}
