import type { OutputOf } from '@stamp/core/contract/index'
import { METRICS, OUTSTANDING_CEILING } from '@stamp/core/rules/analytics'
import { useState, type ReactElement } from 'react'
import {
  Banner,
  ChipRow,
  Figure,
  List,
  Loaded,
  Row,
  Screen,
  Section,
  Segmented,
  Text,
  Tray,
} from '../../components'
import { formatDate, formatNumber, t } from '../../i18n'
import { useRead } from '../../state'
import { UpgradeBanner } from '../billing/UpgradeBanner'
import { OwnShop, type Shop } from '../merchants/OwnShop'
import { DayChart } from './DayChart'

const PERIODS = [7, 30, 90, 365]
const VIEWS = ['charts', 'table'] as const

function heldCount(count: number): string {
  return formatNumber(count) + (count >= OUTSTANDING_CEILING ? '+' : '')
}

function Charts({ days, outstanding }: OutputOf<'GET /merchants/:id/analytics'>): ReactElement {
  const isQuiet = days.every((day) => METRICS.every((metric) => day[metric] === 0))
  return (
    <>
      {isQuiet && <Banner tone="muted" message={t('analytics.quiet')} />}
      {METRICS.map((metric) => (
        <DayChart key={metric} metric={metric} days={days} />
      ))}
      <Section title={t('analytics.outstanding')}>
        <Tray across>
          <Figure value={heldCount(outstanding.stamps)} label={t('itemTypes.stamp')} />
          <Figure value={heldCount(outstanding.coupons)} label={t('itemTypes.coupon')} />
        </Tray>
        <Text variant="caption">{t('analytics.outstandingHint')}</Text>
      </Section>
    </>
  )
}

function Analytics({ shop }: { shop: Shop }): ReactElement {
  const [days, setDays] = useState(7)
  const [chosenBranchId, setBranchId] = useState<string>()
  const [view, setView] = useState<(typeof VIEWS)[number]>('charts')
  const branchId = shop.branches.find(({ id }) => id === chosenBranchId)?.id
  const report = useRead(
    'GET /merchants/:id/analytics',
    { id: shop.id, days, branchId },
    { keepPrevious: true },
  )
  const historyDays = report.data?.historyDays ?? days

  const filters = (
    <>
      <ChipRow
        label={t('analytics.period')}
        options={PERIODS.map((count) => ({ value: count, label: t('time.days', { count }) }))}
        value={days}
        onChange={setDays}
      />
      {shop.branches.length > 1 && (
        <ChipRow
          label={t('analytics.branch')}
          options={[
            { value: undefined, label: t('analytics.allBranches') },
            ...shop.branches.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={branchId}
          onChange={setBranchId}
        />
      )}
      {days > historyDays && <UpgradeBanner reason={t('analytics.history', { count: historyDays })} />}
      <Segmented
        label={t('analytics.view')}
        options={VIEWS.map((value) => ({ value, label: t(`analytics.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  )

  if (view === 'table') {
    return (
      <Screen title={t('analytics.title')} scroll={false}>
        <List
          read={report}
          items={[...(report.data?.days ?? [])].reverse()}
          keyOf={({ day }) => day}
          renderItem={({ day, ...figures }) => (
            <Row title={formatDate(day, 'full')} subtitle={t('analytics.dayFigures', figures)} />
          )}
          header={filters}
          empty={null}
        />
      </Screen>
    )
  }
  return (
    <Screen title={t('analytics.title')} onRefresh={report.refetch}>
      {filters}
      <Loaded read={report}>{(data) => <Charts {...data} />}</Loaded>
    </Screen>
  )
}

export function AnalyticsScreen(): ReactElement {
  return <OwnShop title={t('analytics.title')}>{(shop) => <Analytics shop={shop} />}</OwnShop>
}
