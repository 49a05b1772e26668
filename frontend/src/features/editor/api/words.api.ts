import {
  lineFromWordsSchema,
  lineSurveySchema,
  placeAnswerSchema,
  registerImportSchema,
  structureCountSchema,
  type LatLon,
  type RouteText,
} from '@otn/domain';
import { assertTaken, bodyOf } from '@/api/answers';
import { transfer } from '@/api/transfer';
import { formOf, post, SLOW_MS } from './editor.api';

const REGISTER = '/structures/register';

export const findLine = (text: RouteText) => post(lineFromWordsSchema, '/route/from-words', text);

export const surveyRoute = (points: LatLon[], text?: RouteText) =>
  post(lineSurveySchema, '/route/survey', { points, text });

export const findPlaces = (points: LatLon[], words: string[]) =>
  post(placeAnswerSchema.array(), '/route/places', { points, words });

export const countStructures = async () =>
  bodyOf(structureCountSchema, await transfer({ url: '/structures' }));

export const putRegister = async (file: Blob, encoding?: string) =>
  bodyOf(
    registerImportSchema,
    await transfer({
      method: 'put',
      url: REGISTER,
      data: formOf(file),
      params: { encoding },
      silenceMs: SLOW_MS,
    }),
  );

export const deleteRegister = async () =>
  assertTaken(await transfer({ method: 'delete', url: REGISTER }));
