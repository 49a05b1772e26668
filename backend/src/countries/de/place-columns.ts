import type { PlaceColumns } from '../stated-permit.types';
import { meaningOf } from './permit/labels';
import { statementOfFields } from './permit/pieces';

/** An office that works in English heads its own table so. */
const ENGLISH: [RegExp, string][] = [
  [/^road( ?(number|no\.?))?$/i, 'Straße'],
  [/^(place|location|section)$/i, 'Lage'],
  [/^(structure|bridge)( ?(number|no\.?))?$/i, 'Bauwerk'],
  [/^(route ?)?part$/i, 'Fahrtwegteil'],
  [/^(road ?marker|kilomet(re|er)s?|(from km|km from))$/i, 'km'],
  [/^(to km|km to)$/i, 'bis km'],
  [/^(from|ab)$/i, 'von'],
  [/^to$/i, 'bis'],
];
/** As often as not a running number, and a kind of obstacle. Neither places anything. */
const UNCLEAR = /^(position|art)$/i;

/** The columns of a table that say where a condition holds, under the headings of a permit's own. */
export function placeColumns(headings: string[]): PlaceColumns {
  const columns = headings.flatMap((heading, index) => {
    const label = ENGLISH.find(([pattern]) => pattern.test(heading.trim()))?.[1] ?? heading.trim();
    const role = UNCLEAR.test(label) ? undefined : meaningOf(label)?.role;
    return role === 'road' || role === 'place' || role === 'part' ? { label, index, role } : [];
  });
  return {
    indexes: columns.map(({ index }) => index),
    ofParts: columns.flatMap(({ index, role }) => (role === 'part' ? index : [])),
    read(cells) {
      const fields = columns.map(({ label, index }) => ({
        label,
        value: cells[index]?.normalize('NFKC').trim() ?? '',
      }));
      const { place, parts } = statementOfFields(fields.filter(({ value }) => value));
      return { placeWords: place, parts: parts?.map((label) => label.replace(',', '.')) };
    },
  };
}
