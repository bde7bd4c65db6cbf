import { StyleSheet } from 'react-native';

import { formatBirthDate } from '@/models/patient-identity';
import { getRoundBadges } from '@/models/patient-summary';
import type { PatientView } from '@/models/patient-view';
import { AppText } from '@/ui/primitives/app-text';
import { Chip } from '@/ui/primitives/chip';
import { Row } from '@/ui/primitives/flex';
import { Icon } from '@/ui/primitives/icon';
import { Touchable } from '@/ui/primitives/touchable';
import { spacing } from '@/ui/tokens/metrics';

type Props = { patient: PatientView; onPress: () => void };

export function RoundPatientHeader({ patient, onPress }: Props) {
  const birthDate = formatBirthDate(patient.birthDate);
  const badges = getRoundBadges(patient);
  const spokenParts = [`Open ${patient.name}`, birthDate, ...badges.map(({ label }) => label)];
  return (
    <Touchable aria-label={spokenParts.join(', ')} onPress={onPress} style={styles.header}>
      <Row justify="space-between">
        <AppText variant="headline">{patient.name}</AppText>
        <Icon name="forward" size={18} color="textSecondary" />
      </Row>
      <Row isWrapping>
        <AppText variant="caption" color="textSecondary">
          {birthDate}
        </AppText>
        {badges.map((badge) => (
          <Chip key={badge.label} {...badge} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
