import type { LineSurvey, PlaceAnswer, RouteText } from '@otn/domain';
import { checkedBody } from '../checked-input';
import { germany } from '../countries/de';
import {
  checkLine,
  findLine,
  kilometresOn,
  openRoads,
  placeOnLine,
  surveyLine,
  withHouses,
} from '../geo/roads';
import { toJson } from '../json-bytes';
import { structuresNamedIn, type StructureLookup } from './structure-lookup';
import { placesRequestSchema, surveyRequestSchema } from './words-requests';

interface Index {
  roadsFile: string;
  placesFile: string;
}

interface Sent extends Index {
  /** The request's body, unchecked. */
  sent: Uint8Array;
}

// Each reads a permit's words against the road index, which blocks its thread meanwhile.

export const line = ({ text, roadsFile, placesFile }: Index & { text: RouteText }) =>
  toJson(findLine(openRoads(roadsFile), withHouses(germany.readRouteWords(text), placesFile)));

export function survey({ sent, roadsFile }: Sent) {
  const { points, text } = checkedBody(surveyRequestSchema, sent);
  const surveyed = surveyLine(openRoads(roadsFile), points);
  const check = text && checkLine(surveyed, germany.readRouteWords(text));
  return toJson({ kilometres: kilometresOn(surveyed), check } satisfies LineSurvey);
}

export async function places({ sent, roadsFile }: Sent, lookup: StructureLookup) {
  const { points, words: texts } = checkedBody(placesRequestSchema, sent);
  const structures = await structuresNamedIn(texts, lookup);
  const surveyed = surveyLine(openRoads(roadsFile), points);
  return toJson(
    texts.map((text): PlaceAnswer => {
      const words = germany.readPlaceWords(text);
      const problem = words ? 'notOnLine' : 'unreadable';
      return placeOnLine(surveyed, words, structures) ?? { problem };
    }),
  );
}
