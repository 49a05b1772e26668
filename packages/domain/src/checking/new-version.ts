import { withRoute } from '../drafting/carry';
import { checksOf } from '../drafting/checks';
import { partDraft, withPartDraft } from '../drafting/parts';
import { hasPlace } from '../drafting/placing';
import type { Check, Difference, RouteText } from '../schemas/checks';
import type { Draft, DraftCondition, DraftPart, DraftVehicle } from '../schemas/draft';
import { isNear, placeKey, predecessors, wordsKey } from './same-conditions';

type Values = Record<string, string | number | null | undefined>;

const differencesOf = (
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
const stated = <Value extends object>(values: Value) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value)) as Partial<Value>;

const vehicleValues = ({ axles, ...sizes }: DraftVehicle): Values => ({
  ...sizes,
  axles: axles.map(({ loadT }) => loadT).join(' · '),
  spacings: axles.flatMap(({ spacingToNextM }) => spacingToNextM ?? []).join(' · '),
});

function vehicleAfter(before: DraftVehicle, read: DraftVehicle): DraftVehicle {
  const [was, is] = [vehicleValues(before), vehicleValues(read)];
  const keepsAxles = !is.axles || (is.axles === was.axles && !is.spacings);
  return { ...before, ...stated(read), axles: keepsAxles ? before.axles : read.axles };
}

const routeValues = (text?: RouteText): Values => ({
  start: text?.start,
  route: text?.words,
  end: text?.end,
});

/** Gathers what is left for a person to check, as the draft is brought up to the new version. */
class Comparison {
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
    else if (wasOpen || this.isFirst) this.checks.push(check);
    else this.checks.push({ ...check, doubts: [], line: undefined, place: undefined, done: true });
  }

  removed(subject: Pick<Check, 'kind' | 'conditionId' | 'partIds'>) {
    const id = `${this.read.checks[0]!.id}-${this.checks.length}`;
    this.checks.push({ ...subject, id, source: [], doubts: [], change: 'removed', done: false });
  }
}

/** The new version under the draft's own IDs for the parts that both have. */
function underOwnIds(draft: Draft, read: Draft): Draft {
  const only = draft.parts.length === 1 && !draft.parts[0]!.routeText ? draft.parts[0] : undefined;
  const hasLabel = read.parts.some(({ label }) => label === only?.label);
  const heir = hasLabel
    ? undefined
    : (read.parts.find(({ loaded }) => loaded === only?.loaded) ?? read.parts[0]);
  const ids = new Map(
    read.parts.map((part, index) => {
      const own =
        draft.parts.find(({ label }) => label === part.label) ?? (part === heir ? only : undefined);
      const isTaken = draft.parts.some(({ id }) => id === part.id);
      return [part.id, own?.id ?? (isTaken ? `${read.checks[0]!.id}-part-${index}` : part.id)];
    }),
  );
  const renamed = <Item extends { partIds?: string[] }>(item: Item): Item =>
    item.partIds ? { ...item, partIds: item.partIds.map((id) => ids.get(id)!) } : item;
  return {
    ...read,
    parts: read.parts.map((part) => ({ ...part, id: ids.get(part.id)! })),
    conditions: read.conditions.map(renamed),
    checks: read.checks.map(renamed),
  };
}

/** A line that a person has checked or drawn stays, unless the route's words have changed. */
function partAfter(comparison: Comparison, part: DraftPart): DraftPart {
  const { draft, read } = comparison;
  const before = draft.parts.find(({ id }) => id === part.id);
  const check = read.checks.find(
    ({ kind, partIds }) => kind === 'route' && partIds![0] === part.id,
  )!;
  if (!before) {
    comparison.added(check);
    return part;
  }
  const differences = differencesOf(
    routeValues(before.routeText),
    routeValues(part.routeText),
    wordsKey,
  );
  const hasLine = before.route.legs.length > 0;
  const keepsLine = hasLine && (differences.length === 0 || part.route.legs.length === 0);
  const isUncompared =
    !before.routeText || differences.length > 0 || check.doubts.includes('routeChanged');
  const own: Check =
    keepsLine && isUncompared
      ? { ...check, line: undefined, doubts: [...check.doubts, 'lineKept'] }
      : check;
  const load = differencesOf({ loaded: String(before.loaded) }, { loaded: String(part.loaded) });
  comparison.compared(
    own,
    [...differences, ...load],
    !hasLine || isUncompared || comparison.isOpen(`route ${part.id}`),
  );
  return {
    ...part,
    name: before.name,
    vehicle: vehicleAfter(before.vehicle, part.vehicle),
    route: keepsLine ? before.route : part.route,
  };
}

