import type { DraftCondition } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Stack, Toggle } from '@/components/ui';
import { usePartTitle } from '@/i18n/part-title';
import { useEditor } from '../hooks/use-editor';

/** Chooses the parts that a general condition holds for. */
export function ConditionParts({ condition: { id, partIds } }: { condition: DraftCondition }) {
  const { t } = useTranslation('editor');
  const titleOf = usePartTitle();
  const { draft, part, conditions, goToPart } = useEditor();
  if (draft.parts.length === 1) return null;

  function choose(chosen: string[] | undefined) {
    if (chosen?.length === 0) return;
    conditions.update(id, (last) => ({ ...last, partIds: chosen }));
    // The form follows a condition that has left the part on show.
    if (chosen && !chosen.includes(part.id)) goToPart(chosen[0]!);
    conditions.select(id);
  }
  return (
    <Stack gap="xs">
      <Toggle
        label={t('parts.all')}
        value={!partIds}
        onChange={(isForAll) => choose(isForAll ? undefined : [part.id])}
      />
      {partIds &&
        draft.parts.map((each) => (
          <Toggle
            key={each.id}
            checkbox
            label={titleOf(each)}
            value={partIds.includes(each.id)}
            onChange={(isOn) =>
              choose(isOn ? [...partIds, each.id] : partIds.filter((other) => other !== each.id))
            }
          />
        ))}
    </Stack>
  );
}

/** Says where a condition concerns more than the part on show, or might. */
export function PartsBadge({ condition: { general, partIds } }: { condition: DraftCondition }) {
  const { t } = useTranslation('editor');
  const { parts } = useEditor().draft;
  if (parts.length === 1 || (!general && partIds)) return null;
  if (!partIds) return <Badge label={t(general ? 'parts.all' : 'parts.unknown')} />;
  const labels = parts.flatMap(({ id, label }) => (partIds.includes(id) ? label : []));
  return <Badge label={t('parts.only', { labels: labels.join(', ') })} />;
}
