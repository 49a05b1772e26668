import {
  guidanceRequestSchema,
  inspectionRequestSchema,
  inspectionSchema,
  legRequestSchema,
  LIMITS,
  plannedLegSchema,
  routeGuidanceSchema,
  routeRequestSchema,
  truckRouteSchema,
} from '@otn/domain';
import { matchSentLine } from '../../../services/line.service';
import type { Endpoints } from '../../endpoints';
import { largeBody, sentBytes } from '../../input';
import { sendJson } from '../../send-json';

/** One point as JSON, with every digit of a double. */
const POINT_BYTES = 64;
export const LINE_BYTES = LIMITS.routePoints * POINT_BYTES;

export const routingEndpoints: Endpoints = async (api, { context }) => {
  const { router } = context.region;

  api.post(
    '/route',
    {
      config: { access: 'member' },
      schema: { body: routeRequestSchema, response: { 200: truckRouteSchema } },
    },
    ({ body }) => router.truckRoute(body),
  );

  api.post(
    '/route/leg',
    {
      config: { access: 'dispatcher' },
      schema: { body: legRequestSchema, response: { 200: plannedLegSchema } },
    },
    async ({ body }) => ({ points: await router.leg(body.from, body.to) }),
  );

  api.post(
    '/route/inspect',
    {
      ...largeBody(LINE_BYTES),
      schema: { body: inspectionRequestSchema, response: { 200: inspectionSchema } },
    },
    async (request, reply) =>
      sendJson(reply, await matchSentLine(context, 'inspection', sentBytes(request))),
  );

  api.post(
    '/route/guidance',
    {
      ...largeBody(LINE_BYTES),
      schema: { body: guidanceRequestSchema, response: { 200: routeGuidanceSchema } },
    },
    async (request, reply) =>
      sendJson(reply, await matchSentLine(context, 'guidance', sentBytes(request))),
  );
};
