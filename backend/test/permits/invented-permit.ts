import { CONDITION_LAYOUTS } from './condition-layouts';
import { Typesetter, type PageStyle, type TableStyle } from './typesetter';

export interface InventedCondition {
  part: string;
  road: string;
  km?: [from: number, to?: number];
  structure?: [number: string, fromNode: string, toNode: string];
  where?: string;
  text: string;
}

export interface InventedPart {
  label: string;
  loaded: boolean;
  start: string;
  words: string;
  end: string;
}

export interface InventedPermit {
  number: string;
  /** As printed. */
  granted: [from: string, to: string];
  /** Length, width, height and weight. */
  loaded: number[];
  axleLoadsT: number[];
  parts: InventedPart[];
  general: string[];
  conditions: InventedCondition[];
  /** Paragraphs among the conditions that are none. */
  remarks?: string[];
  /** A part's roads as annex 2 changes them. With no parts, there is only the note in the margin. */
  changed?: InventedPart[];
  /** Pages of legal text are added up to this many. */
  pages?: number;
}

export interface Print extends PageStyle, TableStyle {
  conditions?: keyof typeof CONDITION_LAYOUTS;
  cover?: keyof typeof COVER_LAYOUTS;
  xml?: boolean;
}

export const EMPTY_RUN = [18.75, 2.55, 3.9, 31];
const LOAD = [12.4, 2.8, 3.1, 38];
const APPLIED = ['02.01.2027', '30.12.2027'];
const LEGAL_TEXT =
  'Gegen diese Entscheidung kann innerhalb eines Monats nach ihrer Bekanntgabe Widerspruch erhoben werden, und zwar schriftlich oder zur Niederschrift bei der Stelle, die sie erlassen hat. ';

const comma = (value: number) => String(value).replace('.', ',');
const spacings = ({ axleLoadsT }: InventedPermit) =>
  axleLoadsT.slice(1).map((_, at) => (at === 2 ? 8.2 : 1.36));
const labelled = ([length, width, height, weight]: number[]) =>
  `Länge: ${comma(length!)} m   Breite: ${comma(width!)} m   Höhe: ${comma(height!)} m   Masse: ${comma(weight!)} t`;

