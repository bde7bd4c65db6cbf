import { getRecordFacts, type AdministrationRecord } from '@/models/administration-record';
import type { ZonedNow } from '@/models/time';
import { KeyValueRow } from '@/ui/primitives/key-value-row';
import { RowGroup } from '@/ui/primitives/row-group';

export function RecordFacts({ record, clock }: { record: AdministrationRecord; clock: ZonedNow }) {
  return (
    <RowGroup>
      {getRecordFacts(record, clock).map((fact) => (
        <KeyValueRow key={fact.label} {...fact} />
      ))}
    </RowGroup>
  );
}
