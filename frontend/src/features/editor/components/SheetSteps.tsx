import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Section } from '@/components/ui';
import { ContactList } from '@/features/contacts/components/ContactList';
import { CoverSheetForm } from '@/features/cover-sheet/components/CoverSheetForm';
import { DocumentList } from '@/features/documents/components/DocumentList';
import { VehicleForm } from '@/features/vehicle/components/VehicleForm';
import { useEditor } from '../hooks/use-editor';
import { SavedVehicles } from './SavedVehicles';

export function CoverStep() {
  const { draft, session } = useEditor();
  return (
    <CoverSheetForm
      value={draft.cover}
      onChange={(cover, field) => session.edit((last) => ({ ...last, cover }), `cover.${field}`)}
    />
  );
}

/** Offered only for a vehicle that is still blank, and only from parts that are as loaded as this one. */
function CopyVehicle() {
  const { t } = useTranslation('editor');
  const { draft, part, editPart } = useEditor();
  const sources = draft.parts.filter(
    ({ loaded, vehicle }) => loaded === part.loaded && vehicle.axles.length > 0,
  );
  if (part.vehicle.axles.length > 0 || sources.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {sources.map(({ id, label, vehicle }) => (
        <Button
          key={id}
          compact
          variant="soft"
          icon="copy-outline"
          label={t('parts.copyVehicle', { label })}
          onPress={() => editPart((last) => ({ ...last, vehicle }))}
        />
      ))}
    </Row>
  );
}

export function VehicleStep() {
  const { part, editPart } = useEditor();
  return (
    <>
      <SavedVehicles />
      <CopyVehicle />
      <VehicleForm
        asApproved
        value={part.vehicle}
        onChange={(vehicle, field) =>
          editPart((last) => ({ ...last, vehicle }), `${part.id} vehicle.${field}`)
        }
        strict={part.vehicle.axles.length > 0}
      />
    </>
  );
}

export function ExtrasStep() {
  const { t } = useTranslation('editor');
  const { details } = useEditor();
  return (
    <>
      <Notice text={t('extras.atOnce')} />
      <Section title={t('extras.contacts')}>
        <ContactList details={details} />
      </Section>
      <Section title={t('extras.documents')}>
        <DocumentList details={details} />
      </Section>
    </>
  );
}
