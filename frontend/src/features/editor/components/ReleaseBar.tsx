import type { Draft } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Stack, Toggle } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { makeStyles } from '@/theme';
import { useEditor } from '../hooks/use-editor';
import { useRelease } from '../hooks/use-release';
import { useUnsentDrafts } from '../hooks/use-unsent-drafts';

/** The release itself, which stays in view under however long a list of findings. */
export function ReleaseBar() {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const errorText = useErrorText();
  const { blockers, draft, details, session } = useEditor();
  const { id } = details.permit;
  // The word is given for the draft as it was. Any edit, such as another PDF, takes it back.
  const [confirmed, setConfirmed] = useState<Draft>();
  const isConfirmed = confirmed === draft;
  const release = useRelease(id, session);
  const unsent = useUnsentDrafts(id).all;
  return (
    <Stack gap="sm" style={styles.bar}>
      {release.error && <Notice tone="danger" text={errorText(release.error)} />}
      <Toggle
        checkbox
        label={t('release.confirm')}
        value={isConfirmed}
        onChange={(isOn) => setConfirmed(isOn ? draft : undefined)}
      />
      <Button
        icon="checkmark-done"
        label={t('release.go')}
        disabled={blockers.length > 0 || unsent.length > 0 || !isConfirmed}
        busy={release.isPending}
        onPress={() => release.mutate()}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
