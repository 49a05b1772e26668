import { REMINDER_M, type Cue } from '../route/prepare';
import { emit, isEstimating, type Run } from '../run';
import type { Motion } from '../tracking/motion';
import { has, mark, Mark } from './marks';

/** Something spoken at an estimated place, to be held against the next real fix. */
export interface Guess extends Cue {
  t: number;
}

const TOO_EARLY_M = 100;
/** Within this time of a fix, no vehicle falls that far behind its prediction. */
const SURE_MS = 3_000;
const AGAIN = { advance: Mark.advanceAgain, reminder: Mark.reminderAgain };

/** Speaks what falls due up to `reachM`, for the conditions that lie at or after `fromM`. */
export function announce(run: Run, fromM: number, reachM: number): void {
  const { route, state } = run;
  for (; (route.cues[state.nextCue]?.atM ?? Infinity) <= reachM; state.nextCue++) {
    const cue = route.cues[state.nextCue]!;
    const { index, stage } = cue;
    const { id: conditionId, chainageM } = route.conditions[index]!;
    const isRepeat = has(state, index, AGAIN[stage]);
    if (chainageM < fromM || (has(state, index, Mark[stage]) && !isRepeat)) continue;

    // Where both stages are due together, one hearing serves for both.
    const isLast = Math.min(chainageM, route.lengthM) - REMINDER_M <= reachM;
    const used = Mark.heard | Mark.advance | (isLast ? Mark.reminder : 0);
    mark(state, index, used, AGAIN.advance | (isLast ? AGAIN.reminder : 0));

    const distanceM = Math.max(0, chainageM - Math.max(fromM, state.motion.m));
    if (isRepeat) emit(run, { type: 'repeat', conditionId, distanceM });
    else emit(run, { type: 'condition', conditionId, stage, distanceM });
    if (isEstimating(state) || run.t - state.motion.t > SURE_MS) {
      const guess = { index, stage: isLast ? 'reminder' : stage, atM: fromM, t: run.t } as const;
      state.guesses = [...state.guesses, guess];
    }
  }
}

/**
 * Holds what was spoken on estimates against the real place, and arms again what came too early.
 * Between two real fixes, the vehicle is taken to have kept an even speed.
 */
export function checkGuesses({ state }: Run, before: Motion): void {
  const { m, t } = state.motion;
  for (const guess of state.guesses) {
    if (guess.t > t) continue;
    const trueM = before.m + ((m - before.m) * (guess.t - before.t)) / (t - before.t);
    // An advance whose place has gone by is made up for by the reminder.
    const isStillUseful = guess.atM > m || guess.stage === 'reminder';
    if (guess.atM - trueM > TOO_EARLY_M && isStillUseful) {
      mark(state, guess.index, AGAIN[guess.stage], Mark.slowDown);
      state.turnSaid = null;
    }
  }
  state.guesses = state.guesses.filter((guess) => guess.t > t);
}

/** Says what holds here, and what was announced earlier and is still to come. */
export function recap(run: Run, m: number): void {
  const { route, state, recap: cause } = run;
  if (!cause) return;
  for (const index of state.inForce) mark(state, index, Mark.heard | Mark.settled);
  const conditionIds = state.inForce.map((index) => route.conditions[index]!.id);
  const aheadIds = route.conditions
    .filter(({ chainageM }, index) => chainageM >= m && has(state, index, Mark.reminder))
    .filter(({ id, chainageM }) => chainageM <= m + 2 * REMINDER_M && !conditionIds.includes(id))
    .map(({ id }) => id);
  if (conditionIds.length + aheadIds.length > 0) {
    emit(run, { type: 'inForce', cause, conditionIds, aheadIds });
  }
}
