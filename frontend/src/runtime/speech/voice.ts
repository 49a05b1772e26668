import { baseLanguage, VoiceQueue, type Speaker } from '@otn/voice';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { setAlarm } from '@/lib/scheduler';
import { store } from '@/store';
import { checkTimersFrozen, playTone, setTalking } from './audio-session';
import { lacksVoice } from './installed-voices';

const settings = () => store.getState().settings;

/** A Bluetooth speaker swallows about this much of what wakes it, so silence goes first. */
const OPENING_MS = 400;
const opened = () =>
  // Where the silence does not play, nothing would end the wait either.
  checkTimersFrozen() ? undefined : new Promise<void>((done) => void setAlarm(OPENING_MS, done));

let sessionReady = Promise.resolve();
/** Counts utterances and stops, so that one stopped before it began stays unspoken. */
let latest = 0;

const speaker: Speaker = {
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
    sessionReady = busy ? setTalking(true).then(opened) : setTalking(false);
  },
};

/** The app's one voice. */
export const voice = new VoiceQueue(speaker, { now: () => Date.now(), after: setAlarm });
