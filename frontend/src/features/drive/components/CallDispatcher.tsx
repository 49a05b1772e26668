import { selectPermitDetails } from '@/data/permits';
import { CallButton } from '@/features/conditions/components/CallButton';
import { useAppSelector } from '@/store';

/** A role is free text. This is how "dispatcher" begins in the app's languages. */
const DISPATCHER = /disp|dysp|diszp|дисп|plann|exploit|tr[aá]f+ico/i;

/** The dispatcher's number, or else the permit's first contact. */
export function CallDispatcher({ permitId }: { permitId: string }) {
  const contact = useAppSelector((state) => {
    const contacts = selectPermitDetails(state, permitId)?.contacts ?? [];
    return contacts.find(({ role }) => DISPATCHER.test(role)) ?? contacts[0];
  });
  if (!contact) return null;
  const { role, label, phone } = contact;
  return <CallButton name={role || label} phone={phone} />;
}
