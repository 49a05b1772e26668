import { middleOf, type LonLat, type Shape, type Tags } from '../osm';
import { MAX_ZOOM } from './tile-archive';
import { toWorld } from './tile-grid';

// The part of https://shortbread-tiles.org/schema/1.0/ that the app's style draws.

type Geometry =
  | { type: 'Point'; coordinates: LonLat }
  | { type: 'LineString'; coordinates: LonLat[] }
  | { type: 'Polygon'; coordinates: LonLat[][] };

export interface MapFeature {
  layer: string;
  minZoom: number;
  geometry: Geometry;
  properties: Record<string, string | number | boolean>;
}

/** Each kind with the first zoom that shows it. */
const zooms = (kindsByZoom: Record<number, string>) =>
  new Map<string | undefined, number>(
    Object.entries(kindsByZoom).flatMap(([zoom, kinds]) =>
      kinds.split(' ').map((kind) => [kind, Number(zoom)] as const),
    ),
  );

const ROADS = zooms({
  5: 'motorway',
  6: 'trunk',
  8: 'primary',
  9: 'secondary',
  10: 'tertiary',
  12: 'unclassified residential busway',
  13: 'living_street service pedestrian track',
});
const RAILS = zooms({ 8: 'rail', 10: 'narrow_gauge light_rail tram' });
const WATERWAYS = zooms({ 9: 'river canal', 13: 'stream', 14: 'ditch' });
const PLACES = zooms({ 6: 'city', 7: 'town', 10: 'village suburb', 12: 'hamlet quarter' });
const LAND = zooms({
  7: 'forest',
  10: 'residential industrial commercial retail railway farmland farmyard sand beach',
  11: 'grass grassland meadow orchard vineyard allotments heath scrub bare_rock scree quarry park recreation_ground golf_course',
  13: 'cemetery garden playground',
});

export const LAYERS = [
  'land',
  'water_polygons',
  'water_lines',
  'water_lines_labels',
  'sites',
  'buildings',
  'bridges',
  'streets',
  'street_labels',
  'street_labels_points',
  'ferries',
  'addresses',
  'place_labels',
];

const isSet = (value: string | undefined) => value !== undefined && value !== 'no';

/** False and missing values are left out: the style reads them alike, and tiles get smaller. */
function feature(
  layer: string,
  minZoom: number,
  geometry: Geometry,
  properties: Record<string, string | number | boolean | undefined> = {},
): MapFeature {
  const stated = Object.entries(properties).filter(([, value]) => value);
  return { layer, minZoom, geometry, properties: Object.fromEntries(stated) as never };
}

/** What a shape adds to the map. */
export function* shortbreadFeatures(shape: Shape): Generator<MapFeature> {
  const { tags } = shape;
  const housenumber = tags['addr:housenumber'];
  if (housenumber && shape.type !== 'line') {
    const point: Geometry = { type: 'Point', coordinates: middleOf(shape) };
    yield feature('addresses', MAX_ZOOM, point, { housenumber });
  }
  if (shape.type === 'point') yield* pointFeatures(tags, { type: 'Point', coordinates: shape.at });
  if (shape.type === 'line' && tags.area !== 'yes') {
    yield* lineFeatures(tags, { type: 'LineString', coordinates: shape.line });
  }
  if (shape.type === 'area') yield* areaFeatures(tags, shape.rings);
}

function* pointFeatures({ place, highway, name, ref, population }: Tags, geometry: Geometry) {
  const placeZoom = PLACES.get(place);
  if (placeZoom && name) {
    const properties = { kind: place, name, population: Number(population) };
    yield feature('place_labels', placeZoom, geometry, properties);
  }
  if (highway === 'motorway_junction') {
    yield feature('street_labels_points', 12, geometry, { kind: highway, name, ref });
  }
}

function* lineFeatures(tags: Tags, geometry: Geometry) {
  const { highway, railway, waterway, name, service } = tags;
  const level = {
    bridge: isSet(tags.bridge),
    tunnel: isSet(tags.tunnel) || tags.covered === 'yes',
  };
  const kind = highway?.replace(/_link$/, '');
  const roadZoom = ROADS.get(kind);
  if (roadZoom) {
    const link = kind !== highway;
    yield feature('streets', link ? 11 : roadZoom, geometry, { kind, link, service, ...level });
    const ref = tags.ref?.replaceAll(';', '\n');
    if (!link && (name || ref)) {
      const labelZoom = Math.min(MAX_ZOOM, Math.max(10, roadZoom + 2));
      yield feature('street_labels', labelZoom, geometry, { kind, name, ref });
    }
  }
  const railZoom = RAILS.get(railway);
  if (railZoom) {
    const properties = { kind: railway, rail: true, service, ...level };
    yield feature('streets', service ? 13 : railZoom, geometry, properties);
  }
  const waterZoom = WATERWAYS.get(waterway);
  if (waterZoom) {
    yield feature('water_lines', waterZoom, geometry, { kind: waterway, ...level });
    const labelZoom = Math.max(12, waterZoom);
    if (name) yield feature('water_lines_labels', labelZoom, geometry, { kind: waterway, name });
  }
  if (tags.route === 'ferry') yield feature('ferries', 10, geometry, { kind: 'ferry', name });
}

function* areaFeatures(tags: Tags, rings: LonLat[][]) {
  const { landuse, natural, leisure } = tags;
  const geometry: Geometry = { type: 'Polygon', coordinates: rings };
  if (isSet(tags.building)) yield feature('buildings', MAX_ZOOM, geometry);
  if (tags.man_made === 'bridge') yield feature('bridges', 12, geometry, { kind: 'bridge' });
  if (tags.amenity === 'parking') yield feature('sites', MAX_ZOOM, geometry, { kind: 'parking' });

  const isRiver = tags.waterway === 'riverbank' || tags.water === 'river';
  if (isRiver || natural === 'water' || landuse === 'reservoir') {
    const kind = isRiver ? 'river' : 'water';
    yield feature('water_polygons', visibleFromZoom(rings[0]!), geometry, { kind });
  }
  const kind = [landuse, natural === 'wood' ? 'forest' : natural, leisure].find((value) =>
    LAND.has(value),
  );
  if (kind) {
    yield feature('land', Math.max(LAND.get(kind)!, visibleFromZoom(rings[0]!)), geometry, {
      kind,
    });
  }
}

/** The first zoom at which an area covers some 3 × 3 of a tile's 512 × 512 pixels. */
function visibleFromZoom(ring: LonLat[]): number {
  const corners = ring.map(toWorld);
  const [originX, originY] = corners[0]!;
  let doubleArea = 0;
  corners.reduce(([xA, yA], [xB, yB]) => {
    doubleArea += (xA - originX) * (yB - originY) - (xB - originX) * (yA - originY);
    return [xB, yB];
  });
  const zoom = Math.ceil(Math.log2(3 / 512 / Math.sqrt(Math.abs(doubleArea) / 2)));
  return Math.max(4, Math.min(MAX_ZOOM, zoom));
}
