import { emptyDraft, FIRST_PART } from '@otn/domain';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { labelsFor } from '../../src/papers/labels';
import { Paper } from '../../src/papers/paper';
import { longestQuote, quoter } from '../../src/papers/quoter';
import { TEXTS } from '../../src/papers/texts';
import { pdfLines } from '../support/pdf-lines';
import { readRouteFile } from '../../src/importers/route/read-route-file';
import { routeGpx } from '../../src/papers/gpx';
import { handoutPdf } from '../../src/papers/handout';
import { tripReportCsv, tripReportPdf } from '../../src/papers/trip-report';

const condition = (id, text) => ({
  id,
  text,
  category: 'bridge',
  chainageM: 1000,
  lat: 49,
  lon: 11,
});
const textOf = async (pdf) => (await pdfLines(await pdf)).join('\n');

const report = {
  trip: {
    permitTitle: 'Trafo',
    permitNumber: '+1',
    driverName: '@driver',
    mode: 'transport',
    state: 'finished',
    revision: 1,
    startedAt: '2027-07-01T22:00:00Z',
    endedAt: null,
    progressM: 2000,
    lengthM: 2000,
  },
  conditions: [condition('a', '=1+1;=2+2,"x"')],
  events: [
    { type: 'announced', conditionId: 'a', chainageM: 700 },
    { type: 'delivered', conditionId: 'a', delivery: 'spoken', fromM: 800, chainageM: 1040 },
    { type: 'passed', conditionId: 'a', speedKmh: 4.6 },
    { type: 'deviated', chainageM: 1500 },
  ].map((event, seq) => ({ ...event, seq, at: `2027-07-01T22:3${seq}:00Z` })),
  timeZone: 'Europe/Berlin',
};

it("writes a CSV report in the permit's zone, with no cell that runs as a formula", () => {
  const csv = tripReportCsv({ ...report, language: 'de-AT' });
  expect(parse(csv, { bom: true, columns: true, delimiter: ';' })).toMatchObject([
    {
      Text: `'=1+1;=2+2,"x"`,
      Zeit: '02.07.2027 00:30:00',
      'Meter vorher': '300',
      'Wortlaut gehört': '02.07.2027 00:31:00',
      'Beginn, Meter vorher': '200',
      'Ende, Meter vorher': '-40',
      Hinweise: 'Wortlaut endete nach der Stelle',
      Stimme: 'Gesprochen',
      'Tempo (km/h)': '5',
      Fahrer: "'@driver",
      Genehmigungsnummer: "'+1",
    },
    { Eintrag: 'Strecke verlassen', 'Meter ab Start': '1500' },
  ]);
});

it('names where an escort joined in the CSV report', () => {
  const events = [{ type: 'joined', seq: 0, at: '2027-07-01T22:30:00Z', chainageM: 900.4 }];
  const csv = tripReportCsv({ ...report, events, language: 'de' });
  expect(parse(csv, { bom: true, columns: true, delimiter: ';' })[0]).toMatchObject({
    Eintrag: 'In die Strecke eingestiegen',
    'Meter ab Start': '900',
    Zeit: '02.07.2027 00:30:00',
  });
});

it('labels a report in English for a language that papers lack', async () => {
  const text = await textOf(tripReportPdf({ ...report, language: 'tr' }));
  for (const words of [
    'TRIP REPORT',
    '02/07/2027 00:31:00',
    '200 m before',
    '40 m after',
    '5 km/h',
    'Left the route',
  ]) {
    expect(text).toContain(words);
  }
});

it.each([...TEXTS.keys()])(
  'prints a report in %s, and the font has every letter of its labels',
  async (language) => {
    const labels = labelsFor(language);
    const text = await textOf(tripReportPdf({ ...report, language }));
    expect(text).toContain(labels.report.toUpperCase());
    expect(labels.report === 'Trip report').toBe(language === 'en');

    const all = JSON.stringify(labels);
    const letters = [...new Set((all + all.toUpperCase()).match(/\p{L}/gu))];
    const paper = new Paper('', () => '');
    paper.paragraph(letters.join(' '));
    paper.heading(letters.join(' '));
    expect((await textOf(paper.finish())).match(/\p{L}/gu)).toEqual([...letters, ...letters]);
  },
);

it('prints every word of every condition, across pages and alphabets', async () => {
  const conditions = [
    ...Array.from({ length: 60 }, (_, at) => condition(`c${at}`, `Nr${at}x Łódź Győr Русе`)),
    condition('long', `${'Wort\n'.repeat(200)}Schluss`),
    condition('last', 'Letzte'),
  ];
  const permit = {
    ...emptyDraft().cover,
    id: 'ABCDEFGHJ',
    revision: 2,
    status: 'withdrawn',
  };
  const text = await textOf(
    handoutPdf({
      permit,
      contacts: [],
      parts: [{ ...FIRST_PART, lengthM: 2000, roads: [], conditions }],
      language: 'de',
    }),
  );
  expect(text.match(/Nr\d+x Łódź Győr Русе/g)).toHaveLength(60);
  expect(text.match(/Wort\b/g)).toHaveLength(200);
  expect(text).toMatch(/ZURÜCKGEZOGEN[^]*Schluss[^]*Letzte/);
});

it('prints words as they are written, however their letters are encoded', async () => {
  const paper = new Paper('', () => '');
  paper.paragraph(`3x4 -> ${'Brücke'.normalize('NFD')} Fahr\u00ADbahn`);
  expect(await textOf(paper.finish())).toBe('3x4 -> Brücke Fahrbahn');
});

it('shortens only the longest texts, and no further than the total asks', () => {
  const lengths = fc.array(fc.integer({ min: 0, max: 4000 }), { maxLength: 30 });
  fc.assert(
    fc.property(lengths, fc.nat(50_000), (all, totalChars) => {
      const cutTo = (most) => all.reduce((sum, length) => sum + Math.min(length, most), 0);
      const most = longestQuote(all, totalChars);
      expect(cutTo(most)).toBeLessThanOrEqual(totalChars);
      if (most < Infinity) expect(cutTo(most + 1)).toBeGreaterThan(totalChars);
    }),
  );
});

it('says that it shortens conditions, and cuts no figure in two', async () => {
  const paper = new Paper('', () => '');
  const text = `${'a'.repeat(190)} Tempo 120 km/h ${'b'.repeat(100)}`;
  const quote = quoter(paper, Array(5000).fill({ text }), labelsFor('en'));
  expect(quote(text)).toMatch(/a Tempo 120 +\[…]$/);
  expect(quote(`aa${text}`)).toMatch(/a Tempo +\[…]$/);
  expect(await textOf(paper.finish())).toContain('Long conditions are shortened');
});

it('exports GPX that reads back as the same line, whatever the texts hold', () => {
  const routePoints = [49, 49.0012345].map((lat) => ({ lat, lon: 11 }));
  const conditions = [condition('a', 'Höhe < 4 m & </desc>\u0001')];
  const gpx = routeGpx({
    permit: { title: 'A & <B>', partCount: 1 },
    parts: [{ ...FIRST_PART, route: { routePoints, conditions } }],
  });
  expect(gpx).not.toContain('\u0001');
  expect(readRouteFile(Buffer.from(gpx)).lines).toMatchObject([
    { name: 'A & <B>', points: routePoints },
  ]);
});
