import { View } from 'react-native';

import { getAbsenceLabel } from '@/models/absence';
import type { Absence } from '@/models/api';
import { formatDateAndTime, toMilliseconds, type ZonedNow } from '@/models/time';
import { Button } from '@/ui/primitives/button';
import { CardActions } from '@/ui/primitives/card-actions';
import { Chip } from '@/ui/primitives/chip';
import { IconTile } from '@/ui/primitives/icon-tile';
import { KeyValueRow } from '@/ui/primitives/key-value-row';
import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';

type Props = {
  absence: Absence;
  clock: ZonedNow;
  isDisabled: boolean;
  onRecordReturn: () => void;
  onWithdraw: () => void;
};

export function AbsenceCard({ absence, clock, isDisabled, onRecordReturn, onWithdraw }: Props) {
  const { kind, startsAt, endsAt, note } = absence;
  const label = getAbsenceLabel(absence);
  const startTime = formatDateAndTime(startsAt, clock);
  const hasStarted = toMilliseconds(startsAt) <= clock.now;
  const tone = hasStarted ? 'info' : 'neutral';

  return (
    <RowGroup>
      <ListRow
        title={label}
        subtitle={note ?? undefined}
        leading={<IconTile icon={kind === 'hospital' ? 'absence' : 'calendar'} tone={tone} />}
        trailing={<Chip label={hasStarted ? 'Now' : 'Planned'} tone={tone} />}
      />
      <KeyValueRow label="Away from" value={startTime} />
      <View>
        <KeyValueRow
          label="Expected back"
          value={endsAt === null ? 'Not known yet' : formatDateAndTime(endsAt, clock)}
        />
        <CardActions>
          <Button
            label="Withdraw"
            accessibilityLabel={`Withdraw: ${label}, from ${startTime}`}
            variant="secondary"
            size="small"
            isDisabled={isDisabled}
            onPress={onWithdraw}
          />
          {hasStarted && (
            <Button
              label="Record return"
              size="small"
              isDisabled={isDisabled}
              onPress={onRecordReturn}
            />
          )}
        </CardActions>
      </View>
    </RowGroup>
  );
}
