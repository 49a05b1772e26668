import type { RouteSection } from '@otn/domain';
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
