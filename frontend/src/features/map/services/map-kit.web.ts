// The map's heavy libraries, gathered so that they load as one file and only on demand.
export * as maplibre from 'maplibre-gl';
export { PMTiles, Protocol } from 'pmtiles';
export { baseStyle } from '../style/base-style';
