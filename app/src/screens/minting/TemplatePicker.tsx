import type { ItemTemplate } from '@stamp/core/contract/minting'
import { useState, type ReactElement } from 'react'
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'
import { FieldFrame, Row } from '../../components'
import { ItemRow } from '../../components/art'
import { t } from '../../i18n'
import { useMe, useRead } from '../../state'
import { templateLine } from './facts'
import { TemplateDialog } from './TemplateDialog'

interface TemplatePickerProps<Values extends FieldValues> {
  form: { control: Control<Values> }
  name: FieldPathByValue<Values, string | null>
  label: string
  hint?: string
  optional?: boolean
  accepts?: (template: ItemTemplate) => boolean
  onPick?: (template: ItemTemplate) => void
}

/** A field for one of the signed-in owner's items. The form's value is the template's id. */
export function TemplatePicker<Values extends FieldValues>(props: TemplatePickerProps<Values>): ReactElement {
  const { form, name, label, hint, optional, accepts, onPick } = props
  const { merchantId } = useMe()
  const rules = { required: optional ? false : t('form.choose') }
  const { field, fieldState } = useController({ control: form.control, name, rules })
  const templateId: string | null = field.value
  const [open, setOpen] = useState(false)
  const [picked, setPicked] = useState<ItemTemplate>()
  const stored = useRead(
    'GET /merchants/:id/templates/:templateId',
    merchantId && templateId && templateId !== picked?.id ? { id: merchantId, templateId } : null,
  )
  const chosen = picked?.id === templateId ? picked : stored.data

  function pick(template: ItemTemplate): void {
    setPicked(template)
    field.onChange(template.id)
    onPick?.(template)
  }

  const opens = {
    onPress: () => setOpen(true),
    'aria-label': `${label}: ${chosen?.name ?? t('minting.picker.choose')}`,
  }
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      {chosen ? (
        <ItemRow item={chosen} subtitle={templateLine(chosen)} {...opens} />
      ) : (
        <Row icon="package" title={t('minting.picker.choose')} {...opens} />
      )}
      {open && (
        <TemplateDialog title={label} accepts={accepts} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </FieldFrame>
  )
}
