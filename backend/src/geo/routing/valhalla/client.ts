import polyline from '@mapbox/polyline';
import type { LatLon } from '@otn/domain';
import { RoutingError } from '../routing-error';
import type { Answers } from './answers.types';

export type Valhalla = <Action extends keyof Answers>(
  action: Action,
  query: object,
) => Promise<Answers[Action]>;

/** Valhalla's error codes that are answers, not faults. */
export const REFUSALS: Record<number, RoutingError['code']> = {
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
