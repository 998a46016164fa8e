import type { Standing } from '@stamp/core/contract/check-in'
import { HOUR_MS } from '@stamp/core/rules/dates'
import type { ReactElement, ReactNode } from 'react'
import { Banner } from '../../../components'
import { openLocationSettings } from '../../../device/location'
import { t } from '../../../i18n'
import { useNow } from '../../../state'
import { isBlocked } from '../../../state/position'
import { locationRemedy } from '../problems'
import type { Surroundings } from '../surroundings'
import { useHeldFreeze } from '../useHeldFreeze'
import { lostNotice, timeUntil } from '../words'

const CLOSING_MS = 3 * HOUR_MS
/** After this many days a lost streak is old news, and only the streak screen mentions it. */
const MOURNING_DAYS = 7

function AtRisk({ endsAt, freezesReady, canArmFreeze }: Standing): ReactElement {
  const now = useNow()
  const arm = useHeldFreeze(freezesReady === 0 && canArmFreeze)
  if (freezesReady > 0) return <Banner icon="shield" message={t('checkIn.notice.covered')} />
  const isClosing = Date.parse(endsAt) - now.getTime() < CLOSING_MS
  return (
    <Banner
      icon="clock"
      message={
        isClosing ? t('checkIn.notice.closing', { span: timeUntil(endsAt, now) }) : t('checkIn.notice.open')
      }
      action={arm ? { label: t('checkIn.notice.armFreeze'), onPress: arm } : undefined}
    />
  )
}

function StreakNotice({ today }: { today: Standing }): ReactNode {
  if (today.checkedInToday) return null
  if (today.streakDays > 0) return <AtRisk {...today} />
  const ended = lostNotice(today)
  if (!ended || (today.lost?.missedDays ?? 0) > MOURNING_DAYS) return null
  return <Banner icon="sunrise" message={ended} />
}

/** What the player should know before anything else on the home tab. */
export function Notices({ around: { access, today } }: { around: Surroundings }): ReactElement {
  const advice = openLocationSettings ? '' : ` ${t('checkIn.location.inBrowser')}`
  return (
    <>
      {isBlocked(access) && (
        <Banner
          icon="map-pin"
          message={t(`checkIn.location.${access}`) + advice}
          action={locationRemedy(access)}
        />
      )}
      {today && <StreakNotice today={today} />}
    </>
  )
}
