import { parseDecimal } from '../rules/decimal';
import { latLonSchema, type LatLon } from '../schemas/common';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
/** Degrees, perhaps with minutes and seconds. */
const ANGLE = String.raw`([+-]?${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
/** O is the German "Ost". */
const SIDE = '([NSEOW])';
const BETWEEN = '(?: ?[,;/] ?| )';

/** Each gives a side, three parts of an angle and a side again, twice over. */
const PAIRS = [
  `()${ANGLE}()${BETWEEN}()${ANGLE}()`,
  `${SIDE} ?${ANGLE}()${BETWEEN}?${SIDE} ?${ANGLE}()`,
  `()${ANGLE} ?${SIDE}${BETWEEN}?()${ANGLE} ?${SIDE}`,
].map((pair) => new RegExp(`^${pair}$`));
const SINGLE = new RegExp(`^${SIDE}? ?${ANGLE} ?${SIDE}?$`);

const tidy = (typed: string) =>
  typed
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/''|[″”“]/g, '"')
    .replace(/−/g, '-')
    .replace(/[\s()[\]]+/g, ' ')
    .trim()
    .toUpperCase();

function angleOf([before, degrees = '', minutes = '0', seconds = '0', after]: string[]) {
  const side = before || after || '';
  const [min, sec] = [parseDecimal(minutes), parseDecimal(seconds)];
  const size = min < 60 && sec < 60 ? Math.abs(parseDecimal(degrees)) + min / 60 + sec / 3600 : NaN;
  const negative = degrees.startsWith('-') || /[SW]/.test(side);
  return { value: negative ? -size : size, side };
}

/** One latitude or longitude, such as "49,5112" or "11°16'48\"O", or NaN. */
export function parseAngle(typed: string, axis: keyof LatLon): number {
  const match = SINGLE.exec(tidy(typed));
  if (!match) return NaN;
  const { value, side } = angleOf(match.slice(1));
  return (axis === 'lat' ? 'NS' : 'EOW').includes(side) ? value : NaN;
}

/**
 * Coordinates as people type or paste them, latitude first unless letters say otherwise, or null:
 * "49.5112, 11.2803", "49,5112 11,2803", "N 49° 30.672' E 11° 16.818'".
 */
export function parseCoordinates(typed: string): LatLon | null {
  const text = tidy(typed);
  const match = PAIRS.map((pair) => pair.exec(text)).find(Boolean);
  if (!match) return null;
  // Whole numbers such as "12 14" or "43,2" are house numbers and road markers, not places.
  const hasFractions = [match[2], match[7]].every((degrees) => /[.,]/.test(degrees!));
  if (!hasFractions && !text.includes('°')) return null;
  const angles = [angleOf(match.slice(1, 6)), angleOf(match.slice(6))];
  const [lat, lon] = /[EOW]/.test(angles[0]!.side) ? angles.reverse() : angles;
  if (/[EOW]/.test(lat!.side) || /[NS]/.test(lon!.side)) return null;
  return latLonSchema.safeParse({ lat: lat!.value, lon: lon!.value }).data ?? null;
}
