import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useLayout, type Tone } from '@/theme';
import { Icon, IconChip, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** At the end of the title's line, which leaves the lines below their width. */
  mark?: ReactNode;
  /** Stands beside the part that is tapped, so it may hold buttons of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, mark, trailing, onPress, children } = props;
  const styles = useStyles();
  const isCrowded = useLayout().isNarrow && !!(mark || trailing);
  const Main = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Main style={styles.main} {...(onPress && { onPress })}>
        {icon && !isCrowded && <IconChip name={icon} tone={tone} />}
        <Stack grow gap="xs">
          <Row gap="sm" style={styles.head}>
            <Text variant="strong">{title}</Text>
            {mark}
          </Row>
          {subtitle ? (
            <Text variant="small" tone="neutral">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Stack>
        {onPress && !trailing && <Icon name="chevron-forward" size={18} />}
      </Main>
      {trailing}
    </View>
  );
}

/** A value under its small label. */
export function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Text selectable>{value || '–'}</Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  head: { justifyContent: 'space-between' },
  main: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
}));
