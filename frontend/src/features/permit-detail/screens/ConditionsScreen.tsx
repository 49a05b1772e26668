import { ConditionList } from '@/features/conditions/components/ConditionList';
import { RouteTab } from '../components/RouteTab';
import { useShownPermit } from '../hooks/use-shown-permit';

export function ConditionsScreen() {
  const { permit, partId } = useShownPermit();
  return (
    <RouteTab>
      {({ conditions }) => (
        <ConditionList conditions={conditions} permitId={permit.id} partId={partId} />
      )}
    </RouteTab>
  );
}
