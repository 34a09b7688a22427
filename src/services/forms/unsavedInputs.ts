/** Stores what is typed into a form until it is saved or discarded. It is never synced. */
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Queries } from '@/services/database/createDatabase'
import { readValue, writeValue } from '@/services/database/keyValueStore'
import type { FormTarget, UnsavedInput } from '@/types/forms'
import { createRetryingRunner } from '@/utils/retryingRunner'

const STORAGE_KEY = 'unsavedInputs'

export type UnsavedInputsState = {
  inputs: UnsavedInput[]
  /** The keys of the forms that are open now. */
  openFormKeys: string[]
}

export type UnsavedInputs = {
  store: StoreApi<UnsavedInputsState>
  get: (target: FormTarget) => UnsavedInput | undefined
  set: (input: UnsavedInput) => void
  remove: (target: FormTarget) => void
  removeForContacts: (contactIds: readonly string[]) => void
  /**
   * Runs `save`, whose record write deletes the stored input of `target` in its own transaction.
   * An app that ends right after that write then does not offer to save the input again.
   */
  runSave: <Result>(target: FormTarget, save: () => Promise<Result>) => Promise<Result>
  /** The record writer calls this in each transaction, for `runSave`. */
  deleteSavingInputs: (transaction: Queries) => Promise<void>
  /** Marks the form as open, and returns the function that marks it as closed. */
  registerOpenForm: (formKey: string) => () => void
  /**
   * Registers input that is still being captured, such as a running recording, by the function
   * that ends and stores it. Returns the function that unregisters it.
   */
  registerCapture: (flush: () => Promise<void>) => () => void
  /** Ends and stores the registered captures. Call it while their screens are still mounted. */
  flushCaptures: () => Promise<void>
  /** Writes the latest inputs to the database and stops writing. */
  close: () => Promise<void>
}

export function getFormKey({ formName, recordId, voiceNoteId, contactId }: FormTarget): string {
  return `${formName}/${recordId ?? voiceNoteId ?? contactId ?? 'new'}`
}

/** Counts the inputs whose form closed without a save or a discard. */
export function countInterruptedInputs({ inputs, openFormKeys }: UnsavedInputsState): number {
  return inputs.filter((input) => !openFormKeys.includes(getFormKey(input))).length
}

export async function readUnsavedInputs(queries: Queries): Promise<UnsavedInput[]> {
  return JSON.parse((await readValue(queries, STORAGE_KEY)) ?? '[]') as UnsavedInput[]
}

export async function loadUnsavedInputs(queries: Queries): Promise<UnsavedInputs> {
  const store = createStore<UnsavedInputsState>(() => ({ inputs: [], openFormKeys: [] }))
  store.setState({ inputs: await readUnsavedInputs(queries) })
  const getInputs = (): UnsavedInput[] => store.getState().inputs
  const captureFlushes = new Set<() => Promise<void>>()
  const savingFormKeys = new Set<string>()
  // Keystrokes during a write share the next one, so no debounce delays the last of them.
  const writer = createRetryingRunner(() =>
    writeValue(queries, STORAGE_KEY, JSON.stringify(getInputs())),
  )

  function setInputs(inputs: UnsavedInput[]): void {
    store.setState({ inputs })
    writer.requestRun()
  }

  function getInput(target: FormTarget): UnsavedInput | undefined {
    return getInputs().find((input) => getFormKey(input) === getFormKey(target))
  }

  function listOtherInputs(target: FormTarget): UnsavedInput[] {
    return getInputs().filter((input) => getFormKey(input) !== getFormKey(target))
  }

  return {
    store,
    get: getInput,
    set: (input) => setInputs([input, ...listOtherInputs(input)]),
    remove(target) {
      if (getInput(target)) setInputs(listOtherInputs(target))
    },
    removeForContacts(contactIds) {
      setInputs(getInputs().filter(({ contactId }) => !contactIds.includes(contactId ?? '')))
    },
    async runSave(target, save) {
      // A write that is still queued would store the input again after the save.
      await writer.run().catch(() => undefined)
      savingFormKeys.add(getFormKey(target))
      try {
        return await save()
      } catch (error) {
        writer.requestRun()
        throw error
      } finally {
        savingFormKeys.delete(getFormKey(target))
      }
    },
    async deleteSavingInputs(transaction) {
      if (savingFormKeys.size === 0) return
      const inputs = getInputs().filter((input) => !savingFormKeys.has(getFormKey(input)))
      await writeValue(transaction, STORAGE_KEY, JSON.stringify(inputs))
    },
    registerOpenForm(formKey) {
      store.setState(({ openFormKeys }) => ({ openFormKeys: [...openFormKeys, formKey] }))
      return () =>
        store.setState(({ openFormKeys }) => ({
          openFormKeys: openFormKeys.filter((key) => key !== formKey),
        }))
    },
    registerCapture(flush) {
      captureFlushes.add(flush)
      return () => void captureFlushes.delete(flush)
    },
    async flushCaptures() {
      await Promise.allSettled([...captureFlushes].map((flush) => flush()))
    },
    async close() {
      // A failed write must not prevent the account from closing.
      await writer.run().catch(() => undefined)
      writer.stop()
    },
  }
}
