import { Actor } from '@valhallajs/valhallajs';
import { RoutingError } from '../routing-error';
import type { Answers } from './answers.types';
import { REFUSALS, type Valhalla } from './client';
import { valhallaConfig } from './config';

// Apart from the client, so that tasks do not load the native binding into their threads.

const METHODS = {
  route: 'route',
  locate: 'locate',
  trace_route: 'traceRoute',
  trace_attributes: 'traceAttributes',
} as const;

/**
 * Never emptied. The binding finds its graph by an actor's address in memory, so an actor that
 * was collected can pass its graph on to a later one.
 */
const actors = new Map<string, Actor>();

/** Valhalla in this process. It works on Node's I/O threads, off the event loop. */
export function localValhalla(graphDir: string): Valhalla {
  const actor = actors.get(graphDir) ?? new Actor(valhallaConfig(graphDir));
  actors.set(graphDir, actor);
  return async (action, query) => {
    try {
      return (await actor[METHODS[action]](query)) as Answers[typeof action];
    } catch (cause) {
      const refusal = REFUSALS[(cause as { code: number }).code];
      throw refusal ? new RoutingError(refusal, { cause }) : cause;
    }
  };
}
