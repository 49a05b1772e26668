import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  appendVia,
  canRemoveVia,
  confirmLegs,
  distanceM,
  draftLine,
  type DraftRoute,
  draftRouteSchema,
  importedRoute,
  legDoubt,
  longStraightLegs,
  measureDraft,
  moveVia,
  passesMeant,
  passesNear,
  placeAt,
  redrawLeg,
  removeVia,
  routeLengthM,
  splitRoute,
  viaChainages,
  withRoute,
} from '../src';
import { releaseBlockers } from '../src/drafting/release';
import {
  anyCorner,
  anyCorners,
  anyShare,
  at,
  draftOf,
  partOn,
  roadPen,
  routeVia,
  through,
} from './drafting-support';

const lengthOf = (route: DraftRoute) => routeLengthM(measureDraft(route));
const codes = (route: DraftRoute) =>
  releaseBlockers(draftOf(partOn(route))).map(({ code }) => code);
const warning = (kind: any, fromIndex: number, toIndex = fromIndex + 1) => ({
  kind,
  fromIndex,
  toIndex,
  fromM: 0,
  lengthM: 0,
});
const imported = (points) =>
  importedRoute([
    {
      points,
      warnings: longStraightLegs(points).map(({ index }) => warning('longStraight', index)),
    },
  ])!;

describe('passes of a route', () => {
  it('include every chainage at its own place', () => {
    fc.assert(
      fc.property(anyCorners, anyShare, (corners, share) => {
        const route = measureDraft(routeVia(corners));
        const chainageM = routeLengthM(route) * share;
        const passes = passesNear(route, placeAt(route, chainageM), 15);
        expect(passes.some((pass) => Math.abs(pass.chainageM - chainageM) < 0.1)).toBe(true);
      }),
    );
  });

  it('are two on a motorway driven both ways, and one inside a corner', () => {
    const route = measureDraft(
      routeVia([
        [0, 0],
        [2000, 0],
        [2000, 15],
        [0, 15],
        [0, 900],
      ]),
    );
    const passes = passesMeant(route, at(500, 2), 50);
    expect(passes.map((pass) => Math.round(pass.headingDeg))).toEqual([90, 270]);
    const corner = measureDraft(
      routeVia([
        [0, 0],
        [500, 0],
        [500, 500],
      ]),
    );
    expect(passesMeant(corner, at(480, 20), 50)).toHaveLength(1);
    expect(passesMeant(corner, at(200, 80), 50)).toEqual([]);
  });
});

