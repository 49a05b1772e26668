import type { LatLon, PlaceAnswer, RouteText } from '@otn/domain';
import { germany } from '../countries/de';
import {
  checkLine,
  findLine,
  kilometresOn,
  openRoads,
  placeOnLine,
  surveyLine,
  withHouses,
  type KnownStructure,
} from '../geo/roads';

export type WordsJob = { roadsFile: string; placesFile: string } & (
  | { ask: 'line'; text: RouteText }
  | { ask: 'survey'; points: LatLon[]; text?: RouteText }
  | { ask: 'places'; points: LatLon[]; words: string[]; structures: KnownStructure[] }
);

/** Reads a permit's words against the road index, which blocks its thread meanwhile. */
export default function readWords(job: WordsJob): unknown {
  const roads = openRoads(job.roadsFile);
  if (job.ask === 'line') {
    return findLine(roads, withHouses(germany.readRouteWords(job.text), job.placesFile));
  }
  const survey = surveyLine(roads, job.points);
  if (job.ask === 'survey') {
    const check = job.text && checkLine(survey, germany.readRouteWords(job.text));
    return { kilometres: kilometresOn(survey), check };
  }
  return job.words.map((text): PlaceAnswer => {
    const words = germany.readPlaceWords(text);
    const problem = words ? 'notOnLine' : 'unreadable';
    return placeOnLine(survey, words, job.structures) ?? { problem };
  });
}
