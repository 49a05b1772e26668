import { osm } from '@versatiles/style';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { Scheme } from '@/theme';
import { mapPalettes, type MapColors } from '@/theme/map-palette';
import { BASE_SOURCE, labelLayers } from './label-layers';

/** Where a platform finds the map's parts: a tile template or an archive, and a glyph template. */
export interface MapAssets {
  tiles: { tiles: string[] } | { url: string };
  glyphs: string;
}

/** Shortbread's deepest tiles. Closer views enlarge them. */
const MAX_TILE_ZOOM = 14;

/** Of no use to a lorry, or drawn with sprites, which the app does not carry. */
const LEFT_OUT =
  /way-(footway|steps|path|cycleway)|bicycle|subway|aerialway|^slot-|^site-(?!parking)/;

const groundColors = (colors: MapColors) => ({
  background: colors.land,
  land: colors.land,
  water: colors.water,
  natureWood: colors.wood,
  natureGrass: colors.grass,
  naturePark: colors.grass,
  natureLeisure: colors.grass,
  natureWetland: colors.grass,
  natureAgriculture: colors.field,
  natureSand: colors.field,
  natureRock: colors.built,
  areaResidential: colors.built,
  areaCommercial: colors.built,
  areaIndustrial: colors.built,
  areaWaste: colors.built,
  areaBurial: colors.grass,
  siteParking: colors.built,
  building: colors.building,
  buildingBg: colors.buildingEdge,
  roadStreet: colors.street,
  roadStreetBg: colors.streetEdge,
  roadSecondary: colors.mainRoad,
  roadSecondaryBg: colors.mainRoadEdge,
  roadTrunk: colors.mainRoad,
  roadTrunkBg: colors.mainRoadEdge,
  roadMotorway: colors.motorway,
  roadMotorwayBg: colors.motorwayEdge,
  transitRail: colors.rail,
});

/** Only the library's ground layers are taken, so that none of its hosted addresses is. */
export function baseStyle(scheme: Scheme, { tiles, glyphs }: MapAssets): StyleSpecification {
  const colors = mapPalettes[scheme];
  const ground = osm({
    theme: scheme === 'dark' ? 'muted-dark' : 'muted',
    colors: groundColors(colors),
    // Without a base, the library looks for the page's address, which a phone does not have.
    urls: { base: 'https://unused.invalid' },
  })
    .layers.filter(({ id, type }) => type !== 'symbol' && !LEFT_OUT.test(id))
    .map((layer) => ('source' in layer ? { ...layer, source: BASE_SOURCE } : layer));
  return {
    version: 8,
    glyphs,
    sources: { [BASE_SOURCE]: { type: 'vector', maxzoom: MAX_TILE_ZOOM, ...tiles } },
    layers: [...(ground as LayerSpecification[]), ...labelLayers(colors)],
  };
}
