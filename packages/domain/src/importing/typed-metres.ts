export type TypedMetres =
  { metres: number } | { problem: 'roadMarker' | 'ambiguousNumber' | 'unreadable' };

/** "km 43,2", "43,2 km", "BAB-km 43.2", or a surveyor's "43+200". */
const ROAD_MARKER = /km|kilomet|\d\s*\+\s*\d{3}/i;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** "43,2" with no unit is how a road marker is copied, and not how anybody states 43 metres. */
export const isBareMarker = (typed: string) => /^\s*\d{1,3}[.,]\d\d?\s*$/.test(typed);

const UNIT = / ?(m|meters?|metres?)$/i;

/**
 * A distance along a route as people type it: "1250", "1 250 m", "1.250,5" or "1,250.5". No permit
 * gives millimetres, so "1.250" is in doubt only where it could be kilometres.
 * @param isMetres the unit is stated elsewhere, as in a column's heading
 */
export function parseMetres(typed: string, isMetres = false): TypedMetres {
  if (ROAD_MARKER.test(typed)) return { problem: 'roadMarker' };
  const written = typed.normalize('NFKC').replace(/’/g, "'").trim();
  const text = written.replace(UNIT, '');
  if (ONE_GROUP.test(written) && !isMetres) return { problem: 'ambiguousNumber' };
  const separator = GROUPED.exec(text)?.[1];
  const plain = (separator ? text.split(separator).join('') : text).replace(',', '.');
  return /^\+?\d+(\.\d+)?$/.test(plain) ? { metres: Number(plain) } : { problem: 'unreadable' };
}
