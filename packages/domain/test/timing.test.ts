import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  type Condition,
  opensAt,
  outlookAt,
  timetableOf,
  timeWarning,
  type TimeWarning,
} from '../src';
import { proposeFromWords } from '../src/proposing';
import { holidayOn } from '../src/timing/holidays';
import { instantOf, wallTime } from '../src/timing/wall-clock';

const ZONE = 'Europe/Berlin';
const MINUTE = 60_000;
const NIGHTS = 'Montag bis Freitag, jeweils 22.00 Uhr bis 06.00 Uhr';
const at = (local: string, zone = ZONE) => instantOf(zone, Date.parse(`${local}Z`));
const local = (ms: number) => new Date(wallTime(ZONE, ms)).toISOString().slice(0, 16);

const condition = (text: string, place: Partial<Condition> = { general: true }) =>
  ({ id: text, text, chainageM: 0, ...proposeFromWords(text), ...place }) as Condition;

/** An hour of other roads, two of motorway, and another of other roads. */
const roadClasses = [
  { fromM: 0, toM: 40_000, motorway: false, speedKmh: 40 },
  { fromM: 40_000, toM: 200_000, motorway: true, speedKmh: 80 },
  { fromM: 200_000, toM: 240_000, motorway: false, speedKmh: 40 },
];
const timetable = (...conditions: (string | Condition)[]) =>
  timetableOf(
    {
      lengthM: 240_000,
      roadClasses,
      conditions: conditions.map((each) => (typeof each === 'string' ? condition(each) : each)),
    },
    ZONE,
  );
const isBarred = (text: string, time: string, atM = 0) =>
  outlookAt(timetable(text), atM, at(time)).barred !== null;

describe('the forecast', () => {
  const minutes = (table: ReturnType<typeof timetable>, atM = 0) =>
    outlookAt(table, atM, 0).arrivalMs / MINUTE;

  it('follows the roads, the limits and the halts', () => {
    expect(minutes(timetable())).toBeCloseTo(240);
    expect(minutes(timetable(), 120_000)).toBeCloseTo(120);
    expect(minutes(timetable('höchstens 40 km/h'))).toBeCloseTo(360);
    const bridge = condition('5 km/h', { chainageM: 50_000, endChainageM: 51_000 });
    expect(minutes(timetable(bridge))).toBeCloseTo(240 + 12 - 0.75);
    expect(minutes(timetable(condition('Ladung absenken', { chainageM: 900 })))).toBeCloseTo(245);
  });

  it('is rough where the roads are unknown, and both kinds of times hold there', () => {
    const conditions = [condition('Auflage 32')];
    const table = timetableOf({ lengthM: 100_000, roadClasses: [], conditions }, ZONE);
    expect([table.rough, timetable().rough]).toEqual([true, false]);
    expect(minutes(table)).toBeCloseTo(120);
    expect(outlookAt(table, 0, at('2027-01-11T07:00')).barred).not.toBeNull();
  });
});

