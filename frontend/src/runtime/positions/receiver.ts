// A phone has two sources of positions. iOS delivers only to the background task once it is locked.
// On Android each event of the task is a job, which the system rations: there the watcher supplies
// the fixes, and the task holds the foreground service and stands in when the watcher goes quiet.
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';
import { i18n } from '@/i18n/instance';
import { logged } from '@/lib/log';
import { oneAtATime } from '@/lib/one-at-a-time';
import { setAlarm } from '@/lib/scheduler';

export const POSITION_TASK = 'guidance-positions';

const FIX_EVERY_MS = 1_000;
/** Also how soon the task brings back a process that was killed. */
const IDLE_TASK_EVERY_MS = 10_000;
/** The task takes over before the driver hears that GPS is weak. */
const QUIET_MS = 4_000;
const WATCH_AGAIN_MS = 30_000;

const OPTIONS = {
  // Android's `Highest` drops fixes under 25 m apart, so crawling would read as lost GPS.
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  // With Google's network location off, Android would ask for it and give no fix after a "No".
  mayShowUserSettingsDialog: false,
};

const inTurn = oneAtATime();
let listener: ((location: Location.LocationObject) => void) | undefined;
let watcher: Location.LocationSubscription | undefined;
let cancelQuiet: (() => void) | undefined;
let isWatcherQuiet = false;

function runTask({ withService }: { withService: boolean }) {
  const isIdle = Platform.OS === 'android' && !isWatcherQuiet;
  const foregroundService = {
    notificationTitle: i18n.t('drive:service.title'),
    notificationBody: i18n.t('drive:service.text'),
    // Swiping the app away must not end guidance.
    killServiceOnDestroy: false,
  };
  return Location.startLocationUpdatesAsync(POSITION_TASK, {
    ...OPTIONS,
    timeInterval: isIdle ? IDLE_TASK_EVERY_MS : FIX_EVERY_MS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS would stop at a long red light, and not start again by itself.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    ...(withService && { foregroundService }),
  });
}

/**
 * Out of view, Android takes new options only without the service among them, and leaves a running
 * service alone. That needs location "always". Without it the task keeps its pace.
 */
function noteQuiet(isQuiet: boolean) {
  if (isWatcherQuiet === isQuiet) return;
  isWatcherQuiet = isQuiet;
  inTurn(
    async () => listener && runTask({ withService: AppState.currentState === 'active' }),
  ).catch(logged("change the task's pace"));
}

/** A tunnel looks like a dead watcher, and does no harm: without fixes there are no jobs. */
function expectFixIn(delayMs: number) {
  cancelQuiet?.();
  cancelQuiet = setAlarm(delayMs, () => {
    noteQuiet(true);
    expectFixIn(WATCH_AGAIN_MS);
    inTurn(async () => listener && watch()).catch(logged('watch the position again'));
  });
}

async function watch() {
  const last = watcher;
  watcher = await Location.watchPositionAsync(
    { ...OPTIONS, timeInterval: FIX_EVERY_MS },
    (location) => {
      if (!listener) return;
      noteQuiet(false);
      expectFixIn(QUIET_MS);
      listener(location);
    },
  );
  if (last) last.remove();
  else expectFixIn(QUIET_MS);
}

/**
 * Rejects if positions would not go on with the screen locked. Android starts the service only
 * while the app is in view, so call it again whenever the app comes into view.
 */
export const startReceiver = (onLocation: (location: Location.LocationObject) => void) =>
  inTurn(async () => {
    listener = onLocation;
    if (Platform.OS === 'android' && !watcher) await watch();
    try {
      await runTask({ withService: true });
    } catch (error) {
      // An iPad may have no background location at all, and still guides while it is in view.
      if (!watcher) await watch();
      throw error;
    }
  });

export const stopReceiver = () =>
  inTurn(async () => {
    cancelQuiet?.();
    watcher?.remove();
    listener = watcher = undefined;
    isWatcherQuiet = false;
    if (await Location.hasStartedLocationUpdatesAsync(POSITION_TASK)) {
      await Location.stopLocationUpdatesAsync(POSITION_TASK);
    }
  });
