import { parseDecimal } from '@otn/domain';
import type { Named, PlaceWords } from '../../geo/roads';
import { JUNCTION_PREFIX, junctionName } from './junction-names';
import { sheetOf, sheetsSpanning } from './map-sheets';
import { namedOf, ROAD_NUMBER } from './road-names';
import { coordinatesIn } from './route-words';

const pattern = (source: string, flags = '') => new RegExp(source, `u${flags}`);
const word = (source: string) => String.raw`(?<![\p{L}\d-])(?:${source})(?!\p{L})`;

const SEVEN = String.raw`(?<![\d,.+/])(\d{4}) ?[-/]? ?(\d{3})(?!\d)`;
const STRUCTURE_LABEL = word(
  String.raw`(?:BW|Bw|ASB|(?:Teil)?[Bb]auwerks?)(?:[- ]?(?:Nr|[Nn]ummer))?`,
);
const STRUCTURE_NUMBER = pattern(
  String.raw`${STRUCTURE_LABEL}[.:\s-]*${SEVEN}(?:[ /-]\d{1,2}(?![\d,.]\d| ?(?:km|m|t)\b))?`,
);
const NODE = pattern(
  String.raw`(?:${word('von|nach|bis|zwischen|und')} )?(?:${word('[VN]?NK|Netzknoten')}[.:\s-]*(?:von |nach )?${SEVEN}|(?<![\d,.+/])(\d{4})(\d{3})(?!\d))(?: ?[A-Z](?![\p{L}\d]| \d))?`,
  'g',
);
/** "560,3", "560.300" or a surveyor's "560+300", and not a speed or a size. */
const FIGURE = String.raw`\d{1,3}(?:[.,]\d{1,3}| ?\+ ?\d{3})?(?![\d.,]?\d| ?(?:km/h|m\b|t\b|Uhr))`;
const KM_LABEL = String.raw`(?<![\p{L}/]|\d ?(?=km(?! ?\d)))(?:(?:BAB|Betriebs|Str(?:ecken|aßen)?\.?|Bau)-?)?(?:[Kk][Mm](?!/)|[Kk]ilometer|Stat(?:ion|\.))[.:]? ?`;
const UNTIL = String.raw` ?(?:[-–—/]|bis(?: zu)?|und|nach) ?`;
const KILOMETRES = pattern(
  String.raw`(?:${word('von|ab|bei|zwischen')} )?${KM_LABEL}(?:von )?(${FIGURE})(?:${UNTIL}(?:${KM_LABEL})?(${FIGURE}))?`,
);

/** Figures with a fraction, right after a road's number or before "km". */
const FRACTION = String.raw`\d{1,3}[.,]\d{1,3}(?![\d.,]?\d| ?(?:km/h|m\b|t\b|Uhr))`;
const BARE_KILOMETRES = pattern(
  String.raw`(?<=${ROAD_NUMBER}[,:|]? (?:\| )?(?:von |bei )?)(${FRACTION})(?: ?km)?(?:${UNTIL}(${FRACTION})(?: ?km)?)?`,
);
const LENGTH = pattern(
  String.raw`${word('auf|über')} (?:einer? Länge von )?(\d{1,4}) ?m\b(?! (?:Höhe|Breite|Abstand|absenken))|(\d{1,4}) ?m lang|Länge:? (\d{1,4}) ?m\b`,
);