function conditionAfter(
  comparison: Comparison,
  check: Check,
  read: DraftCondition,
  before?: DraftCondition,
) {
  if (!before) {
    comparison.added(check);
    return read;
  }
  const words = differencesOf({ text: before.text }, { text: read.text }, wordsKey);
  const place = differencesOf({ place: before.placeWords }, { place: read.placeWords }, placeKey);
  const keepsPlace =
    place.length === 0 &&
    (hasPlace(before) ||
      (before.general && (read.general || !!before.placeWords || !hasPlace(read))));
  // What was entered by hand has no words of its place to compare.
  const isUncompared = !before.placeWords && !read.general && !isNear(before, read);
  const { id, triggerBeforeM } = before;
  const own: Check = { ...check, conditionId: id };
  if (keepsPlace) {
    own.place = undefined;
    own.doubts = [
      ...check.doubts.filter((doubt) => doubt !== 'notPlaced'),
      ...(isUncompared ? (['placeKept'] as const) : []),
    ];
  }
  const parts = before.general && read.general && String(before.partIds) !== String(read.partIds);
  comparison.compared(
    own,
    [...words, ...place],
    !keepsPlace || isUncompared || !!parts || comparison.isOpen(id),
  );

  const { sourcePage, placeWords, text, category, rules, speedLimitKmh, rulesConfirmed } =
    words.length > 0 ? read : before;
  const meaning = { text, category, rules, speedLimitKmh, rulesConfirmed };
  const source = {
    sourcePage: read.sourcePage ?? sourcePage,
    placeWords: read.placeWords ?? placeWords,
    sourceOffset: undefined,
  };
  return {
    ...(keepsPlace ? before : read),
    ...(parts && { partIds: read.partIds }),
    id,
    triggerBeforeM,
    ...meaning,
    ...source,
  };
}

/** A draft's conditions as they lie on these parts' lines. */
const carriedTo = (parts: DraftPart[], draft: Draft) =>
  parts
    .filter(({ id, route }) => draft.parts.some((part) => part.id === id && part.route !== route))
    .reduce((all, { id, route }) => withPartDraft(all, withRoute(partDraft(all, id), route)), draft)
    .conditions;

/**
 * A draft brought up to a new version of its permit. What is unchanged keeps its place and its
 * confirmation. All else waits for a check, and nothing is removed before that.
 * @param proposal what was read from the new version alone
 */
export function withNewVersion(draft: Draft, proposal: Draft): Draft {
  const read = underOwnIds(draft, proposal);
  const comparison = new Comparison(draft, read);
  const hasRoutes = read.parts.some(({ routeText }) => routeText);
  const gone = draft.parts.filter(({ id }) => !read.parts.some((part) => part.id === id));
  const parts = hasRoutes
    ? [...read.parts.map((part) => partAfter(comparison, part)), ...gone]
    : draft.parts;
  if (hasRoutes) for (const { id } of gone) comparison.removed({ kind: 'route', partIds: [id] });

  const { title: _title, timeZone: _zone, ...cover } = stated(read.cover);
  const [earlier, later] = [carriedTo(parts, draft), carriedTo(parts, read)];
  const pairs = predecessors(earlier, later);
  const laterById = new Map(later.map((condition) => [condition.id, condition]));
  const conditions: DraftCondition[] = [];
  const seen = new Set(
    draft.checks.flatMap(({ done, words, contact }) => (done && (words ?? contact?.phone)) || []),
  );
  for (const check of read.checks) {
    const condition = laterById.get(check.conditionId ?? '');
    if (condition)
      conditions.push(conditionAfter(comparison, check, condition, pairs.get(condition)));
    else if (check.kind === 'cover') {
      const [was, is] = [draft.cover.number, read.cover.number].map(
        (number) => number.split('_')[0],
      );
      const doubts =
        was && is && was !== is ? [...check.doubts, 'otherPermit' as const] : check.doubts;
      comparison.compared({ ...check, doubts }, differencesOf(draft.cover, cover), true);
    } else if (check.kind === 'vehicle') {
      const own = parts.filter(({ id }) => check.partIds!.includes(id));
      const before = own.map(({ id }) => draft.parts.find((part) => part.id === id)?.vehicle);
      const differences = own.map(({ vehicle }, at) =>
        before[at] ? differencesOf(vehicleValues(before[at]), vehicleValues(vehicle)) : [],
      );
      const wasOpen =
        check.doubts.length > 0 ||
        own.some(({ id }, at) => !before[at]?.totalWeightT || comparison.isOpen(`vehicle ${id}`));
      comparison.compared(check, differences.find(({ length }) => length > 0) ?? [], wasOpen);
    } else if (check.kind !== 'route') {
      comparison.checks.push({ ...check, done: seen.has(check.words ?? check.contact!.phone) });
    }
  }

  const succeeded = new Set(pairs.values());
  const dropped = earlier.filter((condition) => !succeeded.has(condition));
  for (const { id } of dropped) comparison.removed({ kind: 'condition', conditionId: id });
  return {
    ...draft,
    cover: { ...draft.cover, ...cover, title: draft.cover.title || read.cover.title },
    permitDocumentId: read.permitDocumentId,
    parts,
    conditions: [...conditions, ...dropped],
    checks: comparison.checks,
  };
}
