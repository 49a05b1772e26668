import type { Check } from '@otn/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Notice, Row, Text } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useEditor, type Step } from '../hooks/use-editor';
import { CheckedCondition } from './CheckedCondition';
import { Differences } from './Differences';
import { CoverFacts, RouteFacts, VehicleFacts } from './CheckedSheets';
import { useCheckWords } from '../hooks/use-check-words';

const EDITED_IN: Partial<Record<Check['kind'], Step>> = {
  cover: 'cover',
  vehicle: 'vehicle',
  route: 'route',
  condition: 'conditions',
};

/** The item in hand: why the reader is unsure of it, what it read, and how to mend that. */
export function CheckCard({ check }: { check: Check }) {
  const { t } = useTranslation(['checking', 'editor', 'words', 'common']);
  const errorText = useErrorText();
  const { checking, conditions, goTo, pdf } = useEditor();
  const { title, summary, condition, part } = useCheckWords(check);
  const { kind, change, done, source, place } = check;
  const { obstacle, error } = checking;
  const step = EDITED_IN[kind];
  // Enter confirms wherever the focus is not on a control, so it leaves the row that was pressed.
  const card = useRef<View>(null);
  useEffect(() => card.current?.focus(), []);

  // The obstacle says the same while it lasts.
  const doubts = done ? [] : check.doubts.filter((doubt) => obstacle || doubt !== 'notPlaced');
  const action = (label: string, onPress: () => void) => (
    <Button compact variant="secondary" label={label} onPress={onPress} />
  );
  return (
    <View
      ref={card}
      tabIndex={-1}
      role="group"
      aria-label={title}
      testID="check-card"
      style={{ outlineWidth: 0 }}
    >
      <Card>
        <Row wrap gap="sm">
          <Text variant="strong">{title}</Text>
          {change && <Badge tone="warning" label={t(`change.${change}`)} />}
          {done && <Badge tone="success" icon="checkmark" label={t('state.done')} />}
          {source[0] && <Badge label={t('editor:condition.page', { page: source[0].page })} />}
        </Row>
        {obstacle && !doubts.includes('notPlaced') && (
          <Notice tone="danger" text={t(`editor:blocker.${obstacle}`)} />
        )}
        {doubts.map((doubt) => (
          <Notice
            key={doubt}
            tone={doubt === 'notPlaced' ? 'danger' : 'warning'}
            text={t(`doubt.${doubt}`)}
          />
        ))}
        {!done && place?.doubt && (
          <Notice tone="warning" text={t(`words:placeDoubt.${place.doubt}`)} />
        )}
        {!done && change === 'removed' && <Notice tone="warning" text={t('removed')} />}
        {!done && !!check.words && <Notice tone="warning" text={t('leftover')} />}
        {error && <Notice tone="danger" text={errorText(error)} />}
        <Differences check={check} />

        {kind === 'cover' && <CoverFacts />}
        {kind === 'vehicle' && <VehicleFacts part={part!} />}
        {kind === 'route' && <RouteFacts check={check} part={part!} />}
        {condition && <CheckedCondition check={check} condition={condition} />}
        {!step && !!summary && <Text selectable>{summary}</Text>}

        <Row wrap gap="sm">
          {step && action(t('edit'), () => goTo(step))}
          {!done && change === 'removed' && action(t('keep'), checking.dismiss)}
          {condition &&
            change !== 'removed' &&
            action(t('common:delete'), () => conditions.remove(condition.id))}
          {!!check.words && action(t('makeCondition'), () => checking.makeCondition(pdf.language))}
          {!done && kind === 'contact' && action(t('leaveOut'), checking.dismiss)}
        </Row>
      </Card>
    </View>
  );
}
