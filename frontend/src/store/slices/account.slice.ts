import type { Subscription, User } from '@otn/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface AccountState {
  user: User | null;
  subscription: Subscription;
  /** Time since the last check. It only adds up, so turning the clock back takes nothing off. */
  uncheckedMs: number;
  clockMs: number;
  /** The server refused the refresh token. The user is signed out once no trip is running. */
  isRefused: boolean;
  /** While nobody is signed in: the language that was in use last. */
  signInLanguage?: string;
}

const initialState: AccountState = {
  user: null,
  subscription: { status: 'none', subscriptionEnd: null },
  uncheckedMs: 0,
  clockMs: 0,
  isRefused: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    subscriptionChecked(
      state,
      { payload }: PayloadAction<{ subscription: Subscription; nowMs: number }>,
    ) {
      state.subscription = payload.subscription;
      state.uncheckedMs = 0;
      state.clockMs = payload.nowMs;
    },
    subscriptionRefused(state) {
      if (state.subscription.status === 'active') state.subscription.status = 'expired';
    },
    clockRead(state, { payload: nowMs }: PayloadAction<number>) {
      state.uncheckedMs += Math.max(0, nowMs - state.clockMs);
      state.clockMs = nowMs;
    },
    sessionRefused(state) {
      state.isRefused = true;
    },
    sessionRenewed(state, { payload }: PayloadAction<User>) {
      state.user = payload;
      state.isRefused = false;
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
  },
});

export const {
  subscriptionChecked,
  subscriptionRefused,
  clockRead,
  sessionRefused,
  sessionRenewed,
  userChanged,
} = accountSlice.actions;
