import { LIMITS, partDraft, withPartDraft, type PartDraft } from '@otn/domain';
import type { DraftSession } from './draft-session';

/** A session narrowed to one route part, so that an edit under way stays with the part it began on. */
export const partSession = (session: DraftSession, partId: string) => ({
  get: () => partDraft(session.getState().draft, partId),
  edit(recipe: (part: PartDraft) => PartDraft, group?: string) {
    session.edit((draft) => {
      const before = partDraft(draft, partId);
      const after = before.id === partId ? recipe(before) : before;
      const next = after === before ? draft : withPartDraft(draft, after);
      return next.conditions.length > LIMITS.conditions ? draft : next;
    }, group);
  },
});

export type PartSession = ReturnType<typeof partSession>;
