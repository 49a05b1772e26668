import { baseLanguage } from '@otn/voice';
import * as Speech from 'expo-speech';
import { setAlarm } from '@/lib/scheduler';

/** A device without any voice never answers. */
const ANSWER_MS = 3_000;

let installed: Set<string> | null = null;

/** Asks the device which languages it can speak. */
export async function findVoices(): Promise<Set<string>> {
  const voices = await new Promise<Speech.Voice[]>((resolve) => {
    const cancel = setAlarm(ANSWER_MS, () => resolve([]));
    Speech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(cancel);
  });
  const languages = new Set(voices.map(({ language }) => baseLanguage(language)));
  installed = languages.size > 0 ? languages : null;
  return languages;
}

/** True only where the device has listed its voices, and this language is not among them. */
export const lacksVoice = (language: string) => installed?.has(baseLanguage(language)) === false;
