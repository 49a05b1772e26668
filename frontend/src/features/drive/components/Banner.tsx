import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Stack, type IconName } from '@/components/ui';
import { useTheme } from '@/theme';
import { useCountdown } from '../hooks/use-countdown';
import { useDensity } from '../hooks/use-density';
import { useScale } from '../hooks/use-scale';
import { Figure, GlanceText, Panel } from './Glance';

const SIZES = {
  alarm: { icon: 48, title: 28, text: 20 },
  note: { icon: 32, title: 21, text: 16 },
  tightNote: { icon: 26, title: 18, text: 15 },
};

const FLAT = {
  boxShadow: [],
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  alignItems: 'center',
  columnGap: 12,
} as const;

interface BannerProps {
  tone: 'danger' | 'warning' | 'accent';
  icon: IconName;
  title: string;
  text?: string;
  /** A bar across another screen: small, with what it holds beside its words. */
  flat?: boolean;
  testID?: string;
  children?: ReactNode;
}

function useBannerColors(tone: BannerProps['tone']) {
  const { colors, tones } = useTheme();
  if (tone === 'danger') return { ink: colors.onDanger, fill: colors.danger };
  return { ink: tones[tone].text, fill: tones[tone].soft };
}

/** Something that the driver has to know now. */
export function Banner({ tone, icon, title, text, flat, testID, children }: BannerProps) {
  const { ink, fill } = useBannerColors(tone);
  const scale = useScale();
  const isDanger = tone === 'danger';
  const tight = useDensity().tight || flat;
  const size = SIZES[isDanger ? (tight ? 'note' : 'alarm') : tight ? 'tightNote' : 'note'];
  return (
    <Panel testID={testID} style={[{ backgroundColor: fill, borderColor: fill }, flat && FLAT]}>
      <Row role={isDanger ? 'alert' : 'status'} style={flat && { flexGrow: 1, flexBasis: 280 }}>
        <Icon name={icon} color={ink} size={size.icon * scale} />
        <Stack grow style={{ gap: 0 }}>
          <GlanceText heavy size={size.title} color={ink}>
            {title}
          </GlanceText>
          {text ? (
            <GlanceText size={size.text} color={ink}>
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
  label: string;
  to: { distanceM: number; bearingDeg: number };
  /** The vehicle's, which is up on the screen. */
  headingDeg: number;
}

/** Distance and direction in a straight line, inside a banner. It is no way to drive. */
export function Pointer({ tone, label, to, headingDeg }: PointerProps) {
  const { ink } = useBannerColors(tone);
  const scale = useScale();
  const countdown = useCountdown();
  const { tight } = useDensity();
  return (
    <Row>
      <View style={{ transform: [{ rotate: `${Math.round(to.bearingDeg - headingDeg)}deg` }] }}>
        <Icon
          name="arrow-up-circle"
          color={ink}
          size={(tight ? SIZES.note : SIZES.alarm).icon * scale}
        />
      </View>
      <Stack grow style={{ gap: 0 }}>
        <Figure value={countdown(to.distanceM)} size={tight ? 26 : 34} color={ink} />
        <GlanceText size={16} color={ink}>
          {label}
        </GlanceText>
      </Stack>
    </Row>
  );
}
