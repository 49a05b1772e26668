import { failureOf } from './failure';

/** Part of any day on the road, and no sign of a fault. */
const ROUTINE_CODES = ['offline', 'cancelled'];

/** Notes a failure that the app goes on from. `what` names the work, as in "sign out". */
export function logFailure(what: string, error: unknown) {
  const { code } = failureOf(error);
  // Never a request's own error, which holds its token and its body.
  const detail =
    code === 'unknown' && error instanceof Error ? (error.stack ?? error.message) : code;
  console[ROUTINE_CODES.includes(code) ? 'debug' : 'warn'](`Could not ${what}:`, detail);
}

/** For work that nobody waits for: `work.catch(logged('sign out'))`. */
export const logged = (what: string) => (error: unknown) => logFailure(what, error);
