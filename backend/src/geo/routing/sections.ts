import type { RoadClass, RouteSection } from '@otn/domain';
import { roadName } from './maneuvers';
import type { MatchedRoad, Span } from './match';

/** Parts closer than this follow one another. */
export const TOUCHING_M = 5;

/** Joins each part to the one before it, where the two touch and are the same thing. */
export function joinTouching<Part extends Span>(
  parts: Part[],
  continues: (previous: Part, part: Part) => boolean,
): Part[] {
  const joined: Part[] = [];
  for (const part of parts) {
    const previous = joined.at(-1);
    const touches = previous && part.fromM - previous.toM < TOUCHING_M;
    if (touches && continues(previous, part)) previous.toM = part.toM;
    else joined.push({ ...part });
  }
  return joined;
}

export const toSection = ({ names, fromM, toM }: MatchedRoad): RouteSection => ({
  name: roadName(names) ?? '',
  fromM,
  toM,
});

/** The bridges or tunnels along a line, each once however many roads the map cuts it into. */
export const structures = (roads: MatchedRoad[], kind: 'bridge' | 'tunnel'): RouteSection[] =>
  joinTouching(roads.filter((road) => road[kind]).map(toSection), () => true);

const LORRY_KMH = { motorway: 80, other: 60 };
const SPEED_STEP_KMH = 10;

export const roadClasses = (roads: MatchedRoad[]): RoadClass[] =>
  joinTouching(
    roads.map(({ fromM, toM, road_class: roadClass, speed, truck_speed: truckKmh }) => {
      const motorway = roadClass === 'motorway';
      const kmh = Math.min(truckKmh || speed, motorway ? LORRY_KMH.motorway : LORRY_KMH.other);
      const speedKmh = Math.max(1, Math.round(kmh / SPEED_STEP_KMH)) * SPEED_STEP_KMH;
      return { fromM, toM, motorway, speedKmh };
    }),
    (a, b) => a.motorway === b.motorway && a.speedKmh === b.speedKmh,
  );

/** The chain of roads as a permit lists it: ramps and roundabouts count to the road before. */
export function roadChain(roads: MatchedRoad[], lengthM: number): RouteSection[] {
  const isLink = ({ use, roundabout }: MatchedRoad) =>
    roundabout === true || use === 'ramp' || use === 'turn_channel';
  const chain: RouteSection[] = [];
  const reach = (toM: number) => {
    const last = chain.at(-1);
    const fromM = last?.toM ?? 0;
    if (toM - fromM >= TOUCHING_M) chain.push({ name: '', fromM, toM });
    else if (last) last.toM = toM;
  };
  for (const road of joinTouching(roads, (_, next) => isLink(next))) {
    reach(road.fromM);
    chain.push({ ...toSection(road), fromM: chain.at(-1)?.toM ?? 0 });
  }
  reach(lengthM);
  return joinTouching(chain, (previous, next) => previous.name === next.name);
}
