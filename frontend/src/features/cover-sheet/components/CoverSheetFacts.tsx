import { formatPermitId, type CoverSheet, type Permit } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Row, Section, Stack } from '@/components/ui';
import { StatusBadge } from '@/features/permits';
import { useFormat } from '@/i18n';

export function CoverSheetFacts({ permit }: { permit: Permit }) {
  const { t } = useTranslation('permit');
  const format = useFormat();
  const text = (name: keyof CoverSheet) => <Fact label={t(`cover.${name}`)} value={permit[name]} />;
  const day = (name: 'validFrom' | 'validTo') => (
    <Stack grow>
      <Fact label={t(`cover.${name}`)} value={permit[name] && format.day(permit[name])} />
    </Stack>
  );

  return (
    <>
      <Section title={t('cover.transport')}>
        <Card>
          {text('title')}
          {text('startAddress')}
          {text('endAddress')}
          {text('loadDescription')}
          {text('haulier')}
        </Card>
      </Section>
      <Section title={t('cover.permit')} action={<StatusBadge permit={permit} />}>
        <Card>
          {text('number')}
          {text('authority')}
          <Row>
            {day('validFrom')}
            {day('validTo')}
          </Row>
          <Fact label={t('cover.permitId')} value={formatPermitId(permit.id)} />
          <Fact
            label={t('cover.revision')}
            value={permit.revision > 0 ? format.number(permit.revision) : null}
          />
        </Card>
      </Section>
    </>
  );
}
