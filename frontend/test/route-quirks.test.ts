import { measureRoute } from '@otn/domain';
import { routeQuirks } from '@/features/editor/services/route-quirks';

/** Corners as pairs of metres east and north. */
function quirksOf(...metres: number[]) {
  const corners = Array.from({ length: metres.length / 2 }, (_, i) => ({
    lon: 10 + metres[2 * i] / 71_696,
    lat: 50 + metres[2 * i + 1] / 111_229,
  }));
  return routeQuirks(measureRoute(corners)).map(
    ({ kind, fromM, toM }) => `${kind} ${Math.round(fromM / 100)}-${Math.round(toM / 100)}`,
  );
}

test.each([
  ['a line with corners', [0, 0, 500, 0, 500, 500, 200, 800], []],
  ['a spur', [0, 0, 500, 0, 500, 300, 500, 0, 900, 0], ['uTurn 8-8', 'doubled 8-11']],
  ['a stub of 30 m', [0, 0, 500, 0, 500, 30, 500, 0, 900, 0], ['uTurn 5-5']],
  ['back on the other carriageway', [0, 0, 500, 0, 500, 20, 0, 20], ['uTurn 5-5']],
  ['round the block', [0, 0, 500, 0, 500, 200, 300, 200, 300, -300], ['loop 3-11']],
  [
    'twice the same way',
    [0, 0, 600, 0, 600, 200, 200, 200, 200, 0, 500, 0, 500, -300],
    ['doubled 14-17'],
  ],
])('%s', (_, metres, quirks) => {
  expect(quirksOf(...metres)).toEqual(quirks);
});
