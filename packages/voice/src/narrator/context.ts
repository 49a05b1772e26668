import type { TripEvent, TripMode } from '@otn/domain';
import type { Planner, PlannerOptions } from '../planner/planner';
import type { Delivery } from '../queue/message';
import type { VoiceQueue } from '../queue/voice-queue';

export type Stage = NonNullable<TripEvent['stage']>;

/** What became of a condition's official words. It is reported as they end. */
export interface Hearing {
  conditionId: string;
  stage: Stage;
  delivery: Delivery;
  /** Where the words began, and when on the voice's clock. Null if they never did. */
  began: { chainageM: number; atMs: number } | null;
  /** A phone call kept them waiting. */
  held: boolean;
}

export interface NarratorOptions extends Omit<PlannerOptions, 'pace'> {
  voice: VoiceQueue;
  mode?: TripMode;
  /** A route that no authority approved: leaving it is no reason to stop. */
  free?: boolean;
  onHeard?(hearing: Hearing): void;
}

/** What the parts of a narrator share. */
export interface Context extends NarratorOptions, PlannerOptions {
  planner: Planner;
}
