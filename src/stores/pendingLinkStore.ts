import { create } from 'zustand'

/**
 * What to open after sign-in: a link's path, or the start screen if `path` is undefined. Null when
 * no sign-in is under way. It is a store because the whole tree remounts with the account.
 */
export const usePendingLinkStore = create<{ link: { path?: string } | null }>(() => ({
  link: null,
}))
