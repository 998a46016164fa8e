import type { Partner } from '@stamp/core/contract/airdrops'
import type { ItemTemplate } from '@stamp/core/contract/minting'
import { AIRDROP, PARTNER_VISITORS, type PartnerVisitors } from '@stamp/core/rules/airdrops'
import { useState, type ReactElement } from 'react'
import { FormProvider, useController } from 'react-hook-form'
import { Button, ChoiceField, FieldFrame, Row, Screen, useAppForm } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast } from '../../state'
import { OwnShop, type Shop } from '../merchants/OwnShop'
import { PartnerDialog, PartnerRow } from './PartnerDialog'
import { NO_UNITS, UnitsFields, type UnitsValues } from './UnitsFields'

interface Values extends UnitsValues {
  partner: Partner | null
  partnerVisitors: PartnerVisitors
}

function ShareComposer({ shop }: { shop: Shop }): ReactElement {
  const form = useAppForm<Values>({ ...NO_UNITS, partner: null, partnerVisitors: 'recent' })
  const { field, fieldState } = useController({
    control: form.control,
    name: 'partner',
    rules: { required: t('form.choose') },
  })
  const [item, setItem] = useState<ItemTemplate>()
  const [choosing, setChoosing] = useState(false)

  const send = form.submit(
    async ({ partner, partnerVisitors, templateId, quantity }) => {
      if (!partner || templateId === null || quantity === null) return undefined
      const offer = { id: shop.id, partnerMerchantId: partner.id, partnerVisitors, templateId, quantity }
      const result = await act('POST /merchants/:id/shares', offer, { quiet: true })
      if (result.ok) {
        toast(t('airdrops.sharing.sent', { partner: partner.name }))
        go.backTo('Sharing')
      }
      return result
    },
    { 'share-waiting': 'partner' },
  )

  return (
    <Screen
      title={t('airdrops.sharing.compose')}
      intro={t('airdrops.sharing.intro')}
      form={form}
      footer={<Button label={t('airdrops.sharing.send')} onPress={send} />}
    >
      <FieldFrame label={t('airdrops.sharing.partner')} error={fieldState.error?.message}>
        {field.value ? (
          <PartnerRow partner={field.value} onPress={() => setChoosing(true)} />
        ) : (
          <Row
            icon="shopping-bag"
            title={t('airdrops.sharing.choosePartner')}
            onPress={() => setChoosing(true)}
          />
        )}
      </FieldFrame>
      <ChoiceField
        form={form}
        name="partnerVisitors"
        label={t('airdrops.sharing.audience')}
        options={PARTNER_VISITORS.map((value) => ({
          value,
          label: t(`airdrops.sharing.${value}`, { days: AIRDROP.recentVisitDays }),
        }))}
      />
      <FormProvider {...form}>
        <UnitsFields shop={shop} item={item} onPick={setItem} />
      </FormProvider>
      {choosing && <PartnerDialog shop={shop} onPick={field.onChange} onClose={() => setChoosing(false)} />}
    </Screen>
  )
}

export function ShareComposerScreen(): ReactElement {
  return <OwnShop title={t('airdrops.sharing.compose')}>{(shop) => <ShareComposer shop={shop} />}</OwnShop>
}
