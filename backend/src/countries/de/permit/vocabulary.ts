/** What a permit's words are about. Finding the place that they name is `place-words.ts`'s job. */

const ROAD_NUMBER = String.raw`(?:BAB|BAB A|Autobahn|(?:Bundes|Landes|Kreis|Staats)stra(?:ß|ss)e|St|[ABLKS]) ?\d{1,4}[a-z]?(?![\p{L}\d]|[.,]\d)`;
const NUMBERED_ROAD = new RegExp(String.raw`(?<![\p{L}\d])${ROAD_NUMBER}`, 'u');
const OPENS_WITH_ROAD = new RegExp(`^${ROAD_NUMBER}`, 'u');
const STREET =
  /(?<!\p{L})(?!(?:Fahrt?|Brems|Rettungs|Rad|Geh|Um|Bundes|Landes|Land|Kreis|Staats)(?:weg|straße)(?!\p{L}))\p{Lu}[\p{L}-]{2,}(?:[sS]tra(?:ß|ss)e|[sS]tr\.|[wW]eg|[aA]llee|[rR]ing|[dD]amm|[gG]asse|er (?:Stra(?:ß|ss)e|Str\.|Weg|Allee))(?!\p{L})/u;
/** What narrows a road down to a place. */
const LOCATOR = new RegExp(
  [
    String.raw`(?<![\p{L}\d])(?:[kK]m|KM|(?:Betriebs|Strecken|Bau)-?(?:km|kilometer)|Kilometer|Station|Stat\.)(?: von| ab)?[.:]? ?\d`,
    String.raw`(?<![\d.,])\d{7}[A-Z]?(?!\d)`,
    String.raw`\b(?:BW|Bauwerk)(?:-Nr\.| Nr\.)?:? ?\d`,
    String.raw`\b(?:A[SKD]|OD|Anschlussstelle|(?:Autobahnk|K)reuz|(?:Autobahnd|D)reieck|Einmündung|Kreuzung|Ecke|Ortsdurchfahrt) (?:mit |in |zur |der |die )*\p{Lu}`,
    String.raw`[gG]esamte[mnr]? (?:Abschnitt|Verlauf|Länge)`,
    String.raw`\p{Lu}[\p{L}-]{2,}(?:[bB]rücke|[tT]unnel)(?!\p{L})`,
  ].join('|'),
  'u',
);
/** Words that a place may have and that do not begin with a capital. */
const PLACE_GRAMMAR = new Set(
  `ab abbiegen am an auf aus bei beim bis ca das dem den der des die ganze ganzen ganzer gesamte
  gesamtem gesamten gesamter hinter im in km kompletter li links mit nach re rechts u und unter
  vom von vor zu zum zur zw zwischen über`.split(/\s+/),
);
const SIDE = /^(?:link|recht|alt|neu|ober|unter|(?:nörd|süd|öst|west)lich)(?:e[mnrs]?)?$/;
const OBSTACLE =
  /brücke|bauwerk|führung|tunnel|baustelle|engstelle|durchlass|kreisverkehr|richtung|\bFR\b/i;

/** What a transport is told to do. */
const MEASURE =
  /km ?\/ ?(?:h|std)|\bkmh|\btempo\b|\bv ?max|konvoi|beifahrer|(?:nicht |un)(?:zulässig|gestattet|erlaubt)|sperrzeit|schritt|geschwindigkeit|allein|einzelfahrt|überhol|verbot|untersagt|(?<!achs)abstand|fahrstreifen|(?<!\p{L})(?:fahr)?spur|mittig|bahnmitte|polizei(?!pr|di|re|in)|begleit|absicher|absenk(?!bar)|durchfahrts(?:breite|höhe)|anhalten|bremsen|sperr(?:en|ung)|gegenverkehr|warn|fahrzeit|\d Uhr (?:bis|nicht)|\d ?(?:bis|[–-]) ?\d\d?(?:[.:]\d\d)? Uhr|\d:\d\d ?(?:bis|[–-]) ?\d\d?:\d\d|\bBF ?[234]|(?<!\p{L})(?:muss|müssen|darf|dürfen|erforderlich|beachten|einhalten|benutzen|befahren|(?:an|ab|ein|mit|durch|vor|frei)zu\p{L}+en|zu \p{L}{4,}en(?=[.,;]|$))(?!\p{L})/iu;

