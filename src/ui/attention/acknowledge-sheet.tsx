import type { AttentionItem } from '@/models/attention';
import {
  ACKNOWLEDGEMENT_PRESETS,
  ATTENTION_APPEARANCE,
  describeAttentionItem,
} from '@/models/attention-text';
import { formatPatientLabel } from '@/models/patient-identity';
import type { ZonedNow } from '@/models/time';
import { NoteSheet } from '@/ui/administration/note-sheet';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';

type Props = {
  item: AttentionItem;
  clock: ZonedNow;
  isVisible: boolean;
  onSave: (item: AttentionItem, note: string) => Promise<void>;
  onClose: () => void;
};

export function AcknowledgeSheet({ item, clock, onSave, ...sheet }: Props) {
  const { title, subject } = describeAttentionItem(item, clock);

  return (
    <NoteSheet
      {...sheet}
      title="Acknowledge"
      subtitle={formatPatientLabel(item.patient)}
      field={{
        placeholder: 'What was done, and what is left to do?',
        presets: ACKNOWLEDGEMENT_PRESETS,
      }}
      requiredText="Say what was done, so that the next shift knows."
      onSave={(note) => onSave(item, note)}
    >
      <Banner
        tone="neutral"
        icon={ATTENTION_APPEARANCE[item.kind].icon}
        title={title}
        message={subject}
      />
      <AppText variant="caption" color="textSecondary">
        This takes the item off your whole team’s list. The record itself does not change.
      </AppText>
    </NoteSheet>
  );
}
