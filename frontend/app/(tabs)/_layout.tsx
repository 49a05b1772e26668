import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { tabIcon } from '@/components/ui';
import { useTabBarOptions } from '@/theme/use-tab-bar-options';

export default function TabsLayout() {
  const { t } = useTranslation('common');
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={{ title: t('tabs.home'), tabBarIcon: tabIcon('home') }} />
      <Tabs.Screen
        name="navigate"
        options={{ title: t('tabs.navigate'), tabBarIcon: tabIcon('navigate') }}
      />
      <Tabs.Screen
        name="settings"
        options={{ title: t('tabs.settings'), tabBarIcon: tabIcon('settings') }}
      />
    </Tabs>
  );
}
