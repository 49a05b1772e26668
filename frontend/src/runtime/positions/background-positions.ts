import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { i18n } from '@/i18n/instance';

export const POSITION_TASK = 'guidance-positions';

/** From Android 13 on, the service's notice needs the user's leave. Guidance runs without it. */
export async function askToShowService() {
  if (Platform.OS !== 'android' || Platform.Version < 33) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

/** Android starts the foreground service only while the app is visible, and refuses otherwise. */
export const startBackgroundPositions = (options: Location.LocationOptions) =>
  Location.startLocationUpdatesAsync(POSITION_TASK, {
    ...options,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS would stop at a long red light, and not start again by itself.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('drive:service.title'),
      notificationBody: i18n.t('drive:service.text'),
      // expo-speech shuts its engine down for good with the activity. A service that outlived a
      // swipe would keep that mute process alive, even once the app is opened again.
      killServiceOnDestroy: true,
    },
  });

export async function stopBackgroundPositions() {
  if (await Location.hasStartedLocationUpdatesAsync(POSITION_TASK)) {
    await Location.stopLocationUpdatesAsync(POSITION_TASK);
  }
}
