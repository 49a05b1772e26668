import type { OsmNode } from './read-osm';

/** Longitude, latitude. */
export type LonLat = [number, number];

/** OpenStreetMap stores whole multiples of 10⁻⁷ degrees. */
const PER_DEGREE = 1e7;

/** Every node's position in 16 bytes. A `Map` takes five times that and stops at 16 million. */
export class NodeIndex {
  private ids = new Float64Array(1024);
  private positions = new Int32Array(2048);
  private count = 0;

  add({ id, lon, lat }: OsmNode) {
    if (this.count > 0 && id <= this.ids[this.count - 1]!) {
      throw new Error('The nodes of the map extract are not sorted. Run "osmium sort" on it.');
    }
    if (this.count === this.ids.length) this.grow();
    this.ids[this.count] = id;
    this.positions[2 * this.count] = Math.round(lon * PER_DEGREE);
    this.positions[2 * this.count + 1] = Math.round(lat * PER_DEGREE);
    this.count++;
  }

  get(id: number): LonLat | undefined {
    let low = 0;
    let high = this.count;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    if (low === this.count || this.ids[low] !== id) return undefined;
    return [this.positions[2 * low]! / PER_DEGREE, this.positions[2 * low + 1]! / PER_DEGREE];
  }

  private grow() {
    const { ids, positions } = this;
    this.ids = new Float64Array(2 * ids.length);
    this.ids.set(ids);
    this.positions = new Int32Array(2 * positions.length);
    this.positions.set(positions);
  }
}
