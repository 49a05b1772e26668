import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choice, IconButton, Row, Stack, Text } from '@/components/ui';
import { usePartTitle } from '@/i18n/part-title';
import { makeStyles } from '@/theme';
import { useEditor } from '../hooks/use-editor';
import { usePartEditing } from '../hooks/use-part-editing';
import { PartsDialog } from './PartsDialog';

/** Chooses the part that is edited. With one part it only offers another, beside the route. */
export function PartBar() {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const titleOf = usePartTitle();
  const { draft, part, step, goToPart } = useEditor();
  const { add } = usePartEditing();
  const [isOpen, setOpen] = useState(false);
  function addSecond() {
    add();
    setOpen(true);
  }
  return (
    <>
      {draft.parts.length > 1 ? (
        <Stack gap="xs" style={styles.bar} testID="part-bar">
          <Row gap="sm">
            <Stack grow>
              <Choice
                label={t('common:part.title')}
                options={draft.parts.map(({ id, label, loaded }) => ({
                  value: id,
                  label: label || '?',
                  icon: loaded ? 'cube' : 'cube-outline',
                }))}
                value={part.id}
                onChange={goToPart}
              />
            </Stack>
            <IconButton
              icon="create-outline"
              label={t('parts.edit')}
              onPress={() => setOpen(true)}
            />
          </Row>
          <Text variant="smallStrong" numberOfLines={1}>
            {titleOf(part)}
          </Text>
        </Stack>
      ) : (
        step === 'route' && (
          <Button compact variant="plain" icon="add" label={t('parts.add')} onPress={addSecond} />
        )
      )}
      {isOpen && <PartsDialog onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
