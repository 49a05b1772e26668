import {
  bundleSchema,
  isNewerFormat,
  permitDetailsSchema,
  permitSchema,
  REVISION_FORMAT,
  type Bundle,
} from '@otn/domain';
import { bodyOf } from './answers';
import { api, getAllPages } from './client';
import { transfer } from './transfer';
import { AppError } from '@/lib/failure';

/** How many permits a device lists by itself. Older ones are found by searching. */
export const LISTED_PERMITS = 500;

export const permitPath = (id: string) => `/permits/${encodeURIComponent(id)}`;

/** The latest permits, and any older ones that are assigned to the user. */
export async function getPermits() {
  const list = (path: string) => getAllPages(path, permitSchema, LISTED_PERMITS);
  const latest = (await list('/permits?limit=100')).slice(0, LISTED_PERMITS);
  if (latest.length < LISTED_PERMITS) return latest;
  return [...latest, ...(await list('/permits?assigned=true&limit=100'))];
}

export const searchPermits = async (q: string) =>
  bodyOf(permitSchema.array(), await api.get('/permits', { params: { q } }));

export const getDetails = async (id: string) =>
  bodyOf(permitDetailsSchema, await api.get(permitPath(id)));

/** An app that guided on a newer format would silently leave out what it does not know. */
export async function getBundle(id: string, part?: string): Promise<Bundle> {
  const { data: answer } = await transfer({ url: `${permitPath(id)}/bundle`, params: { part } });
  if (isNewerFormat(answer, REVISION_FORMAT)) throw new AppError('newerFormat');
  const { data } = bundleSchema.safeParse(answer);
  if (!data) throw new AppError('damagedDownload');
  return data;
}
