import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/models/dose-format';
import { listRemainingDoses, type PatientRound } from '@/models/rounds';
import { getPostponeRange } from '@/models/signing';
import type { ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { Row } from '@/ui/primitives/flex';
import { RowGroup } from '@/ui/primitives/row-group';
import { spacing } from '@/ui/tokens/metrics';

import type { RoundActions } from './round-actions';
import { RoundDoseRow } from './round-dose-row';

type Props = {
  patientRound: PatientRound;
  clock: ZonedNow;
  actions: RoundActions;
  header?: ReactNode;
  isHighlighted?: boolean;
};

export function PatientRoundCard({ patientRound, clock, actions, header, isHighlighted }: Props) {
  const { patient, administrations } = patientRound;
  const remainingDoses = listRemainingDoses(administrations, clock.now);
  const remaining = { patient, administrations: remainingDoses };
  const subject = `${formatCount(remainingDoses.length, 'remaining dose')} for ${patient.name}`;

  return (
    <RowGroup isHighlighted={isHighlighted}>
      {header}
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
        <View style={styles.footer}>
          <AppText variant="caption" color="textSecondary">
            {`${remainingDoses.length} left:`}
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
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
  },
});
