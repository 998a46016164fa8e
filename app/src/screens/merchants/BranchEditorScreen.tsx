import type { Branch } from '@stamp/core/contract/merchants'
import { formatCoordinates } from '@stamp/core/rules/coordinates'
import { LIMITS } from '@stamp/core/rules/limits'
import type { ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { Button, Screen, TextField, useAppForm } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast } from '../../state'
import { OwnBranch } from './OwnBranch'
import { OwnShop } from './OwnShop'
import { NO_PLACE, PlaceFields, toBranch, type PlaceValues } from './PlaceFields'

type Values = PlaceValues & { name: string }

function valuesOf(branch: Branch | undefined): Values {
  if (!branch) return { name: '', ...NO_PLACE }
  const { name, address, city } = branch
  return { name: name === address ? '' : name, address, city, point: formatCoordinates(branch) }
}

function BranchEditor({ merchantId, branch }: { merchantId: string; branch?: Branch }): ReactElement {
  const form = useAppForm<Values>(valuesOf(branch))

  const save = form.submit(async (values) => {
    const fields = { id: merchantId, ...toBranch(values, values.name) }
    const result = await (branch
      ? act('PATCH /merchants/:id/branches/:branchId', { ...fields, branchId: branch.id }, { quiet: true })
      : act('POST /merchants/:id/branches', fields, { quiet: true }))
    if (result.ok) {
      toast(t('merchants.branch.saved'))
      go.back()
    }
    return result
  })

  return (
    <Screen
      title={t(branch ? 'merchants.branch.edit' : 'merchants.branch.newTitle')}
      form={form}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('merchants.branch.name')}
        hint={t('merchants.branch.nameHint')}
        max={LIMITS.name}
        autoCapitalize="words"
      />
      <FormProvider {...form}>
        <PlaceFields />
      </FormProvider>
    </Screen>
  )
}

export function BranchEditorScreen({ branchId }: { branchId?: string }): ReactElement {
  return branchId ? (
    <OwnBranch branchId={branchId}>
      {(branch) => <BranchEditor merchantId={branch.merchantId} branch={branch} />}
    </OwnBranch>
  ) : (
    <OwnShop title={t('merchants.branch.newTitle')}>
      {(shop) => <BranchEditor merchantId={shop.id} />}
    </OwnShop>
  )
}
