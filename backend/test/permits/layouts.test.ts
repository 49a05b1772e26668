import { lettersOf } from '@otn/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CONDITION_LAYOUTS } from './condition-layouts';
import { examplePermit } from './examples';
import {
  COVER_LAYOUTS,
  EMPTY_RUN,
  printPermit,
  type InventedPermit,
  type Print,
} from './invented-permit';
import { read } from './read';
import { scanOf } from './scan';

const sizesOf = ({ vehicle }) => [
  vehicle.lengthM,
  vehicle.widthM,
  vehicle.heightM,
  vehicle.totalWeightT,
];

/** Every condition once, in its order and with its own part and place, and no doubt on any. */
async function expectWhole(permit: InventedPermit, print: Print) {
  const found = await read(printPermit(permit, print));
  expect(found.cover).toMatchObject({
    doubts: [],
    values: {
      number: permit.number,
      validFrom: '2027-01-08',
      validTo: '2027-03-26',
      authority: 'Kreisamt Übungsland',
      haulier: 'Schwerlast Übungsland KG',
      loadDescription: 'Transformator',
    },
  });
  expect([found.vehicles.loaded, found.vehicles.empty].map(sizesOf)).toEqual([
    permit.loaded,
    EMPTY_RUN,
  ]);
  const { axles } = found.vehicles.loaded.vehicle;
  expect(axles.map(({ loadT }) => loadT)).toEqual(permit.axleLoadsT);
  expect(axles[2]!.spacingToNextM).toBe(8.2);
  expect(found.parts).toMatchObject(permit.parts.map((part) => ({ ...part, doubts: [] })));
  expect(found.leftovers.map(({ text }) => text)).toEqual([]);
  expect(found.conditions.map(({ lines: _, ...words }) => words)).toMatchObject([
    ...permit.general.map((text) => ({ text, placeWords: '', doubts: [] })),
    ...permit.conditions.map(({ part, text }) => ({
      parts: [part],
      text: print.conditions === 'prose' ? expect.stringContaining(text) : text,
      doubts: [],
    })),
  ]);
  permit.conditions.forEach(({ road, where, structure = [], km = [] }, index) => {
    const place = lettersOf(found.conditions[permit.general.length + index]!.placeWords);
    const figures = km.map((value) => String(Number(value!.toFixed(3))));
    for (const words of [road, where ?? '', ...structure, ...figures])
      expect(place).toContain(lettersOf(words));
  });
}

const layouts = Object.keys(CONDITION_LAYOUTS) as Print['conditions'][];
const covers = Object.keys(COVER_LAYOUTS) as Print['cover'][];

describe.each(layouts)('conditions as %s', (conditions) => {
  const landscape = conditions === 'wideTable';
  it.each<[string, Print]>([
    ['plainly', {}],
    ['with the XML', { xml: true }],
    ['over many page breaks', { height: 400, splitsRows: true, repeatsHeadings: true }],
    ['with no space between them', { space: 0 }],
  ])('are read whole %s', (_, print) =>
    expectWhole(examplePermit(20), { conditions, landscape, ...print }),
  );
});

it.each<Print>([
  { turned: 'marked' },
  { turned: 'drawn', landscape: true },
  { doubled: 'lines' },
  { doubled: 'letters' },
  { watermark: true },
  { ruled: true, centredHeadings: true, centredCells: true },
  { conditions: 'numbered', justified: true },
  { conditions: 'numbered', twoColumns: true },
  { conditions: 'placeAbove', twoColumns: true, height: 500 },
  { cover: 'sideBySide' },
  { cover: 'bareRows' },
])('reads a permit printed with %o', (print) => expectWhole(examplePermit(24), print));

it('reads any mix of layout, type and page whole', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        conditions: fc.constantFrom(...layouts.filter((each) => each !== 'wideTable')),
        cover: fc.constantFrom(...covers),
        size: fc.constantFrom(8, 9, 10),
        leading: fc.constantFrom(1.15, 1.3),
        space: fc.constantFrom(3, 8),
        height: fc.constantFrom(430, 842),
        landscape: fc.boolean(),
        splitsRows: fc.boolean(),
        repeatsHeadings: fc.boolean(),
        centredHeadings: fc.boolean(),
        xml: fc.boolean(),
      }),
      fc.integer({ min: 4, max: 25 }),
      fc.nat(8),
      (print, count, shift) => expectWhole(examplePermit(count, shift), print),
    ),
    { numRuns: Number(process.env.RUNS ?? 40) },
  ));

it('reads a scan that lies askew and on its side', { timeout: 180_000 }, async () => {
  const permit = examplePermit(4);
  const found = await read(
    scanOf(await printPermit(permit, { conditions: 'numbered', size: 11 }), 90.5),
  );
  expect(found.cover.values).toMatchObject({ number: permit.number, validTo: '2027-03-26' });
  expect(found.parts.map(({ label }) => label)).toEqual(['1.1', '1.2', '1.3']);
  expect(found.conditions.map(({ text }) => text)).toEqual([
    ...permit.general,
    ...permit.conditions.map(({ text }) => text),
  ]);
  // Its marks lie on the page as it is shown, where the lines run downwards.
  expect(found.conditions[0]!.lines[0]!.sheet).toMatchObject({ scanned: true, turns: 1 });
});
