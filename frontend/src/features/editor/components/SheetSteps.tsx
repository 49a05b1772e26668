import type { Draft } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Section } from '@/components/ui';
import { ContactList } from '@/features/contacts/components/ContactList';
import { CoverSheetForm } from '@/features/cover-sheet/components/CoverSheetForm';
import { DocumentList } from '@/features/documents/components/DocumentList';
import { VehicleForm } from '@/features/vehicle/components/VehicleForm';
import { useEditor } from '../hooks/use-editor';

type Sheet = 'cover' | 'vehicle';

/** Typing in a field that a machine filled counts as having checked it. */
function useSheet<Name extends Sheet>(name: Name) {
  const { draft, session } = useEditor();
  function onChange(value: Draft[Name], field: string) {
    const path = `${name}.${field}`;
    session.edit(
      (last) => ({
        ...last,
        [name]: value,
        unchecked: last.unchecked.filter((each) => each !== path),
      }),
      path,
    );
  }
  return { value: draft[name], unchecked: draft.unchecked, onChange };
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
  return (
    <>
      <ConfirmReading sheet="cover" />
      <CoverSheetForm {...useSheet('cover')} />
    </>
  );
}

export function VehicleStep() {
  const sheet = useSheet('vehicle');
  return (
    <>
      <ConfirmReading sheet="vehicle" />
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
