import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBirthDate } from '@/models/patient-identity';
import { AppText } from '@/ui/primitives/app-text';
import { Avatar } from '@/ui/primitives/avatar';
import { Row } from '@/ui/primitives/flex';
import { spacing } from '@/ui/tokens/metrics';

import { AllergyChip } from './allergy-chip';

type Props = {
  patient: { name: string; birthDate: string; allergies?: readonly string[] | null };
  trailing?: ReactNode;
};

/** Who an action is for. The allergy chip moves to its own line when it does not fit. */
export function PatientHeader({ patient: { name, birthDate, allergies }, trailing }: Props) {
  return (
    <Row justify="space-between" isWrapping>
      <View style={styles.identity}>
        <Avatar name={name} />
        <View accessible style={styles.text}>
          <AppText variant="headline">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatBirthDate(birthDate)}
          </AppText>
        </View>
      </View>
      {allergies !== undefined && <AllergyChip allergies={allergies} />}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
