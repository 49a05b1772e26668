import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';
import { read, readText } from './read';
import { Typesetter } from './typesetter';

describe('validity', () => {
  it.each([
    ['Geltungsdauer: 06.01. bis 05.02.2027'],
    ['Geltungsdauer: 6. Januar bis 5. Februar 2027'],
    ['Gültig ab 06.01.2027, gültig bis 05.02.2027'],
    ['Gültigkeit: Mi., 06/01/2027 bis Fr., 05/02/2027'],
    ['Gültigkeit: 6. Jan. 2027 — 5. Feb. 2027'],
    ['Geltungsbeginn: 06.01.2027\nGeltungsende: 05.02.2027'],
    ['Datum: 02.01.2027\nGültig vom 06.01.2027 bis 05.02.2027'],
    ['Genehmigt: 06.01.2027 bis 05.02.2027 (beantragt: 01.01.2027 bis 31.03.2027)'],
    [
      'Gültig 06.01.2027 - 05.02.2027\nAbweichend gilt vom 01.07.2027 bis 31.08.2027 ein Fahrverbot.',
    ],
    [
      'Gültig 06.01.2027 - 31.03.2027\nDie Erlaubnis wird bis zum 05.02.2027 befristet.',
      'twoPeriods',
    ],
    ['Gültig 10.01.2027 - 20.01.2027\nErteilt für 06.01.2027 bis 05.02.2027', 'twoPeriods'],
  ])('%j', async (text, ...doubts) =>
    expect((await readText(text)).cover).toMatchObject({
      values: { validFrom: '2027-01-06', validTo: '2027-02-05' },
      doubts,
    }),
  );
});

it('takes the newest version of a number', async () => {
  const { cover } = await readText('Ersetzt 20275550123_B_01.', 'Bescheid-Nr.: 20275550123-B-02');
  expect(cover.values.number).toBe('20275550123_B_02');
});

type Block = string | string[][];
/** Paragraphs, headings after "# ", and tables with their headings first. */
function readBlocks(...blocks: Block[]) {
  const page = new Typesetter({}, 'Ausfertigung');
  for (const block of blocks) {
    if (Array.isArray(block))
      page.table(
        block[0]!.map(() => 1),
        block[0],
        block.slice(1),
      );
    else if (block.startsWith('# ')) page.heading(block.slice(2));
    else page.paragraph(block);
  }
  return read(page.finish());
}
const table = (...rows: string[]) => rows.map((row) => row.split('|'));

describe('the vehicle', () => {
  const SIZES = 'Lastfahrt: Länge 31,5 m, Breite 3,8 m, Höhe 4,3 m, Gewicht 60 t';
  it.each<Block>([
    'Der beladene Zug ist 31,5 m lang, 3,8 m breit und 4,3 m hoch und wiegt 60 t.',
    'Lastfahrt: 31,5 Meter Länge, 3,8 Meter Breite, 4,3 Meter Höhe, 60 Tonnen Gewicht',
    'Lastfahrt: B/H/L 3,8 / 4,3 / 31,5 m, 60 000 kg',
    `Leerfahrt: Länge 20 m, Breite 2,75 m, Höhe 4 m, Gewicht 30 t; ${SIZES}`,
  ])('%s', async (block) =>
    expect((await readBlocks(block)).vehicles.loaded).toMatchObject({
      vehicle: { lengthM: 31.5, widthM: 3.8, heightM: 4.3, totalWeightT: 60 },
      doubts: [],
    }),
  );

  it.each([
    [['|cm|cm|kg'], '3150|380|60000'],
    [[], '31,5|3,8|60'],
  ])('in a table under %j', async (units, sizes) => {
    const { vehicles } = await readBlocks(
      table('|Länge|Breite|Gewicht', ...units, `mit Last|${sizes}`),
    );
    expect(vehicles.loaded.vehicle).toMatchObject({ lengthM: 31.5, widthM: 3.8, totalWeightT: 60 });
  });

  it.each<Block[]>([
    ['Achslasten: 16 t + 2 x 22 t\nAchsabstände: 3,2 m / 1,4 m'],
    [table('Achse|1|2|3', 'Last [t]|16|22|22', 'Abstand [m]|3,2|1,4|')],
    [table('Achse|Achslast [t]|Achsabstand [m]', '1|16|3,2', '2|22|1,4', '3|22|')],
  ])('has the axles of %j', async (block) =>
    expect((await readBlocks(SIZES, block)).vehicles.loaded.vehicle.axles).toEqual([
      { index: 0, loadT: 16, spacingToNextM: 3.2 },
      { index: 1, loadT: 22, spacingToNextM: 1.4 },
      { index: 2, loadT: 22, spacingToNextM: null },
    ]),
  );

  it('in a table whose headings touch', async () => {
    const page = new Typesetter({}, '');
    page.paragraph('Länge [m] Breite [m] Gesamt [t]', { indent: 70 });
    ['Lastfahrt', '31,5', '3,8', '60'].forEach((text, at) => page.put(text, [0, 90, 140, 190][at]));
    const { vehicles } = await read(page.finish());
    expect(vehicles.loaded.vehicle).toMatchObject({ lengthM: 31.5, widthM: 3.8, totalWeightT: 60 });
  });

  it('is doubted where its spacings do not fit its axles', async () => {
    const { vehicles } = await readBlocks(SIZES, 'Achslast [t] 16 22 22', 'Achsabstand [m] 3,2');
    expect(vehicles.loaded.doubts).toEqual(['missing']);
  });
});

