import { openURL } from 'expo-linking';
import { Button } from '@/components/ui';
import { selectPermitDetails } from '@/data/permits';
import { logged } from '@/lib/log';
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
  return (
    <Button
      variant="secondary"
      icon="call"
      label={[role || label, phone].filter(Boolean).join(' ')}
      // A tablet without a dialer still shows the number.
      onPress={() => openURL(`tel:${phone}`).catch(logged('dial'))}
    />
  );
}
