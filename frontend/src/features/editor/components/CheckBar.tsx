import { placedCount } from '@otn/domain/checking';
import { useHotkeys } from 'react-hotkeys-hook';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { makeStyles } from '@/theme';
import { useEditor } from '../hooks/use-editor';
import { useShownCheck } from '../hooks/use-shown-check';

const CONTROLS = 'button, a, [role=button], [role=radio], [role=checkbox], [role=switch]';
const SCROLLED = '[role=document], .maplibregl-map';

/** A key that is held down must not confirm a whole permit unseen. */
const isFor = (others: string) => (event: KeyboardEvent) =>
  event.repeat ||
  !!document.querySelector('[aria-modal=true]') ||
  (event.target instanceof Element && !!event.target.closest(others));

/** The counts and the main action, which stay in one place from item to item. */
export function CheckBar() {
  const { t } = useTranslation('checking');
  const styles = useStyles();
  const { draft, checking, goTo } = useEditor();
  const { checks, current, openCount, obstacle, move } = checking;
  const checked = t('checked', { number: checks.length - openCount, of: checks.length });
  const { placed, of } = placedCount(draft);
  const act = current ? checking.confirm : () => goTo('release');
  useShownCheck();
  useHotkeys('enter', act, { ignoreEventWhen: isFor(CONTROLS), preventDefault: true });
  useHotkeys('down', () => move(1), { ignoreEventWhen: isFor(SCROLLED), preventDefault: true });
  useHotkeys('up', () => move(-1), { ignoreEventWhen: isFor(SCROLLED), preventDefault: true });

  const isRemoval = current?.change === 'removed' && !current.done;
  const kind = current?.kind === 'leftover' || current?.kind === 'contact' ? current.kind : 'read';
  return (
    <Stack gap="sm" style={styles.bar} testID="check-bar">
      <Row wrap role="status" style={styles.counts}>
        <Text variant="smallStrong">{checked}</Text>
        <Text variant="smallStrong" tone={placed < of ? 'danger' : 'success'}>
          {t('placed', { number: placed, of })}
        </Text>
      </Row>
      <ProgressBar share={1 - openCount / checks.length} label={checked} />
      <Row gap="xs">
        <IconButton icon="chevron-up" label={t('previous')} onPress={() => move(-1)} />
        <IconButton icon="chevron-down" label={t('next')} onPress={() => move(1)} />
        <Button
          compact
          icon={current ? 'return-down-back' : 'arrow-forward'}
          label={current ? t(`confirm.${isRemoval ? 'removed' : kind}`) : t('toRelease')}
          disabled={!!obstacle}
          style={styles.main}
          onPress={act}
        />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  counts: { justifyContent: 'space-between' },
  main: { flex: 1 },
}));
