import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { bodyOf } from '@/api/answers';
import { api, nextPageOf } from '@/api/client';

/** For what changes while a dispatcher watches: trips on the road, codes being redeemed. */
export const LIVE = { refetchInterval: 5_000 };
const PAGE_SIZE = 25;

interface Options {
  refetchInterval?: number;
}

export function useResource<Data>(path: string, schema: ZodType<Data>, options?: Options) {
  return useQuery({
    queryKey: ['office', path],
    queryFn: async ({ signal }) => bodyOf(schema, await api.get(path, { signal })),
    ...options,
  });
}

/** A list that is fetched a page at a time. The old rows stay in view while a filter changes. */
export function usePagedList<Item>(
  path: string,
  schema: ZodType<Item>,
  filters: object,
  options?: Options,
) {
  return useInfiniteQuery({
    queryKey: ['office', path, filters],
    initialPageParam: '',
    async queryFn({ pageParam, signal }) {
      const params = pageParam ? undefined : { ...filters, limit: PAGE_SIZE };
      const response = await api.get(pageParam || path, { params, signal });
      return { items: bodyOf(schema.array(), response), next: nextPageOf(response) };
    },
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
    ...options,
  });
}

/** A change on the server, after which everything in view is fetched again. */
export function useChange<Result, Input = void>(
  change: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => change(input),
    onSuccess: (result) => onDone?.(result),
    onSettled: () => void client.invalidateQueries({ queryKey: ['office'] }),
  });
}
