import { syncReceiver } from './positions';

/** Counted from the user's answer. The position itself is not needed. */
const POSITION_WAIT_MS = 3_000;

/** Safari and Firefox go on saying "prompt" after a yes that holds only for this visit. */
let saidYes = false;

export async function isAllowed() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? saidYes : state === 'granted';
}

/** A browser asks its user only when the page wants a position. */
export async function askToAllow() {
  saidYes =
    (await isAllowed()) ||
    (await new Promise<boolean>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { maximumAge: Infinity, timeout: POSITION_WAIT_MS },
      ),
    ));
  if (saidYes) void syncReceiver();
  return saidYes;
}
