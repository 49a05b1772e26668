import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '@/components/ui';
import { Page } from '../components/Page';
import { TripList } from '../components/TripList';

export function TripsScreen() {
  const { t } = useTranslation('office');
  return (
    <Page title={t('trips.title')}>
      {(['running', 'ended'] as const).map((kind) => (
        <Section key={kind} title={t(`trips.${kind}`)}>
          <TripList
            filters={{ running: kind === 'running' }}
            empty={
              <Card>
                <Text tone="neutral">{t(`trips.${kind}None`)}</Text>
              </Card>
            }
          />
        </Section>
      ))}
    </Page>
  );
}
