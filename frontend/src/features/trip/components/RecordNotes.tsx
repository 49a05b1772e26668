import type { TripSummary } from '@otn/domain';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { TimeZoneContext, useFormat } from '@/i18n';

/** What is needed to read a trip's record: where it begins, and by which clock. */
export function RecordNotes({ joined }: Pick<TripSummary, 'joined'>) {
  const { t } = useTranslation('warnings');
  const { place, time } = useFormat();
  const zone = use(TimeZoneContext);
  const isOtherZone = zone && zone !== Intl.DateTimeFormat().resolvedOptions().timeZone;
  const notes = [
    joined && t('joined', { place: place(joined.chainageM), time: time(joined.at) }),
    isOtherZone && t('timeZone', { zone }),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="small" tone="neutral">
      {notes.join(' ')}
    </Text>
  );
}
