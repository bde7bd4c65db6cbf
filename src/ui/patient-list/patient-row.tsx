import { memo } from 'react';

import type { Badge } from '@/models/badge';
import type { DayWindow } from '@/models/listed-doses';
import { summarizePatient } from '@/models/patient-summary';
import type { PatientView } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { Avatar } from '@/ui/primitives/avatar';
import { Chip } from '@/ui/primitives/chip';
import { ChipList } from '@/ui/primitives/chip-list';
import { ListRow } from '@/ui/primitives/list-row';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';

type Props = {
  patient: PatientView;
  day: DayWindow;
  clock: ZonedNow;
  onOpen: (patient: PatientView) => void;
};

export const PatientRow = memo(function PatientRow({ patient, day, clock, onOpen }: Props) {
  const isNarrow = useIsNarrow();
  const { identity, dueLabel, badges, accessibilityLabel } = summarizePatient(patient, day, clock);
  const dueBadge: Badge | null = dueLabel ? { label: dueLabel, tone: 'accent' } : null;
  return (
    <ListRow
      title={patient.name}
      subtitle={identity}
      leading={<Avatar name={patient.name} />}
      trailing={dueBadge && !isNarrow && <Chip {...dueBadge} />}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onOpen(patient)}
    >
      <ChipList badges={dueBadge && isNarrow ? [dueBadge, ...badges] : badges} />
    </ListRow>
  );
});
