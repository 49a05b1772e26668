import { buffer } from 'node:stream/consumers';
import {
  approvedRouteSchema,
  revisionFileSchema,
  type ApprovedRoute,
  type RevisionFile,
  type RevisionInfo,
} from '@otn/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { drafts, revisions } from '../db/schema/permits';
import { ApiError, notFound } from '../errors';
import { requirePart } from './permit-mapper';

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

/** Files never change, and checking a long route takes as long as some hundred requests. */
const readFiles = new LRUCache<string, RevisionFile, Context>({
  maxSize: 32 * 2 ** 20,
  ignoreFetchAbort: true,
  async fetchMethod(fileKey, _stale, { context, options }) {
    const bytes = await buffer(await context.files.read(fileKey));
    options.size = bytes.length;
    return revisionFileSchema.parse(JSON.parse(String(bytes)));
  },
});

/** A revision's parts, each with its route. */
export async function approvedParts(context: Context, permit: PermitRef, revision?: number) {
  const { fileKey, parts } = await findRevision(context, permit, revision);
  const { routes } = await readFiles.forceFetch(fileKey, { context });
  return parts.map((part) => ({
    ...part,
    route: routes.find(({ partId }) => partId === part.id)!.route,
  }));
}
export type ApprovedPart = Awaited<ReturnType<typeof approvedParts>>[number];

const NO_ROUTE = approvedRouteSchema.parse({
  routePoints: [],
  conditions: [],
  maneuvers: [],
  roads: [],
});

export async function approvedRoute(
  context: Context,
  permit: PermitRef,
  part?: string,
): Promise<ApprovedRoute> {
  if (permit.revision === 0) return NO_ROUTE;
  return requirePart(await approvedParts(context, permit), part).route;
}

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
