export type TypedMetres =
  { metres: number } | { problem: 'roadMarker' | 'ambiguousNumber' | 'unreadable' };

/** "km 43,2", "43,2 km", "BAB-km 43.2", or a surveyor's "43+200". */
const ROAD_MARKER = /km|kilomet|\d\s*\+\s*\d{3}/i;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** "43,2" with no unit is how a road marker is copied, and not how anybody states 43 metres. */
export const isBareMarker = (typed: string) => /^\s*\d{1,3}[.,]\d\d?\s*$/.test(typed);

/** A distance along a route as people type it: "1250", "1 250 m", "1.250,5" or "1,250.5". */
export function parseMetres(typed: string): TypedMetres {
  if (ROAD_MARKER.test(typed)) return { problem: 'roadMarker' };
  const text = typed
    .normalize('NFKC')
    .replace(/’/g, "'")
    .trim()
    .replace(/ ?(m|meters?|metres?)$/i, '');
  if (ONE_GROUP.test(text)) return { problem: 'ambiguousNumber' };
  const separator = GROUPED.exec(text)?.[1];
  const plain = (separator ? text.split(separator).join('') : text).replace(',', '.');
  return /^\+?\d+(\.\d+)?$/.test(plain) ? { metres: Number(plain) } : { problem: 'unreadable' };
}
