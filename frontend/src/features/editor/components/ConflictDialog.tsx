import { mergeDrafts, type Draft, type DraftPiece } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Section, Stack, Text } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { usePieceWords } from '../hooks/use-piece-words';
import { ShortList } from './ShortList';

function Pieces({
  title,
  pieces,
  outcomes,
}: {
  title: string;
  pieces: DraftPiece[];
  /** The drafts whose values are shown. */
  outcomes: [side: 'myValue' | 'theirValue', Draft][];
}) {
  const { t } = useTranslation('editor');
  const { nameOf, valueIn } = usePieceWords();
  if (pieces.length === 0) return null;
  return (
    <Section title={title}>
      <ShortList items={pieces}>
        {(piece, index) => (
          <Stack key={index} gap="xs">
            <Text variant="smallStrong" numberOfLines={2}>
              {nameOf(piece)}
            </Text>
            {outcomes.map(([side, draft]) => (
              <Text key={side} variant="small" selectable>
                {t(`conflict.${side}`, { value: valueIn(draft, piece) || '–' })}
              </Text>
            ))}
          </Stack>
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
  const versions = { base: base.draft, mine: draft, theirs: conflict.draft };
  const { theirs, clashes, draft: myValue } = mergeDrafts(versions, 'mine');
  const theirValue = mergeDrafts(versions, 'theirs').draft;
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
      <Pieces title={t('conflict.taken')} pieces={theirs} outcomes={[['theirValue', theirValue]]} />
      <Pieces
        title={t('conflict.both')}
        pieces={clashes}
        outcomes={[
          ['myValue', myValue],
          ['theirValue', theirValue],
        ]}
      />
    </Dialog>
  );
}
