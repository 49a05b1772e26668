import type { Context } from '../context';
import { notFound } from '../errors';
import { tasksOf } from '../workers/tasks';
import type * as tasks from './papers.task';
import { requirePart } from './permit-mapper';
import { permitDetails } from './permit.service';
import { storedRevision } from './revision.service';
import type { Caller } from './session.service';
import { liveCode } from './share.service';
import { reportJson } from './trip-report.service';
import { findTrip } from './trip.service';

export interface PaperFile {
  name: string;
  extension: 'pdf' | 'csv' | 'gpx';
  content: Uint8Array;
}

export const writePaper = tasksOf<typeof tasks>('services/papers.task', 'slow');

/** The permit with the part that is named, or else with all of them. */
async function released(context: Context, caller: Caller, id: string, part?: string) {
  const { permit, contacts } = await permitDetails(context, caller, id);
  if (permit.revision === 0) throw notFound('released revision');
  const { parts: all, file } = await storedRevision(context, permit);
  const parts = part === undefined ? all : [requirePart(all, part)];
  const name = parts.length < all.length ? `${permit.id}-${parts[0]!.label}` : permit.id;
  return { permit, contacts, revision: { parts, file }, name: name.replace(/[^\w.-]/g, '_') };
}

export async function gpxOf(
  context: Context,
  caller: Caller,
  id: string,
  part?: string,
): Promise<PaperFile> {
  const { permit, revision, name } = await released(context, caller, id, part);
  const content = await writePaper('gpx', { permit, revision });
  return { name, extension: 'gpx', content };
}

export async function handoutOf(
  context: Context,
  caller: Caller,
  id: string,
  { code, language, part }: { code?: string; language: string; part?: string },
): Promise<PaperFile> {
  const { name, ...details } = await released(context, caller, id, part);
  const share = code ? await liveCode(context, caller, id, code) : undefined;
  const content = await writePaper('handout', { ...details, share, language });
  return { name, extension: 'pdf', content };
}

export async function reportOf(
  context: Context,
  caller: Caller,
  tripId: string,
  { extension, language }: { extension: 'pdf' | 'csv'; language: string },
): Promise<PaperFile> {
  const found = await findTrip(context, caller, tripId);
  const json = await reportJson(context, found);
  const content = await writePaper('tripReport', { json, extension, language });
  return { name: `${found.trip.permitId}-${found.trip.id}`, extension, content };
}
