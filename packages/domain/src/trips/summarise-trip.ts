import type { LatLon } from '../schemas/common';
import type { Condition } from '../schemas/route';
import type { TripEvent } from '../schemas/trip';
import { type RecordedTimeWarning, recordedTimeWarnings } from '../timing/warnings';
import { asksTheSame, type RevisedCondition } from './revised-conditions';

/** Words that end further past their place than this were late. A place is no more exact. */
export const LATE_AFTER_M = 5;

/** Guidance may need this far to be sure of a vehicle that set off from the start. */
const AT_THE_START_M = 200;

type Delivery = NonNullable<TripEvent['delivery']>;

/** When and where a condition's official words were first heard to their end. */
export interface Heard {
  /** When they began, or on a trip of 0.1 when they ended. */
  at: string;
  /** How far before the place they began and ended. Negative is past it, null is not known. */
  fromBeforeM: number | null;
  toBeforeM: number | null;
  /** They ended after the place. */
  late: boolean;
  /** A phone call kept them waiting. */
  held: boolean;
}

export interface ConditionOutcome {
  condition: Condition;
  /** The revision that states it so, if another of the trip's revisions states it otherwise. */
  revision?: number;
  /** `announced` was called out but not passed, which is as far as a general condition gets. */
  outcome: 'passed' | 'missed' | 'announced' | 'notReached';
  /** When it first fell due, and how far before its place that was. */
  announcedAt: string | null;
  announcedBeforeM: number | null;
  /** `spoken` if any announcement was, otherwise what became of the last one. */
  delivery: Delivery | null;
  heard: Heard | null;
  passedAt: string | null;
  passedSpeedKmh: number | null;
  /** The driver was warned of exceeding its speed limit. */
  overspeed: boolean;
  /** It was announced or passed at a place estimated without GPS. */
  estimated: boolean;
}

export interface Deviation {
  /**
   * `wrongWay` is driving on the route against its direction, and has no recorded end. A `restStop`
   * left the route only to park near it.
   */
  kind: 'offRoute' | 'wrongWay' | 'restStop';
  at: string;
  chainageM: number | null;
  position: LatLon | null;
  returnedAt: string | null;
  returnedChainageM: number | null;
}

export interface TripSummary {
  /** In the order of the conditions given. */
  conditions: ConditionOutcome[];
  /** When and where the route was joined, if that was not at its start. */
  joined: { at: string; chainageM: number } | null;
  deviations: Deviation[];
  timeWarnings: RecordedTimeWarning[];
  counts: Record<'announced' | 'spoken' | 'late' | 'missed' | 'overspeed' | 'offRoute', number>;
}

const notReached = (condition: Condition): ConditionOutcome => ({
  condition,
  outcome: 'notReached',
  announcedAt: null,
  announcedBeforeM: null,
  delivery: null,
  heard: null,
  passedAt: null,
  passedSpeedKmh: null,
  overspeed: false,
  estimated: false,
});

function heardOf({ general, chainageM }: Condition, event: TripEvent): Heard {
  const beforeM = (atM?: number) => (general || atM === undefined ? null : chainageM - atM);
  const toBeforeM = beforeM(event.chainageM);
  return {
    at: event.since ?? event.at,
    fromBeforeM: beforeM(event.fromM),
    toBeforeM,
    late: toBeforeM !== null && toBeforeM < -LATE_AFTER_M,
    held: event.held ?? false,
  };
}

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
      if (event.delivery !== 'spoken') break;
      entry.heard ??= heardOf(condition, event);
      // A long text is heard before it falls due.
      if (entry.outcome === 'notReached') entry.outcome = 'announced';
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
    } else if (type === 'restStop' && open) open.kind = type;
    else if (type === 'returned' && open) {
      open.returnedAt = at;
      open.returnedChainageM = chainageM;
      open = undefined;
    }
  }
  return deviations;
}

function joinedOf(events: readonly TripEvent[]) {
  const { at, chainageM = 0 } = events.find(({ type }) => type === 'joined') ?? {};
  return at && chainageM > AT_THE_START_M ? { at, chainageM } : null;
}

/** An event counts for the version that was in force, so a report quotes what the driver was told. */
function outcomesOf(events: readonly TripEvent[], conditions: readonly RevisedCondition[]) {
  const byId = new Map<string, { versions: RevisedCondition[]; entries: ConditionOutcome[] }>();
  for (const condition of conditions) {
    if (!byId.has(condition.id)) byId.set(condition.id, { versions: [], entries: [] });
    byId.get(condition.id)!.versions.push(condition);
  }
  let taken = 0;
  for (const event of events) {
    if (event.type === 'revisionTaken') taken = event.revision ?? taken;
    const { versions, entries } = byId.get(event.conditionId ?? '') ?? {};
    if (!versions || !entries) continue;
    const version = versions.find(({ revision = 0 }) => revision <= taken) ?? versions.at(-1)!;
    const last = entries.at(-1)?.condition;
    if (!last || (last !== version && !asksTheSame(last, version))) {
      const isRevised = versions.some((other) => other !== version && !asksTheSame(other, version));
      entries.push({ ...notReached(version), revision: isRevised ? version.revision : undefined });
    }
    record(entries.at(-1)!, event);
  }
  return [...byId.values()].flatMap(({ versions, entries }) =>
    entries.length > 0 ? entries : notReached(versions[0]!),
  );
}

/**
 * What became of each condition on a trip, and where the route was left. Events may come in any
 * order. Of the versions of one condition, the newest comes first.
 */
export function summariseTrip(
  events: readonly TripEvent[],
  conditions: readonly RevisedCondition[],
): TripSummary {
  const ordered = [...events].sort((a, b) => a.seq - b.seq);
  const outcomes = outcomesOf(ordered, conditions);
  const deviations = deviationsOf(ordered);
  return {
    conditions: outcomes,
    joined: joinedOf(ordered),
    deviations,
    timeWarnings: recordedTimeWarnings(ordered),
    counts: {
      announced: outcomes.filter(({ announcedAt }) => announcedAt !== null).length,
      spoken: outcomes.filter(({ delivery }) => delivery === 'spoken').length,
      late: outcomes.filter(({ heard }) => heard?.late).length,
      missed: outcomes.filter(({ outcome }) => outcome === 'missed').length,
      overspeed: outcomes.filter(({ overspeed }) => overspeed).length,
      offRoute: deviations.filter(({ kind }) => kind === 'offRoute').length,
    },
  };
}
