import { parseDecimal } from '@otn/domain';
import type { Database } from 'better-sqlite3';
import { middleOf, type Restriction, type Shape, type Tags } from '../osm';
import { least } from '../search/nearby';
import { Network } from './network';
import { cellOf, cellsAlong } from './plane';
import { readRoads, type Mark, type MarkKind } from './roads';
import { FLAGS, labelKey, onGrid, packPoints, rankOf, ROAD_CLASSES } from './way';

/** Raise it when the tables or `labelKey` change. */
export const ROADS_FORMAT = 3;

const TABLES = `
  CREATE TABLE ways (id INTEGER PRIMARY KEY, osm_id, rank, speed, flags, numbers, name, structure, keys, line);
  CREATE TABLE way_cells (cell INTEGER, way INTEGER, PRIMARY KEY (cell, way)) WITHOUT ROWID;
  CREATE TABLE labels (key TEXT, cell INTEGER, PRIMARY KEY (key, cell)) WITHOUT ROWID;
  CREATE TABLE marks (kind TEXT, cell INTEGER, key TEXT, name TEXT, number TEXT, lat, lon);
  CREATE TABLE turns (from_way INTEGER, to_way INTEGER, is_only INTEGER);
  CREATE TEMP TABLE new_way_cells (cell, way);
  CREATE TEMP TABLE new_labels (key, cell);`;

/** SQLite sorts on disk, and rows that arrive in order are only appended. */
const SORTING = `
  INSERT INTO way_cells SELECT * FROM new_way_cells ORDER BY 1, 2;
  INSERT OR IGNORE INTO labels SELECT * FROM new_labels ORDER BY 1, 2;
  DROP TABLE new_way_cells;
  DROP TABLE new_labels;
  CREATE INDEX marks_by_cell ON marks (kind, cell);
  CREATE INDEX marks_by_key ON marks (kind, key);
  CREATE INDEX turns_by_way ON turns (from_way);`;

const TOWNS = new Set(['city', 'town', 'village', 'suburb', 'hamlet']);
const NAME_TAGS = ['name', 'alt_name', 'official_name', 'bridge:name', 'tunnel:name'];
const POST_REACH_M = 60;
/** A post under an overpass belongs to the larger road, though the other may be nearer. */
const POST_RANK_M = 15;

function rankOfRoad({ highway = '', service, area }: Tags): number {
  if (service === 'parking_aisle' || area === 'yes') return -1;
  if (highway === 'road') return rankOf('unclassified');
  return (ROAD_CLASSES as readonly string[]).indexOf(highway.replace(/_link$/, ''));
}

function markKind({ type, tags }: Shape): MarkKind | undefined {
  if (type === 'line') return undefined;
  if (tags.highway === 'rest_area' || tags.highway === 'services') return 'restArea';
  if (type === 'area') return tags.man_made === 'bridge' && tags.name ? 'bridge' : undefined;
  if (tags.highway === 'motorway_junction') return tags.name || tags.ref ? 'junction' : undefined;
  if (tags.highway === 'milestone') return 'kilometre';
  return tags.name && TOWNS.has(tags.place ?? '') ? 'town' : undefined;
}

export const isForRoadIndex = (shape: Shape): boolean =>
  shape.type === 'line' ? rankOfRoad(shape.tags) >= 0 : markKind(shape) !== undefined;

function flagsOf(tags: Tags): number {
  const isSet = (key: string) => (tags[key] ?? 'no') !== 'no';
  const roundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const isImplied = tags.oneway === undefined && (roundabout || tags.highway === 'motorway');
  const access = tags.hgv ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  const flags: Record<keyof typeof FLAGS, boolean> = {
    oneWay: isImplied || ['yes', 'true', '1', '-1'].includes(tags.oneway ?? ''),
    ramp: tags.highway!.endsWith('_link'),
    roundabout,
    bridge: isSet('bridge'),
    tunnel: isSet('tunnel'),
    // A ban on lorries alone is what a permit lifts.
    closed: /^(no|private)$/.test(access ?? '') && !tags.hgv,
  };
  return Object.entries(FLAGS).reduce(
    (sum, [flag, bit]) => sum + (flags[flag as keyof typeof FLAGS] ? bit : 0),
    0,
  );
}

/** Fills an empty database from a stream of shapes. Only kilometre posts are held in memory. */
export function buildRoadIndex(shapes: Iterable<Shape | Restriction>, db: Database): void {
  db.exec(TABLES);
  const insertWay = db.prepare('INSERT INTO ways VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const insertCell = db.prepare('INSERT INTO new_way_cells VALUES (?, ?)');
  const insertLabel = db.prepare('INSERT INTO new_labels VALUES (?, ?)');
  const insertTurn = db.prepare('INSERT INTO turns VALUES (?, ?, ?)');
  const insertMark = db.prepare('INSERT INTO marks VALUES (?, ?, ?, ?, ?, ?, ?)');
  const addMark = (kind: MarkKind, { name, number, ...at }: Mark) =>
    insertMark.run(kind, cellOf(at), labelKey(name), name, number, at.lat, at.lon);
  const posts: Mark[] = [];

  function addWay({ id, tags, line }: Extract<Shape, { type: 'line' }>) {
    const points = line.map(([lon, lat]) => ({ lat: onGrid(lat), lon: onGrid(lon) }));
    if (tags.oneway === '-1') points.reverse();
    const numbers = tags.ref?.split(';').map((number) => number.trim()) ?? [];
    const names = NAME_TAGS.flatMap((tag) => tags[tag]?.split(';') ?? []);
    const keys = [...new Set([...numbers, ...names].map(labelKey))].filter(Boolean);
    const { lastInsertRowid } = insertWay.run(
      id,
      rankOfRoad(tags),
      Number(tags.maxspeed) || 0,
      flagsOf(tags),
      numbers.join(';'),
      tags.name ?? '',
      tags['bridge:name'] ?? tags['tunnel:name'] ?? '',
      keys.join(';'),
      packPoints(points),
    );
    for (const cell of cellsAlong(points)) {
      insertCell.run(cell, lastInsertRowid);
      for (const key of keys) insertLabel.run(key, cell);
    }
  }

  db.transaction(() => {
    for (const shape of shapes) {
      if (shape.type === 'restriction') {
        const rule = shape.tags['restriction:hgv'] ?? shape.tags.restriction;
        if (rule) insertTurn.run(shape.from, shape.to, Number(rule.startsWith('only')));
        continue;
      }
      if (shape.type === 'line') {
        addWay(shape);
        continue;
      }
      const [kind, [lon, lat]] = [markKind(shape)!, middleOf(shape)];
      const { name = '', ref = '', distance, pk } = shape.tags;
      if (kind !== 'kilometre') addMark(kind, { name, number: ref, lat, lon });
      else {
        const km = parseDecimal((distance ?? pk ?? '').replace(/\s*km\s*/, ''));
        if (Number.isFinite(km)) posts.push({ name, number: String(km), lat, lon });
      }
    }
    db.exec(SORTING);

    // A post seldom says which road it counts.
    const roads = readRoads(db);
    for (const post of posts) {
      const nearest = least(
        new Network(roads)
          .waysNear(post, POST_REACH_M)
          .filter(({ way }) => way.numbers.length > 0 && !way.ramp),
        ({ way, foot }) => foot.offsetM + way.rank * POST_RANK_M,
      );
      for (const name of nearest?.way.numbers ?? []) addMark('kilometre', { ...post, name });
    }
  })();
}
