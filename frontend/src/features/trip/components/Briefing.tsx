import type { Condition } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Section, Text } from '@/components/ui';
import { ConditionCard } from '@/features/conditions/components/ConditionCard';
import { useReadAloud } from '@/features/voice/hooks/use-read-aloud';
import { currentWording } from '@/runtime/speech/current-wording';

interface BriefingProps {
  conditions: Condition[];
  heardIds: string[];
  onHeard: (conditionId: string) => void;
}

/** The general conditions, which hold for the whole trip. */
export function Briefing({ conditions, heardIds, onHeard }: BriefingProps) {
  const { t } = useTranslation(['drive', 'conditions']);
  const { playingId, play, stop } = useReadAloud((id, delivery) => {
    if (delivery === 'spoken') onHeard(id);
  });
  const readAll = () =>
    play(conditions.map((c) => ({ id: c.id, phrases: currentWording().announcement(c) })));
  return (
    <Section title={t('briefing.title')}>
      <Text variant="small" tone="neutral">
        {t('briefing.text')}
      </Text>
      <Button
        variant="soft"
        icon={playingId ? 'stop' : 'play'}
        label={t(playingId ? 'conditions:stop' : 'briefing.play')}
        onPress={playingId ? stop : readAll}
      />
      {conditions.map((condition) => (
        <ConditionCard key={condition.id} condition={condition}>
          {heardIds.includes(condition.id) && (
            <Badge tone="success" icon="checkmark" label={t('conditions:spoken')} />
          )}
        </ConditionCard>
      ))}
    </Section>
  );
}
