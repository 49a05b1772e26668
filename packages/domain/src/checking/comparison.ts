import { checksOf } from '../drafting/checks';
import type { Check, Difference, ReadingDoubt } from '../schemas/checks';
import type { Draft } from '../schemas/draft';

export type Values = Record<string, string | number | null | undefined>;

export const differencesOf = (
  before: Values,
  after: Values,
  keyOf = (text: string) => text,
): Difference[] =>
  Object.keys(after)
    .map((field) => ({
      field,
      before: String(before[field] ?? ''),
      after: String(after[field] ?? ''),
    }))
    .filter((each) => each.before && keyOf(each.before) !== keyOf(each.after));

/** What the new version does not state stays as it was. */
export const stated = <Value extends object>(values: Value) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value)) as Partial<Value>;

/** With one of these, words that were read as before may yet have changed. */
const UNSURE_WORDS: ReadingDoubt[] = [
  'scanned',
  'differs',
  'fragment',
  'twoPlaces',
  'routeChanged',
];

/** Gathers what is left for a person to check, as the draft is brought up to the new version. */
export class Comparison {
  readonly checks: Check[] = [];
  /** The parts and conditions that were read before and that nobody has confirmed. */
  private readonly open: Set<string>;
  /** A draft that was empty has no version to differ from. */
  private readonly isFirst: boolean;

  constructor(
    readonly draft: Draft,
    readonly read: Draft,
  ) {
    const waiting = checksOf(draft).filter(({ done }) => !done);
    this.open = new Set(
      waiting.flatMap(
        ({ kind, conditionId, partIds }) =>
          conditionId ?? partIds?.map((id) => `${kind} ${id}`) ?? [],
      ),
    );
    this.isFirst =
      draft.conditions.length === 0 && draft.parts.every(({ route }) => route.legs.length === 0);
  }

  isOpen = (key: string) => this.open.has(key);

  added(check: Check) {
    this.checks.push(this.isFirst ? check : { ...check, change: 'added' });
  }

  compared(check: Check, differences: Difference[], wasOpen: boolean) {
    if (differences.length > 0) this.checks.push({ ...check, change: 'changed', differences });
    else if (wasOpen || this.isFirst || check.doubts.some((doubt) => UNSURE_WORDS.includes(doubt)))
      this.checks.push(check);
    else
      this.checks.push({
        ...check,
        doubts: [],
        line: check.line && { ...check.line, doubts: [] },
        place: undefined,
        done: true,
      });
  }

  removed(subject: Pick<Check, 'kind' | 'conditionId' | 'partIds'>) {
    const id = `${this.read.checks[0]!.id}-${this.checks.length}`;
    this.checks.push({ ...subject, id, source: [], doubts: [], change: 'removed', done: false });
  }
}
