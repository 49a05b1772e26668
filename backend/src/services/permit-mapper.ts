import { TZDate } from '@date-fns/tz';
import {
  carriedEdit,
  findPart,
  isProtected,
  mainParts,
  searchTextOf,
  statusAt,
  type CoverSheet,
  type PartHead,
  type PartSummary,
  type Permit,
  type PermitDocument,
  type PermitPart,
} from '@otn/domain';
import type { documents, permits } from '../db/schema/permits';
import { notFound } from '../errors';

/** A permit as one caller holds it. For a share holder, `notes` are their own. */
export type HeldPermit = typeof permits.$inferSelect & { shared: boolean };

export function toPermit(row: HeldPermit, now: Date): Permit {
  const { id, companyId, cover, notes, revision, shared, parts, changedIn, conditionCount } = row;
  return {
    id,
    companyId,
    ...cover,
    notes,
    status: statusAt({ ...cover, status: row.status }, now.getTime()),
    revision,
    shared,
    archived: row.archived && !shared,
    assignedTo: shared ? [] : row.assignedTo,
    changedIn,
    partCount: parts.length,
    lengthM: mainParts(parts).reduce((sum, part) => sum + part.lengthM, 0),
    conditionCount,
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** The part of this ID or label, by default the first loaded one. Else a 404. */
export function requirePart<Part extends PartHead>(parts: Part[], wanted?: string): Part {
  const part = findPart(parts, wanted);
  if (!part) throw notFound('route part');
  return part;
}

/** A permit's new parts, with what drivers have entered and driven on those that it had. */
export const succeedParts = (before: PermitPart[], parts: PartSummary[]): PermitPart[] =>
  parts.map((part) => {
    const old = before.find(({ id }) => id === part.id);
    const { vehicleEdit = null, vehicleProfile, driven = false } = old ?? {};
    return {
      ...part,
      vehicleEdit: carriedEdit(vehicleEdit, vehicleProfile, part.vehicleProfile),
      driven,
    };
  });

export function toDocument(
  row: typeof documents.$inferSelect,
  permit: HeldPermit,
  now: Date,
): PermitDocument {
  const { id, permitId, kind, fileName, mimeType, sizeBytes, md5, revision } = row;
  const isOtherPdf = kind === 'permit' && id !== permit.permitDocumentId;
  const isOfOtherRevision = revision !== null && revision !== permit.revision;
  return {
    id,
    permitId,
    kind,
    fileName,
    mimeType,
    remoteRef: `/api/v1/permits/${permitId}/documents/${id}`,
    sizeBytes,
    md5,
    protected: isProtected(row, permit.cover, now.getTime()),
    superseded: row.superseded || isOfOtherRevision || (isOtherPdf && !row.pending),
    revision: revision ?? undefined,
    shared: kind === 'own' ? row.shared : undefined,
    unreleased: isOtherPdf && row.pending,
    personal: row.personalTo !== null,
    addedAt: row.addedAt.toISOString(),
  };
}

/** "Valid until 31.12.9999" ends after the last instant that a database can be told. */
const LAST_INSTANT_MS = Date.UTC(9999, 0);

function endOfDay(day: string, timeZone: string) {
  const [year, month, date] = day.split('-').map(Number);
  const endMs = new TZDate(year!, month! - 1, date! + 1, timeZone).getTime();
  return new Date(Math.min(Math.max(0, endMs), LAST_INSTANT_MS));
}

/** The cover sheet with the columns that the list is filtered by. */
export function coverColumns(id: string, cover: CoverSheet) {
  const { timeZone, validTo } = cover;
  return {
    cover,
    searchText: searchTextOf(id, cover),
    expiresAt: validTo === null ? null : endOfDay(validTo, timeZone),
  };
}
