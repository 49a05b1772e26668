import type { Condition } from '@otn/domain';
import { replayTrack } from '../replay';
import type { GuidedRoute } from '../route/prepare';
import { CRUISING_MPS } from './profile';
import { fixAt } from './simulation';

export interface RehearsalFinding {
  conditionId: string;
  /** How far past its place the vehicle is when the text ends. */
  overrunM: number;
  /** The lead that lets it end in time, given the other findings' leads. Null if none does. */
  triggerBeforeM: number | null;
}

/** A text as the stretch of road that it takes to say. */
interface Hearing {
  condition: Condition;
  dueM: number;
  lengthM: number;
}

interface Span {
  fromM: number;
  toM: number;
}

const LEAD_STEP_M = 10;
const LONGEST_LEAD_M = 20_000;
/** Between two texts, so that rounding cannot make one wait for the other. */
const BREATH_M = 1;

function* cruise(route: GuidedRoute) {
  for (let second = 0; (second - 1) * CRUISING_MPS <= route.lengthM; second++) {
    yield fixAt(route, { t: 1000 * second, m: second * CRUISING_MPS, v: CRUISING_MPS });
  }
}

/** One voice: each text waits for the one before. */
function queue(hearings: readonly Hearing[]): Span[] {
  let toM = 0;
  return hearings.map(({ dueM, lengthM }) => {
    const fromM = Math.max(dueM, toM);
    toM = fromM + lengthM;
    return { fromM, toM };
  });
}

/** The shortest lead that puts a text into a silence before its place. */
function leadFor({ condition, lengthM }: Hearing, busy: readonly Span[]): number | null {
  const { chainageM, triggerBeforeM } = condition;
  const leadAt = (fromM: number) => Math.ceil((chainageM - fromM) / LEAD_STEP_M) * LEAD_STEP_M;
  let leadM = Math.max(triggerBeforeM, leadAt(chainageM - lengthM - BREATH_M), 5 * LEAD_STEP_M);
  for (const { fromM, toM } of busy) {
    const startM = chainageM - leadM;
    if (startM < toM + BREATH_M && startM + lengthM + BREATH_M > fromM) {
      leadM = leadAt(fromM - lengthM - BREATH_M);
    }
  }
  return leadM <= Math.min(chainageM, LONGEST_LEAD_M) ? leadM : null;
}

/**
 * Drives the route at 80 km/h and lists, in driving order, each text whose first hearing cannot
 * end before its place. Reminders and turn notices give way to first hearings, so they do not count.
 */
export function rehearse(
  route: GuidedRoute,
  speakingMs: (condition: Condition) => number,
): RehearsalFinding[] {
  const conditions = new Map(route.conditions.map((condition) => [condition.id, condition]));
  const hearings: Hearing[] = [];
  for (const event of replayTrack(route, cruise(route))) {
    if (event.type !== 'condition' || event.stage !== 'advance') continue;
    const condition = conditions.get(event.conditionId)!;
    const lengthM = (speakingMs(condition) / 1000) * CRUISING_MPS;
    hearings.push({ condition, dueM: event.chainageM, lengthM });
  }

  const overrunsM = queue(hearings).map(({ toM }, i) => toM - hearings[i]!.condition.chainageM);
  const busy = queue(hearings.filter((_, i) => overrunsM[i]! <= 0)).reverse();
  const late = hearings
    .map((hearing, i) => ({ ...hearing, overrunM: overrunsM[i]! }))
    .filter(({ overrunM }) => overrunM > 0)
    .sort((a, b) => b.condition.chainageM - a.condition.chainageM);

  // From the last to the first, each takes the latest silence that is left.
  const findings = late.map((hearing) => {
    const { condition, lengthM, overrunM } = hearing;
    const triggerBeforeM = leadFor(hearing, busy);
    if (triggerBeforeM !== null) {
      const fromM = condition.chainageM - triggerBeforeM;
      const at = busy.findIndex((span) => span.fromM < fromM);
      busy.splice(at < 0 ? busy.length : at, 0, { fromM, toM: fromM + lengthM });
    }
    return { conditionId: condition.id, overrunM, triggerBeforeM };
  });
  return findings.reverse();
}
