import type { GuidanceView } from '@otn/guidance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { ConditionCard } from '@/features/conditions/components/ConditionCard';
import { isStanding } from '../standstill';

/** The cards cut a long text short. At standstill, this opens all that they show in full. */
export function WholeText({ view }: { view: GuidanceView }) {
  const { t } = useTranslation('drive');
  const [isOpen, setOpen] = useState(false);
  const conditions = [...view.inForce, view.next, view.afterNext].flatMap(
    (shown) => shown?.condition ?? [],
  );
  const isOffered = isStanding(view) && conditions.length > 0;
  // Driving on takes the dialog off the screen without a touch.
  if (isOpen && !isOffered) setOpen(false);
  if (!isOffered) return null;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="reader-outline"
        label={t('wholeText.open')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog wide title={t('wholeText.title')} onClose={() => setOpen(false)}>
          {conditions.map((condition) => (
            <ConditionCard key={condition.id} condition={condition} />
          ))}
        </Dialog>
      )}
    </>
  );
}
