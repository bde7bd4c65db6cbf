import { useStore } from '@tanstack/react-form';

import { useCheckRequest } from '@/hooks/use-check-request';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useDoubleCheck } from '@/hooks/use-double-check';
import { useGoBack } from '@/hooks/use-go-back';
import type { AdministrationRecord } from '@/models/administration-record';
import { RouteAdministration } from '@/providers/route-administration';
import { CheckRequestFields } from '@/ui/checks/check-request-fields';
import { CheckersPlaceholder } from '@/ui/checks/checkers-placeholder';
import { DoseSummaryPanel } from '@/ui/checks/dose-summary-panel';
import { PhotoField } from '@/ui/checks/photo-field';
import { useCheckRequestForm } from '@/ui/checks/use-check-request-form';
import { PatientHeader } from '@/ui/patient/patient-header';
import { DiscardDialog } from '@/ui/primitives/discard-dialog';
import { OnlineSubmitButton } from '@/ui/primitives/online-submit-button';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

const TITLE = 'Request double check';

export default function RequestCheckRoute() {
  return <RouteAdministration title={TITLE} component={RequestCheckScreen} />;
}

function RequestCheckScreen({ record }: { record: AdministrationRecord }) {
  const { patient, administration } = record;
  const goBack = useGoBack();
  const { clock, isOnline, onCallCoordinator } = useDoubleCheck(record);
  const request = useCheckRequest(administration.id);
  const { dialog, allowLeaving } = useDiscardGuard(request.photo.uri !== undefined);
  const needsDose = administration.dose === null;
  const form = useCheckRequestForm(needsDose, async (values) => {
    if (!(await request.sendRequest(values))) return;
    allowLeaving();
    goBack();
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const checkers = request.checkers?.length ? request.checkers : undefined;

  return (
    <StackScreen
      title={TITLE}
      onBack={goBack}
      header={<PatientHeader patient={patient} />}
      footer={
        checkers && (
          <OnlineSubmitButton
            label="Send request"
            icon="send"
            isOnline={isOnline}
            isLoading={isSubmitting}
            errorText={request.errorText}
            onPress={() => form.handleSubmit()}
          />
        )
      }
    >
      <ConnectionBanner {...useConnectionStatus()} />
      <DoseSummaryPanel administration={administration} clock={clock} />
      {checkers ? (
        <>
          <CheckRequestFields form={form} checkers={checkers} needsDose={needsDose} />
          <PhotoField {...request.photo} />
        </>
      ) : (
        <CheckersPlaceholder
          isLoaded={request.checkers !== undefined}
          errorText={request.loadErrorText}
          onRetry={request.reloadCheckers}
          onCallCoordinator={onCallCoordinator}
        />
      )}
      <DiscardDialog {...dialog} />
    </StackScreen>
  );
}
