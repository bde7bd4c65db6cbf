import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/ui/tokens/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
