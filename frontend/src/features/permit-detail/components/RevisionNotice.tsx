import type { PartHead, Permit } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, ErrorState, Loading, Notice, Section } from '@/components/ui';
import { dropOlderRevisions, selectOfflineCopy } from '@/data/offline';
import { useApprovedRoute, usePartWords } from '@/features/permits';
import { RevisionChanges } from '@/features/trip/components/RevisionChanges';
import { VehicleChanges } from '@/features/trip/components/VehicleChanges';
import { useRevisedVehicle } from '@/features/trip/hooks/use-revised-vehicle';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { useShownPermit } from '../hooks/use-shown-permit';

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

function RouteChanges({ part, known }: { part: PartHead; known: number }) {
  const { permit } = useShownPermit();
  const before = useApprovedRoute(permit.id, part.id, known);
  const after = useApprovedRoute(permit.id, part.id, permit.revision);
  const vehicles = useRevisedVehicle(permit.id, part.id, known);
  const error = before.error ?? after.error;
  if (before.data && after.data) {
    return (
      <>
        <VehicleChanges {...vehicles} />
        <RevisionChanges before={before.data} after={after.data} />
      </>
    );
  }
  return error ? <ErrorState error={error} onRetry={after.refetch} /> : <Loading />;
}

function PartChanges({ known }: { known: number }) {
  const { t } = useTranslation('permit');
  const { titleOf } = usePartWords();
  const { permit, parts } = useShownPermit();
  const former = useAppSelector((state) => selectOfflineCopy(state, permit.id, known)?.parts) ?? [];
  const isIn = (list: PartHead[], part: PartHead) => list.some(({ id }) => id === part.id);
  const all = [...parts, ...former.filter((part) => !isIn(parts, part))];
  if (all.length === 1) return <RouteChanges part={all[0]!} known={known} />;
  return all.map((part) => (
    <Section key={part.id} title={titleOf(part)}>
      {isIn(parts, part) && isIn(former, part) ? (
        <RouteChanges part={part} known={known} />
      ) : (
        <Notice tone="warning" text={t(isIn(parts, part) ? 'parts.added' : 'parts.removed')} />
      )}
    </Section>
  ));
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
      <PartChanges known={known} />
    </ConfirmDialog>
  );
}
