import {
  AXLE_SUM_TOLERANCE_T,
  draftVehicleSchema,
  LIMITS,
  parseDecimal,
  type DraftVehicle,
} from '@otn/domain';
import { pitchOf, type Line } from '@otn/domain/pages';
import { UNIT, valueOf } from './units';

/** Under a row that numbers the axles, "Last" and "Abstand" are enough. */
const LABEL =
  /^(?:(?:Last|Leer)fahrt\W+)?(?:(?:Achs|Axle )(?<kind>last|abst|load|spac)\p{L}*|(?<bare>Last|Abstand)(?= ?[[(]))(?<rest>.*)/iu;
const NUMBER = /\d+(?:[.,]\d+)*/g;
const TIMES = /(?<![\d.,])(\d\d?) ?[x×] ?(\d+(?:[.,]\d+)*)/g;
const UNIT_WORD = new RegExp(String.raw`(?<!\p{L})${UNIT}(?!\p{L})`, 'u');
/** In type sizes, between the lines of one row. */
const WIDEST_PITCH = 1.6;

export interface AxleRow {
  isLoad: boolean;
  values: number[];
  line: Line;
}

function rowOf(isLoad: boolean, words: string, line: Line): AxleRow {
  const numbers =
    words.replace(TIMES, (_, count, each) => `${each} `.repeat(count)).match(NUMBER) ?? [];
  // No axle carries 100 t or stands 100 m from the next, so such numbers are kilograms or centimetres.
  const isSmall = numbers.every((number) => parseDecimal(number) < 100);
  const unit =
    UNIT_WORD.exec(words)?.[1] ?? (isLoad ? (isSmall ? 't' : 'kg') : isSmall ? 'm' : 'cm');
  return { isLoad, line, values: numbers.map((number) => valueOf(number, unit)) };
}

function labelIn(text: string) {
  const { kind, bare, rest } = LABEL.exec(text)?.groups ?? {};
  return rest === undefined ? undefined : { isLoad: /^l/i.test((kind ?? bare)!), rest };
}

/** A table with one axle to a line, turned into a row for each column. */
function columnsAt(lines: readonly Line[], at: number) {
  const heading = lines[at]!;
  if (!/^(?:Achse|Nr)\D*$/.test(heading.text)) return undefined;
  const body = lines.slice(at + 1, at + 1 + LIMITS.axles);
  const end = body.findIndex(
    ({ cells }, index) => parseInt(cells[0]!.text) !== index + 1 || !cells[1],
  );
  if (end >= 0) body.length = end;
  const rows = heading.cells.flatMap(({ text }, column) => {
    const label = labelIn(text);
    const cells = body.map(({ cells }) => cells[column]?.text ?? '');
    return label ? rowOf(label.isLoad, `${label.rest} ${cells.join(' ')}`, heading) : [];
  });
  return rows.length > 0 && body.length > 0 ? { rows, lineCount: body.length + 1 } : undefined;
}

/** The loads or spacings that stand from this line on, and how many lines they take. */
export function axleRowsAt(lines: readonly Line[], at: number, above: AxleRow | undefined) {
  const line = lines[at]!;
  const label = labelIn(line.text);
  if (label) return { rows: [rowOf(label.isLoad, label.rest, line)], lineCount: 1 };
  const goesOn =
    above && /^[\d\s.,;/|-]+$/.test(line.text) && pitchOf(above.line, line)! < WIDEST_PITCH;
  return goesOn
    ? { rows: [rowOf(above.isLoad, line.text, line)], lineCount: 1 }
    : columnsAt(lines, at);
}

/** The rows of loads that add up to this weight, with their spacings. A long vehicle's list runs over several rows. */
export function axlesWeighing(rows: AxleRow[], weightT: number) {
  const loadRows = rows.filter(({ isLoad }) => isLoad);
  for (let first = 0; first < loadRows.length; first++) {
    let sumT = 0;
    for (let last = first; last < loadRows.length && sumT < weightT; last++) {
      sumT += loadRows[last]!.values.reduce((sum, loadT) => sum + loadT, 0);
      if (Math.abs(sumT - weightT) > AXLE_SUM_TOLERANCE_T) continue;
      const next = loadRows[last + 1];
      return rows.slice(rows.indexOf(loadRows[first]!), next && rows.indexOf(next));
    }
  }
  return undefined;
}

export function axlesOf(rows: AxleRow[]): DraftVehicle['axles'] {
  const valuesOf = (isLoad: boolean) =>
    rows.flatMap((row) => (row.isLoad === isLoad ? row.values : []));
  const loads = valuesOf(true);
  const spacings = valuesOf(false).filter(Boolean);
  const axles = loads.map((loadT, index) => ({
    index,
    loadT,
    spacingToNextM: (spacings.length === loads.length - 1 && spacings[index]) || null,
  }));
  return draftVehicleSchema.shape.axles.safeParse(axles).data ?? [];
}
