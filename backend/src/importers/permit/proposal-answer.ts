import { draftLine, hasPlace, type Draft, type PermitProposal } from '@otn/domain';

/** A proposed draft in the plain shape that `POST /permit-files` answers with. */
export function proposalAnswer({ cover, parts, conditions, checks }: Draft): PermitProposal {
  const byCondition = new Map(checks.map((check) => [check.conditionId, check]));
  const sheets = checks.filter(({ kind }) => kind === 'cover' || kind === 'vehicle');
  return {
    ...cover,
    vehicle: (parts.find(({ loaded }) => loaded) ?? parts[0]!).vehicle,
    doubts: [...new Set(sheets.flatMap(({ doubts }) => doubts))],
    parts: parts.map(({ id, label, loaded, route }) => {
      const { line, doubts } = checks.find(
        ({ kind, partIds }) => kind === 'route' && partIds![0] === id,
      )!;
      const ofWhole = doubts.map((code) => ({
        code,
        fromM: 0,
        toM: line?.lengthM ?? 0,
        words: '',
      }));
      return {
        label,
        loaded,
        points: draftLine(route),
        doubts: [...(line?.doubts ?? []), ...ofWhole],
      };
    }),
    conditions: conditions.map((condition) => {
      const { doubts, place } = byCondition.get(condition.id)!;
      const { general = false, partIds, chainageM } = condition;
      return {
        ...condition,
        general,
        part: (partIds?.length === 1 && parts.find(({ id }) => id === partIds[0])!.label) || null,
        chainageM: hasPlace(condition) ? chainageM : null,
        doubt: doubts[0] ?? place?.doubt,
      };
    }),
    leftovers: checks.flatMap(({ words }) => words ?? []),
  };
}
