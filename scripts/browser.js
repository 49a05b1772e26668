import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** @param {string} name */
export const findProgram = (name) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));

/** The browser named by `CHROMIUM`, or one on the path. Undefined leaves it to Playwright's own. */
export const findBrowser = () => process.env.CHROMIUM ?? NAMES.map(findProgram).find(Boolean);

export const browserLaunchOptions = () => ({
  executablePath: findBrowser(),
  args: ['--disable-quic'],
});
