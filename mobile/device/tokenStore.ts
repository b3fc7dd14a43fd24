import * as SecureStore from 'expo-secure-store'
import type { TokenStore } from '@/ports'

const KEY = 'session'

const clear = (): Promise<void> => SecureStore.deleteItemAsync(KEY).catch(() => undefined)

const tokenStore: TokenStore = {
  // After a restore from backup the entry is there but its key is not. It must go, or the next write fails too.
  read: () => SecureStore.getItemAsync(KEY).catch(() => clear().then(() => null)),
  write: (token) => SecureStore.setItemAsync(KEY, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear,
}

export default tokenStore
