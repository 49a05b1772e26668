import { Asset } from 'expo-asset';
import toneFile from '@assets/sounds/tone.wav';
import { logged } from '@/lib/log';

/** A page has no audio session to set up, and its timers keep running. */
export const setTalking = async (_talking: boolean) => {};
export const setBeating = (_beating: boolean) => {};
export const checkTimersFrozen = () => false;

export function playTone(volume: number) {
  const tone = new Audio(Asset.fromModule(toneFile).uri);
  tone.volume = volume;
  // A browser refuses sound until the page has been touched. The card still shows.
  tone.play().catch(logged('play the tone'));
}
