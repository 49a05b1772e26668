import { lineBetween, routeLengthM, type RoutePoint } from '@otn/domain';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';
import { routeQuirks, type Quirk } from '../services/route-quirks';
import { ShortList } from './ShortList';

const ICONS = { uTurn: 'return-down-back', loop: 'sync', doubled: 'swap-horizontal' } as const;
/** The map shows this much of the line on either side. */
const AROUND_M = 100;

/** Names where a part's line turns back or meets itself. Each opens its place on the map. */
export function RouteQuirks({ partId, points }: { partId: string; points: RoutePoint[] }) {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { goTo, goToPart, show } = useEditor();
  const line = useDeferredValue(points);
  const quirks = routeQuirks(line);
  if (quirks.length === 0) return null;

  function open({ fromM, toM }: Quirk) {
    goTo('route');
    goToPart(partId);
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
