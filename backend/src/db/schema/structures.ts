import type { LatLon } from '@otn/domain';
import { json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { companies } from './accounts';

/** Where a company has numbered bridges and tunnels. No public map has their numbers. */
export const structures = pgTable(
  'structures',
  {
    companyId: text()
      .notNull()
      .references(() => companies.id),
    number: text().notNull(),
    /** What a person placed and released goes before a register's entry. */
    source: text().$type<'placed' | 'register'>().notNull(),
    place: json().$type<{ from: LatLon; to?: LatLon }>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.number, table.source] })],
);
