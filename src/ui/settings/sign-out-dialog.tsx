import { describeStoredRecords } from '@/models/connection-notice';
import { Banner } from '@/ui/primitives/banner';
import { ConfirmationDialog } from '@/ui/primitives/confirmation-dialog';

type Props = {
  isVisible: boolean;
  isOnline: boolean;
  isOnDuty: boolean;
  unsentCount: number;
  onConfirm: () => unknown;
  onCancel: () => void;
};

export function SignOutDialog({ isOnline, isOnDuty, unsentCount, ...dialog }: Props) {
  const dutyText = isOnDuty && isOnline ? ' You also go off duty.' : '';
  return (
    <ConfirmationDialog
      {...dialog}
      icon="signOut"
      title="Sign out?"
      message={`Patient data is removed from this phone.${dutyText}`}
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
      isDestructive={unsentCount > 0}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="unsent"
          title={describeStoredRecords(unsentCount).title}
          message="Your team can’t see what you recorded until you sign in on this phone again."
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="offline"
          title="You are offline"
          message={`You can’t sign in again without a connection.${isOnDuty ? ' Colleagues will still see you as on duty.' : ''}`}
        />
      )}
    </ConfirmationDialog>
  );
}
