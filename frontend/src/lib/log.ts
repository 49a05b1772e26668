import { failureOf } from './failure';

/** Part of any day on the road, and no sign of a fault. */
const ROUTINE_CODES = ['offline', 'cancelled'];
/** A browser holds back sound and the wake lock as it sees fit. */
const BROWSER_REFUSALS = ['NotAllowedError', 'AbortError'];

/** Notes a failure that the app goes on from. `what` names the work, as in "sign out". */
export function logFailure(what: string, error: unknown) {
  const { code } = failureOf(error);
  const note = `Could not ${what}:`;
  // Never a request's own error, which holds its token and its body.
  if (code !== 'unknown' || !(error instanceof Error)) {
    console[ROUTINE_CODES.includes(code) ? 'debug' : 'warn'](note, code);
  } else {
    // What nobody foresaw is an error, so that no browser test passes over it.
    const level = BROWSER_REFUSALS.includes(error.name) ? 'warn' : 'error';
    console[level](note, error.stack ?? error.message);
  }
}

/** For work that nobody waits for: `work.catch(logged('sign out'))`. */
export const logged = (what: string) => (error: unknown) => logFailure(what, error);
