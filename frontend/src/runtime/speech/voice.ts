import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { store } from '@/store';
import { playTone, setTalking } from './audio-session';
import { lacksVoice } from './installed-voices';
import { baseLanguage } from './official-text';
import { VoiceQueue } from './voice-queue';

const settings = () => store.getState().settings;

let sessionReady = Promise.resolve();
/** Counts utterances and stops, so that one stopped before it began stays unspoken. */
let latest = 0;

/** The app's one voice. */
export const voice = new VoiceQueue({
  isOn: () => settings().voiceOn && settings().volume > 0,
  speak({ text, language }, report) {
    const utterance = ++latest;
    const fail = () => report('failed');
    sessionReady
      .then(() => {
        if (utterance !== latest) return;
        Speech.speak(text, {
          language: Platform.OS === 'android' ? baseLanguage(language) : language,
          volume: settings().volume,
          // Without its voice a text is read in another language's, which nobody can rely on.
          onDone: () => report(lacksVoice(language) ? 'failed' : 'spoken'),
          onStopped: fail,
          onError: fail,
        });
      })
      .catch(fail);
  },
  stop() {
    latest += 1;
    void Speech.stop();
  },
  tone: () => playTone(settings().volume),
  setBusy(busy) {
    sessionReady = setTalking(busy);
  },
});
