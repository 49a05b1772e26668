import { approvedVehicleSchema, withSavedVehicle, type SavedVehicle } from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { SavedVehiclesDialog } from './SavedVehiclesDialog';
import { SaveVehicleDialog } from './SaveVehicleDialog';

/** Fills the part's vehicle in from one that the company has saved, and saves this one. */
export function SavedVehicles() {
  const { t } = useTranslation('vehicle');
  const { part, session } = useEditor();
  const [dialog, setDialog] = useState<'use' | 'save'>();
  const [note, setNote] = useState<{ about: object; tone: 'success' | 'warning'; text: string }>();
  const { data: vehicle } = approvedVehicleSchema.safeParse(part.vehicle);
  const close = () => setDialog(undefined);

  function fillIn(saved: SavedVehicle) {
    session.edit((draft) => withSavedVehicle(draft, part.id, saved.vehicle, randomUUID()));
    setNote({ about: saved.vehicle, tone: 'warning', text: t('fleet.used', { name: saved.name }) });
    close();
  }
  const tell = (tone: 'success' | 'warning', text: string) =>
    setNote({ about: part.vehicle, tone, text });

  return (
    <>
      <Row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          icon="bookmarks-outline"
          label={t('fleet.title')}
          onPress={() => setDialog('use')}
        />
        <Button
          compact
          variant="secondary"
          icon="bookmark-outline"
          label={t('fleet.save')}
          onPress={() => (vehicle ? setDialog('save') : tell('warning', t('fleet.incomplete')))}
        />
      </Row>
      {note?.about === part.vehicle && <Notice tone={note.tone} text={note.text} />}
      {dialog === 'use' && (
        <SavedVehiclesDialog entered={part.vehicle} onUse={fillIn} onClose={close} />
      )}
      {dialog === 'save' && vehicle && (
        <SaveVehicleDialog
          vehicle={vehicle}
          onSaved={() => {
            tell('success', t('fleet.done'));
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
