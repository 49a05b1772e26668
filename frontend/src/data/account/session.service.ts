import type { Credentials } from '@otn/domain';
import {
  getSubscription,
  postLogin,
  postLogout,
  postPassword,
  type PasswordChange,
} from '@/api/auth.api';
import { refreshUser } from '@/api/client';
import { clearTokens, readTokens, saveTokens } from '@/api/tokens';
import { removeAllOffline } from '@/data/files/cleanup.service';
import { AppError } from '@/lib/failure';
import { logged } from '@/lib/log';
import { store } from '@/store';
import { switchAccount } from '@/store/persistence';
import {
  accountSlice,
  clockRead,
  sessionRenewed,
  subscriptionChecked,
} from '@/store/slices/account.slice';
import { permitsForgotten } from '@/store/slices/permits.slice';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { CHECK_EVERY_MS } from './gate';
import { selectLanguage } from './language';

export async function signIn(credentials: Credentials) {
  const { user, ...tokens } = await postLogin(credentials);
  const account = { ...accountSlice.getInitialState(), user, clockMs: Date.now() };
  if (user.companyId) account.subscription = await getSubscription(tokens.accessToken);
  // Nobody is signed in while the tokens change, so no request goes out under the wrong user.
  await switchAccount(undefined);
  await saveTokens(tokens);
  await switchAccount(account);
}

/** After the server has ended the session, without putting away a running trip. */
export async function signInAgain(password: string) {
  const { id, email } = store.getState().account.user!;
  const { user, ...tokens } = await postLogin({ email, password });
  // The address of a removed user can be given to a new one.
  if (user.id !== id) throw new AppError('credentials');
  await saveTokens(tokens);
  store.dispatch(sessionRenewed(user));
}

/** The change ends every session, so this one goes on with the tokens of the answer. */
export const changePassword = async (change: PasswordChange) =>
  saveTokens(await postPassword(change));

/** Ends the session and keeps all that the user stored, for when they sign in again. */
export async function closeSession() {
  const tokens = await readTokens();
  const signInLanguage = selectLanguage(store.getState());
  await switchAccount({ ...accountSlice.getInitialState(), signInLanguage });
  await clearTokens();
  // Without a network the token is simply forgotten, and runs out on the server.
  if (tokens) postLogout(tokens.refreshToken).catch(logged('end the session on the server'));
}

/** Takes the user's permits off the device. Unsent records and settings stay for their return. */
export async function signOut() {
  if (selectRunningTrip(store.getState())) throw new AppError('tripRunning');
  await removeAllOffline();
  store.dispatch(permitsForgotten());
  await closeSession();
}

/** Counts the time since the last check, and checks again when it is due or `always`. */
export async function checkSubscription({ always = false } = {}) {
  store.dispatch(clockRead(Date.now()));
  const { user, uncheckedMs, subscription } = store.getState().account;
  const isDue = always || uncheckedMs >= CHECK_EVERY_MS || subscription.status !== 'active';
  if (!user?.companyId || !isDue) return;
  store.dispatch(subscriptionChecked({ subscription: await getSubscription(), nowMs: Date.now() }));
  await refreshUser();
}
