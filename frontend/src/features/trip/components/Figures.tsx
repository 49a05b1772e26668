import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '@/components/ui';
import { makeStyles } from '@/theme';

const FIGURES = [
  { name: 'reached', icon: 'flag-outline' },
  { name: 'spoken', icon: 'volume-high-outline' },
  { name: 'deviations', icon: 'git-branch-outline' },
] as const;

/** A trip in three figures, side by side. */
export function Figures({
  figures,
}: {
  figures: Record<(typeof FIGURES)[number]['name'], string>;
}) {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      {FIGURES.map(({ name, icon }, index) => (
        <Stack
          key={name}
          gap="xs"
          testID={`summary-${name}`}
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Icon name={icon} tone="accent" />
          <Text centred style={styles.figure}>
            {figures[name]}
          </Text>
          <Text variant="caption" tone="neutral" centred>
            {t(`summary.${name}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, type }) => ({
  row: { alignItems: 'stretch', gap: 0, marginHorizontal: -space.md },
  cell: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
  figure: { ...type.heading, fontVariant: ['tabular-nums'] },
}));
