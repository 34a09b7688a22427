import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { useRecord } from '@/hooks/data/useRecord'
import { useAccount } from '@/hooks/session/useAccount'
import { getFormKey } from '@/services/forms/unsavedInputs'
import { pickChangedFields } from '@/services/sync/changedFields'
import type { FormTarget } from '@/types/forms'

export type UnsavedInputControls = {
  /** The form opened with input from an earlier, interrupted use. */
  isRestored: boolean
  /** Returns the form to its default values. */
  revert: () => void
  /** Deletes the stored input and stops storing. Call it after a discard. */
  clear: () => void
  /** Runs `save`, and clears the input together with the record that it writes. */
  runSave: <Result>(save: () => Promise<Result>) => Promise<Result>
}

/**
 * Stores the changed values of `form` on the device, and restores them when the same form next
 * opens. A form in a sheet must remount for each opening.
 */
export function useUnsavedInput<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  target: FormTarget,
  isOpen = true,
): UnsavedInputControls {
  const { unsavedInputs } = useAccount()
  const contactName = useRecord('contacts', target.contactId).data?.name
  const [initialValues] = useState(() => form.formState.defaultValues as Values)
  const [isRestored, setIsRestored] = useState(() => isOpen && Boolean(unsavedInputs.get(target)))
  const isCleared = useRef(false)
  const formKey = getFormKey(target)

  const restoreValues = useEffectEvent(() => {
    const input = unsavedInputs.get(target)
    if (input) form.reset({ ...initialValues, ...input.values }, { keepDefaultValues: true })
  })

  const storeValues = useEffectEvent((allValues: Values) => {
    if (isCleared.current) return
    const values = pickChangedFields(initialValues, allValues)
    if (Object.keys(values).length === 0) return unsavedInputs.remove(target)
    const knownName = contactName ?? unsavedInputs.get(target)?.contactName
    unsavedInputs.set({ ...target, contactName: knownName, values })
  })

  useEffect(() => {
    if (!isOpen) return
    restoreValues()
    const unregisterForm = unsavedInputs.registerOpenForm(formKey)
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => storeValues(values),
    })
    return () => {
      unsubscribe()
      unregisterForm()
    }
  }, [form, formKey, isOpen, unsavedInputs])

  function clear() {
    isCleared.current = true
    unsavedInputs.remove(target)
  }

  return {
    isRestored,
    revert() {
      form.reset(initialValues)
      unsavedInputs.remove(target)
      setIsRestored(false)
    },
    clear,
    async runSave(save) {
      const result = await unsavedInputs.runSave(target, save)
      clear()
      return result
    },
  }
}
