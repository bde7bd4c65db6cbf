import { StyleSheet, View } from 'react-native';

import { type ChartWeek, formatChartWeek } from '@/models/chart-period';
import { formatLocalDate, type LocalDate } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { spacing } from '@/ui/tokens/metrics';

import { PeriodStepper } from './period-stepper';
import { useGridLayout } from './use-grid-layout';

type Props = {
  week: ChartWeek;
  today: LocalDate;
  onPreviousWeek: () => void;
  onNextWeek: (() => void) | undefined;
};

export function WeekHeader({ week, today, onPreviousWeek, onNextWeek }: Props) {
  const { sideMargin, rowPadding, labelWidth } = useGridLayout();
  return (
    <View>
      <View style={styles.stepper}>
        <PeriodStepper
          unit="week"
          label={formatChartWeek(week, today)}
          onPrevious={onPreviousWeek}
          onNext={onNextWeek}
        />
      </View>
      {/* Hidden from screen readers, because each cell names its own date. */}
      <View aria-hidden style={[styles.days, rowPadding, { marginHorizontal: sideMargin }]}>
        <View style={{ width: labelWidth }} />
        {week.dates.map((date) => (
          <AppText
            key={date}
            variant={date === today ? 'captionStrong' : 'caption'}
            color={date === today ? 'accent' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.day}
          >
            {`${formatLocalDate(date, 'ddd')}\n${formatLocalDate(date, 'D')}`}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.sm },
  days: { flexDirection: 'row', paddingBottom: spacing.sm },
  day: { flex: 1 },
});
