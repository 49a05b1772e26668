import type { MapInfo } from '@otn/domain';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/api/client';

export const TILES_PATH = '/map/tiles/';

export const mapInfoQuery = queryOptions({
  queryKey: ['map'],
  queryFn: async ({ signal }) => (await api.get<MapInfo>('/map', { signal })).data,
});

export async function fetchTile(zxy: string, signal: AbortSignal): Promise<ArrayBuffer> {
  const options = { responseType: 'arraybuffer', signal } as const;
  return (await api.get<ArrayBuffer>(TILES_PATH + zxy, options)).data;
}
