import { parseCoordinates, type LatLon } from '@otn/domain';
import type { Manoeuvre, Named, RouteEnd, RouteWords } from '../../geo/roads';
import { JUNCTION_PREFIX } from './junction-names';
import { alsoNamed, namedOf, ROAD_NUMBER } from './road-names';

/** A hyphen with a space on one side only may be a name's, broken over two lines. */
const SEPARATOR = /\s-+\s|\s*(?:[–—;|→]|-*>)\s*/;
const word = (pattern: string) => String.raw`(?<!\p{L})(?:${pattern})(?!\p{L})`;

/** The words that end a name. Each begins a piece that runs up to the next of them. */
const KEYWORDS = {
  roundabout: word(String.raw`KVP?|Kreisverkehr|Kreisel|(?:\d\.|erste|zweite|dritte) ?Ausfahrt`),
  contraflow: word(
    String.raw`(?:(?:im|in den|über den) )?(?:Gegenverkehr|GV)|(?:auf (?:der|die) )?Gegen(?:fahrbahn|spur)|(?:ent)?gegen (?:der |die )?(?:Fahrt?richtung|Einbahnstra(?:ß|ss)e|FR)`,
  ),
  turningRound: word('[Ww]enden|Wende(?:manöver)?|[Rr]ückwärts|rueckwaerts|zurücksetzen'),
  anyRoad: word(
    '(?:Sonder|Behelfs|Betriebs|Baustellen|Werks?)(?:ab|auf|aus|zu|ein)fahrt|Zufahrt|Zuwegung|(?:Wirtschafts|Feld)weg|Baustra(?:ß|ss)e',
  ),
  left: String.raw`(?<!\p{L})(?:(?:nach |halb ?)?(?:links|Links|LINKS)(?!\p{L})|[Ll]i(?:\.|(?= )))`,
  right: String.raw`(?<!\p{L})(?:(?:nach |halb ?)?(?:rechts|Rechts|RECHTS)(?!\p{L})|[Rr]e(?:\.|(?= )))`,
  // A heading, a town, a border or a wind farm: none of them says which road to take.
  remark: String.raw`${word('(?:in )?(?:FR|(?:Fahrtr|R)ichtung)|OD|OL|Ortsdurchfahrt|Ortslage|GüG|GÜG|Grenzübergang|Landesgrenze|WP|Windpark')}|(?<!\p{L})(?:Ri|Rtg)\.`,
  junction: String.raw`(?<![\p{L}])(?<!er )(?:${JUNCTION_PREFIX})`,
  number: ROAD_NUMBER,
};
type Keyword = keyof typeof KEYWORDS;
const KEYWORD = new RegExp(
  Object.entries(KEYWORDS)
    .map(([kind, pattern]) => `(?<${kind}>${pattern})`)
    .join('|'),
  'gu',
);

interface Piece {
  kind?: Keyword;
  keyword: string;
  rest: string;
}

function piecesOf(token: string): Piece[] {
  const pieces: Piece[] = [{ keyword: '', rest: '' }];
  let at = 0;
  for (const { 0: keyword, index, groups } of token.matchAll(KEYWORD)) {
    const kind = (Object.keys(KEYWORDS) as Keyword[]).find((each) => groups![each]);
    const last = pieces.at(-1)!;
    last.rest = token.slice(at, index);
    // "AS Kreuz Mannheim" is one junction.
    if (kind === 'junction' && last.kind === 'junction' && !last.rest.trim()) continue;
    pieces.push({ kind, keyword, rest: '' });
    at = index + keyword.length;
  }
  pieces.at(-1)!.rest = token.slice(at);
  return pieces;
}

