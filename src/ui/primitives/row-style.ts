import type { ViewStyle } from 'react-native';

import { controlSize, spacing } from '@/ui/tokens/metrics';

/** The layout that all rows of a `RowGroup` share. */
export const rowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: controlSize.medium,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
};
