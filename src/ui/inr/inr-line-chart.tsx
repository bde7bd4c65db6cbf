import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import type { TargetRange } from '@/models/anticoagulation';
import { formatInr } from '@/models/dose-format';
import type { InrChartModel, InrChartPoint } from '@/models/inr-chart';
import { spacing } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';
import { fontFamily } from '@/ui/tokens/typography';

const CHART_HEIGHT = 184;

function ChartDot({ x, y, point }: { x: number; y: number; point: InrChartPoint }) {
  const { colors } = useTheme();
  const color = point.isOutOfRange ? colors.warning : colors.accent;
  return (
    <Circle
      cx={x}
      cy={y}
      r={point.isLatest ? 5.5 : 3.5}
      fill={point.isLatest || point.isOutOfRange ? color : colors.surface}
      stroke={color}
      strokeWidth={2}
    />
  );
}

export function InrLineChart({
  chart,
  range,
}: {
  chart: InrChartModel;
  range: TargetRange | null;
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { points, domain, accessibilityLabel } = chart;
  const targetBand = range && {
    y1: range.min,
    y2: range.max,
    color: colors.successContainer,
    opacity: 1,
  };

  return (
    <View
      testID="inr-chart"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          accessibilityLabel={accessibilityLabel}
          width={width}
          height={CHART_HEIGHT}
          data={points}
          xKey="time"
          series={[{ yKey: 'value', color: colors.accent, strokeWidth: 2 }]}
          connectNulls
          yDomain={domain}
          referenceBands={targetBand ? [targetBand] : []}
          showHorizontalGridLines
          labelStrategy="show"
          formatXLabel={(_, index) => points[index]?.label ?? ''}
          formatYLabel={formatInr}
          renderDot={({ x, y, dataIndex }) => {
            const point = points[dataIndex];
            return point && <ChartDot x={x} y={y} point={point} />;
          }}
          theme={{
            background: 'transparent',
            plotBackground: 'transparent',
            grid: colors.divider,
            axis: colors.divider,
            text: colors.textSecondary,
            mutedText: colors.textSecondary,
            typography: { fontFamily: fontFamily.regular, axisLabelSize: 12 },
          }}
        />
      )}
    </View>
  );
}

// The library pads the plot; the negative margin aligns it with the text of the card.
const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT, margin: -spacing.sm } });
