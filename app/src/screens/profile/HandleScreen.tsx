import type { ReactElement } from 'react'
import { Button, Screen, useAppForm } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, useMe } from '../../state'
import { HANDLE_REFUSALS, HandleField } from '../account/HandleField'

export function HandleScreen(): ReactElement {
  const form = useAppForm({ handle: useMe().handle })
  const save = form.submit(async (values) => {
    const outcome = await act('PATCH /me', values, { quiet: true })
    if (outcome.ok) go.back()
    return outcome
  }, HANDLE_REFUSALS)
  return (
    <Screen
      title={t('account.handle')}
      intro={t('account.welcomeIntro')}
      form={form}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <HandleField form={form} />
    </Screen>
  )
}
