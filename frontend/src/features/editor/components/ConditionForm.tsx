import {
  CONDITION_CATEGORIES,
  conditionSchema,
  endStretch,
  hasPlace,
  LIMITS,
  parseDecimal,
  type DraftCondition,
} from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Card, Choice, IconButton, Row, TextField, Toggle } from '@/components/ui';
import { ParsedField } from '@/components/ui/ParsedField';
import { useReadAloud } from '@/features/voice/hooks/use-read-aloud';
import { currentWording } from '@/features/voice/wording/current-wording';
import { useTheme } from '@/theme';
import { useEditor } from '../hooks/use-editor';
import { CONDITION_LANGUAGES } from '../services/language';
import { PlaceField } from './PlaceField';

function LanguageSelect({ value, onChange }: { value: string; onChange: (tag: string) => void }) {
  const { t, i18n } = useTranslation('editor');
  const { colors, font, radius, size, space } = useTheme();
  const names = new Intl.DisplayNames(i18n.language, { type: 'language' });
  const style = {
    height: size.touch,
    padding: space.sm,
    borderRadius: radius.control,
    borderColor: colors.outline,
    background: colors.card,
    color: colors.ink,
    font: `14px ${font.regular}`,
  };
  return (
    <select
      aria-label={t('condition.language')}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    >
      {[...new Set([...CONDITION_LANGUAGES, value])].map((tag) => (
        <option key={tag} value={tag}>
          {names.of(tag)}
        </option>
      ))}
    </select>
  );
}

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

  /** A number that is not taken leaves the last good one in force, and says so. */
  const numberField = (field: 'speedLimitKmh' | 'triggerBeforeM', unit: string) => (
    <ParsedField<number | undefined>
      label={t(`condition.${field}`)}
      unit={unit}
      inputMode="numeric"
      style={{ flex: 1 }}
      value={condition[field]}
      onChange={set(field)}
      write={(value) => String(value ?? '')}
      read={(text) => {
        const number = text.trim() ? parseDecimal(text) : undefined;
        const { success, data } = conditionSchema.shape[field].safeParse(number);
        // "1.000" is a thousand metres to some, so only plain digits are taken.
        const isPlain = success && /^\s*\d*\s*$/.test(text);
        return isPlain
          ? { value: data }
          : { value: condition[field], error: t(`condition.${field}Error`) };
      }}
    />
  );

  return (
    <Card testID="condition-form">
      <TextField
        multiline
        label={t('condition.text')}
        value={condition.text}
        maxLength={LIMITS.conditionChars}
        onChangeText={set('text')}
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
      {!general && (
        <PlaceField
          label={t('condition.place')}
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
      <Row style={{ alignItems: 'flex-start' }}>
        {numberField('speedLimitKmh', 'km/h')}
        {!general && numberField('triggerBeforeM', 'm')}
      </Row>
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
