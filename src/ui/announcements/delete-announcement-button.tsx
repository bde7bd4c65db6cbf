import { useRef, useState } from 'react';

import { Button } from '@/ui/primitives/button';
import { ConfirmationDialog } from '@/ui/primitives/confirmation-dialog';

type Props = {
  isShared: boolean;
  isDisabled: boolean;
  isDeleting: boolean;
  onDelete: () => Promise<boolean>;
  /** Called once the dialog has closed, because iOS can't remove a screen under a modal. */
  onDeleted: () => void;
};

export function DeleteAnnouncementButton(props: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isDeleted = useRef(false);

  async function confirmDeletion() {
    isDeleted.current = await props.onDelete();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label="Delete announcement"
        icon="delete"
        variant="danger"
        size="medium"
        isDisabled={props.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        title="Delete this announcement?"
        message={`It disappears for your whole team${props.isShared ? ', and the linked providers are told' : ''}.`}
        icon="delete"
        confirmLabel="Delete"
        isDestructive
        isLoading={props.isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
        onHidden={() => isDeleted.current && props.onDeleted()}
      />
    </>
  );
}
