import { LIMITS } from '@otn/domain';
import { unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readConditionTable } from '../../src/importers/table/read-condition-table';
import { workbook } from './workbook';

const read = (content, encoding = 'windows-1252') =>
  readConditionTable(Buffer.from(content), encoding);
const firstRow = async (content) => (await read(content)).rows[0];

const TEXT = 'Brücke mittig, im Alleingang';
const GERMAN = `Auflagen Tour 7;;;\r\n;;;\r\nMeter ab Start;Auflage;Art;Tempo (km/h)\r\n1.250,5;${TEXT};Brücke;5 km/h\r\n;;;\r\n`;

it.each([
  ['English CSV', `text,Chainage (m),category,speedLimitKmh\n"${TEXT}",1250.5,bridge,5`],
  ['German Excel in UTF-8', `\uFEFF${GERMAN}`],
  ['a table with a sum under it', `${GERMAN};Summe;;5`],
  ['German Excel in its code page', Buffer.from(GERMAN, 'latin1')],
  ['a row of units', `Text;Von;Art;Tempo\n;[m];;km/h\n${TEXT};1.250,5;BW;5`],
  ['Unicode text', Buffer.from(`\uFEFF${GERMAN.replace(/;/g, '\t')}`, 'utf16le')],
  ['pasted cells', ` TEXT \tMeter\tKategorie\tkm/h\n${TEXT} \t1 250,5 m\tBRUECKE\t5\n`],
  ['xlsx', workbook([['Tour 7'], [], ['Text', 'Meter', 'Art', 'Tempo'], [TEXT, 1250.5, 'BW', 5]])],
])('reads the same condition from %s', async (_, content, encoding?) => {
  expect(await read(content, encoding)).toEqual({
    rows: [
      {
        row: expect.any(Number),
        text: TEXT,
        category: 'bridge',
        general: false,
        chainageM: 1250.5,
        speedLimitKmh: 5,
        problems: [],
      },
    ],
    ignoredColumns: [],
    ignoredRows: expect.any(Array),
    ignoredSheets: [],
  });
});

it.each(['km', 'Betriebs-km', 'Chainage (km)', 'Station'])(
  'never takes a column "%s" for chainage',
  async (heading) => {
    const row = await firstRow(`Text;${heading}\nHalt;43,2`);
    expect([row.roadMarker, row.chainageM]).toEqual(['43,2', undefined]);
  },
);

it.each([
  ['Meter', 'km 43,2', 'chainageM', 'roadMarker'],
  ['Chainage', '1.250', 'chainageM', 'ambiguousNumber'],
  ['Meter;Bis (m)', '900;800', 'endChainageM', 'endBeforeStart'],
  ['Tempo', 'Schritt', 'speedLimitKmh', 'unreadable'],
  ['Tempo', '500', 'speedLimitKmh', 'outOfRange'],
  ['Lat;Lon', '49,5;', 'lon', 'missing'],
  ['Allgemein;Meter', 'ja;900', 'general', 'generalWithPlace'],
  ['Allgemein;Meter;Bis (m)', 'ja;0;900', 'general', 'generalWithPlace'],
])('names the cell that it leaves out: %s %s', async (headings, cells, column, code) => {
  const row = await firstRow(`Text;${headings}\n\nHalt;${cells}`);
  expect(row).toMatchObject({ row: 3, text: 'Halt', general: false, problems: [{ column, code }] });
  expect(row[column]).toBeFalsy();
});

it('reads places, general conditions and text of several lines', async () => {
  const table = await read(
    'Pos.;Auflage;Text;Koordinaten;Art;Seite;Sprache\n' +
      '1;21;"Nur ""nachts"";\r\nnicht bei Nebel";-;Allgemein;S. 4;Deutsch\n' +
      '2;22;Rechts fahren;49,51 11,28;Spur;;de-AT',
  );
  expect(table).toMatchObject({
    rows: [
      { text: 'Nur "nachts";\nnicht bei Nebel', general: true, sourcePage: 4, language: 'de' },
      { position: { lat: 49.51, lon: 11.28 }, category: 'lane', language: 'de', problems: [] },
    ],
    ignoredColumns: ['Pos.', 'Auflage'],
  });
});

it('takes "43,2" for metres only under a heading that says metres', async () => {
  const places = async (content) =>
    (await read(content)).rows.map((row) => row.roadMarker ?? row.chainageM);
  expect(await places('Text;Entfernung ab Start\nHalt;12\nHalt;43,2')).toEqual(['12', '43,2']);
  expect(
    await places(
      workbook([
        ['Text', 'Chainage'],
        ['Halt', 43.215],
      ]),
    ),
  ).toEqual(['43.215']);
  expect(await places('Text;Entfernung ab Start (m)\nHalt;43,2')).toEqual([43.2]);
  expect(await places('Text;Chainage\nHalt;12\nHalt;1250,5')).toEqual([12, 1250.5]);
});

