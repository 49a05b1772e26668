import {
  hasPlace,
  legDoubt,
  lineBetween,
  placeAt,
  type PartDraft,
  type Inspection,
  type LineSurvey,
  type RoutePoint,
} from '@otn/domain';
import type { Feature } from 'geojson';
import { lineFeature, pointFeature } from '@/features/map/style/geo-json';
import { MAP_FONT } from '@/features/map/style/glyph-ranges';
import { CONDITION_LAYER, line, pin, type OverlayLayer } from '@/features/map/style/overlay-layers';
import type { MapColors } from '@/theme/map-palette';

export const HANDLES = 'handles';
export const PREVIEW = 'preview';
/** Further out, the kilometres would be a string of dots. */
const KILOMETRES_ZOOM = 10.5;

/** The roads' own kilometres, and the pieces that leave the way of the route's text. */
export const surveyHandles = (points: readonly RoutePoint[], survey?: LineSurvey): Feature[] => [
  ...(survey?.check?.detours ?? []).map(({ fromM, toM }) =>
    lineFeature(lineBetween(points, fromM, toM), { kind: 'doubt' }),
  ),
  ...(survey?.kilometres ?? []).map((at) =>
    pointFeature(at, { kind: 'kilometre', text: `${at.road} km ${at.km}` }),
  ),
];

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
  label,
  halo,
}: MapColors): OverlayLayer[] => [
  line(HANDLES, 'doubt', 'doubt', {
    'line-color': danger,
    'line-width': 5,
    'line-dasharray': [1, 1.6],
  }),
  {
    ...pin(HANDLES, 'kilometre', 'kilometre', {
      radius: 2,
      fill: label,
      edge: halo,
      ink: label,
    })[0]!,
    minzoom: KILOMETRES_ZOOM,
  },
  {
    id: 'kilometre-text',
    source: HANDLES,
    type: 'symbol',
    minzoom: KILOMETRES_ZOOM,
    filter: ['==', ['get', 'kind'], 'kilometre'],
    layout: {
      'text-field': ['get', 'text'],
      'text-font': MAP_FONT,
      'text-size': 12,
      'text-variable-anchor': ['bottom-left', 'top-right'],
      'text-radial-offset': 1,
    },
    paint: { 'text-color': label, 'text-halo-color': halo, 'text-halo-width': 1.5 },
  },
  // Under the conditions, whose numbers they would cover.
  ...pin(HANDLES, 'route-bridge', 'bridge', {
    radius: 4,
    fill: onPin,
    edge: waterLabel,
    ink: onPin,
  }).map((layer) => ({ ...layer, beforeId: CONDITION_LAYER })),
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
