import { franc } from 'franc-min';

/** ISO 639-3, as franc names them: the languages of European permits that it knows. */
const KNOWN = 'deu eng nld fra ita spa por pol ces hun ron bul hrv swe tur'.split(' ');
/** On fewer letters than this, a guess is too often wrong. */
const SHORTEST = 120;

const tagOf = (code: string) => new Intl.Locale(code).language;

/** The languages offered for reading a condition aloud. */
export const CONDITION_LANGUAGES = [
  ...KNOWN.map(tagOf),
  ...'da fi nb sk sl et lv lt el'.split(' '),
];

export function guessLanguage(text: string): string | undefined {
  const code = franc(text, { only: KNOWN, minLength: SHORTEST });
  return code === 'und' ? undefined : tagOf(code);
}
