import type { Context } from '../context';
import { tasksOf } from '../workers/tasks';
import type * as tasks from './line.task';
import { matcherOf } from './matcher';

const run = tasksOf<typeof tasks>('services/line.task', 'matching');

/** @param sent the request's body, unchecked */
export const matchSentLine = (context: Context, wanted: keyof typeof tasks, sent: Uint8Array) =>
  run(wanted, { sent, roadsFile: context.region.roadsFile }, matcherOf(context));
