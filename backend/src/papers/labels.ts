import type { PartHead } from '@otn/domain';
import { ENGLISH, TEXTS } from './texts';

export const fill = (text: string, values: Record<string, unknown>) =>
  text.replace(/{{(\w+)}}/g, (_, name: string) => `${values[name]}`);

/** A language's texts, with the English one wherever it has none. */
function over<Texts>(english: Texts, texts: unknown): Texts {
  if (typeof english === 'string' || !texts) return (texts ?? english) as Texts;
  const entries = Object.entries(english as object).map(([key, each]) => [
    key,
    over(each, Reflect.get(texts as object, key)),
  ]);
  return Object.fromEntries(entries);
}

/** For a language tag such as `de-AT`. A language that the app does not have gets English. */
export function labelsFor(tag: string) {
  const language = tag.split('-')[0]!.toLowerCase();
  const texts = over(ENGLISH, TEXTS.get(language));
  const locale = language !== 'en' && TEXTS.has(language) ? language : 'en-GB';
  return {
    ...texts,
    locale,
    /** Where the comma is the decimal sign, Excel expects semicolons. */
    csvSeparator: (0.5).toLocaleString(locale).includes(',') ? ';' : ',',
    page: (page: number, pages: number) => fill(texts.page, { page, pages }),
    outOf: (part: number, total: number) => fill(texts.outOf, { part, total }),
  };
}

export type Labels = ReturnType<typeof labelsFor>;

export const partTitle = ({ label, name, loaded }: PartHead, labels: Labels) =>
  [label, loaded ? labels.loaded : labels.empty, name].filter(Boolean).join(' · ');
