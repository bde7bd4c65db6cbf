import { formatCount } from '@/models/dose-format';
import { formatBirthDate, formatCareNumber, getAgeInYears } from '@/models/patient-identity';
import type { PatientView } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { AllergyChip } from '@/ui/patient/allergy-chip';
import { AppText } from '@/ui/primitives/app-text';
import { Avatar } from '@/ui/primitives/avatar';
import { Column, Row } from '@/ui/primitives/flex';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';

export function OverviewHeader({ patient, clock }: { patient: PatientView; clock: ZonedNow }) {
  const isNarrow = useIsNarrow();
  const details = [
    formatBirthDate(patient.birthDate),
    formatCount(getAgeInYears(patient.birthDate, clock), 'year'),
    formatCareNumber(patient.careNumber),
  ];
  const allergyChip = <AllergyChip allergies={patient.allergies} />;
  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar name={patient.name} size={isNarrow ? 'medium' : 'large'} />
        <Column gap="xs" align="flex-start" isFlexible>
          <Column gap="none">
            <AppText role="heading" variant="title">
              {patient.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {details.join(' · ')}
            </AppText>
          </Column>
          {!isNarrow && allergyChip}
        </Column>
      </Row>
      {isNarrow && <Row>{allergyChip}</Row>}
    </Column>
  );
}