const part = (heading: string, words = 'Werkstraße - B 301 - A 93 - links Am Hafen') =>
  `${heading}\nStart: Altdorf, Werkstraße\n${words}\nZiel: Neustadt, Am Hafen`;

it.each([
  [[part('1.1 Leerfahrt'), part('2.1 Lastfahrt', 'B 15 - B 16 - A 9')]],
  [
    [
      'Fahrtweg: 1',
      part('Teil 1 - Leerfahrt'),
      'Fahrtweg: 2',
      part('Teil 1 - Lastfahrt', 'B 15 - B 16 - A 9'),
    ],
  ],
])('keeps the parts of two routes apart (%#)', async (blocks) =>
  expect((await readBlocks(...blocks)).parts).toMatchObject([
    { label: '1.1', loaded: false, doubts: [] },
    { label: '2.1', loaded: true, doubts: [] },
  ]),
);

describe('conditions', () => {
  async function conditionsIn(...blocks: Block[]) {
    const routes = [part('Teil 1.1 - Leerfahrt'), part('Teil 1.2 - Lastfahrt')];
    const { conditions } = await readBlocks(...routes, '# Auflagen', ...blocks);
    return conditions.map(({ parts, placeWords, text, doubts }) =>
      [parts, placeWords, text, ...doubts].filter(Boolean).join(' | '),
    );
  }

  it.each<Block[]>([
    [
      'Teil 1.2 / A 93 / km 12,4 / Tempo 30.',
      'Teil 1.2 / Am Hafen / Einmündung B 16 / Rechts fahren.',
    ],
    ['Teil 1.2: A 93, km 12,4: Tempo 30. (2) Am Hafen, Einmündung B 16: Rechts fahren.'],
    ['# Teil 1.2', 'A 93, km 12,4. Tempo 30. Am Hafen, Einmündung B 16. Rechts fahren.'],
    ['1.2.1 A 93, km 12,4: Tempo 30.', '1.2.2 Am Hafen, Einmündung B 16: Rechts fahren.'],
    [
      '# Auflage 10: Für die Lastfahrt gilt:',
      'A 93, km 12,4: Tempo 30.',
      '# Am Hafen',
      'Einmündung B 16: Rechts fahren.',
    ],
    [
      '1. Tempo 30.\nGilt für: Teil 1.2, A 93, km 12,4',
      '2. Rechts fahren.\nGilt für: Teil 1.2, Am Hafen, Einmündung B 16',
    ],
    [
      'Was: Tempo 30.\nWo: A 93, km 12,4\nFahrtwegteil: 1.2',
      'Was: Rechts fahren.\nWo: Am Hafen, Einmündung B 16\nFahrtwegteil: 1.2',
    ],
  ])('%j', async (...blocks) =>
    expect(await conditionsIn(...blocks)).toEqual([
      '1.2 | A 93, km 12,4 | Tempo 30.',
      '1.2 | Am Hafen, Einmündung B 16 | Rechts fahren.',
    ]),
  );

  it.each<[string, Block[], string[]]>([
    [
      'several kilometres',
      ['A 93, km 2,0 - 2,5 und km 7,9: Tempo 30.'],
      ['A 93, km 2,0 - 2,5 | Tempo 30.', 'A 93, km 7,9 | Tempo 30.'],
    ],
    [
      'several structures',
      ['A 93, BW 7336512 und 7336513: Tempo 30.'],
      ['A 93, BW 7336512 | Tempo 30.', 'A 93, BW 7336513 | Tempo 30.'],
    ],
    [
      'a structure and its nodes',
      ['A 93, BW 7336512, 7336001 – 7336002: Tempo 30.'],
      ['A 93, BW 7336512, 7336001 – 7336002 | Tempo 30.'],
    ],
    [
      'two points or one stretch',
      ['A 93, km 2,0, km 2,5: Tempo 30.'],
      ['A 93, km 2,0, km 2,5 | Tempo 30. | twoPlaces'],
    ],
    [
      'a part that touches its road',
      [table('Teil|Straße|km|Auflage', '|1.2 A 93|2,0|Tempo 30.')],
      ['1.2 | A 93, km 2,0 | Tempo 30.'],
    ],
    [
      'a run of parts',
      ['Teile 1.1 bis 1.3, A 93, km 2: Tempo 30.'],
      ['1.1,1.2,1.3 | A 93, km 2 | Tempo 30.'],
    ],
    ["a state's own code", ['A 93, km 2: 15A - Alleinfahrt'], ['A 93, km 2 | 15A - Alleinfahrt']],
    [
      'a place in brackets',
      ['Tempo 30 (Am Hafen, gesamte Länge; Teil 1.2)'],
      ['1.2 | Am Hafen, gesamte Länge | Tempo 30 (Am Hafen, gesamte Länge; Teil 1.2)'],
    ],
    [
      'a summary',
      ['A 93, km 2: Tempo 30.', '# Übersicht der Auflagen', 'A 93, km 2: Tempo 30.'],
      ['A 93, km 2 | Tempo 30.'],
    ],
    [
      'a late annex',
      ['# Rechtsbehelf', '# Anlage 5', 'A 93, km 2: Schilder abbauen.'],
      ['A 93, km 2 | Schilder abbauen. | outside'],
    ],
    [
      'a list of bans',
      ['Nicht fahren darf der Transport:', '- werktags von 6 bis 9 Uhr', '- sonntags'],
      [
        'Nicht fahren darf der Transport: werktags von 6 bis 9 Uhr',
        'Nicht fahren darf der Transport: sonntags',
      ],
    ],
    [
      'barred hours',
      ['# Sperrzeiten', 'Mo - Fr 06:00 - 09:00'],
      ['Sperrzeiten: Mo - Fr 06:00 - 09:00'],
    ],
    [
      'ditto marks',
      [table('Straße|km|Auflage', 'A 93|2,0|Tempo 30.', '"|3,0|wie vor')],
      ['A 93, km 2,0 | Tempo 30.', 'A 93, km 3,0 | Tempo 30.'],
    ],
    [
      'ticks',
      [table('Straße|km|Alleinfahrt|v max', 'A 93|2,0|x|5', 'A 93|3,0|nein|20')],
      ['A 93, km 2,0 | Alleinfahrt. v max: 5', 'A 93, km 3,0 | v max: 20'],
    ],
  ])('with %s', async (_, blocks, meant) => expect(await conditionsIn(...blocks)).toEqual(meant));
});

