import { type DrivingTime, type Season, TIMED_ROADS } from '../schemas/driving-time';
import { ruleWord, timeWord } from './languages';
import { anyOf, everywhere, pattern } from './patterns';
import { PHONE, rulesInClause } from './read-clause';
import {
  AND,
  DAYS,
  type Days,
  readDays,
  readSeasons,
  readSpans,
  SEASONS,
  type Span,
  SPANS,
} from './time-tokens';

/** What stands between two commas of a sentence. */
interface Piece {
  spans?: Span[];
  days?: Days;
  exceptDays?: Days;
  roads?: DrivingTime['roads'];
  seasons?: Season[];
  mode?: DrivingTime['mode'];
  /** "Only on 3 March" bars all other dates, which a season cannot say. */
  onlyOnDates?: boolean;
  /** Its other words. */
  rest: string;
}

const EVERY_DAY: Days = { days: [1, 2, 3, 4, 5, 6, 7] };
const WHOLE_DAY: Span = { from: '00:00', to: '00:00' };

const word = (words: RegExp) => pattern`\b${words}\b`;
const EXCEPT = word(timeWord((words) => words.except));
const FILLER = timeWord((words) => words.filler);
const MOTORWAY = word(timeWord((words) => words.motorway));
const OTHER_ROADS = word(timeWord((words) => words.otherRoads));
const TOKEN = everywhere(
  pattern`(?<spans>${SPANS})|(?<seasons>${SEASONS})|(?<except>${EXCEPT} (?:${FILLER} )*)?(?<days>${DAYS})|(?<all>${MOTORWAY} ${AND} (?:\w+ )?${OTHER_ROADS})|(?<other>${OTHER_ROADS})|(?<motorway>${MOTORWAY})|(?<end>[,;](?!\d)| ${AND} )|\w+|.`,
);
const NEGATION = everywhere(
  anyOf(
    ruleWord((words) => words.not),
    word(timeWord((words) => words.barred)),
    EXCEPT,
  ),
);
const ONLY = word(timeWord((words) => words.only));
const OFFICE_HOURS = anyOf(
  PHONE,
  timeWord((words) => words.officeHours),
);
const DRIVING_TIME = timeWord((words) => words.drivingTime);
const DRIVING = timeWord((words) => words.driving);
const SMALL_WORDS = everywhere(pattern`\b(?:${FILLER}|\w{1,4}|\w*\d\w*)\b`);
const STRAY_HOUR = pattern`\d ?${timeWord((words) => words.oClock)}\b`;

function piecesOf(sentence: string): Piece[] {
  const pieces: Piece[] = [{ rest: '' }];
  for (const token of sentence.matchAll(TOKEN)) {
    const { spans, seasons, except, days, end } = token.groups!;
    const last = pieces.at(-1)!;
    // Lines of a table come with no comma between them.
    const roads = TIMED_ROADS.find((kind) => token.groups![kind]);
    const repeats =
      last.spans && (spans || (days && !except && last.days) || (roads && last.roads));
    if (end || repeats) pieces.push({ rest: '' });
    const piece = pieces.at(-1)!;
    if (seasons) piece.onlyOnDates ||= ONLY.test(piece.rest);
    if (spans) piece.spans = readSpans(spans);
    else if (seasons) piece.seasons = [...(piece.seasons ?? []), ...readSeasons(seasons)];
    else if (days) piece[except ? 'exceptDays' : 'days'] = readDays(days);
    else if (roads) piece.roads = roads;
    else if (!end) piece.rest += token[0];
  }
  for (const piece of pieces) {
    const negations = piece.rest.match(NEGATION)?.length ?? 0;
    if (negations % 2 === 1) piece.mode = 'barred';
    else if (negations > 0 || ONLY.test(piece.rest)) piece.mode = 'allowed';
  }
  return pieces;
}

function without({ days, holidays }: Days, except: Days | undefined): Days {
  const kept = except?.holidays === 'also' ? 'never' : holidays;
  return {
    days: days.filter((day) => !except?.days.includes(day)),
    ...(kept && { holidays: kept }),
  };
}

/** A piece takes what it does not say from those before it, or else from the sentence's close. */
function rulesOfPieces(pieces: Piece[]): DrivingTime[] {
  const close = pieces.slice(pieces.findLastIndex((piece) => piece.spans) + 1);
  return pieces.flatMap((piece, index) => {
    const sources = [...pieces.slice(0, index + 1).reverse(), ...close];
    const said = <Key extends keyof Piece>(key: Key) => sources.find((each) => each[key])?.[key];
    const seasons = said('seasons');
    return (piece.spans ?? []).map(({ days, ...span }) => ({
      kind: 'drivingTime' as const,
      mode: said('mode') ?? 'allowed',
      roads: said('roads') ?? 'all',
      ...without(days ? { days } : (said('days') ?? EVERY_DAY), said('exceptDays')),
      ...span,
      ...(seasons && { seasons }),
    }));
  });
}

/** The driving times that a sentence states, or `unclear` where it has some that cannot be read. */
export function timesIn(sentence: string): DrivingTime[] | 'unclear' {
  if (OFFICE_HOURS.test(sentence)) return [];
  const pieces = piecesOf(sentence);
  const hasHours = pieces.some((piece) => piece.spans);
  if (!hasHours && DRIVING_TIME.test(sentence)) return 'unclear';

  // "Not on Sundays" stands by itself, unless it leads up to hours.
  const lastHours = pieces.findLastIndex((piece) => piece.spans);
  const wholeDays = pieces.filter(
    ({ days, seasons, mode }, index) =>
      index > lastHours && (days ?? seasons) && (hasHours ? mode === 'barred' : mode),
  );
  const timed = [...pieces.filter((piece) => piece.spans), ...wholeDays];
  // Hours beside another rule may say when that rule holds, and not when to drive.
  if (timed.some(({ rest }) => rulesInClause(rest, rest).length > 0)) return 'unclear';
  // "Roadworks from 20:00 to 05:00" are no hours to drive in.
  const others = pieces.map(({ rest }) => rest.replace(SMALL_WORDS, '')).join('');
  const isOfDriving = pieces.some(({ mode }) => mode) || DRIVING.test(sentence);
  if (hasHours && !isOfDriving && /\w/.test(others)) return 'unclear';
  const rules = [
    ...rulesOfPieces(pieces.filter((piece) => !wholeDays.includes(piece))),
    ...wholeDays.flatMap((piece) => rulesOfPieces([{ ...piece, spans: [WHOLE_DAY] }])),
  ];
  const isPartlyRead = pieces.some(
    ({ rest, onlyOnDates }) => onlyOnDates || (hasHours && STRAY_HOUR.test(rest)),
  );
  // Allowed spans add up, but nightly hours beside a span of several days narrow it down.
  const kinds = new Set(rules.filter(({ mode }) => mode === 'allowed').map(({ toDay }) => !toDay));
  return isPartlyRead || kinds.size > 1 ? 'unclear' : rules;
}
