import { mergeDrafts, type DraftPiece } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Section, Text } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { ShortList } from './ShortList';

function Pieces({ title, pieces }: { title: string; pieces: DraftPiece[] }) {
  const { t } = useTranslation(['editor', 'permit', 'common']);
  const hasParts = useEditor().draft.parts.length > 1;
  function nameOf(piece: DraftPiece) {
    if (piece.piece === 'cover') return t(`permit:cover.${piece.field}`);
    if (piece.piece === 'condition') return piece.text;
    if (!('label' in piece))
      return t(piece.piece === 'partOrder' ? 'conflict.partOrder' : 'conflict.pdf');
    const part = `${t('common:part.title')} ${piece.label}`;
    if (piece.piece === 'part') return part;
    return hasParts ? `${part}: ${t(`steps.${piece.piece}`)}` : t(`steps.${piece.piece}`);
  }
  if (pieces.length === 0) return null;
  return (
    <Section title={title}>
      <ShortList items={pieces}>
        {(piece, index) => (
          <Text key={index} variant="small" numberOfLines={2}>
            {nameOf(piece)}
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
      <Pieces title={t('conflict.taken')} pieces={theirs} />
      <Pieces title={t('conflict.both')} pieces={clashes} />
    </Dialog>
  );
}
