import type { Line } from '@otn/domain/pages';
import { meaningOf, type Field } from './labels';
import {
  couldBePlace,
  endsSentence,
  hasLocator,
  hasMeasure,
  hasPlace,
  hasPlaceSign,
  hasRoad,
  isInBrackets,
  labelsIn,
  partsIn,
} from './vocabulary';

/** Words sorted into where and what. Either may be empty, and is then taken from the neighbours. */
export interface Statement {
  parts?: string[];
  place: string;
  text: string;
}

/** A row, a filled-in block or a paragraph of the permit. */
export interface Piece extends Statement {
  lines: Line[];
  /** How it is set off from the piece before: not at all, by space, or by a bullet or number. */
  opening: 'tight' | 'spaced' | 'bullet' | 'number';
  /** The number before it, which may be a route part's label. */
  number?: string;
}

export const joinPlace = (...words: string[]) => words.filter(Boolean).join(', ');

const DELIMITER =
  /\s*(?::\s|[|;]\s|\s(?:\/(?! \d)|->|→)\s|\.\s(?=\p{Lu})|(?<!\d[A-Z]?)\s[–-]\s|\s[–-]\s(?!\d+,\d|\d{7}|km |NK )|,\s)\s*/gu;
export const OPENS_SENTENCE = /^(?:Auf|An|Ab|Bei|In|Im|Vor|Von|Zwischen|Die|Das|Der) /;
const BARE_PART = /^(?:[[(](\d+\.\d+)[\])]|(\d+\.\d+)[:;,]) /;
const NO_PLACE =
  /^(?:achtung|hinweis|auflage|wichtig|anmerkung|bemerkung|ausnahme|ansprech|kontakt|tel)/i;
const tidy = (place: string) =>
  place
    .replace(/\s*\|(?:\s*[–-]?\s*\|)*\s*/g, ', ')
    .replace(/(?<=\d|^\p{Lu}[^,]*) \/ /gu, ', ')
    .replace(/\(\s*\)|[\s,;]+(?=\))/, '')
    .replace(/^[\s,:;–-]+|[\s,:;–-]+$/g, '');

/** Where the words that only locate end, and where the rest begins. */
function endOfPlace(words: string): [end: number, rest: number] | undefined {
  let from = 0;
  let isPlain = true;
  let atComma: [number, number] | undefined;
  let atOther: typeof atComma;
  for (const { 0: delimiter, index } of [
    ...words.matchAll(DELIMITER),
    { 0: '', index: words.length },
  ]) {
    if (delimiter.startsWith('.') && !endsSentence(words.slice(0, index + 1))) continue;
    const segment = words.slice(from, index);
    // A lone noun after the place, such as "Warnblinklicht.", is what the driver has to do.
    const isOrder = from > 0 && /\p{L}{3}/u.test(segment) && !hasPlaceSign(segment);
    const follows = words.slice(0, from).includes(':') || (!delimiter && endsSentence(segment));
    const isCode = follows && /^\d{1,3}[A-Z]?$/.test(segment) && /[–-]/.test(delimiter);
    if (!couldBePlace(segment) || (isOrder && follows) || isCode) break;
    from = index + delimiter.length;
    isPlain &&= hasPlaceSign(segment) || !/\p{L}{3}/u.test(segment);
    if (isInBrackets(words.slice(0, index))) continue;
    if (!delimiter.includes(',')) atOther = [index, from];
    else if (isPlain && !OPENS_SENTENCE.test(words)) atComma = [index, from];
  }
  return atOther ?? atComma;
}

function withoutParts(place: string) {
  const named = partsIn(place);
  return tidy(
    named ? named.before.replace(/\b(?:im|für|zum) $/i, '') + named.after : place,
  ).replace(/^Auflage \d+ ?: /, '');
}

