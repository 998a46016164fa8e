import { useRef, useState, type ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { Button, Screen, Section, useAppForm } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, useMe } from '../../state'
import { DashboardScreen } from './DashboardScreen'
import { NO_PLACE, PlaceFields, toBranch, type PlaceValues } from './PlaceFields'
import { ProfileFields, type ProfileValues } from './ProfileFields'

function ShopSetup(): ReactElement {
  const form = useAppForm<ProfileValues & PlaceValues>({ name: '', category: 'shop', ...NO_PLACE })
  // When the shop was opened and its branch then failed, the next try must not open another.
  const openedId = useRef<string>(null)

  async function open(): Promise<void> {
    await form.submit(async ({ name, category, ...place }) => {
      const shop = await (openedId.current
        ? act('PATCH /merchants/:id', { id: openedId.current, name, category }, { quiet: true })
        : act('POST /merchants', { name, category }, { quiet: true }))
      if (!shop.ok) return shop
      openedId.current = shop.data.id
      const branch = await act(
        'POST /merchants/:id/branches',
        { id: shop.data.id, ...toBranch(place) },
        { quiet: true },
      )
      if (branch.ok) {
        go.replace('Dashboard')
        go.to('CardBuilder')
      }
      return branch
    })()
  }

  return (
    <Screen
      title={t('merchants.setup.title')}
      intro={t('merchants.setup.intro')}
      form={form}
      footer={<Button label={t('merchants.setup.submit')} onPress={open} />}
    >
      <FormProvider {...form}>
        <ProfileFields />
        <Section title={t('merchants.setup.where')} />
        <PlaceFields />
      </FormProvider>
    </Screen>
  )
}

export function ShopSetupScreen(): ReactElement {
  const [hadShop] = useState(useMe().merchantId !== null)
  return hadShop ? <DashboardScreen /> : <ShopSetup />
}
