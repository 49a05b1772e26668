import { CallButton } from '@/features/conditions/components/CallButton';
import { useDispatcher } from '../hooks/use-dispatcher';

export function CallDispatcher({ permitId }: { permitId: string }) {
  const dispatcher = useDispatcher(permitId);
  return dispatcher && <CallButton {...dispatcher} />;
}
