import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { applyLanguage, i18n } from '@/i18n/instance';
import { LANGUAGE_NAMES } from '@/i18n/languages';

const FOLDER = join(__dirname, '../src/locales');
const PLURAL = /(_ordinal)?_(zero|one|two|few|many|other)$/;
const IN_PACKAGES: Record<string, string> = {
  'speech.json': 'voice/locales',
  'rules.json': 'domain/locales',
  'papers.json': 'domain/locales/papers',
};
const namespaces = [
  ...readdirSync(join(FOLDER, 'en')).filter((name) => name.endsWith('.json')),
  ...Object.keys(IN_PACKAGES),
];
const pathOf = (language: string, file: string) =>
  file in IN_PACKAGES
    ? require.resolve(`@otn/${IN_PACKAGES[file]}/${language}.json`)
    : join(FOLDER, language, file);

const flatten = (node: any, prefix = ''): [string, string][] =>
  Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const textsOf = (language: string, file: string) =>
  new Map(flatten(JSON.parse(readFileSync(pathOf(language, file), 'utf8'))));

/** A singular may spell its number out, so the count is not asked of it. */
const placeholdersOf = (key: string, text: string) =>
  [...new Set(text.match(/{{.*?}}/g))]
    .filter((name) => !(key.endsWith('_one') && /^{{count/.test(name)))
    .sort();

/** Each key that a language needs, with the English text whose placeholders it must have. */
function wantedKeys(language: string, english: Map<string, string>) {
  const wanted = new Map<string, string>();
  for (const [key, text] of english) {
    const [, ordinal = '', form] = PLURAL.exec(key) ?? [];
    if (!form || form === 'zero') wanted.set(key, text);
    else if (form === 'other') {
      const rules = new Intl.PluralRules(language, { type: ordinal ? 'ordinal' : 'cardinal' });
      for (const category of rules.resolvedOptions().pluralCategories) {
        wanted.set(key.replace(/other$/, category), text);
      }
    }
  }
  return wanted;
}

test('every folder of texts is a language on offer', () => {
  expect(readdirSync(FOLDER).sort()).toEqual(Object.keys(LANGUAGE_NAMES).sort());
});

describe.each(Object.keys(LANGUAGE_NAMES))('%s', (language) => {
  test('has every key, plural form and placeholder, and nothing else', () => {
    const faults = namespaces.flatMap((file) => {
      const texts = textsOf(language, file);
      const wanted = wantedKeys(language, textsOf('en', file));
      const extra = [...texts.keys()].filter((key) => !wanted.has(key));
      const wrong = [...wanted].flatMap(([key, english]) => {
        const text = texts.get(key);
        if (!text?.trim()) return `${key} is missing`;
        const needed = placeholdersOf(key, english).join();
        return placeholdersOf(key, text).join() === needed ? [] : `${key} needs [${needed}]`;
      });
      return [...wrong, ...extra.map((key) => `${key} is not in English`)].map(
        (fault) => `${file}: ${fault}`,
      );
    });
    expect(faults).toEqual([]);
  });

  test('loads on a phone, without the office', async () => {
    await applyLanguage(language as any);
    const absent = namespaces.filter(
      (file) => !i18n.hasResourceBundle(language, file.replace('.json', '')),
    );
    expect(absent).toEqual(
      ['checking', 'editor', 'office', 'ruleEditor', 'words', 'papers'].map(
        (name) => `${name}.json`,
      ),
    );
    expect(i18n.t('errors:locked', { count: 15 })).toContain('15');
  });
});
