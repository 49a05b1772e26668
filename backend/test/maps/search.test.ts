import fc from 'fast-check';
import { expect, it } from 'vitest';
import { search } from '../../src/services/search.service';
import { extract, scratchFolder } from './fixtures';

const osm = extract();
const street = (name, lon, lat) =>
  osm.way(
    [
      [lon, lat],
      [lon + 0.002, lat],
    ],
    { highway: 'residential', name },
  );
const house = (at, name, number, city?) =>
  osm.node(at, {
    'addr:street': name,
    'addr:housenumber': number,
    ...(city && { 'addr:city': city }),
  });
const exit = (at, name, ref = '') => osm.node(at, { highway: 'motorway_junction', name, ref });

osm.node([10, 50], { place: 'town', name: 'Mühl an der Aue' });
osm.node([10.2, 50], { place: 'village', name: 'Großbach' });
osm.node([10.05, 50.001], { place: 'suburb', name: 'Osthang' });
street('Hauptstraße', 10, 50);
street('Hauptstraße', 10.05, 50);
street('Hauptstraße', 10.2, 50);
street('Würzburger Straße', 10, 50.002);
street('Straße des 17. Juni', 10, 50.004);
street('Marktplatz', 10, 50.006);
street('Łąkowa', 10, 50.008);
house([10.0005, 50.0021], 'Würzburger Straße', '12', 'Mühl a.d.Aue');
house([10.0015, 50.0021], 'Würzburger Str.', '12 A', 'Mühl an der Aue');
house([10.001, 50.0041], 'Straße des 17. Juni', '5');
house([10.201, 50.0001], 'Hauptstraße', '3-5');
osm.way(
  [
    exit([10, 50.03], 'Mühl', '50'),
    exit([10.01, 50.03], 'Mühl'),
    exit([10.1, 50.03], 'Kreuz Walldorf'),
    exit([10.2, 50.03], 'Auer Dreieck'),
  ],
  { highway: 'motorway', ref: 'A 9' },
);
street('Dr.-Eisele-Straße', 10, 50.01);
street('Am Oberen Tor', 10, 50.012);
street('Kranweg', 10.2, 50.002);
osm.node([10.2005, 50.0021], {
  'addr:street': 'Kranweg',
  'addr:housenumber': '2',
  'addr:postcode': '97001',
});
osm.node([10.2015, 50.0021], { 'addr:street': 'Kranweg', 'addr:housenumber': '14' });
osm.area([10.01, 50.01], 0.002, { landuse: 'industrial', name: 'Industriepark Mühl West' });
// Across the edge of a cell of the build, at 10.2° east.
street('Randweg', 10.198, 50.004);
street('Randweg', 10.2001, 50.004);
const folder = await scratchFolder();
const region = await osm.build(folder);

const labels = async (text, near?) => (await search(region, text, near)).map(({ label }) => label);

