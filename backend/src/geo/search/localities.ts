import { metresPerDegree } from '@otn/domain';
import { boundsOf, contains, isInside, type Bounds, type LonLat } from '../osm';
import { least, roughDistanceM } from './nearby';
import { foldWords } from './spelling';

export interface Municipality {
  name: string;
  ring: LonLat[];
}

export interface Landmark {
  name: string;
  at: LonLat;
  /** How far such a place typically reaches. */
  radiusM: number;
  kind: 'town' | 'district' | 'junction';
}

/** A landmark names what lies within so many of its radii. */
const REACH = 3;

export function reachOf({ at: [lon, lat], radiusM }: Landmark): Bounds {
  const high = (REACH * radiusM) / metresPerDegree(lat).north;
  const wide = high / Math.max(0.1, Math.cos((lat * Math.PI) / 180));
  return [lon - wide, lat - high, lon + wide, lat + high];
}

/** Says in which town and district a place lies, within one cell of the map. */
export class Localities {
  private readonly municipalities: (Municipality & { bounds: Bounds })[];
  private readonly usualNames = new Map<string, string>();

  constructor(
    municipalities: Municipality[],
    private readonly landmarks: Landmark[],
  ) {
    this.municipalities = municipalities.map((one) => ({ ...one, bounds: boundsOf(one.ring) }));
    // Junctions stand in only where there are no other names, as in an extract of roads alone.
    const places = landmarks.filter(({ kind }) => kind !== 'junction');
    if (places.length > 0) this.landmarks = places;
  }

  /** Certain, but only where the extract holds the boundary or an address states it. */
  townAt(at: LonLat, stated: string | undefined): string | undefined {
    const town =
      this.municipalities.find(({ bounds, ring }) => contains(bounds, at) && isInside(at, ring))
        ?.name ?? stated;
    if (town && !this.usualNames.has(town)) this.usualNames.set(town, this.usualName(town));
    return town && this.usualNames.get(town);
  }

  nearestTown(at: LonLat): string | undefined {
    return this.nearest(at, ({ kind }) => kind !== 'district');
  }

  nearestDistrict(at: LonLat, town: string | undefined): string | undefined {
    return this.nearest(at, ({ name, radiusM }) => name !== town && radiusM < 3000);
  }

  /** Addresses write one town in many ways: "Lauf a.d.Pegnitz", "Lauf an der Pegnitz". */
  private usualName(town: string): string {
    const endsOf = (name: string) => {
      const words = foldWords(name);
      return `${words[0]} ${words.at(-1)}`;
    };
    const ends = endsOf(town);
    const isAlike = ({ name }: Landmark) => name[0] === town[0] && endsOf(name) === ends;
    return this.landmarks.find(isAlike)?.name ?? town;
  }

  private nearest(at: LonLat, accepts: (landmark: Landmark) => boolean) {
    return least(this.landmarks, (landmark) => {
      const radii = roughDistanceM(at, landmark.at) / landmark.radiusM;
      return accepts(landmark) && radii <= REACH ? radii : Infinity;
    })?.name;
  }
}
