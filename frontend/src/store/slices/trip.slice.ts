import type { RevisedCondition, TripEvent, TripMode } from '@otn/domain';
import type { GuidanceState } from '@otn/guidance';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** All that is needed to go on after a restart. The route stays in its own file. */
export interface StoredTrip {
  id: string;
  permitId: string;
  revision: number;
  partId: string;
  mode: TripMode;
  startedAt: string;
  endedAt: string | null;
  /** Finished by hand, short of the end. */
  endedEarly: boolean;
  guidance: GuidanceState;
  events: TripEvent[];
  announcedIds: string[];
  /** Announced, but the voice had not finished with them. */
  owedIds: string[];
  /** How many records, and how many events in them, the outbox has been given. */
  version: number;
  queuedEvents: number;
  /** The change to the permit that the driver was last told of. */
  toldOf: string | null;
  /** After a long rest the briefing is on offer up to this chainage. */
  briefingUntilM: number | null;
  /** Those of each revision once it is left, for the summary, since its file may then be replaced. */
  conditions: RevisedCondition[];
}

interface TripState {
  /** The running trip, or else the last one. */
  latest: StoredTrip | null;
  /** By permit, the parts driven to their end with this device, the latest last. */
  arrivals: Record<string, string[]>;
}

const initialState: TripState = { latest: null, arrivals: {} };

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    tripStored({ arrivals }, { payload: latest }: PayloadAction<StoredTrip>) {
      const { permitId, partId, endedAt, endedEarly, guidance } = latest;
      if (!endedAt || guidance.status !== 'finished' || endedEarly) return { latest, arrivals };
      const earlier = arrivals[permitId]?.filter((id) => id !== partId) ?? [];
      return { latest, arrivals: { ...arrivals, [permitId]: [...earlier, partId] } };
    },
  },
});

export const { tripStored } = tripSlice.actions;

export const selectLatestTrip = (state: { trip: TripState }) => state.trip.latest;

export const selectRunningTrip = ({ trip: { latest } }: { trip: TripState }) =>
  latest?.endedAt === null ? latest : null;

export const selectAnnouncedIds = (
  { trip: { latest } }: { trip: TripState },
  permitId?: string,
  partId?: string,
) =>
  latest && latest.permitId === permitId && latest.partId === partId
    ? latest.announcedIds
    : undefined;
