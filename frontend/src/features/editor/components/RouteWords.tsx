import { LIMITS, lineBetween, placeAt, type LineCheck } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, ErrorState, ListRow, Notice, Row, Section, TextField } from '@/components/ui';
import { useErrorText, useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';
import { useLineFromWords, verdictOf } from '../hooks/use-route-words';
import { LineDoubts } from './LineDoubts';
import { ShortList } from './ShortList';

const TICKS = {
  driven: { icon: 'checkmark', tone: 'success' },
  missing: { icon: 'close', tone: 'danger' },
  unknown: { icon: 'help', tone: 'warning' },
} as const;

/** A line beside its text: what differs first, and then each road that is ticked off. */
function Comparison({ items, detours }: LineCheck) {
  const { t } = useTranslation('words');
  const format = useFormat();
  const { points, show } = useEditor();
  const { agrees, ...counts } = verdictOf({ items, detours });
  return (
    <Section title={t('check.title')}>
      <Notice
        tone={agrees ? 'success' : 'warning'}
        text={t(agrees ? 'check.agrees' : 'check.differs', counts)}
      />
      <ShortList items={detours}>
        {({ fromM, toM, insteadM }) => (
          <ListRow
            key={fromM}
            icon="git-branch-outline"
            tone="danger"
            title={t('check.detour', { length: format.distance(toM - fromM) })}
            subtitle={t('check.instead', {
              place: format.metres(fromM),
              length: format.distance(insteadM),
            })}
            onPress={() => show(lineBetween(points, fromM, toM))}
          />
        )}
      </ShortList>
      <ShortList items={items}>
        {({ words, state, fromM }, index) => (
          <ListRow
            key={index}
            {...TICKS[state]}
            title={words}
            subtitle={t(`check.${state}`, { place: format.metres(fromM ?? 0) })}
            onPress={fromM === undefined ? undefined : () => show([placeAt(points, fromM)])}
          />
        )}
      </ShortList>
    </Section>
  );
}

export function TextComparison() {
  const { data, error, retry } = useEditor().survey;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return data?.check ? <Comparison {...data.check} /> : null;
}

/** The permit's words for the route. They make the line, and any line is held against them. */
export function RouteWords() {
  const { t } = useTranslation('words');
  const errorText = useErrorText();
  const { session, part, editPart, checking, show } = useEditor();
  const finding = useLineFromWords(session);
  const words = part.routeText?.words ?? '';
  const check = checking.checks.find(
    ({ kind, partIds }) => kind === 'route' && partIds![0] === part.id,
  );
  const isFruitless =
    finding.data?.points.length === 0 && finding.variables?.routeText === part.routeText;
  return (
    <>
      <TextField
        multiline
        label={t('route.label')}
        placeholder={t('route.example')}
        value={words}
        maxLength={LIMITS.notesChars}
        error={isFruitless ? t('route.nothing') : undefined}
        onChangeText={(text) =>
          editPart(
            (last) => ({ ...last, routeText: { ...last.routeText, words: text } }),
            `${part.id} routeText`,
          )
        }
      />
      {words.trim() !== '' && (
        <Row>
          <Button
            compact
            variant="soft"
            icon="navigate-outline"
            label={t(part.route.legs.length > 0 ? 'route.replace' : 'route.find')}
            busy={finding.isPending}
            onPress={() => finding.mutate(part, { onSuccess: ({ points }) => show(points) })}
          />
        </Row>
      )}
      {finding.error && <Notice tone="danger" text={errorText(finding.error)} />}
      {check && <LineDoubts check={check} part={part} />}
    </>
  );
}
