import type { OutputOf } from '@stamp/core/contract/index'
import { METRICS } from '@stamp/core/rules/analytics'
import type { ReactElement, ReactNode } from 'react'
import { Button, Figure, Loaded, Row, Screen, Section, Tray } from '../../components'
import { ShopLogo } from '../../components/art'
import { formatNumber, t } from '../../i18n'
import { go } from '../../navigation/go'
import { refreshReads, useRead } from '../../state'
import { OwnShop, type Shop } from './OwnShop'
import { ShopTools } from './ShopTools'

interface NextStepProps {
  shop: Shop
  progress: OutputOf<'GET /merchants/:id/dashboard'>
}

function nextStep({
  shop,
  progress,
}: NextStepProps): { title: string; subtitle: string; onPress: () => void } | null {
  const [branch] = shop.branches
  if (!branch) {
    const subtitle = t('merchants.branches.emptyHint')
    return { title: t('merchants.branches.add'), subtitle, onPress: () => go.to('BranchEditor') }
  }
  if (progress.hasGivenStamp && progress.hasStampCard) return null
  const step = progress.hasStampCard ? 'nextStamp' : 'nextCard'
  return {
    title: t(`merchants.dashboard.${step}`),
    subtitle: t(`merchants.dashboard.${step}Hint`),
    onPress: () =>
      progress.hasStampCard ? go.to('BranchQr', { branchId: branch.id }) : go.to('CardBuilder'),
  }
}

function NextStep(props: NextStepProps): ReactNode {
  const step = nextStep(props)
  return (
    step && (
      <Section title={t('merchants.dashboard.next')}>
        <Row highlighted icon="arrow-right-circle" {...step} />
      </Section>
    )
  )
}

function Dashboard({ shop }: { shop: Shop }): ReactElement {
  const dashboard = useRead('GET /merchants/:id/dashboard', { id: shop.id })
  const tillButton = (
    <Button icon="maximize" label={t('merchants.dashboard.openTill')} onPress={() => go.to('Till')} />
  )
  return (
    <Screen
      title={t('merchants.dashboard.title')}
      onRefresh={refreshReads}
      footer={shop.branches.length > 0 && tillButton}
    >
      <Row
        leading={<ShopLogo logoUrl={shop.logoUrl} category={shop.category} />}
        title={shop.name}
        subtitle={t('merchants.dashboard.viewPage')}
        onPress={() => go.to('Merchant', { merchantId: shop.id })}
      />
      <Loaded read={dashboard}>
        {(progress) => (
          <>
            <NextStep shop={shop} progress={progress} />
            <Section title={t('merchants.dashboard.today')}>
              <Tray across>
                {METRICS.map((metric) => (
                  <Figure
                    key={metric}
                    value={formatNumber(progress.today[metric])}
                    label={t(`analytics.metric.${metric}`)}
                    onPress={() => go.to('Analytics')}
                  />
                ))}
              </Tray>
            </Section>
          </>
        )}
      </Loaded>
      <ShopTools shop={shop} />
    </Screen>
  )
}

export function DashboardScreen(): ReactElement {
  return <OwnShop title={t('merchants.dashboard.title')}>{(shop) => <Dashboard shop={shop} />}</OwnShop>
}