function itemsOf(text: string): (Named | Manoeuvre)[] {
  const items: (Named | Manoeuvre)[] = [];
  let turn: Named['turn'];
  for (const token of text.split(SEPARATOR)) {
    const first = items.length;
    /** A slash or bracket was the last thing read, so the next name is the same road's. */
    let isAlias = false;
    const add = (words: string) => {
      const named = namedOf(words, turn);
      const last = items.at(-1);
      const joins = (isAlias || /^\s*[/(]/.test(words)) && items.length > first;
      isAlias = /[/(]\s*$/.test(words) || (isAlias && !named);
      if (!named) return;
      if (joins && last?.kind === 'named' && !last.junction && !named.junction) {
        items[items.length - 1] = alsoNamed(last, named);
      } else items.push(named);
      turn = undefined;
    };
    for (const { kind, keyword, rest } of piecesOf(token)) {
      if (kind === 'left' || kind === 'right') turn = kind;
      if (kind === 'roundabout') turn = undefined;
      if (kind === 'contraflow' || kind === 'turningRound' || kind === 'anyRoad') {
        items.push({ kind: 'manoeuvre', words: keyword, allows: kind });
      }
      if (kind === 'number') add(keyword);
      if (kind === 'junction') add(keyword + rest);
      else if (kind === 'remark') add(rest.replace(/^[^,]*/, ''));
      else if (kind === 'anyRoad') add(rest.replace(/^\s*(zur |zum )?(Baustelle|Werk\w*)/, ''));
      else add(rest);
    }
  }
  return items;
}

const NUMBERS = /[NS]?\s?\d{1,2}(?:[.,]\d{3,}|\s?°)[\d\s.,;/°'"′″’NSOEW]*/g;

/** Coordinates anywhere among other words. */
export function coordinatesIn(text: string): LatLon | undefined {
  for (const [found] of text.matchAll(NUMBERS)) {
    const tries = [found, found.replace(/[^\d"″]+$/, '')].map((each) =>
      each.replace(/[\s.,;]+$/, ''),
    );
    const position = tries.map(parseCoordinates).find(Boolean);
    if (position) return position;
  }
  return undefined;
}

/** "69190 Walldorf, Hauptstraße 4 {Werk 2, 49.3, 8.6}", with or without its label. */
function endOf(line = ''): RouteEnd {
  const parts = line
    .replace(/^\s*(Start|Ziel)\s*:/i, '')
    .replace(/\{[^}]*\}?/g, '')
    .split(/,\s(?=\D)|,\s?(?=(?:D-)?\d{5})/)
    .map((part) => part.trim());
  const postcode = /^(?:D\s?-\s?)?\d{5}\s+/;
  const town = parts.find((part) => postcode.test(part)) ?? (parts[1] ? parts[0] : undefined);
  const street = itemsOf(parts.filter((part) => part !== town).join(', ')).find(
    (item) => item.kind === 'named',
  );
  const house = street && !street.junction && /\p{Ll}\.? ?\d+ ?[a-z]?$/u.test(street.words);
  return {
    house: house ? street.words : undefined,
    at: coordinatesIn(line),
    town: town?.replace(postcode, ''),
    street,
  };
}

/** Takes "Start: …" and "Ziel: …" lines out of a text that was pasted whole. */
function cutEnds(text: string) {
  const line = (label: string) => new RegExp(String.raw`${label}\s*:([^\n{]*(?:\{[^}]*\})?)`);
  const [start, end] = [line('Start'), line('Ziel')];
  return {
    start: start.exec(text)?.[1],
    end: end.exec(text)?.[1],
    words: text
      .replace(start, '')
      .replace(end, '')
      .replace(/^.*Fahrtweg.*$/gm, ''),
  };
}

/** Lines are the items of a text that has no other separator. Otherwise they only wrap. */
function unwrap(text: string): string {
  const isList = !SEPARATOR.test(text.replace(/\s+/g, ' ')) && !text.includes(',');
  return text
    .normalize('NFC')
    .replace(/[‐‑−]/g, '-')
    .replace(/\{[^}]*\}/g, ' ')
    .replace(/(?<=\p{L}-)[^\S\n]*\n\s*/gu, '')
    .replace(/\n/g, isList ? ' - ' : ' ')
    .replace(/\s+/g, ' ');
}

/** Reads a route as German permits state it: "B36 - AS Mannheim/Schwetzingen - A6 - li. L723". */
export function readRouteWords(text: { start?: string; words: string; end?: string }): RouteWords {
  const pasted = cutEnds(text.words);
  return {
    start: endOf(text.start ?? pasted.start),
    items: itemsOf(unwrap(pasted.words)),
    end: endOf(text.end ?? pasted.end),
  };
}
