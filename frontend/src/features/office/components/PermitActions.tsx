import { canBeArchived, formatPermitId, type Permit } from '@otn/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Stack } from '@/components/ui';
import { archivePermit, deletePermit, duplicatePermit, withdrawPermit } from '../api/office.api';
import { useChange } from '../hooks/use-office-data';
import { ChangeDialog } from './ChangeDialog';
import { DownloadButton } from './DownloadButton';
import { ErrorNotice } from './Loaded';

/** What is done to a permit less often than editing and sharing it. */
export function PermitActions({ permit }: { permit: Permit }) {
  const { t } = useTranslation('office');
  const { id, revision, shared, status } = permit;
  const [isAsking, setAsking] = useState(false);
  const duplicating = useChange(duplicatePermit, (copy) =>
    router.push(`/office/permits/${copy.id}/edit`),
  );
  const archiving = useChange(() => archivePermit(id, !permit.archived));
  const name = permit.number || formatPermitId(id);
  const ending = revision > 0 ? 'withdraw' : 'delete';
  return (
    <Stack>
      <Row wrap gap="sm">
        {revision > 0 && (
          <>
            <DownloadButton
              icon="print-outline"
              label={t('permit.handout')}
              path={`/permits/${id}/handout.pdf`}
              fileName={`${name}.pdf`}
            />
            <DownloadButton
              label={t('permit.gpx')}
              path={`/permits/${id}/route.gpx`}
              fileName={`${name}.gpx`}
            />
          </>
        )}
        {!shared && (
          <Button
            compact
            variant="secondary"
            icon="copy-outline"
            label={t('permit.duplicate')}
            busy={duplicating.isPending}
            onPress={() => duplicating.mutate(id)}
          />
        )}
        {!shared && (permit.archived || canBeArchived(permit)) && (
          <Button
            compact
            variant="secondary"
            icon="archive-outline"
            label={t(permit.archived ? 'permit.unarchive' : 'permit.archive')}
            busy={archiving.isPending}
            onPress={() => archiving.mutate()}
          />
        )}
        {!shared && status !== 'withdrawn' && (
          <Button
            compact
            variant="dangerOutline"
            label={t(`permit.${ending}`)}
            onPress={() => setAsking(true)}
            style={{ marginLeft: 'auto' }}
          />
        )}
      </Row>
      <ErrorNotice error={duplicating.error ?? archiving.error} />
      {isAsking && (
        <ChangeDialog<unknown>
          title={t(`permit.${ending}Title`)}
          text={t(`permit.${ending}Text`)}
          confirmLabel={t(`permit.${ending}`)}
          change={() => (revision > 0 ? withdrawPermit(id) : deletePermit(id))}
          onDone={revision > 0 ? undefined : () => router.replace('/office/permits')}
          onClose={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}
