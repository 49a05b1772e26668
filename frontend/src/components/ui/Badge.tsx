import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
}));
