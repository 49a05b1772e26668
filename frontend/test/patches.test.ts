import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { expo } from '../package.json';

const ROOT = join(__dirname, '../..');
const patched = readdirSync(join(ROOT, 'frontend/patches')).map((name) => basename(name, '.patch'));
const patch = (root: string) =>
  execFileSync(process.execPath, [join(root, 'scripts/patch.js')], { stdio: 'pipe' });

test('every patch applies to the installed packages, and only once', () => {
  const audio = () =>
    readFileSync(join(ROOT, 'node_modules/expo-audio/ios/AudioModule.swift'), 'utf8');
  patch(ROOT);
  patch(ROOT);
  expect(audio().match(/CallKit|"isInCall"/g)).toEqual(['CallKit', '"isInCall"']);
});

test('a patch that no longer applies stops the install, and names its file', () => {
  const root = mkdtempSync(join(tmpdir(), 'patches-'));
  const files = {
    'package.json': '{ "type": "module" }',
    'node_modules/moved-on/package.json': '{}',
    'node_modules/moved-on/Code.kt': 'rewritten\n',
    'frontend/patches/moved-on.patch': '--- Code.kt\n+++ Code.kt\n@@ -1 +1 @@\n-faulty\n+mended\n',
  };
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), text);
  }
  cpSync(join(ROOT, 'scripts/patch.js'), join(root, 'scripts/patch.js'));
  symlinkSync(dirname(require.resolve('diff/package.json')), join(root, 'node_modules/diff'));
  expect(() => patch(root)).toThrow(/Code\.kt no longer applies/);
  rmSync(root, { recursive: true });
});

test('Android builds each patched Expo module from source, since it also ships prebuilt', () => {
  expect(expo.autolinking.android.buildFromSource).toEqual(
    patched.filter((name) => name.startsWith('expo-')),
  );
});
