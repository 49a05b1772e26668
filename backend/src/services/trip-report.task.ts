import { revisedConditions, type Condition, type TripEvent, type TripOverview } from '@otn/domain';
import { fromJson, toJson } from '../json-bytes';

interface Stored {
  trip: TripOverview;
  timeZone: string;
  /** Each a JSON array. */
  eventPages: string[];
  /** The newest first, with their conditions as JSON. */
  driven: { revision: number; conditions: Uint8Array }[];
}

export const report = ({ trip, timeZone, eventPages, driven }: Stored) =>
  toJson({
    trip,
    events: eventPages.flatMap((page) => JSON.parse(page) as TripEvent[]),
    conditions: revisedConditions(
      driven.map((each) => ({ ...each, conditions: fromJson(each.conditions) as Condition[] })),
    ),
    timeZone,
  });
