import { summariseTrip, tripReportSchema, type TripReport } from '@otn/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice, Row, Text } from '@/components/ui';
import { TimeWarningList } from '@/features/conditions/components/TimeWarningList';
import { RecordNotes } from '@/features/trip/components/RecordNotes';
import { TimeZoneContext, useFormat } from '@/i18n';
import { usePartTitle } from '@/i18n/part-title';
import { BackLink } from '../components/BackLink';
import { DownloadButton } from '../components/DownloadButton';
import { Facts } from '../components/Facts';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { DeviationTable, OutcomeTable } from '../components/ReportTables';
import { RoutePreview } from '../components/RoutePreview';
import { SilentTrip } from '../components/SilentTrip';
import { isRunning, TripStateBadge } from '../components/TripList';
import { LIVE, useResource } from '../hooks/use-office-data';
import { usePermitWords } from '../hooks/use-permit-words';

function Report({ trip, events, conditions }: TripReport) {
  const { t } = useTranslation(['office', 'papers']);
  const format = useFormat();
  const titleOf = usePartTitle();
  const summary = summariseTrip(events, conditions);
  return (
    <>
      {trip.part && <Text variant="strong">{titleOf(trip.part)}</Text>}
      <SilentTrip trip={trip} />
      {isRunning(trip) && trip.outdated && (
        <Notice
          tone="warning"
          text={t('report.outdated', { revision: trip.revision, latest: trip.latestRevision })}
        />
      )}
      <Facts
        facts={[
          [t('roles.driver'), `${trip.driverName} · ${t(`papers:modes.${trip.mode}`)}`],
          [t('papers:started'), format.dateTime(trip.startedAt)],
          trip.endedAt
            ? [t('papers:ended'), format.dateTime(trip.endedAt)]
            : [t('trips.lastContact'), format.dateTime(trip.lastContactAt)],
          [t('permit.revision'), String(trip.revision)],
          [
            t('trips.progress'),
            `${format.distance(trip.progressM)} / ${format.distance(trip.lengthM)}`,
          ],
          [t('papers:spokenCount'), `${summary.counts.spoken} / ${summary.conditions.length}`],
          [t('papers:lateCount'), String(summary.counts.late)],
          [t('papers:missedCount'), String(summary.counts.missed)],
          [t('papers:deviations'), String(summary.counts.offRoute)],
        ]}
      />
      <RecordNotes joined={summary.joined} />
      <RoutePreview
        permitId={trip.permitId}
        revision={trip.revision}
        partId={trip.partId}
        isSuperseded={trip.revision < trip.latestRevision}
        vehicleAt={trip.position}
      />
      <DeviationTable deviations={summary.deviations} />
      <TimeWarningList warnings={summary.timeWarnings} />
      <OutcomeTable outcomes={summary.conditions} startedAt={trip.startedAt} />
    </>
  );
}

export function TripScreen() {
  const { t } = useTranslation(['office', 'papers']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { nameOf } = usePermitWords();
  const path = `/trips/${encodeURIComponent(id)}`;
  const details = useResource(path, tripReportSchema, LIVE);
  const trip = details.data?.trip;
  const actions = trip && (
    <>
      <Row>
        <TripStateBadge trip={trip} />
      </Row>
      {(['pdf', 'csv'] as const).map((type) => (
        <DownloadButton
          key={type}
          label={t(`report.${type}`)}
          path={`${path}/report.${type}`}
          fileName={`${t('papers:report')} ${trip.permitNumber} ${trip.startedAt.slice(0, 10)}.${type}`}
        />
      ))}
    </>
  );
  return (
    <Page
      title={
        trip ? nameOf({ title: trip.permitTitle, number: trip.permitNumber }) : t('papers:report')
      }
      above={<BackLink href="/office/trips" label={t('trips.title')} />}
      actions={actions}
    >
      <Loaded query={details}>
        {(data) => (
          <TimeZoneContext value={data.timeZone}>
            <Report {...data} />
          </TimeZoneContext>
        )}
      </Loaded>
    </Page>
  );
}
