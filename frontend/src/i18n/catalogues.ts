import type { Language } from './languages';
import { loadOfficeTexts } from './office-texts';

const APP_TEXTS: Record<Language, () => Promise<{ default: Record<string, object> }>> = {
  de: () => import('../locales/de'),
  en: () => import('../locales/en'),
};

/** A language's texts by namespace. Only the language in use is loaded. */
export async function loadTexts(language: Language): Promise<Record<string, object>> {
  const [app, office] = await Promise.all([APP_TEXTS[language](), loadOfficeTexts(language)]);
  return { ...app.default, ...office };
}
