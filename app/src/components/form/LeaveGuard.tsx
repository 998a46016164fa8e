import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { t } from '../../i18n'
import { confirm } from '../confirm'
import type { FormStatus } from './useAppForm'

function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('form.leaveTitle'),
    message: t('form.leaveMessage'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepEditing'),
    danger: true,
  })
}

export function LeaveGuard({ form }: { form: FormStatus }): null {
  const navigation = useNavigation()
  usePreventRemove(form.unsaved, ({ data }) => {
    if (form.isSaving()) navigation.dispatch(data.action)
    else void confirmDiscard().then((agreed) => agreed && navigation.dispatch(data.action))
  })
  return null
}
