import { cleanCode } from '@stamp/core/rules/codes'
import { PAIRING } from '@stamp/core/rules/till'
import type { ReactElement } from 'react'
import { Button, Screen, TextField, useAppForm } from '../../components'
import { t } from '../../i18n'
import { act, startSession } from '../../state'

export function PairDevice({ onBack }: { onBack: () => void }): ReactElement {
  const form = useAppForm<{ code: string }>({ code: '' })
  const pair = form.submit(
    async ({ code }) => {
      const paired = await act('POST /devices/pair', { code }, { quiet: true })
      if (paired.ok) await startSession({ kind: 'device', token: paired.data.token })
      return paired
    },
    { 'pairing-code-wrong': 'code' },
  )
  return (
    <Screen
      title={t('till.pair.title')}
      intro={t('till.pair.intro')}
      form={form}
      onBack={onBack}
      footer={<Button label={t('till.pair.action')} onPress={pair} />}
    >
      <TextField
        form={form}
        name="code"
        label={t('till.pair.code')}
        required
        check={(typed) =>
          cleanCode(typed).length === PAIRING.codeLength
            ? null
            : t('till.pair.length', { length: PAIRING.codeLength })
        }
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={pair}
      />
    </Screen>
  )
}
