import { passesNear, placeAt, routeLengthM, type LineCheck, type RoutePoint } from '@otn/domain';
import { passesOf } from '../place/landmarks';
import { joinSpans, type Span, type Survey } from '../survey';
import type { RouteWords } from '../words.types';
import { traceLine } from './find-line';
import { findSteps, type Step } from './steps';

const SAMPLE_M = 40;
/** How far two drawings of one road may lie apart. */
const SAME_ROAD_M = 25;
/** Less than this is another lane of a crossing. */
const SHORTEST_DETOUR_M = 100;

/** Where the line drives a step's road or passes its junction, in driving order. */
function spansOf(survey: Survey, { keys, junctions }: Step): Span[] {
  if (junctions.length === 0) {
    return joinSpans(
      survey.runs.filter(({ way }) => way.keys.some((key) => keys.has(key))),
      1,
    );
  }
  return junctions
    .flatMap((junction) =>
      passesOf(survey, junction, junction.radiusM).map((atM) => ({
        fromM: Math.max(0, atM - 2 * junction.radiusM),
        toM: atM + 2 * junction.radiusM,
      })),
    )
    .sort((a, b) => a.fromM - b.fromM);
}

/** Ticks off as many steps as the line has in their order. One that it lacks holds up no other. */
function ticksOf(survey: Survey, steps: Step[]): Map<Step, number> {
  /** For each count of ticks, the chain that ends earliest. */
  const chains: [Step, number][][] = [[]];
  const endOf = (chain: [Step, number][]) => chain.at(-1)?.[1] ?? 0;
  for (const step of steps) {
    const spans = spansOf(survey, step);
    for (let count = chains.length - 1; count >= 0; count--) {
      const afterM = endOf(chains[count]!);
      const span = spans.find(({ toM }) => toM > afterM);
      if (!span) continue;
      const [atM, longer] = [Math.max(afterM, span.fromM), chains[count + 1]];
      if (!longer || atM < endOf(longer)) chains[count + 1] = [...chains[count]!, [step, atM]];
    }
  }
  return new Map(chains.at(-1));
}

/** The pieces of a line that do not follow another, or follow a piece of it a second time. */
function departures(route: RoutePoint[], meant: RoutePoint[]): LineCheck['detours'] {
  const detours: LineCheck['detours'] = [];
  const lengthM = routeLengthM(route);
  let [onM, meantM] = [0, 0];
  const rejoin = (atM: number, atMeantM: number) => {
    const insteadM = Math.max(0, atMeantM - meantM);
    if (atM - onM > SHORTEST_DETOUR_M + SAMPLE_M) detours.push({ fromM: onM, toM: atM, insteadM });
    [onM, meantM] = [atM, Math.max(meantM, atMeantM)];
  };
  for (let atM = 0; atM < lengthM; atM += SAMPLE_M) {
    const ahead = passesNear(meant, placeAt(route, atM), SAME_ROAD_M)
      .map(({ chainageM }) => chainageM)
      .filter((chainageM) => chainageM >= meantM - SAME_ROAD_M);
    if (ahead.length > 0) rejoin(atM, Math.min(...ahead));
  }
  rejoin(lengthM, routeLengthM(meant));
  return detours;
}

/** Holds any line against a route's text: its roads in their order, and all that it drives besides. */
export function checkLine(survey: Survey, words: RouteWords): LineCheck {
  const { route, network } = survey;
  const { before, steps } = findSteps(network.roads, words);
  const ticks = ticksOf(survey, steps);
  const unknown = (asides: Step['after']) =>
    asides
      .filter(({ code }) => code !== 'manoeuvre')
      .map(({ words }) => ({ words, state: 'unknown' as const }));
  const items = steps.flatMap((step) => {
    const { words } = step.item;
    const fromM = ticks.get(step);
    const own = {
      words,
      fromM,
      state: fromM === undefined ? ('missing' as const) : ('driven' as const),
    };
    return [own, ...unknown(step.after)];
  });
  const meant = traceLine(network, steps, {
    ...words,
    start: { ...words.start, at: route[0] },
    end: { ...words.end, at: route.at(-1) },
  });
  return {
    items: [...unknown(before), ...items],
    detours: meant ? departures(route, meant.route) : [],
  };
}
