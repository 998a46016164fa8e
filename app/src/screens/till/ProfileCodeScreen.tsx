import type { ReactElement } from 'react'
import { Row, Screen } from '../../components'
import { t } from '../../i18n'
import { ProfileCodeCard } from './ProfileCodeCard'

export function ProfileCodeScreen(): ReactElement {
  return (
    <Screen title={t('till.code.title')}>
      <ProfileCodeCard />
      <Row icon="shield" title={t('till.code.safe')} subtitle={t('till.code.safeHint')} />
    </Screen>
  )
}