/** The place alone, where it follows a condition's number or stands in brackets after the order. */
function placeSetOffIn(words: string) {
  const cited = /^(?:RGST-)?Auflage \d+(?: \(.*?\))?[:.]? (.+)/.exec(words)?.[1];
  if (cited) return statementOf(cited).place || undefined;
  const [, order = '', place = ''] = /^(.+) \(([^()]+)\)\.?$/.exec(words) ?? [];
  return hasPlace(place) && couldBePlace(place) && !hasPlace(order) ? place : undefined;
}

/** "A6, km 5: Alleinfahrt" in two. A sentence that has its place in it stays whole, and is both. */
export function statementOf(all: string): Statement {
  const words = all.replace(BARE_PART, 'Teil $1$2: ');
  const named = partsIn(words);
  const opensWithPart =
    named &&
    /^(?:\(|zu[mr]? |für |im )?$/i.test(named.before) &&
    !(named.before && /^ \p{Ll}/u.test(named.after));
  const rest = opensWithPart
    ? named.after.replace(/^(?:\W*(?:Last|Leer)fahrt)?[\s),:;|/–-]*/, '')
    : words;
  const [end, start] = endOfPlace(rest) ?? [0, 0];
  const prefix = rest.slice(0, end);
  const isName = rest.slice(end, start).includes(':') && /^\p{Lu}\D+$/u.test(prefix);
  const isPlace = hasPlace(prefix) || (isName && !NO_PLACE.test(prefix));
  const text = isPlace ? rest.slice(start) : rest;
  const isInText = isPlace ? hasLocator(text) && !hasLocator(prefix) : hasPlace(text);
  const place = isInText ? (placeSetOffIn(rest) ?? rest) : isPlace ? prefix : '';
  return {
    parts: named?.labels,
    place: withoutParts(place),
    text: isInText && rest[end] === ',' ? rest : text,
  };
}

/** A paragraph's statements. A sentence begins a new one if it and the one before each have a place and an order. */
export function statementsOf(paragraph: string): Statement[] {
  const groups: string[] = [];
  let sentence = '';
  const pieces = paragraph.split(/(?<=[.!;]) (?:\(?\d\d?\) )?(?=\p{Lu}|\d+\.\d+ )/u);
  pieces.forEach((piece, index) => {
    sentence = sentence ? `${sentence} ${piece}` : piece;
    const isEnd = endsSentence(piece) || (piece.endsWith(';') && hasMeasure(sentence));
    if ((!isEnd || isInBrackets(sentence)) && index < pieces.length - 1) return;
    const last = groups.at(-1) ?? '';
    const opensNext = hasLocator(sentence) && hasPlace(last) && index < pieces.length - 1;
    const isOwn = hasPlace(sentence) && (opensNext || !couldBePlace(sentence));
    const isIntroduction = last.endsWith(':') || couldBePlace(last);
    if (!last || (isOwn && !isIntroduction)) groups.push(sentence);
    else groups[groups.length - 1] = `${last} ${sentence}`;
    sentence = '';
  });
  const statements = groups.map(statementOf);
  // A part that opens the paragraph holds for all of it.
  const opening = partsIn(paragraph)?.before === '' ? statements[0]!.parts : undefined;
  return statements.map((each) => ({ ...each, parts: each.parts ?? opening }));
}

const NOTHING = /^(?:[–—./-]*|k\. ?A\.|entfällt)$/;
const PART_AND_ROAD = /^\d\d?\.\d\d? (?=\p{Lu})/u;
const TICK = /^(?:x|ja|[✓✔☒☑])$/i;
const PART_LABELS = /^\d{1,2}\.\d{1,2}(?:(?:, ?| und |\/)\d+\.\d+)*(?:\W+(?:Last|Leer)\w*\)?)?$/;

/** What a value is under a heading that says nothing, or under none. */
function guessRole(value: string, hasText: boolean) {
  if (PART_LABELS.test(value) || partsIn(value)?.before === '') return 'part';
  if (/^\d{1,4}[.)]?$/.test(value) && !hasText) return 'number';
  return couldBePlace(value) && (hasPlaceSign(value) || !endsSentence(value)) ? 'place' : 'text';
}

