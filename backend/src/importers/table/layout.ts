import { LIMITS, parseDay, type ConditionColumn } from '@otn/domain';
import type { Country } from '../../countries/stated-permit.types';
import { bareEnds, isFigure } from './ends';
import { columnsOf, holdsKilometres, saysMetres } from './headings';
import type { RowCells } from './row';
import { isSpoilt, type Cell } from './sheet';

/** A German spreadsheet makes the first of February of a typed "1.2". */
function partLabel(text: string) {
  const day = parseDay(text) ?? parseDay(`${text} 2000`);
  return day ? day.split('-').slice(1).reverse().map(Number).join('.') : text;
}

/** What each column holds, by its heading and, where that leaves it open, by its cells. */
export function layoutOf(headings: Cell[], rows: Cell[][], country: Country) {
  const columns = columnsOf(headings);
  const distance = columns.get('chainageM') ?? -1;
  const distances = rows.map((cells) => cells[distance]);
  if (holdsKilometres(headings[distance] ?? '', distances)) {
    columns.delete('chainageM');
    columns.delete('endChainageM');
    if (!columns.has('roadMarker')) columns.set('roadMarker', distance);
  }

  const { from, to, unit: ofFigures } = bareEnds(headings, rows);
  // A "Bis" alone ends what the column before it begins.
  const ofStart = columns.has('chainageM')
    ? 'metres'
    : columns.has('roadMarker')
      ? 'km'
      : undefined;
  const unit = from < 0 && ofStart && ofFigures && ofFigures !== 'times' ? ofStart : ofFigures;
  const ends = [from, to].filter((index) => index >= 0);
  const taken = new Set(columns.values());
  taken.delete(columns.get('roadMarker')!);
  if (unit === 'times') for (const index of ends) taken.add(index);
  const places = country.placeColumns(
    headings.map((heading, index) => (taken.has(index) ? '' : String(heading))),
  );
  const areDistances = unit === 'metres' || unit === 'unknown';
  if (areDistances && from >= 0 && !columns.has('chainageM')) columns.set('chainageM', from);
  if (areDistances && to >= 0 && !columns.has('endChainageM')) columns.set('endChainageM', to);

  function metresIn(column: ConditionColumn) {
    const index = columns.get(column) ?? -1;
    if (ends.includes(index)) return unit === 'metres' ? 'stated' : 'unknown';
    return column === 'triggerBeforeM' || saysMetres(headings[index]) ? 'stated' : 'likely';
  }

  function read(cells: Cell[]): RowCells {
    const words = cells.map((cell) => String(cell).trim());
    const values = [...cells];
    for (const index of ends) {
      if (isFigure(words[index] ?? '')) words[index] = unit === 'km' ? `km ${words[index]}` : '';
      else if (!isSpoilt(words[index] ?? '')) values[index] = '';
    }
    for (const index of places.ofParts) words[index] = partLabel(words[index] ?? '');
    const { placeWords, parts } = places.read(words);
    return {
      cellOf: (column) => values[columns.get(column) ?? -1] ?? '',
      metresIn,
      named: {
        ...(placeWords && { placeWords: placeWords.slice(0, LIMITS.conditionChars) }),
        ...(parts?.length && { parts }),
      },
      spoiltPlace: places.indexes.map((index) => words[index] ?? '').find(isSpoilt),
    };
  }
  return { used: [...columns.values(), ...places.indexes], read };
}
