import { prepareRoute, rehearse } from '@otn/guidance';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { Button, Notice, Section } from '@/components/ui';
import { Simulation } from '@/features/simulation/components/Simulation';
import { useFormat } from '@/i18n';
import { currentWording } from '@/runtime/speech/current-wording';
import { useEditor } from '../hooks/use-editor';
import { excerptOf } from '../services/excerpt';
import { ShortList } from './ShortList';

/** For a part that has a route. */
export function Rehearsal() {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { points, released, conditions, part } = useEditor();
  const [isPlaying, setPlaying] = useState(false);
  const plan = useMemo(() => ({ routePoints: points, conditions: released }), [points, released]);
  const findings = useMemo(() => rehearse(prepareRoute(plan), currentWording().speakingMs), [plan]);
  const stop = () => setPlaying(false);
  return (
    <Section title={t('rehearsal.title')}>
      {findings.length === 0 && <Notice tone="success" text={t('rehearsal.fine')} />}
      <ShortList items={findings}>
        {({ conditionId, overrunM, triggerBeforeM }) => {
          const condition = released.find(({ id }) => id === conditionId)!;
          return (
            <Notice
              key={conditionId}
              tone="warning"
              title={excerptOf(condition)}
              text={t(triggerBeforeM === null ? 'rehearsal.noRoom' : 'rehearsal.overrun', {
                distance: format.metres(overrunM),
              })}
            >
              {/* A text that is late only through the one before it has no lead to change. */}
              {triggerBeforeM !== null && triggerBeforeM !== condition.triggerBeforeM && (
                <Button
                  compact
                  variant="secondary"
                  label={t('rehearsal.lengthen', { distance: format.metres(triggerBeforeM) })}
                  onPress={() =>
                    conditions.update(conditionId, (last) => ({ ...last, triggerBeforeM }))
                  }
                />
              )}
            </Notice>
          );
        }}
      </ShortList>
      <Button
        compact
        variant="secondary"
        icon="play"
        label={t('rehearsal.listen')}
        onPress={() => setPlaying(true)}
      />
      {isPlaying && (
        <Modal aria-label={t('rehearsal.listen')} onRequestClose={stop}>
          <Simulation plan={plan} vehicleLengthM={part.vehicle.lengthM} onClose={stop} />
        </Modal>
      )}
    </Section>
  );
}
