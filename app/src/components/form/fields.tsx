import { parseDecimal, parseWholeNumber } from '@stamp/core/rules/numbers'
import { useState, type ReactElement } from 'react'
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type FieldPathValue,
} from 'react-hook-form'
import { Platform } from 'react-native'
import { t } from '../../i18n'
import { ChipRow, type Option } from '../choices'
import { Input, type InputProps } from '../Input'
import { SwitchRow } from '../SwitchRow'
import { FieldFrame } from './FieldFrame'

interface FieldProps<Values extends FieldValues, Name> {
  form: { control: Control<Values> }
  name: Name
  label: string
  hint?: string
}

/** Gives the message for a bad value, or nothing for a good one. */
type Check<Value, Values> = (value: Value, values: Values) => string | null | undefined

type TypingProps = Omit<InputProps, 'value' | 'onChangeText' | 'maxLength' | 'ref'> & { required?: boolean }

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, FieldPathByValue<Values, string>>, TypingProps {
  /** Longer text is kept and marked, never cut off. */
  max?: number
  check?: Check<string, Values>
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { form, name, label, hint, required, max = Infinity, check, ...input } = props
  function validate(text: string, values: Values): string | true {
    if (required && text.trim() === '') return t('form.required')
    if (text.trim().length > max) return t('form.tooLong', { max })
    return check?.(text, values) ?? true
  }
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } })
  const { ref, value, onChange, onBlur } = field
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        {...input}
      />
    </FieldFrame>
  )
}

interface NumberFieldProps<Values extends FieldValues>
  extends FieldProps<Values, FieldPathByValue<Values, number | null>>, TypingProps {
  min: number
  max: number
  decimal?: boolean
  check?: Check<number, Values>
}

/** iOS's number pads have no minus sign. */
function keypadFor(min: number, decimal: boolean): InputProps['keyboardType'] {
  if (min < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
  return decimal ? 'decimal-pad' : 'number-pad'
}

/** The form's value is null while the field is empty, and NaN while its text is no number. */
export function NumberField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactElement {
  const { form, name, label, hint, required, min, max, decimal = false, check, ...input } = props
  function validate(number: number | null, values: Values): string | true {
    if (number === null) return required ? t('form.required') : true
    if (Number.isNaN(number)) return t(decimal ? 'form.number' : 'form.wholeNumber')
    if (number < min || number > max) return t('form.between', { min, max })
    return check?.(number, values) ?? true
  }
  function parse(text: string): number | null {
    if (text.trim() === '') return null
    return decimal ? parseDecimal(text) : parseWholeNumber(text)
  }
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } })
  const { ref, value, onChange, onBlur } = field
  const [typed, setTyped] = useState('')
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        // The typed spelling stays until the form itself sets another number.
        value={Object.is(parse(typed), value) ? typed : String(value ?? '')}
        onChangeText={(text) => {
          setTyped(text)
          onChange(parse(text))
        }}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        keyboardType={keypadFor(min, decimal)}
        {...input}
      />
    </FieldFrame>
  )
}

interface ChoiceFieldProps<Values extends FieldValues, Name extends Path<Values>> extends FieldProps<
  Values,
  Name
> {
  options: readonly Option<FieldPathValue<Values, Name>>[]
  check?: Check<FieldPathValue<Values, Name>, Values>
}

export function ChoiceField<Values extends FieldValues, Name extends Path<Values>>(
  props: ChoiceFieldProps<Values, Name>,
): ReactElement {
  const { form, name, label, hint, options, check } = props
  function validate(value: unknown, values: Values): string | true {
    const chosen = options.find((option) => option.value === value)
    return chosen ? (check?.(chosen.value, values) ?? true) : t('form.choose')
  }
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } })
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow wrap label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  )
}

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, FieldPathByValue<Values, boolean>>): ReactElement {
  const { field } = useController({ control: form.control, name })
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
}
