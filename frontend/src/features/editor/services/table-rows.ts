import {
  conditionFromRow,
  draftLine,
  measureDraft,
  placeCondition,
  problemsOnRoute,
  type Check,
  type ConditionRow,
  type Draft,
  type DraftCondition,
  type DraftPart,
  type LatLon,
  type PlaceAnswer,
  type RowProblem,
} from '@otn/domain';
import { withProposal } from '@otn/domain/proposing';
import { randomUUID } from 'expo-crypto';

/** A table's row on one route part. */
export interface TakenRow {
  row: number;
  problems: RowProblem[];
  condition?: DraftCondition;
  /** The label of a part that the permit does not have. */
  unknownPart?: string;
  /** Where its words for a place leave a doubt. Release waits for it. */
  check?: Check;
  /** Why it has no place, where no cell is to blame. */
  unplaced?: 'noPlace' | 'notFound';
  /** The draft or an earlier row has it already, so it makes no condition. */
  isRepeat?: boolean;
}

const PLACE_COLUMNS = ['chainageM', 'endChainageM', 'lat', 'lon', 'coordinates'];

/** A row with a figure that its words lack would pass for all of its road. */
const goesByWords = (row: ConditionRow) =>
  !!row.text &&
  !!row.placeWords &&
  row.chainageM === undefined &&
  !row.position &&
  row.placeWords.includes(row.roadMarker ?? '') &&
  !row.problems.some(({ column }) => PLACE_COLUMNS.includes(column));

/** Nothing without a sure place: permits repeat one sentence for many bridges, and for each pass. */
function identityOf(condition: DraftCondition): string | undefined {
  const { text, speedLimitKmh, partIds, general, placement, stated } = condition;
  const { chainageM, endChainageM } = placement === 'placed' ? condition : (stated ?? {});
  if (!general && chainageM === undefined) return undefined;
  const place = general || [chainageM, endChainageM].map((atM) => atM && Math.round(atM));
  return JSON.stringify([text, speedLimitKmh, partIds, place, condition.owed]);
}

function withoutRepeats(rows: TakenRow[], existing: DraftCondition[]): TakenRow[] {
  const known = new Set(existing.map(identityOf));
  return rows.map((each) => {
    const identity = each.condition && !each.check && identityOf(each.condition);
    if (!identity) return each;
    if (known.has(identity)) return { row: each.row, problems: [], isRepeat: true };
    known.add(identity);
    return each;
  });
}

/** Each row on the parts that it names, or else on the one being edited. */
export async function rowsOnParts(
  rows: ConditionRow[],
  { parts, conditions }: Pick<Draft, 'parts' | 'conditions'>,
  { partId, language }: { partId: string; language: string },
  findPlaces: (line: LatLon[], words: string[]) => Promise<PlaceAnswer[]>,
): Promise<TakenRow[]> {
  const isOn = ({ parts: labels }: ConditionRow, { id, label }: DraftPart) =>
    labels ? labels.some((each) => label === each || label.startsWith(`${each}.`)) : id === partId;
  const conditionOf = (row: ConditionRow, part?: DraftPart): DraftCondition => ({
    ...withProposal(
      conditionFromRow(row, part ? measureDraft(part.route) : [], { id: randomUUID(), language }),
    ),
    ...(part && (row.parts || !row.general) && { partIds: [part.id] }),
  });

  const taken: TakenRow[] = rows
    .filter((row) => !parts.some((part) => isOn(row, part)))
    .map((row) => ({
      row: row.row,
      problems: row.problems,
      condition: row.text ? conditionOf(row) : undefined,
      unknownPart: row.parts!.join(', '),
    }));
  for (const part of parts) {
    const route = measureDraft(part.route);
    const own = rows.filter((row) => isOn(row, part));
    const worded = route.length > 0 ? own.filter(goesByWords) : [];
    const words = worded.map(({ placeWords }) => placeWords!);
    const answers = words.length > 0 ? await findPlaces(draftLine(part.route), words) : [];
    const answerTo = new Map(worded.map((row, index) => [row, answers[index]!]));
    for (const row of own) {
      const each: TakenRow = { row: row.row, problems: problemsOnRoute(row, route) };
      const answer = answerTo.get(row);
      if (row.text) each.condition = conditionOf(row, part);
      if (each.condition && answer && 'chainageM' in answer) {
        const { chainageM, endChainageM = chainageM, ...place } = answer;
        each.condition = placeCondition(each.condition, route, chainageM, endChainageM);
        const open = { id: randomUUID(), source: [], doubts: [], done: false };
        if (place.doubt)
          each.check = { ...open, kind: 'condition', conditionId: each.condition.id, place };
      }
      const needsPlace = each.condition?.placement === 'unplaced' && !row.general;
      const isExplained = each.problems.some(({ column }) => PLACE_COLUMNS.includes(column));
      if (needsPlace && !isExplained && route.length > 0)
        each.unplaced = answer ? 'notFound' : 'noPlace';
      taken.push(each);
    }
  }
  return withoutRepeats(
    taken.sort((a, b) => a.row - b.row),
    conditions,
  );
}
