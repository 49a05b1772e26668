import { approvedRouteSchema, REVISION_FORMAT, type RevisionInfo } from '@otn/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { drafts, revisions } from '../db/schema/permits';
import { ApiError, notFound } from '../errors';
import { toJson } from '../json-bytes';
import { readWhole } from '../storage/read-whole';
import { tasksOf } from '../workers/tasks';
import { requirePart } from './permit-mapper';
import type { StoredRevision } from './revision-file';
import type * as tasks from './revision.task';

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

export const revisionTask = tasksOf<typeof tasks>('services/revision.task', 'json');

export async function storedRevision(context: Context, permit: PermitRef): Promise<StoredRevision> {
  const { fileKey, parts } = await findRevision(context, permit);
  return { parts, file: await readWhole(context.files, fileKey) };
}

/** Files never change, and checking a long route takes as long as some hundred requests. */
const extracts = new LRUCache<string, Uint8Array, () => Promise<Uint8Array>>({
  maxSize: 96 * 2 ** 20,
  sizeCalculation: (bytes) => bytes.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: extract }) => extract(),
});

/** One part's whole route, or its conditions, as JSON. */
export async function extractOf(
  context: Context,
  { fileKey, parts }: typeof revisions.$inferSelect,
  wanted: 'route' | 'conditions',
  partId?: string,
) {
  const part = requirePart(parts, partId);
  return extracts.forceFetch(JSON.stringify([fileKey, part.id, wanted]), {
    context: async () =>
      revisionTask(wanted, { parts: [part], file: await readWhole(context.files, fileKey) }),
  });
}

const NO_ROUTE = toJson(
  approvedRouteSchema.parse({ routePoints: [], conditions: [], maneuvers: [], roads: [] }),
);

/** A part's route as one JSON object with its format's number and the fields of `head`. */
export async function routeJson(context: Context, permit: PermitRef, partId?: string, head = {}) {
  const route =
    permit.revision === 0
      ? NO_ROUTE
      : await extractOf(context, await findRevision(context, permit), 'route', partId);
  const opening = `${JSON.stringify({ format: REVISION_FORMAT, ...head }).slice(0, -1)},`;
  return Buffer.concat([Buffer.from(opening), route.subarray(1)]);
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
