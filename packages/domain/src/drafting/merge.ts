import {
  type Draft,
  type DraftCondition,
  type DraftPart,
  draftSchema,
  type DraftVehicle,
  draftVehicleSchema,
} from '../schemas/draft';
import { type CoverSheet, coverSheetSchema } from '../schemas/permit';
import { withRoute } from './carry';
import { mergeChecks } from './checks';
import { partDraft, withoutPlace, withPartDraft } from './parts';

const VEHICLE_FIELDS = draftVehicleSchema.keyof().options;

/** What only makes sense together is one field: half of one place and half of another is none. */
const CONDITION_FIELDS = {
  text: ['text', 'sourcePage', 'sourceOffset'],
  place: [
    'general',
    'partIds',
    'placement',
    'chainageM',
    'lat',
    'lon',
    'headingDeg',
    'endChainageM',
    'endAnchor',
    'placeWords',
    'roadMarker',
    'stated',
  ],
  language: ['language'],
  category: ['category'],
  triggerBeforeM: ['triggerBeforeM'],
  speedLimitKmh: ['speedLimitKmh'],
  rules: ['rules'],
} as const satisfies Record<string, (keyof DraftCondition)[]>;
type ConditionField = keyof typeof CONDITION_FIELDS;

/** A piece of a draft that is taken whole from one of two dispatchers. */
export type DraftPiece =
  | { piece: 'cover'; field: keyof CoverSheet }
  | { piece: 'permitDocument' | 'partOrder' }
  | { piece: 'part' | 'route'; id: string; label: string }
  | { piece: 'vehicle'; id: string; label: string; field: keyof DraftVehicle }
  /** Without a field, it was added or deleted. */
  | { piece: 'condition'; id: string; text: string; field?: ConditionField };

export interface Merge {
  draft: Draft;
  /** What only the other dispatcher changed. */
  theirs: DraftPiece[];
  /** What both changed, in different ways. */
  clashes: DraftPiece[];
}

/** As the server would store it: trimmed, and with its keys in one order. Its own record is no edit. */
const canonical = (draft: Draft): Draft => ({
  ...(draftSchema.safeParse(draft).data ?? draft),
  confirmations: {},
});
const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export const isSameDraft = (a: Draft, b: Draft): boolean => isSame(canonical(a), canonical(b));

/** Carrying a condition over to a route by different steps ends this near to the same chainage. */
const SAME_CHAINAGE_M = 1;

function isSameCondition(a?: DraftCondition, b?: DraftCondition): boolean {
  if (!a || !b) return a === b;
  const derived = { chainageM: 0, endChainageM: 0, headingDeg: undefined, endAnchor: undefined };
  const isNear = (aM = 0, bM = 0) => Math.abs(aM - bM) <= SAME_CHAINAGE_M;
  // A general condition's place means nothing, and changes with any part's route.
  const placeless = a.general ? { placement: undefined } : {};
  const sortedEntries = (condition: DraftCondition) =>
    Object.entries({ ...condition, ...derived, ...placeless })
      .filter(([, value]) => value !== undefined)
      .sort(([x], [y]) => x.localeCompare(y));
  const isOnRoute = !a.general && a.placement === 'placed';
  return (
    isSame(sortedEntries(a), sortedEntries(b)) &&
    (!isOnRoute || (isNear(a.chainageM, b.chainageM) && isNear(a.endChainageM, b.endChainageM)))
  );
}

type Choose = <Value>(
  piece: DraftPiece,
  values: Value[],
  same?: (a: Value, b: Value) => boolean,
) => Value;

const definedOf = (entries: (readonly [string, unknown])[]) =>
  Object.fromEntries(entries.filter(([, value]) => value !== undefined));

/** Each of these keys from the side that changed it. */
const mergeKeys = <Value, Key extends keyof Value & string>(
  values: Value[],
  keys: readonly Key[],
  pieceOf: (key: Key) => DraftPiece,
  choose: Choose,
) =>
  definedOf(
    keys.map((key) => [
      key,
      choose(
        pieceOf(key),
        values.map((value) => value[key]),
      ),
    ]),
  ) as Pick<Value, Key>;

/** @param versions the base, mine and theirs */
function mergeCondition(versions: DraftCondition[], choose: Choose): DraftCondition {
  const [was, my, their] = versions as [DraftCondition, DraftCondition, DraftCondition];
  const { id, text } = my;
  const chosen = (Object.keys(CONDITION_FIELDS) as ConditionField[]).flatMap((field) => {
    const entriesOf = (side: DraftCondition) =>
      CONDITION_FIELDS[field].map((key) => [key, side[key]] as const);
    const alone = (side: DraftCondition) => ({ ...was, ...Object.fromEntries(entriesOf(side)) });
    const piece = { piece: 'condition', id, text, field } as const;
    return entriesOf(choose(piece, versions.map(alone), isSameCondition));
  });
  // These are no edits to decide on. A confirmation lapses by itself with other words or rules.
  const noted = (['rulesConfirmed', 'owed'] as const).map(
    (key) => [key, isSame(was[key], my[key]) ? their[key] : my[key]] as const,
  );
  return { id, ...definedOf([...chosen, ...noted]) } as DraftCondition;
}

