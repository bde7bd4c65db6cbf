import { Banner } from '@/ui/primitives/banner';
import { ConfirmationDialog } from '@/ui/primitives/confirmation-dialog';

import type { AbsenceModalProps } from './absence-modal-props';

type Props = AbsenceModalProps & { onConfirm: () => Promise<void> };

export function WithdrawDialog({
  isVisible,
  patientLabel,
  submission: { isLoading, errorText },
  onConfirm,
  onClose,
}: Props) {
  return (
    <ConfirmationDialog
      isVisible={isVisible}
      icon="absence"
      title="Withdraw this absence?"
      message={`${patientLabel}. The doses that are still to come are scheduled again.`}
      confirmLabel="Yes, withdraw it"
      isLoading={isLoading}
      onConfirm={onConfirm}
      onCancel={onClose}
    >
      {!!errorText && <Banner tone="danger" title="Not withdrawn" message={errorText} />}
    </ConfirmationDialog>
  );
}
