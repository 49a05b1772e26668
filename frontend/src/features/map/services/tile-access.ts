import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { renewAccess } from '@/api/client';
import { readTokens } from '@/api/tokens';
import { API_URL } from '@/config/env';
import { logged } from '@/lib/log';
import { TILES_PATH } from '../api/map.api';

export const SERVER_TILES = `${API_URL}${TILES_PATH}`;

const HEADER_ID = 'server-tiles';
const CHECK_EVERY_MS = 30_000;
/** A third of a token's life. MapLibre does not ask again for a tile that was refused. */
const RENEW_AFTER_MS = 5 * 60_000;

let openMaps = 0;
let renewedAtMs = -Infinity;

async function renewInTime() {
  if (Math.abs(Date.now() - renewedAtMs) < RENEW_AFTER_MS) return;
  await renewAccess();
  renewedAtMs = Date.now();
}

async function renewHeader() {
  // Offline, the map shows what it has cached.
  await renewInTime().catch(logged('renew access to the map'));
  const tokens = await readTokens();
  if (!tokens || openMaps === 0) return;
  TransformRequestManager.addHeader({
    id: HEADER_ID,
    match: `^${SERVER_TILES.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`,
    name: 'Authorization',
    value: `Bearer ${tokens.accessToken}`,
  });
}

/** MapLibre Native fetches tiles by itself. Until released, it has the token for those alone. */
export function holdTileAccess(): { ready: Promise<void>; release: () => void } {
  openMaps++;
  const timer = setInterval(renewHeader, CHECK_EVERY_MS);
  return {
    ready: renewHeader(),
    release() {
      clearInterval(timer);
      if (--openMaps === 0) TransformRequestManager.removeHeader(HEADER_ID);
    },
  };
}
