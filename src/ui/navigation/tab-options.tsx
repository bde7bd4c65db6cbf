import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/primitives/icon';
import { useTheme } from '@/ui/tokens/theme';
import { fontFamily } from '@/ui/tokens/typography';

type TabIconName = 'patients' | 'round' | 'checks' | 'settings';

type TabBadge = { count: number; label: string; isUrgent?: boolean };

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
  };
}

export function useTabOptions(
  title: string,
  icon: TabIconName,
  badge?: TabBadge,
): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const hasBadge = !!badge && badge.count > 0;
  return {
    title,
    tabBarAccessibilityLabel: hasBadge ? `${title}, ${badge.label}` : title,
    tabBarBadge: hasBadge ? badge.count : undefined,
    tabBarBadgeStyle: {
      end: -8,
      backgroundColor: badge?.isUrgent ? colors.danger : colors.accent,
      color: badge?.isUrgent ? colors.onDanger : colors.onAccent,
      // The ring separates the badge from a selected icon of the same color.
      boxShadow: `0 0 0 2px ${colors.surface}`,
      fontFamily: fontFamily.semibold,
      fontSize: 11,
    },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? `${icon}Selected` : icon}
        size={24}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  };
}
