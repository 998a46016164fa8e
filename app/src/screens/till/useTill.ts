import type { FoundCoupon, FoundProfile, StampProgress, TillEntry } from '@stamp/core/contract/till'
import { cleanCode } from '@stamp/core/rules/codes'
import { codeProblem, type EntryMethod } from '@stamp/core/rules/till'
import { useRef, useState } from 'react'
import { haptic } from '../../device/haptics'
import { act, failure, isUnanswered, type Failure, type Outcome } from '../../state'

export interface Handout {
  templateId: string
  quantity: number
  note?: string
}

/** Where the till stands with the present customer. */
export type Step =
  | { is: 'ready' | 'looking' | 'unreadable' }
  | { is: 'refused'; failure: Failure; retry?: () => unknown }
  | { is: 'coupon'; coupon: FoundCoupon; method: EntryMethod }
  | { is: 'customer'; customer: FoundProfile }
  | { is: 'done'; entry: TillEntry; progress?: StampProgress; giveMore?: () => unknown }

export interface Till {
  step: Step
  /** Resolves to whether the code was found. */
  lookUp: (text: string, method: EntryMethod) => Promise<boolean>
  confirm: (coupon: FoundCoupon, method: EntryMethod) => Promise<Failure | undefined>
  give: (customer: FoundProfile, handout: Handout) => Promise<Failure | undefined>
  show: (step: Step) => void
}

export function useTill(branchId: string): Till {
  const [step, setStep] = useState<Step>({ is: 'ready' })
  /** Counts what was shown, so that a slow look-up cannot replace a later customer. */
  const turn = useRef(0)
  const saving = useRef<Promise<Failure | undefined>>(undefined)

  function show(next: Step): void {
    turn.current += 1
    setStep(next)
    if (next.is === 'refused' || next.is === 'unreadable') haptic('error')
    if (next.is === 'coupon' || next.is === 'customer') haptic('tick')
    if (next.is === 'done') haptic('success')
  }

  async function lookUp(text: string, method: EntryMethod): Promise<boolean> {
    // The next customer may be scanned while the last one's stamp is on its way. If that fails, it must be seen.
    if (await saving.current) return false
    const code = cleanCode(text)
    const problem = codeProblem(code)
    if (problem) {
      show({
        is: 'refused',
        failure: failure(method === 'type' ? problem : 'code-format', { length: code.length }),
      })
      return false
    }
    show({ is: 'looking' })
    const askedIn = turn.current
    const found = await act('POST /till/lookup', { branchId, code }, { quiet: true })
    if (turn.current !== askedIn) return false
    if (!found.ok) {
      show({
        is: 'refused',
        failure: found,
        retry: isUnanswered(found) ? () => lookUp(code, method) : undefined,
      })
    } else if (found.data.kind === 'coupon') show({ is: 'coupon', coupon: found.data, method })
    else show({ is: 'customer', customer: found.data })
    return found.ok
  }

  /** A failure is handed back for the card to show. */
  function save<Data>(
    write: Promise<Outcome<Data>>,
    next: (data: Data) => Step,
  ): Promise<Failure | undefined> {
    const saved = write.then((outcome) => {
      saving.current = undefined
      if (outcome.ok) return void show(next(outcome.data))
      haptic('error')
      return outcome
    })
    saving.current = saved
    return saved
  }

  return {
    step,
    lookUp,
    show,
    async confirm({ code }, method) {
      const write = act('POST /till/redemptions', { branchId, code, method }, { quiet: true, sameAs: code })
      const failed = await save(write, (entry) => ({ is: 'done', entry }))
      // With no verdict the coupon stays on screen, and confirming again repeats the very same request.
      if (failed && !isUnanswered(failed)) show({ is: 'refused', failure: failed })
      return failed
    },
    give({ code }, handout) {
      const write = act('POST /till/grants', { branchId, profileCode: code, ...handout }, { quiet: true })
      return save(write, (entry) => ({
        is: 'done',
        entry,
        progress: entry,
        giveMore: () => lookUp(code, 'scan'),
      }))
    },
  }
}
