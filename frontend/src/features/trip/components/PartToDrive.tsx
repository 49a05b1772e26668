import type { PermitDetails } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Notice, Section, Text } from '@/components/ui';
import { selectPermitDetails } from '@/data/permits';
import { PartChoice, usePartWords } from '@/features/permits';
import { useAppSelector } from '@/store';

interface PartToDriveProps {
  details: PermitDetails;
  onChange: (partId: string) => void;
}

/** The wrong part would guide a loaded vehicle by an empty one's conditions, so any but the next warns. */
export function PartToDrive({ details: { permit, parts, partId }, onChange }: PartToDriveProps) {
  const { t } = useTranslation(['permit', 'common']);
  const { factsOf } = usePartWords();
  const nextId = useAppSelector((state) => selectPermitDetails(state, permit.id)?.partId);
  const [chosen, next] = [partId, nextId].map((id) => parts.find((part) => part.id === id));
  if (parts.length === 1 || !chosen) return null;
  return (
    <Section title={t('common:part.title')}>
      <PartChoice parts={parts} partId={partId} onChange={onChange} />
      <Text variant="small" tone="neutral">
        {factsOf(chosen)}
      </Text>
      {next && next !== chosen && (
        <Notice tone="warning" text={t('parts.notNext', { label: next.label })} />
      )}
    </Section>
  );
}
