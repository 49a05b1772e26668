import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  distanceM,
  formatPermitId,
  isProtected,
  measureRoute,
  normalisePermitId,
  normalisePhone,
  parseDecimal,
  parseShareLink,
  PERMIT_ID_ALPHABET,
  PHONE_PATTERN,
  placeAt,
  redemptionSchema,
  shareLink,
  statusAt,
  tripBlocker,
  validityAt,
  vehicleProfileSchema,
} from '../src';

const permit = {
  validFrom: '2027-03-27',
  validTo: '2027-03-28',
  timeZone: 'Europe/Berlin',
  status: 'ready',
  revision: 2,
} as const;
const VALID = Date.parse('2027-03-28T12:00Z');
const AFTER = Date.parse('2027-03-28T22:00Z');

describe('validity', () => {
  // The clocks go forward on the second day.
  test.each([
    ['2027-03-26T22:59:59Z', 'notYetValid'],
    ['2027-03-26T23:00:00Z', 'valid'],
    ['2027-03-28T21:59:59Z', 'valid'],
    ['2027-03-28T22:00:00Z', 'expired'],
  ])('at %s a permit is %s, by whole days in its own zone', (at, validity) => {
    expect(validityAt(permit, Date.parse(at))).toBe(validity);
  });

  test('a stored status turns to expired, but a withdrawal stays', () => {
    expect(statusAt(permit, AFTER)).toBe('expired');
    expect(statusAt({ ...permit, status: 'withdrawn' }, AFTER)).toBe('withdrawn');
  });

  test.each([
    [permit, 2, VALID, null],
    [{ ...permit, status: 'completed' }, 2, VALID, null],
    [permit, undefined, VALID, 'notOffline'],
    [permit, 1, VALID, 'outdated'],
    [permit, 2, AFTER, 'expired'],
    [permit, 2, 0, 'notYetValid'],
    [{ ...permit, status: 'withdrawn' }, 2, VALID, 'withdrawn'],
    [{ ...permit, status: 'draft' }, 2, VALID, 'draft'],
  ] as const)('trip readiness, case %#', (candidate, held, nowMs, blocker) => {
    expect(tripBlocker(candidate, held, nowMs)).toBe(blocker);
  });

  test('official documents are protected until the permit has expired', () => {
    const kinds = ['permit', 'exemption70', 'own'] as const;
    const at = (nowMs: number) => kinds.map((kind) => isProtected({ kind }, permit, nowMs));
    expect([at(0), at(VALID), at(AFTER)]).toEqual([
      [true, true, false],
      [true, true, false],
      [false, false, false],
    ]);
  });
});

