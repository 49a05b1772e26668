import { measureRoute, placeAt } from '@otn/domain';
import { computeDestinationPoint } from 'geolib';

/** 6 km due north. */
export const routePoints = measureRoute(
  Array.from({ length: 28 }, (_, index) => ({ lat: 49 + index * 0.002, lon: 11 })),
);

export function condition(id: string, chainageM: number, more = {}) {
  const { lat, lon } = placeAt(routePoints, chainageM);
  const text = `Auflage ${id}.`;
  const usual = { order: 1, language: 'de', category: 'bridge', triggerBeforeM: 300 };
  return { id, chainageM, lat, lon, text, ...usual, ...more } as any;
}

export const planOf = (...conditions) => ({ routePoints, conditions, maneuvers: [], roads: [] });

export function fixAt(chainageM: number, speedMps: number, offsetM = 0) {
  const at = computeDestinationPoint(placeAt(routePoints, chainageM), offsetM, 90);
  return {
    t: Date.now(),
    lat: at.latitude,
    lon: at.longitude,
    accuracyM: 4,
    speedMps,
    headingDeg: 0,
  };
}
