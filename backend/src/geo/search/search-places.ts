import type { LatLon, Place } from '@otn/domain';
import { candidates, townsAmong } from './candidates';
import { match } from './match';
import { roughDistanceM } from './nearby';
import type { Places } from './places-file';
import { foldWords } from './spelling';

export const MOST_RESULTS = 8;
const MOST_WORDS = 16;
/** No word of a name is longer, and typos are tried letter by letter. */
const MOST_LETTERS = 40;
/** Results that are this much worse than the best are noise. */
const COST_SPAN = 3;
/** "D-90607", "Hauptstraße Nr. 5" */
const NUMBER_PREFIX = /\b[A-Z]{1,2}-(?=\d{4,5}\s)|\b(?:haus-?)?nr\b\.?(?=\s*\d)/gi;

/** Places, streets, houses, sites and junctions for a typed text, the best first. */
export function searchPlaces(db: Places, text: string, near?: LatLon): Place[] {
  const words = foldWords(text.replace(NUMBER_PREFIX, ' '))
    .filter((word) => word.length <= MOST_LETTERS)
    .slice(0, MOST_WORDS);
  const towns = townsAmong(db, words);
  const found = candidates(db, words, near)
    .flatMap((entry) => match(entry, words, towns) ?? [])
    .map(({ cost, ...place }) => ({ place, cost: cost + distanceCost(place, near) }))
    .sort((a, b) => a.cost - b.cost);
  return found
    .filter(({ cost }) => cost < found[0]!.cost + COST_SPAN)
    .slice(0, MOST_RESULTS)
    .map(({ place }) => place);
}

/** Always below the cost of a typo. */
function distanceCost({ lon, lat }: LatLon, near: LatLon | undefined) {
  if (!near) return 0;
  const distanceM = roughDistanceM([lon, lat], [near.lon, near.lat]);
  return (0.6 * distanceM) / (distanceM + 5000);
}
