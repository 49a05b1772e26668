import { Asset } from 'expo-asset';
import silenceFile from '@assets/sounds/silence.wav';
import toneFile from '@assets/sounds/tone.wav';
import { logged } from '@/lib/log';
import { onFirstTap } from './first-tap.web';

const soundOf = (file: number) => new Audio(Asset.fromModule(file).uri);

/** A browser refuses sound until the page has been touched. The card still shows. */
const play = (sound: HTMLAudioElement) => void sound.play().catch(logged('play a sound'));

// Fetched at once, since the network may be gone by the time of the first alarm.
const silence = Object.assign(soundOf(silenceFile), { loop: true });
const tone = soundOf(toneFile);

// Other browsers take any tap as leave to be heard. WebKit, which is every browser on iOS, drops all
// speech until one utterance has begun inside a tap, and wants the same of each audio element.
onFirstTap(() => {
  if (!navigator.vendor.startsWith('Apple')) return;
  window.speechSynthesis?.speak(new SpeechSynthesisUtterance(''));
  for (const sound of [silence, tone]) sound.load();
});

/** A loop of silence has a Bluetooth speaker awake before the first word. */
export async function setTalking(talking: boolean) {
  if (talking) play(silence);
  else silence.pause();
}

export const playTone = (volume: number) => play(Object.assign(tone, { volume, currentTime: 0 }));

/** A page's timers keep running, and it cannot learn of a call. */
export const setBeating = (_beating: boolean) => {};
export const checkTimersFrozen = () => false;
export const isInCall = () => false;
