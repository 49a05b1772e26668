import type { ConditionOutcome, Deviation } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Section, Text } from '@/components/ui';
import { useWhereHeard } from '@/features/trip/hooks/use-where-heard';
import { useFormat } from '@/i18n';
import type { Tone } from '@/theme';
import { ShowMore } from './ShowMore';
import { Table, TwoLines } from './Table';

const ROWS_AT_ONCE = 100;
const TONES: Record<ConditionOutcome['outcome'], Tone> = {
  passed: 'success',
  announced: 'accent',
  missed: 'danger',
  notReached: 'neutral',
};

export function DeviationTable({ deviations }: { deviations: Deviation[] }) {
  const { t } = useTranslation(['office', 'papers']);
  const format = useFormat();
  const moment = (at: string, chainageM: number | null) => (
    <TwoLines
      main={format.dateTime(at)}
      detail={chainageM !== null && t('report.at', { place: format.place(chainageM) })}
    />
  );
  return (
    <Section title={t('papers:deviations')}>
      {deviations.length === 0 ? (
        <Text tone="neutral">{t('papers:noDeviations')}</Text>
      ) : (
        <Table
          label={t('papers:deviations')}
          items={deviations}
          keyOf={({ at, kind }) => kind + at}
          columns={[
            {
              heading: t('report.event'),
              cell: ({ kind, position }) => (
                <TwoLines
                  main={t(`papers:deviationKinds.${kind}`)}
                  detail={position && `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`}
                />
              ),
            },
            { heading: t('papers:time'), cell: ({ at, chainageM }) => moment(at, chainageM) },
            {
              heading: t('papers:returned'),
              cell: ({ returnedAt, returnedChainageM }) =>
                returnedAt ? moment(returnedAt, returnedChainageM) : '–',
            },
          ]}
        />
      )}
    </Section>
  );
}

export function OutcomeTable({
  outcomes,
  startedAt,
}: {
  outcomes: ConditionOutcome[];
  startedAt: string;
}) {
  const { t } = useTranslation(['office', 'drive', 'papers']);
  const format = useFormat();
  const whereHeard = useWhereHeard();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  // A trip can last for days.
  const when = (at: string) => format.timeSince(at, startedAt);
  return (
    <Section title={t('papers:conditions')}>
      <Table
        label={t('papers:conditions')}
        items={outcomes.slice(0, shown)}
        keyOf={({ condition, revision }) => `${condition.id} ${revision}`}
        columns={[
          {
            heading: t('papers:fromStart'),
            width: 110,
            cell: ({ condition }) =>
              condition.general ? t('papers:general') : format.place(condition.chainageM),
          },
          { heading: t('papers:text'), cell: ({ condition }) => condition.text },
          {
            heading: t('papers:heardAt'),
            width: 170,
            cell: ({ heard }) =>
              heard ? <TwoLines main={when(heard.at)} detail={whereHeard(heard)} /> : '–',
          },
          {
            heading: t('papers:outcomes.passed'),
            width: 110,
            cell: ({ passedAt, passedSpeedKmh: kmh }) =>
              passedAt ? (
                <TwoLines main={when(passedAt)} detail={kmh !== null && format.speed(kmh)} />
              ) : (
                '–'
              ),
          },
          {
            heading: t('papers:outcome'),
            width: 170,
            cell: ({ outcome, delivery, heard, overspeed, estimated, revision }) => (
              <>
                <Badge label={t(`papers:outcomes.${outcome}`)} tone={TONES[outcome]} />
                {delivery && (
                  <Badge
                    label={t(`papers:deliveries.${delivery}`)}
                    tone={delivery === 'spoken' ? 'neutral' : 'warning'}
                  />
                )}
                {heard?.late && <Badge label={t('drive:heard.late')} tone="danger" />}
                {heard?.held && <Badge label={t('drive:heard.held')} tone="warning" />}
                {revision && <Badge label={`${t('permit.revision')} ${revision}`} />}
                {overspeed && <Badge label={t('papers:overspeed')} tone="danger" />}
                {estimated && <Badge label={t('papers:estimated')} tone="warning" />}
              </>
            ),
          },
        ]}
      />
      <ShowMore
        list={{
          hasNextPage: shown < outcomes.length,
          fetchNextPage: () => setShown(shown + ROWS_AT_ONCE),
        }}
      />
    </Section>
  );
}
