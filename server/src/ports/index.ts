import type { RandomInt } from '@stamp/core/rules/codes'
import type { Mailer } from './mail'
import type { Push } from './push'
import type { ReceiptVerifier } from './receipts'
import type { SignInCodes } from './sign-in-codes'

/** Everything the server takes from outside. Tests and the stand-in supply their own. */
export interface Ports {
  clock: () => Date
  randomInt: RandomInt
  signInCodes: SignInCodes
  mail: Mailer
  push: Push
  /** Null until the operator plugs in a store verifier. */
  receipts: ReceiptVerifier | null
}
