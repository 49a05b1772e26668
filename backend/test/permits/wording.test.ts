import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { samplePermitPdf } from '../../src/papers/sample-permit';
import { examplePermit } from './examples';
import { printPermit } from './invented-permit';
import { read, readText } from './read';
import { Typesetter } from './typesetter';

const ROUTE = [
  'Fahrtwegteil: 1.1 - Lastfahrt\nStart: 84032 Altdorf, Werkstraße\nWerkstraße - B 301 - A 93\nZiel: 93333 Neustadt, A 93',
];
const conditionsIn = async (...paragraphs: string[]) =>
  (await readText(...ROUTE, '# Fahrauflagen', ...paragraphs)).conditions.map(
    ({ placeWords, text, doubts }) => [placeWords, text, ...doubts],
  );

describe('conditions', () => {
  it('gives an order to each place that is listed under it', async () => {
    const order = 'Folgende Bauwerke sind im Alleingang zu befahren:';
    expect(await conditionsIn(order, '• A 93, km 12,4', '• B 301, BW 7336512')).toEqual([
      ['A 93, km 12,4', order],
      ['B 301, BW 7336512', order],
    ]);
  });

  it('gives a place to each order that is listed under it', async () => {
    expect(await conditionsIn('A 93, km 12,4:', 'a) Tempo 30.', 'b) Nicht bremsen.')).toEqual([
      ['A 93, km 12,4', 'Tempo 30.'],
      ['A 93, km 12,4', 'Nicht bremsen.'],
    ]);
  });

  it('takes the road from a heading', async () => {
    expect(await conditionsIn('# A 93', 'km 12,4: Tempo 30.', 'km 15,0: Tempo 40.')).toEqual([
      ['A 93 km 12,4', 'Tempo 30.'],
      ['A 93, km 15,0', 'Tempo 40.'],
    ]);
  });

  it('keeps a proviso with the order, not with the place', async () => {
    expect(await conditionsIn('A 93, km 12,4, nur bei Nässe: Tempo 30.')).toEqual([
      ['A 93, km 12,4', 'nur bei Nässe: Tempo 30.'],
    ]);
  });

  it('leaves a sentence whole that has its place in it', async () => {
    const text = 'Auflage 26: Die Polizei begleitet auf der A 93 von AS Altdorf bis AK Neustadt.';
    expect(await conditionsIn(text)).toEqual([[text.replace('Auflage 26: ', ''), text]]);
  });

  it('doubts an order without a place, and words that break off', async () => {
    expect(
      await conditionsIn(
        '1. Vorsichtig am alten Wehr vorbeifahren.',
        '2. A 93, km 3: Tempo 30 bis zur',
      ),
    ).toEqual([
      ['', 'Vorsichtig am alten Wehr vorbeifahren.', 'noPlace'],
      ['A 93, km 3', 'Tempo 30 bis zur', 'fragment'],
    ]);
  });

  it('shows what became no condition', async () => {
    const remark = 'Die Fahrbahn wurde im Herbst erneuert.';
    const { conditions, leftovers } = await readText('# Fahrauflagen', remark, 'B 301, BW 7336512');
    expect([conditions, leftovers.map(({ text }) => text)]).toEqual([
      [],
      [remark, 'B 301, BW 7336512'],
    ]);
  });

  it('finds a condition under a heading that it does not know', async () => {
    const { conditions } = await readText('# Was noch zu sagen ist', 'A 93, km 12,4: Tempo 30.');
    expect(conditions).toMatchObject([{ text: 'Tempo 30.', doubts: ['outside'] }]);
  });

  it('reads a column of speeds as part of the order', async () => {
    const page = new Typesetter({}, '');
    page.table(
      [1, 1, 2, 2],
      ['Straße', 'km', 'Geschwindigkeit [km/h]', 'Auflage'],
      [['A 93', '12,4', '20', 'Alleinfahrt']],
    );
    expect((await read(page.finish())).conditions).toMatchObject([
      { placeWords: 'A 93, km 12,4', text: 'Geschwindigkeit: 20 km/h Alleinfahrt' },
    ]);
  });
});

