import {
  hasPlace,
  legDoubt,
  lineBetween,
  placeAt,
  type PartDraft,
  type Inspection,
  type RoutePoint,
} from '@otn/domain';
import type { Feature } from 'geojson';
import { lineFeature, pointFeature } from '@/features/map/style/geo-json';
import { line, pin, type OverlayLayer } from '@/features/map/style/overlay-layers';
import type { MapColors } from '@/theme/map-palette';

export const HANDLES = 'handles';
export const PREVIEW = 'preview';

export function routeHandles(
  { route }: PartDraft,
  points: readonly RoutePoint[],
  via: number,
  inspection?: Inspection,
): Feature[] {
  return [
    ...route.legs.filter(legDoubt).map((leg) => lineFeature(leg.points, { kind: 'doubt' })),
    ...(inspection?.exceeded ?? []).map(({ fromM, toM }) =>
      lineFeature(lineBetween(points, fromM, toM), { kind: 'doubt' }),
    ),
    ...route.vias.map((at, index) =>
      pointFeature(at, { kind: 'via', index, text: String(index + 1), isChosen: index === via }),
    ),
  ];
}

export function conditionHandles(
  { conditions }: PartDraft,
  points: readonly RoutePoint[],
  selectedId?: string,
  inspection?: Inspection,
): Feature[] {
  const selected = conditions.find(({ id }) => id === selectedId);
  const endM = selected && hasPlace(selected) ? selected.endChainageM : undefined;
  return [
    ...(inspection?.bridges ?? []).map(({ fromM }) =>
      pointFeature(placeAt(points, fromM), { kind: 'bridge' }),
    ),
    ...conditions
      .filter(({ general, placement }) => !general && placement === 'offRoute')
      .map((condition) => pointFeature(condition, { kind: 'stray', id: condition.id, text: '!' })),
    ...(endM === undefined
      ? []
      : [pointFeature(placeAt(points, endM), { kind: 'end', id: selectedId })]),
  ];
}

export const handleLayers = ({
  danger,
  onPin,
  route,
  marker,
  markerText,
  waterLabel,
}: MapColors): OverlayLayer[] => [
  line(HANDLES, 'doubt', 'doubt', {
    'line-color': danger,
    'line-width': 5,
    'line-dasharray': [1, 1.6],
  }),
  ...pin(HANDLES, 'bridge', 'bridge', { radius: 4, fill: onPin, edge: waterLabel, ink: onPin }),
  ...pin(HANDLES, 'stretch-end', 'end', {
    radius: 8,
    fill: marker,
    edge: markerText,
    ink: markerText,
  }),
  ...pin(HANDLES, 'stray-condition', 'stray', {
    radius: 12,
    fill: danger,
    edge: onPin,
    ink: onPin,
  }),
  ...pin(HANDLES, 'via', 'via', {
    radius: 11,
    fill: ['case', ['get', 'isChosen'], marker, onPin],
    edge: route,
    ink: markerText,
  }),
];

export const previewLayers = ({ route, marker, markerText }: MapColors): OverlayLayer[] => [
  line(PREVIEW, 'preview-band', 'band', {
    'line-color': route,
    'line-width': 3,
    'line-dasharray': [1, 2],
  }),
  ...pin(PREVIEW, 'preview-point', 'point', {
    radius: 7,
    fill: marker,
    edge: markerText,
    ink: markerText,
  }),
];
