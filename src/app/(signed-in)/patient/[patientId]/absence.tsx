import { useAbsenceActions } from '@/hooks/use-absence-actions';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useGetNow } from '@/hooks/use-get-now';
import { useGoBack } from '@/hooks/use-go-back';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { useSync } from '@/hooks/use-sync';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { listOpenAbsences } from '@/models/absence';
import { formatPatientLabel } from '@/models/patient-identity';
import type { PatientView } from '@/models/patient-view';
import { RoutePatient } from '@/providers/route-patient';
import { AbsenceCard } from '@/ui/absence/absence-card';
import { AddAbsenceSheet } from '@/ui/absence/add-absence-sheet';
import { ReturnSheet } from '@/ui/absence/return-sheet';
import { WithdrawDialog } from '@/ui/absence/withdraw-dialog';
import { PatientHeader } from '@/ui/patient/patient-header';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function AbsenceRoute() {
  return <RoutePatient component={AbsenceScreen} />;
}

function AbsenceScreen({ patient }: { patient: PatientView }) {
  const { name, birthDate } = patient;
  const clock = useZonedNow();
  const isOnline = useIsOnline();
  const { isRefreshing, refresh } = useSync();
  const { selectedAbsence, showModal, getModalProps, saveAbsence, saveReturn, withdrawAbsence } =
    useAbsenceActions(patient.id);
  const picker = { DateTimePicker: useServices().DateTimePicker, clock, getNow: useGetNow() };
  const absences = listOpenAbsences(patient.absences, clock.now);
  const patientLabel = formatPatientLabel(patient);

  return (
    <StackScreen
      title="Absence"
      onBack={useGoBack()}
      header={<PatientHeader patient={{ name, birthDate }} />}
      refresh={{ isRefreshing, onRefresh: refresh }}
      footer={
        <>
          {!isOnline && (
            <AppText variant="caption" color="textSecondary" align="center">
              Adding or changing an absence needs a connection.
            </AppText>
          )}
          <Button
            label="Add absence"
            icon="add"
            variant={absences.length === 0 ? 'primary' : 'secondary'}
            isDisabled={!isOnline}
            onPress={() => showModal('add')}
          />
        </>
      }
    >
      <ConnectionBanner {...useConnectionStatus()} />
      {absences.length === 0 && (
        <StateMessage
          illustration="absence"
          title="No absence planned"
          message="Add a hospital stay or leave. Doses in that time are cancelled instead of missed."
        />
      )}
      {absences.map((absence) => (
        <AbsenceCard
          key={absence.id}
          absence={absence}
          clock={clock}
          isDisabled={!isOnline}
          onRecordReturn={() => showModal('return', absence)}
          onWithdraw={() => showModal('withdraw', absence)}
        />
      ))}
      <AddAbsenceSheet
        {...getModalProps('add')}
        patientLabel={patientLabel}
        picker={picker}
        onSave={saveAbsence}
      />
      {selectedAbsence && (
        <>
          <ReturnSheet
            {...getModalProps('return')}
            patientLabel={patientLabel}
            absence={selectedAbsence}
            picker={picker}
            onSave={saveReturn}
          />
          <WithdrawDialog
            {...getModalProps('withdraw')}
            patientLabel={patientLabel}
            onConfirm={() => withdrawAbsence(selectedAbsence)}
          />
        </>
      )}
    </StackScreen>
  );
}