describe('the embedded XML', () => {
  const printed = examplePermit(3);
  const withXml = (change: (embedded: typeof printed) => void) => {
    const embedded = structuredClone(printed);
    change(embedded);
    return read(printPermit(printed, { xml: true }, embedded));
  };

  it('gives way to the printed words, and says where the two differ', async () => {
    const found = await withXml(({ conditions, loaded, granted }) => {
      conditions[0]!.text = 'Tempo 60.';
      conditions[1] = { part: '1.2', road: 'K 7', km: [1], text: 'Nicht überholen.' };
      loaded[2] = 4.5;
      granted[1] = '27.03.2027';
    });
    expect(found.conditions.slice(2).map(({ text, doubts }) => [text, ...doubts])).toEqual([
      [printed.conditions[0]!.text, 'differs'],
      ['Nicht überholen.', 'notPrinted'],
      [printed.conditions[2]!.text],
      [printed.conditions[1]!.text, 'onlyPrinted'],
    ]);
    expect([found.cover.doubts, found.vehicles.loaded.doubts]).toEqual([['differs'], ['differs']]);
  });

  it('is passed over if it is damaged', async () => {
    const page = new Typesetter({}, '');
    page.paragraph('Firma: Muster KG');
    page.pdf.file(Buffer.from('<BescheidAsXML><AntragXML>'), { name: 'a.xml' });
    expect((await read(page.finish())).cover.values.haulier).toBe('Muster KG');
  });
});

describe('routes', () => {
  it.each([false, true])('takes the route that an annex changed (XML: %s)', async (xml) => {
    const permit = examplePermit(2);
    const changed = { ...permit.parts[1]!, words: 'Werkstraße - K 12 - B 301 - Kaistraße' };
    const { parts } = await read(printPermit({ ...permit, changed: [changed] }, { xml }));
    expect(parts).toMatchObject([
      { ...permit.parts[0], doubts: [] },
      { ...changed, doubts: ['routeReplaced'] },
      { doubts: [] },
    ]);
  });

  it('passes on the note of a change that it cannot find', async () => {
    const permit = examplePermit(2);
    const { parts } = await read(printPermit({ ...permit, changed: [] }));
    expect(parts).toMatchObject(
      permit.parts.map((part) => ({ ...part, doubts: ['routeChanged'] })),
    );
  });

  it('reads them from a table, and from other labels', async () => {
    const part = {
      start: 'Altdorf, Werkstraße',
      words: 'Werkstraße - B 301 - AS Altdorf/Nord - A 93',
      end: 'Neustadt, Hafen',
    };
    const page = new Typesetter({}, '');
    page.table(
      [1, 1.5, 2, 3, 2],
      ['Teil', 'Art', 'Von', 'Streckenverlauf', 'Nach'],
      [['2.1', 'Leerfahrt', part.start, part.words, part.end]],
    );
    expect((await read(page.finish())).parts).toMatchObject([
      { ...part, label: '2.1', loaded: false },
    ]);
    const { parts } = await readText(
      '# Lastfahrt',
      `Abgangsort: ${part.start}`,
      `Empfangsort: ${part.end}`,
      `Strecke: ${part.words}`,
    );
    expect(parts).toMatchObject([{ ...part, label: '1.1', loaded: true }]);
  });
});

