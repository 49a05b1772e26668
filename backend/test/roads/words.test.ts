import {
  appendVia,
  distanceM,
  lineBetween,
  measureDraft,
  measureRoute,
  placeAt,
  placeCondition,
  routeLengthM,
  unplacedCondition,
} from '@otn/domain';
import { describe, expect, it } from 'vitest';
import { toLatLon } from '../../src/geo/practice/sketch';
import { startTestServer } from '../support';
import { newCompany, ok, outcome, revise, withOnePart } from '../support/samples';

const { signIn, permitId } = await startTestServer();
const dispatcher = await signIn('dispatcher');

const TEXT =
  'Bahnhofstraße - links Industriestraße - L 310 - AS Eschenfurt-Süd - A 77 - AK Eschenfurt - A 78 - AS Eschenfurt-Nord - B 700';
const lineOf = async (words: string, ends = {}) =>
  ok(await dispatcher.post('/route/from-words', { words, ...ends }));
const { points } = await lineOf(TEXT);
const route = measureRoute(points);
const codes = ({ doubts }) => doubts.map(({ code }) => code);
const survey = async (line, words = TEXT) =>
  ok(await dispatcher.post('/route/survey', { points: line, text: { words } }));
const place = async (words: string, who = dispatcher, line = points) =>
  ok(await who.post('/route/places', { points: line, words: [words] }))[0];
const search = async (q: string) =>
  ok(await dispatcher.get(`/geo/search?q=${encodeURIComponent(q)}`));
/** How far a chainage is from a spot of the practice region. */
const offM = (atM: number, spot) => distanceM(placeAt(route, atM), toLatLon(spot));

describe('a route from words', () => {
  it('keeps to the roads in order, over the loop that a left turn at a cloverleaf takes', async () => {
    const { roads } = ok(await dispatcher.post('/route/inspect', { points, vehicle: {} }));
    expect(roads.map(({ name }) => name).join()).toMatch(
      /Industriestraße.*L 310.*A 77.*A 78.*B 700/,
    );
    expect(points.some((point) => distanceM(point, toLatLon([1788, 1500])) < 10)).toBe(true);
    expect(codes(await lineOf(TEXT))).toEqual(['start', 'end']);
  });

  it.each([
    'Bahnhofstr. – li. Industriestr. – KV – L310 – Anschlussstelle Eschenfurt Süd – BAB 77 FR Nordhagen – Eschenfurter Kreuz – A78 – AS EF-Nord – Bundesstraße 700',
    'Bahnhofstraße links Industriestraße L 310 AS Eschenfurt-Süd A 77 AK Eschenfurt A 78 AS Eschenfurt-Nord B 700',
    'Bahnhofstraße, Industriestraße; L310 (Ostenauer Straße)|A77-A78 -OD Neuhof - weiter auf B700',
    'Bahnhofstraße\nIndustriestraße\nL 310\nA 77\nA 78\nB 700',
    'Fahrtwegteil: 1.1 - Lastfahrt\nStart: 99999 Eschenfurt, Bahnhofstraße {Tor 1}\nIndustriestraße - L 310 - AS Eschenfurt-\nSüd - A 77 -\nA 78 - Eschenfurt - B 700\nZiel: 99999 Eschenfurt, B 700',
  ])('reads %j as the same line', async (words) => {
    const line = await lineOf(words);
    expect([line.points, codes(line)]).toEqual([points, ['start', 'end']]);
  });

  it.each([
    ['Industriestraße', 'Industirestraße', 'spelling'],
    ['A 77', 'A 7', 'unknownRoad'],
    ['AK Eschenfurt', 'AK Irgendwo', 'junction'],
    ['L 310 - ', '', 'unnamedRoad'],
    ['links', 'rechts', 'turn'],
    ['- A 78', '- im Gegenverkehr A 78', 'manoeuvre'],
    ['- B 700', '- über Sonderabfahrt - B 700', 'manoeuvre'],
  ])('marks the piece where %j became %j', async (right, wrong, code) => {
    const line = await lineOf(TEXT.replace(right, wrong));
    expect(codes(line)).toContain(code);
    expect(routeLengthM(measureRoute(line.points))).toBeGreaterThan(0.85 * routeLengthM(route));
  });

  it('begins at a house and ends at coordinates', async () => {
    const end = toLatLon([2300, -1130]);
    const line = await lineOf('Schulstraße - B 700 - L 310', {
      start: '99999 Eschenfurt, Schulstraße 7',
      end: `L 310 {Umspannwerk, ${end.lat.toFixed(5)}, ${end.lon.toFixed(5)}}`,
    });
    const [house] = await search('Schulstraße 7, Eschenfurt');
    expect(distanceM(line.points[0], house)).toBeLessThan(25);
    expect(distanceM(line.points.at(-1), end)).toBeLessThan(2);
    expect(line.doubts).toEqual([]);
  });

  it('takes a list of junctions as whole junctions, as words and as via points', async () => {
    const names = ['AS Eschenfurt-Süd', 'AK Eschenfurt', 'AS Eschenfurt-Nord'];
    expect(
      (await lineOf(`Bahnhofstraße, Industriestraße, L 310, ${names.join(', ')}, B 700`)).points,
    ).toEqual(points);

    const plan = async (from, to) => ok(await dispatcher.post('/route/leg', { from, to })).points;
    const junctions = await Promise.all(names.map(async (name) => (await search(name))[0]));
    let clicked = { vias: [], legs: [] };
    for (const via of [points[0], ...junctions, points.at(-1)]) {
      clicked = await appendVia(clicked, via, { kind: 'routed', plan });
    }
    expect(routeLengthM(measureDraft(clicked))).toBeCloseTo(routeLengthM(route), -2);
  });

  it.each(['', ' - ', 'Lorem ipsum', 'A 1 - AS Nirgends'])('finds no line in %j', async (words) => {
    expect(await lineOf(words)).toMatchObject({ points: [], doubts: [{ code: 'noLine' }] });
  });
});

