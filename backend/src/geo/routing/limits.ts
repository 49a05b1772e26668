import type { Inspection, InspectionRequest } from '@otn/domain';
import type { Candidate } from './valhalla/answers.types';

export type Load = InspectionRequest['vehicle'];
type LimitKind = Inspection['exceeded'][number]['kind'];

const LIMITS: Record<string, [LimitKind, keyof Load]> = {
  max_height: ['height', 'heightM'],
  max_width: ['width', 'widthM'],
  max_length: ['length', 'lengthM'],
  max_weight: ['weight', 'totalWeightT'],
  max_axle_load: ['axleLoad', 'axleLoadT'],
};

/** Valhalla cuts a 32-bit float down to hundredths, which turns a sign's 4.2 into 4.19. */
function asSigned(stored: number): number {
  const tenths = Math.ceil(stored * 10) / 10;
  const wouldStore = Math.trunc(Math.fround(Math.fround(tenths) * 100));
  return wouldStore === Math.round(stored * 100) ? tenths : stored;
}

/** The limits of a road that a load exceeds. */
export const exceededLimits = (road: Candidate, load: Load) =>
  road.access_restrictions.flatMap(({ type, truck, value, except_destination }) => {
    const [kind, measure] = LIMITS[type] ?? [];
    if (!kind || !measure || !truck || (load[measure] ?? 0) <= Number(value)) return [];
    return [{ kind, limit: asSigned(Number(value)), exceptForAccess: except_destination }];
  });
