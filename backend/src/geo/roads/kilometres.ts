import {
  angleBetween,
  lineBetween,
  measureRoute,
  passesNear,
  placeAt,
  routeLengthM,
  type LatLon,
  type RoadKilometre,
} from '@otn/domain';
import { groupBy, least } from '../search/nearby';
import { isReverse, Network, type Edge } from './network';
import { apartM, footOn, headingDeg } from './plane';
import type { Roads } from './roads';
import { stretchesOn, type Span, type Survey } from './survey';
import { labelKey } from './way';

/** A kilometre post, at a chainage that may lie before the line's start or after its end. */
interface Post {
  km: number;
  atM: number;
}

/** How a road's kilometres lie along a line. `posts` rise by kilometre. */
export interface Scale {
  posts: Post[];
  /** 1 if the kilometres rise in the direction of travel, or -1. */
  sign: number;
}

/** Posts are sought this far beyond the piece of the road that the line drives. */
const BEYOND_M = 12_000;
/** Posts stand beside either carriageway. */
const POST_REACH_M = 90;
/** Two posts agree if the map's distance between them is this near to their difference. */
const AGREEMENT = { metres: 80, share: 0.01 };
/** Beyond the outermost post, a road's count may have a jump that nothing shows. */
const SURE_BEYOND_M = 1_000;

/** The road straight on from a place, as far as it keeps its number. */
function roadOnFrom(
  network: Network,
  key: string,
  from: LatLon,
  towardsDeg: number,
  mostM: number,
) {
  const isRoad = ({ way }: Pick<Edge, 'way'>) => way.keys.includes(key) && !way.ramp;
  const edges = network
    .waysNear(from, POST_REACH_M)
    .filter(isRoad)
    .flatMap(({ way }) => network.edgesOf(way));
  let edge = least(edges, ({ points }) => {
    const { index, offsetM } = footOn(points, from);
    const offDeg = angleBetween(towardsDeg, headingDeg(points[index]!, points[index + 1]!));
    return offDeg < 90 ? offsetM : Infinity;
  });
  if (!edge) return [];
  const points = edge.points.slice(footOn(edge.points, from).index + 1);
  for (let lengthM = 0; lengthM < mostM; lengthM += edge.lengthM) {
    const last: Edge = edge;
    edge = least(network.edgesFrom(last.to).filter(isRoad), (next) => {
      const offDeg = angleBetween(last.endDeg, next.startDeg);
      return offDeg < 100 && !isReverse(last, next) ? offDeg : Infinity;
    });
    if (!edge) break;
    points.push(...edge.points.slice(1));
  }
  return points;
}

/** A line along a road, lengthened at both ends, and how far its start moved. */
function lengthened(network: Network, key: string, line: LatLon[]) {
  const own = measureRoute(line);
  const [first, last] = [placeAt(own, 1), placeAt(own, routeLengthM(own) - 1)];
  const before = roadOnFrom(network, key, line[0]!, first.headingDeg + 180, BEYOND_M).reverse();
  const after = roadOnFrom(network, key, line.at(-1)!, last.headingDeg, BEYOND_M);
  const road = measureRoute([...before, ...line, ...after]);
  return { road, shiftM: road[before.length]!.chainageM };
}

const misfitM = (a: Post, b: Post, sign: number) =>
  Math.abs(sign * (b.atM - a.atM) - 1000 * (b.km - a.km));
const agree = (a: Post, b: Post, sign: number) =>
  a.km !== b.km &&
  misfitM(a, b, sign) <= AGREEMENT.metres + AGREEMENT.share * Math.abs(b.atM - a.atM);

/** Keeps the posts that another one bears out. The map has some with a wrong figure or place. */
function scaleOf(seen: Post[]): Scale | undefined {
  const [best] = [1, -1]
    .map((sign) => ({ sign, posts: seen.filter((a) => seen.some((b) => agree(a, b, sign))) }))
    .sort((a, b) => b.posts.length - a.posts.length);
  if (best!.posts.length === 0) return undefined;
  const posts = [...groupBy(best!.posts, ({ km }) => km)].map(([km, same]) => ({
    km,
    atM: same.reduce((sum, { atM }) => sum + atM, 0) / same.length,
  }));
  return { sign: best!.sign, posts: posts.sort((a, b) => a.km - b.km) };
}

