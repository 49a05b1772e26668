import { routeLengthM, rulesOf, type ApprovedRoute } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Notice, Stack, Text } from '@/components/ui';
import { ConditionCard } from '@/features/conditions/components/ConditionCard';
import { useRuleText } from '@/features/conditions/hooks/use-rule-text';
import { useFormat } from '@/i18n';
import { revisionChanges } from '@/runtime/trip/revision-changes';

const LOOKS = {
  added: { tone: 'success', icon: 'add' },
  changed: { tone: 'warning', icon: 'swap-horizontal' },
  removed: { tone: 'neutral', icon: 'remove' },
} as const;

/** What differs between two revisions' routes and conditions. */
export function RevisionChanges({ before, after }: Record<'before' | 'after', ApprovedRoute>) {
  const { t } = useTranslation('drive');
  const { distance, place } = useFormat();
  const textOf = useRuleText();
  const { routeChanged, conditions } = revisionChanges(before, after);
  const lengths = {
    before: distance(routeLengthM(before.routePoints)),
    after: distance(routeLengthM(after.routePoints)),
  };
  return (
    <Stack>
      {routeChanged && <Notice tone="warning" text={t('changes.route', lengths)} />}
      {!routeChanged && conditions.length === 0 && <Notice text={t('changes.none')} />}
      {conditions.map(({ kind, condition, was }) => (
        <ConditionCard key={condition.id} condition={condition}>
          <Badge {...LOOKS[kind]} label={t(`changes.${kind}`)} />
          {was && (
            <Text variant="small" tone="neutral">
              {t('changes.was', {
                condition: [
                  !was.general && place(was.chainageM),
                  ...rulesOf(was).map(textOf),
                  was.text,
                ]
                  .filter(Boolean)
                  .join(' · '),
              })}
            </Text>
          )}
        </ConditionCard>
      ))}
    </Stack>
  );
}
