import { isInside, type LonLat } from '../osm';
import { Grid, least, roughDistanceM } from './nearby';
import { foldWords } from './spelling';

/** How far each kind of place typically reaches, and how much it counts in a search. */
export const PLACE_KINDS = new Map([
  ['city', { radiusM: 8000, importance: 1, isTown: true }],
  ['town', { radiusM: 3000, importance: 0.9, isTown: true }],
  ['village', { radiusM: 1000, importance: 0.7, isTown: true }],
  ['suburb', { radiusM: 1000, importance: 0.6, isTown: false }],
  ['quarter', { radiusM: 500, importance: 0.5, isTown: false }],
  ['hamlet', { radiusM: 400, importance: 0.5, isTown: false }],
  ['neighbourhood', { radiusM: 300, importance: 0.4, isTown: false }],
]);

interface Landmark {
  name: string;
  at: LonLat;
  radiusM: number;
  isTown: boolean;
}

const CELL_DEG = 0.15;
/** A landmark names what lies within so many of its radii. */
const REACH = 3;

/** Says in which town and district a place lies. */
export class Localities {
  private readonly municipalities = new Grid<{ name: string; ring: LonLat[] }>(CELL_DEG);
  private readonly landmarks = new Grid<Landmark>(CELL_DEG);

  addMunicipality(name: string, ring: LonLat[]) {
    this.municipalities.add({ name, ring }, ring);
  }

  addLandmark(landmark: Landmark) {
    this.landmarks.add(landmark, [landmark.at]);
  }

  /** Certain, but only where the extract holds the boundary. */
  municipalityAt(at: LonLat): string | undefined {
    return [...this.municipalities.around([at])].find(({ ring }) => isInside(at, ring))?.name;
  }

  /** Addresses write one town in many ways: "Lauf a.d.Pegnitz", "Lauf an der Pegnitz". */
  usualName(town: string, at: LonLat): string {
    const endsOf = (name: string) => {
      const words = foldWords(name);
      return `${words[0]} ${words.at(-1)}`;
    };
    const ends = endsOf(town);
    return this.nearest(at, ({ name }) => name[0] === town[0] && endsOf(name) === ends) ?? town;
  }

  nearestTown(at: LonLat): string | undefined {
    return this.nearest(at, ({ isTown }) => isTown);
  }

  nearestDistrict(at: LonLat, town: string | undefined): string | undefined {
    return this.nearest(at, ({ name, radiusM }) => name !== town && radiusM < 3000);
  }

  private nearest(at: LonLat, accepts: (landmark: Landmark) => boolean) {
    return least(this.landmarks.around([at]), (landmark) => {
      const radii = roughDistanceM(at, landmark.at) / landmark.radiusM;
      return accepts(landmark) && radii <= REACH ? radii : Infinity;
    })?.name;
  }
}
