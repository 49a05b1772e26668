import type { Context } from '../context';
import { notFound } from '../errors';
import type writePaper from '../papers/papers.task';
import type { PaperOrder } from '../papers/papers.task';
import { runTask } from '../workers/pool';
import { requirePart } from './permit-mapper';
import { permitDetails } from './permit.service';
import { approvedParts } from './revision.service';
import type { Caller } from './session.service';
import { liveCode } from './share.service';
import { tripReport } from './trip.service';

export interface PaperFile {
  name: string;
  extension: 'pdf' | 'csv' | 'gpx';
  content: Uint8Array | string;
}

const write = (order: PaperOrder) => runTask<typeof writePaper>('papers/papers.task', order);

/** The permit with the part that is named, or else with all of them. */
async function released(context: Context, caller: Caller, id: string, part?: string) {
  const { permit, contacts } = await permitDetails(context, caller, id);
  if (permit.revision === 0) throw notFound('released revision');
  const all = await approvedParts(context, permit);
  const parts = part === undefined ? all : [requirePart(all, part)];
  const name = parts.length < all.length ? `${permit.id}-${parts[0]!.label}` : permit.id;
  return { permit, contacts, parts, name: name.replace(/[^\w.-]/g, '_') };
}

export async function gpxOf(
  context: Context,
  caller: Caller,
  id: string,
  part?: string,
): Promise<PaperFile> {
  const { permit, parts, name } = await released(context, caller, id, part);
  const content = await write({ kind: 'routeGpx', content: { permit, parts } });
  return { name, extension: 'gpx', content };
}

export async function handoutOf(
  context: Context,
  caller: Caller,
  id: string,
  { code, language, part }: { code?: string; language: string; part?: string },
): Promise<PaperFile> {
  const { name, parts, ...details } = await released(context, caller, id, part);
  const share = code ? await liveCode(context, caller, id, code) : undefined;
  const printed = parts.map(({ route: { conditions, roads }, ...summary }) => ({
    ...summary,
    conditions,
    roads,
  }));
  const content = await write({
    kind: 'handoutPdf',
    content: { ...details, parts: printed, share, language },
  });
  return { name, extension: 'pdf', content };
}

export async function reportOf(
  context: Context,
  caller: Caller,
  tripId: string,
  { extension, language }: { extension: 'pdf' | 'csv'; language: string },
): Promise<PaperFile> {
  const report = await tripReport(context, caller, tripId);
  const kind = extension === 'pdf' ? 'tripReportPdf' : 'tripReportCsv';
  const content = await write({ kind, content: { ...report, language } });
  return { name: `${report.trip.permitId}-${report.trip.id}`, extension, content };
}
