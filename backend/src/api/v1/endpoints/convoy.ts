import { convoyReportSchema, convoySchema } from '@otn/domain';
import { meetConvoy } from '../../../services/convoy.service';
import { idParams, type Endpoints } from '../../endpoints';

/** In a convoy a sighting waits at its sender and again at its receiver, and has to stay under 5 s. */
const WAIT_MS = { present: 2_000, possible: 20_000, none: 600_000 };
const SLOWEST_MS = 40_000;
/** While answers take over 50 ms, vehicles report less often and leave room for trip records. */
const WAIT_PER_ANSWER_MS = 40;
/** One slow answer is no load. */
const SMOOTHING = 0.02;

export const convoyEndpoints: Endpoints = async (api, { context }) => {
  let usualAnswerMs = 0;

  api.post(
    '/trips/:id/convoy',
    {
      config: { access: 'member' },
      schema: { params: idParams, body: convoyReportSchema, response: { 200: convoySchema } },
    },
    async ({ caller, params, body }, reply) => {
      const { vehicles, company } = await meetConvoy(context, caller, params.id, body.sighting);
      usualAnswerMs += SMOOTHING * (reply.elapsedTime - usualAnswerMs);
      const bearableMs = Math.min(SLOWEST_MS, Math.round(WAIT_PER_ANSWER_MS * usualAnswerMs));
      const nowMs = context.clock.now().getTime();
      return { nowMs, nextInMs: Math.max(WAIT_MS[company], bearableMs), vehicles };
    },
  );
};
