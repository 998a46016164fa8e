import type { DeviceTotals } from '@stamp/core/contract/till'
import { addDays, type LocalDate } from '@stamp/core/rules/dates'
import { useState, type ReactElement } from 'react'
import { Card, EmptyState, Icon, IconButton, List, Row, Text, Tray } from '../../components'
import { formatDate, t } from '../../i18n'
import { useNow, usePagedRead, useRead } from '../../state'
import { makeStyles } from '../../theme'
import { AtBranch } from './AtBranch'
import { EntryRow } from './EntryRow'

function totalsText({ stamps, redemptions, otherItems }: DeviceTotals): string {
  return [
    t('till.stamps', { count: stamps }),
    t('till.log.coupons', { count: redemptions }),
    t('till.log.otherItems', { count: otherItems }),
  ].join(' · ')
}

function BranchLog({ id, branchId }: { id: string; branchId: string }): ReactElement {
  const styles = useStyles()
  const now = useNow()
  const [filter, setFilter] = useState<{ day?: LocalDate; device?: string }>({})
  const log = usePagedRead(
    'GET /merchants/:id/branches/:branchId/till-log',
    { id, branchId, ...filter },
    { keepPrevious: true },
  )
  const category = useRead('GET /till', { branchId }).data?.category
  const day = filter.day ?? log.data?.day
  const isToday = day === log.data?.today

  const header = day && (
    <>
      <Card style={styles.days}>
        <IconButton
          plain
          icon="arrow-left"
          label={t('till.log.earlier')}
          onPress={() => setFilter({ day: addDays(day, -1) })}
        />
        <Text variant="section" center aria-live="polite" style={styles.day}>
          {isToday ? t('time.today') : formatDate(day)}
        </Text>
        <IconButton
          plain
          icon="arrow-right"
          label={t('till.log.later')}
          disabled={isToday}
          onPress={() => setFilter({ day: addDays(day, 1) })}
        />
      </Card>
      {log.data && log.data.devices.length > 0 && (
        <Tray>
          {log.data.devices.map((totals) => {
            const device = totals.deviceId ?? 'owner'
            const isChosen = device === filter.device
            return (
              <Row
                key={device}
                icon={totals.deviceId ? 'tablet' : 'user'}
                title={totals.label ?? t('till.owner')}
                subtitle={totalsText(totals)}
                role="checkbox"
                aria-checked={isChosen}
                highlighted={isChosen}
                trailing={<Icon name={isChosen ? 'check' : 'filter'} tone={isChosen ? 'accent' : 'muted'} />}
                onPress={() => setFilter({ day, device: isChosen ? undefined : device })}
              />
            )
          })}
        </Tray>
      )}
    </>
  )
  return (
    <List
      read={log}
      items={log.items}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => <EntryRow entry={entry} now={now} category={category} />}
      header={header}
      empty={<EmptyState icon="list" title={t('till.log.empty')} message={t('till.log.emptyHint')} />}
    />
  )
}

export function TillLogScreen({ branchId }: { branchId?: string }): ReactElement {
  return (
    <AtBranch title={t('till.log.title')} branchId={branchId} scroll={false}>
      {(merchantId, chosenId) => <BranchLog key={chosenId} id={merchantId} branchId={chosenId} />}
    </AtBranch>
  )
}

const useStyles = makeStyles(() => ({
  days: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  day: { flex: 1 },
}))
