import type { GuidedRoute } from '../route/prepare';
import type { GuidanceState } from '../state';

/** The bits of a condition's entry in `GuidanceState.marks`. */
export const Mark = {
  /** That stage is used up. */
  advance: 1,
  reminder: 2,
  slowDown: 4,
  /** It was announced in some way on this trip. */
  heard: 8,
  passed: 16,
  /** It is accounted for: passed, missed or before the joining point. */
  settled: 32,
  /** That stage was spoken too early and is to be repeated. */
  advanceAgain: 64,
  reminderAgain: 128,
} as const;

export const has = (state: GuidanceState, index: number, bits: number) =>
  (state.marks[index]! & bits) !== 0;

export function mark(state: GuidanceState, index: number, set: number, clear = 0): void {
  const bits = (state.marks[index]! | set) & ~clear;
  if (bits === state.marks[index]) return;
  const marks = state.marks.slice();
  marks[index] = bits;
  state.marks = marks;
}

/** The conditions that this trip has announced, in driving order. */
export const announcedIds = (route: GuidedRoute, state: GuidanceState): string[] =>
  route.conditions.filter((_, index) => has(state, index, Mark.heard)).map(({ id }) => id);
