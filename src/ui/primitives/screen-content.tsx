import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { screenPadding, spacing } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

export type Refresh = { isRefreshing: boolean; onRefresh: () => unknown };

export type ScreenContentProps = PropsWithChildren<{
  refresh?: Refresh;
  /** True if the child is a `ScreenList`, which scrolls by itself. */
  hasList?: boolean;
}>;

/** The scroll behaviour that plain and virtualized screens share. */
export function useScrollProps(refresh: Refresh | undefined): ScrollViewProps {
  const { colors } = useTheme();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.padded,
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={() => void refresh.onRefresh()}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

export function ScreenContent({ refresh, hasList, children }: ScreenContentProps) {
  const scrollProps = useScrollProps(refresh);
  if (hasList) return children;
  return (
    <ScrollView
      tabIndex={0}
      {...scrollProps}
      contentContainerStyle={[styles.padded, styles.spaced]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  padded: {
    flexGrow: 1,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  spaced: { gap: spacing.md },
});
