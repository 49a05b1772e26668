import type { ConditionCategory } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type Tone } from '@/theme';

/** Strokes on a grid of 24. */
const PICTOGRAMS: Record<ConditionCategory, string> = {
  speed: 'M4.6 19a9.5 9.5 0 1 1 14.8 0M12 14l4-5.5M12 14h.01M6.5 13h.01M9 8.5h.01',
  lane: 'M3 21 6 3M21 21 18 3M12 20V7M8.7 10.3 12 7l3.3 3.3',
  bridge: 'M2 10h20M2 6h20M6 6v4M12 6v4M18 6v4M3 10v9h3a6 5.5 0 0 1 12 0h3v-9',
  escort:
    'M3.5 18v-4L6 8.5h12l2.5 5.5v4zM4 13.5h16M6.5 18v2.5M17.5 18v2.5M10 5.5h4M12 2v.5M6.5 3.5l.7.5M17.5 3.5l-.7.5',
  stop: 'M8.2 2.5h7.6l5.7 5.7v7.6l-5.7 5.7H8.2l-5.7-5.7V8.2zM7.5 12h9',
  other: 'M12 3 22 20.5H2zM12 10v4.5M12 17.5h.01',
};

interface CategoryIconProps {
  category: ConditionCategory;
  size?: number;
  tone?: Tone;
}

export function CategoryIcon({ category, size = 44, tone = 'accent' }: CategoryIconProps) {
  const { t } = useTranslation('conditions');
  const { soft, text } = useTheme().tones[tone];
  return (
    <View
      role="img"
      aria-label={t(`category.${category}`)}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Svg width={size * 0.66} height={size * 0.66} viewBox="0 0 24 24">
        <Path
          d={PICTOGRAMS[category]}
          fill="none"
          stroke={text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
