import type { ReactElement } from 'react'
import { Row, Screen } from '../../components'
import { t } from '../../i18n'
import { MerchantCards } from '../inventory/MerchantCards'
import { ProfileCodeCard } from './ProfileCodeCard'

export function ProfileCodeScreen({ merchantId }: { merchantId?: string }): ReactElement {
  return (
    <Screen title={t('till.code.title')}>
      <ProfileCodeCard />
      {merchantId && <MerchantCards merchantId={merchantId} />}
      <Row icon="shield" title={t('till.code.safe')} subtitle={t('till.code.safeHint')} />
    </Screen>
  )
}
