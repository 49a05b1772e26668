import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { ErrorState, Loading, Screen } from '@/components/ui';
import { SERVER_URL } from '@/config/env';
import { applyLanguage, deviceLanguage } from '@/i18n/instance';
import { AppError } from '@/lib/failure';
import { keepOutOfBackups } from '@/lib/files';
import { logged } from '@/lib/log';
import { startApp } from '@/runtime/startup/start-app.service';
import { setUpPage } from './page';

void SplashScreen.preventAutoHideAsync();
setUpPage();

async function start() {
  if (Platform.OS !== 'web' && !/^https?:\/\/./.test(SERVER_URL)) throw new AppError('noServer');
  keepOutOfBackups().catch(logged('keep files out of backups'));
  await startApp();
}

/** Holds the splash screen until the stored state, the texts and the fonts are there. */
export function Startup({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_800ExtraBold,
  });
  const [outcome, setOutcome] = useState<{ error?: unknown }>();

  useEffect(() => {
    if (outcome) return;
    start().then(
      () => setOutcome({}),
      (error: unknown) => applyLanguage(deviceLanguage()).finally(() => setOutcome({ error })),
    );
  }, [outcome]);

  const isDone = !!outcome && (areFontsLoaded || !!fontError);
  useEffect(() => {
    if (isDone) SplashScreen.hide();
  }, [isDone]);

  if (!isDone) return <Loading />;
  if (!outcome.error) return children;
  return (
    <Screen>
      <ErrorState error={outcome.error} onRetry={() => setOutcome(undefined)} />
    </Screen>
  );
}
