import { tripOverviewSchema, type TripOverview, type TripState } from '@otn/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ProgressBar, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { usePartTitle } from '@/i18n/part-title';
import { useNow } from '@/lib/use-now';
import type { Tone } from '@/theme';
import { LIVE, usePagedList } from '../hooks/use-office-data';
import { usePermitWords } from '../hooks/use-permit-words';
import { Loaded } from './Loaded';
import { ShowMore } from './ShowMore';
import { Table, TwoLines } from './Table';

/** A running trip reports every 30 s, so after this long its place is no longer known. */
const SILENT_AFTER_MS = 5 * 60_000;

const LOOKS: Record<TripState, { tone: Tone; icon: IconName }> = {
  toStart: { tone: 'accent', icon: 'locate' },
  onRoute: { tone: 'success', icon: 'navigate' },
  deviated: { tone: 'danger', icon: 'warning' },
  finished: { tone: 'neutral', icon: 'flag' },
  aborted: { tone: 'neutral', icon: 'close-circle' },
};

export const isRunning = ({ state }: TripOverview) => state !== 'finished' && state !== 'aborted';

export const isSilent = (trip: TripOverview, nowMs: number) =>
  isRunning(trip) && nowMs - Date.parse(trip.lastContactAt) > SILENT_AFTER_MS;

export function TripStateBadge({ trip }: { trip: TripOverview }) {
  const { t } = useTranslation(['office', 'common', 'papers']);
  const { state, endedEarly, closedByOffice } = trip;
  if (trip.resting) return <Badge tone="accent" icon="cafe" label={t('trips.resting')} />;
  if (closedByOffice) return <Badge tone="warning" icon="stop-circle" label={t('trips.closed')} />;
  if (endedEarly) return <Badge tone="warning" icon="stop-circle" label={t('common:endedEarly')} />;
  return <Badge label={t(`papers:states.${state}`)} {...LOOKS[state]} />;
}

export function TripList({ filters, empty }: { filters: object; empty: ReactNode }) {
  const { t } = useTranslation(['office', 'papers']);
  const format = useFormat();
  const { nameOf } = usePermitWords();
  const titleOf = usePartTitle();
  const nowMs = useNow();
  const list = usePagedList('/trips', tripOverviewSchema, filters, LIVE);

  const warning = (text: string) => (
    <Text variant="smallStrong" tone="warning">
      {text}
    </Text>
  );
  const table = (trips: TripOverview[]) => (
    <Table
      label={t('trips.title')}
      items={trips}
      keyOf={({ id }) => id}
      hrefOf={({ id }) => `/office/trips/${id}`}
      columns={[
        {
          heading: t('trips.trip'),
          cell: (trip) => (
            <TwoLines
              main={nameOf({ title: trip.permitTitle, number: trip.permitNumber })}
              detail={[
                trip.part && titleOf(trip.part),
                trip.driverName,
                t(`papers:modes.${trip.mode}`),
              ]
                .filter(Boolean)
                .join(' · ')}
            />
          ),
        },
        {
          heading: t('permits.status'),
          width: 170,
          cell: (trip) => (
            <>
              <TripStateBadge trip={trip} />
              {trip.deviationCount > trip.restStopCount &&
                warning(
                  t('trips.deviationCount', { count: trip.deviationCount - trip.restStopCount }),
                )}
            </>
          ),
        },
        {
          heading: t('trips.progress'),
          width: 170,
          cell: ({ progressM, lengthM }) => (
            <>
              <ProgressBar share={progressM / lengthM} label={t('trips.progress')} />
              <Text variant="small" tone="neutral">
                {`${format.distance(progressM)} / ${format.distance(lengthM)}`}
              </Text>
            </>
          ),
        },
        {
          heading: t('trips.lastContact'),
          width: 170,
          cell: (trip) => (
            <>
              <Text variant="small">{format.dateTime(trip.lastContactAt)}</Text>
              {isSilent(trip, nowMs) && warning(t('trips.silent'))}
            </>
          ),
        },
        {
          heading: t('permit.revision'),
          width: 130,
          cell: (trip) =>
            isRunning(trip) && trip.outdated
              ? warning(
                  t('trips.outdated', { revision: trip.revision, latest: trip.latestRevision }),
                )
              : String(trip.revision),
        },
      ]}
    />
  );
  return (
    <>
      <Loaded query={list}>{(trips) => (trips.length > 0 ? table(trips) : empty)}</Loaded>
      <ShowMore list={list} />
    </>
  );
}