describe('a line held against the text', () => {
  it('has every road ticked off, also when it is a recorded track', async () => {
    const track = points.map(({ lat, lon }, index) => ({
      lat: lat + (index % 3) * 2e-5,
      lon: lon + 5e-5,
    }));
    for (const { check } of [await survey(points), await survey(track)]) {
      expect(check.items.map(({ state }) => state)).toEqual(Array(9).fill('driven'));
      expect(check.detours).toEqual([]);
    }
  });

  it('shows an out-and-back that has the same list of roads', async () => {
    const turn = 300;
    const out = lineBetween(route, turn, turn + 900);
    const line = [
      ...lineBetween(route, 0, turn),
      ...out,
      ...out.toReversed(),
      ...lineBetween(route, turn, Infinity),
    ];
    const { check } = await survey(line);
    expect(check.items.every(({ state }) => state === 'driven')).toBe(true);
    expect(check.detours).toHaveLength(1);
    expect(check.detours[0].toM - check.detours[0].fromM).toBeGreaterThan(1_700);
  });

  it('names the roads that it lacks, and those that the map lacks', async () => {
    const { check } = await survey(points, TEXT.replace('L 310', 'Ostring - K 999 - L 310'));
    expect(check.items.filter(({ state }) => state !== 'driven').map(({ words }) => words)).toEqual(
      ['Ostring', 'K 999'],
    );
  });

  it('has the kilometres of its motorways', async () => {
    const { kilometres } = await survey(points);
    expect(kilometres.map(({ road, km }) => `${road} ${km}`)).toEqual([
      'A 77 42',
      'A 77 43',
      'A 77 44',
      'A 78 118',
      'A 78 117',
    ]);
    expect(offM(kilometres[1].chainageM, [1612, 400])).toBeLessThan(5);
  });
});

