import { View } from 'react-native';

import type { Patient } from '@/models/api';
import { formatBirthDate } from '@/models/patient-identity';
import { AppText } from '@/ui/primitives/app-text';
import { Row } from '@/ui/primitives/flex';
import { rowStyle } from '@/ui/primitives/row-style';

export function PatientLine({ patient }: { patient: Patient }) {
  return (
    <View accessible style={rowStyle}>
      <Row justify="space-between" isFlexible isWrapping>
        <AppText variant="headline">{patient.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatBirthDate(patient.birthDate)}
        </AppText>
      </Row>
    </View>
  );
}
