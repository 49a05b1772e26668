import { expect, it } from 'vitest';
import { moveVia } from '../src';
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
