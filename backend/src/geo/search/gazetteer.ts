import { crc32 } from 'node:zlib';
import { meanOf, Outbox, withSpool, type LonLat, type Topic } from '../osm';
import {
  FINDINGS,
  interchangeWords,
  junctionName,
  LANDMARKS,
  MUNICIPALITIES,
  type Finding,
} from './findings';
import { Localities } from './localities';
import { clusters, groupBy, least, roughDistanceM } from './nearby';
import { ENTRIES, entryKey, type PlaceEntry } from './places-file';
import { foldWords } from './spelling';

// Findings become entries in two rounds. The first goes by cell, where the towns are at hand. The
// second goes by name, and joins what a cell's edge has parted.

/** What one cell has of one street, place or junction. */
interface Piece extends Finding {
  /** How many findings went into it. */
  size: number;
  nearestTown?: string;
  district?: string;
}

/** Keyed by a hash of the name. */
export const PIECES: Topic<Piece> = 'pieces';

const STREET_GAP_DEG = 0.004;
const JUNCTION_GAP_DEG = 0.03;
/** A finding with no town of its own takes that of a finding of its name this near. */
const TOWN_REACH_M = 3000;

const unique = <Item>(items: Item[]) => [...new Set(items)];
const foldedName = (name: string) => foldWords(name).join('');
const distanceBetween = (a: Finding, b: Finding) => roughDistanceM(a.points[0]!, b.points[0]!);

/** Groups the findings of one thing. A street starts its house numbers again in the next town. */
function* alike<Item extends Finding>(findings: Item[]): Generator<Item[]> {
  const byName = groupBy(
    findings,
    ({ kind, name }) => `${kind === 'houses' ? 'street' : kind} ${name}`,
  );
  const bySpelling = groupBy(byName, ([key]) => foldedName(key));
  for (const spellings of bySpelling.values()) {
    const named = spellings.flatMap(([, items]) => items);
    const gapDeg = named[0]!.kind === 'junction' ? JUNCTION_GAP_DEG : STREET_GAP_DEG;
    for (const near of clusters(named, gapDeg)) {
      const placed = near.filter(({ town }) => town);
      const townOf = (one: Item) =>
        one.town ??
        least(placed, (other) => {
          const distanceM = distanceBetween(one, other);
          return distanceM < TOWN_REACH_M ? distanceM : Infinity;
        })?.town;
      yield* groupBy(near, townOf).values();
    }
  }
}

function joined(members: (Finding & Partial<Piece>)[]): Piece {
  // A street's own line says best where it is and how it is spelt.
  const lines = members.filter(({ kind }) => kind !== 'houses');
  const drawn = lines.length > 0 ? lines : members;
  return {
    ...least(drawn, ({ size = 1 }) => -size)!,
    points: drawn.flatMap(({ points }) => points),
    town: members.find(({ town }) => town)?.town,
    houses: members.flatMap(({ houses = [] }) => houses),
    hints: unique(members.flatMap(({ hints = [] }) => hints)),
    roads: unique(members.flatMap(({ roads = [] }) => roads)),
    size: members.reduce((sum, { size = 1 }) => sum + size, 0),
  };
}

function placeOf({ kind, points }: Piece): LonLat {
  const middle = meanOf(points);
  return kind === 'junction' ? middle : least(points, (at) => roughDistanceM(at, middle))!;
}

/** The first round. `names` is how many jobs the second is to have. */
export function locateFindings({
  spool,
  key,
  names,
}: {
  spool: string;
  key: number;
  names: number;
}) {
  const { findings, localities } = withSpool(spool, (from) => ({
    findings: [...from.read(FINDINGS, key)],
    localities: new Localities([...from.read(MUNICIPALITIES, key)], [...from.read(LANDMARKS, key)]),
  }));
  for (const one of findings) {
    if (one.kind !== 'junction') one.town = localities.townAt(one.points[0]!, one.town);
  }
  const outbox = new Outbox();
  for (const members of alike(findings)) {
    const piece = joined(members);
    const at = placeOf(piece);
    piece.nearestTown = localities.nearestTown(at);
    const around = piece.kind === 'settlement' ? piece.name : (piece.town ?? piece.nearestTown);
    piece.district = localities.nearestDistrict(at, around);
    outbox.put(PIECES, [crc32(foldedName(piece.name)) % names], piece);
  }
  return outbox.chunks();
}

/** The second round. */
export function joinPieces({ spool, key }: { spool: string; key: number }) {
  const pieces = withSpool(spool, (from) => [...from.read(PIECES, key)]);
  const described = [...alike(pieces)]
    .map(joined)
    .map((piece) => ({ piece, entry: entryOf(piece) }));

  // Equal labels get their district, and those still equal their coordinates.
  type Described = (typeof described)[number];
  const district = ({ piece }: Described) => piece.district;
  const position = ({ entry }: Described) => `${entry.lat.toFixed(3)} ${entry.lon.toFixed(3)}`;
  for (const detailOf of [district, position]) {
    for (const equal of groupBy(described, ({ entry }) => `${entry.name}|${entry.area}`).values()) {
      for (const one of equal.length > 1 ? equal : []) {
        one.entry.area = [one.entry.area, detailOf(one)].filter(Boolean).join(', ');
      }
    }
  }
  const outbox = new Outbox();
  for (const { entry } of described) outbox.put(ENTRIES, [entryKey(entry)], entry);
  return outbox.chunks();
}

function entryOf(piece: Piece): PlaceEntry {
  const { kind, town, otherNames = [], hints = [], roads = [] } = piece;
  let { name, importance = Math.min(0.45, 0.1 + Math.log10(piece.size) / 6) } = piece;
  let area = town ?? piece.nearestTown;
  if (kind === 'settlement') {
    area = town === name ? undefined : town;
  } else if (kind === 'junction') {
    hints.push(interchangeWords(name) || 'AS Anschlussstelle', 'Ausfahrt junction exit');
    [name, area, importance] = [junctionName(name), roads.sort().join(' / '), 0.6];
  } else {
    hints.push(piece.district ?? '');
  }
  const wordsOf = (texts: string[]) => unique(texts.flatMap(foldWords)).join(' ');
  const [lon, lat] = placeOf(piece);
  return {
    kind: kind === 'houses' ? 'street' : kind,
    name,
    area: area ?? '',
    names: wordsOf([name, ...otherNames]),
    hints: wordsOf([area ?? '', ...hints]),
    importance,
    lon,
    lat,
    houses: JSON.stringify(Object.fromEntries(piece.houses ?? [])),
  };
}
