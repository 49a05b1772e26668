import { queryClient } from '@/api/query-client';
import { selectGate } from '@/data/account/gate';
import { selectLanguage } from '@/data/account/language';
import { closeSession } from '@/data/account/session.service';
import { createLongPollChannel } from '@/data/sync/long-poll-channel';
import { startSync } from '@/data/sync/sync.service';
import { applyLanguage } from '@/i18n/instance';
import { onChanceToConnect } from '@/lib/connection';
import { logged } from '@/lib/log';
import { openStore, store, watch, type RootState } from '@/store';
import { clockRead } from '@/store/slices/account.slice';

const selectMustSignOut = (state: RootState) =>
  state.account.isRefused && selectGate(state) === 'signedOut';

async function start() {
  await openStore();
  if (store.getState().account.user) store.dispatch(clockRead(Date.now()));
  await applyLanguage(selectLanguage(store.getState()));
  // A language whose texts cannot be fetched leaves the last one in use until they can.
  const followLanguage = () =>
    applyLanguage(selectLanguage(store.getState())).catch(logged('fetch the texts'));
  watch(selectLanguage, followLanguage);
  onChanceToConnect(followLanguage);
  watch(selectMustSignOut, (must) => must && void closeSession());

  let stopSync: (() => void) | undefined;
  watch(
    (state) => state.account.user?.id,
    () => {
      stopSync?.();
      queryClient.clear();
      const hasCompany = !!store.getState().account.user?.companyId;
      stopSync = hasCompany ? startSync(createLongPollChannel()) : undefined;
    },
  );
}

let starting: Promise<void> | undefined;

/**
 * All that runs with no screen: the stored state, the language and the link to the server. The
 * root layout and the background task both wait for it.
 */
export const startApp = () =>
  (starting ??= start().catch((error: unknown) => {
    starting = undefined;
    throw error;
  }));
