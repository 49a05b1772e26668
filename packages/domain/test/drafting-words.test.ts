import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findPassages, lettersOf } from '../src';
import { furnitureSpans, layOut, unwrapText, withoutFurniture } from '../src/pages';

describe("a condition's words", () => {
  it("lose only the page's line breaks", () => {
    expect(
      unwrapText('Die Zu-\nund Abfahrt ist im Fahr-\nstreifen der Rhein-\nBrücke\n zu  nehmen. '),
    ).toBe('Die Zu- und Abfahrt ist im Fahrstreifen der Rhein-Brücke zu nehmen.');
    fc.assert(fc.property(fc.string(), (text) => lettersOf(unwrapText(text)) === lettersOf(text)));
  });

  it.each([
    ['BF3-\nFahrzeug', 'BF3-Fahrzeug'],
    ['22:00-\n06:00', '22:00-06:00'],
    ['3-\nachsig', '3-achsig'],
    ['BF3- \n oder BF4', 'BF3- oder BF4'],
    ['A5 -\nA6', 'A5 - A6'],
  ])('keep a hyphen beside a figure: %j', (lines, text) => expect(unwrapText(lines)).toBe(text));

  it('are selected over a page break without its footer and head', () => {
    const item = (str, y) => ({ str, transform: [10, 0, 0, 10, 50, y], width: 5 * str.length });
    const lines = layOut(
      ['Die Brücke ist im Allein-', 'gang zu befahren.'].map((body, index) => ({
        items: [item('Landratsamt Au', 810), item(body, 400), item(`Seite ${index + 1} von 2`, 30)],
        viewport: { width: 595, height: 842, transform: [1, 0, 0, -1, 0, 842] },
      })),
    );
    const selected = 'ist im Allein-\nSeite 1 von 2\nLandratsamt Au\ngang zu befahren.';
    expect(unwrapText(withoutFurniture(selected, lines))).toBe('ist im Alleingang zu befahren.');
  });

  it('are found round the footer and head that were left out of them', () => {
    const item = (str, y) => ({ str, transform: [10, 0, 0, 10, 50, y], width: 5 * str.length });
    const sheets = ['Im Alleingang. Im Allein-', 'gang. Ende.'].map((body, index) => ({
      items: [item('Landratsamt Au', 810), item(body, 400), item(`Seite ${index + 1} von 2`, 30)],
      viewport: { width: 595, height: 842, transform: [1, 0, 0, -1, 0, 842] },
    }));
    const texts = sheets.map(({ items }) => items.map(({ str }) => str).join('\n'));
    const pages = texts.map(lettersOf);
    const marked = (...conditions) =>
      findPassages(pages, conditions, furnitureSpans(texts, layOut(sheets))).map(
        ({ page, offset, length }) => pages[page - 1].slice(offset, offset + length),
      );
    const read = { id: 'a', text: 'Im Alleingang.' };
    expect(marked({ ...read, sourcePage: 1, sourceOffset: 25 })).toEqual(['imallein', 'gang']);
    expect(marked(read, read, read)).toEqual(['imalleingang', 'imallein', 'gang']);
    expect(marked({ id: 'b', text: 'Landratsamt Au' })).toEqual(['landratsamtau']);
  });

  it('account for one occurrence each in the permit', () => {
    const pages = ['Deckblatt', 'A: Im Allein-\ngang. B: Im Alleingang. C: Im', 'Alleingang.'].map(
      lettersOf,
    );
    const text = 'Im Alleingang.';
    const found = (conditions) =>
      findPassages(pages, conditions).map(({ conditionId, page, offset }) => [
        conditionId,
        page,
        offset,
      ]);
    expect(found([{ id: 'b', text, sourcePage: 2, sourceOffset: 14 }])).toEqual([['b', 2, 14]]);
    expect(
      found([
        { id: 'x', text },
        { id: 'a', text, sourcePage: 2, sourceOffset: 1 },
        { id: 'y', text },
        { id: 'z', text },
        { id: 'n', text: 'Neu' },
      ]),
    ).toEqual([
      ['a', 2, 1],
      ['x', 2, 14],
      ['y', 2, 27],
    ]);
  });
});
