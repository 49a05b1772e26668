import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteMap } from '@/features/map/components/RouteMap';
import { useObservable } from '@/features/trip/hooks/use-observable';
import type { Observable } from '@/features/trip/services/observable';
import type { Scene } from '@/features/trip/services/scene';
import { makeStyles, useLayout } from '@/theme';
import { useScreenAwake } from '../hooks/use-screen-awake';
import { ScaleContext } from '../hooks/use-scale';
import { InForcePanel, NextPanel } from './ConditionPanels';
import { Dashboard } from './Dashboard';
import { Panel } from './Glance';
import { GuidanceBanners } from './GuidanceBanners';
import { NightButton } from './NightButton';
import { TurnPanel } from './TurnPanel';

interface DriveLayoutProps {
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

const GAP = 8;
const TALL_PX = 700;
/** The width that the cards are drawn for at scale 1. */
const CARD_WIDTH = 372;

/** A full-screen map under cards that can be read in one glance. It fills its parent. */
export function DriveLayout(props: DriveLayoutProps) {
  const { approved = true, corridorPath, label, banners, help, buttons, controls } = props;
  const { plan, view } = useObservable(props.scene);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useLayout();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [cardsHeight, setCardsHeight] = useState(0);
  const [dashboardHeight, setDashboardHeight] = useState(0);
  useScreenAwake();

  const { position, headingDeg, speedKmh, estimated, status, inForce, turn, leftAt } = view;
  const { width, height } = size ?? window;
  const beside = width > height;
  const fit = Math.min(width / (beside ? 2.1 : 1) / (CARD_WIDTH + 2 * GAP), height / 520);
  const scale = Math.min(1.35, Math.max(0.86, fit));
  const cardWidth = CARD_WIDTH * scale;
  const isTall = height >= TALL_PX;
  // A tablet on its side has room for all cards in one column, which leaves the map its height.
  const oneColumn = beside && isTall;
  const [linesAlone, linesWithNext] = beside
    ? isTall
      ? [7, 4]
      : [6, 4]
    : isTall
      ? [4, 3]
      : [2, 2];
  const lines = inForce.length === 0 ? linesAlone : linesWithNext;
  const edge = GAP * scale;

  const guiding = status === 'onRoute' && !view.wrongWay && !view.paused;
  const hasConditions = plan.conditions?.some(({ general }) => !general);

  const cards = (
    <>
      {banners}
      <GuidanceBanners view={view} approved={approved} help={help} />
      {guiding &&
        inForce.map((stretch, index) => (
          <InForcePanel key={stretch.condition.id} {...stretch} lines={index ? 0 : lines} />
        ))}
      {hasConditions && status === 'onRoute' && (view.next || inForce.length === 0) && (
        <NextPanel view={view} lines={guiding && inForce.length === 0 ? lines : 0} />
      )}
    </>
  );
  const overMap = (
    <View style={styles.overMap}>
      <View style={styles.turn}>{guiding && turn && <TurnPanel {...turn} />}</View>
      <View style={styles.buttons}>
        <NightButton />
        {buttons}
      </View>
    </View>
  );
  const dashboard = (
    <Panel
      onLayout={({ nativeEvent }) => setDashboardHeight(nativeEvent.layout.height)}
      style={beside && { width: cardWidth, maxWidth: '100%', alignSelf: 'flex-end' }}
    >
      <Dashboard view={view} label={label} />
      {controls}
    </Panel>
  );

  return (
    <ScaleContext value={scale}>
      <View style={styles.page} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <RouteMap
          style={StyleSheet.absoluteFill}
          route={plan.routePoints}
          conditions={plan.conditions}
          approved={approved}
          corridorPath={corridorPath}
          vehicle={position && { ...position, headingDeg, speedKmh, estimated }}
          follow
          selectedConditionId={view.next?.condition.id}
          leftRouteAt={leftAt}
          padding={{
            top: insets.top + (beside ? 0 : cardsHeight),
            left: beside ? insets.left + cardWidth + edge : 0,
            right: insets.right,
            bottom: insets.bottom + (oneColumn ? 0 : dashboardHeight + edge),
          }}
        />
        <View
          style={[
            styles.overlay,
            beside && styles.beside,
            {
              paddingTop: insets.top,
              paddingBottom: insets.bottom + edge,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <View
            style={[
              styles.column,
              beside && [styles.columnBeside, { width: cardWidth + 2 * edge }],
            ]}
          >
            <ScrollView
              style={styles.cards}
              contentContainerStyle={{ gap: edge, padding: edge }}
              onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
            >
              {cards}
            </ScrollView>
            {oneColumn && <View style={{ paddingHorizontal: edge }}>{dashboard}</View>}
          </View>
          <View
            style={[
              styles.rest,
              { paddingHorizontal: edge },
              beside && [styles.restBeside, { paddingTop: edge }],
            ]}
          >
            {overMap}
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
  columnBeside: { flexShrink: 0 },
  cards: { flexGrow: 0, flexShrink: 1 },
  rest: { flexGrow: 1, gap: GAP, justifyContent: 'space-between', pointerEvents: 'box-none' },
  restBeside: { flex: 1, paddingLeft: 0 },
  overMap: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP, pointerEvents: 'box-none' },
  turn: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', gap: GAP },
}));
