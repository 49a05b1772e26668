import type {
  Contact,
  CoverSheet,
  DocumentKind,
  PartSummary,
  Permit,
  PermitPart,
  PermitStatus,
} from '@otn/domain';
import {
  bigserial,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { companies, users } from './accounts';
import { instant } from './columns';

/** A permit as of its newest revision or, until the first release, as of its draft. */
export const permits = pgTable(
  'permits',
  {
    id: text().primaryKey(),
    companyId: text()
      .notNull()
      .references(() => companies.id),
    status: text().$type<Exclude<PermitStatus, 'expired'>>().notNull(),
    revision: integer().notNull().default(0),
    /** The next release is numbered above this too: see `restoreBackup`. */
    revisionFloor: integer().notNull().default(0),
    cover: json().$type<CoverSheet>().notNull(),
    searchText: text().notNull(),
    /** The first instant after the last valid day, in the permit's time zone. */
    expiresAt: instant(),
    conditionCount: integer().notNull().default(0),
    permitDocumentId: text(),
    parts: json().$type<PermitPart[]>().notNull(),
    changedIn: json().$type<Permit['changedIn']>().notNull().default({}),
    contacts: json().$type<Contact[]>().notNull().default([]),
    notes: text().notNull().default(''),
    archived: boolean().notNull().default(false),
    /** User IDs. */
    assignedTo: text().array().notNull().default([]),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('permits_list').on(table.companyId, table.updatedAt, table.id),
    index('permits_assigned').using('gin', table.assignedTo),
  ],
);

const permitId = () =>
  text()
    .notNull()
    .references(() => permits.id, { onDelete: 'cascade' });

const userId = () => text().references(() => users.id);

export const drafts = pgTable('drafts', {
  permitId: permitId().primaryKey(),
  version: integer().notNull(),
  /** A `Draft` of any released format, as JSON text. */
  body: text().notNull(),
});

export const revisions = pgTable(
  'revisions',
  {
    permitId: permitId(),
    revision: integer().notNull(),
    draftVersion: integer().notNull(),
    cover: json().$type<CoverSheet>().notNull(),
    parts: json().$type<PartSummary[]>().notNull(),
    permitDocumentId: text(),
    /** The file that holds the `RevisionFile`. */
    fileKey: text().notNull(),
    releasedAt: instant().notNull(),
    releasedBy: userId().notNull(),
  },
  (table) => [primaryKey({ columns: [table.permitId, table.revision] })],
);

export const documents = pgTable(
  'documents',
  {
    permitId: permitId(),
    id: text().notNull(),
    kind: text().$type<DocumentKind>().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    md5: text().notNull(),
    /** A duplicated permit's documents share their files with the original's. */
    fileKey: text().notNull(),
    /** The share holder who added it, and who alone sees it. */
    personalTo: userId(),
    /** A permit PDF that no revision holds. */
    pending: boolean().notNull().default(false),
    /** The one that a certificate or transfer record is about. */
    revision: integer(),
    /** An own file that share holders get too. */
    shared: boolean().notNull().default(false),
    /** Marked so by a person. */
    superseded: boolean().notNull().default(false),
    addedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.permitId, table.id] }),
    index('documents_file').on(table.fileKey),
  ],
);

export const shareCodes = pgTable(
  'share_codes',
  {
    permitId: permitId(),
    code: text().notNull(),
    createdBy: userId().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    usesLeft: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.permitId, table.code] })],
);

export const holders = pgTable(
  'holders',
  {
    permitId: permitId(),
    userId: userId().notNull(),
    notes: text().notNull().default(''),
    since: instant().notNull(),
    /** The row stays, so that the records of a trip under way are still taken. */
    revokedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.permitId, table.userId] }),
    index('holders_user').on(table.userId),
  ],
);

/** The feed behind push messages. */
export const changes = pgTable(
  'changes',
  {
    seq: bigserial({ mode: 'number' }).primaryKey(),
    /** The ID of a company or of a share holder. */
    audience: text().notNull(),
    permitId: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index('changes_audience').on(table.audience, table.seq)],
);
