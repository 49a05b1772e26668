import { limitIn, METRES_PER_MILE, METRES_PER_YARD, type Units } from '@otn/domain';
import { createInstance } from 'i18next';
import type english from '../../locales/en.json';

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type KeysOf<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? Singular<Key>
    : `${Key}.${KeysOf<Node[Key]>}`;
}[keyof Node & string];

/** A key of `locales/en.json`. */
export type SpeechKey = KeysOf<typeof english>;
export type Values = Record<string, string | number>;

/** Nearer than this, a distance would be out of date before it is said. */
export const HERE_M = 15;

function roundDistance(metres: number, units: Units) {
  const metric = units === 'metric';
  const short = metric ? metres : metres / METRES_PER_YARD;
  if (short < 995) {
    const count = short < 20 ? Math.round(short) : Math.round(short / 10) * 10;
    return { unit: metric ? 'metres' : 'yards', count } as const;
  }
  const long = metres / (metric ? 1000 : METRES_PER_MILE);
  const count = long < 10 ? Math.round(long * 10) / 10 : Math.round(long);
  return { unit: metric ? 'kilometres' : 'miles', count } as const;
}

/** One language's texts, and its words for distances and speeds. */
export function phrasebookFor(language: string, texts: object, units: Units) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: texts } },
    initAsync: false,
    fallbackLng: false,
    interpolation: { escapeValue: false },
  });
  const translate = i18n.t as (key: string, values?: Values) => string;
  // A look-up costs ten times an engine step, and the planner asks for the same few all night.
  const known = new Map<string, string>();

  function t(key: SpeechKey, values?: Values): string {
    const id = values ? `${key} ${Object.values(values).join(' ')}` : key;
    let text = known.get(id);
    if (text === undefined) known.set(id, (text = translate(key, values)));
    return text;
  }

  function distance(sense: 'ahead' | 'behind' | 'length', metres: number) {
    const { unit, count } = roundDistance(metres, units);
    return t(`${sense}.${unit}`, { count });
  }

  return {
    language,
    t,
    distance,
    place: (aheadM: number) =>
      Math.abs(aheadM) <= HERE_M
        ? t('now')
        : distance(aheadM > 0 ? 'ahead' : 'behind', Math.abs(aheadM)),
    speed: (limitKmh: number) =>
      t(units === 'metric' ? 'speed.kmh' : 'speed.mph', { count: limitIn(units, limitKmh) }),
  };
}

export type Phrasebook = ReturnType<typeof phrasebookFor>;

/** Empty if there are no parts. */
export function sentence(...parts: (string | false | undefined)[]): string {
  const text = parts.filter(Boolean).join(', ');
  return text && `${text[0]!.toUpperCase()}${text.slice(1)}.`;
}

export const sentences = (...all: (string | false | undefined)[]) => all.filter(Boolean).join(' ');
