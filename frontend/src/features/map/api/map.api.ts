import { mapInfoSchema } from '@otn/domain';
import { queryOptions } from '@tanstack/react-query';
import { bodyOf, bytesOf } from '@/api/answers';
import { api } from '@/api/client';

export const TILES_PATH = '/map/tiles/';

export const mapInfoQuery = queryOptions({
  queryKey: ['map'],
  queryFn: async ({ signal }) => bodyOf(mapInfoSchema, await api.get('/map', { signal })),
});

export async function fetchTile(zxy: string, signal: AbortSignal): Promise<ArrayBuffer> {
  const options = { responseType: 'arraybuffer', signal } as const;
  return bytesOf(await api.get(TILES_PATH + zxy, options));
}
