import { packagePath, runsFromSource } from '../paths';

/** The bundle has one flat file for each `*.task.ts` and `*.worker.ts`. */
export const bundledName = (sourcePath: string) => sourcePath.replaceAll('/', '-');

/** @param sourcePath below `backend/src`, without the extension */
export const threadFile = (sourcePath: string) =>
  packagePath(
    runsFromSource ? `backend/src/${sourcePath}.ts` : `dist/server/${bundledName(sourcePath)}.js`,
  );

export const threadExecArgv = runsFromSource
  ? ['--import', new URL('./load-typescript.js', import.meta.url).href]
  : [];
