import { useEffect, useSyncExternalStore, type ReactNode } from 'react'
import { t } from '../i18n'
import { watchStatus } from '../state/store'
import { Button } from './Button'
import { DialogFrame } from './DialogFrame'
import { Text } from './Text'
import { createTopmost } from './topmost'

interface Question {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  /** The action cannot be taken back. */
  danger?: boolean
}

let asked: (Question & { answer: (agreed: boolean) => void }) | null = null
const listeners = new Set<() => void>()

function show(next: typeof asked): void {
  asked = next
  listeners.forEach((listener) => listener())
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** Asks a yes-or-no question. Closing it any other way is a no. */
export function confirm(question: Question): Promise<boolean> {
  asked?.answer(false)
  return new Promise((resolve) => {
    show({
      ...question,
      answer(agreed) {
        show(null)
        resolve(agreed)
      },
    })
  })
}

const useIsTopmost = createTopmost()

export function ConfirmHost(): ReactNode {
  const question = useSyncExternalStore(subscribe, () => asked)
  const isTopmost = useIsTopmost()
  // A question must not outlive the session that it was asked in.
  useEffect(
    () =>
      watchStatus(
        (status) => status.session,
        () => asked?.answer(false),
      ),
    [],
  )
  if (!question || !isTopmost) return null
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question
  return (
    <DialogFrame
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="quiet" onPress={() => answer(false)} />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
    </DialogFrame>
  )
}
