import { formatClockTime, type ZonedNow } from '@/models/time';
import { SwitchRow } from '@/ui/primitives/switch-row';

type Props = {
  isOnDuty: boolean;
  pendingValue: boolean | undefined;
  onDutyUntil: string | null;
  isOnline: boolean;
  clock: ZonedNow;
  onChange: (onDuty: boolean) => void;
};

function describeDuty({ isOnDuty, onDutyUntil, isOnline, clock }: Props): string {
  if (!isOnline) return 'Changing this needs a connection.';
  if (!isOnDuty) return 'Turn on so that colleagues can ask you for a double check.';
  const endText = onDutyUntil ? ` until ${formatClockTime(onDutyUntil, clock.timeZone)}` : '';
  return `Colleagues can ask you for a double check${endText}.`;
}

export function DutyRow(props: Props) {
  const { isOnDuty, pendingValue, isOnline, onChange } = props;
  return (
    <SwitchRow
      label="On duty"
      description={describeDuty(props)}
      value={pendingValue ?? isOnDuty}
      isDisabled={!isOnline || pendingValue !== undefined}
      onChange={onChange}
    />
  );
}
