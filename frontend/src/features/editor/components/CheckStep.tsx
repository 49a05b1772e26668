import type { Check } from '@otn/domain';
import { isDoubted } from '@otn/domain/checking';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Icon, Row, Section, Stack, Text } from '@/components/ui';
import { useTheme } from '@/theme';
import { ShortList } from './ShortList';
import { useEditor } from '../hooks/use-editor';
import { CheckCard } from './CheckCard';
import { useCheckWords } from '../hooks/use-check-words';

function CheckLine({ check }: { check: Check }) {
  const { t } = useTranslation('checking');
  const { colors, space } = useTheme();
  const { checking } = useEditor();
  const { title, summary } = useCheckWords(check);
  const [state, icon, tone] = check.done
    ? (['done', 'checkmark-circle', 'success'] as const)
    : isDoubted(check)
      ? (['doubted', 'warning', 'warning'] as const)
      : (['open', 'ellipse-outline', 'neutral'] as const);
  const isCurrent = check === checking.current;
  return (
    <Card
      testID="check-line"
      aria-label={`${t(`state.${state}`)}: ${title}, ${summary}`}
      aria-current={isCurrent}
      style={[{ paddingVertical: space.sm }, isCurrent && { borderColor: colors.accent }]}
      onPress={() => checking.choose(check.id)}
    >
      <Row>
        <Icon name={icon} size={22} tone={tone} />
        <Stack grow gap="xs">
          <Text variant="smallStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" tone="neutral" numberOfLines={1}>
            {summary}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

/** Goes through all that was read from the permit, beside its own words and the map. */
export function CheckStep() {
  const { t } = useTranslation('checking');
  const { checks, current } = useEditor().checking;
  const groups = {
    doubted: checks.filter((check) => !check.done && isDoubted(check)),
    open: checks.filter((check) => !check.done && !isDoubted(check)),
    done: checks.filter(({ done }) => done),
  };
  return (
    <>
      {current ? (
        <CheckCard key={current.id} check={current} />
      ) : (
        <EmptyState icon="checkmark-done" title={t('allChecked')} text={t('allCheckedText')} />
      )}
      {(['doubted', 'open', 'done'] as const).map(
        (state) =>
          groups[state].length > 0 && (
            <Section key={state} title={`${t(`state.${state}`)} (${groups[state].length})`}>
              <ShortList items={groups[state]}>
                {(check) => <CheckLine key={check.id} check={check} />}
              </ShortList>
            </Section>
          ),
      )}
    </>
  );
}
