import * as Location from 'expo-location';

const OPTIONS = { accuracy: Location.Accuracy.BestForNavigation, enableHighAccuracy: true };

let watcher: Location.LocationSubscription | undefined;

/** A page gets positions only while it is open. */
export async function startReceiver(onLocation: (location: Location.LocationObject) => void) {
  watcher ??= await Location.watchPositionAsync(OPTIONS, onLocation);
}

export async function stopReceiver() {
  watcher?.remove();
  watcher = undefined;
}
