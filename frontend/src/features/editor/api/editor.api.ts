import {
  conditionTableSchema,
  documentSchema,
  draftSchema,
  inspectionSchema,
  permitSchema,
  plannedLegSchema,
  routeFileSchema,
  routeGuidanceSchema,
  type InspectionRequest,
  type LatLon,
  type Pen,
} from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import type * as z from 'zod';
import { bodyOf } from '@/api/answers';
import { permitPath } from '@/api/permits.api';
import { whileReading, type PermitProgress } from '@/api/reading';
import { transfer } from '@/api/transfer';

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