export const hasMeasure = (text: string) => MEASURE.test(text);
export const hasLocator = (text: string) => LOCATOR.test(text);
export const hasRoadNumber = (text: string) => NUMBERED_ROAD.test(text);
/** Two roads, and no word that makes one place of them. */
export const hasTwoRoads = (text: string) =>
  text.split(NUMBERED_ROAD).length > 2 &&
  !/mündung|kreuzung|ecke|zwischen|bis [ABLK]|über|unter|auf d|in d|zur /i.test(text);
export const opensWithRoad = (text: string) => OPENS_WITH_ROAD.test(text);
export const hasRoad = (text: string) => hasRoadNumber(text) || STREET.test(text);
export const hasPlace = (text: string) => hasRoad(text) || hasLocator(text);
export const hasPlaceSign = (text: string) => hasPlace(text) || OBSTACLE.test(text);

/** Names, numbers and the words between them, but nothing that is asked of the driver. */
export const couldBePlace = (text: string) =>
  !hasMeasure(text) &&
  !/\b(?:Nur|Nicht|Keine?|Bitte) /.test(text) &&
  (text.match(/(?<![\p{L}\d-])\p{Ll}{2,}/gu) ?? []).every(
    (word) => PLACE_GRAMMAR.has(word) || SIDE.test(word),
  );

const ABBREVIATION =
  /(?:(?<![\p{L}/])(?:max|min|mind|ca|bzw|ggf|evtl|inkl|einschl|gem|Nr|Abs|zw|li|re|Stat|Tel|Ri|St|Dr|Kr|[a-ln-su-z]|z\. ?[BT])|[sS]tr|\b(?:ab|vom|bis|am|zum|de[mnr]) \d\d?)\.$/u;
