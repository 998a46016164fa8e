import { useRef, useState } from 'react'
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form'
import { t } from '../../i18n'
import type { Failure, FailureCode, Outcome } from '../../state'

export interface FormStatus {
  /** Why the last submit failed, when that belongs to no single field. */
  problem: string | undefined
  unsaved: boolean
  /** A submit is running, so the handler may leave the screen without a question. */
  isSaving: () => boolean
}

export interface AppForm<Values extends FieldValues> extends UseFormReturn<Values>, FormStatus {
  /**
   * Gives the main button's handler. `save` runs once the fields are valid and returns the outcome of
   * its request. A refusal lands on the field named in `fields` or by the server, or else on the form.
   */
  submit: (
    save: (values: Values) => Promise<Outcome<unknown> | undefined>,
    fields?: Partial<Record<FailureCode, Path<Values>>>,
  ) => () => Promise<void>
}

export function useAppForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
): AppForm<Values> {
  const form = useForm<Values>({ defaultValues })
  const [problem, setProblem] = useState<string>()
  const saving = useRef(false)

  function showFailure(failure: Failure, chosen: Path<Values> | undefined): void {
    const named = failure.details.field
    const isField = typeof named === 'string' && get(form.getValues(), named) !== undefined
    const field = chosen ?? (isField ? (named as Path<Values>) : undefined)
    if (field) form.setError(field, { message: failure.message }, { shouldFocus: true })
    else setProblem(failure.message)
  }

  const submit: AppForm<Values>['submit'] = (save, fields) => async () => {
    if (saving.current) return
    saving.current = true
    setProblem(undefined)
    try {
      await form.handleSubmit(async (values) => {
        const outcome = await save(values)
        if (outcome?.ok) form.reset(form.getValues())
        else if (outcome) showFailure(outcome, fields?.[outcome.code])
      })()
    } finally {
      saving.current = false
    }
  }

  // On a long form the marked field may be out of sight.
  const { errors, isDirty } = form.formState
  const hasMarkedFields = Object.keys(errors).length > 0 && Object.keys(defaultValues).length > 3
  return {
    ...form,
    submit,
    problem: problem ?? (hasMarkedFields ? t('form.checkFields') : undefined),
    unsaved: isDirty,
    isSaving: () => saving.current,
  }
}
