import { PermitTab } from '@/features/permit-detail/components/PermitTab';
import { useShownPermit } from '@/features/permit-detail/hooks/use-shown-permit';
import { DocumentList } from '../components/DocumentList';

export function DocumentsScreen() {
  const details = useShownPermit();
  return (
    <PermitTab>
      <DocumentList details={details} />
    </PermitTab>
  );
}
