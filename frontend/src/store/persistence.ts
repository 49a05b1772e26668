import { AppError } from '@/lib/failure';
import { logFailure, logged } from '@/lib/log';
import { restored } from './actions';
import { readEntry, writeEntries } from './entries';
import { moveFormat1Entries } from './format-1-entries';
import { onWriteByOtherWindow } from './key-values';
import type { AccountState } from './slices/account.slice';
import { writeEnded } from './slices/storage.slice';
import { store, type RootState } from './store';
import { STORED_SLICES } from './stored-slices';

/** Raise it with any change to a stored slice or file, and migrate in `STORED_SLICES`. */
const FORMAT_VERSION = 2;
const FORMAT_KEY = 'format';

/** The outbox comes first: where a write is cut short, a record is rather sent twice than lost. */
const USER_SLICES = ['outbox', 'trip', 'permits', 'offline', 'settings', 'lockout'] as const;
type StoredSlice = keyof typeof STORED_SLICES;

/** The voices are the device's, whoever is signed in. */
const PACE: [StoredSlice, string] = ['pace', 'pace'];
const ACCOUNT: [StoredSlice, string] = ['account', 'account'];

function keysOf(account: AccountState | undefined): [StoredSlice, string][] {
  const userId = account?.user?.id;
  const own = userId
    ? USER_SLICES.map((name): [StoredSlice, string] => [name, `users/${userId}/${name}`])
    : [];
  return [...own, PACE, ACCOUNT];
}

/** What the storage holds under each key, by identity, so that only changes are written. */
const written = new Map<string, unknown>();
let writing = Promise.resolve();
let isWriteQueued = false;

async function writeChanges() {
  isWriteQueued = false;
  const state = store.getState();
  const changes = keysOf(state.account)
    .map(([name, key]): [string, unknown] => [key, state[name]])
    .filter(([key, value]) => written.get(key) !== value);
  if (changes.length === 0) return;
  const note = (isFailing: boolean) =>
    store.getState().storage.isFailing !== isFailing && store.dispatch(writeEnded({ isFailing }));
  try {
    await writeEntries(changes);
    for (const [key, value] of changes) written.set(key, value);
    note(false);
  } catch (error) {
    note(true);
    throw new AppError('storageFull', { cause: error });
  }
}

/**
 * Resolves once the present state is written, and rejects if it cannot be. It waits for no
 * timer, since a locked Android phone pauses them.
 */
export function saved(): Promise<void> {
  if (!isWriteQueued) {
    isWriteQueued = true;
    writing = writing.then(writeChanges, writeChanges);
  }
  return writing;
}

/** A damaged slice starts empty, so that the app still opens, and is set aside, not written over. */
async function readSlice(name: StoredSlice, key: string) {
  const stored = await readEntry(key);
  if (stored === undefined) return undefined;
  const { data, error } = STORED_SLICES[name].safeParse(stored);
  if (error) {
    logFailure(`read the stored ${name}`, error);
    await writeEntries([[`${key}.damaged`, stored]]);
  }
  return data;
}

async function readSlices(keys: [StoredSlice, string][]): Promise<Partial<RootState>> {
  const entries = await Promise.all(
    keys.map(async ([name, key]) => {
      const value = await readSlice(name, key);
      written.set(key, value);
      return [name, value] as const;
    }),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

async function restore(account: AccountState | undefined) {
  const slices = await readSlices(keysOf(account).filter(([name]) => name !== 'account'));
  store.dispatch(restored({ slices: { ...slices, account }, replacesAll: true }));
}

/** Puts away the last user's state and takes out the next one's, in one step. */
export async function switchAccount(account: AccountState | undefined) {
  await saved();
  await restore(account);
  await saved();
}

async function takeUpWrite(key: string) {
  const { account } = store.getState();
  const slices = await readSlices(keysOf(account).filter(([, own]) => own === key));
  if (slices.account && slices.account.user?.id !== account.user?.id) await restore(slices.account);
  else if (Object.keys(slices).length > 0) store.dispatch(restored({ slices, replacesAll: false }));
}

async function open() {
  const format = await readEntry(FORMAT_KEY);
  // An older app must not write over what a newer one stored.
  if (Number(format) > FORMAT_VERSION) throw new AppError('newerStore');
  if (format === undefined) await moveFormat1Entries();
  if (format !== FORMAT_VERSION) await writeEntries([[FORMAT_KEY, FORMAT_VERSION]]);
  const { account } = await readSlices([ACCOUNT]);
  await restore(account);
  // A failure shows as `storage.isFailing`, and the next change tries again.
  store.subscribe(() => void saved().catch(logged('store a change')));
  onWriteByOtherWindow((key) => void takeUpWrite(key));
}

let opening: Promise<void> | undefined;

/** Loads the stored state, once. The screens and the background task both wait for it. */
export const openStore = () =>
  (opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  }));
