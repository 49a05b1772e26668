import { driveSide, iso1A2Code } from '@rapideditor/country-coder';
import {
  NodeIndex,
  readOsm,
  type LonLat,
  type OsmElement,
  type OsmWay,
  type Tags,
} from '../../osm';
import { withPlainBans } from './ban-tags';
import { cutAtLimits, isCutPiece } from './cut-way';
import { nodeLimits, withPlainLimits } from './limit-tags';

/** Left out, so that a line is never matched to the cycle path beside its road. */
const PATHS = new Set([
  'footway',
  'path',
  'cycleway',
  'steps',
  'bridleway',
  'corridor',
  'platform',
]);
const TRUCK_TOLL_KEYS = ['toll:hgv', 'toll:N3', 'toll:N2'];

const isDrivable = ({ highway, route }: Tags) =>
  highway ? !PATHS.has(highway) : route === 'ferry' || route === 'shuttle_train';

function hasTruckToll(tags: Tags, place: LonLat): boolean {
  const stated = TRUCK_TOLL_KEYS.flatMap((key) => tags[key] ?? []);
  if (stated.length > 0) return stated.includes('yes');
  // German motorways and federal roads carry truck toll by law, and are rarely tagged so.
  const isFederal = tags.highway?.startsWith('motorway') || /(^|;) ?B ?\d/.test(tags.ref ?? '');
  return isFederal === true && iso1A2Code(place) === 'DE';
}

/**
 * An extract's roads, with everything that binds a truck spelt as Valhalla reads it. Left to
 * itself, Valhalla misses several kinds of limit and toll, and assumes left-hand traffic.
 */
export async function* prepareRoads(file: string): AsyncGenerator<OsmElement[]> {
  const places = new NodeIndex();
  const limitedNodes = new Map<number, Tags>();
  // Valhalla wants ways in the order of their ids, so these come last.
  const cutPieces: OsmWay[] = [];

  function prepareWay(way: OsmWay): OsmWay[] {
    if (!way.tags || !isDrivable(way.tags)) return [];
    const known = way.refs.find((ref) => places.get(ref));
    if (known === undefined) return [];
    const place = places.get(known)!;
    const tags: Tags = { driving_side: driveSide(place) ?? 'right', ...withPlainBans(way.tags) };
    if (hasTruckToll(tags, place)) tags.toll = 'yes';
    // Valhalla drops a road that is closed to everyone, but a permit's line may follow it.
    if (tags.access === 'no') tags.foot = 'yes';
    const pieces = cutAtLimits(way, (ref) => limitedNodes.get(ref)).map(
      ({ id, refs, nodeTags }) => ({ ...way, id, refs, tags: withPlainLimits(tags, nodeTags) }),
    );
    cutPieces.push(...pieces.filter(isCutPiece));
    return pieces.filter((piece) => !isCutPiece(piece));
  }

  for await (const block of readOsm(file)) {
    yield block.flatMap((element): OsmElement[] => {
      if (element.type === 'way') return prepareWay(element);
      if (element.type === 'node') {
        places.add(element);
        const tags = element.tags && withPlainBans(element.tags);
        const limits = tags && nodeLimits(tags);
        if (limits) limitedNodes.set(element.id, limits);
        return [{ ...element, tags }];
      }
      return [element];
    });
  }
  yield cutPieces;
}
