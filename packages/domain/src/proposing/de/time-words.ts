import type { TimeWords } from '../vocabulary';

/** "So" and "do" are also words, so a short form needs a mark, a number or another day after it. */
const weekday = (name: string, short: string) =>
  new RegExp(
    `${name}(?:s|en|e|abend|nacht|morgen|früh)?\\b|${short}\\b(?:\\.|(?= ?[-,/:\\d]| (?:bis|und|von|ab|jeweils|nicht|nur)\\b|$))`,
  );

export const timeWords: TimeWords = {
  weekdays: [
    weekday('montag', 'mo'),
    weekday('dienstag', 'di'),
    weekday('mittwoch', 'mi'),
    weekday('donnerstag', 'do'),
    weekday('freitag', 'fr'),
    weekday('(?:samstag|sonnabend)', 'sa'),
    weekday('sonn(?:tag)?', 'so'),
  ],
  daySets: [
    // In German law Saturday is a working day.
    { words: /werktag(?:s|en|e)?\b|werktäglich/, days: [1, 2, 3, 4, 5, 6], holidays: 'never' },
    { words: /wochentag(?:s|en)\b|arbeitstagen\b/, days: [1, 2, 3, 4, 5] },
    { words: /wochenenden?\b/, days: [6, 7] },
    { words: /täglich\b/, days: [1, 2, 3, 4, 5, 6, 7] },
    { words: /feiertag(?:s|en|e)?\b/, days: [], holidays: 'also' },
  ],
  months: [
    /jan(?:uar)?/,
    /feb(?:ruar)?/,
    /märz/,
    /apr(?:il)?/,
    /mai/,
    /juni?/,
    /juli?/,
    /aug(?:ust)?/,
    /sep(?:t|tember)?/,
    /okt(?:ober)?/,
    /nov(?:ember)?/,
    /dez(?:ember)?/,
  ],
  feasts: {
    easter: /(?:gründonnerstag bis (?:\w+ ){0,3})?ostern\b/,
    whitsun:
      /(?:freitag vor pfingsten bis (?:\w+ ){0,3}|freitag bis dienstag (?:an|zu) )?pfingsten\b(?: bis dienstag danach)?/,
  },
  morning: /morgen|früh/,
  overnightTo: /auf|zum?/,
  oClock: /uhr|h/,
  to: /bis(?: einschließlich| einschl\.| zum)?/,
  between: /zwischen|zw\./,
  filler:
    /von|vom|an|am|den|in der zeit|(?:die|in der|in den) n(?:a|ä)chte?n?|gesetzlichen|jeweils/,
  except: /außer|ausgenommen|mit ausnahme/,
  only: /nur|ausschließlich|erlaubt|zulässig|gestattet/,
  barred: /\w*fahrverbot|sperrzeit(?:en)?|ausgeschlossen|außerhalb|zu unterbrechen/,
  motorway: /bab|(?:bundes)?autobahn(?:en)?/,
  otherRoads:
    /(?:außerhalb|abseits) (?:der |von )?(?:bab|(?:bundes)?autobahn(?:en)?)|(?:andere|übrige|sonstige|nachgeordnete)[ns]? (?:straßen|strecken|netz)|(?:bundes|land(?:es)?|kreis)straßen/,
  driving:
    /\b(?:\w*fahrt(?:en)?|\w*fahrt?zeit\w*|\w*fahren|\w*transport\w*|durch\w*führ\w+|\w*zeitfenster|nachts|auflage)\b/,
  officeHours:
    /erreichbar|sprechzeit|dienstzeit|bürozeit|anzumelden|anmelden|abzustimmen|anzuzeigen/,
  drivingTime:
    /\b(?:fahrt?zeit|sperrzeit|nachtfahrt|nachts|nachtzeit|tageslicht|berufsverkehr|hauptverkehrszeit)|\d ?uhr\b/,
};
