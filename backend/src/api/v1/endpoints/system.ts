import * as z from 'zod';
import { DAY_MS, MovableClock } from '../../../clock';
import { checkHealth } from '../../../services/system.service';
import type { Endpoints } from '../../endpoints';

const advanceSchema = z.object({
  advanceMs: z
    .number()
    .min(-36_500 * DAY_MS)
    .max(36_500 * DAY_MS),
});

export const systemEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'public' } as const;

  api.get('/health', { config }, () => checkHealth(context));

  // Only the stand-in has a clock that can be moved.
  const { clock } = context;
  if (clock instanceof MovableClock) {
    api.post('/stand-in/clock', { config, schema: { body: advanceSchema } }, ({ body }) => {
      clock.advance(body.advanceMs);
      return { now: clock.now().toISOString() };
    });
  }
};
