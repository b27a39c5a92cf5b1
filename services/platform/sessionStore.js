import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'kitted.session';

/** Holds the serialised session in the Keychain or Keystore. */
export const sessionStore = {
  read: () => SecureStore.getItemAsync(SESSION_KEY),
  write: (sessionJson) => SecureStore.setItemAsync(SESSION_KEY, sessionJson),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
