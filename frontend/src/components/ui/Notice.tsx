import type { ReactNode } from 'react';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Details or buttons under the text. */
  children?: ReactNode;
}

export function Notice({ text, title, tone = 'accent', icon, children }: NoticeProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].soft }]}
    >
      <Icon name={icon ?? ICONS[tone]} size={20} tone={tone} />
      <Stack grow gap="sm">
        {title ? (
          <Text variant="smallStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={tone}>
          {text}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  notice: { alignItems: 'flex-start', padding: space.md, borderRadius: radius.control },
}));
