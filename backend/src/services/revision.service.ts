import { buffer } from 'node:stream/consumers';
import type { ApprovedRoute, RevisionInfo } from '@otn/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { drafts, revisions } from '../db/schema/permits';
import { ApiError, notFound } from '../errors';

type PermitRef = { id: string; revision: number };

export const notReleased = () =>
  new ApiError(409, 'notReleased', 'This permit has not been released.');

export const displayName = sql<string>`coalesce(nullif(${users.name}, ''), ${users.email})`;

/** The newest revision unless one is named. A permit that was never released has none. */
export async function findRevision({ db }: Context, permit: PermitRef, revision = permit.revision) {
  const [row] = await db
    .select()
    .from(revisions)
    .where(and(eq(revisions.permitId, permit.id), eq(revisions.revision, revision)));
  if (!row) throw notFound('revision');
  return row;
}

/** An `ApprovedRoute` as JSON. */
export async function revisionFile(
  context: Context,
  permit: PermitRef,
  revision = permit.revision,
) {
  if (revision === 0) {
    const empty: ApprovedRoute = { routePoints: [], conditions: [], maneuvers: [], roads: [] };
    return Buffer.from(JSON.stringify(empty));
  }
  const { fileKey } = await findRevision(context, permit, revision);
  return buffer(await context.files.read(fileKey));
}

export const approvedRoute = async (...which: Parameters<typeof revisionFile>) =>
  JSON.parse(String(await revisionFile(...which))) as ApprovedRoute;

export async function listRevisions({ db }: Context, permitId: string): Promise<RevisionInfo[]> {
  const rows = await db
    .select({
      revision: revisions.revision,
      at: revisions.releasedAt,
      releasedBy: displayName,
      editedSince: sql<boolean>`${drafts.version} > ${revisions.draftVersion}`,
    })
    .from(revisions)
    .innerJoin(users, eq(users.id, revisions.releasedBy))
    .innerJoin(drafts, eq(drafts.permitId, revisions.permitId))
    .where(eq(revisions.permitId, permitId))
    .orderBy(desc(revisions.revision));
  return rows.map(({ at, ...row }) => ({ ...row, releasedAt: at.toISOString() }));
}
