import {
  REFUSALS,
  refusalMessage,
  type RefusalBody,
  type RefusalCode,
  type RefusalDetails,
} from '@stamp/core/refusals/index'

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(refusalMessage(code, details))
  }

  get status(): number {
    return REFUSALS[this.code][0]
  }

  get body(): RefusalBody {
    return { ...this.details, code: this.code, message: this.message }
  }
}

/** Ends the request with a reason code. Inside a command, nothing is written. */
export function refuse(code: RefusalCode, details?: RefusalDetails): never {
  throw new Refusal(code, details)
}
