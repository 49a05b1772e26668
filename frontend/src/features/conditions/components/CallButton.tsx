import { openURL } from 'expo-linking';
import { Button } from '@/components/ui';
import { logged } from '@/lib/log';

export function CallButton({ phone, name }: { phone: string; name?: string }) {
  return (
    <Button
      variant="secondary"
      icon="call"
      label={[name, phone].filter(Boolean).join(' ')}
      // A tablet without a dialer still shows the number.
      onPress={() => openURL(`tel:${phone}`).catch(logged('dial'))}
    />
  );
}
