import { isBareMarker, type ConditionColumn } from '@otn/domain';
import type { Cell } from './sheet';

/** Lower-case letters and digits only, with each umlaut spelled one way. */
export const fold = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[äöü]/g, (umlaut) => `${umlaut.normalize('NFD')[0]}e`)
    .replace(/ß/g, 'ss')
    .replace(/[^\p{L}\d]/gu, '');

/**
 * Folded headings, the surest first. "Position" and "Entfernung" are left out on purpose: as often
 * as not they are a running number, or the distance from the row above.
 */
const HEADINGS: Record<ConditionColumn, string> = {
  text: 'auflagentext conditiontext wortlaut wording text fahrauflage fahrauflagen auflage auflagen condition conditions beschreibung description',
  category: 'category kategorie auflagenart art typ type kind',
  general: 'general allgemein',
  chainageM:
    'chainage metresfromstart metersfromstart meterabstart mabstart distancefromstart entfernungabstart entfernungvomstart fromstart abstart streckenmeter metres meters meter positionm fromm vonm startm beginnm',
  endChainageM: 'endchainage chainageend bismeter tometres tom bism endm endem',
  lat: 'lat latitude breitengrad geografischebreite',
  lon: 'lon lng long longitude laengengrad geografischelaenge',
  coordinates: 'coordinates koordinaten koordinate gps latlon latlng',
  roadMarker: 'roadmarker station stationierung',
  triggerBeforeM: 'triggerbefore trigger announcebefore lead vorlauf ansagevor vorwarnung',
  speedLimitKmh:
    'speedlimit speed hoechstgeschwindigkeit geschwindigkeit tempolimit tempo vmax kmh',
  sourcePage: 'sourcepage page seite pdfseite',
  language: 'language sprache',
};
/** What may follow a heading. With any other unit the column is not understood, and says so. */
const UNITS = ['', 'm', 'inm', 'meter', 'metres', 'kmh', 'inkmh', 'wgs84'];
const METRES = /met(er|re)|^mab|m$/;
const UNIT = /^(in)?(m|meter|metres|km|kmh|kmstd|grad|wgs84)$/;
const END = /^(von|bis|from|to)m?$/;
const KILOMETRES = /km(?!h)|kilomet/;

const KNOWN = new Map(
  Object.entries(HEADINGS).flatMap(([column, headings]) =>
    headings
      .split(' ')
      .flatMap((heading, rank) =>
        UNITS.map((unit) => [heading + unit, { column: column as ConditionColumn, rank }] as const),
      ),
  ),
);

/** "Meter ab Start von" and "Meter ab Start bis". */
function endOfDistance(heading: string) {
  const [, distance = '', to] = /^(.+?)(?:von|from|(bis|to))m?$/.exec(heading) ?? [];
  const match = KNOWN.get(distance);
  if (match?.column !== 'chainageM') return undefined;
  return to ? { ...match, column: 'endChainageM' as const } : match;
}

/** Which cell of a row holds which column, if these cells are its headings. */
export function columnsOf(cells: readonly unknown[]): Map<ConditionColumn, number> {
  const matches = cells.flatMap((cell, index) => {
    if (typeof cell !== 'string' || cell.length > 60) return [];
    const heading = fold(cell);
    const match = KILOMETRES.test(heading)
      ? { column: 'roadMarker' as const, rank: 0 }
      : (KNOWN.get(heading) ?? endOfDistance(heading));
    return match ? { ...match, index } : [];
  });
  // Of two columns for one value, the later entry of the map wins: the surer, then the left one.
  matches.sort((a, b) => b.rank - a.rank || b.index - a.index);
  return new Map(matches.map(({ column, index }) => [column, index]));
}

/** The headings with the units or the "von" and "bis" of the row under them, if that row holds nothing else. */
export function withUnits(headings: Cell[], below: Cell[] = []): Cell[] | undefined {
  // A heading that is merged over both rows stands in both.
  const units = below.map((cell, index) => (cell === headings[index] ? '' : String(cell)));
  const stated = units.map(fold).filter(Boolean);
  if (stated.length === 0 || !stated.every((unit) => UNIT.test(unit) || END.test(unit)))
    return undefined;
  return Array.from({ length: Math.max(headings.length, units.length) }, (_, index) => {
    const unit = units[index] ?? '';
    // A heading that is merged sideways stands only over its first column.
    const heading = headings[index] || (END.test(fold(unit)) && headings[index - 1]) || '';
    return `${heading} ${unit}`.trim();
  });
}

export const saysMetres = (heading: Cell = '') => METRES.test(fold(String(heading)));

/** Under a heading that names no unit, one "43,2" shows that the whole column is in kilometres. */
export function holdsKilometres(heading: Cell, cells: readonly (Cell | undefined)[]): boolean {
  const isMarker = (cell?: Cell) =>
    typeof cell === 'number' ? cell < 1000 && !Number.isInteger(cell) : isBareMarker(cell ?? '');
  return !saysMetres(heading) && cells.some(isMarker);
}
