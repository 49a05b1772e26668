import {
  lineFromWordsSchema,
  lineSurveySchema,
  placeAnswerSchema,
  routeTextSchema,
  structureCountSchema,
} from '@otn/domain';
import * as z from 'zod';
import {
  countStructures,
  replaceRegister,
  structureLookup,
} from '../../../services/structure.service';
import { placesRequestSchema, surveyRequestSchema } from '../../../services/words-requests';
import type * as tasks from '../../../services/words.task';
import { tasksOf } from '../../../workers/tasks';
import type { Endpoints } from '../../endpoints';
import { largeBody, sentBytes } from '../../input';
import { sendJson } from '../../send-json';
import { LINE_BYTES } from './routing';

const run = tasksOf<typeof tasks>('services/words.task', 'slow');

export const wordsEndpoints: Endpoints = async (api, { context }) => {
  const { roadsFile, placesFile } = context.region;
  const index = { roadsFile, placesFile };
  const config = { access: 'dispatcher' } as const;

  api.post(
    '/route/from-words',
    {
      config,
      schema: {
        summary: "The line that keeps to a permit's roads in their order, and its doubtful pieces",
        body: routeTextSchema,
        response: { 200: lineFromWordsSchema },
      },
    },
    async ({ body }, reply) => sendJson(reply, await run('line', { ...index, text: body })),
  );

  api.post(
    '/route/survey',
    {
      ...largeBody(LINE_BYTES),
      schema: {
        summary: "A line's road kilometres, and how it compares with a route's text",
        body: surveyRequestSchema,
        response: { 200: lineSurveySchema },
      },
    },
    async (request, reply) =>
      sendJson(reply, await run('survey', { ...index, sent: sentBytes(request) })),
  );

  api.post(
    '/route/places',
    {
      ...largeBody(LINE_BYTES),
      schema: {
        summary: "Where on a line a permit's words for places lie",
        body: placesRequestSchema,
        response: { 200: z.array(placeAnswerSchema) },
      },
    },
    async (request, reply) => {
      const lookup = structureLookup(context, request.caller);
      return sendJson(reply, await run('places', { ...index, sent: sentBytes(request) }, lookup));
    },
  );

  api.get(
    '/structures',
    { config, schema: { response: { 200: structureCountSchema } } },
    ({ caller }) => countStructures(context, caller),
  );

  api.delete('/structures/register', { config }, async ({ caller }, reply) => {
    await replaceRegister(context, caller, []);
    return reply.code(204).send();
  });
};
