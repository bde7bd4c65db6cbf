import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/models/dose-format';
import { listRemainingDoses, type PatientRound } from '@/models/rounds';
import { getPostponeRange } from '@/models/signing';
import type { ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { Row } from '@/ui/primitives/flex';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';
import { spacing } from '@/ui/tokens/metrics';

import type { RoundActions } from './round-actions';

type Props = { patientRound: PatientRound; clock: ZonedNow; actions: RoundActions };

function describeRemainingDoses(doseCount: number): string {
  if (doseCount === 1) return 'Remaining dose';
  return doseCount === 2 ? 'Both remaining doses' : `All ${doseCount} remaining doses`;
}

export function RemainingDosesRow({ patientRound, clock, actions }: Props) {
  const isNarrow = useIsNarrow();
  const { patient, administrations } = patientRound;
  const remainingDoses = listRemainingDoses(administrations, clock.now);
  const remaining = { patient, administrations: remainingDoses };
  const subject = `${formatCount(remainingDoses.length, 'remaining dose')} for ${patient.name}`;

  return (
    <View style={isNarrow ? styles.stacked : styles.sideBySide}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {describeRemainingDoses(remainingDoses.length)}
      </AppText>
      <Row gap="none" isWrapping>
        <Button
          label="Not given"
          variant="text"
          size="small"
          accessibilityLabel={`Not given: ${subject}`}
          onPress={() => actions.openNotGivenSheet(remaining)}
        />
        {getPostponeRange(remainingDoses, clock.now) && (
          <Button
            label="Postpone"
            variant="text"
            size="small"
            accessibilityLabel={`Postpone: ${subject}`}
            onPress={() => actions.openPostponeSheet(remaining)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { paddingTop: spacing.md },
  label: { paddingLeft: spacing.lg },
});
