import { formatCount } from '@/models/dose-format';
import { formatBirthDate, formatCareNumber, getAgeInYears } from '@/models/patient-identity';
import type { PatientView } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { AllergyChip } from '@/ui/patient/allergy-chip';
import { AppText } from '@/ui/primitives/app-text';
import { Avatar } from '@/ui/primitives/avatar';
import { Column, Row } from '@/ui/primitives/flex';

export function OverviewHeader({ patient, clock }: { patient: PatientView; clock: ZonedNow }) {
  const details = [
    formatBirthDate(patient.birthDate),
    formatCount(getAgeInYears(patient.birthDate, clock), 'year'),
    formatCareNumber(patient.careNumber),
  ];
  return (
    <Row gap="md">
      <Avatar name={patient.name} size="large" />
      <Column gap="xs" align="flex-start" isFlexible>
        <Column gap="none">
          <AppText role="heading" variant="title">
            {patient.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        </Column>
        <AllergyChip allergies={patient.allergies} />
      </Column>
    </Row>
  );
}
