import { passesNear, type LatLon } from '@otn/domain';
import { bestFitting, misfitOf, PLAIN_MISFIT } from '../junctions';
import { misspeltKeys } from '../misspelt';
import { joinSpans, overlap, stretchesOn, type Span, type Survey } from '../survey';
import { labelKey } from '../way';
import type { Named } from '../words.types';

/** The places on a line that some words may mean. */
export interface Found {
  spans: Span[];
  isRespelt?: boolean;
  /** The side road runs together with the road, so that they meet at both ends of that. */
  isShared?: boolean;
}

/** From the end of one road to the start of the next, over a slip road or roundabout. */
const CORNER_M = 200;
/** A side road joins the other carriageway of a wide street this far from the line. */
const SIDE_ROAD_M = 20;
const ONE_CROSSING_M = 80;
/** A junction begins where its first exit leaves the carriageway, and is taken to be this long. */
const EXIT_LANE_M = 500;
const ON_CARRIAGEWAY_M = 8;

export const pointAt = (atM: number): Span => ({ fromM: atM, toM: atM });

export const passesOf = ({ route }: Survey, place: LatLon, reachM: number): number[] =>
  passesNear(route, { lat: place.lat, lon: place.lon }, reachM)
    .map(({ chainageM }) => chainageM)
    .sort((a, b) => a - b);

/** Looks for names as they are spelt, and then for those one slip away. */
export function bySpelling(labels: string[], find: (keys: string[]) => Span[]): Found {
  const spans = find(labels.map(labelKey));
  return spans.length > 0
    ? { spans }
    : { spans: find(labels.flatMap(misspeltKeys)), isRespelt: true };
}

/** Where the line turns between a road and another, or else where it passes the other. */
function corners(survey: Survey, road: Span[], keys: string[]): Span[] {
  const turns = stretchesOn(survey, keys).flatMap((side) =>
    road.flatMap(({ fromM, toM }) => [
      ...(side.fromM <= toM + CORNER_M && side.toM > toM ? [Math.max(toM, side.fromM)] : []),
      ...(side.toM >= fromM - CORNER_M && side.fromM < fromM ? [fromM] : []),
    ]),
  );
  if (turns.length > 0) return turns.map(pointAt);

  const { network } = survey;
  const cells = keys.flatMap((key) => network.roads.cellsOf(key));
  const ways = cells
    .filter((cell) => survey.cells.has(cell))
    .flatMap((cell) => network.waysIn(cell));
  const touches = [...new Set(ways)]
    .filter((way) => way.keys.some((key) => keys.includes(key)))
    .flatMap(({ points }) => points.flatMap((point) => passesOf(survey, point, SIDE_ROAD_M)))
    .sort((a, b) => a - b)
    .map(pointAt)
    .filter((touch) => road.some((span) => overlap(span, touch, SIDE_ROAD_M)));
  // Two roads that run together for a while meet at both ends of that.
  return joinSpans(touches, ONE_CROSSING_M).flatMap((span) =>
    span.toM - span.fromM > ONE_CROSSING_M ? [pointAt(span.fromM), pointAt(span.toM)] : span,
  );
}

/** Each time that the line passes a junction or side road while it is on, or at an end of, `road`. */
export function landmark(survey: Survey, road: Span[], { labels, junction }: Named): Found {
  const found = bySpelling(labels, (keys) => corners(survey, road, keys));
  if (!junction || (found.spans.length > 0 && !found.isRespelt)) {
    const isShared = stretchesOn(survey, labels.map(labelKey)).some((side) =>
      road.some((span) => overlap(span, side, -ONE_CROSSING_M / 2)),
    );
    return { ...found, isShared };
  }
  const passed = survey.junctions.flatMap((each) => {
    const misfit = misfitOf(junction, each);
    if (misfit === Infinity) return [];
    const passes = passesOf(survey, each, each.radiusM);
    const exits = each.exits
      .flatMap((exit) => passesOf(survey, exit, ON_CARRIAGEWAY_M))
      .sort((a, b) => a - b);
    // A loop comes past a junction's middle more than once, and that is one passage.
    return road.flatMap((span) => {
      const own = passes.filter((atM) => overlap(span, pointAt(atM), 2 * each.radiusM));
      const onRoad = (atM: number) => Math.min(span.toM, Math.max(span.fromM, atM));
      return joinSpans(own.map(pointAt), 2 * each.radiusM).map((passage) => {
        const middleM = (passage.fromM + passage.toM) / 2;
        const exitM = exits.find(
          (atM) =>
            overlap(span, pointAt(atM), CORNER_M) && Math.abs(atM - middleM) <= 2 * each.radiusM,
        );
        const fromM = onRoad(exitM ?? middleM - EXIT_LANE_M);
        return {
          fromM,
          toM: Math.max(fromM, onRoad(Math.min(middleM, fromM + EXIT_LANE_M))),
          misfit,
        };
      });
    });
  });
  const best = bestFitting(passed, ({ misfit }) => misfit);
  return {
    spans: best.map(({ fromM, toM }) => ({ fromM, toM })),
    isRespelt: best.some(({ misfit }) => misfit > PLAIN_MISFIT),
  };
}

/** The stretches from one landmark to the next. Those driven in the stated order come first. */
export function betweenLandmarks(road: Span[], first: Span[], second: Span[]): Span[] {
  const inOrder = (starts: Span[], ends: Span[]) =>
    road.flatMap((span) => {
      const isOn = (each: Span) => overlap(span, each, CORNER_M);
      return ends.filter(isOn).flatMap(({ toM }) => {
        const start = starts.filter(isOn).findLast((each) => each.toM < toM);
        return start ? { fromM: start.fromM, toM } : [];
      });
    });
  return [...inOrder(first, second), ...inOrder(second, first)];
}
