import type { TimeWords } from '../vocabulary';

const weekday = (name: string, short: string) =>
  new RegExp(`${name}s?\\b(?: (?:evening|night|morning))?|(?:${short})\\b\\.?`);

export const timeWords: TimeWords = {
  weekdays: [
    weekday('monday', 'mon'),
    weekday('tuesday', 'tues?'),
    weekday('wednesday', 'wed'),
    weekday('thursday', 'thu|thurs?'),
    weekday('friday', 'fri'),
    weekday('saturday', 'sat'),
    weekday('sunday', 'sun'),
  ],
  daySets: [
    { words: /working days?\b/, days: [1, 2, 3, 4, 5], holidays: 'never' },
    { words: /weekdays?\b/, days: [1, 2, 3, 4, 5] },
    { words: /weekends?\b/, days: [6, 7] },
    { words: /daily\b|every day\b/, days: [1, 2, 3, 4, 5, 6, 7] },
    { words: /(?<!school )holidays?\b/, days: [], holidays: 'also' },
  ],
  months: [
    /jan(?:uary)?/,
    /feb(?:ruary)?/,
    /mar(?:ch)?/,
    /apr(?:il)?/,
    /may/,
    /june?/,
    /july?/,
    /aug(?:ust)?/,
    /sep(?:t|tember)?/,
    /oct(?:ober)?/,
    /nov(?:ember)?/,
    /dec(?:ember)?/,
  ],
  feasts: { easter: /easter\b/, whitsun: /whitsun\b|pentecost\b/ },
  morning: /morning/,
  overnightTo: /into/,
  oClock: /hrs|hours|o'clock/,
  to: /to|until|till|through/,
  between: /between/,
  filler: /from|on|at|public|bank/,
  except: /except|excluding/,
  only: /only|allowed|permitted/,
  barred: /barred|ban|curfew|embargo|outside/,
  motorway: /motorways?/,
  otherRoads: /(?:off|outside) (?:the )?motorways?|(?:other|non-motorway) roads/,
  driving: /\b(?:driv|travel|transport|mov|journey|run|cross|night|window)/,
  officeHours: /office hours|reachable/,
  drivingTime:
    /\b(?:(?:driving|travel) (?:times?|hours)|at night|daylight|rush hours?|peak hours)\b/,
};
