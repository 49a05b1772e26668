import { LANE_ARROWS } from '@otn/domain';
import type { Lane, LaneArrow, Maneuver, ManeuverKind } from '@otn/domain';
import type { ValhallaManeuver } from './valhalla/answers.types';

/** By Valhalla's type. Starting, arriving, carrying on and leaving a roundabout are no turns. */
const KINDS: Record<number, ManeuverKind> = {
  9: 'slightRight',
  10: 'right',
  11: 'sharpRight',
  12: 'uTurn',
  13: 'uTurn',
  14: 'sharpLeft',
  15: 'left',
  16: 'slightLeft',
  17: 'straight',
  18: 'rampRight',
  19: 'rampLeft',
  20: 'exitRight',
  21: 'exitLeft',
  22: 'straight',
  23: 'keepRight',
  24: 'keepLeft',
  25: 'merge',
  26: 'roundabout',
  28: 'ferry',
  37: 'merge',
  38: 'merge',
};
const SIGNED_PLACES = 2;

/** By Valhalla's bits, from left to right. A lane with no arrow on it goes straight on. */
const ARROW_BITS: Record<LaneArrow, number> = {
  uTurn: 256,
  sharpLeft: 4,
  left: 8,
  slightLeft: 16,
  straight: 1 | 2,
  slightRight: 32,
  right: 64,
  sharpRight: 128,
};

/** What a request for turns adds to its query. */
export const WITH_TURNS = { directions_type: 'maneuvers', turn_lanes: true };

/** Lanes of which none is known to lead on would only mislead. */
function lanesOf({ lanes = [] }: ValhallaManeuver): Lane[] | undefined {
  const all = lanes.map(({ directions, valid, active }) => ({
    arrows: LANE_ARROWS.filter((arrow) => directions & ARROW_BITS[arrow]),
    follows: !!(valid || active),
  }));
  return all.length > 1 && all.some(({ follows }) => follows) ? all : undefined;
}

/** A road's national number, as permits and signs give it, or else its name. */
export const roadName = (names: string[] = []): string | undefined =>
  names.find((name) => /^(?!E ?\d)[A-Za-z]{1,3}[ -]?\d+[a-z]?$/.test(name)) ?? names[0];

/** Valhalla's turns as the app's, placed by the chainage of each point of their shape. */
export const toManeuvers = (found: ValhallaManeuver[] = [], chainagesM: number[]): Maneuver[] =>
  found.flatMap((maneuver, index) => {
    const kind = KINDS[maneuver.type];
    if (!kind) return [];
    const texts = (part: 'number' | 'branch' | 'toward' | 'name') =>
      maneuver.sign?.[`exit_${part}_elements`]?.map(({ text }) => text);
    const onto = kind === 'roundabout' ? found[index + 1] : maneuver;
    return {
      chainageM: chainagesM[maneuver.begin_shape_index]!,
      kind,
      roundaboutExit: maneuver.roundabout_exit_count || undefined,
      exitNumber: texts('number')?.[0],
      road: roadName(texts('branch') ?? onto?.begin_street_names ?? onto?.street_names),
      sign: (texts('toward') ?? texts('name'))?.slice(0, SIGNED_PLACES).join(', '),
      lanes: lanesOf(maneuver),
    };
  });
