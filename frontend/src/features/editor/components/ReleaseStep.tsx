import type { ReleaseBlocker } from '@otn/domain/release';
import { rulesDoubt } from '@otn/domain/proposing';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, Section } from '@/components/ui';
import { useEditor, type Step } from '../hooks/use-editor';
import { excerptOf } from '../services/excerpt';
import { Rehearsal } from './Rehearsal';
import { RuleReview } from './RuleReview';
import { ShortList } from './ShortList';
import { TextAgreement } from './TextAgreement';
import { OtherAccountsEdits, UnsentEdits } from './UnsentEdits';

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
  const { blockers, draft, details, reopen } = useEditor();
  const { id, revision, status } = details.permit;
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
      <UnsentEdits permitId={id} onOpen={reopen} />
      <OtherAccountsEdits permitId={id} />
      {status === 'withdrawn' && <Notice tone="warning" text={t('release.withdrawn')} />}
      {revision > 0 && <Notice text={t('release.again')} />}
      {listed.length > 0 && (
        <Section title={t('release.blocked')}>
          <ShortList items={listed}>
            {(blocker, index) => <Blocker key={index} blocker={blocker} />}
          </ShortList>
        </Section>
      )}
      <TextAgreement />
      <RuleReview />
      <Rehearsal />
    </>
  );
}
