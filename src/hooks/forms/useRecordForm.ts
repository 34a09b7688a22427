import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { type Control, type DefaultValues, type FieldValues, useForm } from 'react-hook-form'
import type { z } from 'zod'

import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { pickChangedFields } from '@/services/sync/changedFields'
import type { FormTarget } from '@/types/forms'

import { type UnsavedInputControls, useUnsavedInput } from './useUnsavedInput'

type RecordFormOptions<Values extends FieldValues, Output extends FieldValues, Result> = {
  target: FormTarget
  schema: z.ZodType<Output, Values>
  /** Read once, so a later change of the record does not count as the user's. */
  initialValues: Values
  isOpen?: boolean
  /** An update must write only `changedValues`, which differ from `initialValues`. */
  save: (values: Output, changedValues: Partial<Output>) => Promise<Result>
  onSaved: (result: Result) => void
}

export type RecordFormState = {
  input: UnsavedInputControls
  hasChanges: boolean
  /** Stays true after a successful save, while the form closes. */
  isSaving: boolean
  saveError: Error | null
  submit: () => Promise<void>
}

/** A form that saves once, reports which fields changed, and survives an interruption. */
export function useRecordForm<Values extends FieldValues, Output extends FieldValues, Result>(
  options: RecordFormOptions<Values, Output, Result>,
): RecordFormState & { control: Control<Values, unknown, Output> } {
  const [initialValues] = useState(options.initialValues)
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: initialValues as DefaultValues<Values>,
  })
  const input = useUnsavedInput(form, options.target, options.isOpen)
  const mutation = useExclusiveMutation({
    mutationFn: (values: Output) =>
      input.runSave(() => options.save(values, pickChangedFields(initialValues, values))),
    onSuccess: (result) => options.onSaved(result),
  })

  function saveValues(values: Output): void {
    // The Enter key still submits while the form closes.
    if (!mutation.isSuccess) mutation.mutate(values)
  }

  return {
    control: form.control,
    input,
    hasChanges: form.formState.isDirty,
    isSaving: mutation.isPending || mutation.isSuccess,
    saveError: mutation.error,
    submit: () => form.handleSubmit(saveValues)(),
  }
}
