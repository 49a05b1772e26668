import type { DraftVehicle } from '@otn/domain';

type Axles = DraftVehicle['axles'];

/** Numbers the axles from the front, and leaves the last one without a spacing. */
const tidied = (axles: Axles): Axles =>
  axles.map((axle, index) => ({
    ...axle,
    index,
    spacingToNextM: index === axles.length - 1 ? null : axle.spacingToNextM,
  }));

/** A trailer's axles are mostly alike, so a new one starts as a copy of the one before. */
export function withAxleAdded(axles: Axles): Axles {
  const last = axles.at(-1);
  if (!last) return [{ index: 0, spacingToNextM: null }];
  const spacingToNextM = axles.at(-2)?.spacingToNextM ?? null;
  return tidied([...axles.slice(0, -1), { ...last, spacingToNextM }, last]);
}

export const withAxleRemoved = (axles: Axles, index: number) =>
  tidied(axles.filter((_, other) => other !== index));

export const withAxleChanged = (axles: Axles, index: number, change: Partial<Axles[number]>) =>
  axles.map((axle, other) => (other === index ? { ...axle, ...change } : axle));

/** A usual distance within an axle group, drawn where none has been entered yet. */
const ASSUMED_SPACING_M = 1.4;

/** Metres from the first axle to each axle. */
export function axleOffsetsM(axles: Axles): number[] {
  let offsetM = 0;
  return axles.map(({ spacingToNextM }) => {
    const ownM = offsetM;
    offsetM += spacingToNextM ?? ASSUMED_SPACING_M;
    return ownM;
  });
}
