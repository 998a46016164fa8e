import { randomInt } from 'node:crypto'
import { SIGN_IN, STAND_IN_CODE } from '@stamp/core/rules/account'

export interface SignInCodes {
  draw(): string
  /** A code that works for an address that never asked for one. The real server has none. */
  standing: string | null
}

export const randomSignInCodes: SignInCodes = {
  draw() {
    const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0')
    return code === STAND_IN_CODE ? this.draw() : code
  },
  standing: null,
}
