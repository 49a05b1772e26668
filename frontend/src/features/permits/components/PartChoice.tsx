import type { PermitPart } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Choice, Stack, Text } from '@/components/ui';
import { usePartWords } from '../hooks/use-part-words';

interface PartChoiceProps {
  parts: readonly PermitPart[];
  partId: string;
  onChange: (partId: string) => void;
}

/** Switches between a permit's route parts. A permit of one part shows nothing. */
export function PartChoice({ parts, partId, onChange }: PartChoiceProps) {
  const { t } = useTranslation('common');
  const { titleOf, iconOf } = usePartWords();
  const part = parts.find(({ id }) => id === partId);
  if (parts.length === 1 || !part) return null;
  return (
    <Stack gap="xs" testID="part-choice">
      <Choice
        label={t('part.title')}
        options={parts.map((each) => ({ value: each.id, label: each.label, icon: iconOf(each) }))}
        value={partId}
        onChange={onChange}
      />
      <Text variant="smallStrong" numberOfLines={2}>
        {[titleOf(part), part.driven && t('part.driven')].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}
