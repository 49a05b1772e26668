import type { Language } from './languages';

const files = require.context('../locales', true, /\/(office|editor)\.json$/, 'lazy');

export async function loadOfficeTexts(language: Language): Promise<Record<string, object>> {
  const load = (namespace: string) => files<Promise<object>>(`./${language}/${namespace}.json`);
  const [office, editor] = await Promise.all([load('office'), load('editor')]);
  return { office, editor };
}
