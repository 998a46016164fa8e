import { accountRefusals } from './account'
import { achievementsRefusals } from './achievements'
import { airdropsRefusals } from './airdrops'
import { analyticsRefusals } from './analytics'
import { billingRefusals } from './billing'
import { checkInRefusals } from './check-in'
import { drawsRefusals } from './draws'
import { inboxRefusals } from './inbox'
import { inventoryRefusals } from './inventory'
import { marketRefusals } from './market'
import { merchantsRefusals } from './merchants'
import { mintingRefusals } from './minting'
import { partyRefusals } from './party'
import { profileRefusals } from './profile'
import { questsRefusals } from './quests'
import { safetyRefusals } from './safety'
import { tillRefusals } from './till'
import { economyRefusals } from './economy'
import { generalRefusals } from './general'

/** Each reason code with its HTTP status and English text. `{{name}}` is filled from the details. */
export const REFUSALS = {
  ...generalRefusals,
  ...accountRefusals,
  ...economyRefusals,
  ...tillRefusals,
  ...safetyRefusals,
  ...questsRefusals,
  ...profileRefusals,
  ...partyRefusals,
  ...mintingRefusals,
  ...merchantsRefusals,
  ...marketRefusals,
  ...inventoryRefusals,
  ...inboxRefusals,
  ...drawsRefusals,
  ...checkInRefusals,
  ...billingRefusals,
  ...analyticsRefusals,
  ...airdropsRefusals,
  ...achievementsRefusals,
} as const satisfies Record<string, readonly [status: number, message: string]>

export type RefusalCode = keyof typeof REFUSALS
export type RefusalDetails = Record<string, string | number | boolean | null>

/** A refusal on the wire: its details sit beside the code and the message. */
export type RefusalBody = { code: RefusalCode; message: string } & RefusalDetails

export function refusalMessage(code: RefusalCode, details: RefusalDetails = {}): string {
  return REFUSALS[code][1].replace(/{{(\w+)}}/g, (_, name: string) => String(details[name]))
}
