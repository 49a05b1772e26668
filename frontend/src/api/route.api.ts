import { truckRouteSchema, type RouteRequest } from '@otn/domain';
import { bodyOf } from './answers';
import { api } from './client';

export async function requestRoute(request: RouteRequest) {
  return bodyOf(truckRouteSchema, await api.post('/route', request));
}
