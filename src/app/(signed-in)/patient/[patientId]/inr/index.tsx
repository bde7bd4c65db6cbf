import { router } from 'expo-router';

import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useGoBack } from '@/hooks/use-go-back';
import { useInrHistory } from '@/hooks/use-inr-history';
import { useMeasurementSheet } from '@/hooks/use-measurement-sheet';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { useResendMeasurement } from '@/hooks/use-resend-measurement';
import { useSync } from '@/hooks/use-sync';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { findFailedMeasurement } from '@/models/anticoagulation';
import { getInrNotices } from '@/models/anticoagulation-notices';
import { formatPatientLabel } from '@/models/patient-identity';
import type { PatientView } from '@/models/patient-view';
import { getPatientRoute } from '@/models/routes';
import { RoutePatient } from '@/providers/route-patient';
import { EarlierAdvice } from '@/ui/advice/earlier-advice';
import { getServiceCallAction } from '@/ui/inr/call-action';
import { DosingSchedule } from '@/ui/inr/dosing-schedule';
import { InrNotices } from '@/ui/inr/inr-notices';
import { InrSummary } from '@/ui/inr/inr-summary';
import { MeasurementList } from '@/ui/inr/measurement-list';
import { MeasurementSheet } from '@/ui/inr/measurement-sheet';
import { PatientHeader } from '@/ui/patient/patient-header';
import { Button, type ButtonAction } from '@/ui/primitives/button';
import { ButtonRow } from '@/ui/primitives/button-row';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function InrRoute() {
  return <RoutePatient component={InrOverview} />;
}

function InrOverview({ patient }: { patient: PatientView }) {
  const { id, name, birthDate, anticoagulation } = patient;
  const { measurements, earlierAdvice } = useInrHistory(patient);
  const { openSheet, sheet } = useMeasurementSheet(measurements);
  const { resend, resendingId } = useResendMeasurement();
  const { isRefreshing, refresh } = useSync();
  const connectionStatus = useConnectionStatus();
  const clock = useZonedNow();
  const callPhone = usePhoneCall();
  const goBack = useGoBack();
  const openAdvice = () => router.navigate(`${getPatientRoute(id)}/advice`);
  const failedMeasurement = findFailedMeasurement(anticoagulation);
  const resendAction: ButtonAction | undefined = failedMeasurement && {
    label: resendingId ? 'Sending…' : 'Send again',
    accessibilityLabel: 'INR not sent, send again',
    icon: 'retry',
    onPress: () => resend(failedMeasurement.id),
  };

  return (
    <StackScreen
      title="INR"
      onBack={goBack}
      header={<PatientHeader patient={{ name, birthDate }} />}
      refresh={{ isRefreshing, onRefresh: refresh }}
      footer={
        <ButtonRow>
          <Button
            label="Manual entry"
            variant="secondary"
            onPress={() => router.navigate(`${getPatientRoute(id)}/inr/manual`)}
          />
          <Button
            label="Measure"
            icon="bluetooth"
            onPress={() => router.navigate(`${getPatientRoute(id)}/inr/measure`)}
          />
        </ButtonRow>
      }
    >
      <ConnectionBanner {...connectionStatus} />
      <InrNotices
        notices={getInrNotices(anticoagulation, clock)}
        callAction={getServiceCallAction(patient, callPhone)}
        resendAction={resendAction}
        onOpenAdvice={openAdvice}
      />
      <InrSummary
        anticoagulation={anticoagulation}
        hasOtherMeasurements={measurements.length > 0}
        clock={clock}
      />
      <DosingSchedule
        patient={patient}
        clock={clock}
        onOpenAdvice={openAdvice}
        onCall={callPhone}
      />
      {measurements.length > 0 && (
        <>
          <MeasurementList
            measurements={measurements}
            clock={clock}
            resendingId={resendingId}
            onOpen={openSheet}
            onResend={resend}
          />
          <EarlierAdvice state={earlierAdvice} clock={clock} />
        </>
      )}
      {sheet && (
        <MeasurementSheet {...sheet} patientLabel={formatPatientLabel(patient)} clock={clock} />
      )}
    </StackScreen>
  );
}
