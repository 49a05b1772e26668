import { coverSheetSchema, dimensionsSchema, parseDay, parseDecimal } from '@otn/domain';
import sax from 'sax';
import type { StatedCondition, StatedPart } from '../../stated-permit.types';
import { statementOfFields } from './pieces';

interface Element {
  /** Without a namespace prefix. */
  name: string;
  text: string;
  children: Element[];
}

const MAX_DEPTH = 64;
/** No transport weighs this many tonnes, so a larger number is in kilograms. */
const MOST_TONNES = 2000;

function parse(bytes: Uint8Array): Element | undefined {
  const open: Element[] = [{ name: '', text: '', children: [] }];
  const parser = sax.parser(true);
  parser.onopentag = ({ name }) => {
    const element = { name: name.replace(/.*:/, ''), text: '', children: [] };
    open.at(-1)!.children.push(element);
    if (open.push(element) > MAX_DEPTH) throw new RangeError('Nested too deeply');
  };
  parser.ontext = parser.oncdata = (text) => (open.at(-1)!.text += text);
  parser.onclosetag = () => open.pop();
  parser.onerror = (error) => {
    throw error;
  };
  try {
    parser.write(new TextDecoder().decode(bytes)).close();
    return first(open[0], 'BescheidAsXML');
  } catch {
    // Any file can be attached. Without its XML, a permit is read from its pages.
    return undefined;
  }
}

/** The elements of this name at any depth, since the depths are not documented. */
const all = (parent: Element | undefined, name: string): Element[] =>
  parent?.children.flatMap((child) => (child.name === name ? child : all(child, name))) ?? [];
const first = (parent: Element | undefined, ...path: string[]) =>
  path.reduce((element, name) => all(element, name)[0], parent);
const textOf = (parent: Element | undefined, ...path: string[]) =>
  first(parent, ...path)
    ?.text.replace(/\s+/g, ' ')
    .trim() ?? '';
const own = (parent: Element, name: string) =>
  parent.children.find((child) => child.name === name)?.text.trim();

const inOrder = (parent: Element | undefined, name: string) =>
  all(parent, name)
    .map((element, index) => ({ element, position: Number(own(element, 'Position') ?? index) }))
    .sort((a, b) => a.position - b.position);

/** The values that their field accepts. */
const valid = <Values extends object>(
  values: Values,
  shape: Record<keyof Values, { safeParse(value: unknown): { success: boolean } }>,
) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value && shape[field as keyof Values].safeParse(value).success,
    ),
  ) as { [Field in keyof Values]?: NonNullable<Values[Field]> };

function coverOf(root: Element) {
  const decision = first(root, 'BescheidXML');
  const [id, version] = ['AntragsID', 'Versionsnummer'].map((name) =>
    textOf(decision, 'Bescheidversion', name),
  );
  const day = (name: string) =>
    parseDay(textOf(decision, 'Geltungsdauer', name).replace(/(?<=\d)(?:[T ]\d\d:|Z|\+).*/, ''));
  return valid(
    {
      number: id && version ? `${id}_B_${version.padStart(2, '0')}` : '',
      authority: textOf(decision, 'EGB'),
      haulier: textOf(root, 'AntragStellerXML', 'Kurzname'),
      loadDescription: textOf(root, 'Ladung', 'Beschreibung'),
      validFrom: day('Von'),
      validTo: day('Bis'),
    },
    coverSheetSchema.shape,
  );
}

function sizesOf(root: Element) {
  const run = all(root, 'Lastfahrt').find(({ children }) => children.length > 0);
  const number = (name: string) => parseDecimal(textOf(run, name));
  const weight = number('GesamtGewicht');
  return valid(
    {
      lengthM: number('Laenge'),
      widthM: number('Breite'),
      heightM: number('Hoehe'),
      totalWeightT: weight > MOST_TONNES ? weight / 1000 : weight,
    },
    dimensionsSchema.shape,
  );
}

/** As the permit prints it: "69469 Weinheim, Werkstraße 4 {Tor Süd, 49.5, 8.6}". */
function addressOf(point: Element | undefined) {
  const words = (separator: string, ...values: string[]) => values.filter(Boolean).join(separator);
  const line = (...names: string[]) => words(' ', ...names.map((name) => textOf(point, name)));
  const degrees = (...names: string[]) =>
    names.map((name) => textOf(point, 'GeoKoordinate', name)).find(Boolean) ?? '';
  const note = words(
    ', ',
    line('Ortsbeschreibung'),
    degrees('Breite', 'Latitude'),
    degrees('Laenge', 'Longitude'),
  );
  return words(
    ' ',
    words(', ', line('Postleitzahl', 'Ort'), line('Strasse', 'Hausnummer')),
    note && `{${note}}`,
  );
}

const partsOf = (root: Element): StatedPart[] =>
  inOrder(root, 'Fahrtwege').flatMap((route) =>
    inOrder(route.element, 'Fahrtwegteile').map(({ element, position }) => ({
      label: `${route.position + 1}.${position + 1}`,
      loaded: !/^(?:false|0)$/i.test(own(element, 'Lastfahrt') ?? ''),
      start: addressOf(first(element, 'StartGeoPunkt')),
      words: inOrder(element, 'FahrtwegSegmente')
        .map((segment) => textOf(segment.element, 'Beschreibung'))
        .join(' - '),
      end: addressOf(first(element, 'ZielGeoPunkt')),
      lines: [],
      doubts: [],
    })),
  );

/** Their names read as a table's headings do. */
const FIELDS = [
  'FahrtwegteilZuordnung',
  'Strasse',
  'Bauwerksnummer',
  'NetzknotenVon',
  'NetzknotenNach',
  'KM_von',
  'KM_bis',
  'Widerstandsart',
  'Hinweis',
];

const conditionsOf = (root: Element): StatedCondition[] =>
  all(root, 'StreckenauflageXML').map((entry) => {
    const fields = FIELDS.map((label) => {
      const value = textOf(entry, label);
      return { label, value: label.startsWith('KM') ? value.replace('.', ',') : value };
    });
    const { parts, place, text } = statementOfFields(fields);
    return { parts, placeWords: place, text, lines: [], doubts: [] };
  });

/** What an original from VEMAGS carries as an attachment. Reprints and scans have lost it. */
export function embeddedPermit(attachments: readonly Uint8Array[]) {
  const root = attachments.map(parse).find(Boolean);
  return (
    root && {
      cover: coverOf(root),
      sizes: sizesOf(root),
      parts: partsOf(root),
      conditions: conditionsOf(root),
    }
  );
}
