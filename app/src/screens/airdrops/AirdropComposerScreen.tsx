import type { ItemTemplate } from '@stamp/core/contract/minting'
import { AIRDROP } from '@stamp/core/rules/airdrops'
import { useState, type ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { Button, confirm, Screen, useAppForm } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast } from '../../state'
import { OwnShop, type Shop } from '../merchants/OwnShop'
import { NO_UNITS, UnitsFields, type UnitsValues } from './UnitsFields'

function AirdropComposer({ shop }: { shop: Shop }): ReactElement {
  const form = useAppForm<UnitsValues>(NO_UNITS)
  const [item, setItem] = useState<ItemTemplate>()

  const send = form.submit(async ({ quantity }) => {
    if (!item || quantity === null) return undefined
    const agreed = await confirm({
      title: t('airdrops.sendTitle', { quantity, name: item.name }),
      message: t('airdrops.sendMessage'),
      confirmLabel: t('airdrops.send'),
    })
    if (!agreed) return undefined
    const result = await act(
      'POST /merchants/:id/airdrops',
      { id: shop.id, templateId: item.id, quantity },
      { quiet: true },
    )
    if (result.ok) {
      toast(t('airdrops.sent'))
      go.backTo('Airdrops')
    }
    return result
  })

  return (
    <Screen
      title={t('airdrops.compose')}
      intro={t('airdrops.intro', { days: AIRDROP.openDays })}
      form={form}
      footer={<Button label={t('airdrops.send')} onPress={send} />}
    >
      <FormProvider {...form}>
        <UnitsFields shop={shop} item={item} onPick={setItem} />
      </FormProvider>
    </Screen>
  )
}

export function AirdropComposerScreen(): ReactElement {
  return <OwnShop title={t('airdrops.compose')}>{(shop) => <AirdropComposer shop={shop} />}</OwnShop>
}
