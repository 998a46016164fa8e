import { accountRefusals } from './account'
import { economyRefusals } from './economy'
import { generalRefusals } from './general'

/** Each reason code with its HTTP status and English text. `{{name}}` is filled from the details. */
export const REFUSALS = {
  ...generalRefusals,
  ...accountRefusals,
  ...economyRefusals,
} as const satisfies Record<string, readonly [status: number, message: string]>

export type RefusalCode = keyof typeof REFUSALS
export type RefusalDetails = Record<string, string | number | boolean | null>

/** A refusal on the wire: its details sit beside the code and the message. */
export type RefusalBody = { code: RefusalCode; message: string } & RefusalDetails

export function refusalMessage(code: RefusalCode, details: RefusalDetails = {}): string {
  return REFUSALS[code][1].replace(/{{(\w+)}}/g, (_, name: string) => String(details[name]))
}
