import { Asset } from 'expo-asset';
import silenceFile from '@assets/sounds/silence.wav';
import toneFile from '@assets/sounds/tone.wav';
import { logged } from '@/lib/log';

const soundOf = (file: number) => new Audio(Asset.fromModule(file).uri);

/** A browser refuses sound until the page has been touched. The card still shows. */
const play = (sound: HTMLAudioElement) => void sound.play().catch(logged('play a sound'));

let silence: HTMLAudioElement | undefined;

/** A loop of silence has a Bluetooth speaker awake before the first word. */
export async function setTalking(talking: boolean) {
  silence ??= Object.assign(soundOf(silenceFile), { loop: true });
  if (talking) play(silence);
  else silence.pause();
}

export const playTone = (volume: number) => play(Object.assign(soundOf(toneFile), { volume }));

/** A page's timers keep running, and it cannot learn of a call. */
export const setBeating = (_beating: boolean) => {};
export const checkTimersFrozen = () => false;
export const isInCall = () => false;
