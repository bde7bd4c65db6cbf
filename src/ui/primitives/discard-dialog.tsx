import { ConfirmationDialog } from './confirmation-dialog';

type Props = {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden: () => void;
};

export function DiscardDialog(props: Props) {
  return (
    <ConfirmationDialog
      {...props}
      title="Discard what you entered?"
      message="It has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
