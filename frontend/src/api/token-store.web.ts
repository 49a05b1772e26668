const KEY = 'tokens';

/** A browser has no keychain. The page's content security policy keeps foreign scripts out. */
export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (json: string) => localStorage.setItem(KEY, json),
  clear: async () => localStorage.removeItem(KEY),
};
