import { useStore } from 'zustand'

import { useAccount } from '@/hooks/session/useAccount'
import { countInterruptedInputs } from '@/services/forms/unsavedInputs'
import type { UnsavedInput } from '@/types/forms'

/** The latest input comes first. */
export function useUnsavedInputs(): UnsavedInput[] {
  return useStore(useAccount().unsavedInputs.store, (state) => state.inputs)
}

export function useInterruptedInputCount(): number {
  return useStore(useAccount().unsavedInputs.store, countInterruptedInputs)
}
