import { inWorkingOrder, moveConditions } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Text, Toggle } from '@/components/ui';
import { useEditor } from '../hooks/use-editor';
import { ConditionLine } from './ConditionLine';
import { ShortList } from './ShortList';

/** The part's conditions with tick boxes, to move or delete many at once. Undo takes either back. */
export function ConditionSelection({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['editor', 'common']);
  const { draft, part, session, conditions } = useEditor();
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const allIds = part.conditions.map(({ id }) => id);
  const ids = new Set(allIds.filter((id) => ticked.has(id)));
  const otherParts = draft.parts.filter(({ id }) => id !== part.id);
  const toggle = (id: string) =>
    setTicked(new Set(allIds.filter((each) => ids.has(each) !== (each === id))));

  function move(partId: string) {
    session.edit((last) => moveConditions(last, ids, partId));
    onDone();
  }
  function remove() {
    conditions.editAll((all) => all.filter(({ id }) => !ids.has(id)));
    onDone();
  }

  return (
    <>
      <Card>
        <Toggle
          checkbox
          label={t('bulk.all')}
          hint={t('bulk.count', { number: ids.size })}
          value={ids.size === allIds.length}
          onChange={(isOn) => setTicked(new Set(isOn ? allIds : []))}
        />
        <Row wrap gap="sm">
          {otherParts.map(({ id, label }) => (
            <Button
              key={id}
              compact
              variant="soft"
              label={t('bulk.moveTo', { label })}
              disabled={ids.size === 0}
              onPress={() => move(id)}
            />
          ))}
          <Button
            compact
            variant="dangerOutline"
            label={t('common:delete')}
            disabled={ids.size === 0}
            onPress={remove}
          />
          <Button compact variant="plain" label={t('common:cancel')} onPress={onDone} />
        </Row>
        {otherParts.length > 0 && (
          <Text variant="small" tone="neutral">
            {t('bulk.moveHelp')}
          </Text>
        )}
      </Card>
      <ShortList items={inWorkingOrder(part.conditions)}>
        {(condition) => (
          <ConditionLine
            key={condition.id}
            condition={condition}
            ticked={ids.has(condition.id)}
            onPress={() => toggle(condition.id)}
          />
        )}
      </ShortList>
    </>
  );
}
