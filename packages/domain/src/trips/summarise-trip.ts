import type { LatLon } from '../schemas/common';
import type { Condition } from '../schemas/route';
import type { TripEvent } from '../schemas/trip';

type Delivery = NonNullable<TripEvent['delivery']>;

export interface ConditionOutcome {
  condition: Condition;
  /** `announced` was called out but not passed, which is as far as a general condition gets. */
  outcome: 'passed' | 'missed' | 'announced' | 'notReached';
  /** The first announcement, and how far before its place that was. */
  announcedAt: string | null;
  announcedBeforeM: number | null;
  /** `spoken` if any announcement was, otherwise what became of the last one. */
  delivery: Delivery | null;
  passedAt: string | null;
  passedSpeedKmh: number | null;
  /** The driver was warned of exceeding its speed limit. */
  overspeed: boolean;
  /** It was announced or passed at a place estimated without GPS. */
  estimated: boolean;
}

export interface Deviation {
  /** `wrongWay` is driving on the route against its direction, and has no recorded end. */
  kind: 'offRoute' | 'wrongWay';
  at: string;
  chainageM: number | null;
  position: LatLon | null;
  returnedAt: string | null;
  returnedChainageM: number | null;
}

export interface TripSummary {
  /** In the order of the conditions given. */
  conditions: ConditionOutcome[];
  deviations: Deviation[];
  counts: Record<'announced' | 'spoken' | 'missed' | 'overspeed' | 'offRoute', number>;
}

const notReached = (condition: Condition): ConditionOutcome => ({
  condition,
  outcome: 'notReached',
  announcedAt: null,
  announcedBeforeM: null,
  delivery: null,
  passedAt: null,
  passedSpeedKmh: null,
  overspeed: false,
  estimated: false,
});

function record(entry: ConditionOutcome, event: TripEvent) {
  const { condition } = entry;
  switch (event.type) {
    case 'announced':
      if (entry.outcome === 'notReached') entry.outcome = 'announced';
      entry.estimated ||= event.estimated ?? false;
      if (entry.announcedAt !== null) break;
      entry.announcedAt = event.at;
      if (!condition.general && event.chainageM !== undefined) {
        entry.announcedBeforeM = Math.max(0, condition.chainageM - event.chainageM);
      }
      break;
    case 'delivered':
      if (entry.delivery !== 'spoken') entry.delivery = event.delivery ?? entry.delivery;
      break;
    case 'passed':
      entry.outcome = 'passed';
      entry.passedAt = event.at;
      entry.passedSpeedKmh = event.speedKmh ?? null;
      entry.estimated ||= event.estimated ?? false;
      break;
    case 'missed':
      if (entry.outcome !== 'passed') entry.outcome = 'missed';
      break;
    case 'overspeed':
      entry.overspeed = true;
  }
}

function deviationsOf(events: readonly TripEvent[]): Deviation[] {
  const deviations: Deviation[] = [];
  let open: Deviation | undefined;
  for (const { type, at, chainageM = null, position = null } of events) {
    if (type === 'deviated' || type === 'wrongWay') {
      const kind = type === 'deviated' ? 'offRoute' : type;
      deviations.push({ kind, at, chainageM, position, returnedAt: null, returnedChainageM: null });
      if (kind === 'offRoute') open = deviations.at(-1);
    } else if (type === 'returned' && open) {
      open.returnedAt = at;
      open.returnedChainageM = chainageM;
      open = undefined;
    }
  }
  return deviations;
}

/**
 * What became of each condition on a trip, and where the route was left. Events may come in any
 * order. Of conditions with one ID, as several revisions have them, the last counts.
 */
export function summariseTrip(
  events: readonly TripEvent[],
  conditions: readonly Condition[],
): TripSummary {
  const ordered = [...events].sort((a, b) => a.seq - b.seq);
  const byId = new Map(conditions.map((condition) => [condition.id, notReached(condition)]));
  for (const event of ordered) {
    const entry = byId.get(event.conditionId ?? '');
    if (entry) record(entry, event);
  }
  const outcomes = [...byId.values()];
  const deviations = deviationsOf(ordered);
  return {
    conditions: outcomes,
    deviations,
    counts: {
      announced: outcomes.filter(({ announcedAt }) => announcedAt !== null).length,
      spoken: outcomes.filter(({ delivery }) => delivery === 'spoken').length,
      missed: outcomes.filter(({ outcome }) => outcome === 'missed').length,
      overspeed: outcomes.filter(({ overspeed }) => overspeed).length,
      offRoute: deviations.filter(({ kind }) => kind === 'offRoute').length,
    },
  };
}
