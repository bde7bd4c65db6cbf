import { REJECTION_PRESETS } from '@/models/check-forms';
import { NoteSheet } from '@/ui/administration/note-sheet';
import { Banner } from '@/ui/primitives/banner';

type Props = {
  isVisible: boolean;
  subtitle: string;
  errorText: string | undefined;
  onReject: (note: string) => Promise<unknown>;
  onClose: () => void;
};

export function RejectSheet({ errorText, onReject, ...sheet }: Props) {
  return (
    <NoteSheet
      {...sheet}
      title="Reject this dose"
      field={{ placeholder: 'What is wrong?', presets: REJECTION_PRESETS }}
      requiredText="Tell your colleague what is wrong."
      submitButton={{ label: 'Send rejection', variant: 'destructive' }}
      onSave={onReject}
    >
      {!!errorText && <Banner tone="danger" title="Not sent" message={errorText} />}
    </NoteSheet>
  );
}
