import { ConfirmationDialog } from './confirmation-dialog';

export const DISCARD_QUESTION = 'Discard what you entered?';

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
      title={DISCARD_QUESTION}
      message="It has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
