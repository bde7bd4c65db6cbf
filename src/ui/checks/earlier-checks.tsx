import type { Schemas } from '@/models/api';
import type { Badge } from '@/models/badge';
import type { InboxCheck } from '@/models/check-inbox';
import { formatAdministrationDose } from '@/models/dose-format';
import { getCheckStatus } from '@/models/double-check';
import { formatRecentTime, type ZonedNow } from '@/models/time';
import { Chip } from '@/ui/primitives/chip';
import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';
import { SectionHeading } from '@/ui/primitives/section-heading';

const statusBadges: Record<Schemas['CheckStatus'], Badge> = {
  pending: { label: 'Pending', tone: 'info', icon: 'pending' },
  approved: { label: 'Approved', tone: 'success', icon: 'approved' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'notGiven' },
  expired: { label: 'Expired', tone: 'warning', icon: 'due' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'cancelled' },
  voided: { label: 'Dose changed', tone: 'neutral', icon: 'changed' },
};

export function EarlierChecks({ items, clock }: { items: InboxCheck[]; clock: ZonedNow }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title="Earlier" />
      <RowGroup>
        {items.map(({ patient, administration: { drug, unit }, check }) => (
          <ListRow
            key={check.id}
            title={patient.name}
            subtitle={`${drug} ${formatAdministrationDose({ dose: check.dose, unit })}\n${formatRecentTime(check.createdAt, clock)}`}
            trailing={<Chip {...statusBadges[getCheckStatus(check, clock.now)]} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
