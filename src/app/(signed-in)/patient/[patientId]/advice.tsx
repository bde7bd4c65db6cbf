import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useEnqueueWrites } from '@/hooks/use-enqueue-writes';
import { useGoBack } from '@/hooks/use-go-back';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { useSync } from '@/hooks/use-sync';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { getInrNotices } from '@/models/anticoagulation-notices';
import type { PatientView } from '@/models/patient-view';
import { RoutePatient } from '@/providers/route-patient';
import { CurrentAdvice } from '@/ui/advice/current-advice';
import { getServiceCallAction } from '@/ui/inr/call-action';
import { InrNotices } from '@/ui/inr/inr-notices';
import { PatientHeader } from '@/ui/patient/patient-header';
import { Button } from '@/ui/primitives/button';
import { Chip } from '@/ui/primitives/chip';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function AdviceRoute() {
  return <RoutePatient component={DosingAdvice} />;
}

function DosingAdvice({ patient }: { patient: PatientView }) {
  const { id, name, birthDate, anticoagulation } = patient;
  const enqueueWrites = useEnqueueWrites();
  const { isRefreshing, refresh } = useSync();
  const connectionStatus = useConnectionStatus();
  const clock = useZonedNow();
  const callPhone = usePhoneCall();
  const goBack = useGoBack();

  const advice = anticoagulation.currentAdvice;
  const callAction = getServiceCallAction(patient, callPhone);
  const notices = getInrNotices(anticoagulation, clock).filter(({ kind }) => kind !== 'newAdvice');

  return (
    <StackScreen
      title="Dosing advice"
      onBack={goBack}
      header={
        <PatientHeader
          patient={{ name, birthDate }}
          trailing={advice?.isNew && <Chip label="New" tone="accent" />}
        />
      }
      refresh={{ isRefreshing, onRefresh: refresh }}
      footer={
        advice?.isNew && (
          <Button
            label="Read"
            icon="check"
            onPress={() =>
              enqueueWrites([{ kind: 'readAdvice', patientId: id, adviceId: advice.id }])
            }
          />
        )
      }
    >
      <ConnectionBanner {...connectionStatus} />
      <InrNotices notices={notices} callAction={callAction} />
      {advice ? (
        <CurrentAdvice patient={patient} advice={advice} clock={clock} onCall={callPhone} />
      ) : (
        <StateMessage
          illustration="inr"
          title="No dosing advice"
          message="Advice follows a sent INR. If a dose is due before it arrives, call the anticoagulation service."
          action={callAction}
        />
      )}
    </StackScreen>
  );
}
