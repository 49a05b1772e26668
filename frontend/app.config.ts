import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';
import prompts from './ios-prompts.json';

const APP_ID = 'eu.oversizenavigation.app';
const ACCENT = '#4A6FE3';

const SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
/** A release build refuses plain HTTP. It is allowed only where the server's address asks for it. */
const plainHost = /^http:\/\/./.test(SERVER) ? new URL(SERVER).hostname : undefined;

const config: ExpoConfig = {
  name: 'Oversize Navigation',
  slug: 'oversize-navigation',
  version: '0.2.0',
  scheme: 'oversizenav',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(prompts).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      ...prompts.en,
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: plainHost
          ? { [plainHost]: { NSExceptionAllowsInsecureHTTPLoads: true } }
          : {},
      },
    },
    // The notice that guidance has stopped has to get past the Driving focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: ACCENT },
    // Permits and unsent records stay on the device, out of cloud backups.
    allowBackup: false,
    permissions: [
      // expo-task-manager schedules a persisted job, which Android refuses without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Undeclared, the notification of a running trip cannot be switched on from Android 13.
      'android.permission.POST_NOTIFICATIONS',
      // Without it, Android may put off the notice that guidance has stopped.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-camera',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: ACCENT },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    'expo-font',
    'expo-image',
    '@maplibre/maplibre-react-native',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    './patches.config.js',
  ],
};

// expo-notifications asks for Apple's push service, which the app does not use.
withEntitlementsPlist(config, (ios) => {
  delete ios.modResults['aps-environment'];
  return ios;
});

export default withAndroidManifest(config, (android) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
  application.$['android:usesCleartextTraffic'] = `${!!plainHost}`;
  return android;
});
