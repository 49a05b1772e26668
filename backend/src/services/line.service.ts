import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Valhalla } from '../geo/routing/valhalla/client';
import { tasksOf } from '../workers/tasks';
import type * as tasks from './line.task';

const run = tasksOf<typeof tasks>('services/line.task', 'matching');

/** Matching gets two of Node's four I/O threads at most. Routes and files need the others. */
const inTurn = pLimit(2);

/** Valhalla for a task that matches a line to the map. */
export const matcherOf =
  ({ region }: Context): Valhalla =>
  (action, query) =>
    inTurn(() => region.valhalla(action, query));

/** @param sent the request's body, unchecked */
export const matchSentLine = (context: Context, wanted: keyof typeof tasks, sent: Uint8Array) =>
  run(wanted, { sent, roadsFile: context.region.roadsFile }, matcherOf(context));
