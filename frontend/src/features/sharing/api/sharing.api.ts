import { permitSchema, shareCodeSchema, type Redemption } from '@otn/domain';
import { bodyOf } from '@/api/answers';
import { api } from '@/api/client';

export const createShareCode = async (permitId: string, params?: { reuse: boolean }) =>
  bodyOf(shareCodeSchema, await api.post(`/permits/${permitId}/share`, undefined, { params }));

export const redeemShareCode = async (redemption: Redemption) =>
  bodyOf(permitSchema, await api.post('/permits/redeem', redemption));
