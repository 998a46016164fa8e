import type { ReactElement } from 'react'
import { ConfirmHost } from './confirm'
import { DialogFrame, type DialogProps } from './DialogFrame'

/** Open for as long as it is rendered. */
export function Dialog({ children, ...frame }: DialogProps): ReactElement {
  return (
    <DialogFrame {...frame}>
      {children}
      <ConfirmHost />
    </DialogFrame>
  )
}
