import { lineBetween, routeLengthM, type DraftPart, type RoutePoint } from '@otn/domain';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';
import { useSurvey, verdictOf } from '../hooks/use-route-words';
import { routeQuirks, type Quirk } from '../services/route-quirks';
import { ShortList } from './ShortList';

const ICONS = { uTurn: 'return-down-back', loop: 'sync', doubled: 'swap-horizontal' } as const;
/** The map shows this much of the line on either side. */
const AROUND_M = 100;

/** Names where a part's line turns back or meets itself. Each opens its place on the map. */
export function RouteQuirks({ part, points }: { part: DraftPart; points: RoutePoint[] }) {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { goTo, goToPart, show } = useEditor();
  const line = useDeferredValue(points);
  const check = useSurvey(part).data?.check;
  // A loop on a line that takes the text's way with no detour is a junction's ramp.
  const isAsWorded = !!check && verdictOf(check).agrees;
  const quirks = routeQuirks(line).filter(({ kind }) => kind !== 'loop' || !isAsWorded);
  if (quirks.length === 0) return null;

  function open({ fromM, toM }: Quirk) {
    goTo('route');
    goToPart(part.id);
    show(
      lineBetween(
        line,
        Math.max(0, fromM - AROUND_M),
        Math.min(routeLengthM(line), toM + AROUND_M),
      ),
    );
  }
  return (
    <Section title={t('quirks.title')}>
      <Text variant="small" tone="neutral">
        {t('quirks.help')}
      </Text>
      <ShortList items={quirks}>
        {(quirk, index) => (
          <ListRow
            key={index}
            icon={ICONS[quirk.kind]}
            tone="warning"
            title={t(`quirks.${quirk.kind}`, { length: format.distance(quirk.toM - quirk.fromM) })}
            subtitle={t('quirks.at', { place: format.metres(quirk.fromM) })}
            onPress={() => open(quirk)}
          />
        )}
      </ShortList>
    </Section>
  );
}
