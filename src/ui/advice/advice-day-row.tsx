import type { Schemas } from '@/models/api';
import { formatDose, formatTabletCount } from '@/models/dose-format';
import { formatDay } from '@/models/inr-format';
import { Chip } from '@/ui/primitives/chip';
import { KeyValueRow } from '@/ui/primitives/key-value-row';

type Props = { day: Schemas['AdviceDay']; tabletMg?: number | null };

export function AdviceDayRow({ day: { date, doseMg }, tabletMg = null }: Props) {
  return (
    <KeyValueRow
      label={formatDay(date)}
      detail={formatTabletCount(doseMg, tabletMg) ?? undefined}
      value={
        doseMg === 0 ? (
          <Chip label="Do not give" tone="warning" icon="cancelled" />
        ) : (
          formatDose(doseMg, 'mg')
        )
      }
    />
  );
}
