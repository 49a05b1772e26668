import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { POSITION_TASK } from '@/runtime/positions/background-positions';
import { deliverLocations, isFollowed, syncReceiver } from '@/runtime/positions/positions';
import { resumeTrip } from '@/runtime/trip/trips';
import { saved } from '@/store';
import { startApp } from './start-app.service';

// The system may start the app for this task alone, with no screen and nothing loaded.
TaskManager.defineTask<{ locations?: LocationObject[] }>(POSITION_TASK, async ({ data }) => {
  await startApp();
  await resumeTrip();
  if (!isFollowed()) return syncReceiver();
  deliverLocations(data?.locations ?? []);
  await saved();
});