export const COVER_LAYOUTS = {
  points(page: Typesetter, permit: InventedPermit) {
    page.table([1, 1], undefined, [
      ['Firma: Schwerlast Übungsland KG', 'Behörde: Kreisamt Übungsland'],
    ]);
    page.paragraph(`1. Für die Zeit vom ${APPLIED[0]} bis einschließlich ${APPLIED[1]}`);
    page.heading('2. Ladung');
    page.paragraph('Transformator');
    page.paragraph(labelled(LOAD));
    page.heading('5. Fahrzeugkombination');
    page.table(
      [1.2, 1, 1, 1, 1.5, 1.4, 1.2],
      [
        '',
        'Länge [m]',
        'Breite [m]',
        'Höhe [m]',
        'absenkbar\nauf [m]',
        'Leermasse\nAnhänger [t]',
        'Gesamt [t]',
      ],
      [
        ['Leerfahrt', ...EMPTY_RUN.slice(0, 3).map(comma), '', '19', comma(EMPTY_RUN[3]!)],
        [
          'Lastfahrt',
          ...permit.loaded.slice(0, 3).map(comma),
          '4,05',
          '19',
          comma(permit.loaded[3]!),
        ],
      ],
    );
    page.paragraph(permit.axleLoadsT.map(comma).join('   '), {
      marker: 'Achslast [t]',
      indent: 110,
    });
    page.paragraph(spacings(permit).map(comma).join('   '), {
      marker: 'Achsabstand [m]',
      indent: 110,
    });
    return `Die Erlaubnis wird erteilt und gilt vom ${permit.granted[0]} bis zum ${permit.granted[1]}.`;
  },
  sideBySide(page: Typesetter, permit: InventedPermit) {
    page.table([1, 2], undefined, [
      ['Antragsteller', 'Schwerlast Übungsland KG'],
      ['Erlaubnisbehörde', 'Kreisamt Übungsland'],
      ['Beantragte Geltungsdauer', APPLIED.join(' – ')],
      ['Ladegut', 'Transformator'],
    ]);
    const units = [
      ['Länge in cm', 100],
      ['Breite in cm', 100],
      ['Höhe in cm', 100],
      ['Gewicht in kg', 1000],
    ] as const;
    page.table(
      [2, 1, 1, 1],
      ['', 'Ladung', 'unbeladen', 'beladen'],
      units.map(([name, factor], at) => [
        name,
        ...[LOAD, EMPTY_RUN, permit.loaded].map((sizes) => String(Math.round(sizes[at]! * factor))),
      ]),
    );
    for (let from = 0; from < permit.axleLoadsT.length; from += 4) {
      page.paragraph(
        `Achslasten in t: ${permit.axleLoadsT
          .slice(from, from + 4)
          .map(comma)
          .join(' / ')}`,
      );
      const centimetres = spacings(permit)
        .slice(from, from + 4)
        .map((metres) => Math.round(metres * 100));
      if (centimetres.length > 0) page.paragraph(`Achsabstände in cm: ${centimetres.join(' / ')}`);
    }
    return `Gültig von: ${permit.granted[0]}   Gültig bis: ${permit.granted[1]}`;
  },
  bareRows(page: Typesetter, permit: InventedPermit) {
    page.paragraph('Firma : Schwerlast Übungsland KG');
    page.paragraph('Behörde : Kreisamt Übungsland');
    page.paragraph(`Zeitraum laut Antrag: ${APPLIED.join(' bis ')}`);
    page.paragraph('Ladung: Transformator');
    page.paragraph(
      `Abmessungen der Ladung: ${LOAD.slice(0, 3).map(comma).join(' x ')} m, ${LOAD[3]} t`,
    );
    const row = (sizes: number[], lowered: string[]) =>
      [
        ...sizes.slice(0, 3).map((size) => `${comma(size)} m`),
        ...lowered,
        `${comma(sizes[3]!)} t`,
      ].join(' ');
    page.paragraph(row(EMPTY_RUN, []), { marker: 'Leerfahrt', indent: 80 });
    page.paragraph(row(permit.loaded, ['4,05 m']), { marker: 'Lastfahrt', indent: 80 });
    page.paragraph(`Achslast [t] ${permit.axleLoadsT.map(comma).join('  ')}`);
    page.paragraph(`Achsabstand [m] ${spacings(permit).map(comma).join('  ')}`);
    return `Abweichend vom Antrag ist die Erlaubnis befristet auf ${permit.granted.join(' - ')}.`;
  },
};

function printParts(page: Typesetter, parts: InventedPart[], note: string[] = []) {
  page.paragraph('Fahrtweg: 1', { margin: note[0] });
  parts.forEach(({ label, loaded, start, words, end }, index) => {
    const margin = index ? '' : note[1];
    page.paragraph(`Fahrtwegteil: ${label} - ${loaded ? 'Lastfahrt' : 'Leerfahrt'}`, {
      tight: true,
      margin,
    });
    page.paragraph(start, { marker: 'Start:', indent: 40, tight: true });
    page.paragraph(words, { indent: 40, tight: true });
    page.paragraph(end, { marker: 'Ziel:', indent: 40 });
  });
}

