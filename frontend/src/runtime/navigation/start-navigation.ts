import type { Fix } from '@otn/guidance';
import { requestRoute } from '@/api/route.api';
import { AppError } from '@/lib/failure';
import { setAlarm } from '@/lib/scheduler';
import { followPositions } from '@/runtime/positions/positions';
import { store } from '@/store';
import { HEADING_FROM_KMH, Navigation, type Goal } from './navigation';
import { selectRoutedVehicle } from './routed-vehicle';

const FIRST_FIX_MS = 30_000;
const KMH_PER_MPS = 3.6;

/** Finds the way from where the vehicle is, and guides along it. The caller asks for location access. */
export async function startNavigation(goal: Goal) {
  let release = () => {};
  let cancelAlarm = () => {};
  try {
    const fix = await new Promise<Fix>((resolve, reject) => {
      cancelAlarm = setAlarm(FIRST_FIX_MS, () => reject(new AppError('noPosition')));
      release = followPositions((fixes) => resolve(fixes.at(-1)!));
    });
    const { lat, lon, speedMps } = fix;
    // iOS reports an unknown heading as -1.
    const headingDeg = fix.headingDeg ?? -1;
    const isHeaded = headingDeg >= 0 && (speedMps ?? 0) * KMH_PER_MPS >= HEADING_FROM_KMH;
    const from = { lat, lon, headingDeg: isHeaded ? headingDeg : undefined };
    const options = selectRoutedVehicle(store.getState(), goal.trip);
    if (!options) throw new AppError('notFound');
    const route = await requestRoute({ from, to: goal.to, options });
    new Navigation(goal, route, { from, options }).start();
  } finally {
    cancelAlarm();
    release();
  }
}
