import { hasExpired } from '@stamp/core/rules/items'
import { codesToTopUp, codeToShow, PROFILE_CODE } from '@stamp/core/rules/till'
import { useEffect, useEffectEvent, useState } from 'react'
import {
  accountFile,
  act,
  serverNow,
  useIsVisible,
  useMe,
  useNow,
  useOnline,
  useRead,
  type Failure,
} from '../../state'

const shownCodes = accountFile<string[]>('shown-profile-codes', ['string'])
const CHECK_EXPIRY_MS = 5000

/** Mounted for the whole session, so that codes are in hand before the signal is lost. */
export function ProfileCodeKeeper(): null {
  const hand = useRead('GET /me/profile-codes').data?.items
  const online = useOnline()
  // One try for each hand, so that a failing server is not asked in a loop.
  const shortHand = online && hand && codesToTopUp(hand, serverNow()) > 0 ? JSON.stringify(hand) : null
  useEffect(() => {
    if (shortHand) void act('POST /me/profile-codes', {}, { quiet: true })
  }, [shortHand])
  return null
}

interface ShownCode {
  code: string | undefined
  /** Why there is none to show. */
  error: Failure | undefined
  showAnother: () => Promise<void>
}

/**
 * A code stays on screen until it is spent. Changing it at the first grant would put a new customer
 * in front of the till's camera while the phone is still held there.
 */
export function useProfileCode(): ShownCode {
  const me = useMe()
  const visible = useIsVisible()
  const now = useNow(CHECK_EXPIRY_MS)
  const read = useRead('GET /me/profile-codes')
  const [chosen, setChosen] = useState<string>()
  const [error, setError] = useState<Failure>()
  if (!visible && chosen) setChosen(undefined)

  const hand = read.data?.items.filter((held) => !hasExpired(held, now)) ?? []
  const code = hand.find((held) => held.code === chosen)?.code

  async function showAnother(): Promise<void> {
    const before = (await shownCodes.read(me.id)) ?? []
    const next = codeToShow(hand, before)
    setChosen(next)
    if (next)
      return shownCodes.write(
        me.id,
        [...before.filter((shown) => shown !== next), next].slice(-2 * PROFILE_CODE.inHand),
      )
    const toppedUp = await act('POST /me/profile-codes', {}, { quiet: true })
    setError(toppedUp.ok ? undefined : toppedUp)
  }

  const choose = useEffectEvent(showAnother)
  const needsOne = visible && read.data !== undefined && !code
  const hasSpare = hand.some((held) => !held.used)
  useEffect(() => {
    if (needsOne) void choose()
  }, [needsOne, hasSpare])

  return { code, error: hasSpare ? undefined : (error ?? read.error), showAnother }
}
