import polyline from '@mapbox/polyline';
import type { LatLon } from '@otn/domain';
import { Actor } from '@valhallajs/valhallajs';
import { RoutingError } from '../routing-error';
import type { Answers } from './answers.types';
import { valhallaConfig } from './config';

export type Valhalla = <Action extends keyof Answers>(
  action: Action,
  query: object,
) => Promise<Answers[Action]>;

const METHODS = {
  route: 'route',
  locate: 'locate',
  trace_route: 'traceRoute',
  trace_attributes: 'traceAttributes',
} as const;

/** Valhalla's error codes that are answers, not faults. */
const REFUSALS: Record<number, RoutingError['code']> = {
  154: 'tooLong',
  170: 'noRoute', // In unconnected regions.
  171: 'outsideMap',
  441: 'noRoute',
  442: 'noRoute',
  443: 'noRoute',
  444: 'noRoute',
};

/** Under the app's own 15 s, so that it is told why. */
const TIMEOUT_MS = 12_000;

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

export function remoteValhalla(baseUrl: string): Valhalla {
  return async (action, query) => {
    const { ok, body } = await fetch(`${baseUrl.replace(/\/+$/, '')}/${action}`, {
      method: 'POST',
      body: JSON.stringify(query),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })
      .then(async (response) => ({ ok: response.ok, body: await response.json() }))
      .catch((cause: unknown) => {
        throw new RoutingError('unavailable', { cause });
      });
    if (ok) return body as Answers[typeof action];
    const refusal = REFUSALS[(body as { error_code: number }).error_code];
    throw new RoutingError(refusal ?? 'unavailable', { cause: body });
  };
}

export const decodeShape = (shape: string): LatLon[] =>
  polyline.decode(shape, 6).map(([lat, lon]) => ({ lat, lon }));
