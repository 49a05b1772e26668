import { routeLengthM } from '../geometry/chainage';
import { parseCoordinates } from '../importing/typed-coordinates';
import { isBareMarker, parseMetres } from '../importing/typed-metres';
import type { RoutePoint } from '../schemas/route';
import { passesMeant } from './passes';
import { STATED_PLACE_REACH_M } from './placing';

export type TypedPlace =
  /** More than one where the route passes the coordinates several times. */
  | { chainagesM: number[] }
  | { problem: 'roadMarker' | 'ambiguousNumber' | 'unreadable' | 'beyondEnd' | 'notOnRoute' };

/** A place on a route, typed as coordinates or as metres from its start. */
export function readTypedPlace(typed: string, route: readonly RoutePoint[]): TypedPlace {
  const position = parseCoordinates(typed);
  if (position) {
    const passes = passesMeant(route, position, STATED_PLACE_REACH_M);
    if (passes.length === 0) return { problem: 'notOnRoute' };
    return { chainagesM: passes.map((pass) => pass.chainageM) };
  }
  if (isBareMarker(typed)) return { problem: 'roadMarker' };
  const read = parseMetres(typed);
  if ('problem' in read) return read;
  const lengthM = routeLengthM(route);
  // The length is shown in whole metres, and typing it means the end.
  if (lengthM === 0 || read.metres > Math.round(lengthM)) return { problem: 'beyondEnd' };
  return { chainagesM: [Math.min(read.metres, lengthM)] };
}
