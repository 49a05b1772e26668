import type { places } from '../../db/schema/places';
import { meanOf, middleOf, type LonLat, type Shape, type Tags } from '../osm';
import { Localities, PLACE_KINDS } from './localities';
import { clusters, groupBy, least, pushTo, roughDistanceM } from './nearby';
import { foldWords, isNumber } from './spelling';

export type PlaceEntry = Omit<typeof places.$inferSelect, 'regionId'>;

/** An entry before it is told apart from others of its name. */
interface Found extends Pick<PlaceEntry, 'name' | 'importance'> {
  at: LonLat;
  area?: string;
  otherNames?: string[];
  /** Words that narrow a search without being a name: a postcode, "Autobahnkreuz". */
  hints?: string[];
  houses?: PlaceEntry['houses'];
}

/** A piece of a street's line, or a house on it. */
interface StreetPart {
  name: string;
  points: LonLat[];
  houseNumber?: string;
  town?: string;
  postcode?: string;
}

const STREET_GAP_DEG = 0.004;
const JUNCTION_GAP_DEG = 0.03;
const NOT_STREETS = new Set(['proposed', 'platform', 'bus_stop', 'steps', 'path', 'cycleway']);
const NUMBERED_ROADS = new Set(['motorway', 'trunk', 'primary', 'secondary']);

/** Collects what can be searched for: places, streets with their houses, and junctions. */
export class Gazetteer {
  private readonly localities = new Localities();
  private readonly settlements: Found[] = [];
  private readonly streetParts = new Map<string, StreetPart[]>();
  private readonly exits = new Map<number, { tags: Tags; points: LonLat[]; roads: string[] }>();

  add(shape: Shape) {
    const { tags } = shape;
    const { name, highway = '' } = tags;
    const street = tags['addr:street'] ?? tags['addr:place'];
    const houseNumber = tags['addr:housenumber'];
    if (street && houseNumber && shape.type !== 'line') {
      const [town, postcode] = [tags['addr:city'], tags['addr:postcode']];
      this.addStreetPart({ name: street, points: [middleOf(shape)], houseNumber, town, postcode });
    }
    if (shape.type === 'line' && highway && !NOT_STREETS.has(highway)) {
      const numbers = NUMBERED_ROADS.has(highway) ? (tags.ref?.split(/; ?/) ?? []) : [];
      for (const called of name ? [name, ...numbers] : numbers) {
        this.addStreetPart({ name: called, points: shape.line, postcode: tags.postal_code });
      }
      if (numbers[0]) for (const ref of shape.refs) this.exits.get(ref)?.roads.push(numbers[0]);
    }
    if (!name) return;
    if (shape.type === 'area' && tags.boundary === 'administrative' && tags.admin_level === '8') {
      this.localities.addMunicipality(name, shape.rings[0]!);
    }
    if (shape.type !== 'point') return;
    if (highway === 'motorway_junction') {
      this.exits.set(shape.id, { tags, points: [shape.at], roads: [] });
    }
    const kind = PLACE_KINDS.get(tags.place ?? '');
    if (kind) {
      this.localities.addLandmark({ name, at: shape.at, ...kind });
      const otherNames = ['name:de', 'name:en', 'alt_name'].flatMap((key) => tags[key] ?? []);
      this.settlements.push({ name, at: shape.at, importance: kind.importance, otherNames });
    }
  }

  entries(): PlaceEntry[] {
    const junctions = this.junctions();
    if (this.settlements.length === 0) {
      // An extract of roads alone has no other names to go by.
      for (const { name, at } of junctions) {
        this.localities.addLandmark({ name: `≈ ${name}`, at, radiusM: 3000, isTown: true });
      }
    }
    const settlements = this.settlements.map((place) => {
      const municipality = this.localities.municipalityAt(place.at);
      const town = municipality && this.localities.usualName(municipality, place.at);
      return { ...place, area: town === place.name ? undefined : town };
    });
    const streets = [...this.streetParts.values()]
      .flatMap((parts) => clusters(parts, STREET_GAP_DEG))
      .flatMap((parts) => this.streetsOf(parts));
    return this.toldApart([...settlements, ...junctions, ...streets]).map(toEntry);
  }

