import type { LatLon, TripEvent } from '@otn/domain';
import type { GuidanceEvent } from '@otn/guidance';

export type Entry = Omit<TripEvent, 'seq'>;
type Body = Omit<Entry, 'at'>;

function bodiesOf(event: GuidanceEvent, position: LatLon | undefined): Body[] {
  switch (event.type) {
    case 'condition':
      return [{ type: 'announced', conditionId: event.conditionId, stage: event.stage }];
    case 'repeat':
      return [{ type: 'announced', conditionId: event.conditionId, stage: 'repeat' }];
    case 'inForce':
      return [...event.conditionIds, ...event.aheadIds].map((conditionId) => ({
        type: 'announced',
        conditionId,
        stage: 'inForce',
      }));
    case 'missed':
      return [{ type: 'missed', conditionId: event.conditionId }];
    case 'passed':
    case 'overspeed':
      return [{ type: event.type, conditionId: event.conditionId, speedKmh: event.speedKmh }];
    case 'state':
      if (event.state === 'toStart') return [];
      if (event.state !== 'onRoute') return [{ type: event.state, position }];
      return [{ type: event.previous === 'toStart' ? 'joined' : 'returned', position }];
    case 'gps':
      return [{ type: event.weak ? 'gpsLost' : 'gpsFound' }];
    case 'wrongWay':
      return [{ type: 'wrongWay', position }];
    case 'paused':
    case 'restStop':
    case 'resumed':
      return [{ type: event.type }];
    default:
      return [];
  }
}

/** What the trip's record keeps of an event. Turns and hints leave no trace. */
export const entriesOf = (event: GuidanceEvent, position: LatLon | null): Entry[] =>
  bodiesOf(event, position ?? undefined).map((body) => ({
    ...body,
    at: new Date(event.t).toISOString(),
    chainageM: event.chainageM,
    ...(event.estimated && { estimated: true }),
  }));
