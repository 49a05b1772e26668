import { doublePrecision, index, jsonb, pgTable, real, text } from 'drizzle-orm/pg-core';

/** What the search can find. Derived from the loaded region, and replaced with it. */
export const places = pgTable(
  'places',
  {
    regionId: text('region_id').notNull(),
    name: text('name').notNull(),
    /** What tells it from others of its name: a town, a district or a motorway. May be empty. */
    area: text('area').notNull(),
    /** Folded words: those of its names, a `|`, and those that only narrow a search. */
    terms: text('terms').notNull(),
    /** From 0 to 1. Decides between equally good matches. */
    importance: real('importance').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    /** A street's house numbers, each with longitude and latitude. */
    houses: jsonb('houses').$type<Record<string, [number, number]>>().notNull(),
  },
  (table) => [index('places_terms').using('gin', table.terms.op('gin_trgm_ops'))],
);
