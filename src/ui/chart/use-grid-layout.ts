import { useWindowDimensions } from 'react-native';

import { CHART_DAY_COUNT } from '@/models/chart-period';
import { controlSize, screenPadding, spacing } from '@/ui/tokens/metrics';

const CELLS_WIDTH = CHART_DAY_COUNT * controlSize.small;
const LABEL_WIDTH = 64;

/**
 * Keeps every cell a full touch target. On a narrow screen the side margins shrink, and the row
 * labels move above their rows, which `labelWidth: 0` indicates.
 */
export function useGridLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scaledLabelWidth = LABEL_WIDTH * fontScale;
  const hasRoomForLabels = width >= CELLS_WIDTH + scaledLabelWidth + 2 * spacing.sm;
  const labelWidth = hasRoomForLabels ? scaledLabelWidth : 0;
  const spareWidth = Math.max(0, width - CELLS_WIDTH - labelWidth);
  const sideMargin = Math.min(screenPadding, spareWidth / 2);
  const inset = Math.min(spacing.sm, spareWidth / 2 - sideMargin);
  return {
    sideMargin,
    rowPadding: { paddingLeft: labelWidth ? 0 : inset, paddingRight: inset },
    labelWidth,
  };
}
