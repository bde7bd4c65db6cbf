import { StyleSheet, View } from 'react-native';

import { formatInr } from '@/models/dose-format';
import { SOURCE_LABELS, getMeasurementBadge } from '@/models/inr-format';
import type { MeasurementView } from '@/models/patient-view';
import { formatDateAndTime, type ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { Chip } from '@/ui/primitives/chip';
import { Icon } from '@/ui/primitives/icon';
import { rowStyle } from '@/ui/primitives/row-style';
import { Touchable } from '@/ui/primitives/touchable';
import { spacing } from '@/ui/tokens/metrics';

type Props = {
  measurement: MeasurementView;
  clock: ZonedNow;
  isResending: boolean;
  onPress: () => void;
  onResend: () => Promise<void>;
};

export function MeasurementRow({ measurement, clock, isResending, onPress, onResend }: Props) {
  const value = formatInr(measurement.value);
  const time = formatDateAndTime(measurement.measuredAt, clock);
  const badge = getMeasurementBadge(measurement);
  const isRetracted = measurement.retractedAt !== null;

  return (
    <View>
      <Touchable
        aria-label={`INR ${value}, ${time}, ${badge.label}`}
        onPress={onPress}
        style={rowStyle}
      >
        <AppText
          variant="title"
          color={isRetracted ? 'textSecondary' : 'textPrimary'}
          style={[styles.value, isRetracted && styles.retracted]}
        >
          {value}
        </AppText>
        <View style={styles.details}>
          <View>
            <AppText variant="captionStrong">{time}</AppText>
            <AppText variant="caption" color="textSecondary">
              {SOURCE_LABELS[measurement.source]}
            </AppText>
          </View>
          <Chip {...badge} />
        </View>
        <Icon name="forward" size={18} color="textSecondary" />
      </Touchable>
      {measurement.sendStatus === 'failed' && !isRetracted && (
        <View style={styles.action}>
          <Button
            label="Send again"
            accessibilityLabel={`Send again: INR ${value}`}
            icon="retry"
            variant="tonal"
            size="small"
            isLoading={isResending}
            onPress={onResend}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  retracted: { textDecorationLine: 'line-through' },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
