import type { Draft, DraftCondition } from '../schemas/draft';
import { withRoute } from './carry';
import { concerns } from './parts';

/**
 * Moves conditions to a part. A place is kept only where that part's line passes it exactly once
 * and in the same direction, and is otherwise left for a person to find.
 */
export function moveConditions(draft: Draft, ids: ReadonlySet<string>, partId: string): Draft {
  const part = draft.parts.find(({ id }) => id === partId);
  if (!part) return draft;
  const moved = new Map<string, DraftCondition>();
  for (const { id: fromId, route } of draft.parts) {
    const conditions = draft.conditions.filter(
      (each) => ids.has(each.id) && concerns(each, fromId),
    );
    const source = { route, conditions };
    const carried =
      fromId === partId ? source : withRoute(withRoute(source, { vias: [], legs: [] }), part.route);
    for (const each of carried.conditions) moved.set(each.id, { ...each, partIds: [partId] });
  }
  return { ...draft, conditions: draft.conditions.map((each) => moved.get(each.id) ?? each) };
}
