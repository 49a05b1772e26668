import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import prompts from '../../ios-prompts.json';

function nativeFilesFor(server: string) {
  const cli = require.resolve('expo/bin/cli');
  const json = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '../..'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: server,
    },
  });
  return JSON.parse(json.toString())._internal.modResults;
}

let native;
beforeAll(() => {
  native = nativeFilesFor('https://permits.example');
});

test('both systems allow plain HTTP only in a build for an http:// server', () => {
  const allowed = ({ android }) =>
    android.manifest.manifest.application[0].$['android:usesCleartextTraffic'];
  expect(allowed(native)).toBe('false');
  const plain = nativeFilesFor('http://Permits.example:3000');
  expect(allowed(plain)).toBe('true');
  expect([native, plain].map(({ ios }) => ios.infoPlist.NSAppTransportSecurity)).toEqual([
    { NSAllowsLocalNetworking: true, NSExceptionDomains: {} },
    {
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { 'permits.example': { NSExceptionAllowsInsecureHTTPLoads: true } },
    },
  ]);
});

test('an iPhone may show urgent notices, and asks for no push service', () => {
  expect(native.ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the Android manifest allows guidance while locked, and no microphone', () => {
  const asked = native.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
      'POST_NOTIFICATIONS',
    ]),
  );
  expect(asked.filter((name) => /RECORD_AUDIO|STORAGE/.test(name))).toEqual([]);
});

test('Info.plist has the background modes, both location texts and landscape', () => {
  const { infoPlist } = native.ios;
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'location']));
  expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/approved route/);
  expect(infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toMatch(/locked/);
  expect(infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  expect(infoPlist.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
});

test('every question that iOS asks is worded in every language', () => {
  const asked = Object.entries(native.ios.infoPlist).filter(([key]) =>
    /UsageDescription$/.test(key),
  );
  expect(Object.fromEntries(asked)).toEqual(prompts.en);
  expect(Object.keys(prompts).sort()).toEqual(Object.keys(LANGUAGE_NAMES).sort());
  for (const texts of Object.values(prompts)) {
    expect(Object.keys(texts)).toEqual(Object.keys(prompts.en));
    // Expo writes them into InfoPlist.strings unescaped.
    expect(Object.values(texts).join()).not.toMatch(/["\\]/);
  }
});
