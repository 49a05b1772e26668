import { METRES_PER_MILE, METRES_PER_YARD, type Units } from '@otn/domain';

const BYTES_PER_MB = 1_000_000;

/** @param timeZone of times of day, by default the device's */
function createFormats(language: string, units: Units, timeZone?: string) {
  // English here is Europe's: the day before the month, and a 24-hour clock.
  const locale = language === 'en' ? 'en-GB' : language;
  const numbers = [0, 1, 2, 3].map(
    (maximumFractionDigits) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: '2-digit', minute: '2-digit', timeZone } as const;
  const days = new Intl.DateTimeFormat(locale, { ...date, timeZone: 'UTC' });
  const times = new Intl.DateTimeFormat(locale, clock);
  const dates = new Intl.DateTimeFormat(locale, { ...date, timeZone });
  const moments = new Intl.DateTimeFormat(locale, { ...date, ...clock });

  const number = (value: number, decimals: 0 | 1 | 2 | 3 = 0) => numbers[decimals]!.format(value);
  const withUnit = (value: number, unit: string, decimals?: 0 | 1 | 2 | 3) =>
    `${number(value, decimals)}\u00a0${unit}`;

  const day = (isoDay: string) => days.format(new Date(isoDay));

  function distance(metres: number) {
    const [short, shortUnit, long, longUnit] =
      units === 'metric'
        ? [metres, 'm', metres / 1000, 'km']
        : [metres / METRES_PER_YARD, 'yd', metres / METRES_PER_MILE, 'mi'];
    if (short < 999.5) return withUnit(short, shortUnit);
    return withUnit(long, longUnit, long < 100 ? 1 : 0);
  }

  return {
    language,
    locale,
    units,
    number,
    /** A way to drive, in the user's units. */
    distance,
    speed: (kmh: number) =>
      units === 'metric' ? withUnit(kmh, 'km/h') : withUnit((kmh * 1000) / METRES_PER_MILE, 'mph'),
    /** How far along a route a place is, more finely than a way to drive. */
    place: (chainageM: number) =>
      units === 'metric'
        ? withUnit(chainageM, 'm')
        : withUnit(chainageM / METRES_PER_MILE, 'mi', 2),
    /** Dimensions, which stay metric as the permit and road signs state them. */
    metres: (metres: number, decimals?: 0 | 1 | 2 | 3) => withUnit(metres, 'm', decimals),
    tonnes: (tonnes: number) => withUnit(tonnes, 't', 3),
    bytes: (bytes: number) =>
      bytes < BYTES_PER_MB
        ? withUnit(Math.ceil(bytes / 1000), 'kB')
        : withUnit(bytes / BYTES_PER_MB, 'MB', 1),
    /** A `YYYY-MM-DD` day, which is the same day in every time zone. */
    day,
    /** Empty for a draft that lacks one of its days. */
    validity: ({ validFrom, validTo }: Record<'validFrom' | 'validTo', string | null>) =>
      validFrom && validTo ? `${day(validFrom)} – ${day(validTo)}` : '',
    time: (at: string | number) => times.format(new Date(at)),
    /** With its date only where that is not the date of `since`. */
    timeSince(at: string, since: string) {
      const [moment, first] = [new Date(at), new Date(since)];
      return (dates.format(moment) === dates.format(first) ? times : moments).format(moment);
    },
    dateTime: (at: string | number) => moments.format(new Date(at)),
  };
}

export type Formats = ReturnType<typeof createFormats>;

const made: Record<string, Formats> = {};

export const formatsFor = (language: string, units: Units, timeZone?: string): Formats =>
  (made[`${language} ${units} ${timeZone}`] ??= createFormats(language, units, timeZone));