describe('a place from words', () => {
  it.each([
    ['A 77, km 42,700 - 43,250', [1612, 100], [1612, 650]],
    ['auf der BAB 77 von km 43.25 bis km 42+700 höchstens 5 km/h', [1612, 100], [1612, 650]],
    ['A78 FR Westerloh, km 117,5', [1100, 1412]],
    ['A 77 zwischen AS Eschenfurt-Süd und Kreuz Eschenfurt', [1612, -750], [1612, 1350]],
    ['Bahnhofstr., Einmündung Industriestr.', [-480, -1090]],
    ['A 77, 42,700 - 43,250', [1612, 100], [1612, 650]],
    ['A 77 ab km 42,7 auf 550 m', [1612, 100], [1612, 650]],
    ['Beim Abbiegen von der Bahnhofstraße in die Industriestraße', [-480, -1090]],
    ['An der Kreuzung Bahnhofstraße / Industriestraße ist zu warten', [-480, -1090]],
    ['L 310, gesamter Abschnitt', [24, -1100], [1710, -1100]],
  ])('finds %j', async (words, from, to = undefined) => {
    const found = await place(words);
    expect(found.doubt).toBeUndefined();
    expect(offM(found.chainageM, from)).toBeLessThan(10);
    expect(found.endChainageM && offM(found.endChainageM, to) < 10).toBe(to && true);
  });

  it('finds a bridge by its name, and a side road that the line only passes', async () => {
    const line = (await lineOf('Industriestraße - B 700 - rechts Goethestraße')).points;
    const bridge = await place('B 700, Sarnebrücke', dispatcher, line);
    expect([bridge.doubt, Math.round(bridge.endChainageM - bridge.chainageM)]).toEqual([
      undefined,
      120,
    ]);
    expect(await place('B 700, Kreuzung Marktstraße', dispatcher, line)).not.toHaveProperty(
      'doubt',
    );
  });

  it('takes all of a section that holds a bridge, and offers its bridges', async () => {
    const found = await place('A 77, Brücke zwischen AS Eschenfurt-Süd und AK Eschenfurt');
    expect(found.doubt).toBe('section');
    expect(found.choices.map(({ fromM, toM }) => Math.round(toM - fromM))).toEqual([40, 160]);
  });

  it.each([
    ['A 77, 200 m vor km 43,0', 'partly'],
    ['A 77, zwischen AS Anderswo und AK Eschenfurt', 'partly'],
    ['A 77, km 40,6', 'partly'],
    ['A 77, BW 1234567', 'partly'],
    ['A 77, BW 4827501', 'section'],
    ['L 310, von NK 4827001 nach NK 4827002, km 0,350', 'section'],
    ['L 310 hinter der Tankstelle', 'section'],
    ['L 310 und Industriestraße', 'section'],
    ['km 43,0', 'kilometre'],
    ['Industirestraße, gesamter Abschnitt', 'spelling'],
  ])('is not sure of %j', async (words, doubt) => {
    expect(await place(words)).toMatchObject({ doubt });
  });

  it('says why words have no place', async () => {
    expect(await place('K 9, km 1,0')).toEqual({ problem: 'notOnLine' });
    expect(await place('Abstand 50 m, höchstens 40 km/h')).toEqual({ problem: 'unreadable' });
  });

  it("reads a table's columns", async () => {
    const form = new FormData();
    const csv =
      'Fahrtwegteil;Straße;km von;km bis;Bauwerk;Auflage\n1.2;A 77;42,7;43,25;4827501;Alleinfahrt';
    form.append('file', new Blob([csv]), 'table.csv');
    const { rows, ignoredColumns } = ok(await dispatcher.post('/condition-tables', form));
    expect([rows[0].parts, ignoredColumns]).toEqual([['1.2'], []]);
    expect(await place(rows[0].placeWords)).toEqual(await place('A 77, km 42,7 - 43,25'));
  });
});

describe("a company's structures", () => {
  const putRegister = (csv: string) => {
    const form = new FormData();
    form.append('file', new Blob([csv]), 'register.csv');
    return dispatcher.put('/structures/register', form);
  };

  it('come from a register, by coordinates or by kilometre', async () => {
    const { choices } = await place('A 77, Brücke');
    const { lat, lon } = placeAt(route, choices[1].fromM + 20);
    const csv = `Brückenliste\nBauwerksnummer;Straße;km;Koordinaten\n4827 601;;;${lat} ${lon}\n4727602;A 78;117,5;\n4827603;L 310;1,0;`;
    expect(ok(await putRegister(csv))).toEqual({ imported: 2, skippedRows: [5] });
    expect(await place('BW 4827601')).toEqual({
      chainageM: choices[1].fromM,
      endChainageM: choices[1].toM,
      choices: [],
    });
    expect(offM((await place('A 78, BW 4727602 1')).chainageM, [1100, 1412])).toBeLessThan(10);

    expect(outcome(await putRegister('Name;Ort\nx;y'))).toBe('422 noStructures');
    expect(ok(await dispatcher.get('/structures')).register).toBe(2);
    await dispatcher.delete('/structures/register');
    expect(await place('BW 4827601')).toMatchObject({ doubt: 'section' });
  });

  it('are learnt from a release, and by that company alone', async () => {
    let line;
    await revise(dispatcher, permitId, (last) => {
      const draft = withOnePart(last);
      line = measureDraft(draft.parts[0].route);
      const words = {
        id: 'new',
        text: 'Alleinfahrt',
        language: 'de',
        placeWords: 'BW 4827777',
        partIds: [draft.parts[0].id],
      };
      return {
        ...draft,
        conditions: [placeCondition(unplacedCondition(words), line, 1_200, 1_260)],
      };
    });
    expect(await place('BW 4827777', dispatcher, line)).toEqual({
      chainageM: expect.closeTo(1_200, 0),
      endChainageM: expect.closeTo(1_260, 0),
      choices: [],
    });
    const stranger = await signIn(...(await newCompany(await signIn('operator'))));
    expect(await place('BW 4827777', stranger, line)).toMatchObject({ doubt: 'section' });
  });
});

it.each([
  ['A77 km 43,0', [1600, 400], 30],
  ['AS EF-Süd', [1600, -1100], 30],
  ['A77 Ausfahrt 12', [1600, -1100], 30],
  ['A77 zwischen AS Eschenfurt-Süd und AK Eschenfurt', [1600, 150], 30],
  ['B700/L310', [0, -1100], 40],
  ['Hauptstraße Ecke Marktstraße', [33, 300], 30],
])('searches for %j', async (text, spot, reachM) => {
  expect(distanceM((await search(text))[0], toLatLon(spot))).toBeLessThan(reachM);
});
