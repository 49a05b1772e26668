import { FIRST_PART, type CorridorInfo, type PermitDocument } from '@otn/domain';
import { apiPathOf } from '@/api/client';
import { permitPath } from '@/api/permits.api';
import { store } from '@/store/store';

/** A file of the server's, and where the device keeps it. */
export interface RemoteFile {
  url: string;
  path: string;
  sizeBytes: number;
  md5: string;
}

/** Other apps tell a file's type by its ending. */
const ENDINGS: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
  'image/heic': '.heic',
};

export const userFolder = () => `users/${store.getState().account.user?.id}`;
export const permitFolder = (permitId: string) => `${userFolder()}/${permitId}`;

/** Of one trip's raw fixes, or of all. No permit's ID is in lower case. */
export const recordingFolder = (tripId?: string) =>
  `${userFolder()}/recording${tripId ? `/${tripId}` : ''}`;

/** The first part keeps the name under which a route was stored before there were parts. */
export const routePath = (permitId: string, revision: number, partId: string) =>
  `${permitFolder(permitId)}/route-${revision}${partId === FIRST_PART.id ? '' : `-${partId}`}.json`;

/** Named by its content, so that a newer map never overwrites the one in use. */
export const corridorFile = (
  permitId: string,
  revision: number,
  info: CorridorInfo,
): RemoteFile => ({
  url: `${permitPath(permitId)}/corridor?revision=${revision}`,
  path: `${permitFolder(permitId)}/map-${info.md5}.pmtiles`,
  sizeBytes: info.sizeBytes,
  md5: info.md5,
});

export const documentFile = (document: PermitDocument): RemoteFile => ({
  url: apiPathOf(document.remoteRef),
  path: `${permitFolder(document.permitId)}/document-${document.id}${ENDINGS[document.mimeType] ?? ''}`,
  sizeBytes: document.sizeBytes,
  md5: document.md5,
});
