import type { Language } from './languages';

const files = require.context('../locales', true, /\/(office|editor|ruleEditor)\.json$/, 'lazy');

export async function loadOfficeTexts(language: Language): Promise<Record<string, object>> {
  const load = (namespace: string) => files<Promise<object>>(`./${language}/${namespace}.json`);
  const [office, editor, ruleEditor] = await Promise.all([
    load('office'),
    load('editor'),
    load('ruleEditor'),
  ]);
  return { office, editor, ruleEditor };
}
