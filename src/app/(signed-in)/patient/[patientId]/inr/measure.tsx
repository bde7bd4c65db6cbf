import { router } from 'expo-router';

import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useGoBack } from '@/hooks/use-go-back';
import { useInrForm } from '@/hooks/use-inr-form';
import { useMeterSession } from '@/hooks/use-meter-session';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { useServices } from '@/hooks/use-services';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { findAnticoagulationService } from '@/models/anticoagulation';
import type { MeterResult } from '@/models/meter-reading';
import { canRestart } from '@/models/meter-state';
import type { PatientView } from '@/models/patient-view';
import { getPatientRoute } from '@/models/routes';
import { RoutePatient } from '@/providers/route-patient';
import { getServiceCallAction } from '@/ui/inr/call-action';
import { InrFormScreen } from '@/ui/inr/inr-form-screen';
import { MeasuredAtField } from '@/ui/inr/measured-at-field';
import { MeterProblemMessage } from '@/ui/meter/meter-problem-message';
import { MeterProgress } from '@/ui/meter/meter-progress';
import { MeterResultCard, MeterResultWarnings } from '@/ui/meter/meter-result-card';
import { StoredResultMessage } from '@/ui/meter/stored-result-message';
import { PatientHeader } from '@/ui/patient/patient-header';
import { Button } from '@/ui/primitives/button';
import { ButtonRow } from '@/ui/primitives/button-row';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

const TITLE = 'Measure INR';

export default function MeasureRoute() {
  return <RoutePatient component={Measure} />;
}

function Measure({ patient }: { patient: PatientView }) {
  const { state, selectMeter, restart, openSettings } = useMeterSession();
  const connectionStatus = useConnectionStatus();
  const callPhone = usePhoneCall();
  const goBack = useGoBack();
  if (state.kind === 'result') return <ResultConfirmation patient={patient} result={state} />;

  const { id, name, birthDate } = patient;
  return (
    <StackScreen
      title={TITLE}
      onBack={goBack}
      header={<PatientHeader patient={{ name, birthDate }} />}
      footer={
        <ButtonRow>
          <Button
            label="Manual entry"
            variant="secondary"
            onPress={() => router.replace(`${getPatientRoute(id)}/inr/manual`)}
          />
          {canRestart(state) && <Button label="Try again" icon="retry" onPress={restart} />}
        </ButtonRow>
      }
    >
      <ConnectionBanner {...connectionStatus} />
      {state.kind === 'problem' ? (
        <MeterProblemMessage
          problem={state.problem}
          servicePhone={findAnticoagulationService(patient)?.phone ?? null}
          callAction={getServiceCallAction(patient, callPhone)}
          onOpenSettings={openSettings}
        />
      ) : state.kind === 'alreadyStored' ? (
        <StoredResultMessage ownerName={state.owner.name} isSamePatient={state.owner.id === id} />
      ) : (
        <MeterProgress state={state} onSelectMeter={selectMeter} />
      )}
    </StackScreen>
  );
}

function ResultConfirmation({ patient, result }: { patient: PatientView; result: MeterResult }) {
  const form = useInrForm(patient, result);
  const connectionStatus = useConnectionStatus();
  const { DateTimePicker } = useServices();
  const clock = useZonedNow();
  const goBack = useGoBack();

  return (
    <InrFormScreen
      title={TITLE}
      submitLabel="Confirm and send"
      patient={patient}
      form={form}
      onBack={goBack}
    >
      <ConnectionBanner {...connectionStatus} />
      <MeterResultCard result={result} clock={clock} />
      <MeterResultWarnings result={result} clock={clock} />
      {result.measuredAt === null && (
        <MeasuredAtField
          form={form.state}
          timeZone={clock.timeZone}
          DateTimePicker={DateTimePicker}
        />
      )}
    </InrFormScreen>
  );
}
