import { memo } from 'react';

import type { Badge } from '@/models/badge';
import type { DayWindow } from '@/models/listed-doses';
import { summarizePatient } from '@/models/patient-summary';
import type { PatientView } from '@/models/patient-view';
import { Avatar } from '@/ui/primitives/avatar';
import { Chip } from '@/ui/primitives/chip';
import { ChipList } from '@/ui/primitives/chip-list';
import { areListItemPropsEqual } from '@/ui/primitives/list-item-props';
import { ListRow } from '@/ui/primitives/list-row';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';
import { useIsTextLarge } from '@/ui/primitives/use-is-text-large';

type Props = {
  patient: PatientView;
  clock: DayWindow;
  onOpen: (patient: PatientView) => void;
};

export const PatientRow = memo(function PatientRow({ patient, clock, onOpen }: Props) {
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  const { identity, dueLabel, badges, accessibilityLabel } = summarizePatient(patient, clock);
  const dueBadge: Badge | null = dueLabel ? { label: dueLabel, tone: 'accent' } : null;
  return (
    <ListRow
      title={patient.name}
      subtitle={identity}
      leading={!isTextLarge && <Avatar name={patient.name} />}
      trailing={dueBadge && !isNarrow && <Chip {...dueBadge} />}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onOpen(patient)}
    >
      <ChipList badges={dueBadge && isNarrow ? [dueBadge, ...badges] : badges} />
    </ListRow>
  );
}, areListItemPropsEqual);
