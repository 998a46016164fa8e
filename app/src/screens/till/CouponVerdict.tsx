import type { FoundCoupon } from '@stamp/core/contract/till'
import { useState, type ReactElement } from 'react'
import { Banner, Button, Icon, Text } from '../../components'
import { t } from '../../i18n'
import type { Failure } from '../../state'
import { Verdict } from './Verdict'

interface CouponVerdictProps {
  coupon: FoundCoupon
  onConfirm: () => Promise<Failure | undefined>
  onClose: () => void
}

export function CouponVerdict({ coupon, onConfirm, onClose }: CouponVerdictProps): ReactElement {
  const [failure, setFailure] = useState<Failure>()
  return (
    <Verdict
      mark={<Icon name="check-circle" size={32} />}
      tone="accent"
      title={t('till.valid')}
      subject={t('till.validFor', { item: coupon.itemName, handle: coupon.handle })}
      onClose={onClose}
    >
      {coupon.description !== '' && <Text>{coupon.description}</Text>}
      {coupon.terms !== '' && <Text tone="muted">{t('till.terms', { terms: coupon.terms })}</Text>}
      {failure && <Banner tone="error" message={failure.message} />}
      <Button label={t('till.confirm')} onPress={async () => setFailure(await onConfirm())} />
    </Verdict>
  )
}
