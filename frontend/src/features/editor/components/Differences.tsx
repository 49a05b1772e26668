import { coverSheetSchema, dimensionsSchema, type Check, type Difference } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

/** What the new version of the permit changed in an item. */
export function Differences({ check }: { check: Check }) {
  const { t } = useTranslation(['checking', 'permit', 'vehicle', 'common']);
  const format = useFormat();

  function worded({ field, before, after }: Difference) {
    const [cover, size] = [
      coverSheetSchema.keyof().safeParse(field).data,
      dimensionsSchema.keyof().safeParse(field).data,
    ];
    const label = cover
      ? t(`permit:cover.${cover}`)
      : size
        ? t(`vehicle:${size}`)
        : t(`field.${field as 'text'}`);
    const show = (value: string) => {
      if (!value) return '–';
      if (field === 'loaded')
        return t(value === 'true' ? 'common:part.loaded' : 'common:part.empty');
      return field.startsWith('valid')
        ? format.day(value)
        : size
          ? format.number(Number(value), 3)
          : value;
    };
    return { label, before: show(before), after: show(after) };
  }

  return check.differences?.map(worded).map(({ label, before, after }) => (
    <Notice key={label} icon="git-compare" title={label} text={t('before', { value: before })}>
      <Text variant="smallStrong" tone="accent">
        {t('after', { value: after })}
      </Text>
    </Notice>
  ));
}
