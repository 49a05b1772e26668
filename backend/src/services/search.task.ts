import { distanceM, type LatLon, type Place } from '@otn/domain';
import { germany } from '../countries/de';
import { findPlaces, openRoads, withJunctionSize } from '../geo/roads';
import { MOST_RESULTS, openPlaces, searchPlaces, type Places } from '../geo/search';

export interface SearchJob {
  placesFile: string;
  roadsFile: string;
  text: string;
  near?: LatLon;
}

const opened = new Map<string, Places>();

/** Two results this near are one place. */
const SAME_PLACE_M = 50;

export default function search({ placesFile, roadsFile, text, near }: SearchJob): Place[] {
  if (!opened.has(placesFile)) opened.set(placesFile, openPlaces(placesFile));
  const [places, roads] = [opened.get(placesFile)!, openRoads(roadsFile)];
  const words = germany.readPlaceWords(text);
  const isSame = (place: Place) => (other: Place) => distanceM(other, place) < SAME_PLACE_M;
  // A junction's entry in the search index has the fuller label.
  const entryOf = (place: Place) => searchPlaces(places, place.label, place).find(isSame(place));
  const onRoads = (words ? findPlaces(roads, words, near) : []).map(
    (place) => (words?.at?.length === 1 && words.at[0]!.junction && entryOf(place)) || place,
  );
  const named = searchPlaces(places, text, near).filter((place) => !onRoads.some(isSame(place)));
  return [...onRoads, ...named]
    .slice(0, MOST_RESULTS)
    .map((place) => withJunctionSize(roads, place));
}