function placeValue(value: string, prefix = /^\d+,\d{3}\b/.test(value) ? 'km' : '') {
  if (prefix === 'von' || prefix === 'bis') {
    return /^\d{1,3}(?:[.,]\d+)?$/.test(value) ? `${prefix} km ${value}` : `${prefix} ${value}`;
  }
  // A spreadsheet may have grouped the digits of a structure's or a node's number.
  if (/BW|NK/.test(prefix) && /^\d([., ])\d{3}\1\d{3}$/.test(value))
    return `${prefix} ${value.replace(/\D/g, '')}`;
  const isBare = prefix === 'FR' ? !/^(?:FR|Ri)/.test(value) : /^\d/.test(value);
  return prefix && isBare ? `${prefix} ${value}` : value;
}

const NEAR_ENDS: Record<string, string> = { 'bis km': 'km', 'nach NK': 'von NK', bis: 'von' };

/** Each far end directly after its near one, wherever their columns stand. */
function withEndsPaired(fields: Field[]) {
  const prefixes = fields.map(({ label }) => meaningOf(label)?.prefix ?? '');
  const rankOf = (at: number) => {
    const near = prefixes.indexOf(NEAR_ENDS[prefixes[at]!]!);
    return near < 0 ? at : near + 0.5;
  };
  return [...fields.keys()].sort((a, b) => rankOf(a) - rankOf(b)).map((at) => fields[at]!);
}

/** A row of a table, or a block of labelled fields. */
export function statementOfFields(fields: Field[]): Statement {
  const hasText = fields.some(({ label }) => meaningOf(label)?.role === 'text');
  const found = { number: [], aside: [], part: [], road: [], place: [], text: [] } as Record<
    string,
    string[]
  >;
  for (const { label, value } of withEndsPaired(fields)) {
    if (NOTHING.test(value)) continue;
    const meaning = meaningOf(label);
    // "Geschwindigkeit [km/h]" over a bare "5".
    const [, name, unit = ''] = /^(.*?)(?: ?[[(](.+)[\])])?$/.exec(label)!;
    const isOrder = !meaning && hasMeasure(label);
    const role = isOrder ? 'text' : (meaning?.role ?? guessRole(value, hasText));
    if (isOrder && /^(?:nein|☐)$/i.test(value)) continue;
    if (isOrder)
      found.text!.push(TICK.test(value) ? `${name}.` : `${name}: ${value} ${unit}`.trim());
    else if (role === 'part' && !/\d/.test(value)) continue;
    else if (role === 'part' && hasPlace(value)) found.place!.push(value);
    // Set flush right, a part's label touches the road beside it.
    else if (role === 'road' && PART_AND_ROAD.test(value)) {
      found.part!.push(value.split(' ')[0]!);
      found.road!.push(value.replace(PART_AND_ROAD, ''));
    } else found[role]!.push(role === 'place' ? placeValue(value, meaning?.prefix) : value);
  }
  const stated = joinPlace(...found.road!, ...found.place!).replace(/, (?=bis |nach )/g, ' ');
  // An order without a label of its own has run into the last field.
  const words = found.text!.join(' ') || (hasMeasure(stated) ? stated : '');
  const place = withoutParts(stated);
  const labels = labelsIn(found.part!.join(' '));
  const inText = statementOf(words);
  const addsPlace = hasLocator(stated)
    ? inText.text !== words && hasPlace(inText.place)
    : hasLocator(inText.place) || (!stated && hasRoad(inText.place));
  return {
    parts: labels.length > 0 ? labels : (partsIn(stated)?.labels ?? inText.parts),
    place: addsPlace ? joinPlace(place, inText.place) : place,
    text: addsPlace || !stated ? inText.text : words,
  };
}
