import { nextRankWithPerk } from '@stamp/core/rules/ranks'
import type { Offer } from '../../components/Banner'
import { openLocationSettings } from '../../device/location'
import type { LocationAccess } from '../../device/location-access'
import { formatDistance, rankName, t } from '../../i18n'
import { go } from '../../navigation/go'
import { isUnanswered, serverNow, type Failure } from '../../state'
import { relocate } from '../../state/position'
import { timeUntil } from './words'

/** Why a check-in did not happen, and what to do about it. */
export interface Problem {
  message: string
  hint?: string
  action?: Offer
  /** Nothing went wrong: the day is simply done. */
  isCalm?: true
}

export function locationRemedy(access: LocationAccess): Offer {
  const open = openLocationSettings
  if (!open) return { label: t('common.retry'), onPress: relocate }
  return { label: t('checkIn.location.settings'), onPress: () => open(access) }
}

/** For when the phone gave no position worth sending. */
export function locationProblem(access: LocationAccess | null): Problem {
  if (access === null || access === 'precise') {
    return { message: t('checkIn.problem.slow'), hint: t('checkIn.problem.slowHint') }
  }
  const action = locationRemedy(access)
  if (access === 'approximate') {
    return { message: t('checkIn.problem.approximate'), hint: t('checkIn.problem.approximateHint'), action }
  }
  return { message: t('checkIn.location.needed'), hint: t('checkIn.problem.blockedHint'), action }
}

function allowanceHint(span: string, rankIndex: number): string {
  const rank = nextRankWithPerk(rankIndex, 'dailyCheckIns')
  if (rank === null) return t('checkIn.problem.spentTop', { span })
  return t('checkIn.problem.spentRank', { span, rank, name: rankName(rank) })
}

export function serverProblem(failure: Failure, rankIndex: number): Problem {
  const { code, message, details } = failure
  const span = (): string => timeUntil(String(details.opensAt), serverNow())
  switch (code) {
    case 'too-far':
      return {
        message: t('checkIn.problem.tooFar', { distance: formatDistance(Number(details.distanceM)) }),
        hint: t('checkIn.problem.tooFarHint', { distance: formatDistance(Number(details.closerByM)) }),
      }
    case 'position-vague':
      return { message, hint: t('checkIn.problem.vagueHint') }
    case 'already-checked-in':
      return { message, hint: t('checkIn.problem.opens', { span: span() }), isCalm: true }
    case 'allowance-spent': {
      const action = { label: t('checkIn.problem.myItems'), onPress: () => go.to('Inventory') }
      return { message, hint: allowanceHint(span(), rankIndex), action, isCalm: true }
    }
    case 'offline':
      return { message: t('checkIn.problem.offline'), hint: t('checkIn.problem.retryHint') }
    default:
      return { message, hint: isUnanswered(failure) ? t('checkIn.problem.retryHint') : undefined }
  }
}
