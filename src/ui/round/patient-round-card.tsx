import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/models/dose-format';
import { listRemainingDoses, type PatientRound } from '@/models/rounds';
import { getPostponeRange } from '@/models/signing';
import type { ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { Row } from '@/ui/primitives/flex';
import { areListItemPropsEqual } from '@/ui/primitives/list-item-props';
import { RowGroup } from '@/ui/primitives/row-group';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';
import { spacing } from '@/ui/tokens/metrics';

import type { RoundActions } from './round-actions';
import { RoundDoseRow } from './round-dose-row';
import { RoundPatientHeader } from './round-patient-header';

type Props = {
  patientRound: PatientRound;
  clock: ZonedNow;
  actions: RoundActions;
  hasPatientHeader?: boolean;
  isHighlighted?: boolean;
};

function describeRemainingDoses(doseCount: number): string {
  if (doseCount === 1) return 'Remaining dose';
  return doseCount === 2 ? 'Both remaining doses' : `All ${doseCount} remaining doses`;
}

export const PatientRoundCard = memo(function PatientRoundCard({
  patientRound,
  clock,
  actions,
  hasPatientHeader,
  isHighlighted,
}: Props) {
  const isNarrow = useIsNarrow();
  const { patient, administrations } = patientRound;
  const remainingDoses = listRemainingDoses(administrations, clock.now);
  const remaining = { patient, administrations: remainingDoses };
  const subject = `${formatCount(remainingDoses.length, 'remaining dose')} for ${patient.name}`;

  return (
    <RowGroup isHighlighted={isHighlighted}>
      {hasPatientHeader && (
        <RoundPatientHeader patient={patient} onPress={() => actions.openPatient(patient)} />
      )}
      {administrations.map((administration) => (
        <RoundDoseRow
          key={administration.id}
          patient={patient}
          administration={administration}
          clock={clock}
          actions={actions}
        />
      ))}
      {administrations.length > 1 && remainingDoses.length > 0 && (
        <View style={isNarrow ? styles.stackedFooter : styles.footer}>
          <AppText variant="caption" color="textSecondary" style={styles.footerLabel}>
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
      )}
    </RowGroup>
  );
}, areListItemPropsEqual);

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stackedFooter: { paddingTop: spacing.md },
  footerLabel: { paddingLeft: spacing.lg },
});
