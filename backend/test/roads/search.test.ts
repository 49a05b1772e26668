import { measureRoute, routeLengthM } from '@otn/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { germany } from '../../src/countries/de';
import { junctionName } from '../../src/countries/de/junction-names';
import { sheetOf } from '../../src/countries/de/map-sheets';
import { toLatLon } from '../../src/geo/practice/sketch';
import { placeOnLine, surveyLine } from '../../src/geo/roads';
import { inner, lineOf, lonLat, mapOf, road } from './maps';

const post = (distance, spot) => ({
  type: 'point',
  id: 0,
  tags: { highway: 'milestone', distance },
  at: lonLat(spot),
});

const WEST = road(1, { name: 'Westweg' }, [0, -200], [0, 0]);
const L1 = road(2, { ref: 'L 1' }, [0, 0], [1000, 0], [3000, 0], [4000, 0]);
const EAST = road(3, { name: 'Ostweg' }, [2000, 1000], [2000, 1200]);
/** It leaves the L 1 and comes back to it. */
const K2 = road(4, { ref: 'K 2' }, [1000, 0], [2000, 1000], [3000, 0]);

it('takes the nearer of two places where roads meet, and marks that piece', () => {
  const line = lineOf(mapOf(WEST, L1, EAST, K2), 'Westweg - L 1 - K 2 - Ostweg');
  expect(routeLengthM(measureRoute(line.points))).toBeCloseTo(2_814, -2);
  const bend = road(4, { ref: 'K 2' }, [1000, 0], [0, 1500], [2000, 1000], [3000, 0]);
  expect(inner(lineOf(mapOf(WEST, L1, EAST, bend), 'Westweg - L 1 - K 2 - Ostweg'))).toMatchObject([
    { code: 'twoWays', fromM: expect.closeTo(1_200, -2) },
  ]);
});

it('keeps to one-ways and banned turns while another way fits', () => {
  const [left, right] = [
    road(4, { ref: 'K 2' }, [1000, 0], [2000, 1000]),
    road(5, { ref: 'K 2' }, [3000, 0], [2000, 1000]),
  ];
  const lengthM = (...more) =>
    routeLengthM(
      measureRoute(
        lineOf(mapOf(WEST, L1, EAST, right, ...more), 'Westweg - L 1 - K 2 - Ostweg').points,
      ),
    );
  expect(lengthM({ ...left, tags: { ...left.tags, oneway: '-1' } })).toBeCloseTo(4_814, -2);
  const ban = { type: 'restriction', id: 9, tags: { restriction: 'no_left_turn' }, from: 2, to: 4 };
  expect(
    inner(lineOf(mapOf(WEST, L1, EAST, left, ban), 'Westweg - L 1 - K 2 - Ostweg')),
  ).toMatchObject([{ code: 'manoeuvre' }]);
});

it('goes as far as the roads lead, and says where the text goes on', () => {
  const { points, doubts } = lineOf(mapOf(WEST, L1, EAST), 'Westweg - L 1 - Ostweg');
  expect(points.length).toBeGreaterThan(1);
  expect(doubts.at(-1)).toMatchObject({ code: 'noLine', words: 'Ostweg' });
});

it('goes by the kilometre posts that bear each other out', () => {
  const posts = [
    post('10', [0, 8]),
    post('31', [1000, 8]),
    post('12,0', [2000, 8]),
    post('13', [3000, 8]),
  ];
  const survey = surveyLine(mapOf(L1, ...posts), [toLatLon([4000, 0]), toLatLon([500, 0])]);
  const at = (words) => placeOnLine(survey, germany.readPlaceWords(words));
  expect(at('L 1, km 11,0')).toEqual({ chainageM: expect.closeTo(3_000, -2), choices: [] });
  expect(at('L 1, km 31')).toMatchObject({ doubt: 'partly' });
});

it('asks which pass is meant where the line drives a road twice', () => {
  const there = [
    toLatLon([0, 0]),
    toLatLon([3000, 0]),
    toLatLon([2000, 1000]),
    toLatLon([1000, 0]),
    toLatLon([0, 0]),
  ];
  const survey = surveyLine(mapOf(L1, K2), there);
  const found = placeOnLine(survey, germany.readPlaceWords('L 1, Einmündung K 2'));
  expect([found.doubt, found.choices.length]).toEqual(['passedTwice', 2]);
});

it.each([
  ['AS OB-Nord', 'Oberau-Nord', true],
  ['AS Oberau Nord', 'OB-Nord', true],
  ['AK Oberau', 'Oberauer Kreuz', true],
  ['AK Obreau', 'Oberauer Kreuz', true],
  ['Dr. Bremen', 'Bremer Dreieck', true],
  ['AS Oberau', 'Oberau-Nord', false],
  ['AS Oberau', 'Kreuz Oberau', false],
  ['AS Oberau-Süd', 'Oberau-Nord', false],
])('takes %j plainly for %j: %s', (typed, name, isPlain) => {
  expect(junctionName(typed).misfit({ name, number: '' }) <= 0.5).toBe(isPlain);
});

it('knows the map sheet of a number', () => {
  expect(sheetOf('6517512')).toEqual({
    north: expect.closeTo(49.5),
    south: expect.closeTo(49.4),
    west: expect.closeTo(8.5),
    east: expect.closeTo(8 + 40 / 60),
  });
});

it('answers any words with a line on the map and doubts on the line', () => {
  const roads = mapOf(WEST, L1, EAST, K2);
  const survey = surveyLine(roads, lineOf(roads, 'Westweg - L 1 - K 2 - Ostweg').points);
  const known =
    'Westweg|Ostweg|L 1|K2|A 5|AS Oberau|links|re.|wenden|im GV|-|,|/|(|km 1,0|zwischen|und|bis|Einmündung|BW 4827001|Brücke|OD|\n';
  const word = fc.oneof(fc.constantFrom(...known.split('|')), fc.string({ maxLength: 6 }));
  fc.assert(
    fc.property(fc.array(word, { maxLength: 12 }), (words) => {
      const { points, doubts } = lineOf(roads, words.join(' '));
      const lengthM = routeLengthM(measureRoute(points));
      for (const { fromM, toM } of doubts)
        expect(0 <= fromM && fromM <= toM && toM <= lengthM).toBe(true);
      const found = placeOnLine(survey, germany.readPlaceWords(words.join(' ')));
      if (found)
        expect(found.endChainageM ?? found.chainageM).toBeLessThanOrEqual(
          routeLengthM(survey.route),
        );
    }),
    { numRuns: 300 },
  );
});
