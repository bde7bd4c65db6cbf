import { useStore } from '@tanstack/react-form';

import { useAnnouncementEditor } from '@/hooks/use-announcement-editor';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PatientView } from '@/models/patient-view';
import { RoutePatient } from '@/providers/route-patient';
import { AnnouncementFields } from '@/ui/announcements/announcement-fields';
import { DeleteAnnouncementButton } from '@/ui/announcements/delete-announcement-button';
import { useAnnouncementForm } from '@/ui/announcements/use-announcement-form';
import { PatientHeader } from '@/ui/patient/patient-header';
import { DiscardDialog } from '@/ui/primitives/discard-dialog';
import { OnlineSubmitButton } from '@/ui/primitives/online-submit-button';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function AnnouncementEditorRoute() {
  return <RoutePatient component={AnnouncementEditor} />;
}

function AnnouncementEditor({ patient }: { patient: PatientView }) {
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const connection = useConnectionStatus();
  const editor = useAnnouncementEditor(patient);
  const form = useAnnouncementForm(editor.initialValues, async (values) => {
    if (await editor.saveAnnouncement(values)) leaveScreen();
  });
  const { isDefaultValue, isSubmitting } = useStore(form.store, (state) => state);
  const { dialog, allowLeaving } = useDiscardGuard(!isDefaultValue);
  const title = editor.isNew ? 'New announcement' : 'Edit announcement';

  function leaveScreen() {
    allowLeaving();
    goBack();
  }

  if (!editor.isAllowed) {
    return (
      <StackScreen title={title} onBack={goBack}>
        <StateMessage
          illustration="announcements"
          title="You can’t edit this"
          message="Coordinators write announcements, and only the author can change one."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      onBack={goBack}
      header={<PatientHeader patient={{ name: patient.name, birthDate: patient.birthDate }} />}
      footer={
        <OnlineSubmitButton
          label="Save"
          isOnline={isOnline}
          isLoading={isSubmitting}
          errorText={editor.errorText}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <ConnectionBanner {...connection} />
      <AnnouncementFields form={form} providerNames={patient.providers.map(({ name }) => name)} />
      {!editor.isNew && (
        <DeleteAnnouncementButton
          isShared={editor.initialValues.shared}
          isDisabled={!isOnline}
          isDeleting={editor.isDeleting}
          onDelete={editor.deleteAnnouncement}
          onDeleted={leaveScreen}
        />
      )}
      <DiscardDialog {...dialog} />
    </StackScreen>
  );
}
