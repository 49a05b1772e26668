import { openPlaces, searchPlaces } from '../search';
import { labelKey } from './way';
import type { RouteEnd, RouteWords } from './words.types';

/** Gives each end of a route that has no coordinates those of its house, where the map has it. */
export function withHouses(words: RouteWords, placesFile: string): RouteWords {
  function located(end: RouteEnd): RouteEnd {
    const { at, house, street, town } = end;
    if (at || !house || !street || !town) return end;
    const places = openPlaces(placesFile);
    const hits = searchPlaces(places, `${house}, ${town}`);
    places.close();
    // Search forgives much, and a house in another town would bend the whole route.
    const exact = hits.filter(
      ({ label, missingHouseNumber }) =>
        !missingHouseNumber &&
        [house, town].every((part) => labelKey(label).includes(labelKey(part))),
    );
    return exact.length === 1 ? { ...end, at: { lat: exact[0]!.lat, lon: exact[0]!.lon } } : end;
  }
  return { ...words, start: located(words.start), end: located(words.end) };
}

/** A route part begins where the one before it ends, if both give one address. */
export function goingOnFrom(before: RouteEnd | undefined, words: RouteWords): RouteWords {
  const addressOf = ({ street, town }: RouteEnd) => street && labelKey(`${town} ${street.words}`);
  const { start } = words;
  if (start.at || !before || !start.street || addressOf(before) !== addressOf(start)) return words;
  return { ...words, start: { ...start, at: before.at } };
}
