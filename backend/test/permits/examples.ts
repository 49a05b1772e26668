import type { InventedCondition, InventedPermit } from './invented-permit';

export const ORDERS = [
  'Das Bauwerk ist allein und mittig mit 10 km/h zu befahren.',
  'Zum vorausfahrenden Lkw 80 m Abstand halten. Nicht bremsen, nicht schalten.',
  'Ladung vor der Unterführung auf 4,25 m absenken.',
  'Tempo 30.',
  'Warten, bis die Polizei die Gegenrichtung gesperrt hat; erst dann weiterfahren (max. 20 km/h).',
  'Linken Fahrstreifen wählen.',
  'Rundumleuchten einschalten.',
  'Das Begleitfahrzeug zeigt Zeichen 277, bis der Transport die Engstelle ganz verlassen hat und wieder in seiner Spur fährt.',
  'Baustelle ab 1. März, Durchfahrtsbreite dort nur 3,60 m.',
];

const PLACES: Omit<InventedCondition, 'part' | 'text'>[] = [
  { road: 'A 93', km: [12.35, 12.6] },
  { road: 'A93', km: [14.2] },
  { road: 'B 301', structure: ['7336512', '7336004', '7336021'] },
  { road: 'BAB 92', where: 'zwischen AS Altdorf/Nord und AK Neustadt-Oberfeld' },
  { road: 'Carl-von-Linde-Straße', where: 'Einmündung Am Hohen Rain' },
  { road: 'St 2143', where: 'gesamter Abschnitt' },
  { road: 'Am Hohen Rain', where: 'Kreuzung mit K 12' },
];

/** A permit on roads of no map. Its orders repeat, as a real permit's do. */
export const examplePermit = (conditionCount = 12, shift = 0): InventedPermit => ({
  number: '20275550123_B_03',
  granted: ['08.01.2027', '26.03.2027'],
  loaded: [31.5, 3.45, 4.38, 88.5],
  axleLoadsT: [7.5, 9, 12, 12, 12, 12, 12, 12],
  parts: [false, true, true].map((loaded, at) => ({
    label: `1.${at + 1}`,
    loaded,
    start: `84032 Altdorf, Werkstraße ${at + 1} {Halle 3, Tor Nord}`,
    words:
      'Werkstraße - links Carl-von-Linde-Straße - re. Am Hohen Rain - St 2143 - B 301 - AS Altdorf/Nord - A 92 - AK Neustadt-Oberfeld - A 93 - AS Neustadt-Hafen - links im Gegenverkehr K 12 - Kaistraße',
    end: `93333 Neustadt, Kaistraße ${at + 1}`,
  })),
  general: [
    'Auflage 21: Ein Beifahrer muss den Transport begleiten, der die Auflagen kennt und sie dem Fahrer rechtzeitig ansagt.',
    'Auflage 32: Auf Autobahnen darf werktags von 06.00 Uhr bis 09.00 Uhr nicht gefahren werden.',
  ],
  conditions: Array.from({ length: conditionCount }, (_, index) => {
    const place = PLACES[(index * 3 + shift) % PLACES.length]!;
    return {
      ...place,
      km: place.km?.map((value) => value! + index) as InventedCondition['km'],
      part: index < conditionCount * 0.7 ? '1.2' : '1.3',
      text: ORDERS[(index + shift) % ORDERS.length]!,
    };
  }),
});

const WORKS = '99001 Eschenfurt, Industriestraße 3';
const SUBSTATION = '99001 Eschenfurt, Ostenauer Straße 1 {Umspannwerk}';
const YARD = '99001 Eschenfurt, Südheider Straße';

/** Out, loaded and back on the roads of the practice region. */
export const practicePermit = (): InventedPermit => ({
  ...examplePermit(),
  granted: ['01.01.2026', '31.12.2036'],
  parts: [
    {
      label: '1.1',
      loaded: false,
      start: YARD,
      words: 'Südheider Straße - Industriestraße',
      end: WORKS,
    },
    {
      label: '1.2',
      loaded: true,
      start: WORKS,
      words:
        'Industriestraße - B 700 - AS Eschenfurt-Nord - A 78 - AK Eschenfurt - A 77 - AS Eschenfurt-Süd - L 310',
      end: SUBSTATION,
    },
    {
      label: '1.3',
      loaded: false,
      start: SUBSTATION,
      words: 'L 310 - Industriestraße',
      end: WORKS,
    },
  ],
  general: [
    'Auflage 20: Ein Begleitfahrzeug mit Wechselverkehrszeichen sichert den Transport nach hinten.',
  ],
  conditions: [
    {
      part: '1.2',
      road: 'Industriestraße',
      where: 'Einmündung B 700',
      text: 'Warten, bis die Polizei den Kreisverkehr gesperrt hat.',
    },
    {
      part: '1.2',
      road: 'B 700',
      where: 'Sarnebrücke',
      text: 'Das Bauwerk ist allein und mittig mit 10 km/h zu befahren.',
    },
    {
      part: '1.2',
      road: 'A 78',
      where: 'zwischen AS Eschenfurt-Nord und AK Eschenfurt',
      text: 'Linken Fahrstreifen wählen.',
    },
    {
      part: '1.2',
      road: 'A 77',
      where: 'gesamter Abschnitt',
      text: 'Zum vorausfahrenden Lkw 80 m Abstand halten.',
    },
    { part: '1.3', road: 'L 310', where: 'gesamter Abschnitt', text: 'Tempo 30.' },
  ],
  remarks: ['Rückfragen beantwortet die Straßenmeisterei Eschenfurt, Tel. 09900 / 123 456.'],
});
