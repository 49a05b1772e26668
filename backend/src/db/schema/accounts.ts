import { DEFAULT_STORAGE_GB, type User } from '@otn/domain';
import { isNull } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const companies = pgTable('companies', {
  id: text().primaryKey(),
  name: text().notNull(),
  subscriptionEnd: date(),
  dispatchPhone: text(),
  storageGb: doublePrecision().notNull().default(DEFAULT_STORAGE_GB),
});

export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    companyId: text().references(() => companies.id),
    email: text().notNull(),
    name: text().notNull(),
    role: text().$type<User['role']>().notNull(),
    language: text().notNull().default(''),
    passwordHash: text().notNull(),
    /** A removed user's row stays, since trips and revisions name them. */
    removedAt: instant(),
  },
  (table) => [
    uniqueIndex('users_email').on(table.email).where(isNull(table.removedAt)),
    index('users_company').on(table.companyId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    /** Of the newest refresh token that has been used. */
    generation: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const failedAttempts = pgTable('failed_attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** What all API processes must agree on, such as the signing key. */
export const serverValues = pgTable('server_values', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const auditEvents = pgTable(
  'audit_events',
  {
    id: text().primaryKey(),
    at: instant().notNull(),
    type: text().notNull(),
    actorId: text(),
    address: text(),
    details: json().$type<Record<string, unknown>>().notNull(),
  },
  (table) => [index('audit_events_at').on(table.at)],
);
