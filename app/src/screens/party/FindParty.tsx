import { cleanCode } from '@stamp/core/rules/codes'
import { LIMITS } from '@stamp/core/rules/limits'
import { PARTY } from '@stamp/core/rules/party'
import { useState, type ReactElement } from 'react'
import { Button, Screen, Segmented, TextField, useAppForm } from '../../components'
import { t } from '../../i18n'
import { act } from '../../state'

const WAYS = ['join', 'create'] as const

export function FindParty(): ReactElement {
  const [way, setWay] = useState<(typeof WAYS)[number]>('join')
  const joining = useAppForm<{ inviteCode: string }>({ inviteCode: '' })
  const creating = useAppForm<{ name: string }>({ name: '' })
  const join = joining.submit((values) => act('POST /parties/join', values, { quiet: true }))
  const create = creating.submit((values) => act('POST /parties', values, { quiet: true }))
  const isJoining = way === 'join'

  return (
    <Screen
      title={t('party.title')}
      intro={t('party.intro', { max: PARTY.maxMembers })}
      form={isJoining ? joining : creating}
      footer={<Button label={t(`party.submit.${way}`)} onPress={isJoining ? join : create} />}
    >
      <Segmented
        label={t('party.title')}
        value={way}
        onChange={setWay}
        options={WAYS.map((value) => ({ value, label: t(`party.way.${value}`) }))}
      />
      {isJoining && (
        <TextField
          form={joining}
          name="inviteCode"
          label={t('party.inviteCode')}
          hint={t('party.inviteHint')}
          required
          check={(typed) =>
            cleanCode(typed).length === PARTY.codeLength
              ? null
              : t('party.codeLength', { length: PARTY.codeLength })
          }
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={join}
        />
      )}
      {!isJoining && (
        <TextField
          form={creating}
          name="name"
          label={t('party.name')}
          required
          max={LIMITS.name}
          onSubmitEditing={create}
        />
      )}
    </Screen>
  )
}
