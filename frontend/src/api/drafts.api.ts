import {
  DRAFT_FORMAT,
  isNewerFormat,
  versionedDraftSchema,
  type VersionedDraft,
} from '@otn/domain';
import * as z from 'zod';
import { AppError } from '@/lib/failure';
import { bodyOf } from './answers';
import { permitPath } from './permits.api';
import { transfer } from './transfer';

/** One user's calls on a permit's draft. They fail once somebody else is signed in. */
export function draftCalls(userId: string, permitId: string) {
  const url = `${permitPath(permitId)}/draft`;
  return {
    async fetch(): Promise<VersionedDraft> {
      const answer = await transfer({ url, userId });
      const { draft } = bodyOf(z.object({ draft: z.unknown() }), answer);
      // A page that was opened before an upgrade would save the draft without what it does not know.
      if (isNewerFormat(draft, DRAFT_FORMAT)) throw new AppError('newerFormat');
      return bodyOf(versionedDraftSchema, answer);
    },
    async put(data: VersionedDraft) {
      const answer = await transfer({ method: 'put', url, userId, data });
      return bodyOf(versionedDraftSchema.pick({ version: true }), answer);
    },
  };
}
