import { routeLengthM, STATED_PLACE_REACH_M, type FoundPlace, type LatLon } from '@otn/domain';
import { chainageOfKm, scalesOn } from '../kilometres';
import { apartM } from '../plane';
import { joinSpans, overlap, stretchesOn, structuresOn, type Span, type Survey } from '../survey';
import { labelKey, labelOf } from '../way';
import type { Bounds, KnownStructure, PlaceWords } from '../words.types';
import { betweenLandmarks, bySpelling, landmark, passesOf, pointAt, type Found } from './landmarks';

type Doubt = FoundPlace['doubt'];

/** What one part of the words says. It is `exact` if it names the place, not a region round it. */
interface Clue extends Found {
  exact: boolean;
  doubt?: Doubt;
}

/** Two clues agree if they are this near, since a junction or a sheet's edge is no exact place. */
const AGREEMENT_M = 300;
/** A sheet's corners were fixed in an older datum, which lies up to this far off. */
const SHEET_MARGIN_DEG = 0.003;
const TOWN_RADIUS_M = 1_500;
const BRIDGE_REACH_M = 40;
const LINE_DOUBT_M = 50;
const SHARED_M = 200;

const clipped = (spans: Span[], to: Span[]): Span[] =>
  spans.flatMap((span) =>
    to
      .filter((each) => overlap(each, span))
      .map(({ fromM, toM }) => ({
        fromM: Math.max(fromM, span.fromM),
        toM: Math.min(toM, span.toM),
      })),
  );

/** The pieces of the line whose points pass a test, each out to the first point that does not. */
function piecesWhere({ route }: Survey, holds: (point: LatLon) => boolean): Span[] {
  const around = route.filter(holds).map(({ seq, chainageM }) => ({
    fromM: route[seq - 1]?.chainageM ?? chainageM,
    toM: route[seq + 1]?.chainageM ?? chainageM,
  }));
  return joinSpans(around, 0);
}

const isOn = ({ lat, lon }: LatLon, { south, west, north, east }: Bounds) =>
  lat >= south - SHEET_MARGIN_DEG &&
  lat <= north + SHEET_MARGIN_DEG &&
  lon >= west - SHEET_MARGIN_DEG &&
  lon <= east + SHEET_MARGIN_DEG;

function byPositions(survey: Survey, from: LatLon, to?: LatLon): Clue {
  const [starts, ends] = [from, to].map((place) =>
    place ? passesOf(survey, place, STATED_PLACE_REACH_M).map(pointAt) : [],
  );
  if (!to) return { exact: true, spans: starts! };
  const longestM = 2 * apartM(from, to) + AGREEMENT_M;
  const spans = betweenLandmarks([{ fromM: 0, toM: Infinity }], starts!, ends!);
  return { exact: true, spans: spans.filter(({ fromM, toM }) => toM - fromM <= longestM) };
}

/** A register's one point stands for all of its bridge. */
function byKnownStructure(survey: Survey, { from, to }: KnownStructure): Clue {
  const clue = byPositions(survey, from, to);
  const whole = (span: Span) => structuresOn(survey).find((each) => overlap(each, span)) ?? span;
  return to ? clue : { ...clue, spans: clue.spans.map(whole) };
}

function byKilometre(
  survey: Survey,
  { road, km, lengthM = 0, kmMayBeLocal }: PlaceWords,
): Clue | undefined {
  if (!km) return undefined;
  const numbers = road?.labels ?? survey.runs.flatMap(({ way }) => way.numbers);
  const scales = [...new Set(numbers)].flatMap((number) => scalesOn(survey, labelKey(number)));
  if (scales.length === 0) return undefined;
  const hits = scales.flatMap((scale) => {
    const ends = km.map((each) => chainageOfKm(scale, each));
    const metres = ends.map(({ atM }) => atM);
    const span = { fromM: Math.min(...metres), toM: Math.max(...metres) + lengthM };
    const isSure = ends.every((end) => end.isSure);
    const isAsStated = metres[0] === span.fromM;
    return clipped([span], [scale]).map((each) => ({ ...each, isSure, isAsStated }));
  });
  const isSure = road && !kmMayBeLocal && hits.every((hit) => hit.isSure);
  const spans = hits.sort((a, b) => Number(b.isAsStated) - Number(a.isAsStated));
  return { exact: true, spans, doubt: isSure ? undefined : 'kilometre' };
}

function byLandmarks(survey: Survey, road: Span[], { at, open, structure }: PlaceWords): Clue {
  const [first, second] = at!.map((named) => landmark(survey, road, named));
  const isRespelt = first!.isRespelt || second?.isRespelt;
  const doubt = first!.isShared || second?.isShared ? 'shared' : undefined;
  if (second) {
    const spans = betweenLandmarks(road, first!.spans, second.spans);
    return { exact: !structure, spans, isRespelt, doubt };
  }
  const reachM = structure || at![0]!.junction ? 2 * AGREEMENT_M : 0;
  const spans = first!.spans.map(({ fromM, toM }) => ({
    fromM: open === 'until' ? 0 : fromM - (open ? 0 : reachM),
    toM: open === 'from' ? Infinity : toM + (open ? 0 : reachM),
  }));
  // "At the junction" can be any of its ramps and bridges.
  return {
    exact: reachM === 0 || open !== undefined,
    spans: open ? clipped(spans, road) : spans,
    isRespelt,
    doubt,
  };
}

