import { routeLengthM, type ApprovedRoute, type RouteSection } from '@otn/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Notice, Row, Stack, Text, Touchable } from '@/components/ui';
import { selectOfflineCopy } from '@/data/offline';
import { RouteMap } from '@/features/map/components/RouteMap';
import { useFormat } from '@/i18n';
import { useAppSelector } from '@/store';
import { makeStyles, useLayout } from '@/theme';
import { RouteTab } from '../components/RouteTab';
import { useShownPermit } from '../hooks/use-shown-permit';

export function RouteScreen() {
  return <RouteTab>{(route) => <MapAndSections route={route} />}</RouteTab>;
}

function MapAndSections({ route }: { route: ApprovedRoute }) {
  const { t } = useTranslation('permit');
  const format = useFormat();
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const { permit } = useShownPermit();
  const copy = useAppSelector((state) => selectOfflineCopy(state, permit.id, permit.revision));
  const [focus, setFocus] = useState<RouteSection>();
  const [conditionId, setConditionId] = useState<string>();
  const condition = route.conditions.find(({ id }) => id === conditionId);
  const list = useRef<FlatList<RouteSection>>(null);

  function showCondition(id: string) {
    setConditionId(id === conditionId ? undefined : id);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Stack grow style={isLandscape && styles.sideBySide}>
      <View style={[styles.frame, styles.map]}>
        <RouteMap
          route={route.routePoints}
          conditions={route.conditions}
          corridorPath={copy?.corridorPath}
          focus={focus}
          selectedConditionId={conditionId}
          onConditionPress={showCondition}
        />
      </View>
      <Stack gap="sm" style={styles.sections}>
        <Row style={styles.spread}>
          <Text variant="label">{t('route.sections')}</Text>
          <Text variant="smallStrong">{format.distance(routeLengthM(route.routePoints))}</Text>
        </Row>
        <FlatList
          ref={list}
          tabIndex={0}
          style={styles.frame}
          data={route.roads}
          extraData={focus}
          ListHeaderComponent={
            condition && <Notice title={format.place(condition.chainageM)} text={condition.text} />
          }
          ListEmptyComponent={<Notice tone="neutral" text={t('route.noSections')} />}
          renderItem={({ item }) => (
            <Touchable
              onPress={() => setFocus(item === focus ? undefined : item)}
              style={[styles.section, item === focus && styles.focused]}
            >
              <Stack grow gap="xs">
                <Text variant="strong">{item.name || t('route.unnamed')}</Text>
                <Text variant="small" tone={item === focus ? 'accent' : 'neutral'}>
                  {t('route.from', { distance: format.place(item.fromM) })}
                </Text>
              </Stack>
              <Text variant="smallStrong">{format.distance(item.toM - item.fromM)}</Text>
            </Touchable>
          )}
        />
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  sideBySide: { flexDirection: 'row' },
  frame: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  map: { flex: 3, overflow: 'hidden' },
  sections: { flex: 2 },
  spread: { justifyContent: 'space-between' },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  focused: { backgroundColor: colors.accentSoft },
}));
