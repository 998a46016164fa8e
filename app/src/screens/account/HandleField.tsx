import { handleProblem } from '@stamp/core/rules/account'
import type { ReactElement } from 'react'
import { TextField, type AppForm } from '../../components'
import { refusalText, t } from '../../i18n'

export const HANDLE_REFUSALS = {
  'handle-length': 'handle',
  'handle-characters': 'handle',
  'handle-taken': 'handle',
} as const

function checkHandle(typed: string): string | null {
  const problem = handleProblem(typed)
  return problem && refusalText(problem)
}

export function HandleField({ form }: { form: AppForm<{ handle: string }> }): ReactElement {
  return (
    <TextField
      form={form}
      name="handle"
      label={t('account.handle')}
      hint={t('account.handleHint')}
      check={checkHandle}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
    />
  )
}
