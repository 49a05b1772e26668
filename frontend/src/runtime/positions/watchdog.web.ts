import { i18n } from '@/i18n/instance';
import { currentWording } from '@/runtime/speech/current-wording';
import { voice } from '@/runtime/speech/voice';
import { wasAway } from './absence';

/** A shorter gap is no more than a few lost fixes. */
const HARMLESS_MS = 3_000;

let hiddenAtMs: number | undefined;

/** A hidden page gets no positions, and on iOS it cannot even say so until it is back. */
function onVisibilityChange() {
  const fromMs = hiddenAtMs;
  const toMs = Date.now();
  hiddenAtMs = document.hidden ? (fromMs ?? toMs) : undefined;
  if (document.hidden || fromMs === undefined || toMs - fromMs < HARMLESS_MS) return;
  wasAway.set(true);
  voice.say({
    rank: 'first',
    next: () => currentWording().phrase(i18n.t('browser:absence.spoken')),
  });
}

export const startWatchdog = () =>
  document.addEventListener('visibilitychange', onVisibilityChange);

export function stopWatchdog() {
  document.removeEventListener('visibilitychange', onVisibilityChange);
  hiddenAtMs = undefined;
  wasAway.set(false);
}

/** A page that was closed can leave no notice behind. */
export const showAtRisk = () => {};
export const dismissNotice = () => {};
export const mayNotify = async () => true;
export const askToNotify = async () => {};
