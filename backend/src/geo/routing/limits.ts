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

/** The limits of a road that a load exceeds. */
export const exceededLimits = (road: Candidate, load: Load) =>
  road.access_restrictions.flatMap(({ type, truck, value, except_destination }) => {
    const [kind, measure] = LIMITS[type] ?? [];
    if (!kind || !measure || !truck || (load[measure] ?? 0) <= Number(value)) return [];
    return [{ kind, limit: Number(value), exceptForAccess: except_destination }];
  });