const ARTICLE = '(?:(?:der|dem|den|des|die|das|zu[rm]?|mit|in|Straße(?= \\p{Lu})) )*';
const CORNER = String.raw`(?:Einm(?:ündung|uendung|\.)|Kreuzung|Ecke|Abzweig(?:ung)?|Knoten(?:punkt)?|(?:in )?Höhe(?! ?:? ?\d)|Kreisverkehr|KV|[Aa]bbiegen(?= in| auf))`;
const DIRECTION = word(String.raw`(?:in )?(?:FR|(?:Fahrtr|R)ichtung|Ri\.|Rtg\.|RiFa)`);
const WHOLE = pattern(
  word(
    String.raw`(?:(?:auf|im|in|über) )?${ARTICLE}(?:[Gg]esamte[rnms]?|[Gg]anze[rnms]?|[Kk]omplette[rnms]?|voller)(?: (?:Abschnitt|Strecke|Länge|Verlauf|Streckenabschnitt|Bereich))?|durchgehend|komplett`,
  ),
);
const STRUCTURE = pattern(
  String.raw`(?:(?<![\p{L}-])\p{Lu}\p{L}+er )?[\p{L}.-]*(?:[Bb]rücke|[Bb]ruecke|[Tt]unnel|[Vv]iadukt|(?:[Üü]ber|[Uu]nter)führung|[Bb]auwerk|Durchlass)(?!\p{L})(?: \p{Lu}\p{Ll}+(?=$|[,:;]))?`,
);
/** A name runs to the next mark or small word that no name has. */
const NAME = String.raw`((?:(?! (?:und|bis|zwischen|ist|sind|darf|muss|nur|mit|bei|wird|nicht|nach|von(?! \p{Lu}\p{L}+-)|${DIRECTION})(?!\p{L})| [-–—] )(?:[^,:;|()\n]|, (?=(?:linke|rechte)[sr] Ufer)))+)`;
const LANDMARK = String.raw`${ARTICLE}(?:${CORNER}:? ${ARTICLE})?(?=\p{Lu})${NAME}`;
const PAIRS = [
  pattern(
    String.raw`${word(String.raw`[Zz]wischen|zw\.`)} ?${LANDMARK} (?:und|u\.|bis|[-–—]) ${LANDMARK}`,
  ),
  pattern(String.raw`${word('[Vv]o[nm]|[Aa]b')} ${LANDMARK} (?:bis|nach|[-–—]) ${LANDMARK}`),
  pattern(String.raw`(?<!\p{L})(?=${JUNCTION_PREFIX})${NAME} (?:bis|und|[-–—]) ${LANDMARK}`),
];
const TURN = pattern(
  String.raw`(?:[Aa]bbiegen|[Ee]inbiegen|Abbiegevorgang|Einmündung|Übergang) (?:vo[nm]|aus) ${LANDMARK.replace('und|bis|', 'und|bis|in|auf|links|rechts|')} (?:(?:nach )?(?:links|rechts) )?(?:in|auf) ${LANDMARK}`,
);
const OPEN = pattern(
  String.raw`${word('([Aa]b|[Bb]is)')} (?=${ARTICLE}(?:${CORNER}|${JUNCTION_PREFIX}))${LANDMARK}`,
);
const ONE = pattern(
  String.raw`(?<!\p{L})(?:${CORNER}:? (?:auf )?${ARTICLE}(?=\p{Lu})|(?=${JUNCTION_PREFIX}|\p{Lu}\p{L}+er (?:Kreuz|Dreieck)))${NAME}`,
);
const CROSSING = pattern(`^ ?(${ROAD_NUMBER})(?: ?[/×&] ?| x )(${ROAD_NUMBER}|[^,:;/\\d]+) ?$`);
const TOWN = pattern(String.raw`${word('OD|OL|Ortsdurchfahrt|Ortslage')} ${NAME}`);
const STREET = pattern(
  String.raw`(?:(?<![\p{L}-])\p{Lu}\p{L}+(?:er|e) )?\p{Lu}[\p{L}.-]*?(?<=[Ss]tr\.|[Ss]tra(?:ß|ss)e|[Ww]eg|[Aa]llee|[Rr]ing|[Dd]amm|[Pp]latz|[Gg]asse|[Uu]fer)(?!\p{L})`,
);
const CALLED = pattern(String.raw`(?:der|die) Straße (?=\p{Lu})${NAME}`);
const ONLY_SMALL_WORDS = /^(\s*(an|am|im|in|auf|bei|beim|der|dem|den|die|zuge))*\s*$/i;
/** A second road or a stray figure says that more was meant than all of the first road. */
const UNREAD = pattern(String.raw`${ROAD_NUMBER}|${STREET.source}|${FRACTION}|/ ?\p{Lu}|[Aa]bbieg`);
/** Words that tie a condition to one spot of its road. */
const NARROWING = pattern(
  word(
    String.raw`vor|hinter|nach|ab|bis|zwischen|bei|nahe|Bereich|Abschnitt \d+|Baustelle|Engstelle|Bahnübergang|Kurve|Kreisverkehr|Rampe|Haus|Nr|km(?!/h)|\p{L}+lich(?= \p{Lu}| vo[nm]| de[rs])`,
  ),
  'i',
);
const OFFSET = pattern(String.raw`(?:\d ?k?m|kurz|unmittelbar) (?:vor|nach|hinter)(?!\p{L})`);

const kmOf = (figure: string) => parseDecimal(figure.replace(/ ?\+ ?/, '.'));

/** "BW 6517 512" and "6517512/1" as one number. A structure's parts lie side by side. */
export const structureNumberIn = (text: string): string | undefined =>
  STRUCTURE_NUMBER.exec(text)?.slice(1).join('');

/** A text from which what has been read is taken out, so that no word counts twice. */
class Rest {
  constructor(public text: string) {}

  take(wanted: RegExp): (string | undefined)[] | undefined {
    const match = wanted.exec(this.text);
    if (match) this.text = this.text.replace(match[0], ',');
    return match ?? undefined;
  }
}

