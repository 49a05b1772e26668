import {
  LIMITS,
  partDrafts,
  partSummary,
  storedDraftSchema,
  versionedDraftSchema,
} from '@otn/domain';
import type { Draft, VersionedDraft } from '@otn/domain';
import { confirmationsAfter } from '@otn/domain/checking';
import { checkedBody } from '../checked-input';
import { tooMany } from '../errors';
import { toJson } from '../json-bytes';

export const parseStored = (body: string) => storedDraftSchema.parse(JSON.parse(body));

/** What the list shows of a permit that has never been released. */
const summaryOf = (draft: Draft) => ({
  cover: draft.cover,
  parts: partDrafts(draft).map((part) => ({ ...partSummary(part), vehicleProfile: null })),
  conditionCount: draft.conditions.length,
  permitDocumentId: draft.permitDocumentId,
});
export type DraftSummary = ReturnType<typeof summaryOf>;

export const summarise = (body: string) => summaryOf(parseStored(body));

export const open = ({ version, body }: { version: number; body: string }) =>
  toJson({ version, draft: parseStored(body) } satisfies VersionedDraft);

interface Saving {
  /** The request's body, unchecked. */
  sent: Uint8Array;
  stored: string;
  saver: Parameters<typeof confirmationsAfter>[2];
}

/** Checks a draft that was sent, and gives the text to store. */
export function prepareSave({ sent, stored, saver }: Saving) {
  const { version, draft } = checkedBody(versionedDraftSchema, sent);
  // Neighbouring legs both hold the point at which they meet.
  const legs = draft.parts.flatMap(({ route }) => route.legs);
  const pointCount = legs.reduce((sum, leg) => sum + leg.points.length - 1, draft.parts.length);
  if (pointCount > LIMITS.routePoints) throw tooMany(LIMITS.routePoints, 'route points');

  const confirmations = confirmationsAfter(parseStored(stored), draft, saver);
  return { version, body: JSON.stringify({ ...draft, confirmations }), summary: summaryOf(draft) };
}
