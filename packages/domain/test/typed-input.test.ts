import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  longStraightLegs,
  parseAngle,
  parseCoordinates,
  parseDay,
  parseMetres,
  parseSpeed,
} from '../src';

describe('parseDay', () => {
  it.each([
    '6.1.2027',
    '06.01.27',
    ' 6. 1. 2027 ',
    '2027-01-06',
    '2027/1/6',
    '2027. 01. 06.',
    '6. Januar 2027',
    '06-Jan-2027',
    'Jan 6, 2027',
    'Mi, 06.01.2027',
    'Mittwoch, den 6. Januar 2027',
  ])('reads %s', (typed) => expect(parseDay(typed)).toBe('2027-01-06'));

  it('reads slashes where only one order is possible', () => {
    expect(['31/01/2027', '1/31/2027', '3/3/2027'].map(parseDay)).toEqual([
      '2027-01-31',
      '2027-01-31',
      '2027-03-03',
    ]);
  });

  it.each(['06/01/2027', '06-01-27', '31.2.2027', '6.1.', '6.1.202', '6 Foo 2027', ''])(
    'refuses "%s"',
    (typed) => expect(parseDay(typed)).toBeNull(),
  );
});

describe('parseMetres', () => {
  it.each(['12500,5', '12500.5 m', '12.500,5', '12,500.5', '12\u202f500,5m', '12’500.5'])(
    'reads %s',
    (typed) => expect(parseMetres(typed)).toEqual({ metres: 12_500.5 }),
  );

  it.each([
    ['km 43,2', 'roadMarker'],
    ['43,2 km', 'roadMarker'],
    ['43+200', 'roadMarker'],
    ['1.250', 'ambiguousNumber'],
    ['1,250', 'ambiguousNumber'],
    ['-5', 'unreadable'],
    ['1.2.3', 'unreadable'],
    ['', 'unreadable'],
  ])('refuses "%s"', (typed, problem) => expect(parseMetres(typed)).toEqual({ problem }));
});

it('reads a speed with or without its unit', () => {
  const typed = ['30', ' 7,5 km/h ', '30KMH', 'Tempo 30', '30 mph', '5-10'];
  expect(typed.map(parseSpeed)).toEqual([30, 7.5, 30, 30, NaN, NaN]);
});

describe('parseCoordinates', () => {
  it.each([
    '49.51, 11.28',
    '49.51,11.28',
    '49,51 11,28',
    '49,51; 11,28',
    '49,51, 11,28',
    '49,51,11,28',
    '(49.51\t11.28)',
    '49.51° N, 11.28° O',
    'e11.28 n49.51',
    `49°30'36"N 11°16'48"E`,
    'N 49° 30,6′ O 011° 16,8′',
  ])('reads %s', (typed) => {
    expect(parseCoordinates(typed)).toEqual({
      lat: expect.closeTo(49.51, 9),
      lon: expect.closeTo(11.28, 9),
    });
  });

  it.each(['43,2', '12 14', 'A 9', 'S 2 N 4', '95.1, 11.2', '49.5N 11.2N', `49°70' 11°10'`])(
    'takes %s for no place',
    (typed) => expect(parseCoordinates(typed)).toBeNull(),
  );

  it('reads back any place that a map prints', () => {
    const micro = (max: number) => fc.integer({ min: -max * 1e6, max: max * 1e6 });
    fc.assert(
      fc.property(micro(90), micro(180), (lat, lon) => {
        const typed = `${(lat / 1e6).toFixed(6)}, ${(lon / 1e6).toFixed(6)}`;
        expect(parseCoordinates(typed)).toEqual({ lat: lat / 1e6, lon: lon / 1e6 });
      }),
    );
  });

  it('reads a single angle only on its own axis', () => {
    expect(parseAngle(`0°30'W`, 'lon')).toBe(-0.5);
    expect(parseAngle(`0°30'W`, 'lat')).toBeNaN();
  });
});

it('finds the legs over 500 m', () => {
  const line = [49, 49.004, 49.009, 49.01].map((lat) => ({ lat, lon: 11 }));
  expect(longStraightLegs(line)).toEqual([{ index: 1, lengthM: expect.closeTo(556, 0) }]);
});
