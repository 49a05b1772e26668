import { routeLengthM } from '../geometry/chainage';
import { emptyPart, type Draft, type DraftCondition, type DraftPart } from '../schemas/draft';
import { partHeadSchema, type PartSummary } from '../schemas/part';
import { measureDraft } from './line';
import { stretchLengthM } from './placing';

/** One part with the conditions that concern it, which is what the editing functions work on. */
export interface PartDraft extends DraftPart {
  conditions: DraftCondition[];
}

export const concerns = ({ partIds }: DraftCondition, partId: string): boolean =>
  partIds?.includes(partId) ?? true;

/** An ID that the draft does not have, as after an undo, gives its first part. */
export function partDraft(draft: Draft, partId: string): PartDraft {
  const part = draft.parts.find(({ id }) => id === partId) ?? draft.parts[0]!;
  return { ...part, conditions: draft.conditions.filter((each) => concerns(each, part.id)) };
}

export const partDrafts = (draft: Draft): PartDraft[] =>
  draft.parts.map(({ id }) => partDraft(draft, id));

/** What is added or placed while a part is edited lies on it. What becomes general holds for all. */
function assigned(condition: DraftCondition, before: DraftCondition | undefined, partId: string) {
  const { partIds, ...ofAllParts } = condition;
  if (condition.general) return before?.general || !partIds ? condition : ofAllParts;
  const wasLeftAlone = before && !before.general && condition.placement === 'unplaced';
  const isAssigned = partIds?.length === 1 && partIds[0] === partId;
  return wasLeftAlone || isAssigned ? condition : { ...condition, partIds: [partId] };
}

/** Puts an edited part back into its draft. */
export function withPartDraft(draft: Draft, { conditions, ...part }: PartDraft): Draft {
  const before = new Map(draft.conditions.map((each) => [each.id, each]));
  const edited = new Map(
    conditions.map((each) => [each.id, assigned(each, before.get(each.id), part.id)]),
  );
  const kept = draft.conditions.flatMap((each) =>
    concerns(each, part.id) ? (edited.get(each.id) ?? []) : each,
  );
  return {
    ...draft,
    parts: draft.parts.map((each) => (each.id === part.id ? part : each)),
    conditions: [...kept, ...[...edited.values()].filter(({ id }) => !before.has(id))],
  };
}

/** Adds a part, numbered on from the last: "1.2" is followed by "1.3". */
export function addPart(draft: Draft, id: string): Draft {
  const [, stem = '', last = '0'] = /^(.*?)(\d+)$/.exec(draft.parts.at(-1)!.label) ?? [];
  let number = Number(last) + 1;
  while (draft.parts.some(({ label }) => label === `${stem}${number}`)) number++;
  const part = emptyPart({ id, label: `${stem}${number}`, name: '', loaded: true });
  return { ...draft, parts: [...draft.parts, part] };
}

export function movePart(draft: Draft, partId: string, toIndex: number): Draft {
  const parts = draft.parts.filter(({ id }) => id !== partId);
  parts.splice(Math.max(0, toIndex), 0, ...draft.parts.filter(({ id }) => id === partId));
  return { ...draft, parts };
}

export const isOnlyFor = ({ partIds }: DraftCondition, partId: string): boolean =>
  partIds?.every((id) => id === partId) ?? false;

/** Removes a part and the conditions that hold for it alone. The only part stays. */
export function removePart(draft: Draft, partId: string): Draft {
  const parts = draft.parts.filter(({ id }) => id !== partId);
  if (parts.length === 0) return draft;
  const conditions = draft.conditions
    .filter((each) => !isOnlyFor(each, partId))
    .map((each) =>
      each.partIds ? { ...each, partIds: each.partIds.filter((id) => id !== partId) } : each,
    );
  return { ...draft, parts, conditions };
}

/** A condition that has lost its line. A stretch keeps its length until it has a place again. */
export function withoutPlace(condition: DraftCondition): DraftCondition {
  const { endAnchor: _anchor, endChainageM: _end, ...words } = condition;
  const endChainageM = stretchLengthM(condition);
  return { ...words, chainageM: 0, placement: 'unplaced', ...(endChainageM && { endChainageM }) };
}

export const partSummary = (part: PartDraft): Omit<PartSummary, 'vehicleProfile'> => ({
  ...partHeadSchema.parse(part),
  lengthM: routeLengthM(measureDraft(part.route)),
});
