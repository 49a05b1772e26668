import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ErrorState, Loading, Notice, Row, Stack, Text } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { makeStyles, useLayout } from '@/theme';

interface PageProps {
  title: string;
  /** Stands over the title, such as a link back to the list. */
  above?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, above, actions, children }: PageProps) {
  const styles = useStyles();
  const { isWide } = useLayout();
  useEffect(() => {
    document.title = title;
  }, [title]);
  return (
    <ScrollView
      role="main"
      tabIndex={0}
      contentContainerStyle={[styles.page, !isWide && styles.narrow]}
    >
      <Stack gap="xs">
        {above}
        <Row wrap>
          <Text variant="title" style={styles.title}>
            {title}
          </Text>
          {actions ? (
            <Row wrap gap="sm" style={styles.actions}>
              {actions}
            </Row>
          ) : null}
        </Row>
      </Stack>
      {children}
    </ScrollView>
  );
}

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

const useStyles = makeStyles(({ space, size }) => ({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.content + 2 * space.xxl,
    alignSelf: 'center',
    gap: space.xl,
    padding: space.xxl,
  },
  narrow: { padding: space.lg },
  actions: { maxWidth: '100%' },
  title: { flexGrow: 1, flexBasis: 280 },
}));
