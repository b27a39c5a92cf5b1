import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'kitted.session';
// Keeps the token out of iOS backups that are restored to another phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Holds the serialised session in the Keychain or Keystore. */
export const sessionStore = {
  read: () => SecureStore.getItemAsync(SESSION_KEY),
  write: (sessionJson) => SecureStore.setItemAsync(SESSION_KEY, sessionJson, STORE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
