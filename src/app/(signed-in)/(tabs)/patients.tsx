import { router } from 'expo-router';

import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useDutyOffer } from '@/hooks/use-duty-offer';
import { usePatientList } from '@/hooks/use-patient-list';
import { useSelectedTeam } from '@/hooks/use-selected-team';
import { useTeamStatus } from '@/hooks/use-team-status';
import type { Patient } from '@/models/api';
import { getPatientRoute } from '@/models/routes';
import { formatInstant } from '@/models/time';
import { NoPatientsState } from '@/ui/patient-list/no-patients-state';
import { PatientList } from '@/ui/patient-list/patient-list';
import { TeamSwitch } from '@/ui/patient-list/team-switch';
import { WorkloadCard } from '@/ui/patient-list/workload-card';
import { Button } from '@/ui/primitives/button';
import { TabScreen } from '@/ui/primitives/tab-screen';
import { DutyOffer } from '@/ui/settings/duty-offer';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

function openPatient({ id }: Patient) {
  router.navigate(getPatientRoute(id));
}

export default function PatientsRoute() {
  const { refresh, noPatients, onLinkPatient } = useTeamStatus();
  const { hasPatients, counts, list } = usePatientList(refresh);
  const connection = useConnectionStatus();
  const dutyOffer = useDutyOffer();

  const notices = (
    <>
      <ConnectionBanner {...connection} isScreenEmpty={!hasPatients} />
      {dutyOffer && <DutyOffer {...dutyOffer} />}
    </>
  );
  const linkButton = hasPatients && onLinkPatient && (
    <Button label="Link patient" icon="add" size="small" onPress={onLinkPatient} />
  );

  return (
    <TabScreen
      title="Patients"
      overline={<TeamSwitch {...useSelectedTeam()} />}
      subtitle={formatInstant(list.clock.now, list.clock.timeZone, 'dddd D MMMM')}
      action={linkButton}
      refresh={refresh}
      hasList={hasPatients}
    >
      {hasPatients ? (
        <PatientList {...list} refresh={refresh} onOpenPatient={openPatient}>
          {notices}
          <WorkloadCard
            counts={counts}
            clock={list.clock}
            onPress={() => router.navigate('/round')}
          />
        </PatientList>
      ) : (
        <>
          {notices}
          <NoPatientsState {...noPatients} />
        </>
      )}
    </TabScreen>
  );
}
