import type {
  ConditionTable,
  Draft,
  Inspection,
  InspectionRequest,
  LatLon,
  Pen,
  Permit,
  PermitDocument,
  RouteFile,
  RouteGuidance,
  VersionedDraft,
} from '@otn/domain';
import { DRAFT_FORMAT, isNewerFormat, versionedDraftSchema } from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import { permitPath } from '@/api/permits.api';
import { whileReading, type PermitProgress } from '@/api/reading';
import { transfer } from '@/api/transfer';
import { AppError } from '@/lib/failure';

/** For the calls that make the server read or match up to 200,000 points before it answers. */
export const SLOW_MS = 120_000;

export const post = <Answer>(url: string, data: unknown, params?: object) =>
  transfer<Answer>({ method: 'post', url, data, params, silenceMs: SLOW_MS });

export function formOf(file: Blob) {
  const form = new FormData();
  form.append('file', file);
  return form;
}

export async function fetchDraft(permitId: string): Promise<VersionedDraft> {
  const stored = await transfer<{ draft?: unknown }>({ url: `${permitPath(permitId)}/draft` });
  // A page that was opened before an upgrade would save the draft without what it does not know.
  if (isNewerFormat(stored.draft, DRAFT_FORMAT)) throw new AppError('newerFormat');
  return versionedDraftSchema.parse(stored);
}

export const putDraft = (permitId: string, data: VersionedDraft) =>
  transfer<{ version: number }>({ method: 'put', url: `${permitPath(permitId)}/draft`, data });

export const releaseDraft = (permitId: string, version: number) =>
  post<Permit>(`${permitPath(permitId)}/release`, { version, allConditionsTransferred: true });

export const uploadPermitDocument = (
  permitId: string,
  file: File,
  onProgress: (progress: PermitProgress) => void,
) =>
  transfer<PermitDocument>({
    method: 'put',
    url: `${permitPath(permitId)}/documents/${randomUUID()}`,
    params: { kind: 'permit', fileName: file.name },
    headers: { 'Content-Type': 'application/pdf' },
    data: file,
    silenceMs: SLOW_MS,
    onProgress: (done, of = 0) => onProgress({ step: 'sending', done, of }),
  });

/** What a permit's PDF states, as a draft of its own. */
export const readPermitDocument = (
  permitId: string,
  documentId: string,
  onProgress: (progress: PermitProgress) => void,
) =>
  whileReading<Draft>(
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
  (await post<{ points: LatLon[] }>('/route/leg', { from, to })).points;

export const inspectRoute = (request: InspectionRequest) =>
  post<Inspection>('/route/inspect', request);

export const readRouteFile = (file: Blob) => post<RouteFile>('/route-files', formOf(file));

export const readConditionTable = (file: Blob, encoding?: string) =>
  post<ConditionTable>('/condition-tables', formOf(file), { encoding });

export const fetchGuidance = (points: LatLon[]) =>
  post<RouteGuidance>('/route/guidance', { points });
