import { create } from 'zustand'

/** The height of the focused screen's footer above the safe area, which the snackbar clears. */
export const useFooterStore = create<{ height: number }>(() => ({ height: 0 }))
