import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...props }: ViewProps & { onPress?: () => void }) {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

/** A card of rows with a hairline between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap="sm">
      <Row style={{ justifyContent: 'space-between' }}>
        <Text variant="label">{title}</Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space, shadow }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadow.card,
  },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1, backgroundColor: colors.hairline, marginHorizontal: space.lg },
}));
