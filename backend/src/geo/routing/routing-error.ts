import { MAX_ROUTED_WEIGHT_T } from '@otn/domain';
import { ApiError } from '../../errors';

export const MAX_ROUTE_M = 5_000_000;

const MESSAGES = {
  overWeight: `Nothing over ${MAX_ROUTED_WEIGHT_T} t is routed. Drive the approved permit route.`,
  overSize: 'Nothing over 50 m long, 10 m wide or high, 40 t an axle or 20 axles is routed.',
  tooLong: `A route may be at most ${MAX_ROUTE_M / 1000} km long.`,
  outsideMap: 'The start or the destination is outside the map, or far from any road.',
  noRoute: 'There is no way through for this vehicle with these options.',
  unavailable: 'The routing service cannot be reached.',
};

export class RoutingError extends ApiError {
  constructor(
    override readonly code: keyof typeof MESSAGES,
    { cause }: ErrorOptions = {},
  ) {
    super(code === 'unavailable' ? 503 : 422, code, MESSAGES[code]);
    this.cause = cause;
  }
}
