import type { Country } from '../stated-permit.types';
import { readGermanPermit } from './permit';
import { placeColumns } from './place-columns';
import { readPlaceWords, structureNumberIn } from './place-words';
import { readRouteWords } from './route-words';

export const germany: Country = {
  language: 'de',
  ocrModel: 'deu',
  readPermit: readGermanPermit,
  readRouteWords,
  readPlaceWords,
  structureNumberIn,
  placeColumns,
};
