import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { readConditionTable } from '../../src/importers/table/read-condition-table';

const read = (content) => readConditionTable(Buffer.from(content), 'windows-1252');
/** Each row as its values and then its problems. */
const noted = ({ rows }) =>
  rows.map(({ text, parts, placeWords, chainageM, endChainageM, speedLimitKmh, problems }) =>
    [text, parts, placeWords, chainageM, endChainageM, speedLimitKmh]
      .concat(problems.map(({ code, value }) => `${code}(${value})`))
      .filter(Boolean)
      .join(' | '),
  );

describe('a workbook saved by LibreOffice', () => {
  it.each([
    [
      'formulas',
      [
        'Brücke mittig | 1250 | 1330 | 5',
        'Rechts | 12400 | 13200 | unreadable(#DIV/0!)',
        'Fehler | 3000 | unreadable(#N/A) | unreadable(#NAME?)',
        '3100 | unreadable(#VALUE!)',
      ],
    ],
    [
      'number-formats',
      [
        'Eins | A 6 | roadMarker(km 43.2)',
        'Zwei | A 6 | roadMarker(km 44)',
        'Drei | A 6 | roadMarker(km 43.2)',
      ],
    ],
    [
      'dates',
      [
        'Eins | 1.2 | A 6, km 43.215 bis km 44',
        'Zwei | 1.2 | A 6, km 43.2 bis km 44',
        'Drei | 1 | A 6, km 01.02.2027 | unreadable(01.02.2027)',
      ],
    ],
    [
      'times',
      ['Nur nachts | 100 | unreadable(01.02.2027)', 'Sperrung | 200', '06:00 | 300'],
      ['Von', 'Bis'],
    ],
    [
      'merged',
      [
        'Mittig | 100 | 200 | 5',
        'Mittig | 300 | 400 | 10',
        'missing() | unreadable(Rückfahrt)',
        'Rechts | 500 | 600',
      ],
    ],
    ['hidden', ['Sichtbar | 100 | 5', 'hidden(Versteckt)', 'hidden(Gefiltert)'], ['Tempo']],
    [
      'rich',
      [
        'Brücke mittig & "allein"\nnicht bremsen | 100 | 5',
        'Mit Notiz | 200',
        'struckOut(Tempo 30 10)',
        'struckOut(Gestrichen)',
        'Link a_x000D_b',
      ],
    ],
  ])('is read as it is shown: %s', async (name, rows, ignoredColumns = []) => {
    const table = await read(readFileSync(new URL(`libreoffice/${name}.xlsx`, import.meta.url)));
    expect([noted(table), table.ignoredColumns]).toEqual([rows, ignoredColumns]);
  });
});

it.each([
  ['Von;Bis', '800;1250', '800 | 1250'],
  ['From;To', '80 m;1,250', '80 | 1250'],
  ['Von (m);Bis', '80;120', '80 | 120'],
  ['Straße;Von;Bis', 'A 6;43,215;44', 'A 6, von km 43,215 bis km 44'],
  ['Road;From;To', 'A 6;43.2;44', 'A 6, von km 43.2 bis km 44'],
  ['Straße;km;Bis', 'A 6;43;44', 'A 6, km 43 bis km 44'],
  ['Straße;Von;Bis', 'A 6;AS Nord;AS Süd', 'A 6, von AS Nord bis AS Süd'],
  ['Straße;Von;Bis', 'A 6;6517001;6517045', 'A 6, von 6517001 bis 6517045'],
  ['Straße;Von;Bis', 'A 6;43;44', 'A 6 | ambiguousUnit(43) | ambiguousUnit(44)'],
  ['Von;Bis', '1.250;1.400', 'ambiguousUnit(1.250) | ambiguousUnit(1.400)'],
  ['Meter;Von;Bis', '70;22.00;06.00', '70'],
  ['km bis;Bauwerk;km;Straße', '44;6.517.512;43,2;A 6', 'A 6, BW 6517512, km 43,2 bis km 44'],
  ['Teil;Meter', '1,2;70', '1.2 | 70'],
  ['Teil;Meter', '01. Feb;70', '1.2 | 70'],
  ['Straße;km', 'A 6;12. Mai', 'A 6, km 12. Mai | unreadable(12. Mai)'],
  ['Bauwerk', '6,52E+06\n-;-', 'BW 6,52E+06 | unreadable(6,52E+06)'],
  ['Meter;Tempo', '70;Fehler:502', '70 | unreadable(Fehler:502)'],
])('reads "%s" over "%s"', async (headings, cells, meant) =>
  expect(noted(await read(`Text;${headings}\nHalt;${cells}`))).toEqual([`Halt | ${meant}`]),
);
