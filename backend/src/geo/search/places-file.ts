import type { LatLon } from '@otn/domain';
import Database from 'better-sqlite3';
import { createDatabase, withSpool, type Topic } from '../osm';
import { cellOf } from './nearby';
import { withCompounds } from './spelling';

export interface PlaceEntry extends LatLon {
  kind: 'settlement' | 'junction' | 'site' | 'street';
  name: string;
  area: string;
  /** The folded words of its names, and of what narrows a search, each with spaces between. */
  names: string;
  hints: string;
  /** From 0 to 1. */
  importance: number;
  /** JSON: longitude and latitude by house number. */
  houses: string;
}

export const ENTRIES: Topic<PlaceEntry> = 'entries';

/** Entries are numbered from the most important, so a search can stop at its first hits. */
export const entryKey = ({ importance }: PlaceEntry) => -Math.round(importance * 100);

/** Beginnings of a word up to this length have an index of their own. */
export const INDEXED_PREFIX = 4;
/** A search prefers entries in the nine cells around the user. */
export const nearCellOf = ({ lon, lat }: LatLon) => cellOf([lon, lat], 0.1);

const TOWN_IMPORTANCE = 0.7;

export function writePlaces({ spool, file }: { spool: string; file: string }) {
  const db = createDatabase(file);
  db.exec(`
    create table places (id integer primary key, kind, name, area, names, hints, importance, lon, lat, houses);
    create virtual table terms using fts5 (names, hints, cell,
      content = '', columnsize = 0, detail = column, tokenize = ascii, prefix = '2 3 4');
    create table words (word text primary key, firstId integer, isTown integer) without rowid`);
  const addPlace = db.prepare(`insert into places
    values (null, :kind, :name, :area, :names, :hints, :importance, :lon, :lat, :houses)`);
  const addTerms = db.prepare('insert into terms (rowid, names, hints, cell) values (?, ?, ?, ?)');
  const addWord = db.prepare('insert or ignore into words values (?, ?, ?)');

  db.exec('begin');
  withSpool(spool, (from) => {
    for (const entry of from.read(ENTRIES)) {
      const id = addPlace.run(entry).lastInsertRowid;
      const names = withCompounds(entry.names.split(' '));
      addTerms.run(id, names.join(' '), entry.hints, String(nearCellOf(entry)));
      const isTown = entry.kind === 'settlement' && entry.importance >= TOWN_IMPORTANCE;
      [...names, ...entry.hints.split(' ')].forEach((word, index) =>
        addWord.run(word, id, Number(isTown && index === 0)),
      );
    }
  });
  db.exec(`insert into terms (terms) values ('optimize'); commit`);
  db.close();
}

export type Places = Database.Database;

export const openPlaces = (file: string): Places => new Database(file, { readonly: true });

/** The entries nearest to the region's most important place. */
export function centralPlaces(file: string, count: number) {
  const db = openPlaces(file);
  const entries = db
    .prepare<[number], Pick<PlaceEntry, 'name' | 'area' | 'lon' | 'lat'>>(
      `select near.name, near.area, near.lon, near.lat from places first, places near where first.id = 1
        order by abs(near.lat - first.lat) + abs(near.lon - first.lon) limit ?`,
    )
    .all(count);
  db.close();
  return entries;
}
