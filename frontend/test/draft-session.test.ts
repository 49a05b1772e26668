import { emptyDraft } from '@otn/domain';
import { AppError } from '@/lib/failure';
import { openDraftSession } from '@/features/editor/services/draft-session';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const titled = (title: string) => (draft: any) => ({ ...draft, cover: { ...draft.cover, title } });

function office(left: any[] = []) {
  const link = {
    stored: { version: 1, draft: emptyDraft() },
    kept: null as any,
    losesAnswers: false,
    fetch: async () => link.stored,
    recover: () => left.shift(),
    keep: async (unsaved: any) => void (link.kept = unsaved),
    async put({ version, draft }: any) {
      if (version !== link.stored.version) throw new AppError('conflict');
      link.stored = { version: version + 1, draft };
      if (link.losesAnswers) throw new AppError('offline');
      return link.stored;
    },
  };
  return { link, session: openDraftSession(link, link.stored) };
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

test('what two closed tabs left unsaved all reaches the server', async () => {
  const base = { version: 1, draft: emptyDraft() };
  const { link, session } = office([
    { base, draft: titled('First tab')(base.draft) },
    { base, draft: { ...base.draft, vehicle: { axles: [], widthM: 4 } } },
  ]);
  await jest.advanceTimersByTimeAsync(1_000);
  session.settleConflict('mine');
  await session.save();
  expect(link.stored.draft).toMatchObject({
    cover: { title: 'First tab' },
    vehicle: { widthM: 4 },
  });
});
