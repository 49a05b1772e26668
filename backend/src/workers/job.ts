import { pathToFileURL } from 'node:url';
import { threadFile } from './launch';

/** A call of one export of a `*.task.ts` file. */
export interface Job {
  /** Below `backend/src`, without the extension. */
  sourcePath: `${string}.task`;
  name: string;
  input: unknown;
}

/** What a task may call back on the API's thread, such as the router. */
export type Helpers = Record<string, (...question: never[]) => unknown>;

export async function doJob({ sourcePath, name, input }: Job, helpers?: Helpers): Promise<unknown> {
  const tasks = await import(pathToFileURL(threadFile(sourcePath)).href);
  return tasks[name](input, helpers);
}
