import { nanoid } from '@reduxjs/toolkit';
import { logged } from '@/lib/log';
import { holdVisit, inTurn } from './draft-locks';
import { findUnsentDrafts, sendDrafts } from './draft-sender.service';
import { readEdits, replaceEdits, type DraftEdits, type EditsKey } from './draft-store';

/** What an earlier visit left, a clash first, since only the editor can settle that. */
async function leftBy(userId: string, permitId: string) {
  const left = (await findUnsentDrafts())
    .filter((each) => each.userId === userId && each.permitId === permitId && !each.isInEditor)
    .sort((a, b) => Number(!!b.refusal) - Number(!!a.refusal));
  for (const { key } of left) {
    const edits = await readEdits(key).catch(logged('read unsent edits'));
    if (edits) return { key, edits };
  }
  return undefined;
}

/** One opening of the editor. What it has not sent by its end is the outbox's to send. */
export const beginVisit = (userId: string, permitId: string) =>
  inTurn(permitId, async () => {
    const visitId = nanoid();
    const free = await holdVisit(visitId);
    const left = await leftBy(userId, permitId).catch(logged('look for unsent edits'));
    const own = new Set(left ? [left.key] : []);
    let writes = 0;

    async function keep(edits: DraftEdits | null) {
      const outdated = [...own];
      const key: EditsKey = [userId, permitId, visitId, writes++];
      if (edits) own.add(key);
      await replaceEdits(outdated, edits ? [key, edits] : undefined);
      for (const each of outdated) own.delete(each);
    }
    if (left) await keep(left.edits).catch(logged('take over unsent edits'));

    return {
      /** The edits that this visit has taken over. */
      resumed: left?.edits,
      keep,
      /** @param lastSave the outbox and the next visit wait for it */
      async end(lastSave?: () => Promise<void>) {
        await inTurn(permitId, async () => {
          await free();
          await lastSave?.();
        });
        await sendDrafts();
      },
    };
  });
