import type { SecretStorage } from './platform'

export function createSecretStorage(key: string): SecretStorage {
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    clear: async () => localStorage.removeItem(key),
  }
}
