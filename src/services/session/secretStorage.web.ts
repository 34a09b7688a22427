import type { SecretStorage } from './platform'

const KEY = 'warmlist.session'

export const secretStorage: SecretStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
}
