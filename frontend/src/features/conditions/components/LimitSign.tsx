import { limitIn } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useTheme } from '@/theme';

/** A speed limit as the road sign shows it. */
export function LimitSign({ limitKmh, size = 44 }: { limitKmh: number; size?: number }) {
  const { t } = useTranslation('conditions');
  const { colors, font } = useTheme();
  const { units, number } = useFormat();
  const figure = number(limitIn(units, limitKmh), 1);
  const unit = units === 'metric' ? 'km/h' : 'mph';
  const fontSize = Math.max(12, size * ([0.54, 0.44][figure.length - 1] ?? 0.32));
  return (
    <View
      role="img"
      aria-label={t('limit', { speed: `${figure} ${unit}` })}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: size * 0.12,
        borderColor: colors.danger,
        backgroundColor: colors.paper,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        allowFontScaling={false}
        style={{
          fontFamily: font.heavy,
          fontSize,
          lineHeight: size * 0.66,
          color: colors.paperInk,
        }}
      >
        {figure}
      </Text>
    </View>
  );
}
