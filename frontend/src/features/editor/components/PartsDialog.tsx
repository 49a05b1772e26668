import { isOnlyFor, LIMITS, type DraftPart } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Choice,
  ConfirmDialog,
  Dialog,
  IconButton,
  Row,
  Stack,
  TextField,
} from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { usePartEditing } from '../hooks/use-part-editing';

function PartFields({ part, onRemove }: { part: DraftPart; onRemove: () => void }) {
  const { t } = useTranslation(['editor', 'common']);
  const { draft, blockers } = useEditor();
  const { set, move } = usePartEditing();
  const { id } = part;
  const index = draft.parts.indexOf(part);
  const isLabelWrong = blockers.some(({ code, partId }) => code === 'partLabel' && partId === id);
  return (
    <Card testID="draft-part">
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <TextField
          label={t('parts.label')}
          value={part.label}
          maxLength={LIMITS.partLabelChars}
          error={isLabelWrong ? t('blocker.partLabel') : undefined}
          onChangeText={(label) => set(id, 'label', label)}
          style={{ width: 120 }}
        />
        <TextField
          label={t('parts.name')}
          value={part.name}
          maxLength={LIMITS.lineChars}
          onChangeText={(name) => set(id, 'name', name)}
          style={{ flex: 1, minWidth: 160 }}
        />
      </Row>
      <Row wrap gap="sm">
        <Stack grow style={{ minWidth: 220 }}>
          <Choice
            label={t('common:part.title')}
            options={[
              { value: 'loaded', label: t('common:part.loaded'), icon: 'cube' },
              { value: 'empty', label: t('common:part.empty'), icon: 'cube-outline' },
            ]}
            value={part.loaded ? 'loaded' : 'empty'}
            onChange={(run) => set(id, 'loaded', run === 'loaded')}
          />
        </Stack>
        <IconButton
          icon="arrow-up"
          label={t('parts.up')}
          disabled={index === 0}
          onPress={() => move(id, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('parts.down')}
          disabled={index === draft.parts.length - 1}
          onPress={() => move(id, index + 1)}
        />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('parts.remove')}
          disabled={draft.parts.length === 1}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

export function PartsDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['editor', 'common']);
  const { draft } = useEditor();
  const { add, remove } = usePartEditing();
  const [doomed, setDoomed] = useState<DraftPart>();

  if (doomed) {
    const lost = draft.conditions.filter((condition) => isOnlyFor(condition, doomed.id));
    return (
      <ConfirmDialog
        destructive
        title={t('parts.removeTitle', { label: doomed.label })}
        text={t('parts.removeText', { number: lost.length })}
        confirmLabel={t('parts.remove')}
        onConfirm={() => {
          remove(doomed.id);
          setDoomed(undefined);
        }}
        onClose={() => setDoomed(undefined)}
      />
    );
  }
  const actions = (
    <Row wrap>
      <Button
        variant="secondary"
        icon="add"
        label={t('parts.add')}
        disabled={draft.parts.length >= LIMITS.parts}
        onPress={add}
        style={{ flexGrow: 1 }}
      />
      <Button label={t('condition.done')} onPress={onClose} style={{ flexGrow: 1 }} />
    </Row>
  );
  return (
    <Dialog
      wide
      title={t('parts.title')}
      text={t('parts.help')}
      actions={actions}
      onClose={onClose}
    >
      {draft.parts.map((part) => (
        <PartFields key={part.id} part={part} onRemove={() => setDoomed(part)} />
      ))}
    </Dialog>
  );
}
