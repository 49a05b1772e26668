import { PermitTab } from '@/features/permit-detail/components/PermitTab';
import { useShownPermit } from '@/features/permit-detail/hooks/use-shown-permit';
import { ContactList } from '../components/ContactList';

export function ContactsScreen() {
  const details = useShownPermit();
  return (
    <PermitTab>
      <ContactList details={details} />
    </PermitTab>
  );
}
