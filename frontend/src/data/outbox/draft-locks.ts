import { oneAtATime } from '@/lib/one-at-a-time';

// A browser frees a tab's locks however the tab ends. Over plain HTTP it gives none: a tab may then
// send what an editor in another tab still holds, which that editor shows as somebody's changes.
const locks = navigator.locks as LockManager | undefined;

const inThisTab = oneAtATime();

/** Only one at a time, in all tabs, sends edits that were left, takes them over or leaves them. */
export const inTurn = <Result>(permitId: string, work: () => Promise<Result>) =>
  (locks?.request(`draft-turn/${permitId}`, work) ?? inThisTab(work)) as Promise<Result>;

const lockOf = (visitId: string) => `draft-visit/${visitId}`;
const openHere = new Set<string>();

/** Marks a visit as open, and gives the way to end it. An open visit sends its edits itself. */
export async function holdVisit(visitId: string): Promise<() => Promise<void>> {
  openHere.add(visitId);
  let held: Promise<unknown> | undefined;
  const free = await new Promise<(() => void) | undefined>((granted) => {
    held = locks?.request(lockOf(visitId), () => new Promise<void>((end) => granted(end)));
    if (!held) granted(undefined);
  });
  return async () => {
    openHere.delete(visitId);
    free?.();
    await held;
  };
}

export const isOpenHere = (visitId: string) => openHere.has(visitId);

const SHARED = { mode: 'shared' } as const;

export const isOpen = async (visitId: string) =>
  isOpenHere(visitId) ||
  !!(await locks?.request(lockOf(visitId), { ...SHARED, ifAvailable: true }, (lock) => !lock));

export const whenEnded = async (visitId: string) =>
  locks?.request(lockOf(visitId), SHARED, () => {});
