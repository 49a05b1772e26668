import { summariseTrip, type ConditionOutcome, type Deviation } from '@otn/domain';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Badge,
  Button,
  Card,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { selectPermit } from '@/data/permits';
import { ConditionCard } from '@/features/conditions/components/ConditionCard';
import { TimeWarningList } from '@/features/conditions/components/TimeWarningList';
import { OutboxNotice } from '@/features/outbox/components/OutboxNotice';
import { TimeZoneContext, useFormat } from '@/i18n';
import { useAppSelector } from '@/store';
import { selectLatestTrip, type StoredTrip } from '@/store/slices/trip.slice';
import { useTheme } from '@/theme';
import { Figures } from '../components/Figures';
import { RecordNotes } from '../components/RecordNotes';
import { useDrivenPart } from '../hooks/use-driven-part';
import { useWhereHeard } from '../hooks/use-where-heard';

function Outcome({
  condition,
  outcome,
  announcedAt,
  heard,
  revision,
  ...passing
}: ConditionOutcome) {
  const { t } = useTranslation(['drive', 'warnings']);
  const { time, speed } = useFormat();
  const { passedSpeedKmh, overspeed, estimated } = passing;
  const whereHeard = useWhereHeard();
  const where = heard && whereHeard(heard);
  const at = heard?.at ?? announcedAt;
  return (
    <ConditionCard condition={condition}>
      <Row wrap gap="sm">
        {at && (
          <Badge
            tone={heard ? 'success' : 'warning'}
            icon={heard ? 'volume-high' : 'volume-mute'}
            label={t(heard ? 'summary.spokenAt' : 'summary.shownAt', {
              time: time(at),
            })}
          />
        )}
        {revision && <Badge label={t('warnings:revision', { revision })} />}
        {where && <Badge icon="ear" label={where} />}
        {heard?.late && <Badge tone="danger" icon="timer" label={t('heard.late')} />}
        {heard?.held && <Badge tone="warning" icon="call" label={t('heard.held')} />}
        {passedSpeedKmh !== null && (
          <Badge
            icon="speedometer"
            label={t('summary.passedAt', { speed: speed(passedSpeedKmh) })}
          />
        )}
        {overspeed && <Badge tone="danger" icon="warning" label={t('status.tooFast')} />}
        {outcome === 'missed' && <Badge tone="danger" icon="close" label={t('summary.missed')} />}
        {outcome === 'notReached' && <Badge label={t('summary.notReached')} />}
        {estimated && <Badge tone="warning" icon="cellular" label={t('summary.estimated')} />}
      </Row>
    </ConditionCard>
  );
}

const DEVIATIONS = {
  offRoute: { icon: 'warning', tone: 'danger', title: 'drive:deviation.title' },
  wrongWay: { icon: 'warning', tone: 'danger', title: 'drive:wrongWay' },
  restStop: { icon: 'cafe', tone: 'accent', title: 'warnings:restStop' },
} as const;

function DeviationRow({ kind, at, chainageM, returnedAt }: Deviation) {
  const { t } = useTranslation(['drive', 'warnings']);
  const { time, place } = useFormat();
  const facts = [
    time(at),
    chainageM !== null && place(chainageM),
    returnedAt && t('summary.returnedAt', { time: time(returnedAt) }),
  ];
  return (
    <ListRow
      {...DEVIATIONS[kind]}
      title={t(DEVIATIONS[kind].title)}
      subtitle={facts.filter(Boolean).join(' · ')}
    />
  );
}

function Summary({ trip, endedAt }: { trip: StoredTrip; endedAt: string }) {
  const { t } = useTranslation(['drive', 'common', 'permit']);
  const { distance, dateTime, timeSince, number } = useFormat();
  const { space } = useTheme();
  const part = useDrivenPart(trip);

  const { conditions, joined, deviations, timeWarnings, counts } = summariseTrip(
    trip.events,
    trip.conditions,
  );
  const figures = {
    reached: distance(trip.guidance.progressM),
    spoken: `${number(counts.spoken)} / ${number(conditions.length)}`,
    deviations: number(counts.offRoute),
  };
  const ending = trip.guidance.status === 'aborted' ? 'summary.aborted' : 'summary.title';
  const header = (
    <Stack gap="lg">
      <Card>
        <Figures figures={figures} />
        <Text variant="small" tone="neutral" centred>
          {`${dateTime(trip.startedAt)} – ${timeSince(endedAt, trip.startedAt)}`}
        </Text>
        <RecordNotes joined={joined} />
      </Card>
      <OutboxNotice permitId={trip.permitId} />
      {deviations.length > 0 && (
        <Section title={t('summary.deviations')}>
          <ListCard>
            {deviations.map((deviation) => (
              <DeviationRow key={`${deviation.kind} ${deviation.at}`} {...deviation} />
            ))}
          </ListCard>
        </Section>
      )}
      <TimeWarningList warnings={timeWarnings} />
      {conditions.length > 0 && <Text variant="label">{t('permit:tabs.conditions')}</Text>}
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      eyebrow={[t(`mode.${trip.mode}`), part].filter(Boolean).join(' · ')}
      title={t(trip.endedEarly ? 'common:endedEarly' : ending)}
      footer={<Button label={t('summary.done')} onPress={() => router.dismissTo('/')} />}
    >
      <FlatList
        tabIndex={0}
        data={conditions}
        initialNumToRender={20}
        keyExtractor={({ condition, revision }) => `${condition.id} ${revision}`}
        renderItem={({ item }) => <Outcome {...item} />}
        ListHeaderComponent={header}
        contentContainerStyle={{ gap: space.md }}
      />
    </Screen>
  );
}

export function SummaryScreen() {
  const trip = useAppSelector(selectLatestTrip);
  const timeZone = useAppSelector((state) => selectPermit(state, trip?.permitId ?? '')?.timeZone);
  if (!trip?.endedAt) return <Redirect href="/" />;
  return (
    <TimeZoneContext value={timeZone}>
      <Summary trip={trip} endedAt={trip.endedAt} />
    </TimeZoneContext>
  );
}
