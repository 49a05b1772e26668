import type { Check, RouteText } from '../schemas/checks';
import type { Draft, DraftPart, DraftVehicle } from '../schemas/draft';
import { differencesOf, stated, type Comparison, type Values } from './comparison';
import { wordsKey } from './same-conditions';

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

/** The new version under the draft's own IDs for the parts that both have. */
export function underOwnIds(draft: Draft, read: Draft): Draft {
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
export function partAfter(comparison: Comparison, part: DraftPart): DraftPart {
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
  const isUncompared = !before.routeText || differences.length > 0;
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

/** @param parts as they are after the new version */
export function compareVehicles(comparison: Comparison, check: Check, parts: DraftPart[]) {
  const pairs = parts
    .filter(({ id }) => check.partIds!.includes(id))
    .map(({ id, vehicle }) => ({
      id,
      vehicle,
      before: comparison.draft.parts.find((part) => part.id === id)?.vehicle,
    }));
  const differences = pairs.map(({ before, vehicle }) =>
    before ? differencesOf(vehicleValues(before), vehicleValues(vehicle)) : [],
  );
  const wasOpen = pairs.some(
    ({ id, before }) => !before?.totalWeightT || comparison.isOpen(`vehicle ${id}`),
  );
  comparison.compared(
    check,
    differences.find(({ length }) => length > 0) ?? [],
    wasOpen || check.doubts.length > 0,
  );
}