describe('driving times', () => {
  it.each([
    ['2027-01-10T07:54', true],
    ['2027-01-11T03:00', true],
    ['2027-01-11T21:59', true],
    ['2027-01-11T22:00', false],
    ['2027-01-12T00:00', false],
    ['2027-01-12T05:59', false],
    ['2027-01-12T06:00', true],
    ['2027-01-16T05:00', false],
    ['2027-01-16T23:00', true],
  ])('weekday nights at %s', (time, barred) => expect(isBarred(NIGHTS, time)).toBe(barred));

  it('name the opening, and what a departure then would meet', () => {
    const table = timetable(NIGHTS);
    const opensMs = opensAt(table, 0, at('2027-01-10T07:54'));
    const { arrivalMs, closing } = outlookAt(table, 0, opensMs);
    expect([opensMs, arrivalMs, closing!.atMs].map(local)).toEqual([
      '2027-01-11T22:00',
      '2027-01-12T02:00',
      '2027-01-12T06:00',
    ]);
    expect(closing!.overrun).toBe(false);
    expect(outlookAt(table, 0, at('2027-01-12T02:01')).closing!.overrun).toBe(true);
  });

  it.each([
    ['summer time', '2027-03-27T22:00', 7],
    ['winter time', '2027-10-30T22:00', 9],
  ])('follow the clocks into %s', (_, evening, hours) => {
    const { closing } = outlookAt(timetable('Täglich 22-6 Uhr'), 0, at(evening));
    expect(closing!.atMs - at(evening)).toBe(hours * 60 * MINUTE);
  });

  it("go by the permit's zone", () => {
    const nowMs = Date.parse('2027-01-11T21:30Z');
    const route = { lengthM: 1000, roadClasses: [], conditions: [condition(NIGHTS)] };
    expect(outlookAt(timetableOf(route, ZONE), 0, nowMs).barred).toBeNull();
    expect(outlookAt(timetableOf(route, 'Europe/Lisbon'), 0, nowMs).barred).not.toBeNull();
  });

  it('hold only on their kind of road, or on their stretch', () => {
    expect(isBarred('Auflage 32', '2027-01-11T07:00')).toBe(false);
    expect(isBarred('Auflage 32', '2027-01-11T07:00', 50_000)).toBe(true);
    const reached = outlookAt(timetable('Auflage 32'), 0, at('2027-01-11T07:00')).closing!;
    expect([reached.atMs, reached.untilMs].map(local)).toEqual([
      '2027-01-11T08:00',
      '2027-01-11T09:00',
    ]);

    const town = timetable(
      condition('nicht 7-9 Uhr', { chainageM: 200_000, endChainageM: 210_000 }),
    );
    const overruns = (time: string) =>
      outlookAt(town, 0, at(`2027-01-11T${time}`)).closing!.overrun;
    expect(['03:40', '03:50', '05:59', '06:01'].map(overruns)).toEqual([false, true, true, false]);
  });

  it('are all kept where several conditions state some', () => {
    const table = timetable('Nur 9-15 Uhr', 'Nicht 8-11 Uhr');
    expect(local(opensAt(table, 0, at('2027-01-11T07:00')))).toBe('2027-01-11T11:00');
    expect(opensAt(timetable('Nur 9-10 Uhr', 'Nur 11-12 Uhr'), 0, at('2027-01-11T07:00'))).toBe(
      Infinity,
    );
  });

  it.each([
    ['2027-03-24T12:00', false],
    ['2027-03-25T12:00', true],
    ['2027-03-30T12:00', true],
    ['2027-03-30T23:00', false],
    ['2027-03-31T12:00', false],
    ['2027-05-14T12:00', true],
    ['2027-05-19T12:00', false],
    ['2027-08-31T12:00', true],
    ['2027-09-01T12:00', false],
  ])('nights only at Easter, at Whitsun and in summer: %s', (time, barred) =>
    expect(isBarred('Auflage 31', time, 50_000)).toBe(barred),
  );

  it('know public holidays, and read a regional one the stricter way', () => {
    const [whitMonday, corpusChristi] = ['2027-05-17T07:00', '2027-05-27T07:00'];
    expect(isBarred('Werktags nicht 6-9 Uhr', whitMonday)).toBe(false);
    expect(isBarred('Werktags nicht 6-9 Uhr', corpusChristi)).toBe(true);
    expect(isBarred('Nicht an Feiertagen', whitMonday)).toBe(true);
    expect(isBarred('Nicht an Feiertagen', corpusChristi)).toBe(true);
  });

  it.each(['2008-03-24', '2019-04-22', '2024-04-01', '2025-04-21', '2038-04-26', '2049-04-19'])(
    'Easter Monday is %s',
    (day) => expect(holidayOn(ZONE, Date.parse(day))).toBe('everywhere'),
  );

  it.each([
    ['Europe/Vienna', '2027-10-26', 'everywhere'],
    ['Europe/Vienna', '2027-03-26', null],
    ['Europe/Warsaw', '2027-05-27', 'everywhere'],
    ['Europe/Bucharest', '2027-05-03', 'everywhere'],
    ['Europe/Bucharest', '2027-03-29', null],
    ['Europe/Athens', '2028-04-17', 'everywhere'],
    ['Europe/Stockholm', '2027-06-26', 'everywhere'],
    ['Europe/Stockholm', '2027-06-25', null],
    ['Europe/London', '2027-12-28', 'everywhere'],
    ['Europe/Zurich', '2027-05-27', 'regional'],
    ['Europe/Chisinau', '2027-05-03', 'regional'],
  ])('in %s, %s is a holiday: %s', (zone, day, kind) =>
    expect(holidayOn(zone, Date.parse(day))).toBe(kind),
  );

  it('agree with the clock on the wall at any moment, in any zone', () => {
    const zone = fc.constantFrom(ZONE, 'Europe/London', 'Europe/Kyiv', 'Asia/Kolkata');
    const hour = fc.constantFrom(0, 5, 6, 9, 15, 22);
    const minuteOf2027 = fc.nat(365 * 24 * 60).map((minute) => Date.UTC(2027, 0, 1, 0, minute));
    fc.assert(
      fc.property(zone, hour, hour, minuteOf2027, (timeZone, from, to, nowMs) => {
        const conditions = [condition(`Nicht von ${from} bis ${to} Uhr`)];
        const table = timetableOf({ lengthM: 1000, roadClasses: [], conditions }, timeZone);
        const shown = Number(
          new Date(nowMs).toLocaleString('en-GB', { timeZone, hour: 'numeric' }),
        );
        const barred = from < to ? shown >= from && shown < to : shown >= from || shown < to;
        expect(outlookAt(table, 0, nowMs).barred !== null).toBe(barred);
      }),
      { numRuns: 60 },
    );
  });
});

describe('warnings', () => {
  /** Looks every minute, and moves on at 80 km/h along the motorway, unless it stands. */
  function warnings(from: string, minutes: number, speedKmh: number, fromM = 40_000) {
    const table = timetable(NIGHTS);
    const given: TimeWarning[] = [];
    for (let minute = 0; minute < minutes; minute++) {
      const atM = fromM + (speedKmh * 1000 * minute) / 60;
      const warning = timeWarning(
        outlookAt(table, atM, at(from) + minute * MINUTE),
        speedKmh,
        given.at(-1),
      );
      if (warning) given.push(warning);
    }
    return given.map(
      (each) => `${local(Date.parse(each.at)).slice(11)} ${each.minutesLeft ?? 'barred'}`,
    );
  }

  it('come 60, 30 and 10 minutes ahead, and then every quarter of an hour', () => {
    expect(warnings('2027-01-12T04:30', 110, 80)).toEqual([
      '05:00 60',
      '05:30 30',
      '05:50 10',
      '06:00 barred',
      '06:15 barred',
    ]);
  });

  it('name the true time left after a late start', () =>
    expect(warnings('2027-01-12T05:38', 15, 80)).toEqual(['05:38 22', '05:50 10']));

  it('stay away when the forecast fits', () =>
    expect(warnings('2027-01-12T05:15', 25, 40, 220_000)).toEqual([]));

  it('tell a standing vehicle once, and again as soon as it drives', () => {
    expect(warnings('2027-01-10T07:54', 120, 0)).toEqual(['07:54 barred']);
    const outlook = outlookAt(timetable(NIGHTS), 0, at('2027-01-10T07:54'));
    expect(timeWarning(outlook, 20, timeWarning(outlook, 0, undefined)!)?.type).toBe('barredTime');
  });
});
