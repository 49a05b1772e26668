import {
  formatPermitId,
  permitDetailsSchema,
  revisionInfoSchema,
  type PermitDetails,
} from '@otn/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { permitPath } from '@/api/permits.api';
import { Button, Notice, Row, Section, Text } from '@/components/ui';
import { UnsentEdits } from '@/features/editor/components/UnsentEdits';
import { StatusBadge } from '@/features/permits';
import { useFormat } from '@/i18n';
import { AssignedDrivers } from '../components/AssignedDrivers';
import { BackLink } from '../components/BackLink';
import { Evidence } from '../components/Evidence';
import { Facts } from '../components/Facts';
import { FromTheCab } from '../components/FromTheCab';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { PartOverview, useVehicleWords } from '../components/PartOverview';
import { PermitActions } from '../components/PermitActions';
import { ShareDialog } from '../components/ShareDialog';
import { Table } from '../components/Table';
import { TripList } from '../components/TripList';
import { LIVE, useResource } from '../hooks/use-office-data';
import { usePermitWords } from '../hooks/use-permit-words';

const useRevisions = (permitId: string) =>
  useResource(`/permits/${permitId}/revisions`, revisionInfoSchema.array());

function UnreleasedNotice({ permitId }: { permitId: string }) {
  const { t } = useTranslation('office');
  const newest = useRevisions(permitId).data?.[0];
  return newest?.editedSince ? <Notice tone="warning" text={t('permit.unreleased')} /> : null;
}

function Revisions({ details }: { details: PermitDetails }) {
  const { t } = useTranslation(['office', 'documents']);
  const format = useFormat();
  const revisions = useRevisions(details.permit.id);
  return (
    <Section title={t('permit.revisions')}>
      <Loaded query={revisions}>
        {(items) => (
          <Table
            label={t('permit.revisions')}
            items={items}
            keyOf={({ revision }) => String(revision)}
            columns={[
              { heading: t('permit.revision'), width: 100, cell: (item) => String(item.revision) },
              {
                heading: t('permit.releasedAt'),
                width: 180,
                cell: (item) => format.dateTime(item.releasedAt),
              },
              { heading: t('permit.releasedBy'), width: 200, cell: (item) => item.releasedBy },
              {
                heading: t('documents:certificate.evidence'),
                cell: (item) => <Evidence details={details} revision={item.revision} />,
              },
            ]}
          />
        )}
      </Loaded>
    </Section>
  );
}

function Overview(details: PermitDetails) {
  const { permit, vehicleProfile } = details;
  const { t } = useTranslation('office');
  const format = useFormat();
  const { validityOf } = usePermitWords();
  const isReleased = permit.revision > 0;
  const vehicleWords = useVehicleWords();
  return (
    <>
      <PermitActions permit={permit} />
      {!isReleased && <Notice text={t('permit.draftText')} />}
      {isReleased && !permit.shared && <UnreleasedNotice permitId={permit.id} />}
      {permit.shared && <Notice text={t('permit.receivedText')} />}
      <Facts
        facts={[
          [t('permit.number'), permit.number],
          [t('permit.id'), formatPermitId(permit.id)],
          [t('permit.validity'), validityOf(permit)],
          [t('permit.authority'), permit.authority],
          [t('permit.start'), permit.startAddress],
          [t('permit.destination'), permit.endAddress],
          [
            t('permit.route'),
            isReleased
              ? `${format.distance(permit.lengthM)} · ${t('permit.conditionCount', { count: permit.conditionCount })}`
              : null,
          ],
          [t('permit.vehicle'), vehicleWords(vehicleProfile)],
        ]}
      />
      {!permit.shared && <AssignedDrivers permit={permit} />}
      <FromTheCab {...details} />
      {isReleased && <PartOverview {...details} />}
      {isReleased && (
        <Section title={t('trips.title')}>
          <TripList
            filters={{ permitId: permit.id }}
            empty={<Text tone="neutral">{t('permit.noTrips')}</Text>}
          />
        </Section>
      )}
      {isReleased && !permit.shared && <Revisions details={details} />}
    </>
  );
}

export function PermitScreen() {
  const { t } = useTranslation('office');
  const { id, share } = useLocalSearchParams<{ id: string; share?: string }>();
  const { nameOf } = usePermitWords();
  const details = useResource(permitPath(id), permitDetailsSchema, LIVE);
  const permit = details.data?.permit;
  const isOwn = permit && !permit.shared;
  const canShare = isOwn && permit.revision > 0 && permit.status !== 'withdrawn';
  const actions = permit && (
    <>
      <Row>
        <StatusBadge permit={permit} />
      </Row>
      {isOwn && (
        <Button
          compact
          variant={canShare ? 'secondary' : 'primary'}
          icon="create-outline"
          label={t('edit')}
          onPress={() => router.push(`/office/permits/${permit.id}/edit`)}
        />
      )}
      {isOwn && permit.revision > 0 && (
        <Button
          compact
          variant={canShare ? 'primary' : 'secondary'}
          icon="share-social-outline"
          label={t('share.open')}
          onPress={() => router.setParams({ share: '1' })}
        />
      )}
    </>
  );
  return (
    <Page
      title={permit ? nameOf(permit) : t('permit.permit')}
      above={<BackLink href="/office/permits" label={t('permits.title')} />}
      actions={actions}
    >
      <UnsentEdits permitId={id} />
      <Loaded query={details}>{(data) => <Overview {...data} />}</Loaded>
      {isOwn && share && (
        <ShareDialog permit={permit} onClose={() => router.setParams({ share: undefined })} />
      )}
    </Page>
  );
}
