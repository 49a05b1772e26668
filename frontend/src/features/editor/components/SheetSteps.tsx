import { withPartDraft, partDraft, type Draft } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Section } from '@/components/ui';
import { ContactList } from '@/features/contacts/components/ContactList';
import { CoverSheetForm } from '@/features/cover-sheet/components/CoverSheetForm';
import { DocumentList } from '@/features/documents/components/DocumentList';
import { VehicleForm } from '@/features/vehicle/components/VehicleForm';
import { useEditor } from '../hooks/use-editor';

type Sheet = 'cover' | 'vehicle';

/** Typing in a field that a machine filled counts as having checked it. */
function useSheet<Value>(name: Sheet, value: Value, put: (draft: Draft, value: Value) => Draft) {
  const { draft, part, session } = useEditor();
  function onChange(next: Value, field: string) {
    const path = `${name}.${field}`;
    session.edit(
      (last) => ({ ...put(last, next), unchecked: last.unchecked.filter((each) => each !== path) }),
      `${part.id} ${path}`,
    );
  }
  return { value, unchecked: draft.unchecked, onChange };
}

function ConfirmReading({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation('editor');
  const { draft, session } = useEditor();
  const others = draft.unchecked.filter((path) => !path.startsWith(`${sheet}.`));
  if (others.length === draft.unchecked.length) return null;
  return (
    <Notice tone="warning" text={t('reading.text')}>
      <Button
        compact
        variant="secondary"
        icon="checkmark"
        label={t('reading.confirm')}
        onPress={() => session.edit((last) => ({ ...last, unchecked: others }))}
      />
    </Notice>
  );
}

export function CoverStep() {
  const sheet = useSheet('cover', useEditor().draft.cover, (draft, cover) => ({ ...draft, cover }));
  return (
    <>
      <ConfirmReading sheet="cover" />
      <CoverSheetForm {...sheet} />
    </>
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
  const { part } = useEditor();
  const sheet = useSheet('vehicle', part.vehicle, (draft, vehicle) =>
    withPartDraft(draft, { ...partDraft(draft, part.id), vehicle }),
  );
  return (
    <>
      <ConfirmReading sheet="vehicle" />
      <CopyVehicle />
      <VehicleForm {...sheet} strict={sheet.value.axles.length > 0} />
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
