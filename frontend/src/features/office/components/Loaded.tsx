import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, Loading, Notice } from '@/components/ui';
import { useErrorText } from '@/i18n';

export function ErrorNotice({ error }: { error: unknown }) {
  const errorText = useErrorText();
  return error ? <Notice tone="danger" text={errorText(error)} /> : null;
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** What a query has fetched. If a later fetch fails, that stays in view under a warning. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>) {
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  return (
    <>
      <ErrorNotice error={error} />
      {children(data)}
    </>
  );
}
