import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout, useTheme } from '.';

const BAR_HEIGHT = 64;
/** React Navigation's own, above and below the icon. */
const RAIL_ITEM_PADDING = 7;

/** Tabs at the bottom of a phone, and in a left rail on anything wider. */
export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors, type, size, space, radius } = useTheme();
  const { isWide, isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const shared = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarActiveTintColor: colors.accentText,
    tabBarInactiveTintColor: colors.muted,
  };
  if (!isWide) {
    return {
      ...shared,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: type.caption,
      tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: space.xs },
    };
  }
  const width = size.rail + insets.left;
  return {
    ...shared,
    tabBarPosition: 'left',
    tabBarLabelPosition: 'beside-icon',
    tabBarLabelStyle: type.strong,
    tabBarIconStyle: { height: size.touch - 2 * RAIL_ITEM_PADDING },
    tabBarActiveBackgroundColor: colors.accentSoft,
    tabBarItemStyle: { borderRadius: radius.control, marginBottom: space.xs },
    tabBarStyle: {
      width,
      minWidth: width,
      paddingTop: insets.top + (isShort ? space.sm : space.xl),
    },
  };
}
