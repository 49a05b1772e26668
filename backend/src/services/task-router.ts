import { createRouter } from '../geo/routing/router';
import type { Answers } from '../geo/routing/valhalla/answers.types';
import { valueOf } from '../workers/outcome';

export interface Matcher {
  /** Takes a query as JSON, and gives an `Outcome` as JSON. */
  askValhalla(action: keyof Answers, query: string): Promise<string>;
}

/** The router for a task. Valhalla itself stays with the API's thread. */
export const taskRouter = ({ askValhalla }: Matcher, roadsFile: string) =>
  createRouter(
    async (action, query) => valueOf(JSON.parse(await askValhalla(action, JSON.stringify(query)))),
    roadsFile,
  );
