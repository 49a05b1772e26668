import {
  conditionSchema,
  latLonSchema,
  LIMITS,
  parseAngle,
  parseCoordinates,
  parseDecimal,
  parseMetres,
  parseSpeed,
  type CellProblem,
  type ConditionCategory,
  type ConditionColumn,
  type ConditionRow,
} from '@otn/domain';
import type { ZodType } from 'zod';
import { fold } from './headings';
import { isFormulaError, type Cell } from './sheet';

/** Folded words for each meaning. */
const CATEGORIES: Record<ConditionCategory | 'general', string> = {
  speed: 'speed speedlimit geschwindigkeit tempo tempolimit',
  lane: 'lane spur fahrspur fahrstreifen',
  bridge: 'bridge bruecke bauwerk bw',
  escort: 'escort police begleitung begleitfahrzeug polizei polizeibegleitung',
  stop: 'stop stopp halt anhalten',
  other: 'other sonstige sonstiges andere',
  general: 'general allgemein',
};
const ANSWERS = { yes: 'yes y ja j x 1 true wahr', no: 'no n nein 0 false falsch' };
const LANGUAGES = { de: 'german deutsch', en: 'english englisch' };
/** What people write in a cell that they mean to leave empty. */
const NOTHING = /^(\p{Pd}*|n\/?a|null|k\. ?a\.)$/iu;

const meaningOf = <Meaning extends string>(words: Record<Meaning, string>, text: string) =>
  (Object.keys(words) as Meaning[]).find((key) => words[key].split(' ').includes(fold(text)));

/** What a row's cells mean, as the headings and the other rows show it. */
export interface RowCells {
  cellOf(column: ConditionColumn): Cell;
  /** `likely`: the heading names a distance but no unit. `unknown`: it may as well be a road's kilometre. */
  metresIn(column: ConditionColumn): 'stated' | 'likely' | 'unknown';
  named: Pick<ConditionRow, 'placeWords' | 'parts'>;
  /** A cell among the words for the place that holds an error or a date. */
  spoiltPlace?: string;
}

/** Reads one row. A cell that cannot be taken for certain is left out and named in `problems`. */
export function readRow(
  row: number,
  { cellOf, metresIn, named, spoiltPlace }: RowCells,
): ConditionRow {
  const problems: CellProblem[] = [];
  const textOf = (column: ConditionColumn) => String(cellOf(column)).trim();
  const isEmpty = (column: ConditionColumn) => NOTHING.test(textOf(column));
  const refuse = (column: ConditionColumn, code: CellProblem['code']) =>
    void problems.push({ column, code, value: textOf(column).slice(0, 80) });

  function read<Value>(column: ConditionColumn, parse: (text: string) => Value | null | undefined) {
    if (isEmpty(column)) return undefined;
    const text = textOf(column);
    return (isFormulaError(text) ? undefined : parse(text)) ?? refuse(column, 'unreadable');
  }
  function checked(column: ConditionColumn, schema: ZodType, value: number | undefined) {
    if (Number.isNaN(value)) return refuse(column, 'unreadable');
    return value === undefined || schema.safeParse(value).success
      ? value
      : refuse(column, 'outOfRange');
  }
  function metres(column: 'chainageM' | 'endChainageM' | 'triggerBeforeM') {
    if (metresIn(column) === 'unknown' && !isEmpty(column)) return refuse(column, 'ambiguousUnit');
    const cell = cellOf(column);
    const typed =
      typeof cell === 'number'
        ? { metres: cell }
        : read(column, (text) => parseMetres(text, metresIn(column) === 'stated'));
    if (typed && 'problem' in typed) return refuse(column, typed.problem);
    return checked(column, conditionSchema.shape[column], typed?.metres);
  }
  const decimal = (column: 'speedLimitKmh' | 'sourcePage', parse: (text: string) => number) =>
    checked(column, conditionSchema.shape[column], read(column, parse));
  function place() {
    if (isEmpty('lat') && isEmpty('lon')) return read('coordinates', parseCoordinates);
    const [lat, lon] = (['lat', 'lon'] as const).map((axis) =>
      isEmpty(axis)
        ? refuse(axis, 'missing')
        : checked(axis, latLonSchema.shape[axis], parseAngle(textOf(axis), axis)),
    );
    return lat === undefined || lon === undefined ? undefined : { lat, lon };
  }

  let text = textOf('text').replace(/\r\n?/g, '\n').normalize();
  if (!text) refuse('text', 'missing');
  if (isFormulaError(text)) text = refuse('text', 'unreadable') ?? '';
  if (text.length > LIMITS.conditionChars) text = refuse('text', 'tooLong') ?? '';

  const chainageM = metres('chainageM');
  let endChainageM = metres('endChainageM');
  if (endChainageM !== undefined && endChainageM < (chainageM ?? 0)) {
    endChainageM = refuse('endChainageM', 'endBeforeStart');
  }
  const position = place();
  if (spoiltPlace) problems.push({ column: 'coordinates', code: 'unreadable', value: spoiltPlace });
  const marker = problems.find(
    ({ column, code }) => column === 'chainageM' && code === 'roadMarker',
  );

  // A general condition is never announced on the road, so any hint of a place rules it out.
  const category = read('category', (word) => meaningOf(CATEGORIES, word)) ?? 'other';
  const saysGeneral = read('general', (word) => meaningOf(ANSWERS, word)) === 'yes';
  const hasPlace =
    named.placeWords !== undefined ||
    (chainageM !== 0 && !isEmpty('chainageM')) ||
    !(['endChainageM', 'lat', 'lon', 'coordinates', 'roadMarker'] as const).every(isEmpty);
  if (saysGeneral && hasPlace) refuse('general', 'generalWithPlace');
  const general = (saysGeneral || category === 'general') && !hasPlace;

  return {
    row,
    text,
    category: category === 'general' ? 'other' : category,
    general,
    ...named,
    ...(!general && { chainageM, endChainageM, position }),
    roadMarker: read('roadMarker', (typed) => typed.slice(0, LIMITS.lineChars)) ?? marker?.value,
    triggerBeforeM: metres('triggerBeforeM'),
    speedLimitKmh: decimal('speedLimitKmh', parseSpeed),
    sourcePage: decimal('sourcePage', (page) =>
      parseDecimal(page.replace(/^(seite|page|[sp]\.)/i, '')),
    ),
    language: read(
      'language',
      (word) =>
        meaningOf(LANGUAGES, word) ?? /^([a-z]{2})([-_]\w+)?$/.exec(word.toLowerCase())?.[1],
    ),
    problems,
  };
}
