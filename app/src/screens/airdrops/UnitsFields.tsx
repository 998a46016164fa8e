import type { ItemTemplate } from '@stamp/core/contract/minting'
import { AIRDROP, canAirdrop } from '@stamp/core/rules/airdrops'
import { quotaPerUnit } from '@stamp/core/rules/plans'
import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { NumberField } from '../../components'
import { t } from '../../i18n'
import { UpgradeBanner } from '../billing/UpgradeBanner'
import type { Shop } from '../merchants/OwnShop'
import { TemplatePicker } from '../minting/TemplatePicker'

export interface UnitsValues {
  templateId: string | null
  quantity: number | null
}

export const NO_UNITS: UnitsValues = { templateId: null, quantity: null }

interface UnitsFieldsProps {
  shop: Shop
  item: ItemTemplate | undefined
  onPick: (item: ItemTemplate) => void
}

/** Which item and how many, with what that costs in quota. It goes inside a `FormProvider`. */
export function UnitsFields({ shop, item, onPick }: UnitsFieldsProps): ReactElement {
  const form = useFormContext<UnitsValues>()
  const quantity = useWatch({ control: form.control, name: 'quantity' }) || 0
  const left = Math.max(0, shop.mintQuotaTotal - shop.mintedCount)
  const cost = item ? Math.max(0, quantity) * quotaPerUnit(item) : 0

  function hint(): string {
    if (item && quotaPerUnit(item) === 0) return t('airdrops.quotaFree')
    return cost > 0 && cost <= left
      ? t('airdrops.quotaCost', { cost, left })
      : t('airdrops.quotaLeft', { left })
  }

  return (
    <>
      <TemplatePicker
        form={form}
        name="templateId"
        label={t('airdrops.item')}
        accepts={canAirdrop}
        onPick={onPick}
      />
      <NumberField
        form={form}
        name="quantity"
        label={t('airdrops.quantity')}
        hint={hint()}
        required
        min={1}
        max={Math.min(AIRDROP.maxQuantity, item?.unitsLeft ?? Infinity)}
        check={() => (cost > left ? t('airdrops.quotaLeft', { left }) : null)}
      />
      {cost > left && <UpgradeBanner reason={t('minting.quota.spent', { cost, left })} />}
    </>
  )
}
