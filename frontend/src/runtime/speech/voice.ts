import { baseLanguage, VoiceQueue, type Speaker } from '@otn/voice';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { vibrateAlarm } from '@/lib/haptics';
import { setAlarm } from '@/lib/scheduler';
import { store } from '@/store';
import { paceLearned } from '@/store/slices/pace.slice';
import { checkTimersFrozen, isInCall, playTone, setTalking } from './audio-session';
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

/** Neither system tells of a call, so the voice looks this often while it talks or is held. */
const LOOK_EVERY_MS = 500;
let isHeld = false;
let cancelLook: (() => void) | undefined;

/** Holds the voice for the time of a phone call, and says whether there is one. */
function lookForCall(): boolean {
  const wasHeld = isHeld;
  isHeld = isInCall();
  cancelLook?.();
  if (isHeld || voice.isBusy) cancelLook = setAlarm(LOOK_EVERY_MS, lookForCall);
  if (isHeld && !wasHeld) voice.hold();
  if (wasHeld && !isHeld) voice.release();
  return isHeld;
}

const speaker: Speaker = {
  isOn: () => settings().voiceOn && settings().volume > 0,
  speak({ text, language }, report) {
    const utterance = ++latest;
    // A call ends an utterance in any of these ways, and then none of them counts.
    const end: typeof report = (outcome) => void (lookForCall() || report(outcome));
    const fail = () => end('failed');
    sessionReady
      .then(() => {
        if (utterance !== latest || lookForCall()) return;
        Speech.speak(text, {
          language: Platform.OS === 'android' ? baseLanguage(language) : language,
          volume: settings().volume,
          // Without its voice a text is read in another language's, which nobody can rely on.
          onDone: () => end(lacksVoice(language) ? 'failed' : 'spoken'),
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
  tone() {
    playTone(settings().volume);
    if (isHeld) vibrateAlarm();
  },
  setBusy(busy) {
    sessionReady = busy ? setTalking(true).then(opened) : setTalking(false);
  },
};

/** The app's one voice. */
export const voice = new VoiceQueue(
  speaker,
  { now: () => Date.now(), after: setAlarm },
  { get: () => store.getState().pace, set: (ratios) => store.dispatch(paceLearned(ratios)) },
);
