import {
  appendVia,
  bridgeEnds,
  chainagesAt,
  type LatLon,
  legAt,
  moveVia,
  passesNear,
  placeAt,
  splitRoute,
  staysOnPass,
} from '@otn/domain';
import type { Editor } from '../hooks/use-editor';
import type { Drag, Gestures, Pointer } from './map-gestures';

const REACH_PX = 40;
const SNAP_PX = 10;
/** However far out the map is, a snap never moves a place by more than this. */
const LONGEST_SNAP_M = 60;
const CONDITION_LAYERS = [
  'stretch-end',
  'stray-condition',
  'selected-condition',
  'condition-marker',
];

/** Shows where a drag would end. */
export type Preview = (shape?: { at: LatLon; line?: LatLon[]; chainageM?: number }) => void;

export function routeGestures(editor: Editor, preview: Preview): Gestures {
  const { routing, points, part } = editor;
  const { vias } = part.route;
  const band = (before?: LatLon, after?: LatLon) => (at: LatLon) =>
    preview({ at, line: [before, at, after].filter((point) => !!point) });
  const viaUnder = (pointer: Pointer) => pointer.over('via')?.index as number | undefined;

  function grab(pointer: Pointer): Drag | undefined {
    // While the router works, the points on the map are about to be numbered anew.
    if (routing.isBusy) return undefined;
    const via = viaUnder(pointer);
    if (via !== undefined) {
      return {
        move: band(vias[via - 1], vias[via + 1]),
        drop: (to) => routing.change((route, pen) => moveVia(route, via, to, pen)),
      };
    }
    const [pass] = passesNear(points, pointer, SNAP_PX * pointer.metresPerPixel);
    if (!pass) return undefined;
    const leg = legAt(part.route, pass.chainageM);
    return {
      move: band(vias[leg], vias[leg + 1]),
      drop: (to) =>
        routing.change((route, pen) => {
          const split = splitRoute(route, pass.chainageM);
          return moveVia(split.route, split.via, to, pen);
        }),
    };
  }

  return {
    grab,
    click(pointer) {
      const via = viaUnder(pointer);
      editor.selectVia(via === undefined ? undefined : vias[via]);
      if (via === undefined) routing.change((route, pen) => appendVia(route, pointer, pen));
    },
    cursor: (pointer) => (grab(pointer) ? 'move' : 'crosshair'),
    rest: preview,
  };
}

export function conditionGestures(editor: Editor, preview: Preview): Gestures {
  const { conditions, points, part, inspection } = editor;
  const { aim } = conditions;
  const bridges = inspection.data?.bridges ?? [];
  const snaps = {
    start: bridgeEnds(points, bridges, 'fromM'),
    end: bridgeEnds(points, bridges, 'toM'),
  };
  const meant = (pointer: Pointer, end: 'start' | 'end', afterM = -1) =>
    chainagesAt(points, pointer, {
      reachM: REACH_PX * pointer.metresPerPixel,
      snapM: Math.min(LONGEST_SNAP_M, SNAP_PX * pointer.metresPerPixel),
      snaps: snaps[end],
    }).filter((chainageM) => end === 'start' || chainageM > afterM);
  const aimedAt = (pointer: Pointer) =>
    aim ? meant(pointer, 'end' in aim ? aim.end : 'start', editor.selected?.chainageM) : [];
  const showAt = ([chainageM]: number[]) =>
    preview(chainageM === undefined ? undefined : { at: placeAt(points, chainageM), chainageM });

  function grab(pointer: Pointer): Drag | undefined {
    const hit = pointer.over(...CONDITION_LAYERS);
    const condition = part.conditions.find(({ id }) => id === hit?.id);
    if (!condition) return undefined;
    const end = hit?.kind === 'end' ? 'end' : 'start';
    const fromM = (end === 'end' && condition.endChainageM) || condition.chainageM;
    const reached = (to: Pointer) => {
      const passes = meant(to, end, condition.chainageM);
      return condition.placement === 'placed' ? staysOnPass(passes, fromM) : passes;
    };
    return {
      move: (to) => showAt(reached(to)),
      drop: (to) => conditions.place({ id: condition.id, end }, reached(to)),
    };
  }

  return {
    grab,
    click(pointer) {
      preview();
      if (aim) conditions.place(aim, aimedAt(pointer));
      else conditions.select(pointer.over(...CONDITION_LAYERS)?.id as string | undefined);
    },
    cursor(pointer) {
      if (!aim) return grab(pointer) ? 'move' : '';
      const passes = aimedAt(pointer);
      showAt(passes);
      return passes.length > 0 ? 'crosshair' : '';
    },
    rest: preview,
  };
}
