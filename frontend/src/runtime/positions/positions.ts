import type { Fix } from '@otn/guidance';
import type { LocationObject } from 'expo-location';
import { AppState } from 'react-native';
import { i18n } from '@/i18n/instance';
import { logFailure, logged } from '@/lib/log';
import { observable } from '@/lib/observable';
import { oneAtATime } from '@/lib/one-at-a-time';
import { setAlarm } from '@/lib/scheduler';
import { setBeating } from '@/runtime/speech/audio-session';
import { currentWording } from '@/runtime/speech/current-wording';
import { voice } from '@/runtime/speech/voice';
import { startReceiver, stopReceiver } from './receiver';
import { dismissNotice, showAtRisk, startWatchdog, stopWatchdog } from './watchdog';

const RECHECK_MS = 1_000;

const followers = new Set<(fixes: Fix[]) => void>();
const inTurn = oneAtATime();
let returns: { remove(): void } | undefined;
let cancelRecheck: (() => void) | undefined;

/**
 * Guidance runs out of view and the system has refused its service, as when Android has brought
 * back a killed process. Positions may then dry up at any moment, until the app is opened.
 */
export const isAtRisk = observable(false);

/** The watcher and the background task report the same fixes. The engine takes each once. */
export function deliverLocations(locations: LocationObject[]) {
  if (locations.length === 0) return;
  const fixes = locations.map(({ coords, timestamp }) => ({
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    headingDeg: coords.heading,
  }));
  for (const follower of [...followers]) {
    try {
      follower(fixes);
    } catch (error) {
      // Thrown out of a native event, it would end the app.
      logFailure('follow a position', error);
    }
  }
}

function noteRisk(isRisky: boolean) {
  if (isRisky === isAtRisk.get()) return;
  isAtRisk.set(isRisky);
  if (!isRisky) return;
  showAtRisk();
  voice.say({
    rank: 'first',
    next: () => currentWording().phrase(i18n.t('drive:atRisk.spoken')),
  });
}

async function switchOn() {
  returns ??= AppState.addEventListener('change', (state) => {
    if (state === 'active') void syncReceiver();
  });
  startWatchdog();
  try {
    await startReceiver((location) => deliverLocations([location]));
    noteRisk(false);
    dismissNotice();
  } catch (error) {
    noteRisk(AppState.currentState !== 'active');
    throw error;
  }
}

async function switchOff() {
  returns?.remove();
  returns = undefined;
  noteRisk(false);
  stopWatchdog();
  await stopReceiver();
}

/**
 * Runs the receiver while somebody follows it. What the system refuses now is tried again when the
 * app next comes into view.
 */
export const syncReceiver = () =>
  inTurn(async () => {
    cancelRecheck?.();
    // The receiver keeps a locked phone awake, which the voice needs for what it still owes.
    if (!isFollowed() && returns && voice.isBusy) {
      cancelRecheck = setAlarm(RECHECK_MS, () => void syncReceiver());
      return;
    }
    setBeating(isFollowed());
    await (isFollowed() ? switchOn() : switchOff());
  }).catch(logged('switch the receiver'));

/** Resolves once the changes that were asked of the receiver so far are made. */
export const receiverSettled = () => inTurn(async () => {});

export const isFollowed = () => followers.size > 0;

/** Follows the vehicle, with the screen locked too. Returns the way to stop. */
export function followPositions(follower: (fixes: Fix[]) => void): () => void {
  followers.add(follower);
  if (followers.size === 1) void syncReceiver();
  return () => {
    if (followers.delete(follower) && followers.size === 0) void syncReceiver();
  };
}
