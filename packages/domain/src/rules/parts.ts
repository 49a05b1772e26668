import type { PartHead, PermitPart } from '../schemas/part';
import type { Permit } from '../schemas/permit';
import type { TripRecord } from '../schemas/trip';

/** A permit is about its loaded parts, or about all of them where none is loaded. */
export function mainParts<Part extends PartHead>(parts: readonly Part[]): readonly Part[] {
  const loaded = parts.filter((part) => part.loaded);
  return loaded.length > 0 ? loaded : parts;
}

export const defaultPart = <Part extends PartHead>(parts: readonly Part[]): Part =>
  mainParts(parts)[0]!;

/** The part of this ID or label. With neither, the default one. */
export const findPart = <Part extends PartHead>(parts: readonly Part[], wanted?: string) =>
  wanted === undefined
    ? defaultPart(parts)
    : (parts.find(({ id }) => id === wanted) ?? parts.find(({ label }) => label === wanted));

export const isCompleted = (parts: readonly PermitPart[]): boolean =>
  mainParts(parts).every((part) => part.driven);

/**
 * The part to drive next. One that was skipped comes last.
 * @param latestId the part that was driven last, from which a further round goes on
 */
export function nextPart(parts: readonly PermitPart[], latestId?: string): PermitPart {
  const after = (isPassed: (part: PermitPart) => boolean) =>
    parts[parts.findLastIndex(isPassed) + 1];
  return (
    after((part) => part.driven) ??
    parts.find((part) => !part.driven) ??
    after((part) => part.id === latestId) ??
    parts[0]!
  );
}

/** Whether a part or the cover has changed since a revision. A part that is gone has. */
export const hasChangedSince = (
  { revision: newest, changedIn }: Pick<Permit, 'revision' | 'changedIn'>,
  partId: string,
  revision: number,
): boolean => (changedIn[partId] ?? newest) > revision;

/** Guidance finishes a trip up to 50 m before the end, and a record may be a fix behind. */
const AT_THE_END_M = 100;

export const isShortOfEnd = (progressM: number, lengthM: number): boolean =>
  progressM < lengthM - AT_THE_END_M;

/** A record that states neither this nor any progress is taken at its word that it finished. */
export const hasEndedEarly = (
  { state, endedEarly, progressM }: Pick<TripRecord, 'state' | 'endedEarly' | 'progressM'>,
  lengthM: number,
): boolean =>
  state === 'finished' && (endedEarly ?? (progressM > 0 && isShortOfEnd(progressM, lengthM)));
