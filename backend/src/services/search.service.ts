import { parseCoordinates, type LatLon, type Place } from '@otn/domain';
import { Piscina } from 'piscina';
import type { Region } from '../geo/region';
import { threadExecArgv, threadFile } from '../workers/launch';
import type { SearchJob } from './search.task';

/** Threads of its own, so that a search waits for no PDF and no request waits for a search. */
let pool: Piscina<SearchJob, Place[]> | undefined;

/** Coordinates, what permits call a place on a road, or an address. The best comes first. */
export async function search(
  { placesFile, roadsFile }: Pick<Region, 'placesFile' | 'roadsFile'>,
  text: string,
  near?: LatLon,
): Promise<Place[]> {
  const at = parseCoordinates(text);
  if (at) return [{ label: `${at.lat.toFixed(5)}, ${at.lon.toFixed(5)}`, ...at }];
  pool ??= new Piscina({
    filename: threadFile('services/search.task'),
    execArgv: threadExecArgv,
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 300_000,
  });
  return pool.run({ placesFile, roadsFile, text, near });
}
