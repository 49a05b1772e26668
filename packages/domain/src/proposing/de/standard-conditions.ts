import type { DrivingTime } from '../../schemas/driving-time';
import type { Rule } from '../../schemas/rule';

const mondayToFriday = (roads: DrivingTime['roads']): Rule[] => [
  { kind: 'drivingTime', mode: 'allowed', roads, days: [1], from: '09:00', toDay: 5, to: '15:00' },
];

const rushHours = (roads: DrivingTime['roads'], ...spans: [string, string][]): Rule[] =>
  spans.map(([from, to]) => ({
    kind: 'drivingTime',
    mode: 'barred',
    roads,
    days: [1, 2, 3, 4, 5, 6],
    from,
    to,
    holidays: 'never',
  }));

const ESCORT: Rule[] = [{ kind: 'escort' }];
const POLICE: Rule[] = [{ kind: 'police' }];

/** The numbered conditions of the German guidelines for heavy transports (RGST), as of 1992. */
const RGST: Record<string, Rule[]> = {
  15: ESCORT,
  16: ESCORT,
  17: ESCORT,
  18: ESCORT,
  20: ESCORT,
  23: [{ kind: 'lane', lane: 'two' }],
  25: POLICE,
  26: POLICE,
  27: POLICE,
  28: POLICE,
  30: mondayToFriday('motorway'),
  31: [
    {
      kind: 'drivingTime',
      mode: 'allowed',
      roads: 'motorway',
      days: [1, 2, 3, 4],
      from: '22:00',
      to: '06:00',
      seasons: [{ from: '07-01', to: '08-31' }, 'easter', 'whitsun'],
    },
  ],
  32: rushHours('motorway', ['06:00', '09:00'], ['15:00', '19:00']),
  33: mondayToFriday('other'),
  34: rushHours('other', ['06:00', '08:30'], ['15:30', '19:00']),
};

const CITES = /\b(?:auflagen?|rgst|nr|ziffer)\b/;
const CITING_WORDS =
  /\b(?:auflagen?|rgst|1992|2013|nr|ziffer|siehe|gem(?:aess)?|nach|der|die|es|gilt|gelten|ist|sind|zu|beachten|einzuhalten|und|sowie|fahrzeit(?:en)?)\b/g;

/** With words of its own beside it, a number may be the permit's own count, so the words decide. */
export function citedNumbers(text: string): string[] {
  const numbers = text.replace(CITING_WORDS, ' ');
  if (!CITES.test(text) || /\p{L}|\d[.,]\d/u.test(numbers.replace(/(\d\d),(?=\d\d)/g, '$1 ')))
    return [];
  return numbers.match(/\d+/g) ?? [];
}

export const citedRules = (text: string): Rule[] =>
  citedNumbers(text).flatMap((number) => RGST[number] ?? []);
