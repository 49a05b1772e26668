import { dayIn, type Permit } from '@otn/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Badge, Text } from '@/components/ui';
import { UnsentBadge } from '@/features/editor/components/UnsentEdits';
import { StatusBadge } from '@/features/permits';
import { useFormat } from '@/i18n';
import { useNow } from '@/lib/use-now';
import { usePermitWords } from '../hooks/use-permit-words';
import { SOON_DAYS } from './PermitFilters';
import { Table, TwoLines } from './Table';

function Validity({ permit }: { permit: Permit }) {
  const { t } = useTranslation('office');
  const { validityOf } = usePermitWords();
  const today = dayIn(permit.timeZone, useNow());
  const daysLeft = differenceInCalendarDays(parseISO(permit.validTo ?? ''), parseISO(today));
  const endsSoon = permit.status !== 'withdrawn' && daysLeft >= 0 && daysLeft <= SOON_DAYS;
  return (
    <>
      <Text variant="small">{validityOf(permit)}</Text>
      {endsSoon && (
        <Text variant="smallStrong" tone="warning">
          {daysLeft === 0 ? t('permits.lastDay') : t('permits.daysLeft', { count: daysLeft })}
        </Text>
      )}
    </>
  );
}

export function PermitTable({ permits }: { permits: Permit[] }) {
  const { t } = useTranslation('office');
  const format = useFormat();
  const { nameOf } = usePermitWords();
  return (
    <Table
      label={t('permits.title')}
      items={permits}
      keyOf={({ id }) => id}
      hrefOf={({ id }) => `/office/permits/${id}`}
      columns={[
        {
          heading: t('permit.permit'),
          cell: (permit) => (
            <TwoLines main={nameOf(permit)} detail={permit.title && permit.number} />
          ),
        },
        {
          heading: t('permit.route'),
          cell: ({ startAddress, endAddress, lengthM, conditionCount, revision }) => (
            <>
              <Text variant="small" numberOfLines={2}>
                {startAddress || endAddress ? `${startAddress} → ${endAddress}` : '–'}
              </Text>
              {revision > 0 && (
                <Text variant="small" tone="neutral">
                  {`${format.distance(lengthM)} · ${t('permit.conditionCount', { count: conditionCount })}`}
                </Text>
              )}
            </>
          ),
        },
        {
          heading: t('permit.validity'),
          width: 220,
          cell: (permit) => <Validity permit={permit} />,
        },
        {
          heading: t('permits.status'),
          width: 160,
          cell: (permit) => (
            <>
              <StatusBadge permit={permit} />
              <UnsentBadge permitId={permit.id} />
              {permit.shared && <Badge icon="share-social" label={t('permits.received')} />}
            </>
          ),
        },
      ]}
    />
  );
}
