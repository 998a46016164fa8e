import { useState, type ReactElement } from 'react'
import { CodeStep } from './CodeStep'
import { EmailStep } from './EmailStep'
import type { SentCode } from './send-code'

export function SignIn({ onPairDevice }: { onPairDevice: () => void }): ReactElement {
  const [sent, setSent] = useState<SentCode | null>(null)
  const [changingEmail, setChangingEmail] = useState(false)

  if (sent && !changingEmail)
    return <CodeStep sent={sent} onResent={setSent} onBack={() => setChangingEmail(true)} />
  return (
    <EmailStep
      initialEmail={sent?.email ?? ''}
      onPairDevice={onPairDevice}
      onSent={(next) => {
        setSent(next)
        setChangingEmail(false)
      }}
    />
  )
}
