import type { CheckInResult, Payout } from '@stamp/core/contract/check-in'
import { nextRankWithPerk, perksForRank, perksGainedAt, rankForXp } from '@stamp/core/rules/ranks'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, Row } from '../../../components'
import { Flame, ItemArt } from '../../../components/art'
import { PopIn } from '../../../components/motion'
import type { RowProps } from '../../../components/Row'
import { formatDate, itemName, rankName, t } from '../../../i18n'
import { go } from '../../../navigation/go'
import { makeStyles } from '../../../theme'
import { ProgressNotes } from '../../quests/ProgressNotes'
import { PrizeArt } from '../PrizeArt'
import { DAY_ICONS } from '../WeekStrip'
import { lostMessage, platformItem, prizeNames } from '../words'
import { BEATS_MS } from './beats'

interface GainsProps {
  result: CheckInResult
  rankedUp: boolean
  /** Closes the result before another screen opens. */
  onLeave: () => void
}

function perkNames(rankIndex: number): string {
  const perks = perksForRank(rankIndex)
  return perksGainedAt(rankIndex)
    .map((perk) => t(`perk.${perk}`, { count: perks[perk] }))
    .join(' · ')
}

function rankRow(rank: number): RowProps {
  const next = nextRankWithPerk(rank)
  const ahead =
    next === null ? undefined : t('checkIn.moment.nextPerk', { rank: next, perks: perkNames(next) })
  return {
    title: t('checkIn.moment.rankUp', { rank, name: rankName(rank) }),
    subtitle: perkNames(rank) || ahead,
    leading: <Icon name="award" size={32} />,
    highlighted: true,
  }
}

function rewardRows(
  { reward, freezeArmed, streakDays: day }: CheckInResult,
  onLeave: () => void,
): RowProps[] {
  const earned = { subtitle: t('checkIn.moment.reward', { day }), highlighted: true }
  const rows = reward.items.map((item): RowProps => ({
    ...earned,
    title: itemName(item),
    leading: <ItemArt item={item} size={40} />,
    onPress: () => {
      onLeave()
      go.to('Item', { itemId: item.id })
    },
  }))
  if (reward.silver > 0) {
    rows.push({
      ...earned,
      title: t('common.silver', { amount: reward.silver }),
      leading: <PrizeArt prize="silver" />,
    })
  }
  if (freezeArmed) {
    rows.push({
      ...earned,
      title: itemName(platformItem('streak-freeze')),
      subtitle: t('checkIn.moment.freezeArmed', { day }),
      leading: <PrizeArt prize="streak-freeze" />,
    })
  }
  return rows
}

/** What happened to the days before this one, and to the power-ups that acted. */
function streakRows({ covered, lost, usedExtraCheckIn }: CheckInResult): RowProps[] {
  const rows = covered.map(({ day, mark }): RowProps => ({
    title: t(mark === 'frozen' ? 'checkIn.moment.frozen' : 'checkIn.moment.travel', {
      weekday: formatDate(day, 'weekday'),
    }),
    subtitle: t('checkIn.moment.carriesOn'),
    leading: mark === 'frozen' ? <PrizeArt prize="streak-freeze" /> : <Icon name={DAY_ICONS[mark]} />,
  }))
  const ended = lostMessage(lost)
  if (ended) rows.push({ title: ended, subtitle: t('checkIn.notice.restarted'), icon: 'sunrise' })
  if (usedExtraCheckIn)
    rows.push({ title: t('checkIn.moment.extraUsed'), leading: <PrizeArt prize="extra-check-in" /> })
  return rows
}

function TomorrowRow({ xp, bonus }: Payout): ReactElement {
  const prize = bonus.items[0] ?? (bonus.silver > 0 ? 'silver' : null)
  const prizes = prizeNames(bonus).join(', ')
  return (
    <Row
      title={t('checkIn.moment.tomorrow', { xp })}
      subtitle={prize ? t('checkIn.moment.andAlso', { prizes }) : t('checkIn.moment.anyShop')}
      leading={prize ? <PrizeArt prize={prize} /> : <Flame size={32} />}
    />
  )
}

/** All that a check-in brought besides its XP, one row after another. */
export function Gains({ result, rankedUp, onLeave }: GainsProps): ReactElement {
  const styles = useStyles()
  const rows = [
    ...(rankedUp ? [rankRow(rankForXp(result.xp))] : []),
    ...rewardRows(result, onLeave),
    ...streakRows(result),
  ]
  const parts = [
    ...rows.map((row) => <Row key={row.title} {...row} />),
    <TomorrowRow key="tomorrow" {...result.tomorrow} />,
    <View key="progress" style={styles.notes}>
      <ProgressNotes notes={result.progress} />
    </View>,
  ]
  return (
    <>
      {parts.map((part, order) => (
        <PopIn key={part.key} from={0.9} delayMs={BEATS_MS.gains + order * BEATS_MS.line}>
          {part}
        </PopIn>
      ))}
    </>
  )
}

const useStyles = makeStyles(({ space }) => ({ notes: { gap: space.md } }))
