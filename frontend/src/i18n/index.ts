import type { Units } from '@otn/domain';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf } from '@/lib/failure';
import { formatsFor, type Formats } from './formats';

export * from './formats';
export { i18n } from './instance';
export * from './languages';

export const UnitsContext = createContext<Units>('metric');

/** A trip's record is shown in its permit's zone, as its files are. */
export const TimeZoneContext = createContext<string | undefined>(undefined);

export function useFormat(): Formats {
  const { i18n } = useTranslation();
  const units = use(UnitsContext);
  return formatsFor(i18n.language, units, use(TimeZoneContext));
}

/** Words any thrown error by its code. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => {
    const { code, retryAfterS = 60 } = failureOf(error);
    return t(code as 'locked', { defaultValue: t('unknown'), count: Math.ceil(retryAfterS / 60) });
  };
}

/** Words a schema's message, which is a key of the `validation` namespace. */
export function useValidationText(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation('validation');
  return (message) =>
    message &&
    t(message as 'invalid', {
      defaultValue: t('invalid'),
      nsSeparator: false,
      keySeparator: false,
    });
}
