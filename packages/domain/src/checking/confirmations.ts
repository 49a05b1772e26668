import { rulesKey } from '../conditions/rule-list';
import { rulesDoubt } from '../proposing';
import type { Confirmation } from '../schemas/checks';
import type { Draft, DraftCondition } from '../schemas/draft';

/** What a person vouches for. Chainage is left out, since it moves with edits elsewhere on the route. */
function substanceOf(condition: DraftCondition): string {
  const { text, general, placement, lat, lon, endAnchor, partIds } = condition;
  const place = general ? [] : [placement, lat, lon, endAnchor?.lat, endAnchor?.lon];
  return JSON.stringify([text, rulesKey(condition), partIds, place]);
}

/** The conditions that wait for nobody, each with its substance. */
function settled({ conditions, checks }: Draft): Map<string, string> {
  const open = new Set(checks.filter(({ done }) => !done).map(({ conditionId }) => conditionId));
  const isSettled = (condition: DraftCondition) =>
    !open.has(condition.id) && !rulesDoubt(condition);
  return new Map(conditions.filter(isSettled).map((each) => [each.id, substanceOf(each)]));
}

/**
 * The record of who confirmed each condition, from the stored draft and one that is being saved.
 * Whoever saves answers for all that became settled or was changed. The saved draft's own record
 * is ignored. A condition from before there was a record has none until it changes.
 */
export function confirmationsAfter(
  stored: Draft,
  saved: Draft,
  saver: Confirmation,
): Draft['confirmations'] {
  const before = settled(stored);
  const earlier = new Map(Object.entries(stored.confirmations));
  return Object.fromEntries(
    [...settled(saved)].flatMap(([id, substance]) => {
      const confirmation = before.get(id) === substance ? earlier.get(id) : saver;
      return confirmation ? [[id, confirmation]] : [];
    }),
  );
}
