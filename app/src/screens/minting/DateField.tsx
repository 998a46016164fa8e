import { addDays, type LocalDate } from '@stamp/core/rules/dates'
import { parseTypedDate } from '@stamp/core/rules/typed-dates'
import { useState, type ReactElement } from 'react'
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'
import { ChipRow, FieldFrame, Input } from '../../components'
import { formatDate, refusalText, t } from '../../i18n'

const QUICK_DAYS = [7, 30, 90]

interface DateFieldProps<Values extends FieldValues> {
  form: { control: Control<Values> }
  name: FieldPathByValue<Values, string>
  label: string
  hint?: string
  required?: boolean
  /** The earliest date allowed, from which the quick choices count. */
  today: LocalDate
}

function valueOf(typed: string): string {
  const reading = parseTypedDate(typed)
  return 'date' in reading ? reading.date : typed.trim()
}

function problemWith(value: string, today: LocalDate): string | undefined {
  const reading = parseTypedDate(value)
  if ('date' in reading) return reading.date < today ? refusalText('expiry-in-past') : undefined
  if (reading.problem !== 'ambiguous') return t(`minting.date.${reading.problem}`)
  const [one, other] = reading.readings
  return t('minting.date.ambiguous', { one: formatDate(one), other: formatDate(other) })
}

/** Takes a date as people type it. Once the form is valid, its value is `YYYY-MM-DD`, or empty. */
export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>): ReactElement {
  const { form, name, label, hint, required, today } = props
  function validate(value: string): string | true {
    if (value === '') return required ? t('form.required') : true
    return problemWith(value, today) ?? true
  }
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } })
  const { ref, onChange, onBlur } = field
  const value: string = field.value
  const [typed, setTyped] = useState('')

  const reading = parseTypedDate(value)
  const date = 'date' in reading ? reading.date : undefined
  const readings = 'readings' in reading ? reading.readings : undefined
  const understood =
    date && t('minting.date.reading', { weekday: formatDate(date, 'weekday'), date: formatDate(date) })
  const choices = readings
    ? readings.map((one) => ({ value: one, label: formatDate(one) }))
    : QUICK_DAYS.map((count) => ({
        value: addDays(today, count),
        label: t('minting.date.inDays', { count }),
      }))

  return (
    <>
      <FieldFrame
        label={label}
        hint={understood ?? (readings ? problemWith(value, today) : hint)}
        error={fieldState.error?.message}
      >
        <Input
          ref={ref}
          label={label}
          placeholder={t('minting.date.example')}
          // The typed spelling stays until the form itself sets another date.
          value={valueOf(typed) === value ? typed : value}
          onChangeText={(text) => {
            setTyped(text)
            onChange(valueOf(text))
          }}
          onBlur={onBlur}
          invalid={fieldState.invalid}
          autoCorrect={false}
        />
      </FieldFrame>
      <ChipRow wrap label={t('minting.date.quick')} options={choices} value={value} onChange={onChange} />
    </>
  )
}