describe('conditions on a changed route', () => {
  const thereAndBack = routeVia([
    [0, 0],
    [1000, 0],
    [3000, 0],
    [3000, 10],
    [1000, 10],
    [0, 10],
  ]);

  it('stay on the ground and in their direction, or block release', async () => {
    await fc.assert(
      fc.asyncProperty(
        anyCorners,
        anyShare,
        anyShare,
        fc.nat(),
        anyCorner,
        async (corners, a, b, via, to) => {
          const route = routeVia(corners);
          const [fromM, toM] = [a, b].sort().map((share) => share * lengthOf(route));
          const before = partOn(route, fromM, [fromM, toM]);
          const after = withRoute(
            before,
            await moveVia(route, via % corners.length, at(...to), roadPen),
          );
          const line = measureDraft(after.route);
          after.conditions.forEach((condition, index) => {
            expect(distanceM(condition, before.conditions[index])).toBe(0);
            const isBlocked = releaseBlockers(draftOf(after)).some(
              (each: any) => each.conditionId === condition.id,
            );
            expect(isBlocked).toBe(condition.placement === 'offRoute');
            if (isBlocked) return;
            expect(distanceM(placeAt(line, condition.chainageM), condition)).toBeLessThan(15.1);
            if (!condition.endAnchor) return;
            const end = placeAt(measureDraft(route), toM);
            expect(distanceM(placeAt(line, condition.endChainageM!), end)).toBeLessThan(15.1);
          });
        },
      ),
    );
  });

  it('shift by the length of a detour before them', async () => {
    const before = partOn(thereAndBack, [5500, 5700]);
    const after = withRoute(before, await moveVia(thereAndBack, 1, at(1000, -800), roadPen));
    const detourM = lengthOf(after.route) - lengthOf(thereAndBack);
    expect(after.conditions[0].chainageM).toBeCloseTo(5500 + detourM, 6);
    expect(after.conditions[0].endChainageM).toBeCloseTo(5700 + detourM, 6);
  });

  it('do not hop to the way back, and return with the route', () => {
    const detour = routeVia([
      [0, 0],
      [1000, -800],
      [3000, 0],
      [3000, 10],
      [1000, 10],
      [0, 10],
    ]);
    const left = withRoute(partOn(thereAndBack, [1500, 1600]), detour);
    expect(releaseBlockers(draftOf(left))).toEqual([
      { code: 'offRoute', conditionId: 'c0', partId: 'main' },
    ]);
    const [back] = withRoute(left, thereAndBack).conditions;
    expect(back.placement).toBe('placed');
    expect(back.chainageM).toBeCloseTo(1500, 1);
    expect(back.endChainageM).toBeCloseTo(1600, 1);
  });

  it('keep the second lap when the whole line is replaced, and never fall back to the first', () => {
    const lap = (north: number): [number, number][] => [
      [0, north],
      [1000, north],
      [1000, 500],
      [0, 500],
    ];
    const before = partOn(routeVia([...lap(0), ...lap(0)]), 3500);
    const [moved] = withRoute(before, routeVia([...lap(4), ...lap(4), [0, 900]])).conditions;
    expect(moved.placement).toBe('placed');
    expect(Math.abs(moved.chainageM - 3500)).toBeLessThan(20);
    const oneLap = withRoute(before, routeVia(lap(0)));
    expect(oneLap.conditions[0].placement).toBe('offRoute');
    expect(withRoute(oneLap, routeVia([...lap(0), [0, 900]])).conditions[0].placement).toBe(
      'offRoute',
    );
  });

  it('are left behind by a route that only crosses their road', () => {
    const after = withRoute(
      partOn(
        routeVia([
          [0, 0],
          [1000, 0],
        ]),
        500,
      ),
      routeVia([
        [500, -500],
        [500, 500],
      ]),
    );
    expect(after.conditions[0].placement).toBe('offRoute');
  });
});

