import type { LatLon } from '@otn/domain';
import type { OsmElement, OsmNode, OsmWay, Tags } from '../osm';
import { beside, crossingM, measuresOf, type Spot } from './plane';

const METRES_PER_DEGREE = 111_250;
/** In Germany, so that German toll and right-hand traffic apply. */
const CENTRE: LatLon = { lat: 51.2, lon: 10.2 };

export const toLatLon = ([x, y]: Spot, origin = CENTRE): LatLon => ({
  lat: origin.lat + y / METRES_PER_DEGREE,
  lon: origin.lon + x / (METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
});

/** A part of a road with tags of its own, centred where another line crosses the road. */
export interface Structure {
  at: Spot[];
  lengthM: number;
  tags: Tags;
}

export const bridge = (at: Spot[], lengthM: number, tags: Tags = {}): Structure => ({
  at,
  lengthM,
  tags: { bridge: 'yes', layer: '1', ...tags },
});

/** Collects a map that is drawn in metres. Lines that share a spot are joined there. */
export class Sketch {
  private readonly nodes = new Map<string, OsmNode>();
  private readonly ways: OsmWay[] = [];

  constructor(private readonly origin = CENTRE) {}

  node(spot: Spot, tags?: Tags): number {
    const key = spot.map((metres) => Math.round(metres * 10)).join();
    const id = this.nodes.size + 1;
    const node = this.nodes.get(key) ?? { type: 'node', id, ...toLatLon(spot, this.origin) };
    this.nodes.set(key, tags ? { ...node, tags } : node);
    return node.id;
  }

  /** Structures are given in the order in which the line meets them. */
  way(line: Spot[], tags: Tags, ...structures: Structure[]) {
    const measures = measuresOf(line);
    const cuts = structures.flatMap(({ at, lengthM }) => {
      const middleM = crossingM(line, at);
      return [middleM - lengthM / 2, middleM + lengthM / 2];
    });
    [0, ...cuts].forEach((fromM, index) => {
      const toM = cuts[index] ?? measures.at(-1)!;
      const inner = line.filter((_, at) => measures[at]! > fromM && measures[at]! < toM);
      const refs = [beside(line, fromM), ...inner, beside(line, toM)]
        .map((spot) => this.node(spot))
        .filter((ref, at, all) => ref !== all[at - 1]);
      const own = index % 2 === 1 ? structures[index >> 1]!.tags : {};
      this.ways.push({ type: 'way', id: this.ways.length + 1, refs, tags: { ...tags, ...own } });
    });
  }

  area(outline: Spot[], tags: Tags) {
    this.way([...outline, outline[0]!], tags);
  }

  elements(): OsmElement[] {
    return [...this.nodes.values(), ...this.ways];
  }
}
