import { lineBetween } from '@otn/domain';
import type { GeoJSONSource, Map as WebMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui';
import { MapCanvas } from '@/features/map/components/MapCanvas.web';
import { useOverlay, useRouteLayers } from '@/features/map/hooks/use-route-layers.web';
import { boundsOf, collectionOf, lineFeature, pointFeature } from '@/features/map/style/geo-json';
import { PlaceSearch } from '@/features/search/components/PlaceSearch';
import { makeStyles } from '@/theme';
import { doubtedPieces } from '../hooks/use-shown-check';
import { useEditor } from '../hooks/use-editor';
import { conditionGestures, routeGestures, type Preview } from '../services/editor-gestures';
import {
  conditionHandles,
  handleLayers,
  HANDLES,
  PREVIEW,
  previewLayers,
  routeHandles,
  surveyHandles,
} from '../services/editor-layers';
import { watchGestures } from '../services/map-gestures';

const NOTHING = collectionOf([]);

export function MapPane() {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const editor = useEditor();
  const { part, points, released, conditions, step, via, shown } = editor;
  const { selectedId, aim } = conditions;
  const inspection = editor.inspection.data;
  const survey = editor.survey.data;
  const [map, setMap] = useState<WebMap | null>(null);
  const [firstView] = useState(() => {
    const first = shown ?? part.route.vias.concat(points);
    return first.length > 0 ? boundsOf(first) : undefined;
  });

  const unchecked = editor.checking.checks.find(
    ({ kind, partIds, done }) => kind === 'route' && !done && partIds![0] === part.id,
  );
  const handles = useMemo(
    () =>
      collectionOf([
        ...((unchecked && doubtedPieces(unchecked, points)) ?? []).map(({ fromM, toM }) =>
          lineFeature(lineBetween(points, fromM, toM), { kind: 'doubt' }),
        ),
        ...surveyHandles(points, survey),
        ...(step === 'route'
          ? routeHandles(part, points, via, inspection)
          : conditionHandles(part, points, selectedId, inspection)),
      ]),
    [step, part, points, via, selectedId, inspection, survey, unchecked],
  );
  useRouteLayers(map, { route: points, conditions: released, selectedConditionId: selectedId });
  useOverlay(map, { id: HANDLES, data: handles, layersFor: handleLayers });
  useOverlay(map, { id: PREVIEW, data: NOTHING, layersFor: previewLayers });

  // A drag redraws this small source alone, and neither React nor the route.
  const preview: Preview = (shape) => {
    const features = shape ? [pointFeature(shape.at, { kind: 'point' })] : [];
    if (shape?.line && shape.line.length > 1)
      features.push(lineFeature(shape.line, { kind: 'band' }));
    void map?.getSource<GeoJSONSource>(PREVIEW)?.setData(collectionOf(features));
  };
  const gestures =
    step === 'route' ? routeGestures(editor, preview) : conditionGestures(editor, preview);
  const latestGestures = useEffectEvent(() => gestures);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is no dependency
  useEffect(() => (map ? watchGestures(map, () => latestGestures()) : undefined), [map]);

  useEffect(() => {
    if (shown?.length) map?.fitBounds(boundsOf(shown), { padding: 72, maxZoom: 16, duration: 0 });
  }, [map, shown]);

  return (
    <View style={styles.pane}>
      <MapCanvas onMap={setMap} bounds={firstView} />
      <View style={styles.search}>
        <PlaceSearch
          hideLabel
          label={t('map.search')}
          near={points.at(-1)}
          onSelect={(place) => editor.show([place])}
        />
        {aim && points.length > 0 && (
          <View style={styles.hint}>
            <Notice
              icon="locate"
              text={t('end' in aim && aim.end === 'end' ? 'map.aimEnd' : 'map.aim')}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  pane: { flex: 1, minWidth: 0 },
  search: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: size.touch + 2 * space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  hint: { pointerEvents: 'none' },
}));
