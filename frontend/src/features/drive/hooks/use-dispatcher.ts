import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/store';

/** A role is free text. This is how "dispatcher" begins in the app's languages. */
const DISPATCHER = /disp|dysp|diszp|дисп|plann|exploit|tr[aá]f+ico/i;

/** Whom to call: the permit's dispatcher, else the office that released it, else any contact. */
export function useDispatcher(permitId: string): { name: string; phone: string } | null {
  const { t } = useTranslation('warnings');
  const details = useAppSelector((state) => state.permits.details[permitId]);
  const named = details?.contacts.find(({ role }) => DISPATCHER.test(role));
  const contact = named ?? details?.contacts[0];
  return contact
    ? { name: contact.role || contact.label || t('dispatcher'), phone: contact.phone }
    : null;
}
