import { randomUUID } from 'node:crypto';
import {
  dimensionsSchema,
  emptyDraft,
  emptyPart,
  FIRST_PART,
  LIMITS,
  measureDraft,
  routeAlong,
  routeLengthM,
  type Check,
  type Draft,
  type ReadingDoubt,
} from '@otn/domain';
import { boxesOf, type Line } from '@otn/domain/pages';
import type {
  Country,
  Overlay,
  StatedPart,
  StatedPermit,
} from '../../countries/stated-permit.types';
import {
  findLine,
  goingOnFrom,
  surveyLine,
  withHouses,
  type KnownStructure,
  type Roads,
} from '../../geo/roads';
import { Refusal } from '../refusal';
import { placedConditions, type SurveyedPart } from './propose-conditions';

/** @param found whose lines may have been recognised in a picture */
function checkOf(
  found: { lines: Line[]; doubts?: ReadingDoubt[] },
  rest: Partial<Check> & Pick<Check, 'kind'>,
): Check {
  const isScanned = found.lines.some(({ sheet }) => sheet.scanned);
  const doubts = [
    ...(found.doubts ?? []),
    ...(rest.doubts ?? []),
    ...(isScanned ? ['scanned' as const] : []),
  ];
  // A cover's values lie all over its pages, and each gets its own mark.
  const groups =
    rest.kind === 'cover' || rest.kind === 'vehicle'
      ? [...new Set(found.lines)].map((line) => [line])
      : [found.lines];
  const source = groups.flatMap(boxesOf).slice(0, LIMITS.sourceBoxes);
  return { id: randomUUID(), done: false, ...rest, source, doubts: [...new Set(doubts)] };
}

/** The leftovers of one page are one thing to look at. */
function leftoverChecks(leftovers: StatedPermit['leftovers']): Check[] {
  const checks: Check[] = [];
  for (const { text, lines } of leftovers) {
    const check = checkOf({ lines }, { kind: 'leftover', words: text.slice(0, LIMITS.notesChars) });
    const last = checks.at(-1);
    const words = `${last?.words}\n${text}`;
    const source = [...(last?.source ?? []), ...check.source];
    const fits = words.length <= LIMITS.conditionChars && source.length <= LIMITS.sourceBoxes;
    if (last && fits && last.source[0]?.page === check.source[0]?.page)
      Object.assign(last, { words, source });
    else checks.push(check);
  }
  return checks;
}

const overlayCheck = ({ text = '', box }: Overlay): Check => ({
  id: randomUUID(),
  kind: 'leftover',
  words: text.slice(0, LIMITS.conditionChars),
  source: [box],
  doubts: [text ? 'note' : 'picture'],
  done: false,
});

export interface MapKnowledge {
  roads: Roads;
  placesFile: string;
  /** Where the company's dispatchers have placed structures before. */
  structures: KnownStructure[];
}

function surveyed(
  stated: StatedPart,
  index: number,
  permit: StatedPermit,
  country: Country,
  { roads, placesFile }: MapKnowledge,
) {
  const { label, loaded, start, words, end } = stated;
  const routeText = {
    start: start?.slice(0, LIMITS.conditionChars),
    words: words.slice(0, LIMITS.notesChars),
    end: end?.slice(0, LIMITS.conditionChars),
  };
  const endBefore = permit.parts[index - 1]?.end?.slice(0, LIMITS.conditionChars);
  const before = country.readRouteWords({ words: '', end: endBefore }).end;
  const asked = withHouses(country.readRouteWords(routeText), placesFile);
  const { points, doubts } = findLine(roads, goingOnFrom(before, asked));
  const id = index === 0 ? FIRST_PART.id : randomUUID();
  const route = routeAlong(points);
  const { vehicle } = permit.vehicles[loaded ? 'loaded' : 'empty'];
  const line = { lengthM: routeLengthM(measureDraft(route)), doubts };
  return {
    part: {
      id,
      label: label.slice(0, LIMITS.partLabelChars),
      name: '',
      loaded,
      vehicle,
      route,
      routeText,
    },
    survey: surveyLine(roads, measureDraft(route), doubts),
    check: checkOf(stated, { kind: 'route', partIds: [id], line }),
  };
}

/** A permit's words as a draft on the map, with a check for each thing in it. */
export function proposeDraft(
  permit: StatedPermit,
  country: Country,
  map: MapKnowledge,
  onPart: (done: number, of: number) => void,
): Draft {
  if (permit.parts.length > LIMITS.parts)
    throw new Refusal('tooLarge', `${LIMITS.parts} route parts`);
  const found: (SurveyedPart & { check: Check })[] = permit.parts.map((part, index) => {
    onPart(index, permit.parts.length);
    return surveyed(part, index, permit, country, map);
  });
  const unrouted = { ...emptyPart(FIRST_PART), vehicle: permit.vehicles.loaded.vehicle };
  const parts = found.length > 0 ? found.map(({ part }) => part) : [unrouted];
  const placed = permit.conditions.flatMap((stated) =>
    placedConditions(stated, found, country, map.structures).map(({ condition, ...rest }) => {
      const check = checkOf(stated, { kind: 'condition', conditionId: condition.id, ...rest });
      return { condition: { ...condition, sourcePage: check.source[0]?.page }, check };
    }),
  );
  if (placed.length > LIMITS.conditions)
    throw new Refusal('tooLarge', `${LIMITS.conditions} conditions`);

  const blank = emptyDraft();
  const cover = { ...blank.cover, ...permit.cover.values };
  const coverDoubts: ReadingDoubt[] = [];
  if (!cover.number || !cover.validFrom || !cover.validTo) coverDoubts.push('missing');
  if (placed.length === 0) coverDoubts.push('noConditions');
  const vehicleChecks = [true, false].flatMap((loaded) => {
    const partIds = parts.filter((part) => part.loaded === loaded).map(({ id }) => id);
    const stated = permit.vehicles[loaded ? 'loaded' : 'empty'];
    const doubts: ReadingDoubt[] = dimensionsSchema.safeParse(stated.vehicle).success
      ? []
      : ['missing'];
    return partIds.length > 0 ? checkOf(stated, { kind: 'vehicle', partIds, doubts }) : [];
  });
  const noRoute = checkOf(
    { lines: [] },
    { kind: 'route', partIds: [unrouted.id], doubts: ['missing'] },
  );
  return {
    ...blank,
    cover,
    parts,
    conditions: placed.map(({ condition }) => condition),
    checks: [
      checkOf(permit.cover, { kind: 'cover', doubts: coverDoubts }),
      ...vehicleChecks,
      ...(found.length > 0 ? found.map(({ check }) => check) : [noRoute]),
      ...placed.map(({ check }) => check),
      ...leftoverChecks(permit.leftovers),
      ...permit.overlays.map(overlayCheck),
      ...permit.contacts.map(({ lines, ...contact }) =>
        checkOf({ lines }, { kind: 'contact', contact: { ...contact, id: randomUUID() } }),
      ),
    ],
  };
}
