import type { AchievementList } from '@stamp/core/contract/achievements'
import { PERIODS, type Period } from '@stamp/core/rules/achievements/periods'
import { MINUTE_MS } from '@stamp/core/rules/dates'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Banner, EmptyState, List, Screen, Segmented } from '../../components'
import { currentLanguage, formatDate, formatDuration, t } from '../../i18n'
import { refreshReads, useNow, useRead } from '../../state'
import { AchievementCard } from './AchievementCard'

function PeriodNote({ period, list }: { period: Period; list: AchievementList }): ReactNode {
  const { endsAt, season } = list
  const now = useNow(MINUTE_MS)
  const left = endsAt === null ? Infinity : Date.parse(endsAt) - now.getTime()
  const isOver = left <= 0
  useEffect(() => {
    if (isOver) refreshReads()
  }, [isOver])

  if (period === 'milestone') return <Banner icon="flag" message={t('achievements.neverResets')} />
  if (endsAt === null) return null
  if (period === 'seasonal') {
    const values = { name: season.names[currentLanguage()], date: formatDate(season.lastDay, 'day') }
    return <Banner icon="calendar" message={t('achievements.seasonRuns', values)} />
  }
  const key = period === 'daily' ? 'achievements.resetsDaily' : 'achievements.resetsWeekly'
  return <Banner icon="clock" message={t(key, { span: formatDuration(left) })} />
}

function NoSeason({ season }: Pick<AchievementList, 'season'>): ReactElement {
  const values = { name: season.names[currentLanguage()], date: formatDate(season.firstDay, 'day') }
  return (
    <EmptyState
      icon="calendar"
      title={t('achievements.noSeason')}
      message={t('achievements.nextSeason', values)}
    />
  )
}

export function AchievementsScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>('daily')
  const list = useRead('GET /achievements', { period })
  const waiting = useRead('GET /achievements/summary').data?.claimableByPeriod
  const options = PERIODS.map((value) => {
    const name = t(`achievements.period.${value}`)
    const count = waiting?.[value] ?? 0
    return { value, label: count > 0 ? t('achievements.waitingTab', { period: name, count }) : name }
  })
  return (
    <Screen title={t('achievements.title')} scroll={false}>
      <Segmented label={t('achievements.title')} options={options} value={period} onChange={setPeriod} />
      <List
        key={period}
        read={list}
        items={list.data?.items ?? []}
        keyOf={(achievement) => achievement.id}
        renderItem={(achievement) => <AchievementCard achievement={achievement} />}
        header={list.data && <PeriodNote period={period} list={list.data} />}
        empty={list.data && <NoSeason season={list.data.season} />}
      />
    </Screen>
  )
}
