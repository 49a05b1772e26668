import { type Draft, isSameDraft, mergeDrafts, type VersionedDraft } from '@otn/domain';
import type { DraftEdits } from '@/data/outbox/draft-store';
import { backoffMs } from '@/lib/backoff';
import { failureOf } from '@/lib/failure';
import { logFailure } from '@/lib/log';
import { observable } from '@/lib/observable';

const SAVE_AFTER_MS = 600;
const UNDO_STEPS = 200;

interface DraftLink {
  fetch(): Promise<VersionedDraft>;
  put(next: VersionedDraft): Promise<{ version: number }>;
  /** Stores in the browser what the server does not have yet. */
  keep(edits: DraftEdits | null): Promise<void>;
}

export interface DraftState extends DraftEdits {
  past: Draft[];
  future: Draft[];
  /** Why the last save failed. It is tried again. */
  saveError?: unknown;
  /** What somebody else saved meanwhile. Nothing is sent until a person has settled it. */
  conflict?: VersionedDraft;
}

export type DraftSession = ReturnType<typeof openDraftSession>;

/** One dispatcher's working copy of a draft, with undo and autosave. */
export function openDraftSession(link: DraftLink, start: DraftEdits) {
  const session = observable<DraftState>({ ...start, past: [], future: [] });
  const state = session.get;
  let lastGroup: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saving: Promise<void> | undefined;
  let failures = 0;
  /** Sent without an answer, so the server may hold any of them. */
  let unanswered: Draft[] = [];
  const isDirty = () => state().draft !== state().base.draft;

  const update = (change: Partial<DraftState>) => session.set({ ...state(), ...change });

  function saveIn(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void save(), delayMs);
  }

  const keep = () =>
    link.keep(isDirty() ? { base: state().base, draft: state().draft } : null).then(
      () => true,
      (error: unknown) => {
        logFailure('keep the draft in the browser', error);
        return false;
      },
    );

  function change(next: Partial<DraftState>, group?: string) {
    lastGroup = group;
    update(next);
    saveIn(SAVE_AFTER_MS);
  }

  async function send() {
    const { base, draft } = state();
    try {
      const { version } = await link.put({ version: base.version, draft });
      update({ base: { version, draft } });
    } catch (error) {
      if (failureOf(error).code !== 'conflict') {
        if (!unanswered.includes(draft)) unanswered.push(draft);
        throw error;
      }
      const theirs = await link.fetch();
      const own = [draft, ...unanswered, base.draft].find((each) =>
        isSameDraft(each, theirs.draft),
      );
      update(own ? { base: { version: theirs.version, draft: own } } : { conflict: theirs });
    }
    unanswered = [];
  }

  async function sendAll() {
    try {
      while (isDirty() && !state().conflict) await send();
      failures = 0;
      update({ saveError: undefined });
    } catch (saveError) {
      update({ saveError });
    }
    const isKept = await keep();
    // Once the editor is left the outbox tries again, unless the browser had no room for the edits.
    if (state().saveError && (session.isWatched() || !isKept)) saveIn(backoffMs(++failures));
  }

  function save(): Promise<void> {
    clearTimeout(timer);
    // At once, since the save before may hang on a dead connection.
    void keep();
    // Each waits for the one before, so that no two carry the same version.
    const next = (saving ?? Promise.resolve()).then(sendAll);
    saving = next;
    return next;
  }

  if (isDirty()) saveIn(0);

  return {
    getState: session.get,
    subscribe: session.subscribe,
    save,

    /** Edits of one `group` in a row, such as typing in a field, are undone together. */
    edit(recipe: (draft: Draft) => Draft, group?: string) {
      const draft = recipe(state().draft);
      if (draft === state().draft) return;
      const isSameStep = group !== undefined && group === lastGroup;
      const past = isSameStep ? state().past : [...state().past, state().draft].slice(-UNDO_STEPS);
      change({ draft, past, future: [] }, group);
    },
    undo() {
      const { past, draft, future } = state();
      if (past.length > 0)
        change({ draft: past.at(-1), past: past.slice(0, -1), future: [draft, ...future] });
    },
    redo() {
      const { past, draft, future } = state();
      if (future.length > 0)
        change({ draft: future[0], past: [...past, draft], future: future.slice(1) });
    },

    settleConflict(winner: 'mine' | 'theirs') {
      const { base, draft: mine, conflict } = state();
      if (!conflict) return;
      const { draft } = mergeDrafts({ base: base.draft, mine, theirs: conflict.draft }, winner);
      // Undo must not reach back past another's edits, or it would take them away unseen.
      change({ base: conflict, draft, past: [], future: [], conflict: undefined });
    },

    /** Looks for edits by somebody else, which are then shown like any conflict. */
    async refresh() {
      const { base } = state();
      const theirs = await link.fetch();
      if (isDirty() || state().base !== base || theirs.version <= base.version) return;
      const isUnchanged = isSameDraft(theirs.draft, base.draft);
      update(isUnchanged ? { base: { ...base, version: theirs.version } } : { conflict: theirs });
    },
  };
}
