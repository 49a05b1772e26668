import { measureRoute, routeLengthM } from '@otn/domain';
import { describe, expect, it } from 'vitest';
import { germany } from '../../src/countries/de';
import { toLatLon } from '../../src/geo/practice/sketch';
import { goingOnFrom, placeOnLine, surveyLine } from '../../src/geo/roads';
import { inner, lineOf, mapOf, road } from './maps';

const lengthOf = ({ points }) => routeLengthM(measureRoute(points));
const near = (metres) => expect.closeTo(metres, -2);
const at = (street, spot) => {
  const { lat, lon } = toLatLon(spot);
  return `${street} {${lat.toFixed(6)}, ${lon.toFixed(6)}}`;
};

const WEST = road(1, { name: 'Westweg' }, [0, -200], [0, 0]);
const L1 = road(2, { ref: 'L 1' }, [0, 0], [1000, 0], [3700, 0], [4000, 0]);

describe('a text that may leave out a road', () => {
  const L2 = road(3, { ref: 'L 2' }, [4000, 0], [3700, 300], [2000, 2000], [1000, 2000], [0, 2000]);
  const NORTH = road(4, { name: 'Nordweg' }, [0, 2000], [0, 2200]);
  const ACROSS = road(5, { ref: 'K 9' }, [1000, 0], [1000, 2000]);
  const TEXT = 'Westweg - L 1 - L 2 - Nordweg';

  it('keeps to the text, and marks all that the road would cut off', () => {
    const line = lineOf(mapOf(WEST, L1, L2, NORTH, ACROSS), TEXT);
    expect(lengthOf(line)).toEqual(near(9_228));
    expect(inner(line)).toEqual([
      { code: 'shortcut', words: 'K 9', fromM: near(1_200), toM: near(8_028) },
    ]);
  });

  it('marks nothing once the text names it', () => {
    const line = lineOf(mapOf(WEST, L1, L2, NORTH, ACROSS), TEXT.replace('L 2', 'K 9 - L 2'));
    expect([lengthOf(line), inner(line)]).toEqual([near(4_400), []]);
  });

  it('does not suspect a road that saves little, or a way over two roads', () => {
    const corner = road(5, { ref: 'K 9' }, [3700, 0], [3700, 300]);
    const halves = [
      road(6, { ref: 'K 7' }, [1000, 0], [1000, 1000]),
      road(7, { ref: 'K 8' }, [1000, 1000], [1000, 2000]),
    ];
    const { doubts } = lineOf(mapOf(WEST, L1, L2, NORTH, corner, ...halves), TEXT);
    expect(doubts.map(({ code }) => code)).not.toContain('shortcut');
  });
});

describe('an end', () => {
  const RING = road(3, { name: 'Ringweg' }, [3700, 0], [3700, 300], [4000, 300], [4000, 0]);

  it('with no position has one doubt, over all the ways onto its street', () => {
    const lane = road(3, { name: 'Ostweg' }, [3000, 400], [3700, 400], [3700, 0]);
    const link = road(4, { highway: 'secondary_link' }, [1000, 0], [3000, 400]);
    const line = lineOf(mapOf(WEST, L1, lane, link), 'Westweg - L 1 - Ostweg');
    expect(line.doubts.slice(1)).toEqual([
      { code: 'end', words: 'Ostweg', fromM: near(1_200), toM: lengthOf(line) },
    ]);
  });

  it('is marked where its position is reached about as well from the other side', () => {
    const to = (spot) =>
      lineOf(mapOf(WEST, L1, RING), 'Westweg - L 1', { end: at('Ringweg', spot) });
    expect(inner(to([3950, 300]))).toMatchObject([{ code: 'twoWays', fromM: near(3_900) }]);
    expect(inner(to([3700, 100]))).toEqual([]);
  });

  it('is marked where the line stops short of a position that its street comes up to', () => {
    const entered = road(3, { name: 'Hofweg' }, [1000, 0], [1000, 300]);
    const beyond = road(4, { name: 'Hofweg' }, [1000, 320], [1000, 500]);
    const codesWith = (...roads) =>
      lineOf(mapOf(WEST, L1, ...roads), 'Westweg - L 1', {
        end: at('Hofweg', [1010, 420]),
      }).doubts.map(({ code }) => code);
    expect(codesWith(entered, beyond)).toEqual(['start', 'end']);
    expect(codesWith(entered)).toEqual(['start']);
  });

  it.each([
    ['99999 Oberau, Hofweg', true],
    ['99999 Oberau, Hofweg 7', false],
    ['99998 Unterau, Hofweg', false],
  ])('gives its position to a next part that starts at %j: %s', (start, isSame) => {
    const { end } = germany.readRouteWords({ words: '', end: at('99999 Oberau, Hofweg', [0, 0]) });
    const next = goingOnFrom(end, germany.readRouteWords({ words: 'L 1', start }));
    expect(next.start.at).toEqual(isSame ? end.at : undefined);
  });
});

it('marks a corner of two roads that run together before they part', () => {
  const both = road(3, { ref: 'L 1;K 2' }, [4000, 0], [5000, 0]);
  const side = road(4, { ref: 'K 2' }, [5000, 0], [5000, 900]);
  const cornerWith = (middle) =>
    placeOnLine(
      surveyLine(
        mapOf(L1, middle, side),
        [
          [0, 0],
          [4000, 0],
          [5000, 0],
          [5000, 900],
        ].map((spot) => toLatLon(spot)),
      ),
      germany.readPlaceWords('L 1, Einmündung K 2'),
    );
  expect(cornerWith(both)).toMatchObject({ chainageM: near(5_000), doubt: 'shared' });
  const alone = { ...both, tags: { ...both.tags, ref: 'L 1' } };
  expect(cornerWith(alone)).toEqual({ chainageM: near(5_000), choices: [] });
});

describe('a text that is no route', () => {
  it('is refused past 50 names that the map lacks', () => {
    const withUnknown = (count) =>
      lineOf(mapOf(WEST, L1), `Westweg - ${'K 404 - '.repeat(count)}L 1`);
    expect(withUnknown(50).points.length).toBeGreaterThan(1);
    expect(withUnknown(51)).toMatchObject({ points: [], doubts: [{ code: 'noLine' }] });
  });

  it('is refused if its names meet all over the map', () => {
    const towns = Array.from({ length: 200 }, (_, town) => [
      road(2 * town, { name: 'Kirchweg' }, [4000 * town, 0], [4000 * town, 100]),
      road(2 * town + 1, { name: 'Schulweg' }, [4000 * town, 100], [4000 * town + 100, 100]),
    ]);
    const roads = mapOf(...towns.flat());
    expect(lineOf(roads, 'Kirchweg - Schulweg').points.length).toBeGreaterThan(1);
    expect(lineOf(roads, 'Kirchweg - Schulweg - '.repeat(190)).points).toEqual([]);
  });
});
