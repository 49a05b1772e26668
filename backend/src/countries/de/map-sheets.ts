import type { Bounds } from '../../geo/roads';

/** Germany's 1:25,000 sheets are 6′ by 10′, counted in rows from 55°54′ N and columns from 5°50′ E. */
const FIRST = { north: 55.9, west: 5 + 50 / 60 };
const SIZE = { lat: 6 / 60, lon: 10 / 60 };

/** The sheet that the first four digits of a structure's or network node's number name. */
export function sheetOf(number: string): Bounds {
  const north = FIRST.north - SIZE.lat * (Number(number.slice(0, 2)) - 1);
  const west = FIRST.west + SIZE.lon * (Number(number.slice(2, 4)) - 1);
  return { north, south: north - SIZE.lat, west, east: west + SIZE.lon };
}

/** All that a road between nodes on these sheets may cross. */
export const sheetsSpanning = (sheets: Bounds[]): Bounds => ({
  north: Math.max(...sheets.map(({ north }) => north)),
  south: Math.min(...sheets.map(({ south }) => south)),
  west: Math.min(...sheets.map(({ west }) => west)),
  east: Math.max(...sheets.map(({ east }) => east)),
});
