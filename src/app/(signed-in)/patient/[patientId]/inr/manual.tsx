import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useGoBack } from '@/hooks/use-go-back';
import { useInrForm } from '@/hooks/use-inr-form';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { useServices } from '@/hooks/use-services';
import type { PatientView } from '@/models/patient-view';
import { RoutePatient } from '@/providers/route-patient';
import { getServiceCallAction } from '@/ui/inr/call-action';
import { InrFormScreen } from '@/ui/inr/inr-form-screen';
import { InrValueField } from '@/ui/inr/inr-value-field';
import { MeasuredAtField } from '@/ui/inr/measured-at-field';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function ManualEntryRoute() {
  return <RoutePatient component={ManualEntry} />;
}

function ManualEntry({ patient }: { patient: PatientView }) {
  const form = useInrForm(patient);
  const connectionStatus = useConnectionStatus();
  const { DateTimePicker } = useServices();
  const { timeZone } = useCurrentUser();
  const callPhone = usePhoneCall();
  const goBack = useGoBack();

  return (
    <InrFormScreen
      title="Manual entry"
      submitLabel="Send"
      patient={patient}
      form={form}
      onBack={goBack}
    >
      <ConnectionBanner {...connectionStatus} />
      <InrValueField form={form.state} callAction={getServiceCallAction(patient, callPhone)} />
      <MeasuredAtField form={form.state} timeZone={timeZone} DateTimePicker={DateTimePicker} />
    </InrFormScreen>
  );
}
