import { hasPlace, owedFields, statedStarts, type DraftCondition } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';

/** What a condition's table row gave and it does not have yet: a place to take, an end, a limit. */
export function RowLeftovers({ condition }: { condition: DraftCondition }) {
  const { t } = useTranslation(['editor', 'words', 'ruleEditor']);
  const format = useFormat();
  const { conditions, points } = useEditor();
  const { id, owed, stated, general } = condition;
  const starts = stated && !general && !hasPlace(condition) ? statedStarts(stated, points) : [];
  const names = {
    endChainageM: t('condition.end'),
    speedLimitKmh: t('ruleEditor:kind.speedLimit'),
  };
  return (
    <>
      {owedFields(condition).map((field) => (
        <Notice
          key={field}
          tone="danger"
          title={names[field]}
          text={t('owed.text', { value: owed?.[field] })}
        >
          <Button
            compact
            variant="secondary"
            label={t('owed.drop')}
            onPress={() =>
              conditions.update(id, (last) => ({ ...last, owed: { ...last.owed, [field]: '' } }))
            }
          />
        </Notice>
      ))}
      {starts.map((atM) => (
        <Button
          key={atM}
          compact
          variant="soft"
          label={t('words:place.take', { place: format.metres(atM) })}
          onPress={() => conditions.place({ id, end: 'start' }, [atM])}
        />
      ))}
    </>
  );
}
