import type { ExecFileSyncOptions } from 'node:child_process';
import { join } from 'node:path';

const root = join(import.meta.dirname, '..');

/** How the scripts call Expo: without a question, a hosted service or a developer's own settings. */
export const EXPO = {
  cli: join(root, 'node_modules/expo/bin/cli'),
  options: {
    cwd: join(root, 'frontend'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      // The website always talks to the server that it came from.
      EXPO_PUBLIC_SERVER_URL: '',
    },
  } satisfies ExecFileSyncOptions,
};
