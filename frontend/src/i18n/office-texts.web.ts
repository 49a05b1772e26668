import type { Language } from './languages';

const files = require.context(
  '../locales',
  true,
  /\/(office|editor|ruleEditor|checking|words)\.json$/,
  'lazy',
);
/** The report on screen is worded as it is on paper. */
const papers = require.context('../../../packages/domain/locales/papers', false, /\.json$/, 'lazy');

export async function loadOfficeTexts(language: Language): Promise<Record<string, object>> {
  const paths = files.keys().filter((path) => path.startsWith(`./${language}/`));
  const load = async (path: string) => [
    /(\w+)\.json$/.exec(path)![1],
    await files<Promise<object>>(path),
  ];
  const [labels, ...others] = await Promise.all([
    papers<Promise<object>>(`./${language}.json`),
    ...paths.map(load),
  ]);
  return { ...Object.fromEntries(others), papers: labels };
}
