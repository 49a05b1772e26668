import type { Permit } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, ErrorState, Loading, Notice } from '@/components/ui';
import { dropOlderRevisions, selectOfflineCopy } from '@/data/offline';
import { useApprovedRoute } from '@/features/permits';
import { RevisionChanges } from '@/features/trip/components/RevisionChanges';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';

/** Stays until the driver has seen how the permit differs from the revision that they knew. */
export function RevisionNotice({ permit }: { permit: Permit }) {
  const { t } = useTranslation('permit');
  const [isOpen, setOpen] = useState(false);
  const known = useAppSelector((state) => state.offline.copies[permit.id]?.at(-1)?.revision);
  // A running trip offers the new revision itself, at standstill.
  const isDriving = useAppSelector((state) => selectRunningTrip(state)?.permitId === permit.id);
  if (known === undefined || known >= permit.revision || isDriving) return null;

  return (
    <Notice
      tone="warning"
      title={t('revision.title')}
      text={t('revision.text', { known, newest: permit.revision })}
    >
      <Button
        compact
        variant="secondary"
        label={t('revision.show')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <Changes permit={permit} known={known} onClose={() => setOpen(false)} />}
    </Notice>
  );
}

function Changes({
  permit,
  known,
  onClose,
}: {
  permit: Permit;
  known: number;
  onClose: () => void;
}) {
  const { t } = useTranslation(['permit', 'common']);
  const before = useApprovedRoute(permit.id, known);
  const after = useApprovedRoute(permit.id, permit.revision);
  const error = before.error ?? after.error;
  const hasNewest = useAppSelector(
    (state) => !!selectOfflineCopy(state, permit.id, permit.revision),
  );

  function acknowledge() {
    onClose();
    if (hasNewest) void dropOlderRevisions(permit.id);
  }

  return (
    <ConfirmDialog
      wide
      title={t('revision.title')}
      confirmLabel={t('revision.seen')}
      cancelLabel={t('common:close')}
      onConfirm={acknowledge}
      onClose={onClose}
    >
      {before.data && after.data ? (
        <RevisionChanges before={before.data} after={after.data} />
      ) : error ? (
        <ErrorState error={error} onRetry={after.refetch} />
      ) : (
        <Loading />
      )}
    </ConfirmDialog>
  );
}
