// Takes away what Node has and a phone's JavaScript engine lacks, so that a use of it fails here.
const LACKING: [object, string[]][] = [
  [
    Intl,
    ['Locale', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter'],
  ],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, names] of LACKING) names.forEach((name) => Reflect.deleteProperty(owner, name));
