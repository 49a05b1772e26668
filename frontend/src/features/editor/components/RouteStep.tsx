import {
  appendVia,
  canRemoveVia,
  confirmLegs,
  legDoubt,
  lineBetween,
  redrawLeg,
  removeVia,
  routeLengthM,
  type DraftRoute,
  type LegDoubt,
  type Pen,
} from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Choice,
  ErrorState,
  ListRow,
  Notice,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { PlaceSearch } from '@/features/search/components/PlaceSearch';
import { useErrorText, useFormat } from '@/i18n';
import { useEditor } from '../hooks/use-editor';
import { FileButton } from './FileButton';
import { RouteQuirks } from './RouteQuirks';
import { RouteWords, TextComparison } from './RouteWords';
import { ShortList } from './ShortList';

const PENS = ['routed', 'freehand'] as const;

function Doubt({ leg, doubt }: { leg: number; doubt: LegDoubt }) {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { routing, part, show } = useEditor();
  const [roadless, setRoadless] = useState<DraftRoute>();
  async function routeIt(route: DraftRoute, pen: Pen) {
    const next = await redrawLeg(route, leg, pen);
    if (next === route) setRoadless(route);
    return next;
  }
  const act = (label: string, onPress: () => unknown) => (
    <Button
      compact
      variant="secondary"
      label={label}
      disabled={routing.isBusy}
      onPress={() => void onPress()}
    />
  );
  return (
    <Notice
      tone="danger"
      text={t(`doubt.${doubt.code}`, { from: leg + 1, length: format.distance(doubt.lengthM) })}
    >
      {roadless === part.route && <Text variant="smallStrong">{t('doubt.noRoad')}</Text>}
      <Row wrap gap="sm">
        {act(t('show'), () => show(part.route.legs[leg]!.points))}
        {roadless !== part.route && act(t('doubt.route'), () => routing.change(routeIt, 'routed'))}
        {doubt.confirmable &&
          act(t('doubt.confirm'), () => routing.change((route) => confirmLegs(route, [leg])))}
      </Row>
    </Notice>
  );
}

/** What the map knows of the route, to be held against the permit's wording. */
function Findings() {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { inspection, points, show } = useEditor();
  if (inspection.error) return <ErrorState error={inspection.error} onRetry={inspection.retry} />;
  if (!inspection.data) return null;
  const { roads, exceeded } = inspection.data;
  const names = roads
    .map(({ name }) => name)
    .filter(Boolean)
    .filter((name, index, all) => name !== all[index - 1]);
  return (
    <>
      <Section title={t('route.roads')}>
        <Card>
          <Text selectable testID="roads">
            {names.join(' → ') || t('route.noRoads')}
          </Text>
        </Card>
      </Section>
      {exceeded.length > 0 && (
        <Section title={t('route.exceeded')}>
          <ShortList items={exceeded}>
            {({ kind, limit, name, fromM, toM }, index) => (
              <ListRow
                key={index}
                icon="warning"
                tone="warning"
                title={t(`limit.${kind}`, {
                  limit:
                    kind === 'weight' || kind === 'axleLoad'
                      ? format.tonnes(limit)
                      : format.metres(limit, 2),
                })}
                subtitle={[format.metres(fromM), name].filter(Boolean).join(' · ')}
                onPress={() => show(lineBetween(points, fromM, toM))}
              />
            )}
          </ShortList>
        </Section>
      )}
    </>
  );
}

export function RouteStep() {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const errorText = useErrorText();
  const { routing, part, points, via, show } = useEditor();
  const { route } = part;
  const doubts = route.legs.flatMap((each, leg) => {
    const doubt = legDoubt(each);
    return doubt ? { leg, doubt } : [];
  });
  return (
    <>
      <Text variant="heading" testID="route-length">
        {routing.isBusy
          ? t('route.planning')
          : points.length > 0
            ? format.distance(routeLengthM(points))
            : t('route.none')}
      </Text>
      <RouteWords />
      <Text variant="small" tone="neutral">
        {t('route.help')}
      </Text>
      <Choice
        label={t('route.pen')}
        options={PENS.map((value) => ({ value, label: t(`route.${value}`) }))}
        value={routing.penKind}
        onChange={routing.setPenKind}
      />
      <PlaceSearch
        label={t(route.vias.length > 0 ? 'route.next' : 'route.start')}
        near={route.vias.at(-1)}
        onSelect={(place) => {
          void routing.change((last, pen) => appendVia(last, place, pen));
          show([...route.vias, place]);
        }}
      />
      {!!routing.error && <Notice tone="danger" text={errorText(routing.error)} />}
      <Row wrap gap="sm">
        <FileButton kind="route" icon="folder-open-outline" label={t('route.import')} />
        {points.length > 0 && (
          <Button
            compact
            variant="secondary"
            icon="scan"
            label={t('route.showAll')}
            onPress={() => show([...points])}
          />
        )}
        {via >= 0 && canRemoveVia(route, via) && (
          <Button
            compact
            variant="dangerOutline"
            label={t('route.removeVia', { number: via + 1 })}
            onPress={() => void routing.change((last, pen) => removeVia(last, via, pen))}
          />
        )}
        {route.vias.length > 0 && (
          <Button
            compact
            variant="plain"
            label={t('route.clear')}
            onPress={() => void routing.change(() => ({ vias: [], legs: [] }))}
          />
        )}
      </Row>
      {doubts.length > 0 && (
        <ShortList items={doubts}>{(each) => <Doubt key={each.leg} {...each} />}</ShortList>
      )}
      <TextComparison />
      <RouteQuirks part={part} points={points} />
      <Findings />
    </>
  );
}
