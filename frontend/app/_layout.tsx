import { Stack } from 'expo-router';
import { AccountGate } from '@/features/auth/components/AccountGate';
import { TripAlarm } from '@/features/drive/components/TripAlarm';
import { StorageWarning } from '@/features/offline/components/StorageWarning';
import { TripResumer } from '@/features/trip/components/TripResumer';
import { AppProviders } from '@/providers/AppProviders';
import { Startup } from '@/providers/Startup';

export { RootBoundary as ErrorBoundary } from '@/providers/ErrorBoundary';

export default function RootLayout() {
  return (
    <AppProviders>
      <Startup>
        <AccountGate>
          <TripAlarm />
          <Stack screenOptions={{ headerShown: false }} />
          <TripResumer />
          <StorageWarning />
        </AccountGate>
      </Startup>
    </AppProviders>
  );
}
