import type { Language } from './languages';
import { loadOfficeTexts } from './office-texts';

const APP_TEXTS: Record<Language, () => Promise<{ default: Record<string, object> }>> = {
  cs: () => import('../locales/cs'),
  de: () => import('../locales/de'),
  en: () => import('../locales/en'),
  es: () => import('../locales/es'),
  fr: () => import('../locales/fr'),
  hu: () => import('../locales/hu'),
  it: () => import('../locales/it'),
  lt: () => import('../locales/lt'),
  nl: () => import('../locales/nl'),
  pl: () => import('../locales/pl'),
  ro: () => import('../locales/ro'),
  uk: () => import('../locales/uk'),
};

/** A language's texts by namespace. Only the language in use is loaded. */
export async function loadTexts(language: Language): Promise<Record<string, object>> {
  const [app, office] = await Promise.all([APP_TEXTS[language](), loadOfficeTexts(language)]);
  return { ...app.default, ...office };
}
