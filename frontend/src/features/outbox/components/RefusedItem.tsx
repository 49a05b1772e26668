import type { Contact, VehicleProfile } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmDialog, Fact, Notice, Row } from '@/components/ui';
import { discardEdit, retryItem, withLaterEdits } from '@/data/outbox/queue.service';
import { selectPermit } from '@/data/permits/selectors';
import { useErrorText, useFormat, type Formats } from '@/i18n';
import { AppError } from '@/lib/failure';
import { useAppSelector } from '@/store';
import type { OutboxItem } from '@/store/slices/outbox.slice';

function describe(value: string | Contact | VehicleProfile | null, format: Formats) {
  if (value === null || typeof value === 'string') return value;
  if ('phone' in value) return [value.role, value.label, value.phone].filter(Boolean).join(', ');
  const size = [value.lengthM, value.widthM, value.heightM].map((m) => format.metres(m, 2));
  const axles = value.axles.map(({ loadT, spacingToNextM }) =>
    [format.tonnes(loadT), spacingToNextM && format.metres(spacingToNextM, 2)]
      .filter(Boolean)
      .join(' – '),
  );
  return `${size.join(' × ')}, ${format.tonnes(value.totalWeightT)}\n${axles.join(' – ')}`;
}

function contentOf(item: OutboxItem, format: Formats) {
  if (item.kind === 'trip') return format.dateTime(item.record.startedAt);
  if (item.kind === 'addDocument') return item.document.fileName;
  return item.kind === 'removeDocument' ? item.fileName : describe(item.value, format);
}

/** Stays until the user decides: nothing that the server refused vanishes by itself. */
export function RefusedItem({ item }: { item: OutboxItem }) {
  const { t } = useTranslation('offline');
  const format = useFormat();
  const errorText = useErrorText();
  const title = useAppSelector((state) => selectPermit(state, item.permitId)?.title);
  const latest = useAppSelector((state) => withLaterEdits(item, state.outbox.edits).at(-1));
  const [isAsking, setAsking] = useState(false);
  const { code, current } = item.refusal!;
  const isConflict = code === 'conflict';
  return (
    <Card>
      <Notice
        tone="warning"
        title={[t(`outbox.kind.${item.kind}`), title].filter(Boolean).join(' · ')}
        text={
          isConflict
            ? t('outbox.conflict')
            : t('outbox.refused', { reason: errorText(new AppError(code)) })
        }
      />
      <Fact label={t('outbox.yours')} value={contentOf(latest ?? item, format)} />
      {isConflict && (
        <Fact
          label={t('outbox.theirs')}
          value={describe(current as Parameters<typeof describe>[0], format)}
        />
      )}
      <Row wrap>
        <Button
          compact
          variant="soft"
          label={t(isConflict ? 'outbox.keepMine' : 'outbox.sendAgain')}
          onPress={() => retryItem(item.id)}
        />
        <Button
          compact
          variant="secondary"
          label={t(isConflict ? 'outbox.takeTheirs' : 'outbox.discard')}
          onPress={() => setAsking(true)}
        />
      </Row>
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('outbox.discardTitle')}
          text={t('outbox.discardText')}
          confirmLabel={t('outbox.discard')}
          onConfirm={() => discardEdit(item.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
