import {
  LIMITS,
  partDrafts,
  partSummary,
  storedDraftSchema,
  versionedDraftSchema,
} from '@otn/domain';
import type { Draft } from '@otn/domain';
import { confirmationsAfter } from '@otn/domain/checking';
import { checked, refuseTooManyValues } from '../checked-input';
import { ApiError, tooMany } from '../errors';

/** What the list shows of a permit that has never been released. */
export const summaryOf = (draft: Draft) => ({
  cover: draft.cover,
  parts: partDrafts(draft).map((part) => ({ ...partSummary(part), vehicleProfile: null })),
  conditionCount: draft.conditions.length,
  permitDocumentId: draft.permitDocumentId,
});

export const parseStored = (body: string) => storedDraftSchema.parse(JSON.parse(body));

interface Saving {
  /** The request's body, unchecked. */
  sent: string;
  stored: string;
  saver: Parameters<typeof confirmationsAfter>[2];
}

function prepare({ sent, stored, saver }: Saving) {
  refuseTooManyValues(sent);
  const { version, draft } = checked(versionedDraftSchema, JSON.parse(sent), 'body');
  // Neighbouring legs both hold the point at which they meet.
  const legs = draft.parts.flatMap(({ route }) => route.legs);
  const pointCount = legs.reduce((sum, leg) => sum + leg.points.length - 1, draft.parts.length);
  if (pointCount > LIMITS.routePoints) throw tooMany(LIMITS.routePoints, 'route points');

  const confirmations = confirmationsAfter(parseStored(stored), draft, saver);
  return { version, body: JSON.stringify({ ...draft, confirmations }), summary: summaryOf(draft) };
}

/** Checks a draft that was sent, and gives the text to store. At the limits this takes seconds. */
export default function prepareSave(saving: Saving) {
  try {
    return prepare(saving);
  } catch (error) {
    const refusal =
      error instanceof SyntaxError ? new ApiError(400, 'invalid', 'The body is not JSON.') : error;
    if (!(refusal instanceof ApiError)) throw error;
    return { refusal: { ...refusal, message: refusal.message } };
  }
}
