import type { LatLon } from '@otn/domain';
import type { MapMouseEvent, MapTouchEvent, Map as WebMap } from 'maplibre-gl';

export interface Pointer extends LatLon {
  metresPerPixel: number;
  /** The properties of what one of these layers draws under the pointer. */
  over(...layers: string[]): Record<string, unknown> | undefined;
}

export interface Drag {
  /** Called for every movement, so it draws on the map and leaves React alone. */
  move(pointer: Pointer): void;
  drop(pointer: Pointer): void;
}

export interface Gestures {
  grab(pointer: Pointer): Drag | undefined;
  click(pointer: Pointer): void;
  cursor(pointer: Pointer): string;
  /** After a drag, dropped or not. */
  rest(): void;
}

type PointerEvent = MapMouseEvent | MapTouchEvent;
const HIT_PX = 6;
/** MapLibre takes a shorter movement for a click. */
const DRAG_FROM_PX = 3;

/** Turns mouse and touch on a map into clicks and drags. Escape cancels a drag. */
export function watchGestures(map: WebMap, gestures: () => Gestures): () => void {
  let held: { drag: Drag; from: PointerEvent['point']; last?: Pointer } | undefined;

  const pointerOf = ({ lngLat, point: { x, y } }: PointerEvent): Pointer => ({
    lat: lngLat.lat,
    lon: lngLat.wrap().lng,
    metresPerPixel: lngLat.distanceTo(map.unproject([x + 1, y])),
    over: (...layers) =>
      map.queryRenderedFeatures(
        [
          [x - HIT_PX, y - HIT_PX],
          [x + HIT_PX, y + HIT_PX],
        ],
        {
          layers: layers.filter((id) => map.getLayer(id)),
        },
      )[0]?.properties,
  });

  function press(event: PointerEvent) {
    const source = event.originalEvent;
    if ('touches' in source ? source.touches.length > 1 : source.button !== 0) return;
    const drag = gestures().grab(pointerOf(event));
    if (!drag) return;
    event.preventDefault();
    held = { drag, from: event.point };
  }
  function move(event: PointerEvent) {
    if (!held) map.getCanvas().style.cursor = gestures().cursor(pointerOf(event));
    else if (held.last || event.point.dist(held.from) >= DRAG_FROM_PX) {
      held.last = pointerOf(event);
      held.drag.move(held.last);
    }
  }
  function letGo(isDropped: boolean) {
    if (!held) return;
    if (isDropped && held.last) held.drag.drop(held.last);
    held = undefined;
    gestures().rest();
  }

  const subscriptions = [
    map.on('mousedown', press),
    map.on('touchstart', press),
    map.on('mousemove', move),
    map.on('touchmove', move),
    map.on('click', (event) => gestures().click(pointerOf(event))),
  ];
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('mouseup', () => letGo(true), { signal });
  window.addEventListener('touchend', () => letGo(true), { signal });
  window.addEventListener('touchcancel', () => letGo(false), { signal });
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && letGo(false), { signal });
  map.doubleClickZoom.disable();
  return () => {
    listening.abort();
    subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}