it('reads filled-in fields, and points to notes and large pictures', async () => {
  const page = new Typesetter({}, 'Ausfertigung');
  page.paragraph('Firma:');
  page.paragraph('Dieser Satz ist nur dazu da, dass die Seite genug Text hat. '.repeat(3));
  const picture = await createCanvas(20, 20).encode('png');
  page.pdf
    .initForm()
    .formText('firma', 100, 72, 200, 14, { value: 'Muster KG' })
    .note(400, 150, 20, 20, 'A 93, km 2: nur nachts')
    .image(picture, 50, 421, { width: 400, height: 200 })
    .image(picture, 500, 20, { width: 50, height: 50 });
  const { cover, overlays } = await read(page.finish());
  expect(cover.values.haulier).toBe('Muster KG');
  expect(overlays).toMatchObject([
    { box: { page: 1, y: 0.5, height: expect.closeTo(200 / 842) } },
    { text: 'A 93, km 2: nur nachts' },
  ]);
});

it('doubts a general condition that only a road number places', async () => {
  const { conditions } = await readText(
    '# Allgemeine Auflagen',
    'A3 Bei Nebel ist die Fahrt zu unterbrechen.',
    'Auf der A5 ist bei km 480,2 allein zu fahren.',
  );
  expect(conditions.map(({ doubts }) => doubts)).toEqual([['noPlace'], []]);
});
