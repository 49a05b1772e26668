import type { LocationObject } from 'expo-location';

let watchId: number | undefined;

/**
 * A page gets positions only while it is in view. expo-location's watcher is not used: it takes the
 * browser's number for a watch to be its own, and drops every position where the two differ.
 */
export async function startReceiver(onLocation: (location: LocationObject) => void) {
  // A watch that was refused stays dead, also once location is allowed again.
  await stopReceiver();
  watchId = navigator.geolocation.watchPosition(onLocation, null, { enableHighAccuracy: true });
}

export async function stopReceiver() {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}
