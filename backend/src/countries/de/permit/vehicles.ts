import {
  AXLE_SUM_TOLERANCE_T,
  dimensionsSchema,
  draftVehicleSchema,
  parseDecimal,
  type DraftVehicle,
} from '@otn/domain';
import { pitchOf, type Cell, type Line } from '@otn/domain/pages';
import { stackedCells } from '../../../importers/permit/table';
import type { StatedPermit, StatedVehicle } from '../../stated-permit.types';
import { hasMeasure, loadIn } from './vocabulary';

type Size = keyof typeof dimensionsSchema.shape;
/** `unnamed` sizes may be the load's, and are taken only where nothing better is stated. */
type Subject = 'loaded' | 'empty' | 'cargo' | 'unnamed';

const SIZES: [Size | 'other', RegExp][] = [
  [
    'other',
    /absenk|leer(?:masse|gewicht)|zugfahrzeug|anhänger|auflieger|überhang|durchfahrt|achs|spur|nutzlast/i,
  ],
  ['lengthM', /länge|length|^L\b/i],
  ['widthM', /breite|width|^B\b/i],
  ['heightM', /höhe|height|^H\b/i],
  ['totalWeightT', /weight|masse\b|gewicht\b|gesamt\b/i],
];
const ORDER: Size[] = ['lengthM', 'widthM', 'heightM'];
const PER_UNIT: Record<string, number> = { m: 1, cm: 100, mm: 1000, t: 1, to: 1, kg: 1000 };
const UNIT = '(mm|cm|m|kg|to|t)';
const VALUE = new RegExp(
  String.raw`(?<![\p{L}\d.,])(\d+(?:[.,]\d+)*)(?: ?${UNIT}(?!\p{L}))?(?![\d.\p{L}]\S)`,
  'gu',
);
const UNIT_IN_LABEL = new RegExp(String.raw`(?:[[(]|\bin )${UNIT}\b`);
const AXLE_ROW =
  /^(?:(?:Last|Leer)fahrt\W+)?(?:Achs|Axle )(?<kind>last|abst|load|spac)\p{L}*(?<rest>.*)/iu;

const sizeIn = (label: string) => SIZES.find(([, words]) => words.test(label))?.[0];

function subjectIn(text: string): Subject | undefined {
  const loaded = loadIn(text);
  if (loaded !== undefined) return loaded ? 'loaded' : 'empty';
  if (/ladung|ladegut/i.test(text)) return 'cargo';
  return /kombination|gesamt(?:maße|abmessung|zug)|transport(?:maße|abmessung)|fahrzeug(?:maße|daten)|maße und/i.test(
    text,
  )
    ? 'loaded'
    : undefined;
}

/** Kilograms and millimetres are whole, so three digits after a mark are thousands. */
function valueOf(number: string, unit: string | undefined) {
  const perUnit = PER_UNIT[unit ?? ''] ?? NaN;
  return parseDecimal(perUnit === 1000 ? number.replace(/[.,](?=\d{3})/g, '') : number) / perUnit;
}

const headingOver = (cell: Cell, headings: Cell[]) => {
  const apart = ({ left, right }: Cell) => Math.max(left, cell.left) - Math.min(right, cell.right);
  return headings.toSorted((a, b) => apart(a) - apart(b))[0]?.text ?? '';
};

interface Stated {
  subject: Subject;
  size: Size;
  value: number;
  line: Line;
}

/** Each size on a line. What it is, and whose, stands before it, over it, or follows from its place in a bare row. */
function sizesOn(line: Line, headings: Cell[], context: Subject): Stated[] {
  const rowLabel = /^\D*/.exec(line.text.replace(/^\d+\.\s/, ''))![0];
  let label = '';
  const values = line.cells.flatMap((cell) => {
    let from = 0;
    const found = [...cell.text.matchAll(VALUE)].map(({ 0: whole, 1: number, 2: unit, index }) => {
      const before = label + cell.text.slice(from, index);
      [label, from] = ['', index + whole.length];
      return { before, over: headingOver(cell, headings), number: number!, unit };
    });
    label += `${cell.text.slice(from)} `;
    return found;
  });
  const metres = values.filter(({ unit }) => unit === 'm');
  const isTimes = /\d\s?m? ?[x×] ?\d.*[x×] ?\d/.test(line.text);
  const isBare =
    isTimes ||
    (metres.length >= 3 && values.slice(1).every(({ before }) => !/\p{L}/u.test(before)));
  return values.flatMap(({ before, over, number, unit }, index) => {
    const isWeight = unit === 't' || unit === 'kg';
    const named =
      isTimes && !isWeight
        ? undefined
        : (sizeIn(before.trim()) ?? sizeIn(over) ?? (subjectIn(over) && sizeIn(rowLabel)));
    const size = named ?? (isBare ? (isWeight ? 'totalWeightT' : ORDER[index]) : undefined);
    if (!size || size === 'other') return [];
    const stated =
      unit ??
      UNIT_IN_LABEL.exec(`${before} ${over} ${rowLabel}`)?.[1] ??
      (isTimes ? 'm' : undefined);
    const value = valueOf(number, stated);
    const isWhole = /gesamt(?:länge|breite|höhe)/i.test(before) && context !== 'empty';
    const subject = subjectIn(rowLabel) ?? subjectIn(over) ?? (isWhole ? 'loaded' : context);
    return dimensionsSchema.shape[size].safeParse(value).success
      ? [{ subject, size, value, line }]
      : [];
  });
}

