import { useEffect, useState } from 'react';
import { uriOf } from '@/lib/files';
import { localGlyphs } from '../services/glyphs';
import { holdTileAccess, SERVER_TILES } from '../services/tile-access';
import type { MapAssets } from '../style/base-style';

/** Undefined until the phone's map can be drawn. A failure is thrown to the map's boundary. */
export function useMapAssets(corridorPath: string | null | undefined): MapAssets | undefined {
  const [assets, setAssets] = useState<MapAssets>();

  useEffect(() => {
    let isCurrent = true;
    const access = corridorPath ? undefined : holdTileAccess();
    const prepare = async () => {
      const [glyphs] = await Promise.all([localGlyphs(), access?.ready]);
      const tiles = corridorPath
        ? { url: `pmtiles://${await uriOf(corridorPath)}` }
        : { tiles: [`${SERVER_TILES}{z}/{x}/{y}`] };
      if (isCurrent) setAssets({ glyphs, tiles });
    };
    prepare().catch((error: unknown) =>
      setAssets(() => {
        throw error;
      }),
    );
    return () => {
      isCurrent = false;
      access?.release();
    };
  }, [corridorPath]);

  return assets;
}
