import type { CalendarDay, Standing } from '@stamp/core/contract/check-in'
import { addDays, weekdayOf, type LocalDate } from '@stamp/core/rules/dates'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Icon, IconButton, Loaded, Text, Touchable } from '../../../components'
import { useColumnWidth } from '../../../components/room'
import { formatDate, t } from '../../../i18n'
import { useMe, useRead } from '../../../state'
import { makeStyles } from '../../../theme'
import { DAY_ICONS } from '../WeekStrip'
import { VisitRow } from './VisitRow'

const WEEK = [0, 1, 2, 3, 4, 5, 6]
/** In a narrower column, seven days of 44 points fit only if the card runs from edge to edge. */
const NARROWEST_FRAMED = 350

type DayState = CalendarDay['mark'] | 'missed' | 'open' | 'ahead'

const firstOfMonth = (day: LocalDate): LocalDate => `${day.slice(0, 7)}-01`

/** The month's weeks, from Monday, with the neighbouring months' days that fill them. */
function weeksOf(first: LocalDate): LocalDate[][] {
  const mondays = [0, 1, 2, 3, 4, 5].map((week) => addDays(first, 7 * week - weekdayOf(first)))
  return mondays
    .filter((monday) => firstOfMonth(monday) <= first)
    .map((monday) => WEEK.map((day) => addDays(monday, day)))
}

function describe(day: LocalDate, state: DayState): string {
  return t('checkIn.day.spoken', { date: formatDate(day, 'day'), state: t(`checkIn.day.${state}`) })
}

interface CellProps {
  day: LocalDate
  state: DayState
  chosen: boolean
  onPress: () => void
}

function Cell({ day, state, chosen, onPress }: CellProps): ReactElement {
  const styles = useStyles()
  const isFilled = state === 'checked' || state === 'frozen' || state === 'travel'
  return (
    <Touchable
      aria-label={describe(day, state)}
      disabled={state === 'ahead'}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.mark, styles[state], chosen && styles.chosen]}>
        {isFilled && state !== 'checked' && <Icon name={DAY_ICONS[state]} size={10} tone="onAccent" />}
        <Text
          variant={isFilled || state === 'open' ? 'label' : 'caption'}
          tone={isFilled ? 'onAccent' : undefined}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
    </Touchable>
  )
}

/** A month in which each day says where and why it counted. */
export function Calendar({ standing: { today, week } }: { standing: Standing }): ReactElement {
  const styles = useStyles()
  const isBand = useColumnWidth() < NARROWEST_FRAMED
  const joined = firstOfMonth(addDays(useMe().createdAt.slice(0, 10), -1))
  const [first, setFirst] = useState(firstOfMonth(today))
  const [chosen, setChosen] = useState<LocalDate | null>(null)
  const month = useRead('GET /streak/calendar', { month: first.slice(0, 7) })
  const weeks = weeksOf(first)
  const entryOn = (day: LocalDate): CalendarDay | undefined =>
    month.data?.items.find((entry) => entry.day === day)

  // The strip also knows the days that a freeze will cover at the next check-in.
  const stateOn = (day: LocalDate): DayState =>
    entryOn(day)?.mark ?? week.find((entry) => entry.day === day)?.state ?? (day > today ? 'ahead' : 'missed')

  function turnTo(day: LocalDate): void {
    setFirst(firstOfMonth(day))
    setChosen(null)
  }

  const title = formatDate(first, 'month')
  return (
    <Card style={[styles.card, isBand && styles.band]}>
      <View style={styles.row}>
        <IconButton
          plain
          icon="chevron-left"
          label={t('checkIn.streak.previousMonth')}
          disabled={first <= joined}
          onPress={() => turnTo(addDays(first, -1))}
        />
        <Text variant="strong" center aria-live="polite" style={styles.wide}>
          {title.charAt(0).toUpperCase() + title.slice(1)}
        </Text>
        <IconButton
          plain
          icon="chevron-right"
          label={t('checkIn.streak.nextMonth')}
          disabled={first >= firstOfMonth(today)}
          onPress={() => turnTo(addDays(first, 31))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" center style={styles.wide}>
            {formatDate(day, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      <Loaded inline read={month}>
        {() =>
          weeks.map((days) => (
            <View key={days[0]} style={styles.row}>
              {days.map((day) =>
                firstOfMonth(day) === first ? (
                  <Cell
                    key={day}
                    day={day}
                    state={stateOn(day)}
                    chosen={day === chosen}
                    onPress={() => setChosen(day)}
                  />
                ) : (
                  <View key={day} style={styles.wide} />
                ),
              )}
            </View>
          ))
        }
      </Loaded>
      <View aria-live="polite" style={styles.detail}>
        {month.data && (
          <Text variant={chosen ? 'strong' : 'caption'} center={!chosen}>
            {chosen ? describe(chosen, stateOn(chosen)) : t('checkIn.streak.tapDay')}
          </Text>
        )}
        {chosen && entryOn(chosen)?.checkIns.map((visit) => <VisitRow key={visit.id} visit={visit} />)}
      </View>
    </Card>
  )
}

const useStyles = makeStyles(({ art, color, radius, size, space }) => ({
  card: { gap: 0, paddingHorizontal: space.xs, paddingTop: space.xs },
  band: { marginHorizontal: -space.lg, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wide: { flex: 1 },
  cell: { flex: 1, height: size.touch },
  mark: {
    flex: 1,
    margin: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.inner,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  checked: { backgroundColor: color.accentFill },
  frozen: { backgroundColor: art.freeze },
  travel: { backgroundColor: art.silver },
  missed: {},
  open: { borderColor: color.accent },
  ahead: {},
  chosen: { borderColor: color.text },
  detail: { gap: space.sm, paddingHorizontal: space.sm, paddingTop: space.xs },
}))
