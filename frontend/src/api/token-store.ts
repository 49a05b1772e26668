import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// A locked iPhone has to send trip records too.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (json: string) => SecureStore.setItemAsync(KEY, json, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
