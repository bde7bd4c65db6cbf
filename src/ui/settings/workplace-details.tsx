import type { Profile } from '@/models/api';
import { formatInstant } from '@/models/time';
import { KeyValueRow } from '@/ui/primitives/key-value-row';
import { RowGroup } from '@/ui/primitives/row-group';

export function WorkplaceDetails({ user, now }: { user: Profile; now: number }) {
  const teamNames = user.teams.map(({ name }) => name);
  return (
    <RowGroup>
      <KeyValueRow label="Organisation" value={user.organisationName} />
      <KeyValueRow
        label={teamNames.length > 1 ? 'Teams' : 'Team'}
        value={teamNames.join(', ') || 'None yet'}
      />
      <KeyValueRow label="Time zone" value={formatInstant(now, user.timeZone, '[UTC]Z')} />
    </RowGroup>
  );
}