function scaleAlong(network: Network, key: string, line: LatLon[], startM: number) {
  const marks = network.roads.marksNamed('kilometre', key);
  if (marks.length === 0) return undefined;
  const { road, shiftM } = lengthened(network, key, line);
  const scale = scaleOf(
    marks.flatMap((mark) =>
      passesNear(road, mark, POST_REACH_M)
        .slice(0, 1)
        .map(({ chainageM }) => ({ km: Number(mark.number), atM: chainageM - shiftM + startM })),
    ),
  );
  return scale && { ...scale, road, shiftM };
}

/** Each piece of the line on a road's own carriageway that has posts, with their scale. */
function measureScales(survey: Survey, key: string): (Span & Scale)[] {
  const runs = survey.runs.filter(({ way }) => !way.ramp);
  return stretchesOn({ ...survey, runs }, [key]).flatMap(({ fromM, toM }) => {
    const scale = scaleAlong(survey.network, key, lineBetween(survey.route, fromM, toM), fromM);
    return scale ? { fromM, toM, posts: scale.posts, sign: scale.sign } : [];
  });
}

const measured = new WeakMap<Survey, Map<string, (Span & Scale)[]>>();

/** A permit has many conditions on one road. */
export function scalesOn(survey: Survey, key: string): (Span & Scale)[] {
  const known = measured.get(survey) ?? new Map<string, (Span & Scale)[]>();
  measured.set(survey, known.set(key, known.get(key) ?? measureScales(survey, key)));
  return known.get(key)!;
}

export function chainageOfKm({ posts, sign }: Scale, km: number) {
  const [below, above] = [
    posts.findLast((post) => post.km <= km),
    posts.find((post) => post.km > km),
  ];
  const nearest = least(posts, (post) => Math.abs(post.km - km))!;
  const awayM = 1000 * (km - nearest.km);
  if (!below || !above || !agree(below, above, sign)) {
    const isSure = Math.abs(awayM) <= (below && above ? 0 : SURE_BEYOND_M);
    return { atM: nearest.atM + sign * awayM, isSure };
  }
  const share = (km - below.km) / (above.km - below.km);
  return { atM: below.atM + share * (above.atM - below.atM), isSure: true };
}

/** The whole kilometres along a line that its roads' posts make sure of. */
export function kilometresOn(survey: Survey): RoadKilometre[] {
  const numbers = new Set(survey.runs.flatMap(({ way }) => way.numbers));
  const found = [...numbers].flatMap((road) =>
    scalesOn(survey, labelKey(road)).flatMap((scale) => {
      const [first, last] = [Math.floor(scale.posts[0]!.km), Math.ceil(scale.posts.at(-1)!.km)];
      return Array.from({ length: last - first + 1 }, (_, index) => first + index).flatMap((km) => {
        const { atM, isSure } = chainageOfKm(scale, km);
        if (!isSure || atM < scale.fromM || atM > scale.toM) return [];
        const { lat, lon } = placeAt(survey.route, atM);
        return { road, km, chainageM: atM, lat, lon };
      });
    }),
  );
  return found.sort((a, b) => a.chainageM - b.chainageM);
}

/** Where a road has a kilometre. Several roads of a country may share a number. */
export function findKilometre(roads: Roads, key: string, km: number) {
  const awayM = ({ number }: { number: string }) => 1000 * Math.abs(Number(number) - km);
  const network = new Network(roads);
  const near = roads.marksNamed('kilometre', key).filter((mark) => awayM(mark) < BEYOND_M);
  const tried: LatLon[] = [];
  return near
    .sort((a, b) => awayM(a) - awayM(b))
    .flatMap((mark) => {
      if (tried.some((other) => apartM(other, mark) < 2 * BEYOND_M)) return [];
      tried.push(mark);
      const beside = network.waysNear(mark, POST_REACH_M).filter(({ way }) => !way.ramp);
      const { way } = least(beside, (each) =>
        each.way.keys.includes(key) ? each.foot.offsetM : Infinity,
      )!;
      const scale = scaleAlong(network, key, way.points, 0);
      if (!scale)
        return awayM(mark) === 0
          ? { road: mark.name, lat: mark.lat, lon: mark.lon, isSure: true }
          : [];
      const { atM, isSure } = chainageOfKm(scale, km);
      const onRoadM = atM + scale.shiftM;
      if (onRoadM < 0 || onRoadM > routeLengthM(scale.road)) return [];
      const { lat, lon } = placeAt(scale.road, onRoadM);
      return { road: mark.name, lat, lon, isSure };
    });
}
