import { type Draft, type DraftCondition, draftSchema } from '../schemas/draft';
import { type CoverSheet, coverSheetSchema } from '../schemas/permit';
import { withRoute } from './carry';

/** A part of a draft that is taken whole from one of two dispatchers. */
export type DraftPart =
  | { part: 'cover'; field: keyof CoverSheet }
  | { part: 'vehicle' | 'permitDocument' | 'route' }
  | { part: 'condition'; text: string };

export interface Merge {
  draft: Draft;
  /** What only the other dispatcher changed. */
  theirs: DraftPart[];
  /** What both changed, in different ways. */
  clashes: DraftPart[];
}

/** As the server would store it: trimmed, and with its keys in one order. */
const canonical = (draft: Draft): Draft => draftSchema.safeParse(draft).data ?? draft;
const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export const isSameDraft = (a: Draft, b: Draft): boolean => isSame(canonical(a), canonical(b));

/** Carrying a condition over to a route by different steps ends this near to the same chainage. */
const SAME_CHAINAGE_M = 1;

function isSameCondition(a?: DraftCondition, b?: DraftCondition): boolean {
  if (!a || !b) return a === b;
  const derived = { chainageM: 0, endChainageM: 0, headingDeg: undefined, endAnchor: undefined };
  const isNear = (aM = 0, bM = 0) => Math.abs(aM - bM) <= SAME_CHAINAGE_M;
  const sortedEntries = (condition: DraftCondition) =>
    Object.entries({ ...condition, ...derived })
      .filter(([, value]) => value !== undefined)
      .sort(([x], [y]) => x.localeCompare(y));
  const isOnRoute = a.placement === 'placed';
  return (
    isSame(sortedEntries(a), sortedEntries(b)) &&
    (!isOnRoute || (isNear(a.chainageM, b.chainageM) && isNear(a.endChainageM, b.endChainageM)))
  );
}

/** Combines two dispatchers' edits of one draft. `winner` settles the parts that both changed. */
export function mergeDrafts(
  versions: Record<'base' | 'mine' | 'theirs', Draft>,
  winner: 'mine' | 'theirs',
): Merge {
  const sides = [versions.base, versions.mine, versions.theirs].map(canonical);
  const theirs: DraftPart[] = [];
  const clashes: DraftPart[] = [];

  function choose<Value>(part: DraftPart, values: Value[], same: (a: Value, b: Value) => boolean) {
    const [was, my, their] = values as [Value, Value, Value];
    if (same(was, their) || same(my, their)) return my;
    const isClash = !same(was, my);
    (isClash ? clashes : theirs).push(part);
    return isClash && winner === 'mine' ? my : their;
  }
  const pick = <Value>(part: DraftPart, read: (draft: Draft) => Value) =>
    choose(part, sides.map(read), isSame);

  const cover = Object.fromEntries(
    coverSheetSchema
      .keyof()
      .options.map((field) => [
        field,
        pick({ part: 'cover', field }, (draft) => draft.cover[field]),
      ]),
  ) as CoverSheet;
  const vehicle = pick({ part: 'vehicle' }, (draft) => draft.vehicle);
  const permitDocumentId = pick({ part: 'permitDocument' }, (draft) => draft.permitDocumentId);
  const route = pick({ part: 'route' }, (draft) => draft.route);

  const byId = sides.map(
    (side) => new Map(withRoute(side, route).conditions.map((each) => [each.id, each])),
  );
  const ids = new Set(byId.slice(1).flatMap((conditions) => [...conditions.keys()]));
  const conditions = [...ids].flatMap((id) => {
    const values = byId.map((each) => each.get(id));
    const text = (values[1] ?? values[2])!.text;
    return choose({ part: 'condition', text }, values, isSameCondition) ?? [];
  });

  // A field is checked once either of them has checked it.
  const [was, my, their] = sides.map((side) => side.unchecked) as [string[], string[], string[]];
  const unchecked = [...new Set([...my, ...their])].filter(
    (field) => !was.includes(field) || (my.includes(field) && their.includes(field)),
  );
  return {
    draft: { cover, vehicle, permitDocumentId, route, conditions, unchecked },
    theirs,
    clashes,
  };
}
