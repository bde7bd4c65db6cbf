import { View } from 'react-native';

import type { Schemas } from '@/models/api';
import { formatBirthDate, formatCareNumber } from '@/models/patient-identity';
import { AppText } from '@/ui/primitives/app-text';
import { Avatar } from '@/ui/primitives/avatar';
import { Banner } from '@/ui/primitives/banner';
import { KeyValueRow } from '@/ui/primitives/key-value-row';
import { RowGroup } from '@/ui/primitives/row-group';
import { rowStyle } from '@/ui/primitives/row-style';
import { SectionHeading } from '@/ui/primitives/section-heading';

type Props = { candidate: Schemas['PatientLookupResponse']; teamId: string };

export function LinkCandidateCard({ candidate, teamId }: Props) {
  const { name, birthDate, careNumber, linkedTeamId, linkedTeamName } = candidate;
  return (
    <>
      <SectionHeading title={linkedTeamId ? 'Patient found' : 'Is this the right patient?'} />
      <RowGroup>
        <View style={rowStyle}>
          <Avatar name={name} size="large" />
          <AppText variant="title">{name}</AppText>
        </View>
        <KeyValueRow label="Born" value={formatBirthDate(birthDate)} />
        <KeyValueRow label="Care number" value={formatCareNumber(careNumber)} />
      </RowGroup>
      {linkedTeamId === teamId && <Banner tone="success" title="Already linked to your team" />}
      {!!linkedTeamId && linkedTeamId !== teamId && (
        <Banner
          tone="warning"
          title={`Linked to ${linkedTeamName}`}
          message="That team’s coordinator must unlink this patient first."
        />
      )}
    </>
  );
}
