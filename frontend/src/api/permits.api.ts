import type { Bundle, Permit, PermitDetails } from '@otn/domain';
import { api, getAllPages } from './client';
import { transfer } from './transfer';

/** How many permits a device lists by itself. Older ones are found by searching. */
export const LISTED_PERMITS = 500;

export const permitPath = (id: string) => `/permits/${encodeURIComponent(id)}`;

export const getPermits = () => getAllPages<Permit>('/permits?limit=100', LISTED_PERMITS);

export const searchPermits = async (q: string) =>
  (await api.get<Permit[]>('/permits', { params: { q } })).data;

export const getDetails = async (id: string) => (await api.get<PermitDetails>(permitPath(id))).data;

export const getBundle = (id: string) => transfer<Bundle>({ url: `${permitPath(id)}/bundle` });
