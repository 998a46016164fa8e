import type { CheckInResult, Standing } from '@stamp/core/contract/check-in'
import type { InputOf } from '@stamp/core/contract/index'
import { useCallback, useEffect, useEffectEvent, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { haptic } from '../../device/haptics'
import { act, isUnanswered, toast, useMe, type Outcome } from '../../state'
import { settledPosition } from '../../state/position'
import { locationProblem, serverProblem, type Problem } from './problems'
import { toShop, type Shop } from './surroundings'

type Input = InputOf<'POST /check-ins'>

export interface Success {
  result: CheckInResult
  shopName: string
}

export interface CheckInFlow {
  checkIn: (shop: Shop) => Promise<void>
  problemAt: (shop: Shop) => Problem | undefined
  success: Success | null
  dismiss: () => void
}

/** A retry repeats the first request with its key, wherever the position has drifted to since. */
function send(input: Input, isRepeatable: boolean): Promise<Outcome<CheckInResult>> {
  return act('POST /check-ins', input, { quiet: true, sameAs: isRepeatable ? input.branchId : undefined })
}

export function useCheckIn(today: Standing | undefined): CheckInFlow {
  const { rankIndex } = useMe()
  const [success, setSuccess] = useState<Success | null>(null)
  const [failed, setFailed] = useState<{ problem: Problem; situation: string } | null>(null)
  const [unanswered, setUnanswered] = useState<{ input: Input; shopName: string } | null>(null)

  // A problem is shown for as long as nothing has changed that could have solved it.
  const situationAt = (shop: Shop): string => [shop.id, shop.state, today?.today, today?.allowance].join()

  function fail(shop: Shop, problem: Problem): void {
    haptic(problem.isCalm ? 'tick' : 'error')
    AccessibilityInfo.announceForAccessibility(`${problem.message} ${problem.hint ?? ''}`)
    setFailed({ problem, situation: situationAt(shop) })
  }

  async function checkIn(shop: Shop): Promise<void> {
    setFailed(null)
    const { access, fix } = await settledPosition()
    if (!fix || access !== 'precise') return fail(shop, locationProblem(access))

    const input = { branchId: shop.id, ...fix }
    const shopName = shop.merchantName
    // A try from out of range is not worth repeating: the next one should use the new position.
    const mayCount = unanswered?.input.branchId === shop.id || toShop(shop, fix, today).state === 'near'
    const outcome = await send(input, mayCount)
    const isInDoubt = mayCount && !outcome.ok && isUnanswered(outcome)
    setUnanswered(isInDoubt ? { input, shopName } : null)
    if (outcome.ok) return setSuccess({ result: outcome.data, shopName })
    if (outcome.code === 'offline') toast(outcome.message, 'error')
    fail(shop, serverProblem(outcome, rankIndex))
  }

  // The reply was lost, but the streak shows that the check-in counted: ask for that reply again.
  const didCount = unanswered !== null && today?.visitedBranchIds.includes(unanswered.input.branchId) === true
  const recover = useEffectEvent(async () => {
    if (!unanswered) return
    setUnanswered(null)
    const outcome = await send(unanswered.input, true)
    if (outcome.ok) setSuccess({ result: outcome.data, shopName: unanswered.shopName })
  })
  useEffect(() => {
    if (didCount) void recover()
  }, [didCount])

  return {
    checkIn,
    problemAt: (shop) => (failed?.situation === situationAt(shop) ? failed.problem : undefined),
    success,
    dismiss: useCallback(() => setSuccess(null), []),
  }
}
