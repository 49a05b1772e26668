import type { Draft } from '@otn/domain';
import type { ReleaseBlocker } from '@otn/domain/release';
import { rulesDoubt } from '@otn/domain/proposing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, Section, Toggle } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useEditor, type Step } from '../hooks/use-editor';
import { useRelease } from '../hooks/use-release';
import { excerptOf } from '../services/excerpt';
import { Rehearsal } from './Rehearsal';
import { RuleReview } from './RuleReview';
import { ShortList } from './ShortList';

function stepOf(blocker: ReleaseBlocker): Step {
  if ('conditionId' in blocker) return 'conditions';
  if (blocker.code === 'unchecked') return 'check';
  if (blocker.code === 'vehicle') return 'vehicle';
  return blocker.partId ? 'route' : 'cover';
}

function Blocker({ blocker }: { blocker: ReleaseBlocker }) {
  const { t } = useTranslation(['editor', 'permit']);
  const { draft, conditions, goTo, goToPart, show } = useEditor();
  const part = draft.parts.find(({ id }) => id === blocker.partId);
  const condition =
    'conditionId' in blocker
      ? draft.conditions.find(({ id }) => id === blocker.conditionId)
      : undefined;
  const step = stepOf(blocker);
  const field = blocker.code === 'coverMissing' ? t(`permit:cover.${blocker.field}`) : undefined;
  const subject = field ?? (condition ? excerptOf(condition) : t(`steps.${step}`));
  function open() {
    goTo(step);
    if (part) goToPart(part.id);
    if ('leg' in blocker) show(part?.route.legs[blocker.leg]?.points);
    if (condition) conditions.select(condition.id);
    if (condition?.placement === 'offRoute') show([condition]);
  }
  return (
    <ListRow
      icon="alert-circle"
      tone="danger"
      title={t(`blocker.${blocker.code}`)}
      subtitle={part && draft.parts.length > 1 ? `${part.label} · ${subject}` : subject}
      onPress={open}
    />
  );
}

export function ReleaseStep() {
  const { t } = useTranslation('editor');
  const errorText = useErrorText();
  const { blockers, draft, details, session } = useEditor();
  const { id, revision, status } = details.permit;
  // The word is given for the draft as it was. Any edit, such as another PDF, takes it back.
  const [confirmed, setConfirmed] = useState<Draft>();
  const isConfirmed = confirmed === draft;
  const release = useRelease(id, session);
  const inReview = new Set(
    draft.conditions
      .filter((each) => rulesDoubt(each) === 'rulesUnconfirmed')
      .map((each) => each.id),
  );
  const listed = blockers.filter(
    (each) => each.code !== 'rules' || !inReview.has(each.conditionId),
  );

  return (
    <>
      {listed.length > 0 && (
        <Section title={t('release.blocked')}>
          <ShortList items={listed}>
            {(blocker, index) => <Blocker key={index} blocker={blocker} />}
          </ShortList>
        </Section>
      )}
      <RuleReview />
      <Rehearsal />
      <Toggle
        checkbox
        label={t('release.confirm')}
        value={isConfirmed}
        onChange={(isOn) => setConfirmed(isOn ? draft : undefined)}
      />
      {status === 'withdrawn' && <Notice tone="warning" text={t('release.withdrawn')} />}
      {revision > 0 && <Notice text={t('release.again')} />}
      {release.error && <Notice tone="danger" text={errorText(release.error)} />}
      <Button
        icon="checkmark-done"
        label={t('release.go')}
        disabled={blockers.length > 0 || !isConfirmed}
        busy={release.isPending}
        onPress={() => release.mutate()}
      />
    </>
  );
}
