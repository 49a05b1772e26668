import { tripOverviewSchema, tripRecordSchema, tripReportSchema } from '@otn/domain';
import * as z from 'zod';
import { closeTrip, recordTrip } from '../../../services/trip-record.service';
import { reportJson } from '../../../services/trip-report.service';
import { findTrip, listTrips } from '../../../services/trip.service';
import { idParams, type Endpoints } from '../../endpoints';
import { paged, pageQuery } from '../../paging';
import { sendJson } from '../../send-json';

/** Room for the most events and announced conditions that a record may hold. */
const RECORD_BYTES = 2 * 2 ** 20;

const listQuery = pageQuery.extend({
  permitId: z.string().optional(),
  running: z.stringbool().optional(),
});

export const tripEndpoints: Endpoints = async (api, { context }) => {
  const config = { access: 'dispatcher' } as const;

  api.post(
    '/trips',
    // A subscription that lapses during a trip must not cost its record.
    { config: { access: 'employee' }, bodyLimit: RECORD_BYTES, schema: { body: tripRecordSchema } },
    async ({ caller, body }, reply) => {
      await recordTrip(context, caller, body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/trips',
    { config, schema: { querystring: listQuery, response: { 200: tripOverviewSchema.array() } } },
    async ({ caller, query }, reply) => paged(reply, await listTrips(context, caller, query)),
  );

  api.post(
    '/trips/:id/close',
    { config, schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await closeTrip(context, caller, params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/trips/:id',
    { config, schema: { params: idParams, response: { 200: tripReportSchema } } },
    async ({ caller, params }, reply) =>
      sendJson(reply, await reportJson(context, await findTrip(context, caller, params.id))),
  );
};
