import type { DraftPart } from '@otn/domain';
import { useTranslation } from 'react-i18next';
import { Button, ErrorState, Loading, Notice, Row, Section } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';
import { useSurvey, verdictOf } from '../hooks/use-route-words';

function PartAgreement({ part }: { part: DraftPart }) {
  const { t } = useTranslation(['words', 'editor', 'common']);
  const format = useFormat();
  const { draft, goTo, goToPart } = useEditor();
  const { data, error, retry } = useSurvey(part);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!data?.check) return data ? null : <Loading />;
  const { agrees, ...counts } = verdictOf(data.check);
  const title = draft.parts.length > 1 ? `${t('common:part.title')} ${part.label}` : undefined;
  if (agrees) return <Notice tone="success" title={title} text={t('check.agrees')} />;
  const detours = data.check.detours.map(({ fromM, toM }) =>
    t('check.detour', { length: format.distance(toM - fromM) }),
  );
  function open() {
    goTo('route');
    goToPart(part.id);
  }
  return (
    <Notice tone="danger" title={title} text={[t('check.differs', counts), ...detours].join('\n')}>
      <Row>
        <Button compact variant="secondary" label={t('editor:show')} onPress={open} />
      </Row>
    </Notice>
  );
}

/** Whether each part's line takes the way that the permit's words give. */
export function TextAgreement() {
  const { t } = useTranslation('words');
  const parts = useEditor().draft.parts.filter(
    ({ route, routeText }) => route.legs.length > 0 && routeText?.words.trim(),
  );
  if (parts.length === 0) return null;
  return (
    <Section title={t('check.title')}>
      {parts.map((part) => (
        <PartAgreement key={part.id} part={part} />
      ))}
    </Section>
  );
}
