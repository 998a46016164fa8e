import { useCallback, useRef, useState } from 'react'
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form'
import type { Failure, FailureCode, Outcome } from '../../state'
import type { MarkField } from './FieldFrame'

export interface FormStatus {
  /** Why the last submit failed, when that belongs to no single field or to one that may be out of sight. */
  problem: string | undefined
  markField: MarkField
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
  const [marks, setMarks] = useState<{ summary: string }[]>([])
  const markField = useCallback<MarkField>((summary) => {
    const mark = { summary }
    setMarks((others) => [...others, mark])
    return () => setMarks((all) => all.filter((other) => other !== mark))
  }, [])

  function showFailure(failure: Failure, chosen: Path<Values> | undefined): void {
    const named = failure.details.field
    const isField = typeof named === 'string' && get(form.getValues(), named) !== undefined
    const field = chosen ?? (isField ? (named as Path<Values>) : undefined)
    if (field) form.setError(field, { type: 'refusal', message: failure.message }, { shouldFocus: true })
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

  const { errors, isDirty } = form.formState
  const isLong = Object.keys(defaultValues).length > 3
  // A refusal may name a field that shows no error, such as a switch.
  const refusal = Object.values(errors as Record<string, FieldError>).find(({ type }) => type === 'refusal')
  return {
    ...form,
    submit,
    problem: problem ?? (isLong ? (marks[0]?.summary ?? refusal?.message) : undefined),
    markField,
    unsaved: isDirty,
    isSaving: () => saving.current,
  }
}
