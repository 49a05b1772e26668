import type { LatLon, Place } from '@otn/domain';
import { api } from '@/api/client';

export async function searchPlaces(q: string, near: LatLon | undefined, signal: AbortSignal) {
  return (await api.get<Place[]>('/geo/search', { params: { q, ...near }, signal })).data;
}
