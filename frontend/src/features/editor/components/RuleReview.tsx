import type { DraftCondition } from '@otn/domain';
import { confirmRules, rulesDoubt, withProposal } from '@otn/domain/proposing';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Section, Text } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { ConditionLine } from './ConditionLine';

/** One press confirms no more than a person can have looked at. */
const AT_ONCE = 20;

/** Rules that are just as they were proposed, beside their words, to confirm several at once. */
export function RuleReview() {
  const { t } = useTranslation('ruleEditor');
  const { draft, session, conditions, goTo, goToPart } = useEditor();
  const open = draft.conditions.filter((each) => rulesDoubt(each) === 'rulesUnconfirmed');
  const shown = open.slice(0, AT_ONCE);
  const older = draft.conditions.filter(({ rules }) => !rules);

  function change(which: DraftCondition[], recipe: (each: DraftCondition) => DraftCondition) {
    const chosen = new Set(which);
    session.edit((last) => ({
      ...last,
      conditions: last.conditions.map((each) => (chosen.has(each) ? recipe(each) : each)),
    }));
  }
  function edit({ id, partIds }: DraftCondition) {
    goTo('conditions');
    if (partIds?.[0]) goToPart(partIds[0]);
    conditions.select(id);
  }

  return (
    <>
      {older.length > 0 && (
        <Notice text={t('older', { number: older.length })}>
          <Button
            compact
            variant="secondary"
            label={t('propose')}
            onPress={() => change(older, withProposal)}
          />
        </Notice>
      )}
      {open.length > 0 && (
        <Section title={`${t('review')} (${open.length})`}>
          <Text variant="small" tone="neutral">
            {t('reviewHelp')}
          </Text>
          {shown.map((each) => (
            <ConditionLine key={each.id} whole condition={each} onPress={() => edit(each)} />
          ))}
          <Button
            icon="checkmark"
            label={t('confirmShown')}
            onPress={() => change(shown, confirmRules)}
          />
        </Section>
      )}
    </>
  );
}
