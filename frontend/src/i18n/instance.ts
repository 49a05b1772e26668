import './plural-rules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { loadTexts } from './catalogues';
import { isLanguage, type Language } from './languages';

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  defaultNS: 'common',
  fallbackLng: false,
  // React escapes what it shows, and the voice must not read out entities.
  interpolation: { escapeValue: false },
});

export const deviceLanguage = (): Language =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isLanguage) ?? 'en';

let wanted: Language | undefined;

export async function applyLanguage(language: Language) {
  wanted = language;
  if (!i18n.hasResourceBundle(language, 'common')) {
    for (const [namespace, texts] of Object.entries(await loadTexts(language))) {
      i18n.addResourceBundle(language, namespace, texts);
    }
  }
  if (wanted === language && i18n.language !== language) await i18n.changeLanguage(language);
}
