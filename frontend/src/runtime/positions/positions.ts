import type { Fix } from '@otn/guidance';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { logged } from '@/lib/log';
import { setAlarm } from '@/lib/scheduler';
import { setBeating } from '@/runtime/speech/audio-session';
import { voice } from '@/runtime/speech/voice';
import { startBackgroundPositions, stopBackgroundPositions } from './background-positions';

const OPTIONS = {
  // Android's `Highest` drops fixes under 25 m apart, so crawling would read as lost GPS.
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  // With Google's network location off, Android would ask for it and give no fix after a "No".
  mayShowUserSettingsDialog: false,
  // The same wish, as a browser spells it.
  enableHighAccuracy: true,
};

const RECHECK_MS = 1_000;

const followers = new Set<(fixes: Fix[]) => void>();
let watch: Location.LocationSubscription | undefined;
let returns: { remove(): void } | undefined;
let cancelRecheck: (() => void) | undefined;
let changes = Promise.resolve();

/** The watcher and the background task report the same fixes. The engine takes each once. */
export function deliverLocations(locations: Location.LocationObject[]) {
  if (locations.length === 0) return;
  const fixes = locations.map(({ coords, timestamp }) => ({
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    headingDeg: coords.heading,
  }));
  [...followers].forEach((follower) => follower(fixes));
}

async function switchOn() {
  returns ??= AppState.addEventListener('change', (state) => {
    if (state === 'active') void syncReceiver();
  });
  // The watcher is the quicker of the two while the app is visible.
  watch ??= await Location.watchPositionAsync(OPTIONS, (location) => deliverLocations([location]));
  await startBackgroundPositions(OPTIONS);
}

async function switchOff() {
  watch?.remove();
  returns?.remove();
  watch = returns = undefined;
  await stopBackgroundPositions();
}

/**
 * Runs the receiver while somebody follows it. What the system refuses now is tried again
 * when the app next comes into view; until then the driver sees and hears that GPS is missing.
 */
export function syncReceiver() {
  changes = changes
    .then(() => {
      // The receiver keeps a locked phone awake, which the voice needs for what it still owes.
      if (followers.size === 0 && watch && voice.isBusy) {
        cancelRecheck?.();
        cancelRecheck = setAlarm(RECHECK_MS, () => void syncReceiver());
        return;
      }
      setBeating(followers.size > 0);
      return followers.size > 0 ? switchOn() : switchOff();
    })
    .catch(logged('switch the receiver'));
  return changes;
}

export const isFollowed = () => followers.size > 0;

/** Follows the vehicle, with the screen locked too. Returns the way to stop. */
export function followPositions(follower: (fixes: Fix[]) => void): () => void {
  followers.add(follower);
  if (followers.size === 1) void syncReceiver();
  return () => {
    if (followers.delete(follower) && followers.size === 0) void syncReceiver();
  };
}
