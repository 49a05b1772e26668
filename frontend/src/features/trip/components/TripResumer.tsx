import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { store } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';

/** Reopens the app into the trip that was running when it was closed. */
export function TripResumer() {
  const [openedAt] = useState(usePathname());
  useEffect(() => {
    if (/^\/(drive|office)\b/.test(openedAt)) return;
    if (selectRunningTrip(store.getState())) router.push('/drive');
  }, [openedAt]);
  return null;
}
