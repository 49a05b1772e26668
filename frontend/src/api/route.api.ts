import type { RouteRequest, TruckRoute } from '@otn/domain';
import { api } from './client';

export async function requestRoute(request: RouteRequest) {
  return (await api.post<TruckRoute>('/route', request)).data;
}
