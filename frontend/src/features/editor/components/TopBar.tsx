import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, Choice, IconButton, Row, Stack, Text } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { makeStyles } from '@/theme';
import { useEditor } from '../hooks/use-editor';
import { leavingForm } from '../services/refused-entry';

function SaveState() {
  const { t } = useTranslation('editor');
  const errorText = useErrorText();
  const { draft, base, saveError, conflict } = useEditor();
  if (saveError)
    return (
      <Badge tone="danger" icon="warning" label={`${t('save.failed')} ${errorText(saveError)}`} />
    );
  if (conflict && draft !== base.draft)
    return <Badge tone="warning" icon="warning" label={t('save.failed')} />;
  if (draft !== base.draft) return <Badge icon="sync" label={t('save.saving')} />;
  return <Badge tone="success" icon="checkmark" label={t('save.saved')} />;
}

export function TopBar() {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const { draft, details, session, past, future, steps, step, goTo } = useEditor();
  return (
    <Row wrap gap="sm" style={styles.bar}>
      <IconButton
        raised
        icon="chevron-back"
        label={t('common:back')}
        onPress={leavingForm(() => router.navigate(`/office/permits/${details.permit.id}`))}
      />
      <Stack grow gap="xs" style={styles.title}>
        <Text variant="strong" role="heading" aria-level={1} numberOfLines={1}>
          {draft.cover.title || t('common:untitled')}
        </Text>
        <Row role="status">
          <SaveState />
        </Row>
      </Stack>
      <IconButton
        icon="arrow-undo"
        label={t('undo')}
        disabled={past.length === 0}
        onPress={session.undo}
      />
      <IconButton
        icon="arrow-redo"
        label={t('redo')}
        disabled={future.length === 0}
        onPress={session.redo}
      />
      <Stack style={styles.steps}>
        <Choice
          label={t('steps.title')}
          options={steps.map((value) => ({ value, label: t(`steps.${value}`) }))}
          value={step}
          onChange={goTo}
        />
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    padding: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  title: { minWidth: 160 },
  steps: { maxWidth: '100%' },
}));
