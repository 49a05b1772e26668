import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import silenceFile from '@assets/sounds/silence.wav';
import toneFile from '@assets/sounds/tone.wav';
import { logged } from '@/lib/log';
import { oneAtATime } from '@/lib/one-at-a-time';
import { ringDueAlarms } from '@/lib/scheduler';
import { createSound, type Sound } from './sound';

/** At 80 km/h an alarm that waits for the next beat is at most 2 m late. */
const BEAT_MS = 100;
const BEAT_LOST_MS = 1_000;
/** Only Android stops JavaScript timers while the screen is locked. */
const NEEDS_BEAT = Platform.OS === 'android';

let silence: Sound | undefined;
let tone: Sound | undefined;
const wanted = { talking: false, beating: false };
let lastBeatMs = 0;
const inTurn = oneAtATime();

/**
 * expo-speech sets up no audio session and asks for no focus, so a loop of silence does both while
 * the voice talks. The same loop's status events come from native code, and keep arriving in a
 * tunnel with the screen locked, when nothing else does.
 */
const silencePlayer = () =>
  (silence ??= createSound(silenceFile, {
    loop: true,
    updateInterval: BEAT_MS,
    onStatus({ playing }) {
      if (playing) lastBeatMs = Date.now();
      ringDueAlarms();
    },
  }));

const setMode = (ducking: boolean) =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: ducking ? 'duckOthers' : 'mixWithOthers',
  });

/**
 * Android takes focus when a player starts and gives it back only once all have stopped. iOS shuts
 * the session 100 ms after any pause unless a player is audible by then, and the voice with it.
 */
async function applyWanted() {
  const player = silencePlayer();
  if (Platform.OS === 'android' || !wanted.talking) player.pause();
  await setMode(wanted.talking);
  if (wanted.talking || wanted.beating) player.play();
}

/** A session that the system refuses, as during a call, must not keep the voice from trying. */
const enqueue = (change: () => Promise<void>) =>
  inTurn(change).catch(logged('change the audio session'));

/** Also while the phone rings. Our patch of expo-audio adds the function. */
export const isInCall = () => (AudioModule as unknown as { isInCall(): boolean }).isInCall();

/** Lowers the radio and lets the voice through silent mode. Resolves once it may begin. */
export function setTalking(talking: boolean): Promise<void> {
  wanted.talking = talking;
  return enqueue(applyWanted);
}

/** Keeps alarms ringing while the phone is locked. */
export function setBeating(beating: boolean) {
  if (!NEEDS_BEAT) return;
  wanted.beating = beating;
  if (!wanted.talking) void enqueue(applyWanted);
}

/**
 * Whether neither a timer nor the beat can be counted on. A call or another app may have stopped
 * the beat, so this also starts it again.
 */
export function checkTimersFrozen(): boolean {
  if (!wanted.beating || Date.now() - lastBeatMs < BEAT_LOST_MS) return false;
  if (!wanted.talking) void enqueue(applyWanted);
  return AppState.currentState !== 'active';
}

export function playTone(volume: number) {
  void enqueue(async () => {
    await setMode(wanted.talking);
    tone ??= createSound(toneFile, {
      loop: false,
      // A tone that outlasted the voice has kept the focus.
      onStatus: ({ didJustFinish }) =>
        didJustFinish && !wanted.talking && void enqueue(applyWanted),
    });
    tone.volume = volume;
    await tone.seekTo(0);
    tone.play();
  });
}
