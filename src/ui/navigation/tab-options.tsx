import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/primitives/icon';
import { useTheme } from '@/ui/tokens/theme';
import { fontFamily } from '@/ui/tokens/typography';

type TabIconName = 'patients' | 'round' | 'checks' | 'settings';

const TAB_BAR_HEIGHT = 58;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    sceneStyle: { backgroundColor: colors.background },
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      backgroundColor: colors.surface,
      borderTopColor: colors.divider,
    },
    tabBarLabelStyle: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 16 },
    tabBarBadgeStyle: {
      backgroundColor: colors.accent,
      color: colors.onAccent,
      fontFamily: fontFamily.semibold,
      fontSize: 11,
    },
  };
}

export function getTabOptions(
  title: string,
  icon: TabIconName,
  waitingCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: waitingCount > 0 ? `${title}, ${waitingCount} waiting` : title,
    tabBarBadge: waitingCount > 0 ? waitingCount : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? `${icon}Selected` : icon}
        size={24}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  };
}
