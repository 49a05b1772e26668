import type { Language } from './languages';

const files = require.context(
  '../locales',
  true,
  /\/(office|editor|ruleEditor|checking|words)\.json$/,
  'lazy',
);

export async function loadOfficeTexts(language: Language): Promise<Record<string, object>> {
  const paths = files.keys().filter((path) => path.startsWith(`./${language}/`));
  const load = async (path: string) => [
    /(\w+)\.json$/.exec(path)![1],
    await files<Promise<object>>(path),
  ];
  return Object.fromEntries(await Promise.all(paths.map(load)));
}
