import type { CameraOptions, Map as WebMap } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { onChanceToConnect } from '@/lib/connection';
import { logFailure } from '@/lib/log';
import { useTheme } from '@/theme';
import { loadMapLibre, loadStyle } from '../services/maplibre.web';
import { BASE_SOURCE } from '../style/label-layers';

/** Sets `data-tiles` to `drawn` once roads of the base map are on the screen, else to `empty`. */
function reportTiles(map: WebMap, { dataset }: HTMLElement) {
  const layers = map.getLayersOrder().filter((id) => id.startsWith('street-'));
  const check = () => {
    // A map can be drawn while it has no style, as when the browser takes its WebGL context.
    if (!map.getSource(BASE_SOURCE) || !map.isSourceLoaded(BASE_SOURCE)) return;
    const isDrawn = map.queryRenderedFeatures({ layers }).length > 0;
    dataset.tiles = isDrawn ? 'drawn' : 'empty';
    if (isDrawn) map.off('render', check);
  };
  map.on('render', check);
}

/**
 * Keeps a map in an element. Another scheme or corridor makes a new map with the same view,
 * so whoever added layers to the old one simply adds them again.
 */
export function useWebMap(
  container: HTMLElement | null,
  corridorPath: string | null | undefined,
  onMap: (map: WebMap | null) => void,
): { hasFailed: boolean } {
  const { scheme } = useTheme();
  const { t } = useTranslation('map');
  const title = t('title');
  const [hasFailed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const lastView = useRef<CameraOptions>({});
  const handOver = useRef(onMap);
  useEffect(() => {
    handOver.current = onMap;
  });

  useEffect(() => {
    if (!container) return;
    const element = container.appendChild(document.createElement('div'));
    element.style.height = '100%';
    element.dataset.testid = 'map';
    let map: WebMap | undefined;
    let isCurrent = true;
    let isIncomplete = false;
    // MapLibre never asks again for what failed to load, so a new map is made.
    const stopRetrying = onChanceToConnect(() => isIncomplete && setAttempt(attempt + 1));
    const open = async () => {
      const [maplibre, style] = await Promise.all([
        loadMapLibre(),
        loadStyle(scheme, corridorPath),
      ]);
      if (!isCurrent) return;
      const opened = new maplibre.Map({
        ...lastView.current,
        container: element,
        style,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        maxZoom: 19,
        locale: { 'Map.Title': title },
      });
      map = opened;
      opened.touchZoomRotate.disableRotation();
      opened.on('error', (event) => {
        isIncomplete = true;
        // Without a network tiles fail by the dozen. The route is drawn all the same.
        if (!('tile' in event)) logFailure('draw the map', event.error);
      });
      await opened.once('style.load');
      if (!isCurrent) return;
      reportTiles(opened, element);
      setFailed(false);
      handOver.current(opened);
    };
    open().catch((error: unknown) => {
      logFailure('open the map', error);
      isIncomplete = true;
      setFailed(true);
    });

    return () => {
      isCurrent = false;
      stopRetrying();
      element.remove();
      if (!map) return;
      const closing = map;
      lastView.current = { center: closing.getCenter(), zoom: closing.getZoom() };
      handOver.current(null);
      // Effects that hold this map still have to take their layers off it.
      setTimeout(() => closing.remove(), 1000);
    };
  }, [container, scheme, corridorPath, title, attempt]);

  return { hasFailed };
}