it('leaves no condition out unsaid', async () => {
  const table = await read(
    'Nr;Text\n1;Nur nachts\n\nkm;Text;Art\ngesamt;Nicht bei Nebel;\nSumme;1;',
  );
  expect(table).toMatchObject({
    rows: [{ text: 'Nicht bei Nebel' }],
    ignoredRows: ['Nr | Text', '1 | Nur nachts'],
  });
  const twoRuns = workbook([['Text'], ['Halt']], '', ['Hinfahrt', 'Rückfahrt']);
  expect((await read(twoRuns)).ignoredSheets).toEqual(['Rückfahrt']);
  expect((await firstRow('Text;Meter\nHalt;km 43,2')).roadMarker).toBe('km 43,2');
});

it('takes the most conditions allowed, and a sheet that is formatted to its last cell', async () => {
  expect((await read(`Text\n${'Halt\n'.repeat(LIMITS.conditions)}`)).rows).toHaveLength(
    LIMITS.conditions,
  );
  const formatted = '<row r="9" s="1"/><row r="1048576"><c r="XFD1048576" s="1"/></row>';
  expect((await read(workbook([['Text'], ['Halt']], formatted))).rows).toHaveLength(1);
});

it('reads "1.000" as a thousand where the unit is metres', async () => {
  expect(await firstRow('Text;Von (m);Bis (m);Vorlauf\nHalt;1.000;1,080;1.500')).toMatchObject({
    chainageM: 1000,
    endChainageM: 1080,
    triggerBeforeM: 1500,
    problems: [],
  });
});

it.each(['\t', ';'])('a quotation mark that closes no cell swallows no row (%j)', async (tab) => {
  const lines = [
    'Text|Meter',
    '"Alte Brücke mittig|100',
    'Halt|200',
    '"Zwei\nZeilen"|300',
    '"Tor" 2|400',
  ];
  const { rows } = await read(lines.join('\n').replaceAll('|', tab));
  expect(rows.map(({ text, chainageM }) => [text, chainageM])).toEqual([
    ['"Alte Brücke mittig', 100],
    ['Halt', 200],
    ['Zwei\nZeilen', 300],
    ['"Tor" 2', 400],
  ]);
});

/** A workbook with a replacement made in each of its parts that has the text. */
function edited(book: Uint8Array, ...changes: [string | RegExp, string][]) {
  const parts = Object.entries(unzipSync(book)).map(([name, bytes]) => {
    const xml = changes.reduce((text, change) => text.replace(...change), `${Buffer.from(bytes)}`);
    return [name, Buffer.from(xml)];
  });
  return zipSync(Object.fromEntries(parts));
}
const TWO_ROWS = [
  ['Text', 'Meter', 'Tempo'],
  ['Halt', 100, 5],
  ['Mittig', 200],
];

it('gives a merged cell to each of its rows', async () => {
  const merges = '</sheetData><mergeCells><mergeCell ref="C2:C3"/></mergeCells>';
  const { rows } = await read(edited(workbook(TWO_ROWS), ['</sheetData>', merges]));
  expect(rows.map((row) => row.speedLimitKmh)).toEqual([5, 5]);
});

it.each([
  ['hidden', ['name="Old"', 'name="Old" state="hidden"']],
  ['a chart', ['worksheet" Target="worksheets/0.xml', 'chartsheet" Target="chartsheets/0.xml']],
])('passes over a sheet that is %s', async (_, change: any) => {
  const table = await read(edited(workbook(TWO_ROWS, '', ['Old', 'New &amp; good']), change));
  expect(table).toMatchObject({ rows: [{}, {}], ignoredSheets: [] });
});

it("names a formula's error", async () => {
  const broken = edited(workbook(TWO_ROWS), ['r="C2"><v>5', 'r="C2" t="e"><v>#REF!']);
  expect((await firstRow(broken)).problems).toEqual([
    { column: 'speedLimitKmh', code: 'unreadable', value: '#REF!' },
  ]);
  expect(await firstRow('Text;Meter\n#NV;100')).toMatchObject({ text: '', problems: [{}] });
});

it('never cuts a text at an unquoted separator', async () => {
  expect(await firstRow(`Auflage\n${TEXT}`)).toMatchObject({ text: TEXT, problems: [] });
  expect(await firstRow(`Meter,Text\n900,${TEXT}`)).toMatchObject({
    text: '',
    problems: [{ column: 'text', code: 'unreadable' }],
  });
});

it.each([
  ['saveAsXlsx', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['saveAsXlsx', zipSync({ 'content.xml': Buffer.from('<table/>') })],
  ['noTextColumn', '900;Halt'],
  ['noRows', 'Text;Meter\n;\n'],
  ['incompleteFile', 'Text;Meter\nHalt;1\n"Cut o'],
  ['unknownFormat', '%PDF-1.7'],
  ['tooLarge', `Text\n${'Halt\n'.repeat(LIMITS.conditions + 1)}`],
  ['tooLarge', `Text\n${'x'.repeat(600_000)}`],
  [
    'tooLarge',
    workbook([['Text']], '<row r="50000"><c r="GR50000"><v>1</v></c></row>', ['A', 'B']),
  ],
  ['tooLarge', workbook([['Text']], '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
])('refuses with %s (%#)', (code, content) =>
  expect(read(content)).rejects.toMatchObject({ code }),
);