describe('typed values', () => {
  test.each([
    '+49 (0)30 123-456',
    '0049 30 123456',
    '+49/30/123.456',
    '+49 (030) 123456',
    '0049 030 123456',
    'Tel.: +49 30 123456',
    'tel:+4930123456',
    '\u202a+49\u00a030 123456\u202c',
  ])('the phone number %s is stored in international form', (typed) =>
    expect(normalisePhone(typed)).toBe('+4930123456'),
  );

  test.each([
    ['+39 06 1234567', '+39061234567'],
    ['+36 06 30 1234567', '+36301234567'],
    ['+36 30 1234567', '+36301234567'],
    ['+40 021 1234567', '+40211234567'],
    ['+420 601 123 456', '+420601123456'],
    ['+380 044 1234567', '+380441234567'],
    ['+370 612 34567', '+37061234567'],
  ])('%s keeps only the zeros that are dialled from abroad', (typed, stored) =>
    expect(normalisePhone(typed)).toBe(stored),
  );

  test("a field's own unit may follow the number, and no other", () => {
    expect(['4,2 m', '4.2M', '4,2 м'].map((typed) => parseDecimal(typed, 'm'))).toEqual([
      4.2, 4.2, 4.2,
    ]);
    expect(['40t', '40 T', '40 to.'].map((typed) => parseDecimal(typed, 't'))).toEqual([
      40, 40, 40,
    ]);
    for (const typed of ['420 cm', '4200 mm', '4 km', '4 t', 'm'])
      expect(parseDecimal(typed, 'm')).toBeNaN();
    expect(parseDecimal('40000 kg', 't')).toBeNaN();
  });

  test.each(['030 123456', '+49 30', '+49 30 123456 ext. 2'])('%s is not taken', (typed) => {
    expect(normalisePhone(typed)).not.toMatch(PHONE_PATTERN);
  });

  test('a comma and a point give the same number', () => {
    fc.assert(
      fc.property(fc.nat(99_999), (hundredths) => {
        const text = (hundredths / 100).toFixed(2);
        expect(parseDecimal(` ${text.replace('.', ',')}`)).toBe(Number(text));
      }),
    );
  });

  test.each(['', '7,5,1', '1.234,5', '1e3', '7 5'])('"%s" is no number', (typed) => {
    expect(parseDecimal(typed)).toBeNaN();
  });

  test('a permit ID survives being shown, said, typed and scanned', () => {
    const ids = fc.string({
      unit: fc.constantFrom(...PERMIT_ID_ALPHABET),
      minLength: 9,
      maxLength: 9,
    });
    fc.assert(
      fc.property(ids, (id) => {
        const typed = formatPermitId(id).toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');
        expect(normalisePermitId(` ${typed} `)).toBe(id);
        expect(parseShareLink(shareLink(id, '012345'))).toEqual({ permitId: id, code: '012345' });
      }),
    );
  });

  test('a code has exactly six digits, however it is grouped', () => {
    const codeOf = (code: string) => redemptionSchema.safeParse({ code, permitId: 'A' }).data?.code;
    expect(['012 345', '01-23-45', '12345', '1234567'].map(codeOf)).toEqual([
      '012345',
      '012345',
      undefined,
      undefined,
    ]);
  });
});

describe('axles', () => {
  const faultsOf = (totalWeightT: number, loads: number[], lastSpacing: number | null = null) =>
    vehicleProfileSchema
      .safeParse({
        lengthM: 20,
        widthM: 3,
        heightM: 4,
        totalWeightT,
        axles: loads.map((loadT, index) => ({
          index,
          loadT,
          spacingToNextM: index < loads.length - 1 ? 1.36 : lastSpacing,
        })),
      })
      .error?.issues.map(({ message }) => message);

  test('the loads add up within exactly half a tonne', () => {
    const tenths = fc.array(fc.integer({ min: 10, max: 130 }), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(tenths, fc.integer({ min: -8, max: 8 }), (loads, off) => {
        const total = (loads.reduce((a, b) => a + b) + off) / 10;
        expect(
          faultsOf(
            total,
            loads.map((load) => load / 10),
          ),
        ).toEqual(Math.abs(off) > 5 ? ['axleSum'] : undefined);
      }),
    );
  });

  test('values are positive, and the last axle has no spacing', () => {
    expect(faultsOf(10, [10, 0])).toContain('positive');
    expect(faultsOf(20, [10, 10], 2)).toEqual(['lastSpacing']);
  });
});

describe('chainage', () => {
  test('is the length on the WGS84 ellipsoid, unrounded', () => {
    // A degree of the equator is the semi-major axis times π / 180.
    const [, end] = measureRoute([
      { lat: 0, lon: 0 },
      { lat: 0, lon: 1 },
    ]);
    expect(end!.chainageM).toBeCloseTo((6_378_137 * Math.PI) / 180, 3);
  });

  test('a place found by chainage lies that far along, also past repeated points', () => {
    const start = { lat: 50, lon: 10 };
    const route = measureRoute([start, start, { lat: 50.004, lon: 10 }, { lat: 50.01, lon: 10 }]);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1_100 }), (chainageM) => {
        expect(distanceM(start, placeAt(route, chainageM))).toBeCloseTo(chainageM, 2);
      }),
    );
  });
});
