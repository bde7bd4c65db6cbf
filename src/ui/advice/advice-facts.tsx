import type { Advice } from '@/models/api';
import { formatDay, formatTargetRange } from '@/models/inr-format';
import { formatDateAndTime, type ZonedNow } from '@/models/time';
import { KeyValueRow } from '@/ui/primitives/key-value-row';
import { RowGroup } from '@/ui/primitives/row-group';

export function AdviceFacts({ advice, clock }: { advice: Advice; clock: ZonedNow }) {
  const { nextMeasurementDate, targetRange, issuedAt } = advice;
  return (
    <RowGroup>
      <KeyValueRow
        icon="calendar"
        label="Next measurement"
        value={formatDay(nextMeasurementDate)}
      />
      {targetRange && (
        <KeyValueRow icon="inr" label="Target INR" value={formatTargetRange(targetRange)} />
      )}
      <KeyValueRow icon="history" label="Issued" value={formatDateAndTime(issuedAt, clock)} />
    </RowGroup>
  );
}
