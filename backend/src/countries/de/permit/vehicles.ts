import { dimensionsSchema } from '@otn/domain';
import { pitchOf, withCells, type Cell, type Line } from '@otn/domain/pages';
import { stackedCells } from '../../../importers/permit/table';
import type { StatedPermit, StatedVehicle } from '../../stated-permit.types';
import { axleRowsAt, axlesOf, axlesWeighing, type AxleRow } from './axles';
import { UNIT, valueOf, withPlainUnits } from './units';
import { hasMeasure, loadIn } from './vocabulary';

type Size = keyof typeof dimensionsSchema.shape;
/** `unnamed` sizes may be the load's, and are taken only where nothing better is stated. */
type Subject = 'loaded' | 'empty' | 'cargo' | 'unnamed';

const SIZES: [Size | 'other', RegExp][] = [
  [
    'other',
    /absenk|leer(?:masse|gewicht)|zugfahrzeug|anhänger|auflieger|überhang|durchfahrt|achs|spur|nutzlast/i,
  ],
  ['lengthM', /länge|\blang\b|length|^L\b/i],
  ['widthM', /breite|\bbreit\b|width|^B\b/i],
  ['heightM', /höhe|\bhoch\b|height|^H\b/i],
  ['totalWeightT', /weight|wiegt|\bschwer\b|masse\b|gewicht\b|gesamt\b/i],
];
const ORDER: Size[] = ['lengthM', 'widthM', 'heightM'];
const VALUE = new RegExp(
  String.raw`(?<![\p{L}\d.,])(\d+(?:[.,]\d+)*)(?: ?${UNIT}(?!\p{L}))?(?![\d.\p{L}]\S)`,
  'gu',
);
const UNIT_IN_LABEL = new RegExp(String.raw`(?:[[(]|\bin |\p{L} (?=\S+ *$))${UNIT}\b`, 'u');
const BROKEN_SIZE = new RegExp(
  String.raw`\d\n(?:${UNIT}|Meter|Tonnen)\b|(?:länge|breite|höhe|gewicht|masse):?\n\d+(?!\d|\. )|\d m\n(?:lang|breit|hoch)\b`,
  'i',
);
const NEXT_HEADING =
  /(?<=[\])]) (?=\p{Lu})|(?<=Länge|Breite|Höhe) (?=Länge|Breite|Höhe|Gesamt|Gewicht|Masse)/u;
const ONLY_UNITS = new RegExp(String.raw`^(?:[[(]?${UNIT}[\])]?(?:\t|$))+$`);
/** "L x B x H" or "Länge/Breite/Höhe", in any order. */
const THREE_LABELS = /\b([LBH])\p{Ll}* ?[x×/] ?([LBH])\p{Ll}* ?[x×/] ?([LBH])/u;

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
    const text = withPlainUnits(cell.text);
    const found = [...text.matchAll(VALUE)].map(({ 0: whole, 1: number, 2: unit, index }) => {
      const before = label + text.slice(from, index);
      [label, from] = ['', index + whole.length];
      const after = /^ (\p{L}+)/u.exec(text.slice(from))?.[1] ?? '';
      return { before, after, over: headingOver(cell, headings), number: number!, unit };
    });
    label += `${text.slice(from)} `;
    return found;
  });
  const metres = values.filter(({ unit }) => unit === 'm');
  // "29,5 m lang, 3,95 m breit"
  const labelsFollow = values[0] && !sizeIn(values[0].before.trim()) && sizeIn(values[0].after);
  const letters = THREE_LABELS.exec(line.text)?.slice(1);
  const order = letters?.map((letter) => sizeIn(letter)) ?? ORDER;
  const isTimes = (letters && values.length >= 3) || /\d\s?m? ?[x×] ?\d.*[x×] ?\d/.test(line.text);
  const isBare =
    isTimes ||
    (metres.length >= 3 && values.slice(1).every(({ before }) => !/\p{L}/u.test(before)));
  let own = subjectIn(rowLabel);
  return values.flatMap(({ before, after, over, number, unit }, index) => {
    const isWeight = unit === 't' || unit === 'kg';
    const beside = labelsFollow
      ? (sizeIn(after) ?? (isWeight ? 'totalWeightT' : 'other'))
      : sizeIn(before.trim());
    const inTable = sizeIn(over) ?? (subjectIn(over) && sizeIn(rowLabel));
    const named = isTimes && !isWeight ? undefined : (beside ?? inTable);
    // One line may state both runs.
    if (loadIn(before) !== undefined) own = subjectIn(before);
    const size = named ?? (isBare ? (isWeight ? 'totalWeightT' : order[index]) : undefined);
    if (!size || size === 'other') return [];
    const stated =
      unit ??
      [before, over, rowLabel].map((label) => UNIT_IN_LABEL.exec(label)?.[1]).find(Boolean) ??
      // In any other unit, no vehicle would be within the limits below.
      (isTimes || inTable ? (size === 'totalWeightT' ? 't' : 'm') : undefined);
    const value = valueOf(number, stated);
    const isWhole = /gesamt(?:länge|breite|höhe)/i.test(before) && context !== 'empty';
    const subject = own ?? subjectIn(over) ?? (isWhole ? 'loaded' : context);
    return dimensionsSchema.shape[size].safeParse(value).success
      ? [{ subject, size, value, line }]
      : [];
  });
}

