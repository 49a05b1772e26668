import type { Permit } from '@otn/domain';
import { fromJson } from '../json-bytes';
import { routeGpx } from '../papers/gpx';
import { handoutPdf, type Handout } from '../papers/handout';
import { transferRecordPdf, type ReleaseFacts, type Transferred } from '../papers/transfer-record';
import { tripReportCsv, tripReportPdf, type TripReport } from '../papers/trip-report';
import { approvedParts, type StoredRevision } from './revision-file';

export const gpx = ({ permit, revision }: { permit: Permit; revision: StoredRevision }) =>
  Buffer.from(routeGpx({ permit, parts: approvedParts(revision) }));

export function handout({
  revision,
  ...sheet
}: Omit<Handout, 'parts'> & { revision: StoredRevision }) {
  const parts = approvedParts(revision).map(({ route, ...part }) => ({ ...part, ...route }));
  return handoutPdf({ ...sheet, parts });
}

export const transferRecord = ({
  transferred,
  ...facts
}: ReleaseFacts & { transferred: Uint8Array }) =>
  transferRecordPdf({ ...facts, ...(fromJson(transferred) as Transferred) });

export function tripReport(order: {
  json: Uint8Array;
  extension: 'pdf' | 'csv';
  language: string;
}) {
  const report = { ...(fromJson(order.json) as TripReport), language: order.language };
  return order.extension === 'pdf' ? tripReportPdf(report) : Buffer.from(tripReportCsv(report));
}
