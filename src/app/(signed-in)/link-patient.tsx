import { Redirect } from 'expo-router';

import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useLinkPatient } from '@/hooks/use-link-patient';
import { useSelectedTeam } from '@/hooks/use-selected-team';
import { LinkPatientForm } from '@/ui/linking/link-patient-form';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function LinkPatientRoute() {
  const { isCoordinator } = useCurrentUser();
  const { team } = useSelectedTeam();
  const linking = useLinkPatient(team?.id);
  const connection = useConnectionStatus();

  if (!isCoordinator || !team) return <Redirect href="/patients" />;
  return (
    <LinkPatientForm {...linking} team={team}>
      <ConnectionBanner {...connection} />
    </LinkPatientForm>
  );
}
