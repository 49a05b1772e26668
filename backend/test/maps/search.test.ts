import { afterAll, expect, it } from 'vitest';
import { openInMemory } from '../../src/db/in-memory';
import { loadPlaces, searchPlaces } from '../../src/geo/search';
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
const exit = (at, name) => osm.node(at, { highway: 'motorway_junction', name });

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
    exit([10, 50.03], 'Mühl'),
    exit([10.01, 50.03], 'Mühl'),
    exit([10.1, 50.03], 'Kreuz Walldorf'),
    exit([10.2, 50.03], 'Auer Dreieck'),
  ],
  { highway: 'motorway', ref: 'A 9' },
);
const folder = await scratchFolder();
const region = { id: 'one', ...(await osm.build(folder)) };
const { db, close } = await openInMemory();
afterAll(close);
await Promise.all([loadPlaces(db, region), loadPlaces(db, region)]);

const labels = async (text, near?) =>
  (await searchPlaces(db, text, near)).map(({ label }) => label);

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
  ['AS Mühl, A 9', ['AS Mühl', 'Anschlussstelle Muehl', 'A9 AS Mühl', 'BAB 9 Ausfahrt Mühl']],
  ['Kreuz Walldorf, A 9', ['AK Walldorf', 'Autobahnkreuz Walldorf', 'AK Waldorf']],
  ['Auer Dreieck, A 9', ['AD Aue']],
  ['49.51000, 11.28000', ['49.51, 11.28', '49,51 11,28', 'N 49.51 E 11.28']],
])('finds %s as people type it', async (label, spellings) => {
  for (const text of spellings) expect([text, (await labels(text))[0]]).toEqual([text, label]);
});

it('gives a house its own place', async () => {
  expect(await searchPlaces(db, 'Würzburger Str. 12a')).toMatchObject([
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

it('forgets the last region when another is loaded', async () => {
  const other = extract();
  other.way(
    [
      [1, 42],
      [1.01, 42],
    ],
    { highway: 'primary', name: 'Carrer Major' },
  );
  await loadPlaces(db, { id: 'two', ...(await other.build(folder)) });
  expect(await labels('Hauptstraße')).toEqual([]);
  expect(await labels('carrer')).toEqual(['Carrer Major']);
});