function xmlOf(permit: InventedPermit) {
  const tag = (name: string, ...content: unknown[]) =>
    content[0] === undefined ? '' : `<b:${name}>${content.flat().join('')}</b:${name}>`;
  const period = (days: string[]) =>
    tag(
      'Geltungsdauer',
      ['Von', 'Bis'].map((name, at) =>
        tag(name, `${days[at]!.split('.').reverse().join('-')}T00:00:00+01:00`),
      ),
    );
  const sizes = (values: number[]) =>
    ['Laenge', 'Breite', 'Hoehe'].map((name, at) => tag(name, values[at]));
  const point = (name: string, address: string) => {
    const [, code, town, street, note] = /^(\d+) (.*?), (.*?)(?: \{(.*)\})?$/.exec(address)!;
    return tag(
      name,
      tag('Adresse', tag('Strasse', street), tag('Postleitzahl', code), tag('Ort', town)),
      tag('Ortsbeschreibung', note),
    );
  };
  const parts = permit.parts.map(({ loaded, start, words, end }, at) =>
    tag(
      'Fahrtwegteile',
      tag('Position', at),
      tag('Lastfahrt', loaded),
      point('StartGeoPunkt', start),
      point('ZielGeoPunkt', end),
      tag('FahrtwegSegmente', tag('Position', 0), tag('Beschreibung', words)),
    ),
  );
  const conditions = permit.conditions.map(({ part, road, km, structure, where, text }) =>
    tag(
      'StreckenauflageXML',
      tag('FahrtwegteilZuordnung', part),
      tag('Strasse', road),
      tag('Bauwerksnummer', structure?.[0]),
      tag('NetzknotenVon', structure?.[1]),
      tag('NetzknotenNach', structure?.[2]),
      tag('KM_von', km?.[0]),
      tag('KM_bis', km?.[1]),
      tag('Hinweis', where ? `${where}: ${text}` : text),
    ),
  );
  const [id, , version] = permit.number.split('_');
  const content = [
    tag(
      'AntragXML',
      tag('AntragStellerXML', tag('Kurzname', 'Schwerlast Übungsland KG')),
      tag(
        'AntragDetailXML',
        period(APPLIED),
        tag('Ladung', tag('Beschreibung', 'Transformator'), sizes(LOAD)),
        tag(
          'Lastfahrt',
          tag('Abmessung', sizes(permit.loaded)),
          tag('GesamtGewicht', permit.loaded[3]! * 1000),
        ),
        tag('Fahrtwege', tag('Position', 0), parts),
      ),
    ),
    tag(
      'BescheidXML',
      tag('Bescheidversion', tag('AntragsID', id), tag('Versionsnummer', Number(version))),
      tag('EGB', 'Kreisamt Übungsland'),
      period(permit.granted),
    ),
    tag('StellungnahmeStreckenAuflagenXML', conditions),
  ];
  return Buffer.from(
    `\ufeff<?xml version="1.0"?><b:BescheidAsXML xmlns:b="urn:invented">${content.join('')}</b:BescheidAsXML>`,
  );
}

/** An invented permit as a PDF, in one of many layouts. */
export function printPermit(permit: InventedPermit, print: Print = {}, embedded = permit) {
  const page = new Typesetter(print, `Bescheidversion    ${permit.number}`);
  const decision = COVER_LAYOUTS[print.cover ?? 'points'](page, permit);
  page.heading('9. Fahrtweg');
  printParts(page, permit.parts, permit.changed && ['Fahrtweg geändert', 'siehe Anlage 2']);
  page.heading('10. Antragsrelevante Mitteilungen:');
  page.paragraph('Fahrtweg: 1 ist der Firma von früheren Fahrten bekannt.');
  page.heading('Bescheid');
  page.paragraph(decision);

  page.newPage(print.twoColumns ? 2 : 1);
  page.heading('Anlage 1: Allgemeine Auflagen');
  for (const text of permit.general) page.paragraph(text);
  if (permit.changed?.length) {
    page.heading('Anlage 2: Geänderter Fahrtweg');
    printParts(page, permit.changed);
  }
  page.heading('Anlage 3: Streckenbezogene Auflagen');
  page.heading('Landesbetrieb Straßenbau Übungsland');
  CONDITION_LAYOUTS[print.conditions ?? 'table'](page, permit.conditions, print);
  page.skip(10);
  for (const text of permit.remarks ?? []) page.paragraph(text);
  page.heading('Rechtsbehelfsbelehrung');
  do page.paragraph(LEGAL_TEXT.repeat(permit.pages ? 4 : 1));
  while (page.pageCount < (permit.pages ?? 0));
  if (print.xml) page.pdf.file(xmlOf(embedded), { name: 'daten.xml' });
  return page.finish();
}
