import type { Page } from '@playwright/test';

export interface Utterance {
  text: string;
  language: string;
  volume: number;
  /** On the page's clock. */
  atMs: number;
}

interface Options {
  /** The languages that the browser has a voice for. */
  voices?: string[];
  utteranceMs?: number;
}

const LANGUAGES = ['de', 'en', 'pl', 'nl', 'fr', 'it', 'es', 'cs', 'ro', 'hu', 'lt', 'uk'];

/**
 * Records what is handed to the browser's speech engine, across reloads. Headless Chromium has no
 * voices, so this also plays the engine's part. Call it before the page loads.
 */
export async function listenToSpeech(page: Page, options: Options = {}) {
  await page.addInitScript(
    ({ voices = [], utteranceMs = 30 }: Options) => {
      let timer;
      Object.assign(window.speechSynthesis, {
        getVoices: () => voices.map((lang) => ({ lang, name: lang, voiceURI: lang })),
        cancel: () => clearTimeout(timer),
        speak(utterance) {
          const { text, lang: language, volume } = utterance;
          const heard = JSON.parse(sessionStorage.heard ?? '[]');
          heard.push({ text, language, volume, atMs: Date.now() });
          sessionStorage.heard = JSON.stringify(heard);
          utterance.onstart?.({});
          timer = setTimeout(() => utterance.onend?.({}), utteranceMs);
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