/** @param sides the base, mine and theirs */
function mergeParts(sides: Draft[], choose: Choose): DraftPart[] {
  const orders = sides.map(({ parts }) => parts.map(({ id }) => id));
  const isInAll = (id: string) => orders.every((order) => order.includes(id));
  const [, mine, theirs] = orders as [string[], string[], string[]];
  const common = orders.map((order) => order.filter(isInAll));
  const isMyOrder = choose({ piece: 'partOrder' }, common) === common[1];
  const ids = new Set(isMyOrder ? [...mine, ...theirs] : [...theirs, ...mine]);

  const parts = [...ids].flatMap((id) => {
    const versions = sides.map(({ parts }) => parts.find((part) => part.id === id));
    const { label } = (versions[1] ?? versions[2])!;
    if (!isInAll(id)) return choose({ piece: 'part', id, label }, versions) ?? [];
    const all = versions as DraftPart[];
    const head = ['label', 'name', 'loaded', 'routeText'] as const;
    return {
      id,
      ...mergeKeys(all, head, () => ({ piece: 'part', id, label }), choose),
      vehicle: mergeKeys(
        all.map(({ vehicle }) => vehicle),
        VEHICLE_FIELDS,
        (field) => ({ piece: 'vehicle', id, label, field }),
        choose,
      ),
      ...mergeKeys(all, ['route'], () => ({ piece: 'route', id, label }), choose),
    };
  });
  // Each of the two may have removed the part that the other kept.
  return parts.length > 0 ? parts : sides[1]!.parts;
}

/** A draft's conditions as they lie on these parts' routes. */
export const conditionsOn = (parts: DraftPart[], side: Draft) =>
  parts
    .filter(({ id }) => side.parts.some((part) => part.id === id))
    .reduce(
      (draft, { id, route }) => withPartDraft(draft, withRoute(partDraft(draft, id), route)),
      side,
    ).conditions;

/** A condition whose part the other dispatcher removed is kept, for a person to place or delete. */
function withinParts(parts: DraftPart[], condition: DraftCondition): DraftCondition {
  if (!condition.partIds) return condition;
  const partIds = condition.partIds.filter((id) => parts.some((part) => part.id === id));
  if (partIds.length > 0) return { ...condition, partIds };
  const { partIds: _gone, general: _general, ...homeless } = withoutPlace(condition);
  return homeless;
}

/** Combines two dispatchers' edits of one draft. `winner` settles the pieces that both changed. */
export function mergeDrafts(
  versions: Record<'base' | 'mine' | 'theirs', Draft>,
  winner: 'mine' | 'theirs',
): Merge {
  const sides = [versions.base, versions.mine, versions.theirs].map(canonical);
  const theirs: DraftPiece[] = [];
  const clashes: DraftPiece[] = [];

  const choose: Choose = <Value>(
    piece: DraftPiece,
    values: Value[],
    same: (a: Value, b: Value) => boolean = isSame,
  ) => {
    const [was, my, their] = values as [Value, Value, Value];
    if (same(was, their) || same(my, their)) return my;
    const isClash = !same(was, my);
    (isClash ? clashes : theirs).push(piece);
    return isClash && winner === 'mine' ? my : their;
  };
  const pick = <Value>(piece: DraftPiece, read: (draft: Draft) => Value) =>
    choose(piece, sides.map(read));

  const cover = Object.fromEntries(
    coverSheetSchema
      .keyof()
      .options.map((field) => [
        field,
        pick({ piece: 'cover', field }, (draft) => draft.cover[field]),
      ]),
  ) as CoverSheet;
  const permitDocumentId = pick({ piece: 'permitDocument' }, (draft) => draft.permitDocumentId);
  const parts = mergeParts(sides, choose);

  const byId = sides.map(
    (side) => new Map(conditionsOn(parts, side).map((each) => [each.id, each])),
  );
  const ids = new Set(byId.slice(1).flatMap((conditions) => [...conditions.keys()]));
  const conditions = [...ids].flatMap((id) => {
    const values = byId.map((each) => each.get(id));
    const text = (values[1] ?? values[2])!.text;
    const chosen = values.every((each) => !!each)
      ? mergeCondition(values, choose)
      : choose({ piece: 'condition', id, text }, values, isSameCondition);
    return chosen ? withinParts(parts, chosen) : [];
  });

  const checks = mergeChecks(sides[0]!.checks, sides[1]!.checks, sides[2]!.checks);
  return {
    draft: { ...sides[1]!, cover, permitDocumentId, parts, conditions, checks },
    theirs,
    clashes,
  };
}
