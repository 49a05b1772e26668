import { fileURLToPath } from 'node:url';

/** This file sits two folders down both in the source and in the bundle, whose files are flat. */
export const packagePath = (relative: string) =>
  fileURLToPath(new URL(`../../${relative}`, import.meta.url));

export const runsFromSource = import.meta.url.endsWith('.ts');
