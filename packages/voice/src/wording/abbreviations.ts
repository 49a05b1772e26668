type Expansion = [RegExp, string | ((match: string, ...groups: string[]) => string)];

/** Abbreviations on their own, in their own case, and not as part of a word. One pass finds all. */
function words(table: [pattern: string, spoken: string][]): Expansion {
  const any = table.map(([pattern]) => `(${pattern})`).join('|');
  return [
    new RegExp(`(?<![\\p{L}\\d])(?:${any})(?!\\p{L})(-?)`, 'gu'),
    (_, ...groups) => `${table[groups.findIndex(Boolean)]![1]}${groups[table.length] || ' '}`,
  ];
}
/** A unit is only one after a number: "5 t" is tonnes, a lone "t" is a letter. */
const unit = (symbol: string, spoken: string): Expansion => [
  new RegExp(`(?<=\\d)\\s?(?:${symbol})(?![\\p{L}\\d/²³])`, 'gu'),
  ` ${spoken}`,
];
const kmh = (spoken: string): Expansion => [
  /(?<!\p{L})(?:km ?\/ ?(?:[hu]|std(?:\.(?= *(?:[\p{Ll},;)]|\d)))?)|[Kk]m ?\/ ?Std(?:\.(?= *[\p{Ll},;)]))?|K[Mm]\/[Hh]|kmh|kph)(?!\p{L})/gu,
  ` ${spoken}`,
];

const DAYS = 'Montag Dienstag Mittwoch Donnerstag Freitag Samstag Sonntag'.split(' ');
const DAY = '(Mo|Di|Mi|Do|Fr|Sa|So)';
const DASH = ' ?[-–] ?';
const dayOf = (short: string) => DAYS.find((day) => day.startsWith(short))!;
const TIME = '([01]?\\d|2[0-4])(?:[.:]([0-5]\\d))?';
const timeOf = (hours: string, minutes = '0') =>
  `${Number(hours)} Uhr${Number(minutes) ? ` ${Number(minutes)}` : ''}`;

const GERMAN: Expansion[] = [
  kmh('Kilometer pro Stunde'),
  [
    new RegExp(`(?<!\\p{L})${DAY}\\.?(?:${DASH}| bis )${DAY}(?!\\p{L})\\.?`, 'gu'),
    (_, from, to) => `${dayOf(from!)} bis ${dayOf(to!)}`,
  ],
  // Without its full stop, "So" is a word. Before a name, "Fr." is a woman or a direction.
  [new RegExp(`(?<!\\p{L})${DAY}\\.(?! \\p{Lu}\\p{Ll}{2})`, 'gu'), (_, day) => dayOf(day!)],
  [
    new RegExp(`(?<![\\d.,:])${TIME}(?: ?Uhr)?(?:${DASH}| bis )${TIME} ?Uhr`, 'gu'),
    (_, h1, m1, h2, m2) => `${timeOf(h1!, m1)} bis ${timeOf(h2!, m2)}`,
  ],
  [new RegExp(`(?<![\\d.,:])${TIME} ?Uhr`, 'gu'), (_, hours, minutes) => timeOf(hours!, minutes)],
  [/(?<=\d) ?[-–] ?(?=\d+(?:,\d+)? ?(?:m|t|km|Kilometer)(?!\p{L}))/gu, ' bis '],
  unit('t|to', 'Tonnen'),
  unit('cm', 'Zentimeter'),
  unit('m', 'Meter'),
  unit('km', 'Kilometer'),
  unit('Std\\.?|h', 'Stunden'),
  // Before another number, it is "mindestens".
  unit('[Mm]in(?!\\.? ?\\d)\\.?', 'Minuten'),
  [/(?<![\d.,]|bis )1 (Tonne|Stunde|Minute)n/gu, (_, one) => `eine ${one}`],
  [/(?<=\p{L})str\.(?!\p{L})/gu, 'straße'],
  [/(?<![\p{L}\d])(A|B|L|K|St|BF)(?=\d{1,4}(?!\d))/gu, (_, letters) => `${letters} `],
  words([
    ['km', 'Kilometer'],
    ['L[Kk][Ww]s?', 'Lastkraftwagen'],
    ['P[Kk][Ww]s?', 'Personenkraftwagen'],
    ['K[Ff][Zz]', 'Kraftfahrzeug'],
    ['Fzg\\.', 'Fahrzeug'],
    ['B[Ww]', 'Bauwerk'],
    ['AS', 'Anschlussstelle'],
    ['AK', 'Autobahnkreuz'],
    ['AD', 'Autobahndreieck'],
    ['OD', 'Ortsdurchfahrt'],
    ['KVP?', 'Kreisverkehr'],
    ['LSA|LZA', 'Ampel'],
    ['GüG', 'Grenzübergang'],
    ['BAB', 'Bundesautobahn'],
    ['St(?= \\d)', 'Staatsstraße'],
    ['FR', 'Fahrtrichtung'],
    ['VZ|Vz\\.?', 'Verkehrszeichen'],
    ['Ri\\.|Rtg\\.', 'Richtung'],
    ['Nr\\.', 'Nummer'],
    ['Tel\\.', 'Telefon'],
    ['Str\\.', 'Straße'],
    ['li\\.', 'links'],
    ['re\\.', 'rechts'],
    ['u\\.(?! ?[aUÄ]\\.)', 'und'],
    ['z\\. ?B\\.', 'zum Beispiel'],
    ['d\\. ?h\\.', 'das heißt'],
    ['i\\. ?H\\.', 'in Höhe'],
    ['bzw\\.', 'beziehungsweise'],
    ['gem\\.', 'gemäß'],
    ['zw\\.', 'zwischen'],
    ['inkl\\.|einschl\\.', 'einschließlich'],
    ['[Ee]vtl\\.', 'eventuell'],
    ['[Gg]gfs?\\.', 'gegebenenfalls'],
    ['[Cc]a\\.', 'circa'],
    ['[Mm]ax\\.', 'maximal'],
    ['[Mm]ind?\\.', 'mindestens'],
  ]),
];

/** Languages that inflect a unit by its number are left to the voice, which knows their grammar. */
const EXPANSIONS: Record<string, Expansion[]> = {
  de: GERMAN,
  en: [
    kmh('kilometres per hour'),
    unit('t', 'tonnes'),
    unit('m', 'metres'),
    unit('km', 'kilometres'),
    words([
      ['[Mm]ax\\.', 'maximum'],
      ['approx\\.', 'approximately'],
      ['e\\. ?g\\.', 'for example'],
    ]),
  ],
  nl: [kmh('kilometer per uur')],
  fr: [kmh('kilomètres par heure')],
  it: [kmh('chilometri orari')],
  es: [kmh('kilómetros por hora')],
};

/** `de` for `de-AT`. Android finds a voice only by this. */
export const baseLanguage = (tag: string) => tag.split(/[-_]/)[0]!.toLowerCase();

export const tidy = (text: string) =>
  text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,;:!?)](?: |$))/g, '')
    .trim();

/** A text as a person would read it out. */
export const expandAbbreviations = (text: string, language: string): string =>
  tidy(
    (EXPANSIONS[baseLanguage(language)] ?? []).reduce(
      (expanded, [pattern, spoken]) => expanded.replace(pattern, spoken as string),
      tidy(text),
    ),
  );