function byStructureName(survey: Survey, name: string): Clue {
  const { roads } = survey.network;
  const found = bySpelling([name], (keys) => {
    const outlines = roads
      .marksIn('bridge', survey.cells)
      .filter((mark) => keys.includes(labelKey(mark.name)));
    const middles = outlines.flatMap((mark) => passesOf(survey, mark, BRIDGE_REACH_M)).map(pointAt);
    const named = [...stretchesOn(survey, keys), ...middles];
    return structuresOn(survey).filter((each) => named.some((span) => overlap(span, each, -1)));
  });
  return { ...found, spans: joinSpans(found.spans, AGREEMENT_M), exact: true };
}

/** A road's stretch without the ends at which it shares a road that the map names first. */
function unshared({ runs }: Survey, span: Span, labels: string[]): Span | undefined {
  const keys = labels.map(labelKey);
  const own = runs.filter((run) => overlap(run, span, -1) && keys.includes(run.way.keys[0] ?? ''));
  if (own.length === 0) return undefined;
  const [fromM, toM] = [own[0]!.fromM, own.at(-1)!.toM];
  return Math.max(fromM - span.fromM, span.toM - toM) > SHARED_M ? { fromM, toM } : undefined;
}

/** From the most exact to the least. */
function cluesOf(survey: Survey, road: Span[], words: PlaceWords, known?: KnownStructure): Clue[] {
  const { position, at, structure, town, sheets } = words;
  const towns = town ? survey.network.roads.marksNamed('town', labelKey(town)) : [];
  const region = (holds: (point: LatLon) => boolean): Clue => ({
    exact: false,
    spans: piecesWhere(survey, holds),
  });
  const named = structure?.name ? byStructureName(survey, structure.name) : undefined;
  return [
    position && byPositions(survey, position),
    known && byKnownStructure(survey, known),
    byKilometre(survey, words),
    // Few bridges have their name on the map.
    named?.spans.length ? named : undefined,
    at && byLandmarks(survey, road, words),
    town ? region((point) => towns.some((each) => apartM(each, point) < TOWN_RADIUS_M)) : undefined,
    sheets && region((point) => sheets.some((sheet) => isOn(point, sheet))),
  ].filter((clue) => clue !== undefined);
}

/** Narrows a road by each clue in turn. The first exact one is the place, and the rest test it. */
function narrow(road: Span[], clues: Clue[]) {
  let [spans, exact] = [road, false];
  let doubt: Doubt;
  for (const clue of clues) {
    const touching = (these: Span[], those: Span[]) =>
      these.filter((span) => those.some((other) => overlap(span, other, AGREEMENT_M)));
    const left = exact
      ? touching(spans, clue.spans)
      : clue.exact
        ? touching(clue.spans, spans)
        : clipped(spans, clue.spans);
    if (left.length === 0) doubt = 'partly';
    else {
      if (!exact) doubt ??= clue.doubt ?? (clue.isRespelt ? 'spelling' : undefined);
      [spans, exact] = [left, exact || clue.exact];
    }
  }
  return { spans, exact, doubt };
}

/**
 * Where on a line a condition's words put it, or null if they name nothing that the line passes.
 * It is free of doubt only if the words allow no other place.
 */
export function placeOnLine(
  survey: Survey,
  words: PlaceWords | null,
  structures: readonly KnownStructure[] = [],
): FoundPlace | null {
  if (!words || survey.route.length < 2) return null;
  const all = [{ fromM: 0, toM: routeLengthM(survey.route) }];
  const road = words.road && bySpelling(words.road.labels, (keys) => stretchesOn(survey, keys));
  const onRoad = road?.spans.length ? road.spans : all;
  const known = structures.find(({ number }) => number === words.structure?.number);
  const clues = cluesOf(survey, onRoad, words, known);
  const narrowed = narrow(onRoad, clues);
  if (narrowed.spans === all || (onRoad === all && road && !narrowed.exact)) return null;

  const isWholeRoad =
    clues.length === 0 && !words.structure && !words.km && (words.whole || !words.isVague);
  const isSection = !narrowed.exact && !isWholeRoad;
  const spans = clipped(narrowed.spans, all);
  if (spans.length === 0) return null;
  const own = isWholeRoad && spans.length === 1 && unshared(survey, spans[0]!, words.road!.labels);
  if (own) spans.unshift(own);
  // A section holds the true place whichever piece that is on.
  const { fromM, toM } = narrowed.exact || own ? spans[0]! : joinSpans(spans, Infinity)[0]!;
  const isUnsure = (atM: number) =>
    survey.unsure.some((piece) => overlap(piece, pointAt(atM), LINE_DOUBT_M));
  const doubts: [boolean | undefined, Doubt][] = [
    [road && onRoad === all, 'partly'],
    [narrowed.doubt === 'partly', 'partly'],
    [isSection, 'section'],
    [Boolean(own), 'shared'],
    [spans.length > 1, 'passedTwice'],
    [road?.isRespelt, 'spelling'],
    [words.isVague && !known && !words.position, 'partly'],
    [narrowed.doubt !== undefined, narrowed.doubt],
    [isUnsure(fromM) || isUnsure(toM), 'line'],
  ];
  const doubt = doubts.find(([holds]) => holds)?.[1];

  const nameAt = (span: Span) => survey.runs.find((run) => run.toM > span.fromM)?.way;
  const choices = isSection
    ? structuresOn(survey).filter((each) => spans.some((span) => overlap(span, each)))
    : spans.map((span) => {
        const way = nameAt(span);
        return { name: way ? labelOf(way) : '', fromM: span.fromM, toM: span.toM };
      });
  return {
    chainageM: fromM,
    ...(toM > fromM && { endChainageM: toM }),
    ...(doubt && { doubt }),
    choices: isSection || spans.length > 1 ? choices : [],
  };
}