  private addStreetPart(part: StreetPart) {
    pushTo(this.streetParts, foldWords(part.name).join(''), part);
  }

  /** One entry for all exits of a junction, named as German permits name it. */
  private junctions(): Found[] {
    return [...groupBy(this.exits.values(), ({ tags }) => tags.name!)].flatMap(([name, alike]) =>
      clusters(alike, JUNCTION_GAP_DEG).map((exits) => {
        const interchange = /kreuz\b|^AK /i.test(name)
          ? 'AK Kreuz Autobahnkreuz'
          : /dreieck\b|^AD /i.test(name) && 'AD Dreieck Autobahndreieck';
        return {
          name: interchange || name.startsWith('AS ') ? name : `AS ${name}`,
          at: meanOf(exits.flatMap(({ points }) => points)),
          area: [...new Set(exits.flatMap(({ roads }) => roads))].sort().join(' / '),
          hints: [
            interchange || 'AS Anschlussstelle',
            'Ausfahrt junction exit',
            ...exits.flatMap(({ tags }) => tags.ref ?? []),
          ],
          importance: 0.6,
        };
      }),
    );
  }

  /** A street that runs on into the next town starts its house numbers again there. */
  private streetsOf(parts: StreetPart[]): Found[] {
    for (const part of parts) {
      const at = part.points[0]!;
      const town = this.localities.municipalityAt(at) ?? part.town;
      part.town = town && this.localities.usualName(town, at);
    }
    const placed = parts.filter(({ town }) => town);
    const townOf = ({ town, points }: StreetPart) =>
      town ?? least(placed, (other) => roughDistanceM(points[0]!, other.points[0]!))?.town;

    return [...groupBy(parts, townOf)].map(([town, members]) => {
      const lines = members.filter(({ houseNumber }) => !houseNumber);
      const drawn = lines.length > 0 ? lines : members;
      const points = drawn.flatMap((part) => part.points);
      const middle = meanOf(points);
      const at = least(points, (point) => roughDistanceM(point, middle))!;
      const houses = members.flatMap(({ houseNumber = '', points }) =>
        foldWords(houseNumber)
          .filter(isNumber)
          .map((number) => [number, points[0]!] as const),
      );
      return {
        name: drawn[0]!.name,
        at,
        area: town ?? this.localities.nearestTown(at),
        hints: members.flatMap(({ postcode }) => postcode ?? []),
        houses: Object.fromEntries(houses),
        importance: Math.min(0.45, 0.1 + Math.log10(members.length) / 6),
      };
    });
  }

  /** Equal labels get their district, and those still equal their coordinates. */
  private toldApart(found: Found[]): Found[] {
    const district = ({ at, area, name }: Found) =>
      this.localities.nearestDistrict(at, area ?? name);
    const position = ({ at }: Found) => `${at[1].toFixed(3)} ${at[0].toFixed(3)}`;
    for (const detailOf of [district, position]) {
      for (const alike of groupBy(found, ({ name, area }) => `${name}|${area}`).values()) {
        if (alike.length === 1) continue;
        for (const one of alike) one.area = [one.area, detailOf(one)].filter(Boolean).join(', ');
      }
    }
    for (const one of found) if (one.houses) one.hints?.push(district(one) ?? '');
    return found;
  }
}

function toEntry({ name, at, area = '', importance, houses = {}, ...words }: Found): PlaceEntry {
  const terms = [
    [name, ...(words.otherNames ?? [])],
    [area.replace(/-?\d+\.\d{3}/g, ''), ...(words.hints ?? [])],
  ].map((texts) => [...new Set(texts.flatMap(foldWords))].join(' '));
  return { name, area, terms: terms.join(' | '), importance, lon: at[0], lat: at[1], houses };
}
