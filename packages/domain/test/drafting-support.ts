import fc from 'fast-check';
import {
  type Draft,
  type DraftRoute,
  emptyDraft,
  FIRST_PART,
  type PartDraft,
  type LatLon,
  type Leg,
  measureDraft,
  type Pen,
  placeCondition,
  unplacedCondition,
} from '../src';

/** A point so many metres east and north of a fixed origin, to within half a percent. */
export const at = (eastM: number, northM: number): LatLon => ({
  lat: 49.5 + northM / 111_220,
  lon: 11 + eastM / 72_430,
});

/** A line through corners, with a point about every 50 m. */
export function through(...corners: LatLon[]): LatLon[] {
  const line = [corners[0]];
  corners.slice(1).forEach((to, index) => {
    const from = corners[index];
    const steps = Math.ceil(
      Math.hypot((to.lat - from.lat) * 111_220, (to.lon - from.lon) * 72_430) / 50,
    );
    for (let step = 1; step < steps; step++) {
      const share = step / steps;
      line.push({
        lat: from.lat + (to.lat - from.lat) * share,
        lon: from.lon + (to.lon - from.lon) * share,
      });
    }
    line.push(to);
  });
  return line;
}

export function routeVia(corners: [number, number][], kind: Leg['kind'] = 'routed'): DraftRoute {
  const vias = corners.map(([east, north]) => at(east, north));
  const legs = vias
    .slice(1)
    .map((to, index) => ({ kind, points: through(vias[index], to), confirmed: false }));
  return { vias, legs };
}

export const roadPen: Pen = {
  kind: 'routed',
  plan: async ({ lat, lon }, to) => through({ lat, lon }, to),
};

export const words = (id: string, text = `Auflage ${id}`) =>
  unplacedCondition({ id, text, language: 'de' });

/** A draft of these parts that lacks nothing else for its release. */
export function draftOf(...parts: PartDraft[]): Draft {
  const draft = emptyDraft();
  return {
    ...draft,
    cover: {
      ...draft.cover,
      title: 'Trafo',
      number: '1',
      validFrom: '2027-01-01',
      validTo: '2027-02-01',
    },
    permitDocumentId: 'pdf',
    parts: parts.map(({ conditions, ...part }) => part),
    conditions: parts.flatMap(({ id, conditions }) =>
      conditions.map((each) => (each.general ? each : { ...each, partIds: [id] })),
    ),
  };
}

/** A part with a condition at each chainage or over each pair of them. */
export function partOn(route: DraftRoute, ...places: (number | [number, number])[]): PartDraft {
  return {
    ...FIRST_PART,
    vehicle: {
      lengthM: 30,
      widthM: 4,
      heightM: 4,
      totalWeightT: 20,
      axles: [
        { index: 0, loadT: 10, spacingToNextM: 5 },
        { index: 1, loadT: 10, spacingToNextM: null },
      ],
    },
    route,
    conditions: places.map((place, index) => {
      const [fromM, toM] = [place].flat();
      return placeCondition(words(`c${index}`), measureDraft(route), fromM, toM);
    }),
  };
}

export const draftOn = (...how: Parameters<typeof partOn>) => draftOf(partOn(...how));

/** Corners on a coarse grid, so that routes often cross and overlap themselves. */
export const anyCorner = fc
  .tuple(fc.integer({ min: 0, max: 4 }), fc.integer({ min: 0, max: 4 }))
  .map(([east, north]): [number, number] => [east * 400, north * 400]);

export const anyCorners = fc
  .array(anyCorner, { minLength: 3, maxLength: 9 })
  .map((corners) => corners.filter((corner, index) => `${corner}` !== `${corners[index - 1]}`))
  .filter((corners) => corners.length > 2);

export const anyShare = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);

export const straight = routeVia([
  [0, 0],
  [5000, 0],
]);

export const bothWays = routeVia([
  [0, 0],
  [2000, 0],
  [0, 0],
]);

export const change = (draft: Draft, index: number, values): Draft => ({
  ...draft,
  conditions: draft.conditions.map((each, at) => (at === index ? { ...each, ...values } : each)),
});
