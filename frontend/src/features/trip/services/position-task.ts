import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { startApp } from '@/features/sync/services/start-app.service';
import { saved } from '@/store';
import { POSITION_TASK } from './background-positions';
import { deliverLocations, isFollowed, syncReceiver } from './positions';
import { resumeTrip } from './trips';

// The system may start the app for this task alone, with no screen and nothing loaded.
TaskManager.defineTask<{ locations?: LocationObject[] }>(POSITION_TASK, async ({ data }) => {
  await startApp();
  await resumeTrip();
  if (!isFollowed()) return syncReceiver();
  deliverLocations(data?.locations ?? []);
  await saved();
});
