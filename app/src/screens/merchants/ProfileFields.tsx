import { LIMITS } from '@stamp/core/rules/limits'
import { CATEGORIES, type Category } from '@stamp/core/rules/merchants'
import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import { ChoiceField, TextField } from '../../components'
import { t } from '../../i18n'

export interface ProfileValues {
  name: string
  category: Category
}

/** What every shop must say about itself. It goes inside a `FormProvider`. */
export function ProfileFields(): ReactElement {
  const form = useFormContext<ProfileValues>()
  const categories = CATEGORIES.map((value) => ({ value, label: t(`merchants.category.${value}`) }))
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('merchants.profile.name')}
        required
        max={LIMITS.name}
        autoCapitalize="words"
      />
      <ChoiceField form={form} name="category" label={t('merchants.profile.category')} options={categories} />
    </>
  )
}
