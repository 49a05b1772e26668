import { LIMITS } from '@otn/domain';
import { expect, it } from 'vitest';
import { readConditionTable } from '../../src/importers/table/read-condition-table';
import { workbook } from './workbook';

const read = (content, encoding = 'utf-8') => readConditionTable(Buffer.from(content), encoding);
const firstRow = async (content) => (await read(content)).rows[0];

const TEXT = 'Brücke mittig, im Alleingang';
const GERMAN = `Auflagen Tour 7;;;\r\n;;;\r\nMeter ab Start;Auflage;Art;Tempo (km/h)\r\n1.250,5;${TEXT};Brücke;5 km/h\r\n;;;\r\n`;

it.each([
  ['English CSV', `text,Chainage (m),category,speedLimitKmh\n"${TEXT}",1250.5,bridge,5`],
  ['German Excel in UTF-8', `\uFEFF${GERMAN}`],
  ['a table with a sum under it', `${GERMAN};Summe;;5`],
  ['German Excel in its code page', Buffer.from(GERMAN, 'latin1'), 'windows-1252'],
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
  ['Meter', '1.250', 'chainageM', 'ambiguousNumber'],
  ['Meter;Bis (m)', '900;800', 'endChainageM', 'endBeforeStart'],
  ['Tempo', 'Schritt', 'speedLimitKmh', 'unreadable'],
  ['Tempo', '500', 'speedLimitKmh', 'outOfRange'],
  ['Lat;Lon', '49,5;', 'lon', 'missing'],
  ['Allgemein;Meter', 'ja;900', 'general', 'unreadable'],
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

it('never cuts a text at an unquoted separator', async () => {
  expect(await firstRow(`Auflage\n${TEXT}`)).toMatchObject({ text: TEXT, problems: [] });
  expect(await firstRow(`Meter,Text\n900,${TEXT}`)).toMatchObject({
    text: '',
    problems: [{ column: 'text', code: 'unreadable' }],
  });
});

it.each([
  ['notUtf8', Buffer.from(GERMAN, 'latin1')],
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
