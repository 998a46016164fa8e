import { LIMITS } from '@stamp/core/rules/limits'
import type { ReactElement } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { Button, Screen, TextField, useAppForm } from '../../components'
import { ShopLogo } from '../../components/art'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast } from '../../state'
import { PictureField } from '../minting/PictureField'
import { OwnShop, type Shop } from './OwnShop'
import { ProfileFields, type ProfileValues } from './ProfileFields'

type Values = ProfileValues & Pick<Shop, 'description' | 'logoUrl'>

function ShopProfile({ shop }: { shop: Shop }): ReactElement {
  const { id, name, category, description, logoUrl } = shop
  const form = useAppForm<Values>({ name, category, description, logoUrl })
  const chosenCategory = useWatch({ control: form.control, name: 'category' })

  const save = form.submit(async (values) => {
    const result = await act('PATCH /merchants/:id', { id, ...values }, { quiet: true })
    if (result.ok) {
      toast(t('merchants.profile.saved'))
      go.back()
    }
    return result
  })

  return (
    <Screen
      title={t('merchants.profile.title')}
      form={form}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <PictureField
        form={form}
        name="logoUrl"
        label={t('merchants.profile.logo')}
        preview={(url) => <ShopLogo logoUrl={url} category={chosenCategory} size={64} />}
      />
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <TextField
        form={form}
        name="description"
        label={t('merchants.profile.description')}
        max={LIMITS.description}
        multiline
      />
    </Screen>
  )
}

export function ShopProfileScreen(): ReactElement {
  return <OwnShop title={t('merchants.profile.title')}>{(shop) => <ShopProfile shop={shop} />}</OwnShop>
}
