import type { StripDay } from '@stamp/core/contract/check-in'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, Text, type IconName } from '../../components'
import { PopIn } from '../../components/motion'
import { formatDate, t } from '../../i18n'
import { makeStyles, withAlpha, type Tone } from '../../theme'

interface WeekStripProps {
  week: StripDay[]
  today: string
  /** Stamps today's mark in after this long. */
  fillAfterMs?: number
}

export const DAY_ICONS = { checked: 'check', frozen: 'shield', travel: 'send', missed: 'minus' } as const

function glyph({ state, gift }: StripDay): { name: IconName; tone: Tone } | null {
  if (state === 'open') return { name: gift ? 'gift' : 'map-pin', tone: 'accent' }
  if (state === 'ahead') return gift ? { name: 'gift', tone: 'accent' } : null
  return { name: DAY_ICONS[state], tone: state === 'missed' ? 'muted' : 'onAccent' }
}

function spoken({ day, state, gift }: StripDay): string {
  const text = t('checkIn.day.spoken', { date: formatDate(day, 'weekday'), state: t(`checkIn.day.${state}`) })
  return gift ? `${text}, ${t('checkIn.day.gift')}` : text
}

export function WeekStrip({ week, today, fillAfterMs }: WeekStripProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.strip}>
      {week.map((entry) => {
        const isToday = entry.day === today
        const icon = glyph(entry)
        const disc = (
          <View style={[styles.disc, styles[entry.state]]}>{icon && <Icon size={17} {...icon} />}</View>
        )
        return (
          <View key={entry.day} accessible role="img" aria-label={spoken(entry)} style={styles.day}>
            <Text variant={isToday ? 'label' : 'caption'} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {isToday ? t('time.today') : formatDate(entry.day, 'weekdayShort')}
            </Text>
            <View style={[styles.halo, isToday && styles.today]}>
              {isToday && fillAfterMs !== undefined ? (
                <PopIn from={2} delayMs={fillAfterMs}>
                  {disc}
                </PopIn>
              ) : (
                disc
              )}
            </View>
          </View>
        )
      })}
    </View>
  )
}

const useStyles = makeStyles(({ art, color, radius, space }) => ({
  strip: { flexDirection: 'row', marginHorizontal: -space.xs },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  halo: { width: '100%', maxWidth: 46, padding: 3, borderRadius: radius.pill },
  today: { backgroundColor: withAlpha(color.accent, 0.28) },
  disc: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  checked: { backgroundColor: color.accentFill },
  frozen: { backgroundColor: art.freeze },
  travel: { backgroundColor: art.silver },
  missed: { backgroundColor: color.tray },
  open: { backgroundColor: color.card, borderColor: color.accent },
  ahead: { borderColor: color.cardOutline },
}))
