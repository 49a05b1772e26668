import { wordingFor, type Wording } from '@otn/voice';
import { i18n } from '@/i18n/instance';
import { store } from '@/store';

const made: Record<string, Wording> = {};

/** In the user's language and units as they are now. */
export function currentWording() {
  const { language } = i18n;
  const { units } = store.getState().settings;
  const texts = () => i18n.getResourceBundle(language, 'speech');
  return (made[`${language} ${units}`] ??= wordingFor(language, texts(), units));
}
