import type {
  LatLon,
  LineFromWords,
  LineSurvey,
  PlaceAnswer,
  RegisterImport,
  RouteText,
  StructureCount,
} from '@otn/domain';
import { transfer } from '@/api/transfer';
import { formOf, post, SLOW_MS } from './editor.api';

const REGISTER = '/structures/register';

export const findLine = (text: RouteText) => post<LineFromWords>('/route/from-words', text);

export const surveyRoute = (points: LatLon[], text?: RouteText) =>
  post<LineSurvey>('/route/survey', { points, text });

export const findPlaces = (points: LatLon[], words: string[]) =>
  post<PlaceAnswer[]>('/route/places', { points, words });

export const countStructures = () => transfer<StructureCount>({ url: '/structures' });

export const putRegister = (file: Blob, encoding?: string) =>
  transfer<RegisterImport>({
    method: 'put',
    url: REGISTER,
    data: formOf(file),
    params: { encoding },
    silenceMs: SLOW_MS,
  });

export const deleteRegister = () => transfer<void>({ method: 'delete', url: REGISTER });
