import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { makeStyles } from '@/theme';
import type { PdfPosition } from './PdfView.types';

interface PdfFrameProps {
  position: PdfPosition | undefined;
  tools?: ReactNode;
  children: ReactNode;
}

/** The pages, over a bar that says which one is in view. */
export function PdfFrame({ position, tools, children }: PdfFrameProps) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.pages}>{children}</View>
      <Row gap="xs" style={styles.bar}>
        <Text variant="smallStrong" tone="neutral" style={styles.position}>
          {position && t('viewer.page', { ...position })}
        </Text>
        {tools}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  frame: { flex: 1 },
  pages: { flex: 1, backgroundColor: colors.hairline },
  bar: { minHeight: size.touch, paddingHorizontal: space.lg, backgroundColor: colors.card },
  position: { flex: 1 },
}));
