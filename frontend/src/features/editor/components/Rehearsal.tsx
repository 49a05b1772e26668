import { measureDraft, partDrafts, type PartDraft } from '@otn/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { Button, ErrorState, ListRow, Loading, Notice, Section } from '@/components/ui';
import { Simulation } from '@/features/simulation/components/Simulation';
import { useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';
import { useRehearsal } from '../hooks/use-rehearsal';
import { excerptOf } from '../services/excerpt';
import { RouteQuirks } from './RouteQuirks';
import { ShortList } from './ShortList';

function PartRehearsal({ part, isNamed }: { part: PartDraft; isNamed: boolean }) {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { conditions, goTo, goToPart } = useEditor();
  const { plan, findings, error, retry } = useRehearsal(part);
  const [isPlaying, setPlaying] = useState(false);
  const stop = () => setPlaying(false);
  function open(conditionId: string) {
    goTo('conditions');
    goToPart(part.id);
    conditions.select(conditionId);
  }
  return (
    <Section title={isNamed ? `${t('rehearsal.title')} · ${part.label}` : t('rehearsal.title')}>
      {!findings && (error ? <ErrorState error={error} onRetry={retry} /> : <Loading />)}
      {findings?.length === 0 && <Notice tone="success" text={t('rehearsal.fine')} />}
      {!!findings?.length && (
        <>
          <Notice tone="warning" text={t('rehearsal.late')} />
          <ShortList items={findings}>
            {({ conditionId, overrunM }) => (
              <ListRow
                key={conditionId}
                icon="timer-outline"
                tone="warning"
                title={t('rehearsal.overrun', { distance: format.metres(overrunM) })}
                subtitle={excerptOf(plan.conditions.find(({ id }) => id === conditionId)!)}
                onPress={() => open(conditionId)}
              />
            )}
          </ShortList>
        </>
      )}
      <Button
        compact
        variant="secondary"
        icon="play"
        label={t('rehearsal.listen')}
        onPress={() => setPlaying(true)}
      />
      <RouteQuirks part={part} points={plan.routePoints} />
      {isPlaying && (
        <Modal aria-label={t('rehearsal.listen')} onRequestClose={stop}>
          <Simulation plan={plan} vehicleLengthM={part.vehicle.lengthM} onClose={stop} />
        </Modal>
      )}
    </Section>
  );
}

/** What a driver would meet on each part that has a route. */
export function Rehearsal() {
  const { draft } = useEditor();
  const parts = useMemo(() => partDrafts(draft), [draft]);
  return parts
    .filter(({ route }) => measureDraft(route).length > 1)
    .map((part) => <PartRehearsal key={part.id} part={part} isNamed={parts.length > 1} />);
}
