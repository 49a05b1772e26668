import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Row, Stack, Text } from '@/components/ui';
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
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0, flexBasis: 280 },
}));
