import type { PastCheckIn } from '@stamp/core/contract/check-in'
import type { ReactElement } from 'react'
import { Row } from '../../../components'
import { formatDate, t, zonePlace } from '../../../i18n'
import { go } from '../../../navigation/go'

/** One check-in, on the shop's own clock. */
export function VisitRow({ visit, dated }: { visit: PastCheckIn; dated?: boolean }): ReactElement {
  const { branchName: branch, localTime, day, merchantId } = visit
  const time = formatDate(localTime, dated ? 'dayAndTime' : 'time')
  const where = t('checkIn.streak.visit', { branch, time, zone: zonePlace(visit.timeZone) })
  const why = localTime.startsWith(day)
    ? ''
    : `\n${t('checkIn.streak.countedLater', { date: formatDate(localTime, 'day') })}`
  return (
    <Row
      title={visit.merchantName}
      subtitle={where + why}
      value={t('checkIn.moment.plusXp', { xp: visit.xpAwarded })}
      onPress={() => go.to('Merchant', { merchantId })}
    />
  )
}
