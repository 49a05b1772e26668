import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import type { MapColors } from '@/theme/map-palette';
import { MAP_FONT } from './glyph-ranges';

export const BASE_SOURCE = 'base';
/** What is drawn below this layer leaves all names readable. */
export const FIRST_LABEL_LAYER = 'label-house';

const isKind = (...kinds: string[]): ExpressionSpecification => [
  'match',
  ['get', 'kind'],
  kinds,
  true,
  false,
];

/** Larger than a printed map's, upright under a tilted view, and with road and exit numbers. */
export function labelLayers(colors: MapColors): SymbolLayerSpecification[] {
  const label = (
    id: string,
    sourceLayer: string,
    minzoom: number,
    filter: ExpressionSpecification,
    layout: SymbolLayerSpecification['layout'],
    color = colors.label,
  ): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    source: BASE_SOURCE,
    'source-layer': sourceLayer,
    minzoom,
    filter,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MAP_FONT,
      'text-size': 12,
      'text-pitch-alignment': 'viewport',
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': colors.halo, 'text-halo-width': 1.6 },
  });
  const place = (minzoom: number, size: number, ...kinds: string[]) => ({
    ...label(`label-${kinds[0]}`, 'place_labels', minzoom, isKind(...kinds), {
      'text-size': size,
      'text-padding': 8,
      'symbol-sort-key': ['-', 0, ['to-number', ['get', 'population'], 0]],
    }),
    maxzoom: 16,
  });
  const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 350 } as const;

  // Where labels collide, the later one wins.
  return [
    label(FIRST_LABEL_LAYER, 'addresses', 17.5, ['has', 'housenumber'], {
      'text-field': ['get', 'housenumber'],
    }),
    label('label-water', 'water_lines_labels', 12, ['has', 'name'], alongLine, colors.waterLabel),
    label('label-street', 'street_labels', 13.5, ['has', 'name'], {
      ...alongLine,
      'text-size': ['interpolate', ['linear'], ['zoom'], 15, 12, 18, 15],
      // Beside the street, where a name cannot look like a gap in the route.
      'text-offset': [0, -1.1],
    }),
    label(
      'label-road-number',
      'street_labels',
      10,
      ['all', ['has', 'ref'], isKind('motorway', 'trunk', 'primary', 'secondary')],
      {
        ...alongLine,
        'text-field': ['get', 'ref'],
        'text-rotation-alignment': 'viewport',
        'text-size': 13,
        'text-padding': 28,
      },
    ),
    label('label-exit', 'street_labels_points', 12, isKind('motorway_junction'), {
      'text-field': ['concat', ['get', 'ref'], ' ', ['get', 'name']],
      'text-padding': 24,
    }),
    place(12.5, 12, 'hamlet', 'quarter'),
    place(10.5, 13, 'village', 'suburb'),
    place(7, 16, 'town'),
    place(4, 18, 'city', 'state_capital', 'capital'),
  ];
}