it.each([
  ['Mühl an der Aue', ['mühl', 'Muehl', 'MUHL', 'Mhül', 'Mu\u0308hl an der Aue']],
  ['Großbach', ['Grossbach', 'Grosbach', 'groß']],
  [
    'Würzburger Straße, Mühl an der Aue',
    [
      'Wuerzburger Str.',
      'würzburgerstrasse',
      'Würzbruger Straße',
      'Würzburger Starße',
      'würzb',
      'Würzburger Str. 99',
    ],
  ],
  [
    'Würzburger Straße 12, Mühl an der Aue',
    ['Würzburger Str.12', '12 Würzburger Straße', 'Würzburger Straße 12, 97000 Mühl, Deutschland'],
  ],
  ['Würzburger Straße 12a, Mühl an der Aue', ['Würzburger Str. 12a', 'Würzburger Str 12 A, Mühl']],
  ['Straße des 17. Juni 5, Mühl an der Aue', ['Str. des 17. Juni 5']],
  ['Hauptstraße 5, Großbach', ['Hauptstr. 5', 'Großbach Haupt-Straße 5']],
  ['Marktplatz, Mühl an der Aue', ['Marktpl.', 'Markt Platz', 'Marktplaz']],
  ['Łąkowa, Mühl an der Aue', ['lakowa']],
  [
    'AS Mühl, A 9',
    ['AS Mühl', 'Anschlussstelle Muehl', 'A9 AS Mühl', 'BAB 9 Ausfahrt Mühl', 'A9 Ausfahrt 50'],
  ],
  ['Kreuz Walldorf, A 9', ['AK Walldorf', 'Autobahnkreuz Walldorf', 'AK Waldorf']],
  ['Auer Dreieck, A 9', ['AD Aue']],
  [
    'Kranweg 14, Großbach',
    [
      'D-97001 Großbach, Kranweg 14',
      'Hebetechnik Nord GmbH & Co. KG, Kranweg 14, 97001 Großbach',
      'Kranweg 14 Tor 2, Großbach',
      'Tor 2, Kranweg Nr. 14',
      '97001 Grossbach, Kranweg 14 {Lagerplatz}',
      'Baufirma Müller, Kranwge 14',
      'Haupt und Sohn, Kranweg 14, Ecke Poststraße, Großbach',
    ],
  ],
  ['Dr.-Eisele-Straße, Mühl an der Aue', ['Doktor-Eisele-Straße', 'Dr Eisele Str', 'Dokt']],
  ['Industriepark Mühl West, Mühl an der Aue', ['Industriepark Mühl West', 'Industriepark']],
  ['Mühl an der Aue', ['Kranweg 14, Mühl', 'Fehlstraße 1, 97000 Mühl']],
  ['49.51000, 11.28000', ['49.51, 11.28', '49,51 11,28', 'N 49.51 E 11.28']],
])('finds %s as people type it', async (label, spellings) => {
  for (const text of spellings) expect([text, (await labels(text))[0]]).toEqual([text, label]);
});

it('gives a house its own place', async () => {
  expect(await search(region, 'Würzburger Str. 12a')).toMatchObject([
    { lon: 10.0015, lat: 50.0021 },
  ]);
});

it('tells streets of one name apart, and puts the nearest first', async () => {
  expect(await labels('Hauptstraße', { lon: 10.06, lat: 50 })).toEqual([
    'Hauptstraße, Mühl an der Aue, Osthang',
    'Hauptstraße, Mühl an der Aue',
    'Hauptstraße, Großbach',
  ]);
});

it.each(['', ' ', '%', "zz'_\\", '\u0000', '12', 'Bahnhofstraße', 'constructor'])(
  'finds nothing for %j',
  async (text) => expect(await labels(text)).toEqual([]),
);

it.each([
  ['Würzburger Str. 99', '99'],
  ['Würzburger Straße 12 b, Mühl', '12b'],
  ['Kranweg 16 Tor 2', '16'],
  ['Fehlstraße 1, Großbach', '1'],
  ['Kranweg 14', undefined],
  ['Kranweg, 97001 Großbach', undefined],
  ['Straße des 17. Juni', undefined],
])('says of %j that the house %s is not on the map', async (text, number) => {
  const [first] = await search(region, text);
  expect(first.missingHouseNumber).toBe(number);
});

it('lists a street once that lies in two cells of the build', async () => {
  expect(await labels('Randweg')).toEqual(['Randweg, Großbach']);
});

it('finds an address whatever unknown words surround it', async () => {
  const noise = fc
    .array(fc.stringMatching(/^[qxy]{3,9}$/), { maxLength: 4 })
    .map((words) => words.join(' '));
  await fc.assert(
    fc.asyncProperty(noise, noise, async (before, after) => {
      expect((await labels(`${before}, Kranweg 14, Großbach, ${after}`))[0]).toBe(
        'Kranweg 14, Großbach',
      );
    }),
  );
});

it('takes any text as text', async () => {
  const syntax = fc.constantFrom('"', '*', 'AND', 'NOT', 'names:', '(', '^', 'Kranweg', '東', '١٢');
  const text = fc.array(fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 4 })), {
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(text, async (parts) => {
      expect((await labels(parts.join(' '))).length).toBeLessThanOrEqual(8);
    }),
  );
});
