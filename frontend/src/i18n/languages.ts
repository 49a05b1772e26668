/** Each language under its own name, so that a user finds it whatever the app is set to. */
export const LANGUAGE_NAMES = {
  cs: 'Čeština',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  lt: 'Lietuvių',
  hu: 'Magyar',
  nl: 'Nederlands',
  pl: 'Polski',
  ro: 'Română',
  uk: 'Українська',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const isLanguage = (code: string | null | undefined): code is Language =>
  Object.keys(LANGUAGE_NAMES).includes(code ?? '');
