import { mergeDrafts, type DraftPart } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Section, Text } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { ShortList } from './ShortList';

function Parts({ title, parts }: { title: string; parts: DraftPart[] }) {
  const { t } = useTranslation(['editor', 'permit']);
  function nameOf(part: DraftPart) {
    if (part.part === 'cover') return t(`permit:cover.${part.field}`);
    if (part.part === 'condition') return part.text;
    return part.part === 'permitDocument' ? t('conflict.pdf') : t(`steps.${part.part}`);
  }
  if (parts.length === 0) return null;
  return (
    <Section title={title}>
      <ShortList items={parts}>
        {(part, index) => (
          <Text key={index} variant="small" numberOfLines={2}>
            {nameOf(part)}
          </Text>
        )}
      </ShortList>
    </Section>
  );
}

/** It cannot be dismissed: nothing is saved until a person has seen the other's edits. */
export function ConflictDialog() {
  const { t } = useTranslation('editor');
  const { conflict, base, draft, session } = useEditor();
  if (!conflict) return null;
  const { theirs, clashes } = mergeDrafts(
    { base: base.draft, mine: draft, theirs: conflict.draft },
    'mine',
  );
  const settle = (winner: 'mine' | 'theirs', label: string) => (
    <Button
      key={winner}
      variant="soft"
      label={label}
      onPress={() => session.settleConflict(winner)}
    />
  );
  const actions =
    clashes.length > 0
      ? [settle('mine', t('conflict.mine')), settle('theirs', t('conflict.theirs'))]
      : settle('mine', t('conflict.combine'));
  return (
    <Dialog title={t('conflict.title')} actions={actions} onClose={() => {}}>
      <Parts title={t('conflict.taken')} parts={theirs} />
      <Parts title={t('conflict.both')} parts={clashes} />
    </Dialog>
  );
}
