import { inWorkingOrder, type DraftCondition } from '@otn/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row, Section, Text } from '@/components/ui';
import type { Quote } from '../hooks/use-condition-editing';
import { useEditor } from '../hooks/use-editor';
import { ConditionForm } from './ConditionForm';
import { ConditionLine } from './ConditionLine';
import { ConditionSelection } from './ConditionSelection';
import { FileButton } from './FileButton';
import { PlaceField } from './PlaceField';
import { ShortList } from './ShortList';
import { StructuresDialog } from './StructuresDialog';

function QuoteCard({ quote }: { quote: Quote }) {
  const { t } = useTranslation(['editor', 'common']);
  const { conditions } = useEditor();
  return (
    <Card testID="quote">
      <Text>{quote.text}</Text>
      <PlaceField label={t('condition.place')} aim={{ quote }} />
      <Row wrap gap="sm">
        <Button
          compact
          variant="soft"
          label={t('condition.general')}
          onPress={() => conditions.add(quote, (each) => ({ ...each, general: true }))}
        />
        <Button
          compact
          variant="secondary"
          label={t('conditions.later')}
          onPress={() => conditions.add(quote)}
        />
        {/* The focus stays in the place's field, since leaving it would add the condition. */}
        <div onMouseDown={(event) => event.preventDefault()}>
          <Button
            compact
            variant="plain"
            label={t('common:cancel')}
            onPress={() => conditions.setAim(undefined)}
          />
        </div>
      </Row>
    </Card>
  );
}

/** Cells copied from a spreadsheet and pasted outside any field are read as a table. */
function usePastedTable() {
  const { mutate } = useEditor().files;
  useEffect(() => {
    function onPaste({ target, clipboardData }: ClipboardEvent) {
      const text = clipboardData?.getData('text/plain');
      if (!text || (target instanceof Element && target.closest('input, textarea'))) return;
      mutate({ kind: 'table', file: new File([text], 'clipboard.txt') });
    }
    document.addEventListener('paste', onPaste);
    return () => document.removeEventListener('paste', onPaste);
  }, [mutate]);
}

export function ConditionsStep() {
  const { t } = useTranslation(['editor', 'words']);
  const { part, conditions, selected, points, pdf, show } = useEditor();
  const { aim } = conditions;
  const [isSelecting, setSelecting] = useState(false);
  const [showsStructures, showStructures] = useState(false);
  usePastedTable();

  function open(condition: DraftCondition) {
    conditions.select(condition.id);
    if (!condition.general && condition.placement !== 'unplaced') show([condition]);
    if (condition.sourcePage) pdf.showPage(condition.sourcePage);
  }

  if (aim && 'quote' in aim) return <QuoteCard quote={aim.quote} />;
  if (selected) return <ConditionForm key={selected.id} condition={selected} />;
  if (isSelecting) return <ConditionSelection onDone={() => setSelecting(false)} />;
  return (
    <>
      {points.length === 0 && <Notice tone="warning" text={t('conditions.routeFirst')} />}
      <Text variant="small" tone="neutral">
        {t('conditions.help')}
      </Text>
      <Row wrap gap="sm">
        <Button
          compact
          variant="soft"
          icon="add"
          label={t('conditions.add')}
          onPress={() => conditions.add({ text: '', language: pdf.language })}
        />
        <FileButton kind="table" icon="grid-outline" label={t('conditions.import')} />
        <Button
          compact
          variant="secondary"
          icon="library-outline"
          label={t('words:structures.title')}
          onPress={() => showStructures(true)}
        />
        {part.conditions.length > 0 && (
          <Button
            compact
            variant="secondary"
            icon="checkbox-outline"
            label={t('bulk.select')}
            onPress={() => setSelecting(true)}
          />
        )}
      </Row>
      {showsStructures && <StructuresDialog onClose={() => showStructures(false)} />}
      <Section title={`${t('steps.conditions')} (${part.conditions.length})`}>
        <ShortList items={inWorkingOrder(part.conditions)}>
          {(condition) => (
            <ConditionLine
              key={condition.id}
              condition={condition}
              onPress={() => open(condition)}
            />
          )}
        </ShortList>
      </Section>
    </>
  );
}
