import {
  boundsOf,
  isMunicipality,
  middleOf,
  type LonLat,
  type OsmNode,
  type Outbox,
  type Shape,
  type Tags,
  type Topic,
} from '../osm';
import { reachOf, type Landmark, type Municipality } from './localities';
import { cellOf, cellsWithin } from './nearby';
import { foldWords, isNumber } from './spelling';

/** A piece of something that can be searched for: a way of a street, a house, one exit. */
export interface Finding {
  kind: 'settlement' | 'junction' | 'site' | 'street' | 'houses';
  name: string;
  points: LonLat[];
  houses?: [number: string, at: LonLat][];
  town?: string;
  otherNames?: string[];
  /** Words that narrow a search without being a name: a postcode, an exit's number. */
  hints?: string[];
  /** Those that a junction lies on. */
  roads?: string[];
  importance?: number;
}

// All three are keyed by a cell of this size.
const CELL_DEG = 0.15;
export const FINDINGS: Topic<Finding> = 'findings';
export const MUNICIPALITIES: Topic<Municipality> = 'municipalities';
export const LANDMARKS: Topic<Landmark> = 'landmarks';

const SETTLEMENTS = new Map<
  string | undefined,
  Omit<Landmark, 'name' | 'at'> & { importance: number }
>([
  ['city', { radiusM: 8000, importance: 1, kind: 'town' }],
  ['town', { radiusM: 3000, importance: 0.9, kind: 'town' }],
  ['village', { radiusM: 1000, importance: 0.7, kind: 'town' }],
  ['suburb', { radiusM: 1000, importance: 0.6, kind: 'district' }],
  ['quarter', { radiusM: 500, importance: 0.5, kind: 'district' }],
  ['hamlet', { radiusM: 400, importance: 0.5, kind: 'district' }],
  ['neighbourhood', { radiusM: 300, importance: 0.4, kind: 'district' }],
]);
const NOT_STREETS = new Set(['proposed', 'platform', 'bus_stop', 'steps', 'path', 'cycleway']);
const NUMBERED_ROADS = new Set(['motorway', 'trunk', 'primary', 'secondary']);

/** Where heavy loads start and end. */
const isSite = ({ landuse = '', man_made, power, harbour, building = '' }: Tags) =>
  /^(industrial|commercial|retail|construction|port|quarry|depot)$/.test(landuse) ||
  /^(industrial|warehouse)$/.test(building) ||
  man_made === 'works' ||
  power === 'plant' ||
  power === 'substation' ||
  harbour === 'yes';

export const isNamedExit = (tags: Tags) => tags.highway === 'motorway_junction' && !!tags.name;

const exitAt = (at: LonLat, { name, ref }: Tags, roads?: string[]): Finding => ({
  kind: 'junction',
  name: name!,
  points: [at],
  hints: ref ? [ref] : [],
  roads,
});

function* findingsOf(shape: Shape, keptNodes: (ids: number[]) => OsmNode[]): Generator<Finding> {
  const { tags } = shape;
  const { name, highway = '' } = tags;
  const postcode = tags['addr:postcode'] ?? tags.postal_code;
  const hints = postcode ? [postcode] : undefined;
  if (shape.type === 'line') {
    if (!highway || NOT_STREETS.has(highway)) return;
    const numbers = NUMBERED_ROADS.has(highway) ? (tags.ref?.split(/; ?/) ?? []) : [];
    for (const called of name ? [name, ...numbers] : numbers) {
      yield { kind: 'street', name: called, points: shape.line, hints };
    }
    for (const { lon, lat, tags = {} } of numbers[0] ? keptNodes(shape.refs) : []) {
      if (isNamedExit(tags)) yield exitAt([lon, lat], tags, [numbers[0]!]);
    }
    return;
  }

  const street = tags['addr:street'] ?? tags['addr:place'];
  const numbers = tags['addr:housenumber'];
  if (!name && !numbers) return;
  const at = middleOf(shape);
  const here = { points: [at], town: tags['addr:city'], hints };
  if (street && numbers) {
    const houses = foldWords(numbers).filter(isNumber);
    yield { kind: 'houses', name: street, ...here, houses: houses.map((one) => [one, at]) };
  }
  if (!name) return;
  if (isSite(tags)) yield { kind: 'site', name, ...here, importance: 0.3 };
  if (shape.type !== 'point') return;
  if (isNamedExit(tags)) yield exitAt(at, tags);
  const importance = SETTLEMENTS.get(tags.place)?.importance;
  if (importance) {
    const otherNames = ['name:de', 'name:en', 'alt_name'].flatMap((key) => tags[key] ?? []);
    yield { kind: 'settlement', name, ...here, importance, otherNames };
  }
}

function landmarkAt(at: LonLat, tags: Tags): Landmark | undefined {
  const { name, place } = tags;
  if (isNamedExit(tags))
    return { name: `≈ ${junctionName(name!)}`, at, radiusM: 3000, kind: 'junction' };
  const settlement = SETTLEMENTS.get(place);
  return name && settlement ? { name, at, ...settlement } : undefined;
}

export const interchangeWords = (name: string) =>
  /kreuz\b|^AK /i.test(name)
    ? 'AK Kreuz Autobahnkreuz'
    : /dreieck\b|^AD /i.test(name) && 'AD Dreieck Autobahndreieck';

/** As German permits name it. */
export const junctionName = (name: string) =>
  interchangeWords(name) || name.startsWith('AS ') ? name : `AS ${name}`;

/** @param keptNodes those of some nodes that are named exits, and perhaps others */
export function fileFindings(
  shape: Shape,
  keptNodes: (ids: number[]) => OsmNode[],
  outbox: Outbox,
) {
  for (const finding of findingsOf(shape, keptNodes)) {
    outbox.put(FINDINGS, [cellOf(finding.points[0]!, CELL_DEG)], finding);
  }
  const { name } = shape.tags;
  if (shape.type === 'area' && name && isMunicipality(shape.tags)) {
    const ring = shape.rings[0]!;
    outbox.put(MUNICIPALITIES, cellsWithin(boundsOf(ring), CELL_DEG), { name, ring });
  }
  const landmark = shape.type === 'point' && landmarkAt(shape.at, shape.tags);
  if (landmark) outbox.put(LANDMARKS, cellsWithin(reachOf(landmark), CELL_DEG), landmark);
}