function landmarksOf(rest: Rest): Pick<PlaceWords, 'at' | 'open' | 'road'> {
  const named = (texts: (string | undefined)[]) =>
    texts.flatMap((text) => namedOf(text?.replace(/(?<!str)\.$/i, '') ?? '') ?? []);
  const [from, into] = named(rest.take(TURN)?.slice(1) ?? []);
  if (into) return { road: from, at: [into] };
  for (const pair of PAIRS) {
    const at = named(rest.take(pair)?.slice(1) ?? []);
    // "Zwischen den Anschlussstellen X und Y" says only once what they are.
    const [first, second] = at;
    if (first?.junction && second && !second.isRoad)
      second.junction ??= junctionName(`${first.words.split(' ')[0]} ${second.words}`);
    if (second) return { at };
  }
  const [, side, name] = rest.take(OPEN) ?? [];
  if (side) return { at: named([name]), open: /ab/i.test(side) ? 'from' : 'until' };
  const [one] = named(rest.take(ONE)?.slice(1) ?? []);
  if (!one) return {};
  // "Kreuzung B3/L531" names the road as well.
  const both = one.junction ? [] : named(one.words.split(/ ?\/ ?/));
  return both.length === 2 ? { road: both[0], at: [both[1]!] } : { at: [one] };
}

function roadOf(rest: Rest, isField: boolean): Named | undefined {
  const [number] = rest.take(pattern(ROAD_NUMBER)) ?? [];
  if (number) return namedOf(number);
  const [first] = isField ? (rest.take(pattern(`^\\s*(?=\\p{Lu})${NAME}`)) ?? []) : [];
  const street = first ?? rest.take(CALLED)?.[1] ?? rest.take(STREET)?.[0];
  return street ? namedOf(street) : undefined;
}

/** The most words that a street's name has, as against a sentence. */
const NAME_WORDS = 5;

/**
 * Reads where a condition holds, from a table's cells or a whole sentence: "A6, km 568,4 - 568,6",
 * "zwischen AS Ladenburg und AS Dossenheim" or "L597, Einmündung Talweg". Null if it names no place.
 */
export function readPlaceWords(text: string): PlaceWords | null {
  const rest = new Rest(
    text
      .normalize('NFC')
      .replace(/(?<=\p{L}-)\n/gu, '')
      .replace(/\s+/g, ' '),
  );
  const crossing = CROSSING.exec(rest.text)
    ?.slice(1)
    .flatMap((each) => namedOf(each) ?? []);
  if (crossing?.[1]) return { road: crossing[0], at: [crossing[1]] };
  const position = coordinatesIn(text);
  const number = rest.take(STRUCTURE_NUMBER)?.slice(1).join('');
  const nodes = [...rest.text.matchAll(NODE)].map((match) => match.slice(1).join(''));
  rest.text = rest.text.replace(NODE, ',');
  const [kmWords, ...figures] = rest.take(KILOMETRES) ?? rest.take(BARE_KILOMETRES) ?? [];
  const km = figures.flatMap((figure) => (figure ? kmOf(figure) : []));
  const lengthM = Number(km.length === 1 && rest.take(LENGTH)?.slice(1).join('')) || undefined;
  rest.take(pattern(String.raw`${DIRECTION} ${NAME}`));
  const hasOffset = OFFSET.test(rest.text);
  const { at, open, road: crossed } = landmarksOf(rest);
  const town = rest.take(TOWN)?.[1]?.trim();
  const whole = rest.take(WHOLE) !== undefined;
  const name = rest.take(STRUCTURE)?.[0]?.trim();

  const [head = ''] = rest.text.split(/[,:;|]/);
  const isLocated = Boolean(at ?? town ?? number ?? kmWords ?? name) || whole || nodes.length > 0;
  const isField = head.trim().split(' ').length <= NAME_WORDS && (isLocated || head === rest.text);
  let road = crossed ?? roadOf(rest, isField && !ONLY_SMALL_WORDS.test(head));
  // A tunnel or bridge can be a street's name.
  if (!road && name && (whole || at)) road = namedOf(name);
  const isStructure = number !== undefined || (name !== undefined && road?.words !== name);
  if (!position && !at && !town && !number && !kmWords && nodes.length === 0) {
    if (road ? !road.isRoad && !whole && !name : !name) return null;
  }

  const sheets = number
    ? [sheetOf(number)]
    : nodes.length > 0 && [sheetsSpanning(nodes.map(sheetOf))];
  const isMotorway = /^A ?\d/i.test(road?.labels[0] ?? '');
  const isExact = km.length > 0 || at !== undefined;
  return {
    road,
    at,
    open,
    position,
    town,
    whole,
    ...(km.length > 0 && {
      km,
      lengthM,
      kmMayBeLocal: /Stat/.test(kmWords!) || (nodes.length > 0 && !isMotorway),
    }),
    ...(isStructure && { structure: { name, number } }),
    ...(sheets && { sheets }),
    isVague: isExact
      ? hasOffset || (km.length === 1 && !lengthM && /^(ab|von)/.test(kmWords!))
      : !whole && !isStructure && (NARROWING.test(rest.text) || UNREAD.test(rest.text)),
  };
}
