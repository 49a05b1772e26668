import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  measureDraft,
  placeCondition,
  unplacedCondition,
  type Check,
  type DraftCondition,
  type DraftPart,
  type ReadingDoubt,
} from '@otn/domain';
import { proposeFromWords, rulesDoubt } from '@otn/domain/proposing';
import type { Country, StatedCondition } from '../../countries/stated-permit.types';
import { placeOnLine, type KnownStructure, type Survey } from '../../geo/roads';

export interface SurveyedPart {
  part: DraftPart;
  survey: Survey;
}

interface Proposed extends Pick<Check, 'doubts' | 'place'> {
  condition: DraftCondition;
}

/** As much as a condition holds, ending with a word. */
const PORTION = new RegExp(
  String.raw`\S.{0,${LIMITS.conditionChars - 1}}(?!\S)|\S{${LIMITS.conditionChars}}`,
  'g',
);

/** Route "1" is all of its parts, "1.1" and "1.2". */
const isNamed = ({ label }: DraftPart, labels: string[]) =>
  labels.some((each) => label === each || label.startsWith(`${each}.`));

function placesOf(
  stated: StatedCondition,
  parts: SurveyedPart[],
  country: Country,
  structures: KnownStructure[],
) {
  const words = country.readPlaceWords(stated.placeWords || stated.text);
  const on = (some: SurveyedPart[]) =>
    some.flatMap(({ part, survey }) => {
      const place = placeOnLine(survey, words, structures);
      return place ? { part, place } : [];
    });
  const named = parts.filter(({ part }) => stated.parts && isNamed(part, stated.parts));
  if (named.length > 0) {
    const places = on(named);
    const isElsewhere = places.length === 0 && on(parts).length > 0;
    return { places, named, doubts: isElsewhere ? ['otherPart' as const] : [] };
  }
  // Conditions are made for the load, so an empty run is meant only where no loaded one passes.
  const loaded = on(parts.filter(({ part }) => part.loaded));
  const places = loaded.length > 0 ? loaded : on(parts.filter(({ part }) => !part.loaded));
  const isClear = parts.length <= 1;
  return { places, named: isClear ? parts : [], doubts: isClear ? [] : ['whichPart' as const] };
}

function proposed(
  stated: StatedCondition,
  parts: SurveyedPart[],
  country: Country,
  structures: KnownStructure[],
): Proposed[] {
  const { text } = stated;
  const placeWords = stated.placeWords.slice(0, LIMITS.conditionChars);
  const meaning = proposeFromWords(text);
  // "Brücke" or a structure's number often stands only among the words of the place.
  const isBridge = proposeFromWords(placeWords).category === 'bridge';
  const make = (partIds?: string[]) =>
    unplacedCondition({
      id: randomUUID(),
      text,
      language: country.language,
      ...meaning,
      ...(isBridge && { category: 'bridge' }),
      ...(placeWords && { placeWords }),
      ...(partIds?.length && { partIds }),
    });
  const own: ReadingDoubt[] = rulesDoubt(make()) === 'rulesDiffer' ? ['rulesUnclear'] : [];

  if (!placeWords && !stated.doubts.includes('noPlace')) {
    const partIds = parts
      .filter(({ part }) => isNamed(part, stated.parts ?? []))
      .map(({ part }) => part.id);
    return [{ condition: { ...make(partIds), general: true }, doubts: own }];
  }
  const { places, named, doubts } = placesOf(stated, parts, country, structures);
  if (places.length === 0) {
    const partIds = named.length === 1 ? [named[0]!.part.id] : undefined;
    return [{ condition: make(partIds), doubts: [...own, ...doubts, 'notPlaced'] }];
  }
  return places.map(({ part, place: { chainageM, endChainageM, ...place } }) => ({
    condition: placeCondition(make([part.id]), measureDraft(part.route), chainageM, endChainageM),
    doubts: [...own, ...doubts],
    place,
  }));
}

/** A stated condition on each part that it holds for and passes. One that finds no place is kept without. */
export function placedConditions(
  stated: StatedCondition,
  parts: SurveyedPart[],
  country: Country,
  structures: KnownStructure[],
): Proposed[] {
  const portions = stated.text.match(PORTION) ?? [];
  return portions
    .flatMap((text) => proposed({ ...stated, text }, parts, country, structures))
    .map((each) =>
      portions.length > 1 ? { ...each, doubts: [...each.doubts, 'fragment'] } : each,
    );
}
