import { dimensionsSchema, type VehicleProfile } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

type Props = Record<'before' | 'after', VehicleProfile | null | undefined>;

/** Each figure in which two vehicles differ, with its old and its new value. */
export function VehicleChanges({ before, after }: Props) {
  const { t } = useTranslation('vehicle');
  const { number } = useFormat();
  if (!before || !after) return null;

  const line = (label: string, valueOf: (vehicle: VehicleProfile) => number | null | undefined) => {
    const [was, is] = [before, after].map(valueOf).map((value) => (value ? number(value, 3) : '–'));
    return was === is ? [] : [`${label}: ${was} → ${is}`];
  };
  const { axles } = before.axles.length > after.axles.length ? before : after;
  const lines = [
    ...dimensionsSchema.keyof().options.flatMap((name) => line(t(name), (v) => v[name])),
    ...axles.flatMap((_, index) => [
      ...line(t('axleLoad', { number: index + 1 }), (v) => v.axles[index]?.loadT),
      ...line(t('axleSpacing', { number: index + 1 }), (v) => v.axles[index]?.spacingToNextM),
    ]),
  ];
  if (lines.length === 0) return null;
  return (
    <Stack gap="xs">
      {lines.map((text) => (
        <Text key={text} variant="strong">
          {text}
        </Text>
      ))}
    </Stack>
  );
}
