import { deviceLanguage } from '@/i18n/instance';
import { isLanguage, type Language } from '@/i18n/languages';
import type { RootState } from '@/store';

const DEVICE_LANGUAGE = deviceLanguage();

export function selectLanguage({ settings, account }: RootState): Language {
  const chosen = settings.language ?? account.user?.language ?? account.signInLanguage;
  return isLanguage(chosen) ? chosen : DEVICE_LANGUAGE;
}
