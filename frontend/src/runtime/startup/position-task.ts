import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import {
  deliverLocations,
  isAtRisk,
  isFollowed,
  receiverSettled,
  syncReceiver,
} from '@/runtime/positions/positions';
import { POSITION_TASK } from '@/runtime/positions/receiver';
import { resumeTrip } from '@/runtime/trip/trips';
import { saved } from '@/store';
import { startApp } from './start-app.service';

let isHolding = false;

/** Android drops an app without a screen 2 s after its last event has ended, so one stays open. */
async function holdWhileAtRisk() {
  await receiverSettled();
  if (isHolding || !isAtRisk.get()) return;
  isHolding = true;
  await new Promise<void>((resolve) => {
    const stop = isAtRisk.subscribe(() => {
      stop();
      resolve();
    });
  });
  isHolding = false;
}

// The system may start the app for this task alone, with no screen and nothing loaded.
TaskManager.defineTask<{ locations?: LocationObject[] }>(POSITION_TASK, async ({ data }) => {
  await startApp();
  await resumeTrip();
  if (!isFollowed()) return syncReceiver();
  deliverLocations(data?.locations ?? []);
  await Promise.all([saved(), holdWhileAtRisk()]);
});
