import type { Permit, Redemption, ShareCode } from '@otn/domain';
import { api } from '@/api/client';

export const createShareCode = async (permitId: string) =>
  (await api.post<ShareCode>(`/permits/${permitId}/share`)).data;

export const redeemShareCode = async (redemption: Redemption) =>
  (await api.post<Permit>('/permits/redeem', redemption)).data;
