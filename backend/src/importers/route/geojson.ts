import { Refusal } from '../refusal';
import { MAX_NESTING, type Findings } from './findings';

/** Parsed, each list or object takes some 100 bytes, however few it took in the file. */
const MAX_CONTAINERS = 2_000_000;
/** WGS84, and ETRS89, which is within a metre of it. */
const USABLE_CRS = /(CRS:?84|4326|4258|4979)$/i;

interface GeoJsonObject {
  type?: unknown;
  crs?: { properties?: { name?: unknown } | null } | null;
  properties?: Record<string, unknown> | null;
  features?: unknown;
  geometry?: unknown;
  geometries?: unknown;
  coordinates?: unknown;
}

function list(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new Refusal('incompleteFile', 'a list is missing');
  return value;
}

function addPiece(positions: unknown, found: Findings) {
  found.startPiece();
  for (const position of list(positions)) {
    const [lon, lat] = list(position);
    if (typeof lon === 'object' || typeof lat === 'object') throw new Refusal('badCoordinates');
    found.addPoint(lat, lon);
  }
}

function visit(value: unknown, found: Findings, depth: number) {
  if (depth > MAX_NESTING) throw new Refusal('tooLarge', `nested over ${MAX_NESTING} deep`);
  const object = (value ?? {}) as GeoJsonObject;
  const crs = object.crs?.properties?.name;
  if (typeof crs === 'string' && !USABLE_CRS.test(crs)) {
    throw new Refusal('badCoordinates', crs.slice(0, 80));
  }
  switch (object.type) {
    case 'Feature': {
      const { name, Name, title } = object.properties ?? {};
      found.startLine([name, Name, title].find((text) => typeof text === 'string'));
      return visit(object.geometry, found, depth + 1);
    }
    case 'FeatureCollection':
    case 'GeometryCollection':
      for (const member of list(object.features ?? object.geometries)) {
        visit(member, found, depth + 1);
      }
      return;
    case 'LineString':
      return addPiece(object.coordinates, found);
    case 'MultiLineString':
      for (const piece of list(object.coordinates)) addPiece(piece, found);
      return;
    case 'Point':
    case 'MultiPoint':
      found.otherwise = 'onlyPlaces';
      return;
    case undefined:
      if (depth === 0) throw new Refusal('unknownFormat');
  }
}

function parse(json: string): unknown {
  const opening = /[[{]/g;
  for (let containers = 0; opening.test(json); containers++) {
    if (containers > MAX_CONTAINERS) throw new Refusal('tooLarge', 'too many points or features');
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Refusal('incompleteFile', (error as Error).message);
  }
}

export function readGeoJson(json: string, found: Findings) {
  visit(parse(json), found, 0);
}
