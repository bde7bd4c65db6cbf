import { useWindowDimensions, View } from 'react-native';

import { getAdvisedDose } from '@/models/anticoagulation';
import type { Advice } from '@/models/api';
import { formatAmount, formatDose } from '@/models/dose-format';
import { addDays, formatLocalDate, type LocalDate } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Card } from '@/ui/primitives/card';
import { radius, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

const DAY_COUNT = 7;
const MINIMUM_DAY_WIDTH = 36;

type Props = { advice: Advice; today: LocalDate; onPress: () => void };

function describeDay({ date, dose }: { date: LocalDate; dose: number | null }): string {
  return `${formatLocalDate(date, 'dddd')} ${dose === null ? 'no advice' : formatDose(dose, 'mg')}`;
}

/** The advised doses of the coming seven days. */
export function DosingWeek({ advice, today, onPress }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const days = Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addDays(today, index);
    return { date, dose: getAdvisedDose(advice, date) };
  });

  return (
    <Card
      style={styles.week}
      accessibilityLabel={`Dosing advice: ${days.map(describeDay).join(', ')}`}
      onPress={onPress}
    >
      {days.map(({ date, dose }) => (
        <View
          key={date}
          style={[
            styles.day,
            { minWidth: MINIMUM_DAY_WIDTH * fontScale },
            date === today && styles.today,
          ]}
        >
          <AppText variant="caption" color={date === today ? 'accent' : 'textSecondary'}>
            {formatLocalDate(date, 'ddd')}
          </AppText>
          <AppText variant="headline" color={dose === 0 ? 'warning' : 'textPrimary'}>
            {dose === null ? '–' : formatAmount(dose)}
          </AppText>
          {dose !== null && (
            <AppText variant="caption" color="textSecondary">
              mg
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  today: { backgroundColor: colors.accentContainer },
}));
