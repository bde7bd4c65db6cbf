import type { Patient } from '@/models/api';
import { formatBirthDate } from '@/models/patient-identity';
import { Banner } from '@/ui/primitives/banner';
import { ConfirmationDialog } from '@/ui/primitives/confirmation-dialog';

type Props = {
  patient: Patient;
  isVisible: boolean;
  isLoading: boolean;
  error: string | undefined;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
};

export function UnlinkDialog({ patient, error, ...dialog }: Props) {
  return (
    <ConfirmationDialog
      {...dialog}
      icon="unlink"
      title={`Unlink ${patient.name}?`}
      message={`Born ${formatBirthDate(patient.birthDate)}. Doses that are still open are cancelled, and your team no longer sees this patient. The history is kept.`}
      confirmLabel="Unlink"
      isDestructive
    >
      {!!error && <Banner tone="danger" title="Still linked" message={error} />}
    </ConfirmationDialog>
  );
}
