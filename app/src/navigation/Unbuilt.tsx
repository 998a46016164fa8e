import type { ReactElement } from 'react'
import { Screen } from '../components'
import { t } from '../i18n'

export function Unbuilt(): ReactElement {
  return <Screen title={t('common.appName')} />
}
