import { StyleSheet, View } from 'react-native';

import { getTargetRange, getValidMeasurements } from '@/models/anticoagulation';
import { formatInr } from '@/models/dose-format';
import { buildInrChart } from '@/models/inr-chart';
import { formatMeasurementSummary, getRangeBadge } from '@/models/inr-format';
import { isHighInr } from '@/models/inr-value';
import type { Anticoagulation } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Card } from '@/ui/primitives/card';
import { Chip } from '@/ui/primitives/chip';
import { Column } from '@/ui/primitives/flex';
import { KeyFigure } from '@/ui/primitives/key-figure';
import { StateMessage } from '@/ui/primitives/state-message';
import { useIsTextLarge } from '@/ui/primitives/use-is-text-large';

import { InrLineChart } from './inr-line-chart';

type Props = {
  anticoagulation: Anticoagulation;
  /** True if there are measurements that the summary leaves out: retracted or older ones. */
  hasOtherMeasurements: boolean;
  clock: ZonedNow;
};

export function InrSummary({ anticoagulation, hasOtherMeasurements, clock }: Props) {
  const isTextLarge = useIsTextLarge();
  const measurements = getValidMeasurements(anticoagulation);
  const [latest] = measurements;
  if (!latest) {
    return (
      <StateMessage
        illustration="inr"
        title={hasOtherMeasurements ? 'No recent INR values.' : 'No INR values yet.'}
        message="Read a value from the meter or enter it yourself. It goes straight to the anticoagulation service."
      />
    );
  }

  const range = getTargetRange(anticoagulation);
  const { timeInRangePercent } = anticoagulation;
  return (
    <Card>
      <Column gap="none">
        <View style={!isTextLarge && styles.sideBySide}>
          <KeyFigure value={formatInr(latest.value)} />
          <Column gap="xs" align={isTextLarge ? 'flex-start' : 'flex-end'}>
            {range && <Chip {...getRangeBadge(latest.value, range)} />}
            {!range && isHighInr(latest.value) && (
              <Chip label="High INR" tone="warning" icon="warning" />
            )}
            {timeInRangePercent !== null && (
              <AppText variant="caption" color="textSecondary">
                {timeInRangePercent}% of time in range
              </AppText>
            )}
          </Column>
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatMeasurementSummary(latest, range, clock)}
        </AppText>
      </Column>
      <InrLineChart chart={buildInrChart(measurements, range, clock)} range={range} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
