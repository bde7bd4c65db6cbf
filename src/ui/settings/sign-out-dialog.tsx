import { describeStoredRecords } from '@/models/connection-notice';
import { Banner } from '@/ui/primitives/banner';
import { ConfirmationDialog } from '@/ui/primitives/confirmation-dialog';
import { RefusedRecordsBanner } from '@/ui/sync/refused-records-banner';

type Props = {
  isVisible: boolean;
  isOnline: boolean;
  isOnDuty: boolean;
  unsentCount: number;
  refusedCount: number;
  onConfirm: () => unknown;
  onCancel: () => void;
};

export function SignOutDialog({ isOnline, isOnDuty, unsentCount, refusedCount, ...dialog }: Props) {
  const dutyText = isOnDuty && isOnline ? ' You also go off duty.' : '';
  const hasOpenRecords = unsentCount > 0 || refusedCount > 0;
  return (
    <ConfirmationDialog
      {...dialog}
      icon="signOut"
      title="Sign out?"
      message={`Patient data is removed from this phone.${dutyText}`}
      confirmLabel={hasOpenRecords ? 'Sign out anyway' : 'Sign out'}
      isDestructive={hasOpenRecords}
    >
      {refusedCount > 0 && <RefusedRecordsBanner refusedCount={refusedCount} />}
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
