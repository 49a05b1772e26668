import type { LatLon } from '@otn/domain';
import { apartM, cellOf, cellsAround, footOn, headingDeg, type Foot } from './plane';
import type { Roads } from './roads';
import { PER_DEGREE, type Way } from './way';

/** A place where ways end or meet. */
export interface Fork {
  stops: { way: Way; index: number }[];
  edges?: Edge[];
}

/** A way from one fork to the next, in one direction. */
export interface Edge {
  way: Way;
  points: LatLon[];
  from: Fork;
  to: Fork;
  lengthM: number;
  startDeg: number;
  endDeg: number;
  /** It runs against a one-way. */
  against: boolean;
}

/** Tells the points of one cell apart, and stays a small integer. */
const spotOf = ({ lat, lon }: LatLon) =>
  (Math.round(lat * PER_DEGREE) << 16) | (Math.round(lon * PER_DEGREE) & 0xffff);

/** The roads as a graph, read from the index as far as one search walks it. */
export class Network {
  private readonly ways = new Map<number, Way>();
  private readonly cells = new Map<number, Way[]>();
  private readonly forks = new Map<number, Map<number, Fork>>();
  private readonly turnRules = new Map<Way, ReturnType<Roads['turnRules']>>();

  constructor(readonly roads: Roads) {}

  waysIn(cell: number): Way[] {
    let ways = this.cells.get(cell);
    if (!ways) {
      ways = this.roads.wayIdsIn(cell).map((id) => {
        if (!this.ways.has(id)) this.ways.set(id, this.roads.way(id));
        return this.ways.get(id)!;
      });
      this.cells.set(cell, ways);
    }
    return ways;
  }

  waysNear(place: LatLon, reachM: number): { way: Way; foot: Foot }[] {
    const ways = new Set(cellsAround(place, reachM).flatMap((cell) => this.waysIn(cell)));
    return [...ways]
      .map((way) => ({ way, foot: footOn(way.points, place) }))
      .filter(({ foot }) => foot.offsetM <= reachM);
  }

  /** Both directions of each piece of a way. */
  edgesOf(way: Way): Edge[] {
    const forks = new Set(way.points.map((point) => this.forkAt(point)));
    return [...forks]
      .filter((fork) => fork.stops.length > 1 || isEnd(fork.stops[0]!))
      .flatMap((fork) => this.edgesFrom(fork).filter((edge) => edge.way === way));
  }

  edgesFrom(fork: Fork): Edge[] {
    return (fork.edges ??= fork.stops.flatMap(({ way, index }) =>
      [1, -1].filter((step) => way.points[index + step]).map((step) => this.walk(way, index, step)),
    ));
  }

  isBanned(from: Edge, to: Edge): boolean {
    if (!this.turnRules.has(from.way)) {
      this.turnRules.set(from.way, this.roads.turnRules(from.way.osmId));
    }
    return this.turnRules.get(from.way)!.some((rule) => {
      if (rule.to === from.way.osmId) return false;
      if (!rule.only) return rule.to === to.way.osmId;
      return rule.to !== to.way.osmId && to.from.stops.some(({ way }) => way.osmId === rule.to);
    });
  }

  private walk(way: Way, first: number, step: number): Edge {
    const points = [way.points[first]!];
    let lengthM = 0;
    let to: Fork;
    do {
      const point = way.points[first + step * points.length]!;
      lengthM += apartM(points.at(-1)!, point);
      points.push(point);
      to = this.forkAt(point);
    } while (to.stops.length === 1 && !isEnd(to.stops[0]!));
    return {
      way,
      points,
      from: this.forkAt(points[0]!),
      to,
      lengthM,
      startDeg: headingDeg(points[0]!, points[1]!),
      endDeg: headingDeg(points.at(-2)!, points.at(-1)!),
      against: way.oneWay && step < 0,
    };
  }

  private forkAt(point: LatLon): Fork {
    const cell = cellOf(point);
    let forks = this.forks.get(cell);
    if (!forks) {
      forks = new Map();
      for (const way of this.waysIn(cell)) {
        for (const [index, each] of way.points.entries()) {
          if (cellOf(each) !== cell) continue;
          const fork = forks.get(spotOf(each));
          if (fork) fork.stops.push({ way, index });
          else forks.set(spotOf(each), { stops: [{ way, index }] });
        }
      }
      this.forks.set(cell, forks);
    }
    return forks.get(spotOf(point))!;
  }
}

const isEnd = ({ way, index }: Fork['stops'][number]) =>
  index === 0 || index === way.points.length - 1;

export const isReverse = (a: Edge, b: Edge): boolean =>
  a.way === b.way && a.points.at(-2) === b.points[1];
