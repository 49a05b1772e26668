import { expect, it } from 'vitest';
import { moveVia, type Pen, redrawLeg } from '../src';
import { at, roadPen, routeVia } from './drafting-support';

const clicked = routeVia([
  [0, 0],
  [2000, 0],
  [4000, 0],
]);

it.each([
  [0, at(0, 100), ['freehand', 'routed', 'routed']],
  [1, at(2000, 100), ['routed', 'freehand', 'freehand', 'routed']],
])(
  'point %i of a clicked route is moved freehand, and the roads beyond stay',
  async (via, to, kinds) => {
    const { vias, legs } = await moveVia(clicked, via, to, { ...roadPen, kind: 'freehand' });
    expect(legs.map(({ kind }) => kind)).toEqual(kinds);
    expect(vias).toContainEqual(to);
  },
);

it('a gap to a yard is routed as far as the road goes, and no further press adds a leg', async () => {
  const road = at(0, 0).lat;
  const pen: Pen = {
    kind: 'routed',
    plan: async (...ends) => ends.map(({ lon }) => ({ lat: road, lon })),
  };
  const [approach, gap, yard] = routeVia(
    [
      [0, 0],
      [1000, 0],
      [2000, 80],
      [2100, 80],
    ],
    'imported',
  ).legs;
  const legs = [approach, { ...gap, kind: 'gap' as const }, yard];
  const route = { legs, vias: [at(0, 0), at(1000, 0), at(2000, 80), at(2100, 80)] };
  const once = await redrawLeg(route, 1, pen);
  expect(once.legs.map(({ kind }) => kind)).toEqual(['imported', 'routed', 'gap', 'imported']);
  expect(await redrawLeg(once, 2, pen)).toBe(once);
});