describe('the cover', () => {
  it.each([
    ['Ladung: Trafo, 2 Kühler', '34117 Kassel, Hafenweg {Tor 2}', 'Trafo, Hanau – Kassel'],
    ['Ladung: Trafo', '63450 Hanau, Hafenweg', 'Trafo, Hanau'],
    ['Keine Angaben', 'Hafenweg', 'Hanau'],
  ])('takes its title from %s and %s', async (load, end, title) => {
    const route = ['Start: 63450 Hanau, Werkweg', 'Werkweg - B43 - Hafenweg', `Ziel: ${end}`];
    expect((await readText(load, ...route)).cover.values.title).toBe(title);
  });

  it.each([
    ['gültig vom 6.1.27 bis einschließlich 05.02.2027', []],
    ['Geltungszeitraum: 6. Januar 2027, 0.00 Uhr, bis 5. Februar 2027', []],
    ['Valid from 2027-01-06 to 2027-02-05', []],
    ['Für die Zeit vom 06.01.2027 bis 05.02.2027', ['appliedDates']],
    ['Gültig 01.01.2027 - 31.01.2027\nGültig 06.01.2027 - 05.02.2027', ['twoPeriods']],
  ])('reads the dates in "%s"', async (text, doubts) => {
    const { cover } = await readText(text, 'Baustelle vom 01.03.2027 bis 09.03.2027');
    expect(cover).toMatchObject({
      values: { validFrom: '2027-01-06', validTo: '2027-02-05' },
      doubts,
    });
  });

  it('knows an application from a permit', async () => {
    expect((await readText('Antragsversion 20275550123_A_01')).cover.doubts).toEqual([
      'application',
    ]);
  });

  it("never takes the load's sizes, and doubts those of nobody", async () => {
    const sizes = 'Länge: 25.000 mm Breite [cm] 300 Höhe: 3,45 m Masse: 30.000 kg';
    expect((await readText('# 2. Ladung', sizes)).vehicles.loaded.vehicle).toEqual({ axles: [] });
    expect((await readText(sizes)).vehicles.loaded).toMatchObject({
      vehicle: { lengthM: 25, widthM: 3, heightM: 3.45, totalWeightT: 30 },
      doubts: expect.arrayContaining(['whoseSizes']),
    });
  });

  it('keeps axles that do not add up, and says so', async () => {
    const { vehicles } = await readText('Lastfahrt: Gesamtgewicht 40 t', 'Achslast [t] 10 10 10');
    expect(vehicles.loaded).toMatchObject({
      vehicle: { axles: { length: 3 } },
      doubts: ['axleSum'],
    });
  });

  it('proposes phone numbers, but no fax', async () => {
    const { contacts } = await readText(
      'Am Vortag die Autobahnmeisterei Altdorf unter 0871 / 99 88-0 anrufen, Fax: 0871 998811.',
      'Disponentin: Eva Muster, Mobil +49 (0) 171 0000123',
    );
    expect(contacts).toMatchObject([
      { role: 'Autobahnmeisterei Altdorf', phone: '+4987199880' },
      { role: 'Disponentin', label: 'Eva Muster', phone: '+491710000123' },
    ]);
  });

  it('reads back the sample permit, wrapped values included', async () => {
    const cover = {
      number: '20270001234_B_01',
      authority: 'Landratsamt Übungsland',
      haulier: 'Muster Schwerlast GmbH',
      validFrom: '2027-01-06',
      validTo: '2027-03-31',
      startAddress: 'Werkstraße 1, Altdorf',
      endAddress: 'Hafen 2, Neustadt',
      loadDescription: `${'Transformator mit Zubehör, '.repeat(6)}unteilbar`,
    };
    const axles = Array.from({ length: 20 }, (_, index) => ({
      index,
      loadT: 7.5,
      spacingToNextM: index < 19 ? 1.36 : null,
    }));
    const vehicle = { lengthM: 32.5, widthM: 3.5, heightM: 4.35, totalWeightT: 150, axles };
    const parts = [
      { label: '1', loaded: true, vehicle, roads: [{ name: 'B 301' }, { name: 'A 93' }] },
    ];
    const found = await read(
      samplePermitPdf({ cover, parts, conditions: [{ text: 'Halt' }] } as never),
    );
    expect(found).toMatchObject({
      cover: { values: cover },
      vehicles: { loaded: { vehicle } },
      conditions: [{ text: 'Halt' }],
    });
  });
});

it('refuses a broken or locked file', async () => {
  const pdfOf = (options = {}) => {
    const pdf = new PDFDocument(options).text('Firma: A');
    pdf.end();
    return buffer(pdf);
  };
  await expect(read((await pdfOf()).subarray(0, 300))).rejects.toMatchObject({ code: 'brokenPdf' });
  await expect(read((await pdfOf()).subarray(0, -20))).rejects.toMatchObject({ code: 'brokenPdf' });
  await expect(read(pdfOf({ userPassword: 'secret' }))).rejects.toMatchObject({
    code: 'encryptedPdf',
  });
});
