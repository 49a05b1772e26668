import type { VehicleProfile } from '@otn/domain';
import { sql } from 'drizzle-orm';
import { json, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { companies } from './accounts';

export const savedVehicles = pgTable(
  'saved_vehicles',
  {
    id: text().primaryKey(),
    companyId: text()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    vehicle: json().$type<VehicleProfile>().notNull(),
  },
  (table) => [uniqueIndex('saved_vehicles_name').on(table.companyId, sql`lower(${table.name})`)],
);
