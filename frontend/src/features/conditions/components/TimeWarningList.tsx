import type { RecordedTimeWarning } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '@/components/ui';
import { useFormat } from '@/i18n';

/** What a trip was warned of about its driving times. Nothing if it kept them. */
export function TimeWarningList({ warnings }: { warnings: readonly RecordedTimeWarning[] }) {
  const { t } = useTranslation('times');
  const { dateTime, place } = useFormat();
  if (warnings.length === 0) return null;
  return (
    <Section title={t('title')}>
      <ListCard>
        {warnings.map(({ seq, kind, at, chainageM = 0, minutesLeft }) => (
          <ListRow
            key={seq}
            icon="time"
            tone={kind === 'driving' ? 'danger' : 'warning'}
            title={t(`warned.${kind}`, { minutes: minutesLeft })}
            subtitle={`${dateTime(at)} · ${place(chainageM)}`}
          />
        ))}
      </ListCard>
    </Section>
  );
}
