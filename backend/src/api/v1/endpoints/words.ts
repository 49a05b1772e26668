import {
  guidanceRequestSchema,
  LIMITS,
  lineFromWordsSchema,
  lineSurveySchema,
  placeAnswerSchema,
  routeTextSchema,
  structureCountSchema,
  type LineFromWords,
  type LineSurvey,
  type PlaceAnswer,
} from '@otn/domain';
import * as z from 'zod';
import {
  countStructures,
  knownStructures,
  replaceRegister,
} from '../../../services/structure.service';
import type { WordsJob, default as readWords } from '../../../services/words.task';
import { runTask } from '../../../workers/pool';
import type { Endpoints } from '../../endpoints';
import { LINE_BYTES } from './routing';

export const wordsEndpoints: Endpoints = async (api, { context }) => {
  const { roadsFile, placesFile } = context.region;
  const index = { roadsFile, placesFile };
  const config = { access: 'dispatcher' } as const;
  const ask = <Answer>(job: WordsJob) =>
    runTask<typeof readWords>('services/words.task', job) as Promise<Answer>;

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
    ({ body }) => ask<LineFromWords>({ ...index, ask: 'line', text: body }),
  );

  api.post(
    '/route/survey',
    {
      config,
      bodyLimit: LINE_BYTES,
      schema: {
        summary: "A line's road kilometres, and how it compares with a route's text",
        body: guidanceRequestSchema.extend({ text: routeTextSchema.optional() }),
        response: { 200: lineSurveySchema },
      },
    },
    ({ body }) => ask<LineSurvey>({ ...index, ask: 'survey', ...body }),
  );

  api.post(
    '/route/places',
    {
      config,
      bodyLimit: LINE_BYTES,
      schema: {
        summary: "Where on a line a permit's words for places lie",
        body: guidanceRequestSchema.extend({
          words: z.array(z.string().max(LIMITS.conditionChars)).max(LIMITS.conditions),
        }),
        response: { 200: z.array(placeAnswerSchema) },
      },
    },
    async ({ body, caller }) => {
      const structures = await knownStructures(context, caller, body.words);
      return ask<PlaceAnswer[]>({ ...index, ask: 'places', ...body, structures });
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
