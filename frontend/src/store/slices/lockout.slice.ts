import { SHARE_CODE } from '@otn/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const LOCK_MS = SHARE_CODE.lockMinutes * 60_000;

export interface Lockout {
  wrongAttempts: number;
  lock: { fromMs: number; untilMs: number } | null;
}

const initialState: Lockout = { wrongAttempts: 0, lock: null };

const lockedFor = (fromMs: number, durationMs: number): Lockout => ({
  wrongAttempts: 0,
  lock: { fromMs, untilMs: fromMs + durationMs },
});

/** The device's half of the limit on guessing share codes. The server counts as well. */
export const lockoutSlice = createSlice({
  name: 'lockout',
  initialState,
  reducers: {
    wrongCodeTried: (state, { payload }: PayloadAction<{ nowMs: number }>) =>
      state.wrongAttempts + 1 >= SHARE_CODE.wrongAttempts
        ? lockedFor(payload.nowMs, LOCK_MS)
        : { wrongAttempts: state.wrongAttempts + 1, lock: null },
    serverLocked: (_, { payload }: PayloadAction<{ nowMs: number; retryAfterS?: number }>) =>
      lockedFor(payload.nowMs, payload.retryAfterS ? payload.retryAfterS * 1000 : LOCK_MS),
    codeAccepted: () => initialState,
  },
});

export const { wrongCodeTried, serverLocked, codeAccepted } = lockoutSlice.actions;

/** Whole minutes until the form opens again, or 0. */
export function minutesLocked({ lock }: Lockout, nowMs: number): number {
  if (!lock) return 0;
  const leftMs = lock.untilMs - Math.max(nowMs, lock.fromMs);
  // A clock that was corrected backwards must not lock the form for days. The server still refuses.
  const clockMovedBack = nowMs < lock.fromMs - LOCK_MS;
  return clockMovedBack ? 0 : Math.max(0, Math.ceil(leftMs / 60_000));
}
