import type { Language } from './languages';

/** The phone app has no office, so its bundles carry none of these texts. */
export const loadOfficeTexts = async (_language: Language): Promise<Record<string, object>> => ({});
