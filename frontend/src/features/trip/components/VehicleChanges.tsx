import { dimensionsSchema, type DraftVehicle } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Notice, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

type Props = Record<'before' | 'after', DraftVehicle | null | undefined> & {
  title?: string;
  text?: string;
};

/** Each figure in which two vehicles differ, with its old and its new value. */
export function VehicleChanges({ before, after, title, text }: Props) {
  const { t } = useTranslation(['vehicle', 'permit']);
  const { number } = useFormat();
  if (!before || !after) return null;

  const line = (label: string, valueOf: (vehicle: DraftVehicle) => number | null | undefined) => {
    const [was, is] = [before, after].map(valueOf).map((value) => (value ? number(value, 3) : '–'));
    return was === is ? [] : [`${label}: ${was}\u00a0→\u00a0${is}`];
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
    <Notice tone="warning" title={title} text={text ?? t('permit:tabs.vehicle')}>
      <Stack gap="xs">
        {lines.map((change) => (
          <Text key={change} variant="strong">
            {change}
          </Text>
        ))}
      </Stack>
    </Notice>
  );
}
