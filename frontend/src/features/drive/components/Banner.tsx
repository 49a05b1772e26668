import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Stack, type IconName } from '@/components/ui';
import { useTheme } from '@/theme';
import { useScale } from '../hooks/use-scale';
import { Figure, GlanceText, Panel } from './Glance';

interface BannerProps {
  tone: 'danger' | 'warning' | 'accent';
  icon: IconName;
  title: string;
  text?: string;
  testID?: string;
  children?: ReactNode;
}

function useBannerColors(tone: BannerProps['tone']) {
  const { colors, tones } = useTheme();
  if (tone === 'danger') return { ink: colors.onDanger, fill: colors.danger };
  return { ink: tones[tone].text, fill: tones[tone].soft };
}

/** Something that the driver has to know now. */
export function Banner({ tone, icon, title, text, testID, children }: BannerProps) {
  const { ink, fill } = useBannerColors(tone);
  const scale = useScale();
  const isDanger = tone === 'danger';
  return (
    <Panel testID={testID} style={{ backgroundColor: fill, borderColor: fill }}>
      <Row role={isDanger ? 'alert' : 'status'}>
        <Icon name={icon} color={ink} size={(isDanger ? 48 : 32) * scale} />
        <Stack grow style={{ gap: 0 }}>
          <GlanceText heavy size={isDanger ? 28 : 21} color={ink}>
            {title}
          </GlanceText>
          {text ? (
            <GlanceText size={isDanger ? 20 : 16} color={ink}>
              {text}
            </GlanceText>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Panel>
  );
}

interface PointerProps {
  tone: BannerProps['tone'];
  distance: string;
  label: string;
  /** Clockwise from straight ahead. */
  turnDeg: number;
}

/** Distance and direction in a straight line, inside a banner. It is no way to drive. */
export function Pointer({ tone, distance, label, turnDeg }: PointerProps) {
  const { ink } = useBannerColors(tone);
  const scale = useScale();
  return (
    <Row>
      <View style={{ transform: [{ rotate: `${Math.round(turnDeg)}deg` }] }}>
        <Icon name="arrow-up-circle" color={ink} size={48 * scale} />
      </View>
      <Stack grow style={{ gap: 0 }}>
        <Figure value={distance} size={34} color={ink} />
        <GlanceText size={16} color={ink}>
          {label}
        </GlanceText>
      </Stack>
    </Row>
  );
}
