import {
  CONDITION_CATEGORIES,
  conditionSchema,
  endStretch,
  hasPlace,
  LIMITS,
  parseMetres,
  type DraftCondition,
} from '@otn/domain';
import { reword } from '@otn/domain/proposing';
import { useTranslation } from 'react-i18next';
import { Button, Card, Choice, IconButton, Row, TextField, Toggle } from '@/components/ui';
import { useReadAloud } from '@/features/voice/hooks/use-read-aloud';
import { currentWording } from '@/runtime/speech/current-wording';
import { useEditor } from '../hooks/use-editor';
import { ConditionParts } from './ConditionParts';
import { EntryField } from './EntryField';
import { LanguageSelect } from './LanguageSelect';
import { PlaceField } from './PlaceField';
import { RowLeftovers } from './RowLeftovers';
import { RuleFields } from './RuleFields';

/** The wording is compared with the PDF, so its field grows to show it. */
const LINE_CHARS = 32;
const MOST_LINES = 12;

export function ConditionForm({ condition }: { condition: DraftCondition }) {
  const { t } = useTranslation(['editor', 'conditions', 'common']);
  const { conditions, points, pdf } = useEditor();
  const { play } = useReadAloud();
  const { id, general, sourcePage } = condition;
  const isPlaced = hasPlace(condition);
  const set =
    <Field extends keyof DraftCondition>(field: Field) =>
    (value: DraftCondition[Field]) =>
      conditions.update(id, (last) => ({ ...last, [field]: value }), field);

  function takeLead(text: string) {
    const typed = text ? parseMetres(text) : { metres: undefined };
    const lead = conditionSchema.shape.triggerBeforeM.safeParse(
      'metres' in typed ? typed.metres : NaN,
    );
    return lead.success
      ? void set('triggerBeforeM')(lead.data)
      : t('condition.triggerBeforeMError');
  }

  return (
    <Card testID="condition-form">
      <TextField
        multiline
        numberOfLines={Math.min(MOST_LINES, Math.ceil(condition.text.length / LINE_CHARS) + 1)}
        label={t('condition.text')}
        value={condition.text}
        maxLength={LIMITS.conditionChars}
        onChangeText={(text) => conditions.update(id, (last) => reword(last, text), 'text')}
        autoFocus={!condition.text}
      />
      <Row wrap gap="sm">
        <LanguageSelect value={condition.language} onChange={set('language')} />
        <IconButton
          icon="volume-high"
          tone="accent"
          label={t('conditions:play')}
          onPress={() =>
            play([{ id, phrases: currentWording().announcement({ ...condition, order: 0 }) }])
          }
        />
        {sourcePage && (
          <Button
            compact
            variant="plain"
            label={t('condition.page', { page: sourcePage })}
            onPress={() => pdf.showPage(sourcePage)}
          />
        )}
      </Row>
      <RowLeftovers condition={condition} />
      <RuleFields condition={condition} onChange={(recipe) => conditions.update(id, recipe)} />
      <Choice
        label={t('condition.category')}
        options={CONDITION_CATEGORIES.map((value) => ({
          value,
          label: t(`conditions:category.${value}`),
        }))}
        value={condition.category}
        onChange={set('category')}
      />
      <Toggle
        label={t('condition.general')}
        value={!!general}
        onChange={(value) => {
          set('general')(value);
          conditions.select(id);
        }}
      />
      {general && <ConditionParts condition={condition} />}
      {!general && (
        <PlaceField
          label={t('condition.place')}
          hint={
            condition.placeWords ??
            (condition.roadMarker && t('condition.roadMarker', { marker: condition.roadMarker }))
          }
          aim={{ id, end: 'start' }}
          chainageM={isPlaced ? condition.chainageM : undefined}
        />
      )}
      {isPlaced && (
        <PlaceField
          label={t('condition.end')}
          aim={{ id, end: 'end' }}
          chainageM={condition.endChainageM}
          onClear={() => conditions.update(id, (last) => endStretch(last, points, undefined))}
        />
      )}
      {!general && (
        <EntryField
          label={t('condition.triggerBeforeM')}
          unit="m"
          inputMode="decimal"
          value={String(condition.triggerBeforeM)}
          take={takeLead}
        />
      )}
      <Row gap="sm">
        <Button
          compact
          variant="dangerOutline"
          label={t('common:delete')}
          onPress={() => conditions.remove(id)}
        />
        <Button
          compact
          variant="soft"
          label={t('condition.done')}
          style={{ flex: 1 }}
          onPress={() => conditions.select(undefined)}
        />
      </Row>
    </Card>
  );
}
