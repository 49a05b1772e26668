import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteMap } from '@/features/map/components/RouteMap';
import type { RouteMapProps } from '@/features/map/map.types';
import type { Observable } from '@/lib/observable';
import { useObservable } from '@/lib/use-observable';
import type { Scene } from '@/runtime/trip/scene';
import { makeStyles, useLayout } from '@/theme';
import { driveFrame } from '../drive-frame';
import { DensityContext, useFittingDensity } from '../hooks/use-density';
import { ScaleContext } from '../hooks/use-scale';
import { useScreenAwake } from '../hooks/use-screen-awake';
import { CallBanner } from './CallBanner';
import { ConditionPanels } from './ConditionPanels';
import { Dashboard } from './Dashboard';
import { GuidanceAlarms, GuidanceNotes } from './GuidanceBanners';
import { NightButton } from './NightButton';
import { TurnPanel } from './TurnPanel';
import { WholeText } from './WholeText';

interface DriveLayoutProps extends Pick<RouteMapProps, 'companions' | 'follow'> {
  scene: Observable<Scene>;
  /** False for a routed way: it is drawn differently, and leaving it is no alarm. */
  approved?: boolean;
  /** The stored map. Without it the tiles come from the server. */
  corridorPath?: string;
  /** Beside the status: what kind of drive this is. */
  label?: string;
  /** `Banner`s above the cards. */
  banners?: ReactNode;
  /** Inside the red banners: whom to call. */
  help?: ReactNode;
  /** `MapButton`s. */
  buttons?: ReactNode;
  /** Under the speed. */
  controls: ReactNode;
}

function useHeight() {
  const [px, setPx] = useState(0);
  return [px, ({ nativeEvent }: LayoutChangeEvent) => setPx(nativeEvent.layout.height)] as const;
}

/** A full-screen map under cards that can be read in one glance. It fills its parent. */
export function DriveLayout(props: DriveLayoutProps) {
  const { approved = true, corridorPath, label, banners, help, buttons, controls } = props;
  const { plan, view } = useObservable(props.scene);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useLayout();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [cardsPx, onCardsLayout] = useHeight();
  const [turnPx, onTurnLayout] = useHeight();
  const [dashboardPx, onDashboardLayout] = useHeight();
  useScreenAwake();

  const width = (size ?? window).width - insets.left - insets.right;
  const height = (size ?? window).height - insets.top - insets.bottom;
  const { beside, oneColumn, scale, gap, columnPx, mapPx } = driveFrame(width, height);
  const belowCardsPx = beside
    ? oneColumn
      ? dashboardPx + gap
      : 0
    : turnPx + dashboardPx + 2 * gap;
  const { density, ...fitted } = useFittingDensity(height - belowCardsPx, mapPx);

  const { position, headingDeg, speedKmh, estimated, status, leftAt } = view;
  const guiding = status === 'onRoute' && !view.wrongWay && !view.wrongTurn && !view.paused;
  const turn = guiding && view.turn;
  const hasConditions = plan.conditions?.some(({ general }) => !general);

  const dashboard = (
    <View onLayout={onDashboardLayout} style={beside && [styles.dashboard, { width: columnPx }]}>
      <Dashboard view={view} label={label}>
        {controls}
      </Dashboard>
    </View>
  );

  return (
    <ScaleContext value={scale}>
      <View
        style={styles.page}
        // A screen that another one covers has no size.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      >
        <RouteMap
          style={StyleSheet.absoluteFill}
          route={plan.routePoints}
          conditions={plan.conditions}
          approved={approved}
          corridorPath={corridorPath}
          vehicle={position && { ...position, headingDeg, speedKmh, estimated }}
          companions={props.companions}
          follow={props.follow ?? true}
          selectedConditionId={view.next?.condition.id}
          leftRouteAt={leftAt}
          padding={{
            top: insets.top + (beside ? 0 : cardsPx),
            left: beside ? insets.left + columnPx + gap : 0,
            right: insets.right,
            bottom: insets.bottom + (oneColumn ? 0 : dashboardPx + gap),
          }}
        />
        <View
          style={[
            styles.overlay,
            beside && styles.beside,
            {
              marginTop: insets.top,
              marginBottom: insets.bottom,
              marginLeft: insets.left,
              marginRight: insets.right,
            },
          ]}
        >
          <View style={[styles.column, beside && { flexShrink: 0, width: columnPx + 2 * gap }]}>
            <ScrollView style={styles.cards} onLayout={onCardsLayout}>
              <View {...fitted} testID="drive-cards" style={{ gap, padding: gap }}>
                <DensityContext value={density}>
                  <GuidanceAlarms view={view} approved={approved} help={help} />
                  {banners}
                  <GuidanceNotes view={view} approved={approved} />
                  {hasConditions && status === 'onRoute' && (
                    <>
                      <ConditionPanels view={view} guiding={guiding} />
                      <WholeText view={view} />
                    </>
                  )}
                  {plan.conditions && status === 'onRoute' && (
                    <CallBanner
                      conditions={plan.conditions}
                      chainageM={view.chainageM}
                      contact={help}
                    />
                  )}
                </DensityContext>
              </View>
            </ScrollView>
            {oneColumn && <View style={{ padding: gap, paddingTop: 0 }}>{dashboard}</View>}
          </View>
          <View
            style={[styles.rest, { gap, padding: gap }, beside ? styles.restBeside : styles.below]}
          >
            <View style={[styles.overMap, { gap }]} onLayout={onTurnLayout}>
              <View style={styles.turn}>{turn && <TurnPanel {...turn} />}</View>
              <NightButton />
              {buttons}
            </View>
            {!oneColumn && dashboard}
          </View>
        </View>
      </View>
    </ScaleContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  beside: { flexDirection: 'row' },
  column: { flexShrink: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  cards: { flexGrow: 0, flexShrink: 1 },
  rest: { flexGrow: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  restBeside: { flex: 1, paddingLeft: 0 },
  below: { paddingTop: 0 },
  overMap: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'box-none' },
  turn: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  dashboard: { alignSelf: 'flex-end' },
}));
