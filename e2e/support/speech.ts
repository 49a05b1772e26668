import type { Page } from '@playwright/test';

export interface Utterance {
  text: string;
  language: string;
  volume: number;
  /** On the page's clock. */
  atMs: number;
  /** Absent if it was cut off. */
  endMs?: number;
}

interface Options {
  /** The languages that the browser has a voice for. */
  voices?: string[];
  utteranceMs?: number;
  /** Instead, utterances take as long as a voice would, counted in the seconds of `installGps`. */
  lettersPerS?: number;
}

const LANGUAGES = ['de', 'en', 'pl', 'nl', 'fr', 'it', 'es', 'cs', 'ro', 'hu', 'lt', 'uk'];

/**
 * Records what is handed to the browser's speech engine, across reloads. Headless Chromium has no
 * voices, so this also plays the engine's part. Call it before the page loads.
 */
export async function listenToSpeech(page: Page, options: Options = {}) {
  await page.addInitScript(
    ({ voices = [], utteranceMs = 30, lettersPerS }: Options) => {
      let timer;
      let onSecond;
      addEventListener('gpssecond', () => onSecond?.());
      Object.assign(window.speechSynthesis, {
        getVoices: () => voices.map((lang) => ({ lang, name: lang, voiceURI: lang })),
        cancel: () => (clearTimeout(timer), (onSecond = undefined)),
        speak(utterance) {
          const { text, lang: language, volume } = utterance;
          const heard = JSON.parse(sessionStorage.heard ?? '[]');
          const said: Utterance = { text, language, volume, atMs: Date.now() };
          sessionStorage.heard = JSON.stringify([...heard, said]);
          utterance.onstart?.({});
          const end = () => {
            onSecond = undefined;
            const all = JSON.parse(sessionStorage.heard ?? '[]');
            Object.assign(all.at(-1) ?? {}, { endMs: Date.now() });
            sessionStorage.heard = JSON.stringify(all);
            utterance.onend?.({});
          };
          if (!lettersPerS) return void (timer = setTimeout(end, utteranceMs));
          const letters = text.replace(/\d/g, 'number').length;
          onSecond = () => Date.now() - said.atMs >= (1000 * letters) / lettersPerS && end();
        },
      });
    },
    { voices: LANGUAGES, ...options },
  );
  const utterances = (): Promise<Utterance[]> =>
    page.evaluate(() => JSON.parse(sessionStorage.heard ?? '[]'));
  return {
    utterances,
    texts: async () => (await utterances()).map(({ text }) => text),
    clear: () => page.evaluate(() => sessionStorage.removeItem('heard')),
  };
}
