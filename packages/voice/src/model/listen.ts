import type { TripMode } from '@otn/domain';
import {
  vehicleOf,
  type GuidanceEvent,
  type GuidanceState,
  type GuidedRoute,
  type StepResult,
} from '@otn/guidance';
import type { Hearing } from '../narrator/context';
import { Narrator } from '../narrator/narrator';
import { VoiceQueue } from '../queue/voice-queue';
import type { Wording } from '../wording/wording';
import { ModelledDevice, type Speech } from './modelled-device';

export interface ListenOptions {
  wording: Wording;
  mode?: TripMode;
  /** How many times longer than the usual one the voice takes. */
  slowness?: number;
}

/** A condition's words have ended, at `chainageM`. */
type Heard = Hearing & { type: 'heard'; t: number; chainageM: number };

/**
 * Runs the app's own narrator and queue beside the steps of a trip, on the trip's clock and with a
 * modelled voice. Gives the engine's events, and each phrase and hearing as it ends.
 */
export function* listen(
  route: GuidedRoute,
  steps: Iterable<Pick<StepResult, 'state' | 'events'>>,
  { wording, mode, slowness }: ListenOptions,
): Generator<GuidanceEvent | Speech | Heard> {
  const ended: (Speech | Heard)[] = [];
  const device = new ModelledDevice((speech) => ended.push(speech), slowness);
  let state: GuidanceState;
  const view = () => vehicleOf(route, state, device.now());
  const narrator = new Narrator({
    route,
    view,
    mode,
    wording: () => wording,
    voice: new VoiceQueue(device, device),
    onHeard: (hearing) =>
      ended.push({ type: 'heard', t: device.now(), chainageM: view().chainageM, ...hearing }),
  });
  for (const step of steps) {
    device.runUntil(step.state.clock.now);
    state = step.state;
    narrator.narrate(step.events);
    if (ended.length > 0) yield* ended.splice(0);
    if (step.events.length > 0) yield* step.events;
  }
  device.runUntil(Infinity);
  yield* ended;
}
