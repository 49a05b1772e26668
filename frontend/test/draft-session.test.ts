import { emptyDraft } from '@otn/domain';
import { AppError } from '@/lib/failure';
import { openDraftSession } from '@/features/editor/services/draft-session';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const titled = (title: string) => (draft: any) => ({ ...draft, cover: { ...draft.cover, title } });

function office() {
  const link = {
    stored: { version: 1, draft: emptyDraft() },
    kept: null as any,
    losesAnswers: false,
    fetch: async () => link.stored,
    keep: async (unsaved: any) => void (link.kept = unsaved),
    async put({ version, draft }: any) {
      if (version !== link.stored.version) throw new AppError('conflict');
      link.stored = { version: version + 1, draft };
      if (link.losesAnswers) throw new AppError('offline');
      return link.stored;
    },
  };
  return { link, session: openDraftSession(link, { base: link.stored, draft: link.stored.draft }) };
}

test("a save whose answer was lost is not taken for somebody else's", async () => {
  const { link, session } = office();
  link.losesAnswers = true;
  session.edit(titled('First'));
  await session.save();
  expect(link.kept.draft.cover.title).toBe('First');
  link.losesAnswers = false;
  session.edit(titled('Second'));
  await session.save();
  expect(session.getState().conflict).toBeUndefined();
  expect([link.stored.draft.cover.title, link.kept]).toEqual(['Second', null]);
});

test("nothing is sent over another's save, and undo does not reach back past it", async () => {
  const { link, session } = office();
  link.stored = { version: 2, draft: titled('Theirs')(emptyDraft()) };
  session.edit(titled('Mine'));
  await session.save();
  expect(link.stored.draft.cover.title).toBe('Theirs');
  session.settleConflict('theirs');
  session.undo();
  await session.save();
  expect(link.stored.draft.cover.title).toBe('Theirs');
});

test('edits are kept in the browser while an earlier save hangs', async () => {
  const { link, session } = office();
  link.put = () => new Promise(() => {});
  for (const title of ['First', 'Second']) {
    session.edit(titled(title));
    await jest.advanceTimersByTimeAsync(1_000);
  }
  expect(link.kept.draft.cover.title).toBe('Second');
});

test('edits that the browser had no room for are tried again after the editor is left', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { link, session } = office();
  const { put } = link;
  link.put = () => Promise.reject(new AppError('offline'));
  link.keep = () => Promise.reject(new AppError('storageFull'));
  session.edit(titled('Only in memory'));
  await session.save();
  link.put = put;
  await jest.advanceTimersByTimeAsync(5_000);
  expect(link.stored.draft.cover.title).toBe('Only in memory');
  warn.mockRestore();
});
