import type { Context } from '../context';
import { notFound } from '../errors';
import type writePaper from '../papers/papers.task';
import type { PaperOrder } from '../papers/papers.task';
import { runTask } from '../workers/pool';
import { findPermit, permitDetails } from './permit.service';
import { approvedRoute } from './revision.service';
import type { Caller } from './session.service';
import { liveCode } from './share.service';
import { tripReport } from './trip.service';

export interface PaperFile {
  name: string;
  extension: 'pdf' | 'csv' | 'gpx';
  content: Uint8Array | string;
}

const write = (order: PaperOrder) => runTask<typeof writePaper>('papers/papers.task', order);

async function released(context: Context, caller: Caller, id: string) {
  const details = await permitDetails(context, caller, id);
  const { revision } = details.permit;
  if (revision === 0) throw notFound('released revision');
  const route = await approvedRoute(context, await findPermit(context, caller, id), revision);
  return { ...details, route };
}

export async function gpxOf(context: Context, caller: Caller, id: string): Promise<PaperFile> {
  const { permit, route } = await released(context, caller, id);
  const name = permit.title || permit.number;
  const content = await write({ kind: 'routeGpx', content: { ...route, name } });
  return { name: permit.id, extension: 'gpx', content };
}

export async function handoutOf(
  context: Context,
  caller: Caller,
  id: string,
  { code, language }: { code?: string; language: string },
): Promise<PaperFile> {
  const { route, ...details } = await released(context, caller, id);
  const share = code ? await liveCode(context, caller, id, code) : undefined;
  const content = await write({
    kind: 'handoutPdf',
    content: { ...details, conditions: route.conditions, roads: route.roads, share, language },
  });
  return { name: details.permit.id, extension: 'pdf', content };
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
