import { conditionsOn } from '../drafting/merge';
import { hasPlace } from '../drafting/placing';
import type { Check } from '../schemas/checks';
import type { Draft, DraftCondition } from '../schemas/draft';
import { Comparison, differencesOf, stated } from './comparison';
import { compareVehicles, partAfter, underOwnIds } from './new-parts';
import { isNear, placeKey, predecessors, wordsKey } from './same-conditions';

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
  // A condition that a person made general stays so, unless a place is now stated for it.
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
  const hasOtherParts =
    before.general && read.general && String(before.partIds) !== String(read.partIds);
  comparison.compared(
    own,
    [...words, ...place],
    !keepsPlace || isUncompared || !!hasOtherParts || comparison.isOpen(id),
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
    ...(hasOtherParts && { partIds: read.partIds }),
    id,
    triggerBeforeM,
    ...meaning,
    ...source,
  };
}

/** The versions of one permit share their number up to its first underscore. */
function compareCover(comparison: Comparison, check: Check, cover: Partial<Draft['cover']>) {
  const before = comparison.draft.cover;
  const [was, is] = [before.number, cover.number].map((number) => number?.split('_')[0]);
  const doubts = was && is && was !== is ? [...check.doubts, 'otherPermit' as const] : check.doubts;
  comparison.compared({ ...check, doubts }, differencesOf(before, cover), true);
}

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
  const [earlier, later] = [conditionsOn(parts, draft), conditionsOn(parts, read)];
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
    else if (check.kind === 'cover') compareCover(comparison, check, cover);
    else if (check.kind === 'vehicle') compareVehicles(comparison, check, parts);
    else if (check.kind !== 'route') {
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