interface AxleRow {
  isLoad: boolean;
  values: number[];
  line: Line;
}

function axleRow(line: Line, above: AxleRow | undefined): AxleRow | undefined {
  const goesOn = above && /^[\d\s.,;/|-]+$/.test(line.text) && pitchOf(above.line, line)! < 1.6;
  const { kind, rest = line.text } = AXLE_ROW.exec(line.text)?.groups ?? {};
  if (!kind && !goesOn) return undefined;
  const isLoad = kind ? /^l/i.test(kind) : above!.isLoad;
  const numbers = rest.match(/\d+(?:[.,]\d+)*/g) ?? [];
  const [, unit] = new RegExp(String.raw`(?<!\p{L})${UNIT}(?!\p{L})`, 'u').exec(rest) ?? [];
  // No axle carries 100 t or stands 100 m from the next, so such numbers are kilograms or centimetres.
  const isSmall = numbers.every((number) => parseDecimal(number) < 100);
  const assumed = isLoad ? (isSmall ? 't' : 'kg') : isSmall ? 'm' : 'cm';
  return { isLoad, line, values: numbers.map((number) => valueOf(number, unit ?? assumed)) };
}

/** The rows of loads that add up to this weight, with their spacings. A long vehicle's list runs over several rows. */
function axlesWeighing(rows: AxleRow[], weightT: number) {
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

function axlesOf(rows: AxleRow[]): DraftVehicle['axles'] {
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

function statedIn(lines: readonly Line[]) {
  const sizes: Stated[] = [];
  const rows: AxleRow[] = [];
  let headingLines: Line[] = [];
  let headings: Cell[] = [];
  let context: Subject = 'unnamed';
  lines.forEach((line, at) => {
    const row = axleRow(line, rows.at(-1));
    if (row) return void rows.push(row);
    const text = line.text.replace(/^\d+\.\s/, '');
    if (text !== line.text) [context, headings] = ['unnamed', []];
    if (/\d/.test(text)) {
      const couldState = headings.length > 0 || /\d ?(?:[cm]?m|t|kg)\b|[[(]/.test(text);
      if (couldState && !hasMeasure(text))
        sizes.push(...sizesOn(line, line.cells.length > 1 ? headings : [], context));
      return void (context = subjectIn(/^\D*/.exec(text)![0]) ?? context);
    }
    const goesOn =
      headingLines.at(-1) === lines[at - 1] && at > 0 && pitchOf(lines[at - 1]!, line)! < 1.55;
    if (
      goesOn ||
      line.cells.filter((cell) => sizeIn(cell.text) ?? subjectIn(cell.text)).length > 1
    ) {
      headingLines = goesOn ? [...headingLines, line] : [line];
      headings = stackedCells(headingLines);
    } else [context, headings] = [subjectIn(text) ?? context, []];
  });
  return { sizes, rows };
}

/**
 * The combination, loaded and empty. The load's own sizes, which stand first, are never taken.
 * @param embedded what the file's XML says of the loaded run, which goes first
 */
export function printedVehicles(
  lines: readonly Line[],
  embedded: Partial<Record<Size, number>>,
): StatedPermit['vehicles'] {
  const { sizes, rows } = statedIn(lines);
  function vehicleOf(subjects: Subject[], known: typeof embedded): StatedVehicle {
    const found: StatedVehicle = { vehicle: { ...known, axles: [] }, lines: [], doubts: [] };
    for (const size of dimensionsSchema.keyof().options) {
      const subject = subjects.find((one) =>
        sizes.some((each) => each.subject === one && each.size === size),
      );
      const stated = sizes.filter((each) => each.subject === subject && each.size === size);
      if (stated.length === 0) continue;
      // Of several, the largest is the safe one, and a load is never larger than its transport.
      const largest = stated.reduce((a, b) => (b.value > a.value ? b : a));
      found.vehicle[size] ??= largest.value;
      found.lines.push(largest.line);
      if (known[size]) {
        if (subject !== 'unnamed' && known[size] !== largest.value) found.doubts.push('differs');
      } else if (subject === 'unnamed' || stated.some(({ value }) => value !== largest.value))
        found.doubts.push('whoseSizes');
    }
    return found;
  }
  const vehicles = {
    loaded: vehicleOf(['loaded', 'unnamed'], embedded),
    empty: vehicleOf(['empty'], {}),
  };
  const emptyRows = axlesWeighing(rows, vehicles.empty.vehicle.totalWeightT ?? NaN);
  const loadedRows = axlesWeighing(rows, vehicles.loaded.vehicle.totalWeightT ?? NaN);
  const others = rows.filter((row) => !emptyRows?.includes(row));
  // Axles that do not add up are shown as stated, so that the one misread can be mended.
  if (!loadedRows && others.length > 0) vehicles.loaded.doubts.push('axleSum');
  // An empty run's rows that add up by chance to its weight are the start of the loaded run's.
  const isOwn = emptyRows && !loadedRows?.includes(emptyRows[0]!);
  for (const [found, own] of [
    [vehicles.loaded, loadedRows ?? others],
    [vehicles.empty, isOwn ? emptyRows : []],
  ] as const) {
    found.vehicle.axles = axlesOf(own);
    found.lines.push(...own.map(({ line }) => line));
  }
  return vehicles;
}
