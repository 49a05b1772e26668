import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { MapColors } from '@/theme/map-palette';
import { MAP_FONT } from './glyph-ranges';
import { FIRST_LABEL_LAYER } from './label-layers';

export type OverlayLayer = (
  CircleLayerSpecification | LineLayerSpecification | SymbolLayerSpecification
) & { beforeId?: string };

export const CONDITION_LAYER = 'condition-marker';

const is = (kind: string): ExpressionSpecification => ['==', ['get', 'kind'], kind];

const byZoom = (far: number, near: number): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  10,
  far,
  17,
  near,
];

export function line(
  source: string,
  id: string,
  kind: string,
  paint: LineLayerSpecification['paint'],
) {
  const layout = { 'line-join': 'round', 'line-cap': 'round' } as const;
  const layer = { id, source, type: 'line', filter: is(kind), layout, paint } as const;
  return { ...layer, beforeId: FIRST_LABEL_LAYER } satisfies OverlayLayer;
}

interface PinLook {
  radius: number;
  fill: string | ExpressionSpecification;
  edge: string | ExpressionSpecification;
  ink: string;
  /** Its text gives way to that of a pin on top of it. */
  isCrowded?: boolean;
}

/** A disc with the feature's `text` on it. */
export function pin(source: string, id: string, kind: string, look: PinLook): OverlayLayer[] {
  const { radius, fill, edge, ink, isCrowded = false } = look;
  const rank: ExpressionSpecification = ['to-number', ['get', 'text'], 0];
  return [
    {
      id,
      source,
      type: 'circle',
      filter: is(kind),
      layout: { 'circle-sort-key': ['-', 0, rank] },
      paint: {
        'circle-radius': radius,
        'circle-color': fill,
        'circle-stroke-color': edge,
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: `${id}-text`,
      source,
      type: 'symbol',
      filter: is(kind),
      layout: {
        'text-field': ['get', 'text'],
        'text-font': MAP_FONT,
        'text-size': radius + 1,
        'text-allow-overlap': !isCrowded,
        'text-padding': 4,
        'symbol-sort-key': rank,
      },
      // The one font has no bold face.
      paint: { 'text-color': ink, 'text-halo-color': ink, 'text-halo-width': 0.35 },
    },
  ];
}

export function routeLayers(colors: MapColors): OverlayLayer[] {
  const { route, routeCasing, onPin } = colors;
  const paint = { 'line-color': route, 'line-width': byZoom(4, 12) };
  const casing = { 'line-color': routeCasing, 'line-width': byZoom(7, 17) };
  return [
    { ...line('route', 'route-casing', 'approved', casing), filter: ['!', ['has', 'text']] },
    line('route', 'route-line', 'approved', paint),
    line('route', 'route-unapproved', 'unapproved', { ...paint, 'line-dasharray': [1, 1.6] }),
    {
      id: 'route-direction',
      source: 'route',
      type: 'symbol',
      minzoom: 13.5,
      filter: is('approved'),
      beforeId: FIRST_LABEL_LAYER,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 90,
        'text-field': '›',
        'text-font': MAP_FONT,
        'text-size': byZoom(14, 28),
        'text-offset': [0, -0.1],
        'text-keep-upright': false,
        'text-allow-overlap': true,
        'text-ignore-placement': true,
      },
      paint: { 'text-color': colors.routeArrow },
    },
    ...pin('route', 'route-end', 'end', { radius: 12, fill: colors.end, edge: onPin, ink: onPin }),
    ...pin('route', 'route-start', 'start', {
      radius: 12,
      fill: colors.start,
      edge: onPin,
      ink: onPin,
    }),
  ];
}

export const conditionLayers = ({ stretch, marker, markerText, onPin }: MapColors) => [
  // A border on both sides of the line, so that the route stays visible within it.
  line('conditions', 'condition-stretch', 'stretch', {
    'line-color': stretch,
    'line-gap-width': byZoom(4, 12),
    'line-width': byZoom(3, 6),
  }),
  ...pin('conditions', CONDITION_LAYER, 'condition', {
    radius: 12,
    fill: marker,
    edge: onPin,
    ink: markerText,
    isCrowded: true,
  }),
];

export const highlightLayers = ({ marker, markerText, danger, onPin }: MapColors) => [
  ...pin('highlights', 'selected-condition', 'condition', {
    radius: 17,
    fill: marker,
    edge: markerText,
    ink: markerText,
  }),
  ...pin('highlights', 'left-route', 'left', { radius: 15, fill: danger, edge: onPin, ink: onPin }),
];

function companionLayers(colors: MapColors): OverlayLayer[] {
  const { end, danger, vehicleEstimated, onPin, label, halo } = colors;
  const shared = { source: 'vehicle', filter: is('companion') };
  return [
    {
      ...shared,
      id: 'companion',
      type: 'circle',
      paint: {
        'circle-radius': ['case', ['get', 'isTransport'], 13, 9],
        'circle-color': ['case', ['get', 'isOld'], onPin, ['get', 'isAstray'], danger, end],
        'circle-stroke-color': ['case', ['get', 'isOld'], vehicleEstimated, onPin],
        'circle-stroke-width': 3,
      },
    },
    {
      ...shared,
      id: 'companion-label',
      type: 'symbol',
      layout: {
        'text-field': ['get', 'label'],
        'text-font': MAP_FONT,
        'text-size': 16,
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        'text-radial-offset': 1.3,
      },
      paint: { 'text-color': label, 'text-halo-color': halo, 'text-halo-width': 2.5 },
    },
  ];
}

const ownLayers = ({ vehicle, vehicleEstimated, onPin }: MapColors) =>
  pin('vehicle', 'vehicle-dot', 'vehicle', {
    radius: 9,
    fill: ['case', ['get', 'estimated'], onPin, vehicle],
    edge: ['case', ['get', 'estimated'], vehicleEstimated, onPin],
    ink: onPin,
  }).slice(0, 1);

export const vehicleLayers = (colors: MapColors) => [
  ...companionLayers(colors),
  ...ownLayers(colors),
];
