import {
  conditionTableSchema,
  documentSchema,
  DRAFT_FORMAT,
  draftSchema,
  inspectionSchema,
  isNewerFormat,
  permitSchema,
  plannedLegSchema,
  routeFileSchema,
  routeGuidanceSchema,
  versionedDraftSchema,
  type InspectionRequest,
  type LatLon,
  type Pen,
  type VersionedDraft,
} from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { bodyOf } from '@/api/answers';
import { permitPath } from '@/api/permits.api';
import { whileReading, type PermitProgress } from '@/api/reading';
import { transfer } from '@/api/transfer';
import { AppError } from '@/lib/failure';

/** For the calls that make the server read or match up to 200,000 points before it answers. */
export const SLOW_MS = 120_000;

export const post = async <Body>(
  schema: z.ZodType<Body>,
  url: string,
  data: unknown,
  params?: object,
) => bodyOf(schema, await transfer({ method: 'post', url, data, params, silenceMs: SLOW_MS }));

export function formOf(file: Blob) {
  const form = new FormData();
  form.append('file', file);
  return form;
}

export async function fetchDraft(permitId: string): Promise<VersionedDraft> {
  const answer = await transfer({ url: `${permitPath(permitId)}/draft` });
  const { draft } = bodyOf(z.object({ draft: z.unknown() }), answer);
  // A page that was opened before an upgrade would save the draft without what it does not know.
  if (isNewerFormat(draft, DRAFT_FORMAT)) throw new AppError('newerFormat');
  return bodyOf(versionedDraftSchema, answer);
}

export async function putDraft(permitId: string, data: VersionedDraft) {
  const answer = await transfer({ method: 'put', url: `${permitPath(permitId)}/draft`, data });
  return bodyOf(versionedDraftSchema.pick({ version: true }), answer);
}

export const releaseDraft = (permitId: string, version: number) =>
  post(permitSchema, `${permitPath(permitId)}/release`, {
    version,
    allConditionsTransferred: true,
  });

export const uploadPermitDocument = async (
  permitId: string,
  file: File,
  onProgress: (progress: PermitProgress) => void,
) =>
  bodyOf(
    documentSchema,
    await transfer({
      method: 'put',
      url: `${permitPath(permitId)}/documents/${randomUUID()}`,
      params: { kind: 'permit', fileName: file.name },
      headers: { 'Content-Type': 'application/pdf' },
      data: file,
      silenceMs: SLOW_MS,
      onProgress: (done, of = 0) => onProgress({ step: 'sending', done, of }),
    }),
  );

/** What a permit's PDF states, as a draft of its own. */
export const readPermitDocument = (
  permitId: string,
  documentId: string,
  onProgress: (progress: PermitProgress) => void,
) =>
  whileReading(
    draftSchema,
    (options) =>
      transfer({
        ...options,
        method: 'post',
        url: `${permitPath(permitId)}/documents/${documentId}/reading`,
        silenceMs: SLOW_MS,
      }),
    onProgress,
  );

export const planLeg: Pen['plan'] = async (from, to) =>
  (await post(plannedLegSchema, '/route/leg', { from, to })).points;

export const inspectRoute = (request: InspectionRequest) =>
  post(inspectionSchema, '/route/inspect', request);

export const readRouteFile = (file: Blob) => post(routeFileSchema, '/route-files', formOf(file));

export const readConditionTable = (file: Blob, encoding?: string) =>
  post(conditionTableSchema, '/condition-tables', formOf(file), { encoding });

export const fetchGuidance = (points: LatLon[]) =>
  post(routeGuidanceSchema, '/route/guidance', { points });