/** A sentence may wrap between a label and its value, or between that and its unit. */
function unwrapped(lines: readonly Line[]) {
  const joined: Line[] = [];
  for (const line of lines) {
    const above = joined.at(-1);
    const isProse = above?.cells.length === 1 && line.cells.length === 1;
    if (isProse && BROKEN_SIZE.test(`${above.text}\n${line.text}`))
      joined.push(
        withCells(joined.pop()!, [{ ...above.cells[0]!, text: `${above.text} ${line.text}` }]),
      );
    else joined.push(line);
  }
  return joined;
}

/** In a table with little padding, neighbouring headings arrive as one cell. */
function headingsApart({ text, left, right }: Cell): Cell[] {
  const xAt = (index: number) => left + ((right - left) * index) / text.length;
  let from = 0;
  return text.split(NEXT_HEADING).map((heading) => {
    const cell = { text: heading, left: xAt(from), right: xAt(from + heading.length) };
    from += heading.length + 1;
    return cell;
  });
}

function statedIn(lines: readonly Line[]) {
  const sizes: Stated[] = [];
  const rows: AxleRow[] = [];
  let headingLines: Line[] = [];
  let headings: Cell[] = [];
  let context: Subject = 'unnamed';
  let lastHeading = -1;
  let next = 0;
  lines.forEach((line, at) => {
    if (at < next) return;
    const axles = axleRowsAt(lines, at, rows.at(-1));
    next = at + (axles?.lineCount ?? 0);
    if (axles) return void rows.push(...axles.rows);
    const text = line.text.replace(/^\d+\.\s/, '');
    if (text !== line.text) [context, headings] = ['unnamed', []];
    if (/\d/.test(text)) {
      const couldState =
        headings.length > 0 || /\d ?(?:[cm]?m|t|kg)\b|[[(]/.test(withPlainUnits(text));
      if (couldState && !hasMeasure(text))
        sizes.push(...sizesOn(line, line.cells.length > 1 ? headings : [], context));
      const labels = text.split(/\d+/);
      const last = labels.findLast((label) => loadIn(label) !== undefined);
      return void (context = subjectIn(last ?? labels[0]!) ?? context);
    }
    const apart = withCells(line, line.cells.flatMap(headingsApart));
    const isUnder = at > 0 && lastHeading === at - 1;
    const goesOn = isUnder && (pitchOf(lines[at - 1]!, line)! < 1.55 || ONLY_UNITS.test(text));
    if (
      goesOn ||
      apart.cells.filter((cell) => sizeIn(cell.text) ?? subjectIn(cell.text)).length > 1
    ) {
      [headingLines, lastHeading] = [goesOn ? [...headingLines, apart] : [apart], at];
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
  const { sizes, rows } = statedIn(unwrapped(lines));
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
    const hasSpacings = own.some(({ isLoad, values }) => !isLoad && values.length > 0);
    if (hasSpacings && !found.vehicle.axles[0]?.spacingToNextM) found.doubts.push('missing');
    found.lines.push(...own.map(({ line }) => line));
  }
  return vehicles;
}
