import { revisionFileSchema, type ApprovedRoute, type PartSummary } from '@otn/domain';
import { fromJson } from '../json-bytes';

/** Some or all parts of a revision, and its file as stored. */
export interface StoredRevision {
  parts: PartSummary[];
  file: Uint8Array;
}

export type ApprovedPart = PartSummary & { route: ApprovedRoute };

/** Each part with its route. Call it only in a task: at the limits it takes a second. */
export function approvedParts({ parts, file }: StoredRevision): ApprovedPart[] {
  const { routes } = revisionFileSchema.parse(fromJson(file));
  return parts.map((part) => ({
    ...part,
    route: routes.find(({ partId }) => partId === part.id)!.route,
  }));
}
