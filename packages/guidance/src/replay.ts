import type { GuidanceEvent } from './events';
import type { Command, Fix, GuidanceInput, GuidanceOptions } from './inputs';
import type { GuidedRoute } from './route/prepare';
import { startGuidance } from './state';
import { step, type StepResult } from './step';
import { unrolled } from './tracking/clock';

/** Runs a track as a fresh trip on its own clock, with a tick at every moment that falls due. */
export function* replaySteps(
  route: GuidedRoute,
  track: Iterable<Fix | Command>,
  options?: GuidanceOptions,
): Generator<StepResult> {
  let result: StepResult | undefined;
  for (const entry of track) {
    if (!Number.isFinite(entry.t)) continue;
    result ??= { state: startGuidance(route, entry.t, options), events: [], nextDueAt: null };
    const t = unrolled(entry.t, result.state.clock.now);
    const wasClosed = 'command' in entry && entry.command === 'reopen';
    // An app that is closed has no timers.
    while (!wasClosed && result.nextDueAt !== null && result.nextDueAt < t) {
      result = step(route, result.state, { type: 'tick', now: result.nextDueAt });
      yield result;
    }
    const now = Math.max(t, result.state.clock.now);
    const input: GuidanceInput =
      'command' in entry ? { type: entry.command, now } : { type: 'fixes', fixes: [entry], now };
    result = step(route, result.state, input);
    yield result;
  }
}

/** The events of such a trip. */
export function* replayTrack(...track: Parameters<typeof replaySteps>): Generator<GuidanceEvent> {
  for (const { events } of replaySteps(...track)) yield* events;
}
