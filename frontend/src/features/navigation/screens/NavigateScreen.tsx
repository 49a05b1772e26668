import { MAX_ROUTED_WEIGHT_T, type Place } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Section,
} from '@/components/ui';
import { PlaceSearch } from '@/features/search/components/PlaceSearch';
import { useMissingHouse } from '@/features/search/hooks/use-missing-house';
import { BackToTripButton } from '@/features/trip/components/BackToTripButton';
import { LocationDialog } from '@/features/trip/components/LocationDialog';
import { useErrorText } from '@/i18n';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { useSettings } from '@/store/use-settings';
import { ResumeButton } from '../components/ResumeButton';
import { RouteOptionsForm } from '../components/RouteOptionsForm';
import { useNavigateToPlace } from '../hooks/use-start-navigation';
import { draftOf, optionsOf, type OptionsDraft } from '../services/route-options';

/** Free truck navigation: a destination, the truck, and go. */
export function NavigateScreen() {
  const { t } = useTranslation('navigation');
  const errorText = useErrorText();
  const [{ truck }, change] = useSettings();
  const isOnTrip = useAppSelector((state) => selectRunningTrip(state) !== null);
  const [destination, setDestination] = useState<Place>();
  const missingHouse = useMissingHouse();
  const [edited, setEdited] = useState<OptionsDraft>();
  const draft = edited ?? draftOf(truck);
  const options = optionsOf(draft);
  const isTooHeavy = (draft.totalWeightT ?? 0) > MAX_ROUTED_WEIGHT_T;

  const start = useNavigateToPlace();
  const go = () => start.mutate(destination!);
  const choose = (place: Place | undefined) => {
    start.reset();
    setDestination(place);
  };
  const edit = (next: OptionsDraft) => {
    start.reset();
    setEdited(next);
    const complete = optionsOf(next);
    if (complete) change({ truck: complete });
  };

  const footer = isOnTrip ? (
    <>
      <Notice text={t('tripRunning')} />
      <BackToTripButton />
    </>
  ) : (
    <>
      {isTooHeavy && (
        <Notice tone="danger" title={t('overWeight.title')} text={t('overWeight.free')} />
      )}
      {!isTooHeavy && !options && <Notice tone="warning" text={t('incomplete')} />}
      {start.error && <Notice tone="danger" text={errorText(start.error)} />}
      <ResumeButton disabled={!options} />
      <Button
        icon="navigate"
        label={t('start')}
        disabled={!destination || !options || isTooHeavy}
        busy={start.isPending}
        onPress={go}
      />
    </>
  );

  return (
    <Screen title={t('title')} edges={['top', 'right']} footer={footer}>
      {destination ? (
        <Section title={t('destination')}>
          <ListCard>
            <ListRow
              icon="location"
              title={destination.label}
              subtitle={missingHouse(destination)}
              trailing={
                <IconButton
                  icon="close"
                  label={t('otherDestination')}
                  onPress={() => choose(undefined)}
                />
              }
            />
          </ListCard>
        </Section>
      ) : (
        <PlaceSearch label={t('destination')} onSelect={choose} />
      )}
      <Section title={t('truck')}>
        <Card>
          <RouteOptionsForm value={draft} onChange={edit} />
        </Card>
      </Section>
      <Notice tone="neutral" title={t('notApproved')} text={t('signsFirst')} />
      {(start.data === 'denied' || start.data === 'off') && (
        <LocationDialog access={start.data} onRetry={go} onClose={start.reset} />
      )}
    </Screen>
  );
}
