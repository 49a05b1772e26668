import { useTranslation } from 'react-i18next';
import { Button, Dialog, ErrorState, Fact, Notice, Row } from '@/components/ui';
import { useErrorText, useFormat } from '@/i18n';
import { useStructures } from '../hooks/use-structures';
import { chooseFile } from './FileButton';

const SHOWN_ROWS = 20;

export function StructuresDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('words');
  const format = useFormat();
  const errorText = useErrorText();
  const { count, change } = useStructures();
  const skipped = change.data?.skippedRows ?? [];
  const figure = (value?: number) => (value === undefined ? undefined : format.number(value));
  return (
    <Dialog title={t('structures.title')} text={t('structures.text')} onClose={onClose}>
      {count.error && <ErrorState error={count.error} onRetry={() => void count.refetch()} />}
      <Row gap="xl">
        <Fact label={t('structures.placed')} value={figure(count.data?.placed)} />
        <Fact label={t('structures.register')} value={figure(count.data?.register)} />
      </Row>
      {change.error && <Notice tone="danger" text={errorText(change.error)} />}
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          text={t('structures.skipped', {
            number: format.number(skipped.length),
            rows: skipped.slice(0, SHOWN_ROWS).join(', ') + (skipped[SHOWN_ROWS] ? ', …' : ''),
          })}
        />
      )}
      <Button
        icon="grid-outline"
        label={t(count.data?.register ? 'structures.replace' : 'structures.import')}
        busy={change.isPending}
        onPress={() => void chooseFile('table').then((file) => file && change.mutate(file))}
      />
      {!!count.data?.register && (
        <Button
          variant="dangerOutline"
          label={t('structures.remove')}
          onPress={() => change.mutate(null)}
        />
      )}
    </Dialog>
  );
}
