type Expansion = [RegExp, string | ((match: string, ...groups: string[]) => string)];

/** The abbreviation on its own, in its own case, and not as part of a word. */
const word = (pattern: string, spoken: string): Expansion => [
  new RegExp(`(?<![\\p{L}\\d])(?:${pattern})(?!\\p{L})(-?)`, 'gu'),
  (_, hyphen) => `${spoken}${hyphen || ' '}`,
];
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
  unit('[Mm]in\\.?', 'Minuten'),
  [/(?<=\p{L})str\.(?!\p{L})/gu, 'straße'],
  [/(?<![\p{L}\d])(A|B|L|K|St|BF)(?=\d{1,4}(?!\d))/gu, (_, letters) => `${letters} `],
  word('km', 'Kilometer'),
  word('L[Kk][Ww]s?', 'Lastkraftwagen'),
  word('P[Kk][Ww]s?', 'Personenkraftwagen'),
  word('K[Ff][Zz]', 'Kraftfahrzeug'),
  word('Fzg\\.', 'Fahrzeug'),
  word('BF', 'Begleitfahrzeug'),
  word('B[Ww]', 'Bauwerk'),
  word('AS', 'Anschlussstelle'),
  word('AK', 'Autobahnkreuz'),
  word('AD', 'Autobahndreieck'),
  word('OD', 'Ortsdurchfahrt'),
  word('KVP?', 'Kreisverkehr'),
  word('LSA|LZA', 'Ampel'),
  word('GüG', 'Grenzübergang'),
  word('BAB', 'Bundesautobahn'),
  word('St(?= \\d)', 'Staatsstraße'),
  word('FR', 'Fahrtrichtung'),
  word('VZ|Vz\\.?', 'Verkehrszeichen'),
  word('Ri\\.|Rtg\\.', 'Richtung'),
  word('Nr\\.', 'Nummer'),
  word('Tel\\.', 'Telefon'),
  word('Str\\.', 'Straße'),
  word('li\\.', 'links'),
  word('re\\.', 'rechts'),
  word('u\\.(?! ?[aUÄ]\\.)', 'und'),
  word('z\\. ?B\\.', 'zum Beispiel'),
  word('d\\. ?h\\.', 'das heißt'),
  word('i\\. ?H\\.', 'in Höhe'),
  word('bzw\\.', 'beziehungsweise'),
  word('gem\\.', 'gemäß'),
  word('zw\\.', 'zwischen'),
  word('inkl\\.|einschl\\.', 'einschließlich'),
  word('[Ee]vtl\\.', 'eventuell'),
  word('[Gg]gfs?\\.', 'gegebenenfalls'),
  word('[Cc]a\\.', 'circa'),
  word('[Mm]ax\\.', 'maximal'),
  word('[Mm]ind?\\.', 'mindestens'),
];

/** Languages that inflect a unit by its number are left to the voice, which knows their grammar. */
const EXPANSIONS: Record<string, Expansion[]> = {
  de: GERMAN,
  en: [
    kmh('kilometres per hour'),
    unit('t', 'tonnes'),
    unit('m', 'metres'),
    unit('km', 'kilometres'),
    word('[Mm]ax\\.', 'maximum'),
    word('approx\\.', 'approximately'),
    word('e\\. ?g\\.', 'for example'),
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
