import type { PermitDetails } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Section } from '@/components/ui';
import { VehicleChanges } from '@/features/trip/components/VehicleChanges';
import { usePartTitle } from '@/i18n/part-title';

/** What drivers have entered on a permit: its notes, and vehicles that differ from the approved. */
export function FromTheCab({ permit, parts }: PermitDetails) {
  const { t } = useTranslation(['office', 'papers']);
  const titleOf = usePartTitle();
  const edited = parts.filter((part) => part.vehicleEdit);
  if (!permit.notes && edited.length === 0) return null;
  return (
    <Section title={t('permit.fromTheCab')}>
      {edited.map((part) => (
        <VehicleChanges
          key={part.id}
          title={parts.length > 1 ? titleOf(part) : undefined}
          text={t('permit.vehicleEdited')}
          before={part.vehicleProfile}
          after={part.vehicleEdit}
        />
      ))}
      {permit.notes ? (
        <Card>
          <Fact label={t('papers:notes')} value={permit.notes} />
        </Card>
      ) : null}
    </Section>
  );
}
