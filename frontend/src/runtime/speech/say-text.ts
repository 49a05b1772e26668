import { currentWording } from './current-wording';
import { voice } from './voice';

/** Says one of the app's own texts, in its turn. */
export const sayText = (text: string) =>
  voice.say({ rank: 'first', next: () => currentWording().phrase(text) });
