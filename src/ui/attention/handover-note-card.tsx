import type { AttentionItem, HandoverNote } from '@/models/attention';
import { ATTENTION_APPEARANCE, describeAttentionItem } from '@/models/attention-text';
import { formatDateAndTime, type ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';

import { PatientLine } from './patient-line';

type Props = { note: HandoverNote; clock: ZonedNow; onOpen: (item: AttentionItem) => void };

export function HandoverNoteCard({
  note: { patient, acknowledgement, item },
  clock,
  onOpen,
}: Props) {
  const { title, icon } = ATTENTION_APPEARANCE[acknowledgement.kind];
  const text = item && describeAttentionItem(item, clock);
  return (
    <RowGroup>
      <PatientLine patient={patient} />
      <ListRow
        title={text?.title ?? title}
        subtitle={text?.subject}
        icon={icon}
        iconTone="neutral"
        onPress={item && (() => onOpen(item))}
      >
        <AppText>{acknowledgement.note}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${acknowledgement.userName} · ${formatDateAndTime(acknowledgement.acknowledgedAt, clock)}`}
        </AppText>
      </ListRow>
    </RowGroup>
  );
}
