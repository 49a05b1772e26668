import { Tabs, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { UnsavedGuard } from '@/components/forms/UnsavedGuard';
import { ErrorState, goBack, Icon, Loading, Screen } from '@/components/ui';
import { usePermitDetails } from '@/features/permits';
import { useLayout, useTheme } from '@/theme';
import { useTabBarOptions } from '@/theme/use-tab-bar-options';
import { ShownPermit } from '../hooks/use-shown-permit';
import { fitTabs } from '../tab-widths';

const TABS = [
  { name: 'index', text: 'cover', icon: 'reader' },
  { name: 'vehicle', text: 'vehicle', icon: 'bus' },
  { name: 'route', text: 'route', icon: 'map' },
  { name: 'conditions', text: 'conditions', icon: 'megaphone' },
  { name: 'documents', text: 'documents', icon: 'folder' },
  { name: 'contacts', text: 'contacts', icon: 'call' },
] as const;

export function PermitTabs() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [partId, showPart] = useState<string>();
  const { details, error, retry } = usePermitDetails(id, partId);

  // The tabs stay mounted meanwhile, or the router would drop the open one from the address.
  const placeholder = (
    <Screen title="" onBack={goBack}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <Loading />}
    </Screen>
  );
  return (
    <ShownPermit key={id} value={details && { ...details, showPart }}>
      <UnsavedGuard>
        <SixTabs id={id} placeholder={details ? undefined : placeholder} />
      </UnsavedGuard>
    </ShownPermit>
  );
}

function SixTabs({ id, placeholder }: { id: string; placeholder?: ReactElement }) {
  const { t } = useTranslation('permit');
  const barOptions = useTabBarOptions();
  const { isWide } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const { size, font, space } = useTheme();
  const labels = TABS.map(({ text }) => t(`tabs.${text}`));

  function phoneOptions(name: string, openName: string | undefined) {
    const indexOf = (wanted?: string) => TABS.findIndex((tab) => tab.name === wanted);
    const bar = { widthPx: width, touchPx: size.touch, fontScale };
    const { widthPx, hasLabel } = fitTabs(labels, indexOf(openName), bar)[indexOf(name)]!;
    return {
      tabBarItemStyle: { flexBasis: widthPx },
      tabBarLabelStyle: [
        barOptions.tabBarLabelStyle,
        // Wider than its tab, so that a label which was underestimated is not cut short.
        { minWidth: widthPx + space.sm, fontFamily: font.regular, letterSpacing: -0.2 },
      ],
      ...(!hasLabel && { tabBarLabel: () => null }),
    };
  }

  return (
    <Tabs
      // Back leaves the permit, whichever tab is open.
      backBehavior="none"
      screenLayout={({ children }) => placeholder ?? children}
      screenOptions={({ route, navigation }) => {
        const { routes, index } = navigation.getState();
        return {
          ...barOptions,
          ...(!isWide && phoneOptions(route.name, routes[index]?.name)),
        };
      }}
    >
      {TABS.map(({ name, icon }, index) => (
        <Tabs.Screen
          key={name}
          name={name}
          initialParams={{ id }}
          options={{
            title: labels[index],
            tabBarAccessibilityLabel: labels[index],
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
