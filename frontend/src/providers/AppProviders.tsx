import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';
import { queryClient } from '@/api/query-client';
import { UnitsContext } from '@/i18n';
import { whileInView } from '@/lib/in-view';
import { store, useAppSelector } from '@/store';
import { SchemeContext, themes } from '@/theme';

const shownStore = { ...store, subscribe: whileInView(store.subscribe) };

function Appearance({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppSelector((state) => state.settings.appearance);
  const units = useAppSelector((state) => state.settings.units);
  const scheme = appearance === 'system' ? system : appearance;
  const { colors } = themes[scheme];
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...base.colors,
    primary: colors.accentText,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.hairline,
  };
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...base, colors: navigationColors }}>
        <UnitsContext value={units}>{children}</UnitsContext>
      </ThemeProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </SchemeContext>
  );
}

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <Provider store={shownStore}>
      <QueryClientProvider client={queryClient}>
        <Appearance>{children}</Appearance>
      </QueryClientProvider>
    </Provider>
  );
}
