import type { InventedCondition } from './invented-permit';
import type { TableStyle, Typesetter } from './typesetter';

type Layout = (page: Typesetter, conditions: InventedCondition[], style: TableStyle) => void;

const km = (value?: number) => value?.toFixed(3).replace('.', ',') ?? '';

/** The place within its road. */
function locatorOf({ km: markers, structure, where }: InventedCondition, until = 'bis') {
  if (structure) return `BW ${structure[0]}, NK ${structure[1]} – ${structure[2]}`;
  return where ?? `km ${markers!.map(km).join(` ${until} `)}`;
}

const placeOf = (condition: InventedCondition) => `${condition.road}, ${locatorOf(condition)}`;

/** Under a heading for each route part. */
const byPart =
  (heading: (part: string) => string, layout: Layout): Layout =>
  (page, conditions, style) => {
    for (const part of new Set(conditions.map((each) => each.part))) {
      page.heading(heading(part));
      layout(
        page,
        conditions.filter((each) => each.part === part),
        style,
      );
    }
  };

const table =
  (
    columns: [
      heading: string,
      share: number,
      cell: (each: InventedCondition, index: number, all: InventedCondition[]) => string,
    ][],
    hasHeadings = true,
  ): Layout =>
  (page, conditions, style) =>
    page.table(
      columns.map(([, share]) => share),
      hasHeadings ? columns.map(([heading]) => heading) : undefined,
      conditions.map((each, index) => columns.map(([, , cell]) => cell(each, index, conditions))),
      style,
    );

const fields = (each: InventedCondition) =>
  [
    ['Fahrtwegteil', each.part],
    ['Straße', each.road],
    ['Lage', each.where],
    ['Bauwerksnummer', each.structure?.[0]],
    ['Netzknoten von', each.structure?.[1]],
    ['Netzknoten nach', each.structure?.[2]],
    ['km von', km(each.km?.[0])],
    ['km bis', km(each.km?.[1])],
    ['Hinweis', each.text],
  ].filter((field): field is [string, string] => !!field[1]);

export const CONDITION_LAYOUTS = {
  table: table([
    ['FW-Teil', 1.2, (each) => each.part],
    ['Straße', 2.4, (each) => each.road],
    ['Örtlichkeit', 3.5, (each) => locatorOf(each, '-')],
    ['Fahrauflage', 5, (each) => each.text],
  ]),
  wideTable: table([
    ['Lfd.\nNr.', 0.9, (_, index) => `${index + 1}`],
    ['Straße', 2.9, (each) => each.road],
    ['Bauwerks-\nnummer', 1.9, (each) => each.structure?.[0] ?? '–'],
    ['NK\nvon', 1.7, (each) => each.structure?.[1] ?? ''],
    ['NK\nnach', 1.7, (each) => each.structure?.[2] ?? ''],
    ['km\nvon', 1.6, (each) => km(each.km?.[0])],
    ['km\nbis', 1.6, (each) => km(each.km?.[1])],
    ['Hinweis', 5, (each) => (each.where ? `${each.where}: ${each.text}` : each.text)],
    ['Teil', 1, (each) => each.part],
  ]),
  orderFirstTable: byPart(
    (part) => `Auflagen zu Fahrtwegteil ${part}`,
    table([
      ['Maßnahme', 5, (each) => each.text],
      ['Straße', 2.4, (each) => each.road],
      ['Abschnitt', 4, (each) => locatorOf(each)],
    ]),
  ),
  dittoTable: table([
    ['Teil', 1, (each, index, all) => (all[index - 1]?.part === each.part ? '' : each.part)],
    ['Straße', 2.4, (each) => each.road],
    ['Stelle', 4, (each) => locatorOf(each)],
    ['Anordnung', 5, (each) => each.text],
  ]),
  strangeTable: table([
    ['Zuordnung', 1.8, (each) => each.part],
    ['Wo', 4, placeOf],
    ['Was zu tun ist', 5, (each) => each.text],
  ]),
  bareTable: byPart(
    (part) => `Teilstrecke ${part} (Lastfahrt)`,
    table(
      [
        ['', 2.4, (each) => each.road],
        ['', 4, (each) => locatorOf(each)],
        ['', 5, (each) => each.text],
      ],
      false,
    ),
  ),
  numbered: byPart(
    (part) => `Fahrtwegteil ${part}:`,
    (page, conditions) =>
      conditions.forEach((each, index) =>
        page.paragraph(`${placeOf(each)}: ${each.text}`, { marker: `${index + 1})`, indent: 28 }),
      ),
  ),
  bullets(page, conditions) {
    for (const each of conditions) {
      page.paragraph(`Teil ${each.part}: ${each.road} – ${locatorOf(each, '–')} – ${each.text}`, {
        marker: '•',
        indent: 12,
      });
    }
  },
  plainLines: byPart(
    (part) => `Für Fahrtwegteil ${part} gilt:`,
    (page, conditions) =>
      conditions.forEach((each) => page.paragraph(`${each.road} ${locatorOf(each)}: ${each.text}`)),
  ),
  bars(page, conditions) {
    for (const each of conditions)
      page.paragraph([each.part, each.road, locatorOf(each, '–'), each.text].join(' | '));
  },
  placeAbove: byPart(
    (part) => `Fahrtwegteil ${part} - Lastfahrt`,
    (page, conditions) => {
      for (const each of conditions) {
        page.paragraph(placeOf(each), { bold: true, tight: true });
        page.paragraph(each.text, { indent: 16 });
      }
    },
  ),
  fieldRows(page, conditions) {
    for (const each of conditions) {
      for (const [marker, value] of fields(each))
        page.paragraph(value, { marker, indent: 110, tight: true });
      page.skip();
    }
  },
  fieldsInLine(page, conditions) {
    for (const each of conditions) {
      const all = fields(each).map(([label, value]) => `${label}: ${value}`);
      page.paragraph(all.slice(0, -1).join('; '), { tight: true });
      page.paragraph(all.at(-1)!);
    }
  },
  prose: byPart(
    (part) => `Fahrtwegteil ${part}`,
    (page, conditions) =>
      page.paragraph(
        conditions
          .map((each) => `Auf der ${each.road} (${locatorOf(each)}) gilt: ${each.text}`)
          .join(' '),
      ),
  ),
} satisfies Record<string, Layout>;
