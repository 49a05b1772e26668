import { daysFromEaster, daysFromOrthodoxEaster } from './calendar';
import { wallDate, wallWeekday } from './wall-clock';

/*
 * A holiday is `MM-DD`; `E1` or `O-2`, the days from Western or Orthodox Easter Sunday; or
 * `1:05-01:05-07`, a weekday (1 is Monday) between two dates.
 */
interface Holidays {
  everywhere: string;
  /** Kept only in some of the country's states, which the route does not tell. */
  regional?: string;
}

const NATIONAL: Record<string, string> = {
  Amsterdam: '01-01 E0 E1 04-27 6:04-26:04-26 E39 E49 E50 12-25 12-26',
  Athens: '01-01 01-06 O-48 03-25 O-2 O0 O1 05-01 O49 O50 08-15 10-28 12-25 12-26',
  Belgrade:
    '01-01 01-02 1:01-03:01-03 2:01-03:01-03 01-07 02-15 02-16 1:02-17:02-17 2:02-17:02-17 O-2 O0 O1 05-01 05-02 1:05-03:05-03 2:05-03:05-03 11-11 1:11-12:11-12',
  Berlin: '01-01 E-2 E1 05-01 E39 E50 10-03 12-25 12-26',
  Bratislava: '01-01 01-06 E-2 E1 05-01 07-05 08-29 11-01 12-24 12-25 12-26',
  Brussels: '01-01 E1 05-01 E39 E50 07-21 08-15 11-01 11-11 12-25',
  Bucharest:
    '01-01 01-02 01-06 01-07 01-24 O-2 O0 O1 05-01 06-01 O49 O50 08-15 11-30 12-01 12-25 12-26',
  Budapest: '01-01 03-15 E-2 E0 E1 05-01 E49 E50 08-20 10-23 11-01 12-25 12-26',
  Copenhagen: '01-01 E-3 E-2 E0 E1 E39 E49 E50 12-25 12-26',
  Dublin:
    '01-01 5:02-01:02-01 1:02-01:02-03 1:02-05:02-07 03-17 E1 1:05-01:05-07 1:06-01:06-07 1:08-01:08-07 1:10-25:10-31 12-25 12-26',
  Helsinki: '01-01 01-06 E-2 E0 E1 05-01 E39 E49 6:06-20:06-26 6:10-31:11-06 12-06 12-25 12-26',
  Lisbon: '01-01 E-2 E0 04-25 05-01 E60 06-10 08-15 10-05 11-01 12-01 12-08 12-25',
  Ljubljana: '01-01 01-02 02-08 E0 E1 04-27 05-01 05-02 E49 06-25 08-15 10-31 11-01 12-25 12-26',
  London:
    '01-01 1:01-02:01-03 E-2 E1 1:05-01:05-07 1:05-25:05-31 12-25 12-26 1:12-27:12-28 2:12-27:12-28',
  Luxembourg: '01-01 E1 05-01 05-09 E39 E50 06-23 08-15 11-01 12-25 12-26',
  Madrid: '01-01 01-06 E-2 05-01 08-15 10-12 11-01 12-06 12-08 12-25 1:12-26:12-26',
  Oslo: '01-01 E-3 E-2 E0 E1 05-01 05-17 E39 E49 E50 12-25 12-26',
  Paris: '01-01 E1 05-01 05-08 E39 E50 07-14 08-15 11-01 11-11 12-25',
  Prague: '01-01 E-2 E1 05-01 05-08 07-05 07-06 09-28 10-28 11-17 12-24 12-25 12-26',
  Riga: '01-01 E-2 E0 E1 05-01 05-04 1:05-05:05-06 06-23 06-24 11-18 1:11-19:11-20 12-24 12-25 12-26 12-31',
  Rome: '01-01 01-06 E0 E1 04-25 05-01 06-02 08-15 10-04 11-01 12-08 12-25 12-26',
  Sofia: '01-01 03-03 O-2 O0 O1 05-01 05-06 05-24 09-06 09-22 12-24 12-25',
  Stockholm: '01-01 01-06 E-2 E0 E1 05-01 E39 E49 06-06 6:06-20:06-26 6:10-31:11-06 12-25 12-26',
  Tallinn: '01-01 02-24 E-2 E0 05-01 E49 06-23 06-24 08-20 12-24 12-25 12-26',
  Vienna: '01-01 01-06 E1 05-01 E39 E50 E60 08-15 10-26 11-01 12-08 12-25 12-26',
  Vilnius: '01-01 02-16 03-11 E0 E1 05-01 06-24 07-06 08-15 11-01 11-02 12-24 12-25 12-26',
  Warsaw: '01-01 01-06 E0 E1 05-01 05-03 E49 E60 08-15 11-01 11-11 12-24 12-25 12-26',
  Zagreb: '01-01 01-06 E0 E1 05-01 05-30 E60 06-22 08-05 08-15 11-01 11-18 12-25 12-26',
  Zurich: '01-01 E-2 E0 E1 E39 E49 E50 08-01 7:09-15:09-21 12-25 12-26',
};

const REGIONAL: Record<string, string> = {
  // Those on which lorries are banned.
  Berlin: 'E60 10-31 11-01',
  London: '01-02 03-17 07-12 1:08-01:08-07 1:08-25:08-31 11-30',
  Madrid: '03-19 E-3 E1 E60 06-24 07-25 09-11 12-26',
  Paris: 'E-2 12-26',
  Rome: 'E50',
  Zurich: '01-02 01-06 03-19 05-01 E60 08-15 11-01 12-08',
};

const ELSEWHERE: Holidays = {
  everywhere: '01-01',
  regional: '01-07 E-2 E1 O-2 O1 05-01 E39 E50 O50 12-25 12-26',
};

function holidaysIn(timeZone: string): Holidays {
  const city = timeZone.replace('Europe/', '');
  const everywhere = NATIONAL[city];
  return everywhere ? { everywhere, regional: REGIONAL[city] } : ELSEWHERE;
}

export function holidayOn(timeZone: string, dayMs: number): keyof Holidays | null {
  const date = wallDate(dayMs).slice(5);
  const names = [date, `E${daysFromEaster(dayMs)}`, `O${daysFromOrthodoxEaster(dayMs)}`];
  const isToday = (holiday: string) => {
    const [name, from, to] = holiday.split(':');
    if (!from || !to) return names.includes(holiday);
    return Number(name) === wallWeekday(dayMs) && from <= date && date <= to;
  };
  const { everywhere, regional } = holidaysIn(timeZone);
  if (everywhere.split(' ').some(isToday)) return 'everywhere';
  return regional?.split(' ').some(isToday) ? 'regional' : null;
}
