import { Button } from '@/components/ui';
import { dial } from '@/lib/dial';

export function CallButton({ phone, name }: { phone: string; name?: string }) {
  return (
    <Button
      variant="secondary"
      icon="call"
      label={[name, phone].filter(Boolean).join(' ')}
      onPress={() => dial(phone)}
    />
  );
}
