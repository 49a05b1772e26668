import {
  hasPlace,
  lineBetween,
  placeCondition,
  rulesOf,
  type Check,
  type DraftCondition,
} from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, Fact, Stack, Text } from '@/components/ui';
import { RuleList } from '@/features/conditions/components/RuleList';
import { useFormat } from '@/i18n';
import { PlaceField } from './PlaceField';
import { ShortList } from './ShortList';
import { useEditor } from '../hooks/use-editor';
import { doubtedPieces } from '../hooks/use-shown-check';

/** The section's bridges, or the other times that the route passes the place. */
function Choices({ check, id }: { check: Check; id: string }) {
  const { t } = useTranslation('checking');
  const format = useFormat();
  const { conditions, checking, points, part, show } = useEditor();
  const read = checking.checks.find(
    ({ kind, partIds }) => kind === 'route' && partIds![0] === part.id,
  );
  const choices = read && doubtedPieces(read, points) ? (check.place?.choices ?? []) : [];
  if (choices.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="label">{t('choices')}</Text>
      <ShortList items={choices}>
        {({ name, fromM, toM }, index) => (
          <Button
            key={index}
            compact
            variant="soft"
            label={[
              name,
              format.metres(fromM),
              toM > fromM && t('long', { length: format.distance(toM - fromM) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => {
              conditions.update(id, (last) => placeCondition(last, points, fromM, toM));
              show(lineBetween(points, fromM, toM));
            }}
          />
        )}
      </ShortList>
    </Stack>
  );
}

export function CheckedCondition({
  check,
  condition,
}: {
  check: Check;
  condition: DraftCondition;
}) {
  const { t } = useTranslation(['checking', 'editor']);
  const format = useFormat();
  const { conditions } = useEditor();
  const { id, text, placeWords, general, chainageM, endChainageM } = condition;
  const extent = [chainageM, endChainageM].flatMap((m) =>
    m === undefined ? [] : format.metres(m),
  );
  const needsPlace = !general && !hasPlace(condition) && check.change !== 'removed';
  return (
    <>
      <Text selectable>{text}</Text>
      <RuleList rules={rulesOf(condition)} size={36} />
      {placeWords && !text.includes(placeWords) && (
        <Fact label={t('placeWords')} value={placeWords} />
      )}
      {hasPlace(condition) && <Fact label={t('onRoute')} value={extent.join(' – ')} />}
      {needsPlace && (
        <>
          <PlaceField label={t('editor:condition.place')} aim={{ id, end: 'start' }} />
          <Button
            compact
            variant="soft"
            label={t('editor:condition.general')}
            onPress={() => {
              conditions.update(id, (last) => ({ ...last, general: true }));
              conditions.setAim(undefined);
            }}
          />
        </>
      )}
      {!general && <Choices check={check} id={id} />}
    </>
  );
}