describe('editing via points', () => {
  it('always leaves one unbroken line through them', async () => {
    const anyEdit = fc.tuple(fc.nat(4), fc.nat(), anyCorner, anyShare, fc.boolean());
    const anyKind = fc.constantFrom('routed', 'imported', 'freehand' as const);
    await fc.assert(
      fc.asyncProperty(
        anyCorners,
        anyKind,
        fc.array(anyEdit, { maxLength: 6 }),
        async (corners, kind, edits) => {
          let route = routeVia(corners, kind as any);
          for (const [edit, index, corner, share, freehand] of edits) {
            // Like a real router, this one ends beside the points that it is given.
            const plan = async (from, to) =>
              through({ lat: from.lat + share / 2000, lon: from.lon }, to);
            const pen = { kind: freehand ? 'freehand' : 'routed', plan } as const;
            const via = index % route.vias.length;
            if (edit === 0 || lengthOf(route) === 0)
              route = await appendVia(route, at(...corner), pen);
            else if (edit === 1) route = await moveVia(route, via, at(...corner), pen);
            else if (edit === 2) route = await removeVia(route, via, pen);
            else if (edit === 3) route = await redrawLeg(route, index % route.legs.length, pen);
            else route = splitRoute(route, share * lengthOf(route)).route;

            draftRouteSchema.parse(route);
            expect(route.legs).toHaveLength(route.vias.length - 1);
            route.legs.forEach(({ points }, leg) => {
              expect([points[0], points.at(-1)]).toEqual(route.vias.slice(leg, leg + 2));
            });
          }
        },
      ),
    );
  });

  it('leaves the line as it is when a point is added to it and removed again', async () => {
    await fc.assert(
      fc.asyncProperty(anyCorners, anyShare, async (corners, share) => {
        const route = imported(draftLine(routeVia(corners)));
        const split = splitRoute(route, (0.1 + 0.8 * share) * lengthOf(route));
        expect(viaChainages(split.route)[split.via] / lengthOf(route)).toBeCloseTo(
          0.1 + 0.8 * share,
          2,
        );
        const joined = await removeVia(split.route, split.via, roadPen);
        expect(draftLine(joined)).toEqual(expect.arrayContaining(draftLine(route)));
        expect(lengthOf(joined)).toBeCloseTo(lengthOf(route), 2);
      }),
    );
  });

  it('redraws an imported line only next to the point that moved', async () => {
    const line = through(at(0, 0), at(5000, 0));
    const { route, via } = splitRoute(imported(line), 2500);
    const moved = await moveVia(route, via, at(2500, 100), roadPen);
    expect(moved.legs.map((leg) => leg.kind)).toEqual(['imported', 'routed', 'routed', 'imported']);
    expect(draftLine(moved)).toEqual(
      expect.arrayContaining([...line.slice(0, 46), ...line.slice(55)]),
    );
    expect([1, 2].map((each) => canRemoveVia(moved, each))).toEqual([false, true]);
  });

  it('asks the router to drive on in the same direction, and shows a gap where no road begins', async () => {
    const asked: any[] = [];
    const plan = async (from, to) => (asked.push(from), through(at(1000, 200), to));
    const route = await appendVia(
      routeVia([
        [0, 0],
        [1000, 0],
      ]),
      at(2000, 200),
      { kind: 'routed', plan },
    );
    expect(asked[0].headingDeg).toBeCloseTo(90);
    expect(codes(route)).toEqual(['gap']);
  });
});

describe('doubtful pieces of an imported line', () => {
  it('block release one by one until each is routed or confirmed', async () => {
    const points = [at(0, 0), at(100, 0), at(100, 150), at(300, 150)];
    let route = importedRoute([{ points, warnings: [warning('turnPointsOnly', 0, 3)] }])!;
    expect(codes(route)).toEqual(['gap', 'gap', 'gap']);
    route = confirmLegs(route, [0]);
    expect(codes(route)).toEqual(['gap', 'gap']);
    route = await redrawLeg(await redrawLeg(route, 1, roadPen), 2, roadPen);
    expect(codes(route)).toEqual([]);
  });

  it('cannot be confirmed at 39 km, whatever the client says', () => {
    const route = confirmLegs(imported([at(0, 0), at(39_000, 0)]), [0]);
    expect(legDoubt(route.legs[0])).toMatchObject({ code: 'straightLeg', confirmable: false });
    expect(codes(route)).toEqual(['straightLeg']);
  });

  it('stay doubtful when cut in half', () => {
    expect(codes(splitRoute(imported([at(0, 0), at(800, 0)]), 400).route)).toEqual(['gap', 'gap']);
  });

  it('stay doubtful when a moved point shortens them, and are never merged into the road', async () => {
    const route = imported([...through(at(0, 0), at(400, 0)), at(1_000, 0)]);
    expect(codes(await moveVia(route, 2, at(1_000, 20), roadPen))).toEqual(['gap']);
    expect(canRemoveVia(confirmLegs(route, [1]), 1)).toBe(false);
  });

  it('include the gap between two lines, and leave the rest untouched', () => {
    const lines = [through(at(0, 0), at(400, 0)), through(at(410, 0), at(900, 0))];
    const route = importedRoute(lines.map((points) => ({ points, warnings: [] })))!;
    expect(route.legs.map((leg) => leg.kind)).toEqual(['imported', 'gap', 'imported']);
    expect(draftLine(route)).toEqual(lines.flat());
  });
});
