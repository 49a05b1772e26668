import { placeSchema, type LatLon } from '@otn/domain';
import { bodyOf } from '@/api/answers';
import { api } from '@/api/client';

export async function searchPlaces(q: string, near: LatLon | undefined, signal: AbortSignal) {
  const answer = await api.get('/geo/search', { params: { q, ...near }, signal });
  return bodyOf(placeSchema.array(), answer);
}
