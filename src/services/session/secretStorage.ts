import * as SecureStore from 'expo-secure-store'

import type { SecretStorage } from './platform'

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createSecretStorage(key: string): SecretStorage {
  return {
    read: () => SecureStore.getItemAsync(key, OPTIONS),
    write: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
  }
}
