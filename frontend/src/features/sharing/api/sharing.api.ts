import type { Permit, Redemption, ShareCode } from '@otn/domain';
import { api } from '@/api/client';

export const createShareCode = async (permitId: string, params?: { reuse: boolean }) =>
  (await api.post<ShareCode>(`/permits/${permitId}/share`, undefined, { params })).data;

export const redeemShareCode = async (redemption: Redemption) =>
  (await api.post<Permit>('/permits/redeem', redemption)).data;
