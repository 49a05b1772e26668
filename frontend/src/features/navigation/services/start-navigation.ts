import type { Fix } from '@otn/guidance';
import { AppError } from '@/api/failure';
import { followPositions } from '@/features/trip/services/positions';
import { requestRoute } from '../api/route.api';
import { Navigation, originOf, type Goal } from './navigation';

const FIRST_FIX_MS = 30_000;
const KMH_PER_MPS = 3.6;

/** Finds the way from where the vehicle is, and guides along it. The caller asks for location access. */
export async function startNavigation(goal: Goal) {
  let release = () => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const fix = await new Promise<Fix>((resolve, reject) => {
      timer = setTimeout(() => reject(new AppError('noPosition')), FIRST_FIX_MS);
      release = followPositions((fixes) => resolve(fixes.at(-1)!));
    });
    const from = originOf(fix, fix.headingDeg ?? -1, (fix.speedMps ?? 0) * KMH_PER_MPS);
    const route = await requestRoute({ from, to: goal.to, options: goal.options });
    new Navigation(goal, route, from).start();
  } finally {
    clearTimeout(timer);
    release();
  }
}
