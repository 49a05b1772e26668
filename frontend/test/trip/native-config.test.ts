import { execFileSync } from 'node:child_process';
import path from 'node:path';

let native;
beforeAll(() => {
  const cli = require.resolve('expo/bin/cli');
  const json = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  native = JSON.parse(json.toString())._internal.modResults;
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
