import { observable } from '@/lib/observable';
import type { EditsKey } from './draft-store';

/** Edits of a permit's draft that lie in this browser, outside this tab's editor. */
export interface UnsentDraft {
  key: EditsKey;
  userId: string;
  permitId: string;
  /** They belong to an editor that is open in another tab. */
  isInEditor: boolean;
  /** Why they wait for a person: `conflict` for a clash, or the code of another failure. */
  refusal?: string;
}

/** Of every user of this browser. */
export const unsentDrafts = observable<UnsentDraft[]>([]);
