import type { LatLon, Place } from '@otn/domain';
import { least } from '../search/nearby';
import { bestFitting, groupExits, junctionsNamed, misfitOf, type Junction } from './junctions';
import { findKilometre } from './kilometres';
import { meeting } from './line/guide';
import { Network } from './network';
import { apartM, between, cellsAround, footOn, middleOfCell } from './plane';
import type { Roads } from './roads';
import { labelKey, type Way } from './way';
import type { Named, PlaceWords } from './words.types';

const MOST_PLACES = 5;
/** A country has thousands of corners of two common street names. */
const MOST_CELLS = 40;
/** Roads that come this near cross or join, and crossings this near to each other are one. */
const CROSSING = { meetM: 30, oneM: 1_500 };
/** The two junctions of a section are neighbours, or nearly. */
const LONGEST_SECTION_M = 40_000;

const keysOf = ({ labels }: Pick<Named, 'labels'>) => labels.map(labelKey);
const cellsOf = (roads: Roads, keys: string[]) =>
  new Set(keys.flatMap((key) => roads.cellsOf(key)));

const nearestFirst = <Item>(items: Item[], at: (item: Item) => LatLon, near?: LatLon) =>
  near ? items.toSorted((a, b) => apartM(at(a), near) - apartM(at(b), near)) : items;

const apart = <Item extends LatLon>(places: Item[]) =>
  places.filter((place, index) =>
    places.slice(0, index).every((other) => apartM(other, place) > CROSSING.oneM),
  );

function waysIn(network: Network, cells: number[], keys: string[]): Way[] {
  const ways = new Set(cells.flatMap((cell) => network.waysIn(cell)));
  return [...ways].filter((way) => way.keys.some((key) => keys.includes(key)));
}

function junctionsOn(roads: Roads, { junction }: Named, road?: Named): Junction[] {
  if (!junction) return [];
  const cells = road && cellsOf(roads, keysOf(road));
  const all = junctionsNamed(roads, junction).filter(
    (each) => !cells || cellsAround(each, each.radiusM).some((cell) => cells.has(cell)),
  );
  return bestFitting(all, (each) => misfitOf(junction, each));
}

/** The point of the road that is halfway between two junctions. */
function sections(network: Network, [first, second]: Named[], road?: Named): Place[] {
  const ends = junctionsOn(network.roads, second!, road);
  return junctionsOn(network.roads, first!, road).flatMap((from) => {
    const to = least(ends, (each) => apartM(from, each));
    if (!to || apartM(from, to) > LONGEST_SECTION_M) return [];
    const middle = between(from, to, 0.5);
    const keys = road ? keysOf(road) : [];
    const cell = least(cellsOf(network.roads, keys), (each) => apartM(middleOfCell(each), middle));
    const feet = waysIn(network, cell ? [cell] : [], keys).map((way) => footOn(way.points, middle));
    const { lat, lon } = least(feet, ({ offsetM }) => offsetM) ?? middle;
    const label = [road?.words, `${from.name} – ${to.name}`].filter(Boolean).join(', ');
    return { label, lat, lon };
  });
}

function crossings(network: Network, road: Named, other: Named, near?: LatLon): Place[] {
  const [keys, otherKeys] = [keysOf(road), keysOf(other)];
  const met = meeting(cellsOf(network.roads, keys), cellsOf(network.roads, otherKeys));
  const found = nearestFirst(met, middleOfCell, near)
    .slice(0, MOST_CELLS)
    .flatMap((cell) => {
      const others = waysIn(network, [cell], otherKeys);
      const points = waysIn(network, [cell], keys).flatMap((way) => (way.ramp ? [] : way.points));
      return others.flatMap((way) => points.map((point) => footOn(way.points, point)));
    })
    .filter(({ offsetM }) => offsetM <= CROSSING.meetM)
    .sort((a, b) => a.offsetM - b.offsetM);
  return apart(found).map(({ lat, lon }) => ({
    label: `${road.words} / ${other.words}`,
    lat,
    lon,
  }));
}

function bridges(network: Network, name: string, near?: LatLon): Place[] {
  const key = labelKey(name);
  const cells = nearestFirst(network.roads.cellsOf(key), middleOfCell, near).slice(0, MOST_CELLS);
  const onRoads = waysIn(network, cells, [key])
    .filter(({ structure }) => labelKey(structure) === key)
    .map(({ structure, points }) => ({
      name: structure,
      ...between(points[0]!, points.at(-1)!, 0.5),
    }));
  return apart([...network.roads.marksNamed('bridge', key), ...onRoads]).map(
    ({ name: label, lat, lon }) => ({ label, lat, lon }),
  );
}

function placesOf(roads: Roads, { road, km, at, structure }: PlaceWords, near?: LatLon): Place[] {
  const network = new Network(roads);
  if (road && km) {
    return keysOf(road)
      .flatMap((key) => findKilometre(roads, key, km[0]!))
      .map(({ road: number, isSure, lat, lon }) => ({
        label: `${number}, km ${isSure ? '' : '≈ '}${km[0]}`,
        lat,
        lon,
      }));
  }
  if (at?.[1]) return sections(network, at, road);
  if (at?.[0]?.junction) {
    return junctionsOn(roads, at[0], road).map(({ name, exits, lat, lon }) => ({
      label: name || `${road?.words ?? ''} ${exits[0]!.number}`.trim(),
      lat,
      lon,
    }));
  }
  if (at && road) return crossings(network, road, at[0]!, near);
  return structure?.name ? bridges(network, structure.name, near) : [];
}

/** What a permit's words for a place mean on the whole map, with no route to go by. */
export const findPlaces = (roads: Roads, words: PlaceWords, near?: LatLon): Place[] =>
  nearestFirst(placesOf(roads, words, near), (place) => place, near).slice(0, MOST_PLACES);

/** A found place is a junction's middle if it lies this near to it. */
const MIDDLE_M = 50;
const EXITS_REACH_M = 2_000;

/** Gives a place that is a junction's middle the size of the whole junction. */
export function withJunctionSize(roads: Roads, place: Place): Place {
  const junctions = groupExits(roads.marksIn('junction', cellsAround(place, EXITS_REACH_M)));
  const junction = junctions.find((each) => apartM(each, place) < MIDDLE_M);
  return junction ? { ...place, radiusM: Math.round(junction.radiusM) } : place;
}
