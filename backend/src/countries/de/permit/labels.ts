/** The headings of a table of conditions, which are also the labels of a form's fields. */

export type Role = 'number' | 'part' | 'road' | 'place' | 'text' | 'aside';

export interface Meaning {
  role: Role;
  /** What a bare value needs before it to be understood: "km" for "560,3". */
  prefix?: string;
}

const KM = '(?:betriebs|strecken|bau)?(?:km|kilometer|kilometrierung)|station(?:ierung)?';
const NODE = 'nk|netzknoten';
const TEXT =
  '(?:fahr|strecken)?auflagen?(?:text)?|massnahmen?|hinweise?|bemerkung(?:en)?|anordnung(?:en)?|bedingung(?:en)?|(?:ein|be)schraenkung(?:en)?|nebenbestimmung|text|wortlaut|verhalten|vorgaben?|anweisung|regelung|was';
const PLACE =
  'lage|ort|oertlichkeit|(?:strecken)?abschnitt|bereich|stelle|standort|position|ortsangabe|(?:bauwerks)?name|art|widerstand(?:sart)?|hindernis|objekt|wo|giltfuer';

const HEADINGS: [pattern: string, Role, prefix?: string][] = [
  ['(?:lfd)?nr|nummer|pos|ziffer', 'number'],
  [
    '(?:(?:fahrt?wegs?|strecken|routen)?teil(?:strecke|zuordnung)?|fwt?|fahrt?weg|fahrt)(?:nr)?',
    'part',
  ],
  ['str|strassen?(?:name|nr|bezeichnung)?|strecke|bab', 'road'],
  [`(?:${KM})(?:von)?bis|vonbis(?:${KM})|(?:${KM})(?:von|ab)?|(?:von|ab)(?:${KM})`, 'place', 'km'],
  [`(?:${NODE})(?:von)?(?:nach|bis)?|von(?:${NODE})|vnk`, 'place', 'von NK'],
  ['(?:bw|bauwerks?|asb)(?:nr|nummer)?|bruecke', 'place', 'BW'],
  ['von', 'place', 'von'],
  ['bis|nach', 'place', 'bis'],
  ['(?:fahrt)?richtung|fr', 'place', 'FR'],
  [`(?:${PLACE})(?:${PLACE}|km|bauwerk)?|bauwerk(?:${PLACE})`, 'place'],
  ['strasse(?:lage|ort|abschnitt|km|bauwerk)', 'road'],
  [`(?:${TEXT})(?:und)?(?:${TEXT})?`, 'text'],
  ['behoerde|bundesland|land|zustaendig|baulasttraeger', 'aside'],
];
/** The far ends come first, since the patterns above also take "km von - bis" in one. */
const ENDS: typeof HEADINGS = [
  [`(?:${KM})bis|bis(?:${KM})`, 'place', 'bis km'],
  [`(?:${NODE})(?:nach|bis)|(?:nach|bis)(?:${NODE})|nnk`, 'place', 'nach NK'],
];
const MEANINGS = [...ENDS, ...HEADINGS].map(([pattern, role, prefix]) => ({
  pattern: new RegExp(`^(?:${pattern})$`),
  meaning: { role, prefix },
}));

const LONGEST_HEADING = 40;

export function meaningOf(heading: string): Meaning | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const folded = heading
    .toLowerCase()
    .replace(/[äöü]/g, (umlaut) => `${umlaut.normalize('NFD')[0]}e`)
    .replace(/ß/g, 'ss')
    .replace(/\[.*\]|[^a-z\d]/g, '');
  return MEANINGS.find(({ pattern }) => pattern.test(folded))?.meaning;
}

export interface Field {
  label: string;
  value: string;
}

/** Up to two words and a colon. */
const LABEL = /(?<=^|[\s,;|])((?:\p{L}[\p{L}.-]* )?\p{L}[\p{L}./-]*) ?:(?=\s|$)/gu;

/** "Straße: A6, km: 5" as its fields, or nothing if the text does not begin with a known label. */
export function fieldsIn(text: string): Field[] {
  const labels = [...text.matchAll(LABEL)].flatMap(({ 0: whole, 1: words, index }) => {
    const label = [words!, words!.replace(/^\S+ /, '')].find(meaningOf);
    const start = index + words!.length - (label?.length ?? 0);
    return label ? [{ label, start, end: index + whole.length }] : [];
  });
  if (labels[0]?.start !== 0) return [];
  return labels.map(({ label, end }, at) => ({
    label,
    value: text.slice(end, labels[at + 1]?.start).replace(/^\s+|[\s,;|]+$/g, ''),
  }));
}