export const endsSentence = (text: string) => /[.!]["“)]?$/.test(text) && !ABBREVIATION.test(text);

/** The line ends on a word or sign after which more must follow. */
export const dangles = (text: string) =>
  /[,/(–-]$|(?:^|[ (])(?:A[SKD]|[ABLK]|BAB|St|NK|BW|FR|Richtung|Einmündung|einer?|durch|für|oder)$/.test(
    text,
  ) || PLACE_GRAMMAR.has(text.slice(text.lastIndexOf(' ') + 1));

export const isInBrackets = (before: string) => before.lastIndexOf('(') > before.lastIndexOf(')');

const LABEL = String.raw`\d{1,2}(?:\.\d{1,2})?(?![\d,]\d)`;
const PARTS = new RegExp(
  String.raw`\b(?:Fahrt?weg:? (?<route>\d+),? (?=Teil))?(?:(?:Fahrt?wegs?|Strecken|Routen)-?[tT]eil(?:en?)?|Teil(?:strecke|en?)?|FWT|Fahrt?weg|(?:Fahrt|Abschnitt|Route|Strecke)(?=:? \d+\.\d))(?:[ -]Nr\.)? ?:?\s?(?<labels>${LABEL}(?:(?:, | und | u\. |/| bis | ?[–-] ?)\d\d?\.\d\d?(?![\d,]\d))*)`,
);

/** The labels in a list, with those between the ends of "1.1 bis 1.3". */
export const labelsIn = (list: string): string[] =>
  list
    .replace(/(\d+)\.(\d\d?) ?(?:bis|[–-]) ?\1\.(\d\d?)/g, (_, route, first, last) =>
      Array.from(
        { length: Math.abs(last - first) + 1 },
        (_, step) => `${route}.${Math.min(first, last) + step}`,
      ).join(' '),
    )
    .match(/\d+(?:\.\d+|,\d(?!\.))?/g) ?? [];

/** The route parts that a text names, and the text without them. */
export function partsIn(text: string) {
  const match = PARTS.exec(text);
  if (!match) return undefined;
  const { route, labels } = match.groups!;
  return {
    labels: labelsIn(labels!).map((label) => (route ? `${route}.${label}` : label)),
    before: text.slice(0, match.index),
    after: text.slice(match.index + match[0].length),
  };
}

/** True for the loaded run, false for the empty one. */
export function loadIn(text: string): boolean | undefined {
  const isEmpty = /leerfahrt|unbeladen|ohne la(?:dung|st\b)|\bleer\b/i.test(text);
  const isLoaded =
    /lastfahrt|\bbeladen|mit last\b|(?:mit|inkl\.|einschl\.|einschließlich) ladung/i.test(text);
  return isEmpty === isLoaded ? undefined : isLoaded;
}

/** `mixed` has conditions with and without a place, `other` none. */
export type Section = 'general' | 'route' | 'mixed' | 'other';

const CONDITIONS =
  /auflagen|bedingungen|bestimmungen|anordnungen|stellungnahmen?|maßgaben|maßnahmen|beschränkungen|streckenhinweise|fahrzeiten/i;
const OTHER =
  /^(?:rechtsbehelf|rechtsmittel|gebühren|kosten(?:entscheidung|festsetzung)?\b|begründung|datenschutz|antragsrelevant|antrag$|bescheid$|mit freundlichen|im auftrag)/i;
const HEADING_CHARS = 110;

/** The section that a line opens, if it is a heading. */
export function sectionOf(line: string): Section | undefined {
  if (line.length > HEADING_CHARS) return undefined;
  const text = line.replace(/^(?:Anlage \d+\W*|[\dIVX]+[.)]?\s|[A-Z][.)]\s)/, '').trim();
  if (/^Anlage [13]$/.test(line)) return 'mixed';
  if (OTHER.test(text) && text.length < 50) return 'other';
  const isTitle = /^\p{Lu}/u.test(text) && !endsSentence(text) && !dangles(text) && !hasPlace(text);
  const rest = text.replace(CONDITIONS, '');
  if (!isTitle || rest === text || /: .*\d/.test(rest)) return undefined;
  if (!text.endsWith(':') && text.split(' ').length > 8) return undefined;
  if (hasMeasure(rest.replace(/(?:zu )?beachten|einzuhalten/, ''))) return undefined;
  if (/allgemein|fahrzeiten|sonstige|RGST/i.test(text)) return 'general';
  return /strecke|fahr(?:auf|t?weg)|bauwerk|brücke|örtlich|ortsbez|stellungn/i.test(text)
    ? 'route'
    : 'mixed';
}

const AUTHORITY =
  /amt\b|behörde|Autobahn GmbH|präsidium|landesbetrieb|direktion|niederlassung|meisterei|mobil\b|\b(?:stadt|landkreis|kreisverwaltung|bundesland|LBM)\b|^(?:Land )?(?:Baden-Württemberg|Bayern|Berlin|Brandenburg|Bremen|Hamburg|Hessen|Mecklenburg-Vorpommern|Niedersachsen|Nordrhein-Westfalen|Rheinland-Pfalz|Saarland|Sachsen(?:-Anhalt)?|Schleswig-Holstein|Thüringen)$/i;

/** A line that only names who imposed the conditions under it. */
export const isAuthority = (text: string) =>
  text.length <= HEADING_CHARS &&
  AUTHORITY.test(text) &&
  !/\d|\.$/.test(text) &&
  couldBePlace(text.replace(/ für /, ' ')) &&
  !hasLocator(text);
