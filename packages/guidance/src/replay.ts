import type { GuidanceEvent } from './events';
import type { Fix, GuidanceOptions } from './inputs';
import type { GuidedRoute } from './route/prepare';
import { startGuidance } from './state';
import { step, type StepResult } from './step';
import { unrolled } from './tracking/clock';

/** Runs a track as a fresh trip on its own clock, with a tick at every moment that falls due. */
export function* replaySteps(
  route: GuidedRoute,
  fixes: Iterable<Fix>,
  options?: GuidanceOptions,
): Generator<StepResult> {
  let result: StepResult | undefined;
  for (const fix of fixes) {
    if (!Number.isFinite(fix.t)) continue;
    result ??= { state: startGuidance(route, fix.t, options), events: [], nextDueAt: null };
    const t = unrolled(fix.t, result.state.clock.now);
    while (result.nextDueAt !== null && result.nextDueAt < t) {
      result = step(route, result.state, { type: 'tick', now: result.nextDueAt });
      yield result;
    }
    const now = Math.max(t, result.state.clock.now);
    result = step(route, result.state, { type: 'fixes', fixes: [fix], now });
    yield result;
  }
}

/** The events of such a trip. */
export function* replayTrack(...track: Parameters<typeof replaySteps>): Generator<GuidanceEvent> {
  for (const { events } of replaySteps(...track)) yield* events;
}
