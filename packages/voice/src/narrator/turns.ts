import type { Maneuver } from '@otn/domain';
import { KMH, type GuidanceEvent } from '@otn/guidance';
import type { Message } from '../queue/message';
import { HERE_M } from '../wording/phrasebook';
import type { Context } from './context';

type TurnEvent = Extract<GuidanceEvent, { type: 'turn' }>;

/** An imminent turn waits for the end of a phrase as long as it can still begin this far ahead. */
const LATEST_CALL_MS = 4_500;
const LONGEST_WAIT_MS = 3_000;
/** An early notice goes before conditions that lie beyond this time before its turn. */
const IN_LANE_S = 12;

/** The early notice of a turn, with names and lanes, and the short call just before it. */
export class Turns {
  /** The turn whose early notice was heard out last. */
  private noticed: Maneuver | null = null;

  constructor(private readonly context: Context) {}

  message(event: TurnEvent): Message {
    const { view, planner } = this.context;
    const { maneuver, stage, distanceM } = event;
    const speedMps = view().speedKmh * KMH;
    const topic = `turn ${maneuver.chainageM}`;
    planner.made({ kind: 'turnNotice', of: maneuver });
    if (stage === 'early') {
      return {
        rank: 'first',
        topic,
        order: () => maneuver.chainageM - IN_LANE_S * speedMps,
        next: () => this.notice(event),
        onDelivered: () => (this.noticed = maneuver),
      };
    }
    planner.made({ kind: 'turn', of: maneuver });
    const patienceMs = Math.min(LONGEST_WAIT_MS, (1000 * distanceM) / speedMps - LATEST_CALL_MS);
    const next = () => this.phrase(event, false, this.noticed !== maneuver);
    return { rank: 'urgent', topic, patienceMs, next };
  }

  /** Short of time, the names go first and the lanes stay. */
  private notice(event: TurnEvent) {
    const { pace, planner } = this.context;
    const roomMs = planner.roomMs();
    for (const names of [true, false]) {
      const phrase = this.phrase(event, names, true);
      if (!phrase || pace.durationMs(phrase) <= roomMs) return phrase;
    }
    return 'later';
  }

  private phrase({ maneuver, following }: TurnEvent, names: boolean, lanes: boolean) {
    const { status, chainageM } = this.context.view();
    const aheadM = maneuver.chainageM - chainageM;
    if (status !== 'onRoute' || aheadM < -HERE_M) return null;
    return this.context.wording().turn(maneuver, aheadM, { names, lanes, following });
  }
}
