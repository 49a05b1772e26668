import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, ListCard, ListRow, Row, Section } from '@/components/ui';
import { selectPermitDetails } from '@/data/permits';
import { usePartWords } from '@/features/permits';
import { useAppSelector } from '@/store';
import { useShownPermit } from '../hooks/use-shown-permit';

/** The parts of a permit that has several, with those that are driven and the one that is next. */
export function PartList() {
  const { t } = useTranslation(['permit', 'common']);
  const { titleOf, iconOf, factsOf } = usePartWords();
  const { permit, parts, showPart } = useShownPermit();
  const nextId = useAppSelector((state) => selectPermitDetails(state, permit.id)?.partId);
  if (parts.length === 1) return null;

  function open(partId: string) {
    showPart(partId);
    router.navigate(`/permits/${permit.id}/route`);
  }
  return (
    <Section title={t('common:part.count', { count: parts.length })}>
      <ListCard>
        {parts.map((part) => (
          <ListRow
            key={part.id}
            icon={iconOf(part)}
            tone={part.driven ? 'success' : 'accent'}
            title={titleOf(part)}
            subtitle={factsOf(part)}
            onPress={() => open(part.id)}
            trailing={
              <IconButton
                icon="play-outline"
                label={t('parts.simulate', { label: part.label })}
                onPress={() => router.push(`/permits/${permit.id}/simulate?part=${part.id}`)}
              />
            }
          >
            {(part.driven || part.id === nextId) && (
              <Row wrap gap="sm">
                {part.driven && <Badge tone="success" label={t('common:part.driven')} />}
                {part.id === nextId && <Badge tone="accent" label={t('parts.next')} />}
              </Row>
            )}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
