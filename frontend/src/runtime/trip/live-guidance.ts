import {
  prepareRoute,
  startGuidance,
  step,
  viewOf,
  type GuidanceEvent,
  type GuidanceInput,
  type GuidanceOptions,
  type GuidanceState,
  type GuidedRoute,
} from '@otn/guidance';
import { Narrator, type NarratorOptions } from '@otn/voice';
import { observable, type Observable } from '@/lib/observable';
import { ringDueAlarms, setAlarm } from '@/lib/scheduler';
import { followPositions } from '@/runtime/positions/positions';
import { checkTimersFrozen } from '@/runtime/speech/audio-session';
import { currentWording } from '@/runtime/speech/current-wording';
import { findVoices } from '@/runtime/speech/installed-voices';
import { voice } from '@/runtime/speech/voice';
import type { Plan, Scene } from './scene';

/** Without fixes the countdown on screen still moves this often. */
const LONGEST_WAIT_MS = 1_200;

export interface LiveOptions extends GuidanceOptions, Pick<NarratorOptions, 'onHeard'> {
  /** Goes on from a stored state instead of starting afresh. */
  state?: GuidanceState;
  /** After every step, with or without events, and whether or not a screen is mounted. */
  onStep?(events: readonly GuidanceEvent[], input: GuidanceInput): void;
}

/** The engine, joined to the receiver, the clock and the voice. It needs no screen. */
export class LiveGuidance {
  route: GuidedRoute;
  state: GuidanceState;
  readonly scene: Observable<Scene>;
  narrator: Narrator;
  private unfollow?: () => void;
  private cancelTick?: () => void;

  constructor(
    private plan: Plan,
    private readonly options: LiveOptions,
  ) {
    const { state, onStep, onHeard, ...guidanceOptions } = options;
    this.route = prepareRoute(plan);
    this.state = state ?? startGuidance(this.route, Date.now(), guidanceOptions);
    this.scene = observable({ plan, view: this.view() });
    this.narrator = this.newNarrator();
  }

  view() {
    return viewOf(this.route, this.state, Date.now());
  }

  start() {
    void findVoices();
    this.unfollow = followPositions((fixes) => {
      this.run({ type: 'fixes', fixes, now: Date.now(), timersFrozen: checkTimersFrozen() });
      ringDueAlarms();
    });
    if (this.options.state) this.run({ type: 'reopen', now: Date.now() });
    else this.awaitTick(null);
  }

  /** Lets go of the receiver. What the voice still has to say is said. */
  stop() {
    this.unfollow?.();
    this.unfollow = undefined;
    this.cancelTick?.();
  }

  command(type: 'pause' | 'resume' | 'joinHere' | 'end') {
    if (type === 'end') this.narrator.hush();
    this.run({ type, now: Date.now() });
  }

  /** Keeps the vehicle's place on the ground. */
  changePlan(plan: Plan, vehicleLengthM?: number) {
    const previous = this.route;
    const { owedIds } = this.narrator;
    this.narrator.hush();
    this.plan = plan;
    this.route = prepareRoute(plan);
    this.narrator = this.newNarrator();
    this.run({ type: 'changeRoute', previous, vehicleLengthM, now: Date.now() });
    // The engine counts these as spoken, but the voice had not finished with them.
    this.narrator.catchUp(owedIds);
  }

  private newNarrator() {
    return new Narrator({
      route: this.route,
      voice,
      wording: currentWording,
      view: () => this.view(),
      mode: this.state.mode,
      free: this.state.kind === 'free',
      onHeard: this.options.onHeard,
    });
  }

  private run(input: GuidanceInput) {
    const { state, events, nextDueAt } = step(this.route, this.state, input);
    this.state = state;
    this.awaitTick(nextDueAt);
    this.narrator.narrate(events);
    this.scene.set({ plan: this.plan, view: this.view() });
    this.options.onStep?.(events, input);
    // Last, so that guidance which takes over in `onStep` finds the receiver still running.
    if (state.status === 'finished' || state.status === 'aborted') this.stop();
  }

  private awaitTick(dueAt: number | null) {
    this.cancelTick?.();
    if (!this.unfollow) return;
    const waitMs = Math.min(LONGEST_WAIT_MS, Math.ceil((dueAt ?? Infinity) - Date.now()));
    this.cancelTick = setAlarm(Math.max(1, waitMs), () =>
      this.run({ type: 'tick', now: Date.now() }),
    );
  }
}
