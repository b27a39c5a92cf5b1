const SESSION_KEY = 'kitted.session';

/** Holds the serialised session in localStorage, as expo-secure-store has no web implementation. */
export const sessionStore = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (sessionJson) => localStorage.setItem(SESSION_KEY, sessionJson),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};
