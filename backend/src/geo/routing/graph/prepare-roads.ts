import { driveSide, iso1A2Code } from '@rapideditor/country-coder';
import type { LonLat, OsmNode, OsmRelation, OsmWay, Tags } from '../../osm';
import { withPlainBans } from './ban-tags';
import { cutAtLimits } from './cut-way';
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

export const isDrivable = ({ highway, route }: Tags) =>
  highway ? !PATHS.has(highway) : route === 'ferry' || route === 'shuttle_train';

function hasTruckToll(tags: Tags, place: LonLat): boolean {
  const stated = TRUCK_TOLL_KEYS.flatMap((key) => tags[key] ?? []);
  if (stated.length > 0) return stated.includes('yes');
  // German motorways and federal roads carry truck toll by law, and are rarely tagged so.
  const isFederal = tags.highway?.startsWith('motorway') || /(^|;) ?B ?\d/.test(tags.ref ?? '');
  return isFederal === true && iso1A2Code(place) === 'DE';
}

// Left to itself, Valhalla misses several kinds of limit and toll, and assumes left-hand traffic.
// So it is given the roads with everything that binds a truck spelt as it reads it.

export const prepareNode = (node: OsmNode): OsmNode =>
  node.tags ? { ...node, tags: withPlainBans(node.tags) } : node;

/** The tags by which a node limits the ways through it, if it does. */
export const limitsOfNode = (tags: Tags) => nodeLimits(withPlainBans(tags));

/**
 * A road in one or more pieces.
 * @param place anywhere on it
 * @param limited those of its nodes that have limits, and perhaps others
 */
export function prepareWay(
  way: OsmWay & { tags: Tags },
  place: LonLat,
  limited: OsmNode[],
): OsmWay[] {
  const tags: Tags = { driving_side: driveSide(place) ?? 'right', ...withPlainBans(way.tags) };
  if (hasTruckToll(tags, place)) tags.toll = 'yes';
  // Valhalla drops a road that is closed to everyone, but a permit's line may follow it.
  if (tags.access === 'no') tags.foot = 'yes';
  const limits = new Map(limited.map((node) => [node.id, limitsOfNode(node.tags!)]));
  return cutAtLimits(way, (ref) => limits.get(ref)).map(({ id, refs, nodeTags }) => ({
    ...way,
    id,
    refs,
    tags: withPlainLimits(tags, nodeTags),
  }));
}

/** Turn restrictions, lanes that connect, and the direction of a numbered road. */
export const isForRouting = ({ tags = {} }: OsmRelation) =>
  /^(restriction|connectivity)/.test(tags.type ?? '') || tags.route === 'road';
