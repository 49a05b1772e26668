import { i18n } from '@/i18n/instance';
import { store } from '@/store';
import { wordingFor } from './wording';

/** In the user's language and units as they are now. */
export const currentWording = () => wordingFor(i18n.language, store.getState().settings.units);
