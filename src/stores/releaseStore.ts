import { create } from 'zustand'

/** `loadUpdate` is set once the desktop client has downloaded a newer release. */
export const useReleaseStore = create<{ loadUpdate: (() => void) | null }>(() => ({
  loadUpdate: null,
}))
